import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const BUSINESS = {
  businessName: 'Apartmani Perić',
  taxId: 'HR12345678901',
  addressText: 'Obala 1, 21000 Split',
  country: 'HR',
  currency: 'EUR',
  timezone: 'Europe/Zagreb',
  invoicePrefix: 'AP',
};

/**
 * An API client. `request` gives `{status, headers, body}`. `get`, `post` and `remove` give the body
 * of an answer that must succeed, and `list` follows `next` to the end. Paths leave out /api.
 */
export function clientOf(server, token) {
  async function request(method, path, data) {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: data === undefined ? undefined : JSON.stringify(data),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  const succeeding = (method) => async (path, data) => {
    const { status, body } = await request(method, path, data);
    if (status >= 300) assert.fail(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  const get = succeeding('GET');

  async function list(path, after) {
    const page = await get(after ? `${path}${path.includes('?') ? '&' : '?'}after=${after}` : path);
    return page.next ? [...page.items, ...(await list(path, page.next))] : page.items;
  }

  return { request, get, list, post: succeeding('POST'), remove: succeeding('DELETE') };
}

export const signedOut = (server) => clientOf(server);

/**
 * A client for a fresh account with a business, a property and a unit; `owner`, `property` and
 * `unit` override their fields. With `furnished: false` it has only signed up.
 */
export async function newHost(server, { furnished = true, owner, property, unit } = {}) {
  const credentials = {
    email: `host-${randomUUID()}@example.com`,
    password: 'correct horse battery',
  };
  const signedUp = await signedOut(server).post('/auth/signup', credentials);
  const host = {
    ...credentials,
    ...signedUp,
    ...clientOf(server, signedUp.token),
    /** The same account through another server process. */
    through: (other) => clientOf(other, host.token),
    addUnit: (fields) =>
      host.post('/units', {
        propertyId: host.property.id,
        name: 'Olive',
        maxGuests: 4,
        basePrice: 100,
        ...fields,
      }),
    /** The body of a confirmed reservation in the first unit. */
    stay: (checkIn, checkOut, fields) => ({
      unitId: host.unit.id,
      checkIn,
      checkOut,
      adults: 2,
      status: 'confirmed',
      leadGuest: { firstName: 'Ana', lastName: 'Đurđević' },
      ...fields,
    }),
    book: (...stay) => host.post('/reservations', host.stay(...stay)),
  };
  if (furnished) {
    host.owner = await host.post('/owner', { ...BUSINESS, ...owner });
    const address = { name: 'Villa Mare', addressText: 'Obala 1, 21000 Split' };
    host.property = await host.post('/properties', { ...address, ...property });
    host.unit = await host.addUnit(unit);
  }
  return host;
}
