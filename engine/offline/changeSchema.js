import { z } from 'zod';

import { nightsOf } from '../dates.js';
import { isSame } from '../operations/lookUp.js';
import { Refusal } from '../refusal.js';
import { CHARGE_BY, touristTaxSchema } from '../schemas/catalog.js';
import {
  amount,
  date,
  flag,
  id,
  instant,
  list,
  optional,
  rate,
  text,
  wholeNumber,
} from '../schemas/fields.js';
import { parse } from '../schemas/parse.js';
import { MAX_NOTES, staySchema } from '../schemas/stays.js';
import { STATUSES } from '../status.js';
import { QUEUED_TYPES } from './parts.js';

const count = wholeNumber(0, 9999);
const plain = z.union([z.string().max(MAX_NOTES), z.number(), z.boolean(), z.null()]);
const line = z.object({ extraId: plain, quantity: plain });

/** The operation that takes these checks them in full. Those that lose go only into the history. */
const values = z
  .object({ status: z.enum(STATUSES).optional() })
  .catchall(z.union([plain, z.array(z.union([plain, line]))]));

const promotionTerms = (type, value) =>
  z.object({
    id,
    name: text(),
    type: z.literal(type),
    value,
    code: optional(text()),
    minNights: count,
    stayFrom: optional(date),
    stayTo: optional(date),
  });

/** What `totalsOf` needs of a price. The sums are left out: the server adds them up itself. */
const promisedSchema = z.object({
  price: z.object({
    basis: z.enum(['plan', 'base', 'agreed', 'channel', 'missing']),
    plan: optional(
      z.object({ id, name: text(), refundable: z.boolean(), cancelDaysBefore: count }),
    ),
    nights: list(
      z.object({ date, price: amount, season: text().optional(), weekend: z.boolean().optional() }),
      366,
    ),
    nightsAmount: optional(amount),
    taxRate: rate,
    includesTax: z.boolean(),
    promotion: optional(
      z.discriminatedUnion('type', [
        promotionTerms('percent', rate),
        promotionTerms('fixed', amount),
      ]),
    ),
    touristTaxRule: optional(touristTaxSchema),
  }),
  extras: list(
    z.object({
      extraId: id,
      quantity: count,
      name: text(),
      price: amount,
      chargeBy: z.enum(CHARGE_BY),
      taxRate: rate,
      includesTax: z.boolean(),
    }),
    100,
  ),
});

export const changeSchema = z.object({
  id,
  action: z.enum(['create', 'edit', 'remove', 'rebook']),
  type: z.enum(QUEUED_TYPES),
  recordId: id,
  closedId: optional(id),
  updatedAt: instant,
  fields: optional(values, {}),
  base: optional(values, {}),
  promised: optional(promisedSchema),
  live: flag(false),
});

/** The promised terms, once they are known to be those of the stay that `fields` describe. */
export function termsFor(fields, promised) {
  if (!promised) return undefined;
  // The party is checked with the rest of the reservation, and may be unknown.
  const stay = parse(staySchema, { ...fields, adults: 1 });
  const { basis, nights, nightsAmount } = promised.price;
  const isNightly = basis === 'plan' || basis === 'base';
  const fits =
    isSame(
      nights.map((night) => night.date),
      isNightly ? nightsOf(stay) : [],
    ) &&
    stay.agreedPrice === (basis === 'agreed' ? nightsAmount : null) &&
    (nightsAmount === null) === (basis === 'missing');
  if (!fits) throw new Refusal('priceDoesNotFit');
  return promised;
}
