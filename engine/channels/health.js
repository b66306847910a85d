import { isSame } from '../operations/lookUp.js';
import { describeProblem } from '../refusal.js';

const HOUR_MS = 3_600_000;
const LOG_LENGTH = 40;
/** More news of one kind than this in a poll is counted, not listed. */
const LISTED_AT_MOST = 5;
const COUNTED = {
  stayAdded: 'staysAdded',
  stayChanged: 'staysChanged',
  stayCancelled: 'staysCancelled',
};

function summarised(notices) {
  const counts = {};
  for (const { code } of notices) counts[code] = (counts[code] ?? 0) + 1;
  const listed = {};
  return notices.flatMap((notice) => {
    const { code } = notice;
    listed[code] = (listed[code] ?? 0) + 1;
    if (counts[code] <= LISTED_AT_MOST) return notice;
    if (!COUNTED[code]) return listed[code] <= LISTED_AT_MOST ? notice : [];
    return listed[code] === 1
      ? { level: 'info', code: COUNTED[code], params: { count: counts[code] } }
      : [];
  });
}

/** Newest first. A fault that repeats at every poll is one entry with a count, so it buries nothing. */
function logged(log, notices, at) {
  let entries = log;
  for (const notice of summarised(notices)) {
    const isRepeat = ({ code, params }) =>
      notice.level !== 'info' && code === notice.code && isSame(params, notice.params);
    const times = (entries.find(isRepeat)?.times ?? 0) + 1;
    const entry = { at, ...notice, message: describeProblem(notice), times };
    entries = [entry, ...entries.filter((each) => !isRepeat(each))];
  }
  return entries.slice(0, LOG_LENGTH);
}

/** A channel after a poll with these `faults` and `notices`. */
export function afterPoll(channel, { faults = [], notices = [] }, now) {
  const [fault = null] = faults;
  const warning = notices.find(({ level }) => level === 'warning');
  const errors = faults.map(({ code, params }) => ({ level: 'error', code, params }));
  return {
    ...channel,
    status: fault ? 'error' : 'connected',
    lastSyncAt: fault ? channel.lastSyncAt : now,
    lastError: fault && describeProblem(fault),
    lastWarning: warning ? describeProblem(warning) : null,
    fault: fault && { code: fault.code, params: fault.params },
    failingSince: fault && (channel.failingSince ?? now),
    log: logged(channel.log, [...notices, ...errors], now),
  };
}

const hoursSince = (instant, now) => (Date.parse(now) - Date.parse(instant)) / HOUR_MS;

/**
 * Why a channel belongs in Needs attention, or null: `failing` for an hour, or at once if a booking
 * is waiting; `unread` when its site has not fetched our export for a day; `oneWay` when it takes no
 * availability.
 */
export function channelTrouble(channel, now) {
  const holdsBooking = ['roomCodeUnknown', 'bookingUnreadable'].includes(channel.fault?.code);
  if (holdsBooking || (channel.failingSince && hoursSince(channel.failingSince, now) >= 1))
    return 'failing';
  if (channel.takesAvailability === false) return 'oneWay';
  const lastRead = channel.exportFetchedAt ?? channel.exportSince;
  return lastRead && hoursSince(lastRead, now) >= 24 ? 'unread' : null;
}

/** One status for all the channels of a kind. */
export const overallStatus = (channels) =>
  ['error', 'connected'].find((status) => channels.some((each) => each.status === status)) ??
  'disconnected';
