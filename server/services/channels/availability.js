import { availabilityOf } from '#engine/channels/closedNights.js';
import { Account } from '../../models/Account.js';
import { ChannelLink } from '../../models/ChannelLink.js';
import { fingerprint } from '../sealing.js';
import { alpineBitsClient } from './alpinebits/client.js';
import { updateLeased } from './leases.js';
import { channelOf, secretsOf } from './links.js';

const RESEND_MS = 60_000;

/** Tells a channel which nights are free, unless it has heard exactly that already. */
export async function sendAvailability(link, form = link.availabilityForm) {
  const { channel, ledger, revision } = await channelOf(link);
  const runs = await availabilityOf(ledger, channel);
  const sentAvailability = fingerprint(JSON.stringify([form, runs]));
  if (sentAvailability !== link.sentAvailability) {
    // Until the answer is in, what the channel holds is unknown.
    await updateLeased(link, {
      sentAvailability: null,
      resendAt: new Date(Date.now() + RESEND_MS),
    });
    await alpineBitsClient(channel, secretsOf(link)).sendAvailability(runs, form);
  }
  await updateLeased(link, { sentAvailability, sentRevision: revision, resendAt: null });
}

/** The ids of the channels whose owner has written anything since availability was last worked out. */
export async function channelsBehind() {
  const links = await ChannelLink.collection
    .find(
      { availabilityForm: { $gt: '' }, resendAt: { $not: { $gt: new Date() } } },
      { projection: { ownerId: 1, sentRevision: 1 } },
    )
    .toArray();
  if (links.length === 0) return [];
  const owners = { _id: { $in: links.map(({ ownerId }) => ownerId) } };
  const accounts = await Account.collection.find(owners, { projection: { revision: 1 } }).toArray();
  const revisions = new Map(accounts.map(({ _id, revision }) => [_id, revision]));
  return links
    .filter((link) => link.sentRevision !== revisions.get(link.ownerId))
    .map(({ _id }) => _id);
}
