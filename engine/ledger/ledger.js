import { applyToCatalog, CATALOG_TYPES, catalogRecords, findById } from '../catalog.js';
import { sharesNights } from '../overlap.js';

export function matching(filter) {
  const tests = Object.entries(filter).map(([path, wanted]) => {
    const [field, inner] = path.split('.');
    return inner
      ? (record) => record[field]?.some((item) => item[inner] === wanted)
      : (record) => record[field] === wanted;
  });
  return (record) => tests.every((test) => test(record));
}

export const touching = (range) => (record) =>
  (!range.unitId || record.unitId === range.unitId) && sharesNights(record, range);

/**
 * One owner's records as an operation sees them: reads come from `source`, and writes are held back
 * until the caller stores `changes()`, yet already show in later reads. The server, the device and
 * the tests each bring their own source, so every operation is written once.
 *
 * A source has `get(type, id)`, `find(type, filter, {limit})` and `occupants(range)`. A filter holds
 * exact values; `'extras.extraId'` looks inside a list. A range without `unitId` means all units;
 * with `outline`, the source may give only what tells whether a record holds its nights.
 */
export function createLedger({ source, catalog, now, newId, revision }) {
  const written = new Map();
  const writtenOf = (type) => written.get(type) ?? new Map();

  function withWrites(type, stored, belongs) {
    const own = writtenOf(type);
    if (own.size === 0) return stored;
    const added = [...own.values()].filter((record) => !record.deleted && belongs(record));
    return [...stored.filter((record) => !own.has(record.id)), ...added];
  }

  function hold(type, record) {
    written.set(type, writtenOf(type).set(record.id, record));
    if (CATALOG_TYPES.includes(type)) {
      ledger.catalog = applyToCatalog(ledger.catalog, [{ type, record }]);
    }
    return record;
  }

  const ledger = {
    now,
    newId,
    catalog,

    async get(type, id) {
      if (CATALOG_TYPES.includes(type)) return findById(catalogRecords(ledger.catalog, type), id);
      const record = writtenOf(type).get(id) ?? (await source.get(type, id));
      return record && !record.deleted ? record : null;
    },

    async find(type, filter = {}, { limit } = {}) {
      const found = CATALOG_TYPES.includes(type)
        ? catalogRecords(ledger.catalog, type).filter(matching(filter))
        : withWrites(
            type,
            await source.find(type, filter, { limit: limit && limit + writtenOf(type).size }),
            matching(filter),
          );
      return found.slice(0, limit);
    },

    async occupants(range) {
      const { reservations, blocks } = await source.occupants(range);
      return {
        reservations: withWrites('reservations', reservations, touching(range)),
        blocks: withWrites('blocks', blocks, touching(range)),
      };
    },

    put(type, record) {
      const { id = newId(), createdAt = now } = record;
      const ownerId = ledger.catalog.owner?.id ?? id;
      return hold(type, {
        ...record,
        id,
        ownerId,
        createdAt,
        updatedAt: now,
        ...(revision && { revision }),
      });
    },

    remove(type, id) {
      hold(type, { id, deleted: true, ...(revision && { revision }) });
    },

    changes: () =>
      [...written].flatMap(([type, records]) =>
        [...records.values()].map((record) => ({ type, record })),
      ),
  };
  return ledger;
}
