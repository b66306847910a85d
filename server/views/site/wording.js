import { cancellationTerms, countNights, negate, propertyOf, todayAt, ZERO } from '#engine';
import { formatsFor } from '#engine/formats.js';
import { textsIn } from '../../services/texts.js';

export const siteTitle = (website, { owner }) =>
  website.title || owner.businessName || website.subdomain;

/** How pages and mails put a stay and its price into words, in one language. */
export function wordingFor(language, catalog) {
  const t = textsIn(language);
  const format = formatsFor({ language, currency: catalog?.owner.currency });

  const party = ({ adults, children }) =>
    [t('stay.adults', { count: adults }), children > 0 && t('stay.children', { count: children })]
      .filter(Boolean)
      .join(', ');
  const nights = (stay) => t('stay.nights', { count: countNights(stay) });

  /** Amounts as the owner typed them, so VAT is a line only where it comes on top. */
  function priceLines(stay) {
    const { price, extras } = stay;
    const vat = price.includesTax ? [] : price.vat;
    return [
      [nights(stay), price.nightsAmount],
      [price.promotion?.name, negate(price.discount)],
      ...extras.map(({ name, units, amount }) => [units > 1 ? `${units} × ${name}` : name, amount]),
      ...vat.map(({ rate, tax }) => [t('stay.vat', { rate: format.percent(rate) }), tax]),
      [t('stay.touristTax'), price.touristTax],
    ]
      .filter(([, amount]) => amount !== ZERO)
      .map(([label, amount]) => ({ label, amount: format.money(amount) }));
  }

  function cancellation(stay) {
    const terms = cancellationTerms(stay, todayAt(catalog, stay.unitId, Date.now()));
    if (!terms) return '';
    return terms.free ? t('stay.freeUntil', { date: terms.freeUntil }) : t('stay.notRefundable');
  }

  return {
    t,
    format,
    party,
    nights,
    priceLines,
    cancellation,
    dates: ({ checkIn, checkOut }) => format.range(checkIn, checkOut),
    times: ({ unitId }) => t('stay.times', { property: propertyOf(catalog, unitId) }),
    problem: ({ code, params }) => t(code, { ...params, ns: 'problems' }),
  };
}
