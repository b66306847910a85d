import { z } from 'zod';

import { isDate, isTimeZone } from '../dates.js';
import { roundDecimal, toCents } from '../money.js';
import { readTypedNumber } from '../typedNumber.js';

// Each field takes what a person types as well as what a program sends, and yields the stored form.

const MAX_AMOUNT = 999_999_999;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;

/** Options for `refine` that name the problem to report. */
export const problem = (code, params) => ({ params: { code, ...params } });

export const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && !value.trim());

/** A field read by `convert(value, refuse)`, where `refuse(code, params)` reports a problem. */
const converted = (convert) =>
  z.unknown().transform((input, context) => {
    const refuse = (code, params) => {
      context.issues.push({ code: 'custom', input, ...problem(code, params) });
      return z.NEVER;
    };
    return isBlank(input) ? refuse('required') : convert(input, refuse);
  });

const matching = (pattern, code, tidy = (text) => text) =>
  converted((input, refuse) => {
    const text = typeof input === 'string' && input.length < 300 && tidy(input.trim());
    return text && pattern.test(text) ? text : refuse(code);
  });

const upper = (text) => text.toUpperCase();
const lower = (text) => text.toLowerCase();

function decimalOf(input) {
  // Eight places drop a float's noise (0.1 + 0.2) and keep a real half cent (1.005).
  if (typeof input === 'number') return readTypedNumber(input.toFixed(8).replace(/0+$/, ''));
  return typeof input === 'string' && input.length < 40 ? readTypedNumber(input) : null;
}

const decimalsIn = (decimal) => decimal.split('.')[1]?.length ?? 0;

/** Blank or left out means `fallback`. */
export const optional = (field, fallback = null) =>
  z
    .preprocess((value) => (isBlank(value) ? null : value), field.nullable())
    .optional()
    .transform((value) => value ?? fallback);

export const text = (max = 200) =>
  z
    .string()
    .overwrite((value) => value.replace(CONTROL_CHARACTERS, '').normalize().trim())
    .min(1)
    .max(max);

export const optionalText = (max) => optional(text(max), '');

export const flag = (fallback) => optional(z.boolean(), fallback);

export const list = (item, max) =>
  z
    .array(item)
    .max(max)
    .nullish()
    .transform((items) => items ?? []);

export const wholeNumber = (min, max) =>
  converted((input, refuse) => {
    const decimal = decimalOf(input);
    if (decimal === null || decimalsIn(decimal) > 0) return refuse('notAWholeNumber');
    const number = Number(decimal);
    if (number < min) return refuse('tooLow', { min });
    return number > max ? refuse('tooHigh', { max }) : number;
  });

const amountFrom = (min) =>
  converted((input, refuse) => {
    const decimal = decimalOf(input);
    if (decimal === null) return refuse('notAnAmount');
    // '1.250' is 1250 to some people and 1.25 to others.
    if (typeof input === 'string' && decimalsIn(decimal) > 2) return refuse('tooManyDecimals');
    if (Number(decimal) < min) return refuse('tooLow', { min });
    return Number(decimal) > MAX_AMOUNT
      ? refuse('tooHigh', { max: MAX_AMOUNT })
      : roundDecimal(decimal);
  });

export const amount = amountFrom(0);

export const signedAmount = amountFrom(-MAX_AMOUNT).refine(
  (value) => toCents(value) !== 0n,
  problem('amountIsZero'),
);

export const rate = converted((input, refuse) => {
  const decimal = decimalOf(input);
  const isRate = decimal !== null && decimalsIn(decimal) <= 3 && Number(decimal) <= 100;
  return isRate && !decimal.startsWith('-') ? Number(decimal) : refuse('notARate');
});

export const date = matching({ test: isDate }, 'notADate');

/** 'MM-DD', checked in a leap year so that 29 February is one. */
export const dayOfYear = matching({ test: (day) => isDate(`2000-${day}`) }, 'notADayOfYear');

export const timeOfDay = matching(/^([01]\d|2[0-3]):[0-5]\d$/, 'notATime', (typed) =>
  typed.replace(
    /^(\d\d?)(?:[:.]?(\d\d))?$/,
    (_, hour, minute = '00') => `${hour.padStart(2, '0')}:${minute}`,
  ),
);

const isoInstant = z.union([z.iso.datetime({ offset: true }), z.iso.date()]);

export const instant = converted((input, refuse) =>
  isoInstant.safeParse(input).success ? new Date(input).toISOString() : refuse('notAnInstant'),
);

export const timeZone = matching({ test: isTimeZone }, 'notATimeZone');
export const id = matching(z.regexes.guid, 'notAnId', lower);
export const email = matching(
  /^[^\s@<>(),;:"]+@[^\s@<>(),;:"]+\.[^\s@<>(),;:".]+$/,
  'notAnEmail',
  lower,
);
export const country = matching(/^[A-Z]{2}$/, 'notACountry', upper);
export const currency = matching(/^[A-Z]{3}$/, 'notACurrency', upper);
export const invoicePrefix = matching(/^[\p{L}\d-]{1,12}$/u, 'notAPrefix');
export const promoCode = text(40).overwrite(upper);

/** German documents print their country as a lone D. */
export const nationality = matching(/^[A-Z]{3}$/, 'notANationality', (typed) =>
  upper(typed).replace(/^D$/, 'DEU'),
);
