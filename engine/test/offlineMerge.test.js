import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeStatus, STATUSES } from '../index.js';
import { draftStatus } from '../offline/draftChange.js';
import { mergeEdit } from '../offline/merge.js';
import { at, PASSPORT, withStay } from './support/offline.js';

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
