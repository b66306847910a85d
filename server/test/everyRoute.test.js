import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { SYNCED_TYPES } from '#engine';
import { apiRoutes } from '../routes/index.js';
import { newHost, signedOut, startServer } from './support/harness.js';
import { clientOf } from './support/host.js';
import { addPhoto } from './support/photo.js';
import { routesOf } from './support/routeList.js';
import { publishSite } from './support/siteGuest.js';

const OPEN = ['/health', '/auth/signup', '/auth/login', '/auth/code', '/auth/2fa'];
const MARK = 'Confidential';
const DATES = { checkIn: '2030-06-01', checkOut: '2030-06-04' };

const guarded = routesOf(apiRoutes).filter(({ path }) => !OPEN.includes(path));
const withId = (path, id) => path.replace(/:\w+/g, id);
const everythingOf = async (host) => [
  (await host.get('/changes')).changes,
  await host.list('/auth/sessions'),
];

let server, owner, changes, ids;

/** A record of every kind that the API can make, each with MARK in a text. */
async function ownerOfEverything() {
  const name = MARK;
  const host = await newHost(server, {
    owner: { businessName: name },
    property: { name },
    unit: { name },
  });
  const unitId = host.unit.id;
  await host.post('/rate-plans', { name, unitIds: [unitId], pricePerNight: 80 });
  await host.post('/promotions', { name, type: 'fixed', value: 5 });
  await host.post('/extras', { name, price: 5 });
  await host.post('/blocks', { unitId, checkIn: '2030-07-01', checkOut: '2030-07-02', note: name });
  const { id: reservationId } = await host.book(DATES.checkIn, DATES.checkOut, {
    leadGuest: { lastName: name },
  });
  await host.post('/guests', { reservationId, lastName: name, docNumber: 'X123' });
  await host.post('/payments', { reservationId, amount: 10 });
  await host.post('/invoices', { reservationId });
  await host.post('/channels', { protocol: 'ical', unitId, name });
  await publishSite(host, { title: name });
  return host;
}

before(async () => {
  server = await startServer();
  owner = await ownerOfEverything();
  const photoId = await addPhoto(server, owner, owner.unit);
  const [records, signIns] = await everythingOf(owner);
  changes = records;
  ids = [...changes.map(({ record }) => record.id), signIns[0].id, photoId];
});

after(() => server.stop());

test('every route but those for signing in refuses nobody', async () => {
  assert.ok(guarded.length > 4 * (SYNCED_TYPES.length - 2));
  const altered = clientOf(server, owner.token.slice(0, -4));
  for (const { method, path } of guarded) {
    for (const caller of [signedOut(server), altered]) {
      const { status } = await caller.request(method, withId(path, owner.unit.id));
      assert.equal(status, 401, `${method} ${path}`);
    }
  }
});

test('every such route refuses a sign-in that is over, and changes nothing', async () => {
  const signInAgain = async () => {
    const credentials = { email: owner.email, password: owner.password };
    return clientOf(server, (await signedOut(server).post('/auth/login', credentials)).token);
  };
  const [left, ended] = [await signInAgain(), await signInAgain()];
  await left.post('/auth/logout');
  const { id } = (await ended.list('/auth/sessions')).find((signIn) => signIn.current);
  await owner.request('DELETE', `/auth/sessions/${id}`);
  const untouched = await everythingOf(owner);

  const stay = owner.stay('2030-08-01', '2030-08-04');
  for (const { method, path } of guarded) {
    for (const [caller, code] of [
      [left, 'signInRequired'],
      [ended, 'signInEnded'],
    ]) {
      const body = method === 'POST' ? stay : undefined;
      const answer = await caller.request(method, withId(path, owner.unit.id), body);
      assert.deepEqual([answer.status, answer.body.error.code], [401, code], `${method} ${path}`);
    }
  }
  const search = await ended.request('GET', `/availability?${new URLSearchParams(DATES)}&adults=1`);
  assert.equal(search.status, 401);
  assert.deepEqual(await everythingOf(owner), untouched);
});

test("no route shows or changes another owner's records", async () => {
  const untouched = await everythingOf(owner);
  const other = await newHost(server);
  const reservationId = changes.find(({ type }) => type === 'reservations').record.id;
  const filters = new URLSearchParams({
    ...DATES,
    from: '2000-01-01',
    to: '2099-01-01',
    ownerId: owner.owner.id,
    unitId: owner.unit.id,
    reservationId,
  });

  async function ask(method, address, body) {
    const answer = await other.request(method, address, body);
    const text = Buffer.isBuffer(answer.body)
      ? answer.body.toString()
      : JSON.stringify(answer.body);
    assert.ok(
      answer.status < 500 && answer.status !== 401,
      `${method} ${address} gave ${answer.status}`,
    );
    assert.ok(!text.includes(MARK) && !text.includes(owner.email), `${method} ${address} leaks`);
    return answer;
  }

  /** The owner's own record as a body, so that it is valid but for whose it is. */
  async function overwriteAndCopy(path) {
    for (const { record } of changes.filter(({ type }) => `/${type}` === path)) {
      const body = JSON.parse(JSON.stringify(record).replaceAll(MARK, 'Taken over'));
      const { status } = await ask('POST', path, body);
      if (path === '/owner') continue;
      assert.ok(status >= 400, `POST ${path} overwrote`);
      const refersToOwners = ['propertyId', 'unitId', 'unitIds', 'reservationId'].some(
        (field) => field in record,
      );
      const copy = await ask('POST', path, { ...body, id: undefined, subdomain: 'copied' });
      assert.equal(copy.status, refersToOwners ? 404 : 200, `POST ${path} with another's ids`);
    }
  }

  for (const { method, path } of guarded.filter((route) => route.path !== '/auth/logout')) {
    if (path.includes(':')) {
      const body =
        method === 'POST'
          ? { ...other.stay(DATES.checkIn, DATES.checkOut), status: 'cancelled' }
          : undefined;
      const answers = await Promise.all(ids.map((id) => ask(method, withId(path, id), body)));
      const unknown = await ask(method, withId(path, randomUUID()), body);
      assert.ok(unknown.status >= 400, `${method} ${path} takes any id`);
      for (const { body } of answers) assert.deepEqual(body, unknown.body, `${method} ${path}`);
    } else if (method === 'GET') {
      await ask(method, path);
      await ask(method, `${path}?${filters}`);
    } else {
      await ask(method, path, Object.fromEntries(filters));
      await overwriteAndCopy(path);
    }
  }

  const queue = changes.flatMap(({ type, record }) =>
    ['create', 'edit', 'remove', 'rebook'].map((action) => ({
      id: randomUUID(),
      action,
      type,
      recordId: record.id,
      closedId: reservationId,
      updatedAt: record.updatedAt,
      fields: {
        ...other.stay(DATES.checkIn, DATES.checkOut),
        reservationId,
        lastName: 'X',
        amount: 1,
      },
    })),
  );
  assert.equal((await ask('POST', '/changes', { changes: queue })).status, 200);
  assert.deepEqual(await other.list('/reservations'), []);
  assert.deepEqual(await everythingOf(owner), untouched);
});
