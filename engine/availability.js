import { todayAt } from './catalog.js';
import { channelBlocksOn, overlapProblem } from './overlap.js';
import { quoteStay } from './pricing/quote.js';

const NOTHING_CHOSEN = { ratePlanId: null, promoCode: null, agreedPrice: null, extras: [] };

/**
 * What one unit offers for a parsed search: `overlap` (the problem, or null when it is free),
 * `closedByChannel`, and the `priced`, `problems` and `passedOver` of `quoteStay`.
 */
export function offerOf(catalog, unit, search, { occupants, now, saved = null }) {
  const stay = { ...NOTHING_CHOSEN, ...search, id: saved?.id, unitId: unit.id };
  return {
    unit,
    overlap: overlapProblem(stay, occupants, saved),
    closedByChannel: channelBlocksOn(stay, occupants).length > 0,
    ...quoteStay(catalog, stay, { saved, today: todayAt(catalog, unit.id, now) }),
  };
}

/** The offer of every unit that is switched on, free or not. */
export const offersFor = (catalog, search, context) =>
  catalog.units
    .filter((unit) => unit.active || unit.id === context.saved?.unitId)
    .map((unit) => offerOf(catalog, unit, search, context));

export const isBookable = (offer) => !offer.overlap && offer.problems.length === 0;
