import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';

import { changeStatus, createLedger, rebook, STATUSES } from '../index.js';
import { issueInvoice } from '../invoices/issue.js';
import { draftRebook, draftRemoval, draftSave, draftStatus } from '../offline/draftChange.js';
import { mergeEdit } from '../offline/merge.js';
import { changesIn, replayChanges } from '../offline/replay.js';
import { openBooks } from './support/books.js';

const at = (time) => `2027-01-06T${time}:00.000Z`;
const PASSPORT = { docType: 'passport', docNumber: 'C01X00T47', birthDate: '1984-08-12' };

/** Books with one stay. `offline(time, draft, ...)` is a change that a device makes from them now. */
async function withStay(options) {
  const books = await openBooks(options);
  const stay = await books.book('2027-01-10', '2027-01-13');
  async function offline(time, draft, ...args) {
    const source = { ...books, occupants: (range) => books.run((each) => each.occupants(range)) };
    const ledger = createLedger({
      source,
      catalog: books.catalog,
      now: at(time),
      newId: randomUUID,
    });
    return (await draft(ledger, books.get, ...args)).change;
  }
  async function replay(...changes) {
    if (books.now < at('15:00')) books.now = at('15:00');
    const body = JSON.parse(JSON.stringify(changes));
    return (await books.run(replayChanges, changesIn(body))).results;
  }
  const { id } = stay;
  return {
    books,
    stay,
    offline,
    replay,
    edit: (time, fields) => offline(time, draftSave, 'reservations', { id, ...fields }),
    editLead: (time, fields) =>
      offline(time, draftSave, 'guests', { id: stay.leadGuestId, ...fields }),
    create: (fields) => {
      const input = { unitId: stay.unitId, leadGuest: { lastName: 'Rossi' }, ...fields };
      return offline('11:00', draftSave, 'reservations', input);
    },
    saved: () => books.get('reservations', id),
    lost: () => books.find('history', { event: 'editLost' }).flatMap((entry) => entry.changes),
  };
}

const FEBRUARY = { checkIn: '2027-02-01', checkOut: '2027-02-04' };

test('a queued note carries nothing else, so newer dates stay', async () => {
  const { books, stay, edit, replay, saved, lost } = await withStay();
  const note = await edit('14:00', { ...stay, notes: 'Late arrival' });
  assert.deepEqual(note.fields, { notes: 'Late arrival' });
  await books.edit(stay, { checkOut: '2027-01-15' });
  await replay(note);
  assert.deepEqual([saved().notes, saved().checkOut, lost()], ['Late arrival', '2027-01-15', []]);
});

test('the newer of two edits wins in either order, with unit, dates and price as one', async () => {
  for (const order of ['olderFirst', 'newerFirst']) {
    const { edit, replay, saved, lost } = await withStay();
    const older = await edit('11:00', { checkIn: '2027-01-08', agreedPrice: '250' });
    const newer = await edit('12:00', { checkOut: '2027-01-14' });
    await replay(...(order === 'olderFirst' ? [older, newer] : [newer, older]));
    const { checkIn, checkOut, grandTotal } = saved();
    assert.deepEqual([checkIn, checkOut, grandTotal], ['2027-01-10', '2027-01-14', '240.00']);
    assert.deepEqual(lost(), [
      { field: 'checkIn', from: '2027-01-08', to: '2027-01-10' },
      { field: 'checkOut', from: '2027-01-13', to: '2027-01-14' },
      { field: 'agreedPrice', from: '250.00', to: null },
      { field: 'price', from: '250.00', to: '240.00' },
    ]);
  }
});

test("a fast clock counts as the server's, and a slow one loses nothing unopposed", async () => {
  const { books, edit, replay, saved } = await withStay();
  const [fast, later] = [
    await edit('23:00', { notes: 'fast' }),
    await edit('16:00', { notes: 'later' }),
  ];
  await replay(fast);
  books.now = at('17:00');
  await replay(later);
  assert.equal(saved().notes, 'later');
  await replay(await edit('01:00', { notes: 'slow, but made after reading the other' }));
  assert.match(saved().notes, /^slow/);
  assert.equal(saved().editedAt.notes, at('16:00'));
});

