import { countNights, MAX_NIGHTS } from '../dates.js';
import { sharesNights } from '../overlap.js';
import { anyItem, datesKey, pairUp } from './pairUp.js';
import { fromDay, isCovered } from './ranges.js';

const uidOf = (item) => item.uid;

/** Some feeds number their rows, so the UID of a stay that is over and gone can come back. */
const isNotReused = (today) => (stay, event) =>
  !stay.missingSince || stay.checkOut > today || sharesNights(stay, event);

const uidKeys = (today) => [
  (item) => item.uid && `${item.uid} ${datesKey(item)}`,
  [uidOf, sharesNights],
  [uidOf, isNotReused(today)],
  (item) => item.code,
];

const CHECK_IN_KEYS = [datesKey, (item) => item.checkIn];

/** A feed that invents UIDs may also start a running stay today, each day. */
const isTrimmed = (today) => (stay, event) =>
  stay.checkIn < event.checkIn && event.checkIn === today && today < stay.checkOut;

/**
 * Tells which event is which known stay, in a feed that lists one event for each booking.
 * Gives `seen` (`[stay, event]`), `cancelled` and `absent` stays, `fresh` bookings and `closed` ranges.
 */
export function matchByUid(stays, events, { today, echoable }) {
  const ofKind = (kind) => events.filter((event) => event.kind === kind);
  const hasCodes = events.some((event) => event.code);
  const keys = [...uidKeys(today), ...(hasCodes ? [] : CHECK_IN_KEYS)];

  const listed = pairUp(stays, ofKind('booking'), keys);
  const trimmed = pairUp(
    listed.unmatched,
    listed.fresh,
    hasCodes ? [] : [[anyItem, isTrimmed(today)]],
  );
  const withdrawn = pairUp(trimmed.unmatched, ofKind('cancelled'), keys);
  // What the owner made of a closure lives by its nights, since closures change UIDs daily.
  const isStillClosed = (stay) =>
    stay.fromClosure && ofKind('closure').some((closure) => sharesNights(stay, closure));

  const fresh = [];
  const closed = ofKind('closure').map((event) => ({ ...event, reason: 'closed' }));
  for (const event of trimmed.fresh) {
    const isEcho =
      !hasCodes && event.checkOut > today && isCovered(fromDay(today, event), echoable);
    if (isEcho) closed.push({ ...event, reason: 'echo' });
    else if (countNights(event) > MAX_NIGHTS) closed.push({ ...event, reason: 'long' });
    else fresh.push(event);
  }
  return {
    seen: [
      ...listed.pairs.map(([stay, event]) => [stay, { ...event, fromClosure: false }]),
      ...trimmed.pairs.map(([stay, event]) => [stay, { ...event, checkIn: stay.checkIn }]),
      ...withdrawn.unmatched.filter(isStillClosed).map((stay) => [stay, stay]),
    ],
    cancelled: withdrawn.pairs.map(([stay]) => stay),
    absent: withdrawn.unmatched.filter((stay) => !isStillClosed(stay)),
    fresh,
    closed,
  };
}
