// One script runs against the real server and the app's fake of it, and both must answer alike.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { createClient } from '../../mobile/src/api/client.js';
import { createFakeApi } from '../../mobile/test/support/fakeApi.js';
import { startServer } from './support/harness.js';

let server;
before(async () => (server = await startServer()));
after(() => server.stop());

const NOT_COMPARED = ['token', 'cursor', 'revision', 'ownerId', 'stack'];

/** An answer without what differs by nature: ids, instants and the order of keys. */
const comparable = (answer) =>
  JSON.parse(
    JSON.stringify(answer ?? null, (key, value) => (NOT_COMPARED.includes(key) ? undefined : value))
      .replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, 'ID')
      .replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, 'INSTANT'),
  );

async function transcript(script, client, email) {
  const said = [];
  const session = {};
  async function ask(route, data, tidy = (answer) => answer) {
    const [method, url] = route.split(' ');
    const given = method === 'GET' ? { params: data } : { data };
    const answer = await client
      .request({ address: server.url, proxy: false, ...session, method, url, ...given })
      .catch(({ status, code, problems, lockedUntil }) => ({
        status,
        code,
        problems,
        lockedUntil,
      }));
    said.push(comparable({ route, answer: tidy(answer) }));
    return answer;
  }
  const credentials = { email, password: 'correct horse battery' };
  session.token = (await ask('POST /auth/signup', credentials)).token;
  await ask('POST /owner', { businessName: 'Villa Mare', taxId: 'HR1', addressText: 'Obala 1' });
  const { id: propertyId } = await ask('POST /properties', { name: 'Villa Mare' });
  const unit = await ask('POST /units', { propertyId, name: 'Olive', maxGuests: 2, basePrice: 80 });
  const stay = {
    unitId: unit.id,
    checkIn: '2031-05-01',
    checkOut: '2031-05-04',
    status: 'confirmed',
  };
  await script({ ask, credentials, stay, input: { ...stay, leadGuest: { lastName: 'Rossi' } } });
  return said;
}

function contract(name, script) {
  test(`fake and real: ${name}`, async () => {
    const email = `${name.replace(/\W/g, '')}@example.com`.toLowerCase();
    const real = await transcript(script, createClient(), email);
    const fake = await transcript(
      script,
      createClient({ adapter: createFakeApi().adapter }),
      email,
    );
    assert.deepEqual(fake, real);
  });
}

contract('signing in and out', async ({ ask, credentials }) => {
  await ask('GET /health');
  await ask('POST /auth/signup', credentials);
  assert.ok((await ask('POST /auth/login', credentials)).token);
  await ask('POST /auth/code', { email: credentials.email });
  const statuses = [];
  for (let tries = 0; tries < 5; tries += 1) {
    statuses.push((await ask('POST /auth/login', { ...credentials, password: 'a guess' })).status);
  }
  assert.deepEqual(statuses, [401, 401, 401, 401, 423]);
  await ask('POST /auth/logout');
  assert.equal((await ask('GET /units')).status, 401);
});

contract('a stay from booking to rebooking', async ({ ask, input }) => {
  const { id, grandTotal } = await ask('POST /reservations', input);
  assert.equal(grandTotal, '240.00');
  assert.equal((await ask('POST /reservations', input)).status, 409);
  await ask('POST /reservations', { ...input, adults: 3 });
  await ask('POST /payments', { reservationId: id, amount: '80,50' });
  await ask(`POST /reservations/${id}/status`, { status: 'checkedIn' });
  const invoice = await ask('POST /invoices', { reservationId: id });
  await ask(`POST /invoices/${invoice.id}/correct`, {});
  await ask(`POST /reservations/${id}/status`, { status: 'cancelled' });
  assert.equal((await ask('GET /invoices', { reservationId: id })).items.length, 4);
  await ask(`POST /reservations/${id}/rebook`, {});
  await ask(`GET /reservations/${id}/history`);
  await ask(`DELETE /units/${input.unitId}`);
  await ask(`GET /reservations/${randomUUID()}`);
  await ask('GET /receipts');
});

contract('the feed and the queue', async ({ ask, stay }) => {
  const byType = (page) => ({
    ...page,
    changes: page.changes.toSorted((a, b) => a.type.localeCompare(b.type)),
  });
  const { cursor, total } = await ask('GET /changes', {}, byType);
  assert.equal(total, 3);
  const change = (action, type, recordId, fields) => {
    return { id: randomUUID(), action, type, recordId, fields, updatedAt: '2020-01-01T00:00:00Z' };
  };
  const [reservationId, paymentId] = [randomUUID(), randomUUID()];
  const changes = [
    change('create', 'reservations', reservationId, { ...stay, lastName: 'Rossi' }),
    {
      ...change('create', 'reservations', randomUUID(), { ...stay, lastName: 'Novak' }),
      live: true,
    },
    change('create', 'payments', paymentId, { reservationId, amount: 10 }),
    change('remove', 'payments', paymentId),
    change('edit', 'guests', randomUUID(), { phone: '1' }),
    {},
  ];
  for (const body of [{ changes }, changes]) {
    const { results } = await ask('POST /changes', body);
    const told = results.map((result) => result.error?.code ?? result.outcome);
    assert.deepEqual(told, ['applied', 'overlap', 'applied', 'applied', 'notFound', 'required']);
  }
  assert.equal((await ask('GET /changes', { since: cursor, wait: 5 }, byType)).changes.length, 3);
  assert.equal((await ask('POST /changes', { changes: Array(501).fill({}) })).status, 413);
  assert.equal((await ask('POST /changes', { changes: 'all' })).status, 400);
});
