import { matching, touching } from './ledger.js';

/** A ledger's source that keeps its records in memory. `apply` stores a ledger's changes. */
export function memorySource() {
  const tables = new Map();
  const all = (type) => [...(tables.get(type)?.values() ?? [])].filter((record) => !record.deleted);

  return {
    get: (type, id) => tables.get(type)?.get(id) ?? null,
    find: (type, filter = {}) => all(type).filter(matching(filter)),
    occupants: (range) => ({
      reservations: all('reservations').filter(touching(range)),
      blocks: all('blocks').filter(touching(range)),
    }),
    apply(changes) {
      for (const { type, record } of changes) {
        tables.set(type, (tables.get(type) ?? new Map()).set(record.id, record));
      }
    },
  };
}
