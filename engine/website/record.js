import { findById, requireById } from '../catalog.js';
import { derivedId } from '../operations/lookUp.js';
import { Refusal } from '../refusal.js';
import { parseOver } from '../schemas/parse.js';
import { websiteSchema } from './schemas.js';

export const websiteIdOf = (ownerId) => derivedId(ownerId, 'website');

/** The owner's website. Before its first save it is a draft with every unit and no subdomain. */
export function websiteOrDraft({ owner, units }, saved) {
  if (saved) return { ...saved, unitIds: saved.unitIds.filter((id) => findById(units, id)) };
  const start = {
    subdomain: 'draft',
    language: owner.language,
    title: owner.businessName.slice(0, 100),
  };
  return {
    ...websiteSchema.parse(start),
    id: websiteIdOf(owner.id),
    subdomain: '',
    unitIds: units.map((unit) => unit.id),
    status: 'draft',
    publishedAt: null,
  };
}

export const readWebsite = async (ledger) =>
  websiteOrDraft(ledger.catalog, await ledger.get('website', websiteIdOf(ledger.catalog.owner.id)));

export const unitsOn = (website, catalog) =>
  catalog.units.filter((unit) => unit.active && website.unitIds.includes(unit.id));

/** The website with the given fields changed, checked and not yet stored. */
export async function editWebsite(ledger, input) {
  const saved = await readWebsite(ledger);
  const website = { ...saved, ...parseOver(websiteSchema, saved, input) };
  for (const unitId of website.unitIds) requireById(ledger.catalog.units, unitId, 'unitIds');
  return website;
}

export function asPublished({ catalog, now }, website) {
  if (unitsOn(website, catalog).length === 0) {
    throw new Refusal('websiteNeedsUnit', { field: 'unitIds' });
  }
  return { ...website, status: 'published', publishedAt: website.publishedAt ?? now };
}

export const asDraft = (website) => ({ ...website, status: 'draft', publishedAt: null });
