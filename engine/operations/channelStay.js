import { quoteStay, touristTaxRuleFor } from '../pricing/quote.js';
import { totalsOf } from '../pricing/totals.js';
import { newReservation } from './newReservation.js';

const UNTOLD = {
  status: 'confirmed',
  source: 'channel',
  adults: null,
  children: 0,
  childAges: [],
  leadGuest: { firstName: '', lastName: '', phone: '', email: '' },
  promoCode: null,
  agreedPrice: null,
  extras: [],
  notes: '',
};

/**
 * A channel's booking as a reservation for `storeReservation`. Nothing refuses it.
 *
 * `booking` holds the reservation fields that the channel sets: for a new one at least `id`,
 * `channelId`, `unitId`, `checkIn` and `checkOut`. Its `channelPrice` is final and includes VAT, and
 * null means that the price is missing. Left out, the `saved` price stands, whoever set it.
 */
export function channelStay(catalog, saved, { channelPrice, ...booking }, now) {
  const base = saved ?? { ...newReservation(catalog, booking.unitId, now), ...UNTOLD };
  const stay = { ...base, ...booking };
  if (saved && channelPrice === undefined) {
    return { ...stay, ...quoteStay(catalog, stay, { saved }).priced };
  }
  const terms = {
    basis: channelPrice ? 'channel' : 'missing',
    nightsAmount: channelPrice,
    nights: [],
    plan: null,
    promotion: null,
    includesTax: true,
    taxRate: saved?.price.taxRate ?? catalog.owner.accommodationTaxRate,
    touristTaxRule: saved ? saved.price.touristTaxRule : touristTaxRuleFor(catalog, stay),
  };
  return { ...stay, promoCode: null, agreedPrice: null, ...totalsOf(stay, terms, stay.extras) };
}
