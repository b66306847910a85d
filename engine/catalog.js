import { dateIn } from './dates.js';
import { Refusal } from './refusal.js';

const LISTS = {
  properties: 'properties',
  units: 'units',
  'rate-plans': 'ratePlans',
  promotions: 'promotions',
  extras: 'extras',
};

/** What an owner sets up before taking bookings. It is small, so rules get all of it at once. */
export const CATALOG_TYPES = ['owner', ...Object.keys(LISTS)];

/** The types that devices hold. Any other type stays on the server. */
export const SYNCED_TYPES = [
  ...CATALOG_TYPES,
  'blocks',
  'reservations',
  'guests',
  'payments',
  'invoices',
  'channels',
  'website',
  'alerts',
];

export const EMPTY_CATALOG = {
  owner: null,
  properties: [],
  units: [],
  ratePlans: [],
  promotions: [],
  extras: [],
};

export const oldestFirst = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

/** A new catalog with `[{type, record}]` applied. Other types leave it the same object. */
export function applyToCatalog(catalog, changes) {
  let next = catalog;
  const owner = changes.findLast(({ type }) => type === 'owner');
  if (owner) next = { ...next, owner: owner.record };
  for (const [listed, key] of Object.entries(LISTS)) {
    const changed = changes.filter(({ type }) => type === listed).map(({ record }) => record);
    if (changed.length === 0) continue;
    const byId = new Map([...catalog[key], ...changed].map((record) => [record.id, record]));
    const kept = [...byId.values()].filter((record) => !record.deleted);
    next = { ...next, [key]: kept.sort(oldestFirst) };
  }
  return next;
}

export const catalogRecords = (catalog, type) =>
  type === 'owner' ? [catalog.owner] : catalog[LISTS[type]];

/** Remembers what `derive` makes of a list or record, which never changes in place. */
export function derivedOnce(derive) {
  const known = new WeakMap();
  return (source) => {
    if (!known.has(source)) known.set(source, derive(source));
    return known.get(source);
  };
}

const indexById = derivedOnce((records) => new Map(records.map((record) => [record.id, record])));

export const findById = (records, id) => indexById(records).get(id) ?? null;

/** The record that an input field refers to. */
export function requireById(records, id, field) {
  const record = findById(records, id);
  if (!record) throw new Refusal('notFound', { field });
  return record;
}

export const propertyOf = (catalog, unitId) =>
  findById(catalog.properties, findById(catalog.units, unitId)?.propertyId);

export const ownerTimeZone = ({ owner, properties }) =>
  owner.timezone ?? properties[0]?.timezone ?? 'UTC';

export const timeZoneOf = (catalog, unitId) =>
  propertyOf(catalog, unitId)?.timezone ?? ownerTimeZone(catalog);

/** "Today" is the date where the unit stands, wherever the device or server is. */
export const todayAt = (catalog, unitId, now) => dateIn(timeZoneOf(catalog, unitId), now);
