import { holdsNights } from '../status.js';
import { chosenValues, differ, PARTS } from './parts.js';

/** The statuses that a stay has been through, or may have, on its way to each. */
const EARLIER = {
  pending: [],
  confirmed: ['pending'],
  checkedIn: ['pending', 'confirmed'],
  checkedOut: ['pending', 'confirmed', 'checkedIn'],
  cancelled: ['pending'],
  noShow: ['pending', 'confirmed'],
};

/** `passed` asks for nothing new, and in a `clash` one side has a guest and the other none. */
function mergeStatus(saved, status) {
  if (!status || status === saved.status || EARLIER[saved.status].includes(status)) return 'passed';
  if (!holdsNights(saved)) return holdsNights({ status }) ? 'clash' : 'passed';
  const hasArrived = EARLIER[saved.status].includes('confirmed');
  return hasArrived && !holdsNights({ status }) ? 'clash' : 'move';
}

/**
 * The merge rule: what becomes of a queued edit of the `saved` record at the server's time `now`.
 *
 * Two edits meet where a part no longer has the `base` values that the device saw. Only there do
 * clocks matter: the newer edit wins, and none is newer than `now`. Status never moves backward.
 *
 * Gives the parts that the edit `takes`, those of them in which it `overrules` another edit, those
 * that it `loses`, the time to record as `editedAt`, and `status`: move, passed or clash.
 */
export function mergeEdit(saved, { type, fields, base, updatedAt }, now) {
  const current = chosenValues(type, saved);
  const madeAt = updatedAt < now ? updatedAt : now;
  const stampOf = (part) => saved.editedAt?.[part.stamp] ?? saved.updatedAt;

  const carried = PARTS[type].filter((part) => part.fields.some((field) => field in fields));
  const met = carried.filter(
    (part) => base && differ(current, base, part) && differ(current, fields, part),
  );
  const loses = met.filter((part) => stampOf(part) > madeAt);
  const takes = carried.filter((part) => !loses.includes(part));
  const earlierTimes = takes.map((part) => saved.editedAt?.[part.stamp] ?? madeAt);

  return {
    takes,
    overrules: met.filter((part) => takes.includes(part)),
    loses,
    // A slow clock must not make a part look older than the edit that it replaced.
    editedAt: [madeAt, ...earlierTimes].sort().at(-1),
    status: type === 'reservations' ? mergeStatus(saved, fields.status) : 'passed',
  };
}
