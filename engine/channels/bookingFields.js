import { ZERO } from '../money.js';
import { isSame } from '../operations/lookUp.js';
import { datesOf } from './ranges.js';

export const unitOf = (channel, stay) => channel.unitId ?? channel.unitCodes[stay.code];

const NO_GUEST = { firstName: '', lastName: '', phone: '', email: '' };

/**
 * A stay as a channel tells it, in a reservation's fields. A price in another currency is no price:
 * the note says what it was.
 */
export function bookingFields(channel, stay, { currency }) {
  const isOurs = (money) => Boolean(money) && (!money.currency || money.currency === currency);
  const commission = isOurs(stay.commission) ? stay.commission.amount : null;
  const isForeign = stay.total && !isOurs(stay.total);
  return {
    unitId: unitOf(channel, stay),
    ...datesOf(stay),
    adults: stay.adults ?? null,
    children: stay.childAges?.length ?? 0,
    childAges: stay.childAges ?? [],
    leadGuest: { ...NO_GUEST, ...stay.guest },
    channelPrice: isOurs(stay.total) ? stay.total.amount : null,
    commission: commission ?? ZERO,
    commissionRate: commission ? null : (stay.commissionPercent ?? channel.commissionPercent),
    hasOwnCommission: Boolean(commission) || (stay.commissionPercent ?? null) !== null,
    notes: [
      isForeign && `${channel.name}: ${stay.total.amount} ${stay.total.currency}`,
      stay.comment,
    ]
      .filter(Boolean)
      .join('\n'),
  };
}

const differing = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([key, value]) => !isSame(before[key], value)));

/**
 * The fields to lay over a reservation when its channel said `before` and now says `after`. What the
 * channel has not changed stays as the owner left it.
 */
export function changedBookingFields(reservation, before, after) {
  const { leadGuest, notes, ...fields } = differing(before, after);
  if (leadGuest) {
    // A name in a feed's label is a guess, and never replaces one that the owner typed or scanned.
    const isUntouched = ([key]) => reservation.leadGuest[key] === before.leadGuest[key];
    const told = Object.entries(differing(before.leadGuest, leadGuest));
    const taken = told.filter(([, value]) => value).filter(isUntouched);
    fields.leadGuest = { ...reservation.leadGuest, ...Object.fromEntries(taken) };
  }
  if (notes) {
    const ownNotes = reservation.notes.replace(before.notes, '').trim();
    fields.notes = [ownNotes, notes].filter(Boolean).join('\n');
  }
  if (fields.childAges) fields.children = after.children;
  if (fields.channelPrice === null && reservation.price.basis !== 'channel') {
    delete fields.channelPrice;
  }
  const dates = { ...datesOf(reservation), ...fields };
  return dates.checkIn < dates.checkOut ? fields : { ...fields, ...datesOf(after) };
}
