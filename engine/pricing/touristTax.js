import { nightsOf } from '../dates.js';
import { percentOf, toCents } from '../money.js';

/** A period whose end is before its start runs over New Year. */
const periodHolds = ({ from, to }, day) =>
  from <= to ? from <= day && day <= to : from <= day || day <= to;

/** A period that runs to 28 February is meant to hold the leap day too. */
const periodOn = (periods, day) =>
  periods.find((period) => periodHolds(period, day)) ??
  (day === '02-29' ? periodOn(periods, '02-28') : undefined);

/**
 * The tax in cents, rounded once. Nights at 1.33, 1.33 and 0.93 make 3.59 a person, so two adults
 * and a child at half rate pay 8.98.
 */
export function touristTaxOf(rule, stay) {
  if (!rule) return 0n;
  let perPerson = 0n;
  for (const night of nightsOf(stay)) {
    const period = periodOn(rule.periods, night.slice(5));
    if (period) perPerson += toCents(period.amount);
  }
  let full = stay.adults ?? 0;
  let reduced = 0;
  for (let child = 0; child < stay.children; child += 1) {
    const age = stay.childAges[child] ?? null;
    if (age !== null && age < rule.freeUnderAge) continue;
    if (age === null || age < rule.reducedUnderAge) reduced += 1;
    else full += 1;
  }
  return perPerson * BigInt(full) + percentOf(perPerson * BigInt(reduced), rule.reducedPercent);
}
