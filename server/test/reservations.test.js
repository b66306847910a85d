import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { newHost, startServer } from './support/harness.js';

let server;
let second;
before(async () => {
  server = await startServer({ clock: '2027-06-01T10:00:00Z' });
  second = await startServer({ beside: server, clock: '2027-06-01T10:00:00Z' });
});
after(async () => {
  await second.stop();
  await server.stop();
});

const race = (host, bodies) =>
  Promise.all(
    bodies.map((body, index) =>
      host.through(index % 2 ? server : second).request('POST', '/reservations', body),
    ),
  );

test('the server prices a stay itself and ignores totals that a client sends', async () => {
  const host = await newHost(server);
  await host.post('/rate-plans', {
    name: 'Summer',
    unitIds: [host.unit.id],
    pricePerNight: '80,00',
    weekendPrice: 100,
  });
  const forged = {
    grandTotal: '1.00',
    paidTotal: '9.00',
    source: 'channel',
    conflict: true,
    invoiceId: 'x',
  };
  const stay = await host.book('2027-06-10', '2027-06-13', forged);
  assert.deepEqual(
    [stay.grandTotal, stay.paidTotal, stay.source, stay.conflict, stay.invoiceId],
    ['280.00', '0.00', 'direct', false, null],
  );
  assert.deepEqual(await host.get(`/reservations/${stay.id}`), stay);
  const [lead] = await host.list(`/guests?reservationId=${stay.id}`);
  assert.deepEqual([lead.isLead, lead.lastName], [true, 'Đurđević']);
});

test('an overlap is a 409 that names the stay in the way', async () => {
  const host = await newHost(server);
  await host.book('2027-06-10', '2027-06-13');
  const { status, body } = await host.request(
    'POST',
    '/reservations',
    host.stay('2027-06-12', '2027-06-14'),
  );
  assert.deepEqual([status, body.error.code], [409, 'overlap']);
  assert.match(body.error.message, /Ana Đurđević, 2027-06-10 to 2027-06-13/);
  await host.book('2027-06-13', '2027-06-14');
});

test('200 requests for the same nights, over two processes, store exactly one', async () => {
  const host = await newHost(server);
  const answers = await race(host, Array(200).fill(host.stay('2027-07-01', '2027-07-08')));
  const count = (wanted) => answers.filter(({ status }) => status === wanted).length;
  assert.deepEqual([count(200), count(409)], [1, 199]);
  assert.equal((await host.list('/reservations')).length, 1);
  assert.equal((await host.list('/guests')).length, 1);
});

test("racing for a promotion's last use gives it to exactly one", async () => {
  const host = await newHost(server);
  const offer = { name: 'Last', type: 'percent', value: 10, maxUses: 1 };
  const coded = await host.post('/promotions', { ...offer, code: 'LAST' });
  const stays = (month, fields) =>
    Array.from({ length: 18 }, (_, day) =>
      host.stay(`2027-${month}-${10 + day}`, `2027-${month}-${11 + day}`, fields),
    );

  const typed = await race(host, stays('07', { promoCode: ' last ' }));
  assert.deepEqual(typed.map(({ body }) => body.error?.code ?? body.discountTotal).sort(), [
    '10.00',
    ...Array(17).fill('promoUsedUp'),
  ]);
  assert.equal((await host.get(`/promotions/${coded.id}`)).usedCount, 1);

  await host.post('/promotions', offer);
  const automatic = await race(host, stays('08'));
  assert.deepEqual(automatic.map(({ body }) => body.discountTotal).sort(), [
    ...Array(17).fill('0.00'),
    '10.00',
  ]);
});

test('a process prices with a plan that another process has just changed', async () => {
  const host = await newHost(server);
  const plan = await host.post('/rate-plans', {
    name: 'All year',
    unitIds: [host.unit.id],
    pricePerNight: 50,
  });
  await host.book('2027-06-07', '2027-06-08');
  await host.through(second).post('/rate-plans', { id: plan.id, pricePerNight: 70 });
  assert.equal((await host.book('2027-06-08', '2027-06-09')).grandTotal, '70.00');
  await host.through(second).post('/rate-plans', { id: plan.id, pricePerNight: 90 });
  const { items } = await host.get('/availability?checkIn=2027-06-20&checkOut=2027-06-21');
  assert.equal(items[0].grandTotal, '90.00');
});

test('sending the same new reservation twice stores it once', async () => {
  const host = await newHost(server);
  const body = host.stay('2027-06-10', '2027-06-13', { id: randomUUID().toUpperCase() });
  const first = await host.post('/reservations', body);
  assert.deepEqual(await host.post('/reservations', body), first);
  assert.equal((await host.list(`/reservations/${body.id}/history`)).length, 1);
});

test('status moves, payments and edits appear in the history in order', async () => {
  const host = await newHost(server);
  const { id } = await host.book('2027-06-01', '2027-06-03', { status: 'pending' });
  const move = (body) => host.request('POST', `/reservations/${id}/status`, body);
  assert.equal((await move({ status: 'checkedIn' })).status, 409);
  await move({ status: 'confirmed' });
  assert.equal((await move({ status: 'checkedIn' })).body.error.code, 'documentNeeded');
  await move({ status: 'checkedIn', skipDocument: true });
  await host.post('/payments', { reservationId: id, amount: '150,50' });
  const extended = await host.post('/reservations', { id, checkOut: '2027-06-04' });
  assert.deepEqual([extended.grandTotal, extended.paidTotal], ['300.00', '150.50']);

  const history = await host.list(`/reservations/${id}/history`);
  assert.deepEqual(
    history.map(({ event }) => event),
    ['created', 'changed', 'documentSkipped', 'changed', 'paymentAdded', 'changed'],
  );
  assert.deepEqual(history.at(-1).changes, [
    { field: 'checkOut', from: '2027-06-03', to: '2027-06-04' },
    { field: 'grandTotal', from: '200.00', to: '300.00' },
  ]);
});

test('availability lists the free units with their price, and says why a plan refuses', async () => {
  const host = await newHost(server);
  const unit = (name, fields) => host.addUnit({ name, ...fields });
  const [blocked, freed, strict] = [
    await unit('Blocked'),
    await unit('Freed'),
    await unit('Strict'),
  ];
  await unit('Small', { maxGuests: 2 });
  await unit('Off', { active: false });
  await host.book('2027-06-09', '2027-06-11');
  await host.post('/blocks', { unitId: blocked.id, checkIn: '2027-06-11', checkOut: '2027-06-20' });
  await host.book('2027-06-12', '2027-06-14', { unitId: freed.id });
  const { id } = await host.book('2027-06-10', '2027-06-12', { unitId: freed.id });
  await host.post(`/reservations/${id}/status`, { status: 'cancelled' });
  await host.post('/rate-plans', {
    name: 'Weekly',
    unitIds: [strict.id],
    pricePerNight: 1,
    minStay: 7,
  });

  const { items, refused } = await host.get(
    '/availability?checkIn=2027-06-10&checkOut=2027-06-12&adults=2&children=1&childAges=4',
  );
  assert.deepEqual(
    items.map(({ name, grandTotal }) => [name, grandTotal]),
    [['Freed', '200.00']],
  );
  assert.deepEqual(
    refused.map(({ name, code }) => [name, code]),
    [['Strict', 'minStay']],
  );
});
