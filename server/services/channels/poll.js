import { setTimeout as pause } from 'node:timers/promises';

import { Refusal, timeZoneOf, todayAt } from '#engine';
import { applyCalendar, applyMessages, bookingStateId } from '#engine/channels/applyPoll.js';
import { afterPoll } from '#engine/channels/health.js';
import { withShortcuts } from '#engine/ledger/nested.js';
import { logger } from '../../logger.js';
import { ChannelLink } from '../../models/ChannelLink.js';
import { mailConflicts, noteConflicts } from '../conflictMail.js';
import { knowingRecords } from '../readAhead.js';
import { alpineBitsClient } from './alpinebits/client.js';
import { sendAvailability } from './availability.js';
import { exportUrlOf } from './calendarExport.js';
import { callChannel, requireOk } from './http.js';
import { readCalendarOnce } from './ical/recentCalendars.js';
import { holding, takeLease, updateLeased, writeLeased } from './leases.js';
import { channelOf, secretsOf } from './links.js';

const WAIT_MS = 50;
const WAITS = 400;
const FEWEST_BOOKINGS = 25;
const PART_MS = 500;

/**
 * A transaction has only seconds to live, and MongoDB writes a hundred times slower while every core
 * is busy. So a part takes as many bookings as the last one's pace allows, and at most twice as many.
 */
const nextPartSize = (size, elapsedMs) =>
  Math.max(FEWEST_BOOKINGS, Math.floor(size * Math.min(2, PART_MS / elapsedMs)));

/**
 * Applies a poll in one transaction, and again while it says that there is `more`. The last part puts
 * the outcome of all on the channel. `apply(ledger, channel, size)` gives `more`, `faults`,
 * `notices`, `conflicts` and `fields` for the channel, all optional.
 */
async function commit(
  link,
  apply,
  earlier = { notices: [], conflicts: [] },
  size = FEWEST_BOOKINGS,
) {
  const started = performance.now();
  const committed = await writeLeased(link, async (ledger, channel) => {
    const { notices = [], conflicts = [], ...part } = await apply(ledger, channel, size);
    await noteConflicts(link.ownerId, conflicts);
    const outcome = {
      ...part,
      notices: [...earlier.notices, ...notices],
      conflicts: [...earlier.conflicts, ...conflicts],
    };
    if (outcome.more) return outcome;
    const polled = { ...channel, ...outcome.fields, exportUrl: exportUrlOf(link) };
    return { ...outcome, channel: ledger.put('channels', afterPoll(polled, outcome, ledger.now)) };
  });
  if (!committed.more) return committed;
  return commit(link, apply, committed, nextPartSize(size, performance.now() - started));
}

/** Puts a fault on the channel. `before` is the channel as the last whole poll left it. */
function commitFault(link, error, before) {
  if (error.code === 'channelBusy') throw error;
  const isExpected = error instanceof Refusal;
  if (!isExpected) logger.error({ err: error, channelId: link._id }, 'A poll failed');
  const faults = isExpected ? error.problems : [{ code: 'serverFault' }];
  return commit(link, () => ({ faults, fields: before && { failingSince: before.failingSince } }));
}

async function pollCalendar(link, { channel, ledger: { catalog, now } }) {
  // A channel that only exports has nothing to read.
  if (!link.url) return commit(link, () => ({}));
  const { status, body } = await callChannel(secretsOf(link).url);
  requireOk(status);
  const calendar = readCalendarOnce(body, {
    timeZone: timeZoneOf(catalog, channel.unitId),
    today: todayAt(catalog, channel.unitId, now),
  });
  return commit(link, async (ledger, saved, size) => {
    const name = saved.name === saved.host ? (calendar.site ?? saved.name) : saved.name;
    const { found, ...outcome } = await applyCalendar(ledger, { ...saved, name }, calendar, size);
    return { ...outcome, fields: { name, found } };
  });
}

/** Reads what is known of all the messages' bookings in one query. */
async function applyAtOnce(ledger, channel, messages, size) {
  const ids = messages.map(({ ref }) => bookingStateId(channel, ref));
  return withShortcuts(ledger, await knowingRecords(ledger, ids), (inner) =>
    applyMessages(inner, channel, messages, size),
  );
}

async function pollMessages(link, { channel }) {
  const client = alpineBitsClient(channel, secretsOf(link));
  const form = await client.shakeHands();
  const messages = await client.read();
  const outcome = await commit(link, async (ledger, saved, size) => {
    const { notices, ...applied } = await applyAtOnce(ledger, saved, messages, size);
    const oneWay = form ? [] : [{ level: 'warning', code: 'availabilityRefused' }];
    await updateLeased(link, { availabilityForm: form });
    return {
      ...applied,
      notices: [...notices, ...oneWay],
      fields: { takesAvailability: Boolean(form) },
    };
  });
  try {
    if (outcome.settled.length > 0) await client.acknowledge(outcome.settled);
  } finally {
    // A refused receipt must not leave sold nights on sale.
    if (form) await sendAvailability(link, form);
  }
  return outcome;
}

const POLLS = { ical: pollCalendar, alpinebits: pollMessages };

async function poll(link) {
  const before = await channelOf(link);
  const { channel, conflicts } = await POLLS[before.channel.protocol](link, before).catch((error) =>
    commitFault(link, error, before.channel),
  );
  if (conflicts.length > 0) await mailConflicts(link.ownerId);
  return channel;
}

/** Polls a channel whose lease was just taken, and gives the channel as that leaves it. */
export const pollLeased = (leased) => holding(leased, poll, { polledAt: new Date() });

/** Sends availability for a channel whose lease was just taken. */
export const pushLeased = (leased) =>
  holding(leased, (link) => sendAvailability(link).catch((error) => commitFault(link, error)));

/** Polls now. A poll that is under way may have read too early, so this one follows it. */
export async function syncChannel(ownerId, id) {
  const filter = { _id: id, ownerId };
  for (let waits = 0; waits < WAITS; waits += 1) {
    const link = await takeLease(filter);
    if (link) return pollLeased(link);
    if (!(await ChannelLink.exists(filter))) throw new Refusal('notFound');
    await pause(WAIT_MS);
  }
  throw new Refusal('channelBusy');
}
