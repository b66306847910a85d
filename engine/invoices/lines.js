import { addDays } from '../dates.js';
import { divideRounded, negate, toAmount, toCents, ZERO } from '../money.js';
import { splitVat } from '../pricing/vat.js';

/** Past this many stretches of nights at one price, listing their dates helps nobody. */
const MAX_STRETCHES = 4;

/**
 * The net price of one unit, with as few decimals as multiply back to the line: three nights that
 * come to 265.49 cost 88.4967 each, because 3 × 88.50 would be a cent off.
 */
function unitPriceOf(net, quantity) {
  const [cents, count] = [toCents(net), BigInt(quantity)];
  for (let extra = 0; ; extra += 2) {
    const scale = 10n ** BigInt(extra);
    const price = divideRounded(cents * scale, count);
    if (divideRounded(price * count, scale) !== cents) continue;
    if (extra === 0) return toAmount(price);
    const digits = String(price).padStart(extra + 3, '0');
    return `${digits.slice(0, -extra - 2)}.${digits.slice(-extra - 2)}`;
  }
}

const line = (kind, name, quantity, taxRate, net) => ({
  kind,
  name,
  quantity,
  unitPrice: unitPriceOf(net, quantity),
  taxRate,
  net,
});

function stretchesOf(dates) {
  const stretches = [];
  for (const date of dates) {
    if (stretches.at(-1)?.checkOut !== date) stretches.push({ checkIn: date });
    stretches.at(-1).checkOut = addDays(date, 1);
  }
  return stretches.length > MAX_STRETCHES ? [] : stretches;
}

/** One line for each price that a night had, or one for a stay that was priced as a whole. */
function accommodationLines({ price, nightsTotal, checkIn, checkOut }, name) {
  const { nights, taxRate, includesTax } = price;
  if (nights.length === 0) {
    return [{ ...line('stay', name, 1, taxRate, nightsTotal), dates: [{ checkIn, checkOut }] }];
  }
  const groups = [...new Set(nights.map((night) => night.price))].map((amount) => {
    const dates = nights.filter((night) => night.price === amount).map((night) => night.date);
    return { dates, cents: toCents(amount) * BigInt(dates.length), taxRate, includesTax };
  });
  const { nets } = splitVat(groups);
  return groups.map(({ dates }, index) => ({
    ...line('nights', name, dates.length, taxRate, toAmount(nets[index])),
    dates: stretchesOf(dates),
  }));
}

/**
 * A priced reservation's net lines. `names` holds what to call its `unit`, its `promotion` and each
 * of its `extras`. Tourist tax is no sale, so it is not among them.
 */
export function linesOf(reservation, names) {
  const { price, discountTotal, extras } = reservation;
  const discount = line('discount', names.promotion, 1, price.taxRate, negate(discountTotal));
  return [
    ...accommodationLines(reservation, names.unit),
    ...(discountTotal === ZERO ? [] : [discount]),
    ...extras.map((extra, index) => ({
      ...line('extra', names.extras[index], extra.units || 1, extra.taxRate, extra.lineTotal),
      chargeBy: extra.chargeBy,
    })),
  ];
}
