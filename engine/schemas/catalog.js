import { z } from 'zod';

import { MAX_NIGHTS } from '../dates.js';
import { LANGUAGES } from '../problems/index.js';
import {
  amount,
  country,
  currency,
  date,
  dayOfYear,
  flag,
  id,
  invoicePrefix,
  list,
  optional,
  optionalText,
  problem,
  promoCode,
  rate,
  text,
  timeOfDay,
  timeZone,
  wholeNumber,
} from './fields.js';

export const UNIT_TYPES = ['room', 'apartment', 'house'];
export const PROMOTION_TYPES = ['percent', 'fixed'];
export const CHARGE_BY = ['perStay', 'perNight', 'perGuest', 'perGuestNight'];
export const MAX_GUESTS = 30;
export const MAX_PHOTOS = 30;

const nights = wholeNumber(1, MAX_NIGHTS);

/** Arguments for `refine`: where both fields are given, the second is not below the first. */
const inOrder = (first, second, code = 'endsBeforeStart') => [
  (record) => !record[first] || !record[second] || record[first] <= record[second],
  { path: [second], ...problem(code) },
];

export const ownerSchema = z.object({
  businessName: optionalText(),
  taxId: optionalText(40),
  addressText: optionalText(500),
  country: optional(country),
  currency: optional(currency, 'EUR'),
  timezone: optional(timeZone),
  language: optional(z.enum(LANGUAGES), 'en'),
  accommodationTaxRate: optional(rate, 0),
  pricesIncludeTax: flag(false),
  invoicePrefix: optional(invoicePrefix, 'INV'),
  nextInvoiceNo: optional(wholeNumber(1, 9_999_999), 1),
  yearlyRestart: flag(false),
  invoiceFooter: optionalText(1000),
  invoiceLanguage: optional(z.enum(LANGUAGES)),
  mustReportInvoices: flag(false),
});

export const touristTaxSchema = z.object({
  periods: z.array(z.object({ from: dayOfYear, to: dayOfYear, amount })).max(12),
  freeUnderAge: optional(wholeNumber(0, 99), 0),
  reducedUnderAge: optional(wholeNumber(0, 99), 0),
  reducedPercent: optional(rate, 100),
});

export const propertySchema = z.object({
  name: text(),
  addressText: optionalText(500),
  timezone: optional(timeZone),
  checkInTime: optional(timeOfDay, '15:00'),
  checkOutTime: optional(timeOfDay, '10:00'),
  touristTax: optional(touristTaxSchema),
});

export const unitSchema = z.object({
  propertyId: id,
  name: text(),
  type: optional(z.enum(UNIT_TYPES), 'apartment'),
  maxGuests: wholeNumber(1, MAX_GUESTS),
  basePrice: amount,
  photos: list(text(), MAX_PHOTOS),
  active: flag(true),
});

export const seasonSchema = z
  .object({
    name: optionalText(),
    from: date,
    to: date,
    pricePerNight: amount,
    weekendPrice: optional(amount),
    minStay: optional(nights),
  })
  .refine(...inOrder('from', 'to'));

export const ratePlanSchema = z
  .object({
    name: text(),
    unitIds: list(id, 1000),
    pricePerNight: amount,
    weekendPrice: optional(amount),
    minStay: optional(nights, 1),
    maxStay: optional(nights),
    refundable: flag(true),
    cancelDaysBefore: optional(wholeNumber(0, 365), 0),
    validFrom: optional(date),
    validTo: optional(date),
    seasons: list(seasonSchema, 200),
    active: flag(true),
  })
  .refine(...inOrder('validFrom', 'validTo'))
  .refine(...inOrder('minStay', 'maxStay', 'maximumBelowMinimum'));

const promotionFields = {
  name: text(),
  code: optional(promoCode),
  minNights: optional(nights, 1),
  bookFrom: optional(date),
  bookTo: optional(date),
  stayFrom: optional(date),
  stayTo: optional(date),
  maxUses: optional(wholeNumber(1, 1_000_000)),
  active: flag(true),
};

export const promotionSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('percent'), value: rate, ...promotionFields }),
    z.object({ type: z.literal('fixed'), value: amount, ...promotionFields }),
  ])
  .refine(...inOrder('bookFrom', 'bookTo'))
  .refine(...inOrder('stayFrom', 'stayTo'));

export const extraSchema = z.object({
  name: text(),
  price: amount,
  chargeBy: optional(z.enum(CHARGE_BY), 'perStay'),
  taxRate: optional(rate, 0),
  active: flag(true),
});