test("one device's phone number and another's email both reach the lead guest", async () => {
  const { books, stay, edit, editLead, replay, saved } = await withStay();
  const phone = await edit('12:00', { leadGuest: { phone: '091 555' } });
  const email = await editLead('11:00', { email: 'ana@example.com' });
  await replay(phone, email);
  for (const lead of [saved().leadGuest, books.get('guests', stay.leadGuestId)]) {
    assert.deepEqual([lead.phone, lead.email], ['091 555', 'ana@example.com']);
  }
});

test('the newest name wins whether it was typed on the stay or on its lead guest', async () => {
  const { edit, editLead, replay, saved } = await withStay();
  await replay(await editLead('10:30', { lastName: 'First' }));
  const older = await editLead('11:00', { lastName: 'Older' });
  await replay(await edit('12:00', { leadGuest: { lastName: 'Newer' } }), older);
  assert.equal(saved().leadGuest.lastName, 'Newer');
});

test('two passports taken for one blank guest become two guests, and none is in the history', async () => {
  const { books, editLead, replay } = await withStay();
  const hers = await editLead('11:00', PASSPORT);
  const his = await editLead('12:00', { ...PASSPORT, firstName: 'Ivo', docNumber: 'L898902C3' });
  const hersAgain = await editLead('13:00', { ...PASSPORT, birthDate: '1984-08-21' });
  await replay(hers, his, hersAgain);
  const guests = books
    .find('guests')
    .map((each) => [each.firstName, each.docNumber, each.birthDate]);
  assert.deepEqual(guests, [
    ['Ana', 'C01X00T47', '1984-08-21'],
    ['Ivo', 'L898902C3', '1984-08-12'],
  ]);
  assert.doesNotMatch(JSON.stringify(books.find('history')), /C01X|L898|1984/);
});

test('a live scan from a device that is behind does not replace another passport', async () => {
  const { books, editLead, replay } = await withStay();
  const his = await editLead('12:00', { ...PASSPORT, docNumber: 'L898902C3' });
  await replay(await editLead('11:00', PASSPORT), { ...his, live: true });
  assert.deepEqual(
    books.find('guests').map((guest) => guest.docNumber),
    ['C01X00T47', 'L898902C3'],
  );
});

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

test("where a check-in meets a cancellation, the server's status stays and an alert is raised", async () => {
  for (const [queued, onServer, kind] of [
    ['checkedIn', 'cancelled', 'stayWasClosed'],
    ['cancelled', 'checkedIn', 'cancelledTooLate'],
  ]) {
    const { books, stay, offline, replay, saved, lost } = await withStay();
    const change = await offline('14:00', draftStatus, stay.id, {
      status: queued,
      skipDocument: true,
    });
    await books.run(changeStatus, stay.id, { status: onServer, skipDocument: true });
    assert.equal((await replay(change))[0].outcome, 'superseded');
    assert.equal(saved().status, onServer);
    assert.deepEqual(
      books.find('alerts').map((alert) => [alert.kind, alert.reservationId]),
      [[kind, stay.id]],
    );
    assert.deepEqual(lost(), [{ field: 'status', from: queued, to: onServer }]);
  }
});

test('no pair of statuses merges into a move backward', async () => {
  const { stay } = await withStay();
  const rank = { pending: 0, confirmed: 1, checkedIn: 2, checkedOut: 3, cancelled: 2, noShow: 2 };
  for (const from of STATUSES) {
    for (const status of STATUSES) {
      const change = { type: 'reservations', fields: { status }, base: {}, updatedAt: at('12:00') };
      if (mergeEdit({ ...stay, status: from }, change, at('15:00')).status !== 'move') continue;
      assert.ok(
        rank[status] > rank[from] && from !== 'cancelled' && from !== 'noShow',
        `${from} to ${status}`,
      );
    }
  }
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
