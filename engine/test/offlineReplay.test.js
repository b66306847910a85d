import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';

import { changeStatus, rebook } from '../index.js';
import { issueInvoice } from '../invoices/issue.js';
import { draftRebook, draftRemoval, draftSave, draftStatus } from '../offline/draftChange.js';
import { PASSPORT, withStay } from './support/offline.js';

const FEBRUARY = { checkIn: '2027-02-01', checkOut: '2027-02-04' };

test('a queued reservation keeps the price that was told, to the last detail', async () => {
  const touristTax = { periods: [{ from: '01-01', to: '12-31', amount: '1.33' }] };
  const { books, create, replay } = await withStay({ property: { touristTax } });
  const seasons = [
    {
      name: 'Carnival',
      from: '2027-02-05',
      to: '2027-02-09',
      pricePerNight: 90,
      weekendPrice: 120,
    },
  ];
  const plan = await books.addPlan({ pricePerNight: 80, seasons });
  const promotion = await books.save('promotions', { name: 'Ten', type: 'percent', value: 10 });
  const extra = await books.save('extras', { name: 'Bike', price: 7, chargeBy: 'perNight' });
  const stay = { checkIn: '2027-02-04', checkOut: '2027-02-08', extras: [{ extraId: extra.id }] };
  const change = await create(stay);
  await books.save('rate-plans', { id: plan.id, pricePerNight: 500, minStay: 7, seasons: [] });
  await books.save('promotions', { id: promotion.id, active: false });
  await books.save('extras', { id: extra.id, price: 70 });

  await replay({ ...change, promised: { ...change.promised, grandTotal: '1.00' } });
  const { price, extras, grandTotal } = books.get('reservations', change.recordId);
  assert.equal(JSON.stringify({ price, extras }), JSON.stringify(change.promised));
  assert.equal(grandTotal, '402.32');
  assert.equal(books.catalog.promotions[0].usedCount, 1);
});

test('an overlap is flagged on a queued reservation and refuses a live one', async () => {
  const { books, create, replay } = await withStay();
  const change = await create(FEBRUARY);
  await books.book('2027-02-03', '2027-02-06');
  assert.equal((await replay({ ...change, live: true }))[0].error.code, 'overlap');
  assert.equal((await replay(change))[0].outcome, 'applied');
  assert.equal(books.get('reservations', change.recordId).conflict, true);
});

test('a refused change names its reason, writes nothing and stops nothing', async () => {
  const { books, stay, create, offline, replay, saved } = await withStay();
  const tooMany = await create({ ...FEBRUARY, adults: 6 });
  const misfit = await create(FEBRUARY);
  misfit.promised.price.nights.pop();
  const payment = await offline('12:00', draftSave, 'payments', {
    reservationId: stay.id,
    amount: 5,
  });
  await books.save('units', { id: stay.unitId, maxGuests: 4 });
  const results = await replay(tooMany, misfit, { id: 'nonsense' }, payment);
  const told = results.map((result) => result.error?.code ?? result.outcome);
  assert.deepEqual(told, ['guestLimit', 'priceDoesNotFit', 'notAnId', 'applied']);
  assert.deepEqual([books.find('reservations').length, saved().paidTotal], [1, '5.00']);
});

test('a change that is refused halfway leaves none of its writes', async () => {
  const { books, edit, replay, saved } = await withStay();
  const change = await edit('12:00', { notes: 'Left early' });
  const before = books.find('history').length;
  const [result] = await replay({ ...change, fields: { ...change.fields, status: 'checkedOut' } });
  assert.equal(result.error.code, 'forbiddenMove');
  assert.deepEqual([saved().notes, books.find('history').length], ['', before]);
});

test('a change that is sent again changes nothing, even after it was undone', async () => {
  const { books, stay, offline, replay, saved } = await withStay();
  const payment = await offline('11:00', draftSave, 'payments', {
    reservationId: stay.id,
    amount: 50,
  });
  const [first, second] = await replay(payment, payment);
  assert.deepEqual([second, saved().paidTotal], [first, '50.00']);
  await replay(await offline('12:00', draftRemoval, 'payments', payment.recordId));
  const before = books.find('history').length;
  assert.deepEqual(await replay(payment), [first]);
  assert.deepEqual([saved().paidTotal, books.find('history').length], ['0.00', before]);
});

