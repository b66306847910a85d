import { propertyOf, requireById } from '../catalog.js';
import { sumCents } from '../money.js';
import { chooseExtras } from './extras.js';
import { priceNights } from './nights.js';
import { choosePromotion } from './promotions.js';
import { totalsOf } from './totals.js';

function partyProblems(unit, stay, saved) {
  const problems = [];
  const guests = stay.adults + stay.children;
  const isUnchanged = saved?.unitId === unit.id && guests <= saved.adults + saved.children;
  if (guests > unit.maxGuests && !isUnchanged && !stay.channelId) {
    const params = { unit: unit.name, max: unit.maxGuests };
    problems.push({ code: 'guestLimit', field: 'adults', params });
  }
  if (stay.childAges.length > stay.children) {
    problems.push({ code: 'moreAgesThanChildren', field: 'childAges' });
  }
  if (!unit.active && saved?.unitId !== unit.id) {
    problems.push({ code: 'unitSwitchedOff', field: 'unitId', params: { unit: unit.name } });
  }
  return problems;
}

/** One sum for the whole stay, which needs no plan and takes no promotion; or null. */
function fixedPrice(stay, kept) {
  if (stay.agreedPrice) return { basis: 'agreed', nightsAmount: stay.agreedPrice };
  const isFromChannel = kept?.basis === 'channel' || kept?.basis === 'missing';
  return isFromChannel && !stay.ratePlanId
    ? { basis: kept.basis, nightsAmount: kept.nightsAmount }
    : null;
}

function fixedTerms(catalog, stay, fixed, kept) {
  const problem = stay.promoCode && { code: 'promoWithFixedPrice', field: 'promoCode' };
  // What the owner types for a channel's booking is the price that the channel charged.
  const includesTax =
    Boolean(stay.channelId) || (kept?.includesTax ?? catalog.owner.pricesIncludeTax);
  return {
    terms: { ...fixed, plan: null, nights: [], promotion: null, includesTax },
    problems: [problem],
    passedOver: [],
  };
}

function nightlyTerms(catalog, unit, stay, { saved, kept: keptPrice, bookedOn }) {
  const kept = keptPrice?.nights.length > 0 ? keptPrice : null;
  const { problem, plan, nights } = priceNights(catalog, unit, stay, kept);
  const isSameOffer =
    kept && ['checkIn', 'checkOut', 'promoCode'].every((field) => stay[field] === saved[field]);
  const offer = isSameOffer
    ? { promotion: kept.promotion, passedOver: [] }
    : choosePromotion(catalog, stay, {
        bookedOn,
        nightsCents: sumCents(nights.map((night) => night.price)),
        held: saved?.price.promotion,
      });
  return {
    terms: {
      basis: plan ? 'plan' : 'base',
      plan,
      nights,
      promotion: offer.promotion,
      includesTax: kept?.includesTax ?? catalog.owner.pricesIncludeTax,
    },
    problems: [problem, offer.problem],
    passedOver: offer.passedOver,
  };
}

/** The tourist tax that a unit's guests owe to the host, unless their channel collects it. */
export const touristTaxRuleFor = (catalog, stay) =>
  stay.channelCollectsTouristTax ? null : propertyOf(catalog, stay.unitId).touristTax;

/**
 * Prices and checks a parsed stay, new or as an edit of the `saved` reservation. An edit keeps the
 * saved prices and rates wherever it can, unless the stay says `reprice`.
 *
 * Gives `priced` (the reservation's price fields), the `problems` that forbid saving it, and
 * `passedOver`: why each other promotion did not apply. Overlaps are checked apart from this.
 */
export function quoteStay(catalog, edited, { saved = null, today }) {
  const stay = saved ? { ...saved, ...edited } : edited;
  const unit = requireById(catalog.units, stay.unitId, 'unitId');
  const kept = stay.reprice ? null : saved?.price;
  const fixed = fixedPrice(stay, kept);
  const { terms, problems, passedOver } = fixed
    ? fixedTerms(catalog, stay, fixed, kept)
    : nightlyTerms(catalog, unit, stay, { saved, kept, bookedOn: saved?.bookedOn ?? today });
  const chosen = chooseExtras(catalog, stay.extras, kept ? saved.extras : []);
  const keepsProperty = kept && propertyOf(catalog, saved.unitId)?.id === unit.propertyId;
  terms.taxRate = kept?.taxRate ?? catalog.owner.accommodationTaxRate;
  terms.touristTaxRule = keepsProperty ? kept.touristTaxRule : touristTaxRuleFor(catalog, stay);

  return {
    priced: totalsOf(stay, terms, chosen.extras),
    problems: [...partyProblems(unit, stay, saved), ...problems, ...chosen.problems].filter(
      Boolean,
    ),
    passedOver,
  };
}
