import { todayAt } from '../catalog.js';
import { ZERO } from '../money.js';
import { quoteStay } from '../pricing/quote.js';
import { totalsOf } from '../pricing/totals.js';
import { Refusal } from '../refusal.js';
import { isBlank } from '../schemas/fields.js';
import { parseOver } from '../schemas/parse.js';
import { reservationSchema, syncedReservationSchema } from '../schemas/stays.js';
import { holdsNights } from '../status.js';
import { changedFields, identify } from './lookUp.js';
import { newReservation } from './newReservation.js';
import { changeStatus } from './status.js';
import { EDIT_GROUPS, storeReservation } from './storeReservation.js';

export const schemaFor = (saved) =>
  saved?.channelId ? syncedReservationSchema : reservationSchema;

/** Parses a whole reservation from the fields of an input, over those of the `saved` one. */
export function parseReservation(saved, input) {
  if (!saved) return parseOver(reservationSchema, {}, input);
  const given = { ...input, leadGuest: { ...saved.leadGuest, ...input.leadGuest } };
  // What the edit makes void goes with it, unless the edit names it too.
  const base = {
    ...saved,
    ...(!isBlank(input.agreedPrice) && { promoCode: null }),
    ...(!isBlank(input.ratePlanId) && { agreedPrice: null }),
    ...(input.reprice && { agreedPrice: null, ratePlanId: null }),
  };
  const stay = parseOver(schemaFor(saved), base, given);
  return input.childAges ? stay : { ...stay, childAges: stay.childAges.slice(0, stay.children) };
}

/** A reservation starts as pending or confirmed, and reaches any other status only by moves. */
export function requireNewStatus(status) {
  if (status !== 'pending' && status !== 'confirmed') {
    throw new Refusal('notANewStatus', { field: 'status' });
  }
}

/** A promise binds the price, but the unit must still exist and hold the party. */
function keepPromise(catalog, stay, saved, { price, extras }) {
  const unpriced = { ...stay, agreedPrice: ZERO, promoCode: null, extras: [] };
  const { problems } = quoteStay(catalog, unpriced, { saved });
  const problem = problems.find(({ code }) => code === 'guestLimit');
  if (problem) throw Refusal.of([problem]);
  return { ...stay, ...totalsOf(stay, price, extras) };
}

/** A reservation's fields with their price, or a refusal with every broken rule. */
export function priceReservation(ledger, { reprice, ...stay }, saved, promised) {
  if (promised) return keepPromise(ledger.catalog, stay, saved, promised);
  const today = todayAt(ledger.catalog, stay.unitId, ledger.now);
  const { priced, problems } = quoteStay(ledger.catalog, { ...stay, reprice }, { saved, today });
  if (problems.length > 0) throw Refusal.of(problems);
  return { ...stay, ...priced };
}

/**
 * Creates a reservation, or updates the given fields of the one with that id.
 *
 * Besides the options of `storeReservation`: `origin` sets a new one's source and the like, and
 * `promised` (`{price, extras}`) gives the terms that a guest was told offline. They are added up
 * again, but not checked against today's plans.
 */
export async function saveReservation(ledger, input, { origin, promised, ...options } = {}) {
  const { id, saved } = await identify(ledger, 'reservations', input);
  const { status, ...stay } = parseReservation(saved, input);
  if (!saved) requireNewStatus(status);
  const record = {
    id,
    ...(saved ?? { ...newReservation(ledger.catalog, stay.unitId, ledger.now), status, ...origin }),
    ...priceReservation(ledger, stay, saved, promised),
  };
  if (saved && !holdsNights(saved) && changedFields(saved, record, EDIT_GROUPS.stay).length > 0) {
    throw new Refusal('stayClosed');
  }
  const stored = await storeReservation(ledger, saved, record, options);
  return status === stored.status ? stored : changeStatus(ledger, id, input, options);
}
