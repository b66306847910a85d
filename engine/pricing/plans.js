import { derivedOnce } from '../catalog.js';
import { addYears, daysBetween, isWeekendNight, isWithin } from '../dates.js';

const validity = ({ validFrom, validTo }) =>
  daysBetween(validFrom ?? '1900-01-01', validTo ?? '2199-12-31');

/** Each unit's active plans, shortest validity first. The sort is stable, so the oldest wins a tie. */
const activePlansByUnit = derivedOnce((plans) => {
  const byUnit = new Map();
  const active = plans.filter((plan) => plan.active).sort((a, b) => validity(a) - validity(b));
  for (const plan of active) {
    for (const unitId of plan.unitIds) byUnit.set(unitId, [...(byUnit.get(unitId) ?? []), plan]);
  }
  return byUnit;
});

export const activePlansFor = (catalog, unitId) =>
  activePlansByUnit(catalog.ratePlans).get(unitId) ?? [];

export const planHolds = (plan, night) => isWithin(night, plan.validFrom, plan.validTo);

/**
 * The plan for nights when none is chosen, or null where the base price applies. A plan that holds
 * only later nights is returned too: it then refuses the stay, which must not slip to the base price.
 */
export function defaultPlan(catalog, unitId, nights) {
  const plans = activePlansFor(catalog, unitId);
  return (
    plans.find((plan) => planHolds(plan, nights[0])) ??
    plans.find((plan) => nights.some((night) => planHolds(plan, night))) ??
    null
  );
}

const seasonsShortestFirst = derivedOnce((plan) =>
  [...plan.seasons].sort((a, b) => daysBetween(a.from, a.to) - daysBetween(b.from, b.to)),
);

const seasonOf = (plan, night) =>
  seasonsShortestFirst(plan).find((season) => season.from <= night && night <= season.to);

/** One night's price, with the season and weekend that explain it. */
export function priceNight(plan, date) {
  const season = seasonOf(plan, date);
  const { pricePerNight, weekendPrice } = season ?? plan;
  const night = { date, price: pricePerNight };
  if (season?.name) night.season = season.name;
  if (weekendPrice && isWeekendNight(date)) {
    night.price = weekendPrice;
    night.weekend = true;
  }
  return night;
}

/** Why a plan refuses a stay of these nights for its length, or null. */
export function lengthProblem(plan, nights) {
  const refuse = (code, limit) => ({
    code,
    field: 'checkOut',
    params: { plan: plan.name, nights: limit },
  });
  const minStay = seasonOf(plan, nights[0])?.minStay ?? plan.minStay;
  if (nights.length < minStay) return refuse('minStay', minStay);
  return plan.maxStay && nights.length > plan.maxStay ? refuse('maxStay', plan.maxStay) : null;
}

/** The seasons, followed by a copy of the latest year's one year on. */
export function withSeasonsCopiedToNextYear(seasons) {
  const yearOf = (season) => Number(season.from.slice(0, 4));
  const latest = Math.max(...seasons.map(yearOf));
  const copies = seasons
    .filter((season) => yearOf(season) === latest)
    .map((season) => ({ ...season, from: addYears(season.from, 1), to: addYears(season.to, 1) }));
  return [...seasons, ...copies];
}
