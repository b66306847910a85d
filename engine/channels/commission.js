import { percentOf, toAmount, toCents, ZERO } from '../money.js';

/** A reservation whose commission follows its price, if its channel takes a percentage. */
export function withCommission(reservation) {
  const { commissionRate = null, priceMissing, price } = reservation;
  if (commissionRate === null) return reservation;
  if (priceMissing) return { ...reservation, commission: ZERO };
  const cents = toCents(price.nightsAmount) - toCents(price.discount);
  return { ...reservation, commission: toAmount(percentOf(cents, commissionRate)) };
}
