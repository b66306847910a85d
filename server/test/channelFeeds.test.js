import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';

import { changeStatus, rebook, Refusal } from '#engine';
import { applyCalendar, applyMessages } from '#engine/channels/applyPoll.js';
import { parseChannel, removeChannel } from '#engine/channels/channelRecords.js';
import { exportedEvents } from '#engine/channels/closedNights.js';
import { blockToStay, stayToBlock } from '#engine/channels/convert.js';
import { channelTrouble } from '#engine/channels/health.js';
import { openBooks } from '#engine/test/support/books.js';
import { airbnbCalendar, bookingComCalendar, calendarOf } from '../../scripts/standIn/calendars.js';
import { readCalendar } from '../services/channels/ical/readCalendar.js';

const read = (text) => readCalendar(text, { timeZone: 'Europe/Zagreb', today: '2027-01-06' });
const june = (from, to, ref) => ({ checkIn: `2027-06-${from}`, checkOut: `2027-06-${to}`, ref });
const OTHER = { checkIn: '2027-09-01', checkOut: '2027-09-03', ref: 'HM9' };
const eventOf = (...lines) =>
  `BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:a\n${lines.join('\n')}\nEND:VEVENT\nEND:VCALENDAR`;

async function connected(fields) {
  const books = await openBooks();
  const hotel = fields?.protocol && { unitCodes: { APT1: books.unit.id } };
  const input = { protocol: 'ical', name: 'Site', unitId: books.unit.id, ...fields, ...hotel };
  const channel = await books.run(async (ledger) =>
    ledger.put('channels', (await parseChannel(ledger, input)).channel),
  );
  const poll = (text) => books.run(applyCalendar, channel, read(text));
  const inJune = () => books.find('reservations').filter(({ checkIn }) => checkIn < '2027-07');
  const summary = () =>
    inJune().map((each) => `${each.checkIn.slice(8)}-${each.checkOut.slice(8)} ${each.status}`);
  return { books, channel, poll, inJune, summary };
}

test('dates are read in every form that RFC 5545 gives them', () => {
  const forms = [
    [['DTSTART;VALUE=DATE:20270610'], ['2027-06-10', '2027-06-11']],
    [
      ['DTSTART;VALUE=DATE:20270610', 'DURATION:P1W'],
      ['2027-06-10', '2027-06-17'],
    ],
    [
      ['DTSTART:20270609T220000Z', 'DTEND:20270612T220000Z'],
      ['2027-06-10', '2027-06-13'],
    ],
    [
      ['DTSTART;TZID=Nowhere:20270610T150000', 'DURATION:PT43H'],
      ['2027-06-10', '2027-06-12'],
    ],
    [
      ['DTSTART;VALUE=DATE:20270610', 'RRULE:FREQ=WEEKLY;UNTIL=20270617'],
      ['2027-06-10', '2027-06-11', '2027-06-17', '2027-06-18'],
    ],
    [
      [
        'DTSTART:20270610T130000Z',
        'DTEND:20270611T080000Z',
        'RRULE:FREQ=DAILY;UNTIL=20270611T130000Z',
      ],
      ['2027-06-10', '2027-06-11', '2027-06-11', '2027-06-12'],
    ],
  ];
  for (const [lines, dates] of forms) {
    assert.deepEqual(
      read(eventOf(...lines)).events.flatMap((each) => [each.checkIn, each.checkOut]),
      dates,
      lines.join(),
    );
  }
});

test('a zone that only the calendar defines is used', () => {
  const zone =
    'BEGIN:VTIMEZONE\nTZID:Far West\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:-0800\nTZOFFSETTO:-0800\nEND:STANDARD\nEND:VTIMEZONE\n';
  const text = eventOf(
    'DTSTART;TZID=Far West:20270610T200000',
    'DTEND;TZID=Far West:20270612T080000',
  );
  assert.equal(
    read(text.replace('BEGIN:VEVENT', `${zone}BEGIN:VEVENT`)).events[0].checkIn,
    '2027-06-11',
  );
});

