import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  allowedMoves,
  balanceOf,
  changeStatus,
  channelStay,
  rebook,
  removeRecord,
  STATUSES,
  storeReservation,
} from '../index.js';
import { openBooks } from './support/books.js';

const move = (books, { id }, status, more) => books.run(changeStatus, id, { status, ...more });

const syncBooking = (books, checkIn, checkOut, fields) =>
  books.run((ledger) => {
    const ids = { id: randomUUID(), channelId: randomUUID(), unitId: books.unit.id };
    const stay = channelStay(
      ledger.catalog,
      null,
      { ...ids, checkIn, checkOut, ...fields },
      ledger.now,
    );
    return storeReservation(ledger, null, stay, { overlap: 'flag' });
  });

test('dates and party size are refused with the field that is wrong', async () => {
  const books = await openBooks({ unit: { maxGuests: 2 } });
  const fieldsOf = (attempt) =>
    attempt.catch((error) => error.problems.map(({ field, code }) => `${field} ${code}`));
  assert.deepEqual(await fieldsOf(books.book('2027-06-10', '2027-06-10', { adults: 0 })), [
    'adults tooLow',
    'checkOut checkOutNotAfterCheckIn',
  ]);
  assert.deepEqual(await fieldsOf(books.book('2027-02-29', '2027-03-02')), ['checkIn notADate']);
  assert.deepEqual(await fieldsOf(books.book('2027-01-01', '2028-01-03')), [
    'checkOut stayTooLong',
  ]);
  assert.deepEqual(await fieldsOf(books.book('2027-06-10', '2027-06-11', { children: 1 })), [
    'adults guestLimit',
  ]);
  assert.equal((await books.book('2027-01-01', '2028-01-02')).price.nights.length, 366);
});

test('each status allows only its own moves, and a no-show waits for the next day at the property', async () => {
  const moves = (status) => allowedMoves({ status, checkIn: '2027-01-06' }, '2027-01-07');
  assert.deepEqual(STATUSES.map(moves), [
    ['confirmed', 'cancelled'],
    ['checkedIn', 'cancelled', 'noShow'],
    ['checkedOut'],
    [],
    [],
    [],
  ]);

  const books = await openBooks();
  const stay = await books.book('2027-01-06', '2027-01-09');
  books.now = '2027-01-06T22:59:00.000Z';
  await assert.rejects(move(books, stay, 'noShow'), { code: 'noShowTooEarly' });
  books.now = '2027-01-06T23:00:00.000Z';
  await move(books, stay, 'noShow');
  await assert.rejects(books.edit(stay, { checkOut: '2027-01-10' }), { code: 'stayClosed' });
  assert.equal((await books.edit(stay, { notes: 'Phoned twice' })).status, 'noShow');
  assert.equal((await books.book('2027-01-07', '2027-01-09')).conflict, false);
});

test("the owner's block refuses a stay and the other way round; a channel's block does not", async () => {
  const books = await openBooks();
  const nights = { unitId: books.unit.id, checkIn: '2027-06-10', checkOut: '2027-06-13' };
  const block = await books.save('blocks', nights);
  await assert.rejects(books.book('2027-06-12', '2027-06-14'), { code: 'overlap' });
  await books.run(removeRecord, 'blocks', block.id);
  await books.run((ledger) => ledger.put('blocks', { ...nights, channelId: randomUUID() }));
  await books.book('2027-06-12', '2027-06-14');
  await assert.rejects(books.save('blocks', nights), /Ana Đurđević/);
});

test('a conflict can be edited, cannot spread, and clears when the overlap ends', async () => {
  const books = await openBooks();
  const own = await books.book('2027-06-10', '2027-06-14');
  const synced = await syncBooking(books, '2027-06-12', '2027-06-16', { channelPrice: '400.00' });
  assert.equal(synced.conflict, true);
  assert.equal((await books.edit(synced, { checkOut: '2027-06-17' })).conflict, true);
  await assert.rejects(books.edit(synced, { checkIn: '2027-06-11' }), { code: 'overlap' });
  await books.edit(own, { checkOut: '2027-06-13' });
  assert.equal(books.get('reservations', synced.id).conflict, true);
  await books.edit(own, { checkOut: '2027-06-12' });
  assert.equal(books.get('reservations', synced.id).conflict, false);
});

test("a channel's price is final, and a missing one is never 0", async () => {
  const touristTax = { periods: [{ from: '01-01', to: '12-31', amount: 1 }] };
  const books = await openBooks({ owner: { accommodationTaxRate: 13 }, property: { touristTax } });
  await books.addPlan({ pricePerNight: 80, minStay: 7 });
  const priced = await syncBooking(books, '2027-06-01', '2027-06-02', {
    channelPrice: '100.00',
    adults: 9,
  });
  assert.deepEqual([priced.nightsTotal, priced.grandTotal], ['88.50', '109.00']);
  assert.equal((await books.edit(priced, { checkOut: '2027-06-03' })).grandTotal, '118.00');

  const bare = await syncBooking(books, '2027-06-10', '2027-06-12', {
    channelCollectsTouristTax: true,
  });
  assert.deepEqual([bare.priceMissing, bare.grandTotal, balanceOf(bare)], [true, null, null]);
  assert.equal((await books.edit(bare, { notes: 'Key box' })).grandTotal, null);
  await assert.rejects(move(books, bare, 'checkedIn', { skipDocument: true }), {
    code: 'partySizeNeeded',
  });
  assert.equal((await books.edit(bare, { adults: 2, agreedPrice: 250 })).grandTotal, '250.00');
  assert.equal((await books.edit(bare, { reprice: true })).grandTotal, '180.80');
});

