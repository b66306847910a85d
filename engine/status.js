import { addDays } from './dates.js';
import { subtractAmounts } from './money.js';

const MOVES = {
  pending: ['confirmed', 'cancelled'],
  confirmed: ['checkedIn', 'cancelled', 'noShow'],
  checkedIn: ['checkedOut'],
  checkedOut: [],
  cancelled: [],
  noShow: [],
};

export const STATUSES = Object.keys(MOVES);

/** Cancelled and no-show stays give their nights back. */
export const holdsNights = ({ status }) => status !== 'cancelled' && status !== 'noShow';

/** Why a reservation cannot move to `status` today, or null if it can. */
export function whyNotMove(reservation, status, today) {
  if (!MOVES[reservation.status].includes(status)) {
    return { code: 'forbiddenMove', params: { from: reservation.status, to: status } };
  }
  if (status === 'noShow' && today <= reservation.checkIn) {
    return { code: 'noShowTooEarly', params: { checkIn: reservation.checkIn } };
  }
  return null;
}

export const allowedMoves = (reservation, today) =>
  MOVES[reservation.status].filter((status) => !whyNotMove(reservation, status, today));

/** What the guest still owes: negative when overpaid, null while the price is missing. */
export const balanceOf = ({ grandTotal, paidTotal }) =>
  grandTotal === null ? null : subtractAmounts(grandTotal, paidTotal);

/** What the plan said about cancelling when the stay was booked, or null if it had no plan. */
export function cancellationTerms({ price, checkIn }, today) {
  if (!price.plan) return null;
  const { refundable, cancelDaysBefore } = price.plan;
  const freeUntil = refundable ? addDays(checkIn, -cancelDaysBefore) : null;
  return { refundable, freeUntil, free: refundable && today <= freeUntil };
}
