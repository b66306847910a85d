import {
  balanceOf,
  dateIn,
  daysBetween,
  holdsNights,
  negate,
  paymentSchema,
  toCents,
  ZERO,
} from '@rentals/engine';
import { date, flag } from '@rentals/engine/schemas/fields.js';

const HALF_A_DAY_MS = 43_200_000;

const isNegative = (amount) => toCents(amount) < 0n;

/** The owner types a refund as a plain amount, and gives a day rather than an instant. */
export const typedPaymentSchema = paymentSchema.extend({ isRefund: flag(false), paidOn: date });

/**
 * A new payment starts as what would settle the stay. For a cancelled one that is a refund, which
 * goes back the way that the `earlier` payments came.
 */
export function paymentValues(stay, payment, { earlier, timeZone }) {
  const open = holdsNights(stay) ? (balanceOf(stay) ?? ZERO) : negate(stay.paidTotal);
  const amount = payment?.amount ?? open;
  const plain = isNegative(amount) ? negate(amount) : amount;
  const alike = payment ?? (isNegative(open) ? earlier.at(-1) : null);
  return {
    reservationId: stay.id,
    isRefund: isNegative(amount),
    amount: plain === ZERO ? '' : plain,
    method: alike?.method ?? (stay.source === 'channel' ? 'channel' : 'cash'),
    paidOn: dateIn(timeZone, payment?.paidAt ?? Date.now()),
  };
}

/** Noon in UTC is already tomorrow in the easternmost zones. */
function instantOn(day, timeZone) {
  const noon = Date.parse(`${day}T12:00:00Z`);
  return new Date(noon + daysBetween(dateIn(timeZone, noon), day) * HALF_A_DAY_MS).toISOString();
}

export function paymentFrom({ isRefund, paidOn, amount, ...values }, saved, timeZone) {
  const known = saved?.paidAt ?? new Date().toISOString();
  return {
    ...values,
    amount: isRefund && !isNegative(amount) ? negate(amount) : amount,
    paidAt: dateIn(timeZone, known) === paidOn ? known : instantOn(paidOn, timeZone),
  };
}