test('a reservation has one lead guest, whose document allows check-in', async () => {
  const books = await openBooks();
  const leadGuest = { firstName: 'Ana', lastName: 'Duric', phone: '+385 91 555 0101' };
  const stay = await books.book('2027-01-06', '2027-01-09', { leadGuest });
  const passport = {
    reservationId: stay.id,
    firstName: 'Ana',
    lastName: 'Đurić',
    docNumber: 'ab 123',
  };
  await books.save('guests', { ...passport, isLead: true });
  await books.save('guests', passport);
  const [lead, ...others] = books.find('guests');
  assert.deepEqual([lead.docNumber, lead.phone, others.length], ['AB123', leadGuest.phone, 0]);
  assert.equal(books.get('reservations', stay.id).leadGuest.lastName, 'Đurić');
  await assert.rejects(books.run(removeRecord, 'guests', lead.id), { code: 'leadGuestNeeded' });

  await books.save('guests', { reservationId: stay.id, firstName: 'Ivo', isLead: true });
  assert.deepEqual(
    books.find('guests', { isLead: true }).map((guest) => guest.firstName),
    ['Ivo'],
  );
  await assert.rejects(move(books, stay, 'checkedIn'), { code: 'documentNeeded' });
  await books.save('guests', { id: lead.id, isLead: true });
  assert.equal((await move(books, stay, 'checkedIn')).status, 'checkedIn');
  assert.doesNotMatch(JSON.stringify(books.find('history')), /AB123/);
});

test('rebooking takes over guests, price and payments, once', async () => {
  const books = await openBooks();
  const stay = await books.book('2027-06-10', '2027-06-12');
  await books.save('guests', { reservationId: stay.id, firstName: 'Ivo', docNumber: 'X1' });
  await books.save('payments', { reservationId: stay.id, amount: 100 });
  await books.save('payments', { reservationId: stay.id, amount: '-30,50' });
  await assert.rejects(books.run(rebook, stay.id, {}), { code: 'cannotRebook' });
  await move(books, stay, 'cancelled');
  await books.save('units', { id: books.unit.id, basePrice: 999 });

  const input = { id: randomUUID() };
  const again = await books.run(rebook, stay.id, input);
  assert.deepEqual(
    [again.status, again.grandTotal, balanceOf(again)],
    ['confirmed', '120.00', '50.50'],
  );
  assert.equal(books.find('guests', { reservationId: again.id }).length, 2);
  assert.equal(books.get('reservations', stay.id).paidTotal, '0.00');
  assert.deepEqual(await books.run(rebook, stay.id, input), again);
  await assert.rejects(books.run(rebook, stay.id, {}), { code: 'alreadyRebooked' });
});

test('a payment or guest sent to a rebooked stay lands on its successor, once', async () => {
  const books = await openBooks();
  const closed = await books.book('2027-06-10', '2027-06-12');
  const reservationId = closed.id;
  const deposit = { id: randomUUID(), reservationId, amount: 20 };
  await books.save('payments', deposit);
  await move(books, closed, 'cancelled');
  const { id } = await books.run(rebook, closed.id, {});

  const rest = { id: randomUUID(), reservationId, amount: 100 };
  const guest = { id: randomUUID(), reservationId, firstName: 'Ivo' };
  for (const payment of [rest, rest, deposit]) await books.save('payments', payment);
  for (const again of [guest, guest]) await books.save('guests', again);
  const held = (each) => [
    books.get('reservations', each).paidTotal,
    books.find('guests', { reservationId: each }).length,
  ];
  assert.deepEqual([closed.id, id].map(held), [
    ['0.00', 1],
    ['120.00', 2],
  ]);

  const other = await books.book('2027-07-10', '2027-07-12');
  await assert.rejects(books.save('payments', { ...rest, reservationId: other.id }), {
    code: 'cannotMove',
  });
  const mended = await books.save('guests', { id: closed.leadGuestId, firstName: 'Anna' });
  assert.equal(mended.reservationId, closed.id);
});

test('commission follows the price that the owner types for a calendar booking', async () => {
  const books = await openBooks();
  const stay = await syncBooking(books, '2027-06-10', '2027-06-12', { commissionRate: 15 });
  assert.equal(stay.commission, '0.00');
  assert.equal((await books.edit(stay, { agreedPrice: '250,10' })).commission, '37.52');
});
