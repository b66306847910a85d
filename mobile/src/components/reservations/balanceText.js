import { balanceOf, negate, toCents } from '@rentals/engine';

/** Whether a stay that has a price is settled, in a few words. */
export function balanceText(stay, t) {
  const amount = balanceOf(stay);
  if (toCents(amount) > 0n) return t('reservations:payment.owes', { amount });
  if (toCents(amount) < 0n) return t('reservations:payment.owed', { amount: negate(amount) });
  return t('reservations:payment.settled');
}
