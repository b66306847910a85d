import { z } from 'zod';

import { LANGUAGES } from '../problems/index.js';
import {
  email,
  flag,
  id,
  list,
  optional,
  optionalText,
  problem,
  rate,
  text,
} from '../schemas/fields.js';
import { stayFields, withStayLength } from '../schemas/stays.js';

// A name in the DNS cannot begin or end with a hyphen.
export const isSubdomain = (name) => /^[a-z\d][a-z\d-]{1,28}[a-z\d]$/.test(name);

export const websiteSchema = z.object({
  subdomain: z.string().trim().refine(isSubdomain, problem('notASubdomain')),
  language: optional(z.enum(LANGUAGES), 'en'),
  unitIds: list(id, 1000),
  title: optionalText(100),
  intro: optionalText(300),
  about: optionalText(3000),
  contact: optionalText(500),
  terms: optionalText(2000),
  engineOn: flag(false),
  commissionRate: optional(rate, 0),
});

// A guest chooses no plan, agreed price or status.
const { unitId, checkIn, checkOut, adults, children, childAges, promoCode, extras } = stayFields;
const wish = { unitId, checkIn, checkOut, adults, children, childAges, promoCode, extras };

export const wishSchema = withStayLength(z.object(wish));

export const requestSchema = withStayLength(
  z.object({
    ...wish,
    // Made when the form is shown, so that sending it twice books once.
    key: id,
    firstName: text(100),
    lastName: text(100),
    email,
    phone: optionalText(40),
    notes: optionalText(2000),
    shownTotal: optionalText(),
  }),
);
