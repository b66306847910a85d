import { randomUUID } from 'node:crypto';

import {
  applyToCatalog,
  createLedger,
  EMPTY_CATALOG,
  memorySource,
  newOwner,
  saveRecord,
} from '../../index.js';

/** An owner with one property and one unit, kept in memory. `run` stores an operation's writes. */
export async function openBooks({ owner = {}, property = {}, unit = {} } = {}) {
  const source = memorySource();
  const books = {
    now: '2027-01-06T10:00:00.000Z',
    catalog: EMPTY_CATALOG,
    async run(operation, ...args) {
      books.now = new Date(Date.parse(books.now) + 1).toISOString();
      const ledger = createLedger({
        source,
        catalog: books.catalog,
        now: books.now,
        newId: randomUUID,
      });
      const result = await operation(ledger, ...args);
      source.apply(ledger.changes());
      books.catalog = applyToCatalog(books.catalog, ledger.changes());
      return result;
    },
    save: (type, input) => books.run(saveRecord, type, input),
    get: source.get,
    find: source.find,
    addUnit: (fields) =>
      books.save('units', {
        propertyId: books.property.id,
        name: 'Olive',
        maxGuests: 6,
        basePrice: 60,
        ...fields,
      }),
    addPlan: (fields) =>
      books.save('rate-plans', { name: 'Standard', unitIds: [books.unit.id], ...fields }),
    book: (checkIn, checkOut, fields) =>
      books.save('reservations', {
        unitId: books.unit.id,
        checkIn,
        checkOut,
        adults: 2,
        status: 'confirmed',
        leadGuest: { firstName: 'Ana', lastName: 'Đurđević' },
        ...fields,
      }),
    edit: ({ id }, fields) => books.save('reservations', { id, ...fields }),
  };
  await books.run((ledger) =>
    ledger.put('owner', newOwner({ id: randomUUID(), email: 'host@example.com' })),
  );
  await books.save('owner', owner);
  books.property = await books.save('properties', {
    name: 'Villa Mare',
    timezone: 'Europe/Zagreb',
    ...property,
  });
  books.unit = await books.addUnit(unit);
  return books;
}
