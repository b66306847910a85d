import { z } from 'zod';

import { LANGUAGES } from '../problems/index.js';
import { date, id, optional, optionalText, problem } from '../schemas/fields.js';

/** With no name, the buyer is the lead guest. */
export const buyerSchema = z.object({
  name: optionalText(),
  addressText: optionalText(500),
  taxId: optionalText(40),
});

// An invoice cannot be mended, so an address or VAT number under its everyday name is not dropped.
const withEverydayNames = (buyer) =>
  typeof buyer === 'object'
    ? { addressText: buyer.address, taxId: buyer.vatNumber ?? buyer.vatId, ...buyer }
    : buyer;

/** `id` is the id to give the new document, which makes a retry recognisable. */
export const creditSchema = z.object({ id: optional(id) });

export const correctionSchema = creditSchema.extend({
  buyer: optional(z.preprocess(withEverydayNames, buyerSchema)),
  language: optional(z.enum(LANGUAGES)),
});

export const issueSchema = correctionSchema.extend({ reservationId: id });

export const periodSchema = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...problem('endsBeforeStart') });
