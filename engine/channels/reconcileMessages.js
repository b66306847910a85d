import { isSame } from '../operations/lookUp.js';
import { anyItem, datesKey, pairUp } from './pairUp.js';

/**
 * What a channel has said about one booking: its `rooms` as last told, the time `at` of the newest
 * message, and the fingerprints of the messages `seen` with that time.
 */
export const UNKNOWN_BOOKING = { at: 0, seen: [], rooms: [], gone: [], cancelled: false };

const ROOM_KEYS = [(room) => `${room.code} ${datesKey(room)}`, (room) => room.code, anyItem];

/** Why a message cannot be applied, or nothing. */
function faultIn({ ref, status, rooms }, unitCodes) {
  if (status === 'cancelled') return null;
  if (!status || rooms.length === 0 || rooms.some((room) => !room.checkIn)) {
    return { code: 'bookingUnreadable', params: { ref } };
  }
  const unmapped = rooms.find((room) => !Object.hasOwn(unitCodes, room.code));
  return unmapped && { code: 'roomCodeUnknown', params: { ref, roomCode: unmapped.code } };
}

function roomChanges(known, message, newId) {
  const listed = message.status === 'cancelled' ? [] : message.rooms;
  const { pairs, unmatched, fresh } = pairUp(known.rooms, listed, ROOM_KEYS);
  const kept = pairs.map(([before, room]) => ({ before, stay: { ...room, id: before.id } }));
  // Only a whole booking returns; a room added to a live one is another room.
  const back = pairUp(known.cancelled ? known.gone : [], fresh, ROOM_KEYS);
  const added = [...back.pairs, ...back.fresh.map((room) => [null, room])].map(
    ([follows, room]) => ({ type: 'add', stay: { ...room, id: newId() }, follows }),
  );
  return {
    rooms: [...kept, ...added].map(({ stay }) => stay),
    gone: unmatched.length > 0 ? unmatched : back.unmatched,
    changes: [
      ...unmatched.map((stay) => ({ type: 'cancel', stay })),
      ...kept
        .filter(({ before, stay }) => !isSame(before, stay))
        .map((change) => ({ type: 'update', ...change })),
      ...added,
    ],
  };
}

/**
 * Works out what the messages about one booking change, with the results of `reconcileCalendar` and
 * `fault`: why the booking must stay unacknowledged. Pure. Messages repeat until they are
 * acknowledged, so applying any of them twice changes nothing.
 */
export function reconcileMessages(booking, messages, { unitCodes, newId }) {
  let known = booking;
  const changes = [];
  const notices = [];
  const note = (level, code, ref) => notices.push({ level, code, params: { ref } });
  const isEnquiry = (message) => message.status === 'enquiry';
  if (messages.some(isEnquiry)) note('info', 'enquiryReceived', messages[0].ref);

  const ordered = messages.filter((each) => !isEnquiry(each)).sort((a, b) => a.at - b.at);
  for (const message of ordered) {
    const { ref, status, fingerprint } = message;
    // A message without a time counts as the newest.
    const at = message.at || known.at;
    const isLast = message === ordered.at(-1);
    // Under equal times, only a last word on a live booking can be a change back to what was seen.
    const changesBack = isLast && status === 'modified' && !known.cancelled;
    if (at < known.at) {
      if (isLast && !known.cancelled) note('warning', 'olderMessageIgnored', ref);
      continue;
    }
    if (known.seen.includes(fingerprint) && !changesBack) continue;

    const fault = faultIn(message, unitCodes);
    if (fault && isLast) return { known, changes, notices, fault };
    const seen = [...new Set([...(at === known.at ? known.seen : []), fingerprint])];
    known = { ...known, at, seen };
    if (fault) continue;

    if (status === 'cancelled' && known.rooms.length + known.gone.length === 0) {
      note('warning', 'unknownCancellation', ref);
    }
    const { changes: made, ...rooms } = roomChanges(known, message, newId);
    known = { ...known, ...rooms, cancelled: status === 'cancelled' };
    changes.push(...made);
  }
  return { known, changes, notices };
}
