import { derivedId, Refusal } from '#engine';
import { asDraft, asPublished, editWebsite, readWebsite } from '#engine/website/record.js';
import { settings } from '../config.js';
import { Subdomain } from '../models/Subdomain.js';
import { HOUR, minutesFromNow, now } from './clock.js';
import { readOwner } from './owners.js';
import { fingerprint } from './sealing.js';
import { read, write } from './writePath.js';

/** People put it before any address, so it stays the app's own. */
export const RESERVED_SUBDOMAIN = 'www';

// The addresses follow PUBLIC_URL, so they are never stored.
const withAddresses = (website) => ({
  ...website,
  url: website.subdomain ? `${settings.publicUrl}/sites/${website.subdomain}` : null,
  engineUrl: website.subdomain ? `${settings.publicUrl}/book/${website.subdomain}` : null,
});

async function moveSubdomain(ownerId, from, to) {
  const taken = new Refusal('subdomainTaken', { field: 'subdomain' });
  if (to === RESERVED_SUBDOMAIN) throw taken;
  await Subdomain.deleteOne({ _id: from, ownerId });
  await Subdomain.create({ _id: to, ownerId }).catch((error) => {
    throw error.keyPattern ? taken : error;
  });
}

const storeWebsite = (finish) => async (ownerId, input) => {
  const stored = await write(ownerId, async (ledger) => {
    const { subdomain } = await readWebsite(ledger);
    const website = finish(ledger, await editWebsite(ledger, input));
    if (website.subdomain !== subdomain) await moveSubdomain(ownerId, subdomain, website.subdomain);
    return ledger.put('website', website);
  });
  return withAddresses(stored);
};

export const saveWebsite = storeWebsite((ledger, website) => website);
export const publishWebsite = storeWebsite(asPublished);
export const unpublishWebsite = storeWebsite((ledger, website) => asDraft(website));

export const websiteOf = async (account) => withAddresses(await readWebsite(await read(account)));

const previewIdOf = (ownerId) => derivedId(ownerId, 'website preview');
const previewKey = (ownerId, expiresAt) =>
  `${ownerId}.${fingerprint(`preview ${ownerId} ${expiresAt}`)}`;

/** Keeps the edits apart from the website, so that looking at them publishes nothing. */
export async function previewWebsite(ownerId, input) {
  const expiresAt = minutesFromNow(HOUR);
  await write(ownerId, async (ledger) => {
    const website = await editWebsite(ledger, input);
    ledger.put('website-previews', { id: previewIdOf(ownerId), website, expiresAt });
  });
  return { path: `/preview/${previewKey(ownerId, expiresAt)}` };
}

/** What the public pages of a `source`, website or engine, are drawn from, if they are switched on. */
export async function openSite(subdomain, source) {
  const { ledger } = await readOwner((await Subdomain.findById(subdomain).lean())?.ownerId);
  const website = await readWebsite(ledger);
  const isOn = source === 'engine' ? website.engineOn : website.status === 'published';
  if (!isOn) throw new Refusal('notFound');
  return { ledger, website, source };
}

export async function openPreview(key) {
  const [ownerId] = key.split('.');
  const { ledger } = await readOwner(ownerId);
  const preview = await ledger.get('website-previews', previewIdOf(ownerId));
  const isLive = preview?.expiresAt > now() && key === previewKey(ownerId, preview.expiresAt);
  if (!isLive) throw new Refusal('notFound');
  return { ledger, website: preview.website, source: 'website', isPreview: true };
}
