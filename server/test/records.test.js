import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';

import { newHost, startServer } from './support/harness.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

/** One record of each type that an owner can write, as `{type: body}`. */
async function bodiesFor(host) {
  const { id: reservationId } = await host.book('2027-06-01', '2027-06-03');
  const unitId = host.unit.id;
  return {
    properties: {
      name: 'Casa',
      touristTax: { periods: [{ from: '01-01', to: '12-31', amount: 1 }] },
    },
    units: { propertyId: host.property.id, name: 'Fig', maxGuests: 2, basePrice: 50 },
    'rate-plans': { name: 'Plan', unitIds: [unitId], pricePerNight: 80, seasons: [] },
    promotions: { name: 'Offer', type: 'percent', value: 10, code: null },
    extras: { name: 'Parking', price: 5, chargeBy: 'perNight' },
    blocks: { unitId, checkIn: '2027-07-01', checkOut: '2027-07-03' },
    reservations: host.stay('2027-08-01', '2027-08-03', {
      children: 0,
      childAges: [],
      extras: [],
      agreedPrice: null,
      reprice: false,
    }),
    guests: { reservationId, firstName: 'Ivo', birthDate: '1990-01-01', isLead: false },
    payments: { reservationId, amount: 10, paidAt: '2027-06-01T10:00:00Z' },
  };
}

test('an update changes only the fields that it names', async () => {
  const host = await newHost(server);
  const unit = await host.post('/units', { id: host.unit.id, basePrice: '99,9' });
  assert.deepEqual([unit.name, unit.maxGuests, unit.basePrice], ['Olive', 4, '99.90']);
  assert.equal(unit.createdAt, host.unit.createdAt);
  assert.equal((await host.post('/owner', { accommodationTaxRate: '13' })).invoicePrefix, 'AP');
});

test("one owner can neither read, change, delete nor refer to another's records", async () => {
  const [host, stranger] = [await newHost(server), await newHost(server)];
  const ownBodies = await bodiesFor(stranger);
  for (const [type, body] of Object.entries(await bodiesFor(host))) {
    const record = await host.post(`/${type}`, body);
    const attempts = [
      ['GET', `/${type}/${record.id}`],
      ['DELETE', `/${type}/${record.id}`],
      ['POST', `/${type}`, { ...ownBodies[type], id: record.id }],
    ];
    if (body.unitId || body.unitIds || body.propertyId || body.reservationId)
      attempts.push(['POST', `/${type}`, body]);
    for (const attempt of attempts) {
      assert.equal((await stranger.request(...attempt)).status, 404, attempt.slice(0, 2).join(' '));
    }
    assert.deepEqual(await host.get(`/${type}/${record.id}`), record);
  }
  assert.deepEqual(await stranger.list(`/reservations?unitId=${host.unit.id}`), []);
  const { changes } = await stranger.get('/changes');
  assert.deepEqual([...new Set(changes.map(({ record }) => record.ownerId))], [stranger.owner.id]);
});

test('what a reservation uses can be switched off but not deleted', async () => {
  const host = await newHost(server);
  const bodies = await bodiesFor(host);
  const used = { units: host.unit };
  for (const type of ['rate-plans', 'promotions', 'extras'])
    used[type] = await host.post(`/${type}`, bodies[type]);
  await host.book('2027-09-01', '2027-09-03', { extras: [{ extraId: used.extras.id }] });
  for (const [type, { id }] of Object.entries(used)) {
    assert.equal((await host.request('DELETE', `/${type}/${id}`)).body.error.code, 'inUse');
    assert.equal((await host.post(`/${type}`, { id, active: false })).active, false);
  }
  assert.equal((await host.request('DELETE', `/properties/${host.property.id}`)).status, 409);
  assert.equal(
    (await host.request('POST', '/owner', { currency: 'USD' })).body.error.code,
    'currencyFixed',
  );
});

