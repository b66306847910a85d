import { addDays, countNights } from '../dates.js';
import { percentOf, toCents } from '../money.js';

/** A promotion lowers the nights only, and never below zero. */
export function discountOf(promotion, nightsCents) {
  if (!promotion) return 0n;
  const { type, value } = promotion;
  const discount = type === 'percent' ? percentOf(nightsCents, value) : toCents(value);
  return discount < nightsCents ? discount : nightsCents;
}

/** What a reservation copies from its promotion, to be tested again when its dates change. */
function promotionTerms({ id, name, type, value, code, minNights, stayFrom, stayTo }) {
  return { id, name, type, value, code, minNights, stayFrom, stayTo };
}

/** Why a promotion does not apply, or null. A reservation's own copy has only the stay's terms. */
function whyNot(promotion, stay, bookedOn) {
  const { name, bookFrom, bookTo, stayFrom, stayTo, minNights, maxUses } = promotion;
  const because = (code, params) => ({ code, params: { name, ...params } });
  if (promotion.active === false) return because('promoSwitchedOff');
  if (bookFrom && bookedOn < bookFrom) return because('promoBookedTooEarly', { date: bookFrom });
  if (bookTo && bookedOn > bookTo) return because('promoBookedTooLate', { date: bookTo });
  if (stayFrom && stay.checkIn < stayFrom) return because('promoStayTooEarly', { date: stayFrom });
  if (stayTo && addDays(stay.checkOut, -1) > stayTo) {
    return because('promoStayTooLate', { date: stayTo });
  }
  if (countNights(stay) < minNights) return because('promoMinNights', { nights: minNights });
  return maxUses && promotion.usedCount >= maxUses ? because('promoUsedUp') : null;
}

function byCode(promotions, stay, bookedOn) {
  const named = promotions.filter((promotion) => promotion.code === stay.promoCode);
  const promotion = named.find((each) => each.active !== false) ?? named[0];
  const reason = promotion
    ? whyNot(promotion, stay, bookedOn)
    : { code: 'promoUnknown', params: { code: stay.promoCode } };
  return reason
    ? { promotion: null, problem: { ...reason, field: 'promoCode' }, passedOver: [] }
    : { promotion: promotionTerms(promotion), problem: null, passedOver: [] };
}

function bestWithoutCode(promotions, stay, bookedOn, nightsCents) {
  const verdicts = promotions
    .filter((promotion) => !promotion.code && promotion.active !== false)
    .map((promotion) => ({ promotion, reason: whyNot(promotion, stay, bookedOn) }));
  let best = null;
  for (const { promotion, reason } of verdicts) {
    if (!reason && discountOf(promotion, nightsCents) > discountOf(best, nightsCents))
      best = promotion;
  }
  const passedOver = verdicts
    .filter(({ promotion }) => promotion !== best)
    .map(({ promotion: { name }, reason }) => reason ?? { code: 'promoNotBest', params: { name } });
  return { promotion: best && promotionTerms(best), problem: null, passedOver };
}

/**
 * The one promotion of a stay: the typed code's, else the best of those without a code. `held` is the
 * copy that the stay already has. It stands in for the promotion as it is today, so that a later
 * edit, switch-off or last use takes nothing from the guest.
 */
export function choosePromotion(catalog, stay, { bookedOn, nightsCents, held }) {
  const promotions = held
    ? [held, ...catalog.promotions.filter((promotion) => promotion.id !== held.id)]
    : catalog.promotions;
  return stay.promoCode
    ? byCode(promotions, stay, bookedOn)
    : bestWithoutCode(promotions, stay, bookedOn, nightsCents);
}
