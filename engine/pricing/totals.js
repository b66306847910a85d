import { sumCents, toAmount, toCents } from '../money.js';
import { priceExtra } from './extras.js';
import { discountOf } from './promotions.js';
import { touristTaxOf } from './touristTax.js';
import { splitVat } from './vat.js';

const NO_TOTALS = {
  nightsTotal: null,
  extrasTotal: null,
  discountTotal: null,
  taxTotal: null,
  grandTotal: null,
};

/**
 * Adds up a stay under given terms, and gives a reservation's price fields.
 *
 * `terms` holds `basis` (plan, base, agreed, channel or missing), `plan`, `nights` or a
 * `nightsAmount` for the whole stay, `taxRate`, `includesTax`, `promotion` and `touristTaxRule`. A
 * saved `price` is such terms. Amounts in `price` are as typed; the totals beside it are net.
 */
export function totalsOf(stay, terms, extraTerms) {
  const { basis, plan, nights, taxRate, includesTax, promotion, touristTaxRule } = terms;
  const nightsCents =
    nights.length > 0
      ? sumCents(nights.map((night) => night.price))
      : toCents(terms.nightsAmount ?? '0.00');
  const discount = discountOf(promotion, nightsCents);
  const extras = extraTerms.map((extra) => priceExtra(extra, stay));
  const { nets, rates } = splitVat([
    { cents: nightsCents, taxRate, includesTax },
    { cents: -discount, taxRate, includesTax },
    ...extras.map((extra) => ({ ...extra, cents: toCents(extra.amount) })),
  ]);
  const [nightsNet, discountNet, ...extraNets] = nets;
  const extrasNet = extraNets.reduce((sum, net) => sum + net, 0n);
  const touristTax = touristTaxOf(touristTaxRule, stay);
  const tax = rates.reduce((sum, each) => sum + each.tax, touristTax);
  const priceMissing = basis === 'missing';

  return {
    ratePlanId: plan?.id ?? null,
    promotionId: promotion?.id ?? null,
    extras: extras.map((extra, index) => ({ ...extra, lineTotal: toAmount(extraNets[index]) })),
    price: {
      basis,
      plan,
      nights,
      nightsAmount: priceMissing ? null : toAmount(nightsCents),
      taxRate,
      includesTax,
      promotion,
      discount: toAmount(discount),
      vat: rates.map((each) => ({
        rate: each.rate,
        net: toAmount(each.net),
        tax: toAmount(each.tax),
      })),
      touristTaxRule,
      touristTax: toAmount(touristTax),
    },
    priceMissing,
    nightsTotal: toAmount(nightsNet),
    extrasTotal: toAmount(extrasNet),
    discountTotal: toAmount(-discountNet),
    taxTotal: toAmount(tax),
    grandTotal: toAmount(nightsNet + discountNet + extrasNet + tax),
    ...(priceMissing && NO_TOTALS),
  };
}
