import { saveRecord } from '@rentals/engine';

const BUSINESS = {
  businessName: 'Apartmani Perić',
  taxId: 'HR12345678901',
  addressText: 'Obala 1, 21000 Split',
  country: 'HR',
  timezone: 'Europe/Zagreb',
  invoicePrefix: 'AP',
};

/**
 * An account on the fake API with a business, a property and a unit; `owner`, `property` and `unit`
 * override their fields. What its helpers write comes from the server, as if from another device.
 */
export async function newFakeHost(api, options = {}) {
  const { furnished = true, email = 'host@example.com', owner, property, unit } = options;
  const credentials = { email, password: 'correct horse battery' };
  const signedUp = await api.signUp(credentials);
  const books = api.booksOf(signedUp.token);
  const host = {
    ...credentials,
    ...signedUp,
    get: books.get,
    find: books.find,
    run: books.run,
    save: (type, input) => books.run(saveRecord, type, input),
    /** Stores a record as it is, with no rule applied. */
    put: (type, record) => books.run((ledger) => ledger.put(type, record)),
    addUnit: (fields) =>
      host.save('units', {
        propertyId: host.property.id,
        name: 'Olive',
        maxGuests: 4,
        basePrice: 100,
        ...fields,
      }),
    stay: (checkIn, checkOut, fields) => ({
      unitId: host.unit.id,
      leadGuest: { firstName: 'Ana', lastName: 'Đurđević' },
      status: 'confirmed',
      adults: 2,
      checkIn,
      checkOut,
      ...fields,
    }),
    book: (...stay) => host.save('reservations', host.stay(...stay)),
  };
  if (furnished) {
    host.owner = await host.save('owner', { ...BUSINESS, ...owner });
    host.property = await host.save('properties', { name: 'Villa Mare', ...property });
    host.unit = await host.addUnit(unit);
  }
  return host;
}
