import { daysBetween } from '../dates.js';
import { isSame } from '../operations/lookUp.js';
import { sharesNights } from '../overlap.js';
import { matchByNights } from './matchByNights.js';
import { matchByUid } from './matchByUid.js';
import { isEcho, mirrorBlocks } from './mirrorBlocks.js';
import { datesKey, pairUp } from './pairUp.js';
import { datesOf, sameDates, without } from './ranges.js';

const EMPTY_FOR_MS = 6 * 3_600_000;
const EMPTY_POLLS = 3;
/** For how many days a stay that has left the feed is known again: by its UID, and by dates alone. */
const REMEMBERED_DAYS = 400;
const SAME_DATES_DAYS = 3;

/**
 * What a feed said at the last poll. `stays` hold the site's own dates, whatever the owner has made
 * of their reservations since; `gone` are stays that it cancelled.
 */
export const NOTHING_KNOWN = { stays: [], gone: [], blocks: [], empty: null };

const warning = (code, params) => ({ level: 'warning', code, params });

/** The count of empty polls so far, or null if this one should take effect. */
function doubtEmptiness(known, { events, unreadable }, { today, now }) {
  const isAhead = (item) => item.checkOut > today && !item.missingSince;
  if (events.length + unreadable.length > 0) return null;
  if (![...known.stays, ...known.blocks].some(isAhead)) return null;
  const empty = { since: known.empty?.since ?? now, polls: (known.empty?.polls ?? 0) + 1 };
  const hasLasted = Date.parse(now) - Date.parse(empty.since) >= EMPTY_FOR_MS;
  return hasLasted && empty.polls >= EMPTY_POLLS ? null : empty;
}

/** Whether an event that could not be read may be this stay or block. */
const mayBeUnreadable = ({ events, unreadable }) => {
  const listed = new Set(unreadable.length > 0 ? events.map(datesKey) : []);
  return (item) =>
    !listed.has(datesKey(item)) &&
    unreadable.some(
      (bad) =>
        (bad.uid && bad.uid === item.uid) ||
        (!item.code && (bad.checkIn === item.checkIn || bad.checkOut === item.checkOut)),
    );
};

/** Pairs new bookings with the cancelled stays that they were before. */
function returning(gone, fresh, { byNights }, today) {
  const justLeft = (stay, event) =>
    !event.code &&
    stay.label === event.label &&
    daysBetween(stay.missingSince, today) <= SAME_DATES_DAYS;
  const identities = byNights ? [] : [(item) => item.uid, (item) => item.code];
  return pairUp([...gone].reverse(), fresh, [...identities, [datesKey, justLeft]]);
}

const asStay = ({ kind, ...event }, id) => ({ ...event, id });

/**
 * Works out what a poll of a calendar feed changes. Pure: from what is `known` and the `calendar`,
 * it gives the new `known`, the `changes` to reservations and `notices` for the log.
 *
 * `served` are the nights that the site last read in our export. A change is `{type, stay}`: `cancel`,
 * `update` with the stay as it was `before`, or `add` with the stay that it `follows`, if any.
 */
export function reconcileCalendar(known, calendar, context) {
  const { today, served, newId } = context;
  const empty = doubtEmptiness(known, calendar, context);
  if (empty) return { known: { ...known, empty }, changes: [], notices: [warning('feedEmpty')] };

  const isHeld = mayBeUnreadable(calendar);
  const held = known.stays.filter(isHeld);
  const found = (calendar.byNights ? matchByNights : matchByUid)(
    calendar.byNights ? known.stays.filter((stay) => !isHeld(stay)) : known.stays,
    calendar.events,
    {
      today,
      held,
      echoable: [...served, ...known.blocks.filter(isEcho)],
      closures: known.blocks.filter((block) => !isEcho(block)),
    },
  );
  const stays = calendar.byNights ? [...held] : [];
  const changes = [];
  const notices = calendar.unreadable.map(({ label }) => warning('eventUnreadable', { label }));

  const dropped = [...found.cancelled];
  for (const stay of found.absent) {
    if (isHeld(stay)) stays.push(stay);
    else if (stay.fromClosure && stay.checkOut > today) {
      notices.push(warning('closureReopened', datesOf(stay)));
    } else if (stay.checkIn >= today) dropped.push(stay);
    else if (!stay.asBlock) {
      if (stay.checkOut > today) notices.push(warning('runningStayMissing', datesOf(stay)));
      stays.push({ missingSince: today, ...stay });
    }
  }
  changes.push(...dropped.map((stay) => ({ type: 'cancel', stay })));

  for (const [{ missingSince, ...before }, event] of found.seen) {
    const { missingSince: _, ...told } = asStay(event, before.id);
    const stay = { ...before, ...told };
    stays.push(stay);
    if (!sameDates(before, stay) || !isSame(before.guest, stay.guest)) {
      changes.push({ type: 'update', stay, before });
    }
  }

  const back = returning(known.gone, found.fresh, calendar, today);
  for (const [follows, event] of [...back.pairs, ...back.fresh.map((each) => [null, each])]) {
    const stay = { ...asStay(event, newId()), ...(follows?.asBlock && { asBlock: true }) };
    stays.push(stay);
    changes.push({ type: 'add', stay, follows });
  }

  const madeStays = stays.filter((stay) => stay.fromClosure);
  const closed = found.closed.flatMap((range) =>
    without(range, madeStays).map((run) => ({ ...range, ...run })),
  );
  const heldBlocks = known.blocks.filter(
    (block) => isHeld(block) && !closed.some((range) => sharesNights(range, block)),
  );
  const movable = known.blocks.filter((block) => !heldBlocks.includes(block));
  const isRemembered = ({ missingSince }) =>
    !missingSince || daysBetween(missingSince, today) <= REMEMBERED_DAYS;
  const justGone = dropped.map((stay) => ({ ...stay, missingSince: today }));
  return {
    known: {
      stays: stays.filter(isRemembered),
      gone: [...back.unmatched.reverse(), ...justGone].filter(isRemembered),
      blocks: [...heldBlocks, ...mirrorBlocks(movable, closed, context)],
      empty: null,
    },
    changes,
    notices,
  };
}
