import { offerOf } from '../availability.js';
import { requireById, todayAt } from '../catalog.js';
import { withCommission } from '../channels/commission.js';
import { ZERO } from '../money.js';
import { saveReservation } from '../operations/reservations.js';
import { activePlansFor } from '../pricing/plans.js';
import { Refusal } from '../refusal.js';
import { unitsOn } from './record.js';

const FOR_GUESTS = {
  minStay: 'tooFewNights',
  maxStay: 'tooManyNights',
  planMissesNight: 'notOnSale',
};

const inGuestsWords = (problem) =>
  problem.code in FOR_GUESTS
    ? { code: FOR_GUESTS[problem.code], params: { nights: problem.params.nights } }
    : problem;

/** What the owner may still sell by hand, and a public page must not. */
function whyNotPublic(catalog, { unit, overlap, closedByChannel, priced }, { checkIn }, now) {
  if (checkIn < todayAt(catalog, unit.id, now)) return { code: 'arrivalPassed', field: 'checkIn' };
  if (overlap || closedByChannel) return { code: 'nightsTaken' };
  const { basis, nightsAmount } = priced.price;
  const isOutsidePlans = basis === 'base' && activePlansFor(catalog, unit.id).length > 0;
  return isOutsidePlans || nightsAmount === ZERO ? { code: 'notOnSale' } : null;
}

function publicOffer({ catalog, now }, unit, wish, occupants) {
  const offer = offerOf(catalog, unit, wish, { occupants, now });
  const closed = whyNotPublic(catalog, offer, wish, now);
  const problems = closed ? [closed] : offer.problems.map(inGuestsWords);
  return { unit, priced: offer.priced, problems };
}

/** `{unit, priced, problems}` for each of the website's units. One without problems can be booked. */
export async function searchWebsite(ledger, website, search) {
  const { checkIn, checkOut } = search;
  const occupants = await ledger.occupants({ checkIn, checkOut, outline: true });
  return unitsOn(website, ledger.catalog).map((unit) =>
    publicOffer(ledger, unit, search, occupants),
  );
}

/** The offer for one unit with the guest's extras and code, or a refusal. */
export async function quoteWish(ledger, website, wish) {
  const { unitId, checkIn, checkOut } = wish;
  const unit = requireById(unitsOn(website, ledger.catalog), unitId);
  const offer = publicOffer(
    ledger,
    unit,
    wish,
    await ledger.occupants({ unitId, checkIn, checkOut }),
  );
  if (offer.problems.length > 0) throw Refusal.of(offer.problems);
  return offer;
}

/** Makes a parsed request a pending reservation, but only at the total that the guest was shown. */
export async function placeRequest(ledger, website, request, { id, source }) {
  const { priced } = await quoteWish(ledger, website, request);
  if (priced.grandTotal !== request.shownTotal) throw new Refusal('priceChanged');
  const { firstName, lastName, email, phone } = request;
  const commissionRate = source === 'engine' ? website.commissionRate : 0;
  const { commission } = withCommission({ ...priced, commissionRate });
  return saveReservation(
    ledger,
    { ...request, id, leadGuest: { firstName, lastName, email, phone } },
    {
      origin: { source, ...(commissionRate > 0 && { commissionRate, commission }) },
      by: { kind: 'guest' },
    },
  );
}