test('an offline cancellation leaves its credit note for later, and a live one writes it', async () => {
  for (const [live, kinds] of [
    [false, ['invoice']],
    [true, ['invoice', 'creditNote']],
  ]) {
    const owner = { businessName: 'Villa Mare', taxId: 'HR1', addressText: 'Obala 1' };
    const { books, stay, offline, replay, saved } = await withStay({ owner });
    await books.run(issueInvoice, { reservationId: stay.id });
    await replay({
      ...(await offline('12:00', draftStatus, stay.id, { status: 'cancelled' })),
      live,
    });
    assert.deepEqual(
      [saved().status, books.find('invoices').map(({ kind }) => kind)],
      ['cancelled', kinds],
    );
  }
});

test('an offline rebooking takes over the payments at the price that was told', async () => {
  const { books, stay, offline, replay } = await withStay();
  await books.save('payments', { reservationId: stay.id, amount: 40 });
  await books.run(changeStatus, stay.id, { status: 'cancelled' });
  const change = await offline('12:00', draftRebook, stay.id, FEBRUARY);
  await books.save('units', { id: stay.unitId, basePrice: 999 });
  await replay(change);
  const { paidTotal, grandTotal } = books.get('reservations', change.recordId);
  assert.deepEqual([paidTotal, grandTotal], ['40.00', '180.00']);
});

test('queued payments and scans follow a stay that was rebooked meanwhile, even twice', async () => {
  const { books, stay, offline, editLead, replay, saved } = await withStay();
  const reservationId = stay.id;
  const absent = await books.save('guests', { reservationId, firstName: 'Absent' });
  const queue = [
    await offline('11:00', draftSave, 'payments', { reservationId, amount: 50 }),
    await editLead('11:01', PASSPORT),
    await offline('11:02', draftSave, 'guests', {
      reservationId,
      firstName: 'Ivo',
      docNumber: 'L898902C3',
    }),
    await offline('11:03', draftRemoval, 'guests', absent.id),
  ];
  let current = stay;
  for (let round = 0; round < 2; round += 1) {
    await books.run(changeStatus, current.id, { status: 'cancelled' });
    current = await books.run(rebook, current.id, {});
  }
  await replay(...queue);
  assert.deepEqual(
    [saved().paidTotal, books.get('reservations', current.id).paidTotal],
    ['0.00', '50.00'],
  );
  assert.deepEqual(
    books
      .find('guests', { reservationId: current.id })
      .map((each) => [each.firstName, each.docNumber])
      .sort(),
    [
      ['Ana', 'C01X00T47'],
      ['Ivo', 'L898902C3'],
    ],
  );
});

test('whatever a change holds, it gets a result', async () => {
  const { books, stay, edit, editLead, create, replay } = await withStay();
  const samples = [
    await create(FEBRUARY),
    await edit('09:00', { checkOut: '2027-01-14', adults: 3, notes: 'x' }),
    await editLead('09:00', PASSPORT),
  ];
  await books.edit(stay, { checkOut: '2027-01-15', adults: 1, notes: 'y' });
  const pathsOf = (value) =>
    Object.entries(value ?? {}).flatMap(([key, inner]) => [
      [key],
      ...(typeof inner === 'object' ? pathsOf(inner).map((path) => [key, ...path]) : []),
    ]);
  const places = samples.flatMap((sample) => pathsOf(sample).map((path) => ({ sample, path })));
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, [], [null], 'rebook', 'payments'),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...places), junk, async ({ sample, path }, value) => {
      const change = { ...structuredClone(sample), id: randomUUID() };
      if (change.action === 'create') change.recordId = randomUUID();
      path.slice(0, -1).reduce((inner, key) => inner[key], change)[path.at(-1)] = value;
      assert.match((await replay(change))[0].outcome, /^(applied|superseded|refused)$/);
    }),
    { seed: 6, numRuns: 1500 },
  );
});
