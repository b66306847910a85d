import { LRUCache } from 'lru-cache';

import { applyToCatalog, CATALOG_TYPES, EMPTY_CATALOG } from '#engine';
import { Record, toChange } from '../models/Record.js';

// Each entry says which revision it is true for, so a change by another process is always noticed.
const cache = new LRUCache({
  maxSize: 30_000,
  sizeCalculation: ({ catalog }) => 5 + catalog.units.length + catalog.ratePlans.length,
});

const keyOf = (account) => `${account._id} ${account.epoch}`;

export function rememberCatalog(account, catalog) {
  const known = cache.peek(keyOf(account));
  if (!known || known.revision < account.revision) {
    cache.set(keyOf(account), { revision: account.revision, catalog });
  }
}

/** The owner's catalog, no older than `account.revision`. Only what changed since is read. */
export async function catalogOf(account, session) {
  const known = cache.get(keyOf(account));
  if (known && known.revision >= account.revision) return known.catalog;

  const [since, hint] = known
    ? [{ revision: { $gt: known.revision } }, 'feed']
    : [{ createdAt: { $gt: '' } }, 'byType'];
  const query = { ownerId: account._id, recordType: { $in: CATALOG_TYPES }, ...since };
  const changed = await Record.collection.find(query, { session, hint, batchSize: 5000 }).toArray();
  const catalog = applyToCatalog(known?.catalog ?? EMPTY_CATALOG, changed.map(toChange));
  // What a transaction reads is certain only once it has committed.
  if (!session) rememberCatalog(account, catalog);
  return catalog;
}
