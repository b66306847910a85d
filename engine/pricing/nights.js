import { findById, requireById } from '../catalog.js';
import { nightsOf } from '../dates.js';
import { defaultPlan, lengthProblem, planHolds, priceNight } from './plans.js';

const planTerms = ({ id, name, refundable, cancelDaysBefore }) => ({
  id,
  name,
  refundable,
  cancelDaysBefore,
});

function choiceProblem(plan, unit) {
  const params = { plan: plan.name, unit: unit.name };
  if (!plan.active) return { code: 'planSwitchedOff', field: 'ratePlanId', params };
  if (plan.unitIds.includes(unit.id)) return null;
  return { code: 'planNotForUnit', field: 'ratePlanId', params };
}

function coverageProblem(plan, nights) {
  const date = nights.find((night) => !planHolds(plan, night));
  if (!date) return null;
  return { code: 'planMissesNight', field: 'ratePlanId', params: { plan: plan.name, date } };
}

/**
 * Prices each night of a stay from a plan or the unit's base price. `kept` is the price that the stay
 * was saved with: its nights keep their prices unless the stay now names another plan.
 */
export function priceNights(catalog, unit, stay, kept) {
  const dates = nightsOf(stay);
  const isNewChoice = Boolean(stay.ratePlanId) && stay.ratePlanId !== kept?.plan?.id;
  const keptNights = new Map(isNewChoice ? [] : kept?.nights.map((night) => [night.date, night]));
  const unpriced = dates.filter((date) => !keptNights.has(date));
  const keepsSome = unpriced.length < dates.length;

  function choosePlan() {
    if (isNewChoice) return requireById(catalog.ratePlans, stay.ratePlanId, 'ratePlanId');
    const keptPlan = findById(catalog.ratePlans, kept?.plan?.id);
    if (unpriced.length === 0) return keptPlan;
    // A stay that grows goes on under its own plan; one that moves away may need another.
    const goesOn = keptPlan && (keepsSome || (keptPlan.active && planHolds(keptPlan, dates[0])));
    if (goesOn && keptPlan.unitIds.includes(unit.id)) return keptPlan;
    return defaultPlan(catalog, unit.id, unpriced);
  }

  const plan = choosePlan();
  const datesChanged = unpriced.length > 0 || dates.length !== keptNights.size;
  // A channel has already sold its booking, and a guest who is in the house may leave early.
  const hasArrived = stay.status === 'checkedIn' || stay.status === 'checkedOut';
  const checksLength = datesChanged && !stay.channelId && !(hasArrived && unpriced.length === 0);
  const problem =
    plan &&
    ((isNewChoice && choiceProblem(plan, unit)) ||
      coverageProblem(plan, unpriced) ||
      (checksLength && lengthProblem(plan, dates)));

  const priceOf = (date) => (plan ? priceNight(plan, date) : { date, price: unit.basePrice });
  return {
    problem: problem || null,
    plan: (keepsSome && kept.plan) || (plan && planTerms(plan)),
    nights: dates.map((date) => keptNights.get(date) ?? priceOf(date)),
  };
}
