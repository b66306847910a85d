import { fullName } from '../overlap.js';
import { isSame } from './lookUp.js';

/** Who made a change. Others are `{kind: 'channel', name}`, `{kind: 'guest'}` and `{kind: 'system'}`. */
export const BY_OWNER = { kind: 'owner' };

const PLAIN_FIELDS = [
  'status',
  'unitId',
  'checkIn',
  'checkOut',
  'adults',
  'children',
  'childAges',
  'promoCode',
  'agreedPrice',
  'grandTotal',
  'commission',
  'notes',
  'conflict',
];

/** What the history tracks of a reservation, in forms that still read well years later. */
const tracked = (reservation) => ({
  ...Object.fromEntries(PLAIN_FIELDS.map((field) => [field, reservation[field]])),
  ratePlan: reservation.price.plan?.name,
  extras: reservation.extras.map(({ quantity, name }) => `${quantity} × ${name}`).join(', '),
  leadGuest: fullName(reservation.leadGuest),
  phone: reservation.leadGuest.phone,
  email: reservation.leadGuest.email,
});

export function describeChanges(before, after) {
  const [from, to] = [tracked(before), tracked(after)];
  return Object.keys(to)
    .filter((field) => !isSame(from[field], to[field]))
    .map((field) => ({ field, from: from[field] ?? null, to: to[field] ?? null }));
}

/** Adds an entry to a reservation's history. Document fields never go into one. */
export function logEvent(
  ledger,
  reservationId,
  event,
  { by = BY_OWNER, changes = [], params } = {},
) {
  const entry = { reservationId, at: ledger.now, event, by, changes };
  ledger.put('history', params ? { ...entry, params } : entry);
}
