import assert from 'node:assert/strict';
import fc from 'fast-check';

import {
  addDays,
  changeStatus,
  dateIn,
  holdsNights,
  nightsOf,
  Refusal,
  sharesNights,
} from '#engine';
import { applyCalendar } from '#engine/channels/applyPoll.js';
import { parseChannel } from '#engine/channels/channelRecords.js';
import { exportedEvents } from '#engine/channels/closedNights.js';
import { settleBlock } from '#engine/channels/convert.js';
import { rememberServed } from '#engine/channels/feedMemory.js';
import { fromDay, merged } from '#engine/channels/ranges.js';
import { openBooks } from '#engine/test/support/books.js';
import { calendarOf } from '../../../scripts/standIn/calendars.js';
import { readCalendar } from '../../services/channels/ical/readCalendar.js';
import { writeCalendar } from '../../services/channels/ical/writeCalendar.js';
import { simulatedSite } from './simulatedSite.js';

const ZONE = 'Europe/Zagreb';
const STEPS_A_DAY = 12;
const BOOKED_AHEAD = 45;
const FAULTS = [
  () => '<html>Back soon</html>',
  (feed) => feed.slice(0, feed.length / 2),
  () => calendarOf('x', []),
];

const holds = (night) => (range) => range.checkIn <= night && night < range.checkOut;

/**
 * Runs one unit through a season on two sites that import our exports, with the real parser,
 * reconciler and ledger. Throws at the first broken promise, and gives counts of what happened.
 */
export async function simulateSeason({ seed, days }) {
  const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: days * STEPS_A_DAY * 12 });
  const roll = (sides) => dice.pop() % sides;
  const books = await openBooks();
  books.now = '2027-04-01T00:30:00.000Z';
  const today = () => dateIn(ZONE, books.now);
  const wait = (hours) =>
    (books.now = new Date(Date.parse(books.now) + hours * 3_600_000).toISOString());
  const counts = { sold: 0, moved: 0, cancelled: 0, faults: 0, polls: 0, overlaps: 0 };
  const sites = ['Airbnb', 'Booking.com'].map(simulatedSite);
  for (const site of sites) {
    const input = { protocol: 'ical', name: site.name, unitId: books.unit.id };
    site.channel = await books.run(async (ledger) =>
      ledger.put('channels', (await parseChannel(ledger, input)).channel),
    );
  }
  const stays = () => books.find('reservations').filter(holdsNights);
  const blocks = () => books.find('blocks');

  // Odd seeds store one new booking at a time: a poll in parts must keep the same promises.
  async function poll(site, text) {
    const calendar = readCalendar(text, { timeZone: ZONE, today: today() });
    const { more } = await books.run(applyCalendar, site.channel, calendar, seed % 2 || Infinity);
    if (more) await poll(site, text);
  }

  async function fetchExport(site) {
    const events = await books.run(exportedEvents, site.channel);
    await books.run(rememberServed, site.channel.id, merged(events));
    site.importCalendar(writeCalendar('Olive', events));
  }

  async function cleanPoll(site) {
    await poll(site, site.feed(today()));
    counts.polls += 1;
    const isOwn = ({ channelId }) => channelId === site.channel.id;
    const [held, closed] = [stays(), blocks().filter(isOwn)];
    for (const night of site.bookings.flatMap((booking) => nightsOf(fromDay(today(), booking)))) {
      const where = `seed ${seed}, ${site.name}, night of ${night}, on ${books.now}`;
      const here = held.filter(holds(night));
      const own = here.filter(isOwn);
      assert.ok(own.length > 0 || closed.some(holds(night)), `A sold night is open: ${where}`);
      assert.ok(own.length <= 1, `A booking is doubled: ${where}`);
      if (here.length === own.length) continue;
      counts.overlaps += 1;
      const isAsked = closed.some(({ unsure }) => unsure.some(holds(night)));
      assert.ok(isAsked || here.some(({ conflict }) => conflict), `An overlap is silent: ${where}`);
    }
  }

  async function faultyPoll(site) {
    counts.faults += 1;
    const before = JSON.stringify([books.find('reservations'), blocks()]);
    try {
      await poll(site, FAULTS[roll(FAULTS.length)](site.feed(today())));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    assert.equal(JSON.stringify([books.find('reservations'), blocks()]), before);
  }

  function someNights() {
    const checkIn = addDays(today(), 1 + roll(BOOKED_AHEAD));
    return { checkIn, checkOut: addDays(checkIn, 1 + roll(6)) };
  }
  function oneAhead(list) {
    const ahead = list.filter(({ checkIn }) => checkIn > addDays(today(), 1));
    return ahead[roll(ahead.length || 1)];
  }

  const HAPPENINGS = [
    function sell(site, range) {
      if (site.isFree(range)) site.bookings.push({ ref: `HM${(counts.sold += 1)}`, ...range });
    },
    function move(site, range) {
      const booking = oneAhead(site.bookings);
      if (!booking || !site.isFree(range, booking)) return;
      Object.assign(booking, range);
      counts.moved += 1;
    },
    function cancel(site) {
      const booking = roll(3) === 0 && oneAhead(site.bookings);
      site.bookings = site.bookings.filter((each) => each !== booking);
      if (booking) counts.cancelled += 1;
    },
    async function bookDirectly(site, range) {
      const isTaken = [...stays(), ...blocks()].some((other) => sharesNights(other, range));
      if (!isTaken && roll(2) === 0) await books.book(range.checkIn, range.checkOut);
    },
    async function cancelDirectly() {
      const stay = roll(4) === 0 && oneAhead(stays().filter(({ channelId }) => !channelId));
      if (stay) await books.run(changeStatus, stay.id, { status: 'cancelled' });
    },
    async function answerNoGuest(site) {
      const isNoGuest = (block) => !site.bookings.some((booking) => sharesNights(booking, block));
      const asked = blocks().filter(
        (block) => block.channelId === site.channel.id && block.unsure.length > 0,
      );
      for (const block of asked.filter(isNoGuest)) await books.run(settleBlock, block.id);
    },
  ];

  /** Once all sides have heard from each other, a night that nobody holds is open everywhere. */
  async function settle() {
    for (let round = 0; round < 4; round += 1) {
      for (const site of sites) {
        await fetchExport(site);
        await cleanPoll(site);
      }
    }
    const promised = [
      ...sites.flatMap((site) => site.bookings),
      ...stays().filter(({ channelId }) => !channelId),
    ];
    const closed = [...stays(), ...blocks(), ...sites.flatMap((site) => site.imported)];
    const ahead = { checkIn: addDays(today(), 1), checkOut: addDays(today(), BOOKED_AHEAD + 7) };
    for (const night of nightsOf(ahead).filter((each) => !promised.some(holds(each)))) {
      assert.ok(
        !closed.some(holds(night)),
        `A freed night is closed: seed ${seed}, ${night}, on ${books.now}`,
      );
    }
  }

  for (let step = 1; step <= days * STEPS_A_DAY; step += 1) {
    wait(24 / STEPS_A_DAY);
    await HAPPENINGS[roll(HAPPENINGS.length)](sites[roll(2)], someNights());
    for (const site of sites) {
      if (roll(3) === 0) await fetchExport(site);
      // A fault lasts one step here: a calendar that is empty for six hours is believed.
      site.isFaulty = !site.isFaulty && roll(8) === 0;
      await (site.isFaulty ? faultyPoll(site) : cleanPoll(site));
    }
    if (step % (STEPS_A_DAY * 3) === 0) await settle();
  }
  return counts;
}
