import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { applyCalendar, applyMessages } from '../channels/applyPoll.js';
import { addDays } from '../index.js';
import { openBooks } from './support/books.js';

const nights = Array.from({ length: 501 }, (_, night) => ({
  ref: `X${night}`,
  checkIn: addDays('2027-02-01', night),
  checkOut: addDays('2027-02-01', night + 1),
}));

const channelWith = (fields) => ({
  id: randomUUID(),
  kind: 'channelManager',
  name: 'Site',
  commissionPercent: null,
  ...fields,
});

/** Applies a poll three times, 500 at most. Gives each outcome with the count of stays `stored`. */
async function inRounds(books, ...poll) {
  const rounds = [];
  for (let round = 0; round < 3; round += 1) {
    rounds.push({ ...(await books.run(...poll, 500)), stored: books.find('reservations').length });
  }
  assert.deepEqual(
    rounds.map(({ stored, more }) => [stored, more]),
    [
      [500, true],
      [501, false],
      [501, false],
    ],
  );
  return rounds;
}

test('a feed with many new bookings is taken in parts, each booking once', async () => {
  const books = await openBooks();
  const events = nights.map(({ ref, ...dates }) => ({ kind: 'booking', uid: ref, ...dates }));
  const channel = channelWith({ unitId: books.unit.id });
  const [, last] = await inRounds(books, applyCalendar, channel, { events, unreadable: [] });
  assert.equal(last.found.bookings, 501);
});

test('so are messages, and only those that are stored may be acknowledged', async () => {
  const books = await openBooks();
  const messageOf = (room) => ({
    ref: room.ref,
    status: 'reserved',
    at: 1,
    fingerprint: room.ref,
    rooms: [{ code: 'APT1', ...room }],
  });
  const unmapped = messageOf({ ...nights[0], ref: 'Y', code: 'APT2' });
  const channel = channelWith({ unitCodes: { APT1: books.unit.id } });
  const rounds = await inRounds(books, applyMessages, channel, [
    unmapped,
    ...nights.map(messageOf),
  ]);
  for (const { settled, stored, faults } of rounds) {
    assert.deepEqual([settled.length, faults[0].code], [stored, 'roomCodeUnknown']);
  }
});