test('impossible dates make an event unreadable', () => {
  for (const lines of [
    ['DTSTART:20270231'],
    ['DTSTART:20270610', 'DTEND:20270601'],
    ['SUMMARY:No dates'],
  ]) {
    assert.equal(read(eventOf(...lines)).unreadable.length, 1, lines.join());
  }
});

test('no beginning of a calendar passes for a whole one', () => {
  const whole = airbnbCalendar([june(10, 14, 'HM1'), OTHER]).trim();
  const isRefused = (length) => assert.throws(() => read(whole.slice(0, length)), Refusal);
  fc.assert(fc.property(fc.nat(whole.length - 1), isRefused), { seed: 1 });
});

test("the owner's name, price, unit and extension outlast a change, a cancellation and a return", async () => {
  const { books, poll, inJune, summary } = await connected();
  await poll(airbnbCalendar([june(10, 14, 'HM1'), OTHER]));
  const unitId = (await books.addUnit({ name: 'Fig' })).id;
  await books.edit(inJune()[0], {
    unitId,
    checkOut: '2027-06-16',
    agreedPrice: 500,
    leadGuest: { lastName: 'Bura' },
  });
  await books.save('payments', { reservationId: inJune()[0].id, amount: 100 });
  await poll(airbnbCalendar([june(11, 14, 'HM1'), OTHER]));
  await poll(airbnbCalendar([OTHER]));
  await poll(airbnbCalendar([june(11, 14, 'HM1'), OTHER]));
  assert.deepEqual(summary(), ['11-16 cancelled', '11-16 confirmed']);
  const back = inJune()[1];
  assert.deepEqual(
    [back.unitId, back.grandTotal, back.paidTotal, back.leadGuest.lastName],
    [unitId, '500.00', '100.00', 'Bura'],
  );
});

test('an extension is exported to the site that sold the stay', async () => {
  const { books, channel, poll, inJune } = await connected();
  await poll(airbnbCalendar([june(10, 14, 'HM1')]));
  await books.edit(inJune()[0], { checkOut: '2027-06-16' });
  assert.deepEqual(
    (await books.run(exportedEvents, channel)).map(({ checkIn }) => checkIn),
    ['2027-06-14'],
  );
});

test('two stays that the owner joined stay joined, and keep the nights that are still sold', async () => {
  const { books, poll, inJune, summary } = await connected();
  await poll(bookingComCalendar([june(10, 13)]));
  await poll(bookingComCalendar([june(10, 15)]));
  await books.run(changeStatus, inJune()[1].id, { status: 'cancelled' });
  await books.edit(inJune()[0], { checkOut: '2027-06-15' });
  await poll(bookingComCalendar([june(10, 15)]));
  assert.deepEqual(summary(), ['10-15 confirmed', '13-15 cancelled']);
  await poll(bookingComCalendar([june(13, 15)]));
  assert.deepEqual(summary(), ['13-15 confirmed', '13-15 cancelled']);
});

test('a stay turned into a block, and back, remains so', async () => {
  const { books, poll, inJune, summary } = await connected();
  const feed = bookingComCalendar([june(10, 13)]);
  await poll(feed);
  const block = await books.run(stayToBlock, inJune()[0].id);
  await poll(feed);
  assert.deepEqual([summary(), books.find('blocks').length], [['10-13 cancelled'], 1]);
  await books.run(blockToStay, block.id, {});
  await poll(feed);
  assert.deepEqual([summary(), books.find('blocks')], [['10-13 cancelled', '10-13 confirmed'], []]);
});