test('deleting an unused unit takes it off its plans and removes its blocks', async () => {
  const host = await newHost(server);
  const { id } = await host.addUnit();
  const plan = await host.post('/rate-plans', {
    name: 'Plan',
    unitIds: [id, host.unit.id],
    pricePerNight: 1,
  });
  await host.post('/blocks', { unitId: id, checkIn: '2027-07-01', checkOut: '2027-07-03' });
  await host.remove(`/units/${id}`);
  assert.deepEqual((await host.get(`/rate-plans/${plan.id}`)).unitIds, [host.unit.id]);
  assert.deepEqual(await host.list('/blocks'), []);
  assert.equal((await host.request('GET', `/units/${id}`)).status, 404);
});

test('a list comes in pages that hold each record once, oldest first', async () => {
  const host = await newHost(server);
  const names = Array.from({ length: 205 }, (_, index) => `Extra ${index}`);
  for (const name of names) await host.post('/extras', { name, price: 1 });
  assert.equal((await host.get('/extras')).items.length, 200);
  assert.deepEqual(
    (await host.list('/extras')).map(({ name }) => name),
    names,
  );
});

test('a request past a limit, or not readable, is refused with the cause', async () => {
  const host = await newHost(server);
  const send = async (path, body) => {
    const headers = { authorization: `Bearer ${host.token}` };
    const response = await fetch(`${server.url}/api${path}`, {
      method: body ? 'POST' : 'GET',
      headers,
      body,
    });
    return [response.status, (await response.json()).error.message];
  };
  assert.deepEqual(await send('/owner', 'name=Ana'), [
    400,
    'The request body must be a JSON object.',
  ]);
  assert.deepEqual(await send('/owner', `{"taxId":"${'x'.repeat(2 ** 20)}"}`), [
    413,
    'The request is larger than the limit of 1 MB.',
  ]);
  const longNotes = host.stay('2027-06-01', '2027-06-02', { notes: 'x'.repeat(5001) });
  assert.deepEqual((await host.request('POST', '/reservations', longNotes)).body.error.fields, {
    notes: 'Use at most 5000 characters.',
  });
  for (const path of [
    '/units/%E0',
    '/units?after=x',
    '/guests?reservationId=1&reservationId=2',
    '/changes?since=x',
    '/availability',
  ]) {
    assert.equal((await send(path))[0], 400, path);
  }
});

test('no value in any field gives a server error', async () => {
  const host = await newHost(server);
  const odd = [
    null,
    '',
    'x',
    '\u0000',
    '\ud800',
    '9999-99-99',
    -1,
    1e308,
    0.5,
    true,
    [],
    [null],
    [[]],
    {},
    { $gt: '' },
    { toString: 1, valueOf: 1 },
    randomUUID(),
  ];
  const bodies = { ...(await bodiesFor(host)), owner: host.owner };
  const requests = [];
  for (const [type, body] of Object.entries(bodies)) {
    const { id } = await host.post(`/${type}`, body);
    for (const field of ['id', ...Object.keys(body)]) {
      for (const value of odd)
        requests.push([type, { ...body, [field]: value }], [type, { id, [field]: value }]);
    }
    requests.push([type, []]);
  }
  for (const [type, body] of fc.sample(fc.constantFrom(...requests), {
    seed: 7,
    numRuns: 600,
  })) {
    const { status } = await host.request('POST', `/${type}`, body);
    assert.ok(status < 500, `${type} ${JSON.stringify(body)}`);
  }
});

test("a unit's rate plans can be listed, from a blank cursor too", async () => {
  const host = await newHost(server);
  const other = await host.addUnit();
  const addPlan = (name, unitIds) => host.post('/rate-plans', { name, unitIds, pricePerNight: 80 });
  await addPlan('Both', [other.id, host.unit.id]);
  await addPlan('Other', [other.id]);
  const { items } = await host.get(`/rate-plans?unitId=${host.unit.id}&after=`);
  assert.deepEqual(
    items.map((plan) => plan.name),
    ['Both'],
  );
});

test('null stands for an empty list, as many programs write one', async () => {
  const host = await newHost(server);
  const stay = await host.book('2027-05-02', '2027-05-03', { childAges: null, extras: null });
  assert.deepEqual([stay.childAges, stay.extras, stay.grandTotal], [[], [], '100.00']);
});
