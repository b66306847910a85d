import { derivedOnce } from '../catalog.js';
import { nightsOf } from '../dates.js';
import { divideRounded, toAmount, toCents } from '../money.js';
import { holdsNights } from '../status.js';

/** Each month's weight in a stay: the price of its nights, or their count where they have none. */
function weightsByMonth(stay) {
  const arrival = stay.checkIn.slice(0, 7);
  if (stay.checkOut.startsWith(arrival)) return new Map([[arrival, 1n]]);
  const priced = stay.price.nights
    .map(({ date, price }) => [date, toCents(price)])
    .filter(([, cents]) => cents > 0n);
  const nights = priced.length > 0 ? priced : nightsOf(stay).map((date) => [date, 1n]);
  const weights = new Map([[arrival, 0n]]);
  for (const [date, weight] of nights) {
    weights.set(date.slice(0, 7), (weights.get(date.slice(0, 7)) ?? 0n) + weight);
  }
  return weights;
}

/**
 * What a stay earns and costs in each of its months, in cents. Nights, discount and commission are
 * spread over the nights, and extras fall on the day of arrival. Rounding the running sum makes the
 * months add up to the stay exactly.
 */
const sharesOf = derivedOnce((stay) => {
  const shares = new Map();
  if (!holdsNights(stay) || stay.priceMissing) return shares;
  const weights = weightsByMonth(stay);
  const whole = [...weights.values()].reduce((sum, weight) => sum + weight);
  let before = 0n;
  for (const [month, weight] of weights) {
    const part = (cents) =>
      divideRounded(cents * (before + weight), whole) - divideRounded(cents * before, whole);
    const extras = stay.checkIn.startsWith(month) ? toCents(stay.extrasTotal) : 0n;
    shares.set(month, {
      revenue: part(toCents(stay.nightsTotal) - toCents(stay.discountTotal)) + extras,
      commission: part(toCents(stay.commission)),
    });
    before += weight;
  }
  return shares;
});

/** `[{month, revenue}]` for the given months, net of VAT and tourist tax. */
export function revenueByMonth(months, reservations) {
  const cents = new Map(months.map((month) => [month, 0n]));
  for (const stay of reservations) {
    for (const [month, { revenue }] of sharesOf(stay)) {
      if (cents.has(month)) cents.set(month, cents.get(month) + revenue);
    }
  }
  return months.map((month) => ({ month, revenue: toAmount(cents.get(month)) }));
}

/** A month's stays, revenue and commission for each source and booking site, the largest first. */
export function revenueBySource(month, reservations) {
  const groups = new Map();
  for (const stay of reservations) {
    const share = sharesOf(stay).get(month);
    if (!share) continue;
    const { source, siteName } = stay;
    const key = `${source} ${siteName}`;
    if (!groups.has(key)) {
      groups.set(key, { source, siteName, stays: 0, revenue: 0n, commission: 0n });
    }
    const group = groups.get(key);
    group.stays += 1;
    group.revenue += share.revenue;
    group.commission += share.commission;
  }
  return [...groups.values()]
    .sort((a, b) => Number(b.revenue - a.revenue))
    .map((group) => ({
      ...group,
      revenue: toAmount(group.revenue),
      commission: toAmount(group.commission),
    }));
}