test("a site's cancellation ends a stay that was rebooked on its nights, and none that left them", async () => {
  for (const [dates, successor] of [
    [june(11, 14), '11-14 cancelled'],
    [june(20, 23), '20-23 confirmed'],
  ]) {
    const { books, poll, inJune, summary } = await connected();
    await poll(airbnbCalendar([june(10, 13, 'HM1'), OTHER]));
    const [{ id }] = inJune();
    await books.run(changeStatus, id, { status: 'cancelled' });
    await books.run(rebook, id, dates);
    await poll(airbnbCalendar([OTHER]));
    assert.deepEqual(summary(), ['10-13 cancelled', successor]);
  }
});

test('nights that a site sells again are held, though their first guest was rebooked to others', async () => {
  const { books, poll, inJune, summary } = await connected();
  await poll(bookingComCalendar([june(12, 19), OTHER]));
  const [{ id }] = inJune();
  await books.save('payments', { reservationId: id, amount: 50 });
  await poll(bookingComCalendar([OTHER]));
  await books.run(rebook, id, june(22, 29));
  await poll(bookingComCalendar([june(12, 19), OTHER]));
  assert.deepEqual(summary(), ['12-19 cancelled', '22-29 confirmed', '12-19 confirmed']);
  assert.deepEqual(
    inJune().map(({ paidTotal }) => paidTotal),
    ['0.00', '50.00', '0.00'],
  );
});

test("a removed channel's stay is known by its dates only at another channel's first poll", async () => {
  for (const [lastSyncAt, conflicts] of [
    [null, [false]],
    ['2027-01-06T09:45:00.000Z', [false, true]],
  ]) {
    const { books, channel, poll, inJune } = await connected();
    await poll(airbnbCalendar([june(12, 19, 'HM1')]));
    await books.run(removeChannel, channel.id);
    const other = { ...channel, id: randomUUID(), lastSyncAt };
    await books.run(applyCalendar, other, read(bookingComCalendar([june(12, 19)])));
    assert.deepEqual(
      inJune().map(({ conflict }) => conflict),
      conflicts,
    );
  }
});

test('a cancelled event after check-in changes nothing and alerts', async () => {
  const { books, poll, inJune, summary } = await connected();
  const event = { ...june(10, 13), uid: 'a', summary: 'Tin Bura' };
  await poll(calendarOf('x', [event]));
  await books.edit(inJune()[0], { adults: 2, status: 'checkedIn', skipDocument: true });
  await poll(calendarOf('x', [{ ...event, lines: ['STATUS:CANCELLED'] }]));
  assert.deepEqual(
    [summary(), books.find('alerts')[0].kind],
    [['10-13 checkedIn'], 'cancelledAfterArrival'],
  );
});

test('an older message undoes nothing, and another currency is no price', async () => {
  const { books, channel, inJune, summary } = await connected({
    protocol: 'alpinebits',
    url: 'https://channel.example',
    username: 'u',
    password: 'p',
    hotelCode: 'H',
  });
  const send = (at, status, room) =>
    books.run(applyMessages, channel, [
      { ref: 'X1', at, status, fingerprint: `${at}`, rooms: [{ ...room, code: 'APT1' }] },
    ]);
  await send(2, 'modified', { ...june(11, 14), total: { amount: '300.00', currency: 'CHF' } });
  await send(1, 'reserved', june(10, 14));
  assert.deepEqual(summary(), ['11-14 confirmed']);
  assert.deepEqual([inJune()[0].priceMissing, inJune()[0].notes], [true, 'Site: 300.00 CHF']);
});

test('a channel needs attention after failing for an hour, or a day unread', () => {
  const since = '2027-06-01T08:00:00Z';
  assert.equal(channelTrouble({ failingSince: since }, '2027-06-01T08:59:00Z'), null);
  assert.equal(channelTrouble({ failingSince: since }, '2027-06-01T09:00:00Z'), 'failing');
  assert.equal(channelTrouble({ exportSince: since }, '2027-06-02T07:59:00Z'), null);
  assert.equal(channelTrouble({ exportSince: since }, '2027-06-02T08:00:00Z'), 'unread');
});
