import { z } from 'zod';

import { countNights, isDate, MAX_NIGHTS } from '../dates.js';
import { STATUSES } from '../status.js';
import {
  amount,
  date,
  email,
  flag,
  id,
  instant,
  list,
  nationality,
  optional,
  optionalText,
  problem,
  promoCode,
  signedAmount,
  text,
  wholeNumber,
} from './fields.js';

export const SOURCES = ['direct', 'channel', 'engine', 'website'];
export const DOCUMENT_TYPES = ['passport', 'idCard', 'other'];
export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'channel'];
export const MAX_NOTES = 5000;

const MAX_PARTY = 999;

/** Adds the rule that a stay has from 1 to 366 nights. */
export const withStayLength = (schema) =>
  schema.superRefine(
    (stay, context) => {
      const refuse = (...named) =>
        context.addIssue({ code: 'custom', path: ['checkOut'], ...problem(...named) });
      if (countNights(stay) < 1) refuse('checkOutNotAfterCheckIn');
      if (countNights(stay) > MAX_NIGHTS) refuse('stayTooLong', { max: MAX_NIGHTS });
    },
    // Reported along with other fields' problems, not after they are mended.
    { when: ({ value }) => isDate(value?.checkIn) && isDate(value?.checkOut) },
  );

/** Some people have only one name, so either will do. */
const withName = (schema) =>
  schema.refine((guest) => guest.firstName || guest.lastName, {
    path: ['lastName'],
    ...problem('required'),
  });

const contactFields = {
  firstName: optionalText(100),
  lastName: optionalText(100),
  phone: optionalText(40),
  email: optional(email, ''),
};

const searchFields = {
  checkIn: date,
  checkOut: date,
  adults: optional(wholeNumber(1, MAX_PARTY), 1),
  children: optional(wholeNumber(0, MAX_PARTY), 0),
  childAges: list(optional(wholeNumber(0, 25)), MAX_PARTY),
};

export const stayFields = {
  unitId: id,
  ...searchFields,
  ratePlanId: optional(id),
  promoCode: optional(promoCode),
  agreedPrice: optional(amount),
  extras: list(z.object({ extraId: id, quantity: optional(wholeNumber(0, 999), 1) }), 100),
  reprice: flag(false),
};

const reservationFields = {
  ...stayFields,
  status: optional(z.enum(STATUSES), 'pending'),
  notes: optionalText(MAX_NOTES),
  leadGuest: withName(z.object(contactFields)),
};

export const availabilitySchema = withStayLength(z.object(searchFields));

/** The part of a reservation that its price depends on. */
export const staySchema = withStayLength(z.object(stayFields));

export const reservationSchema = withStayLength(z.object(reservationFields));

/** A channel's booking may lack a party size and a name, and stays editable without them. */
export const syncedReservationSchema = withStayLength(
  z.object({
    ...reservationFields,
    adults: optional(wholeNumber(1, MAX_PARTY)),
    leadGuest: z.object(contactFields),
  }),
);

export const statusChangeSchema = z.object({ status: z.enum(STATUSES), skipDocument: flag(false) });

export const blockSchema = withStayLength(
  z.object({ unitId: id, checkIn: date, checkOut: date, note: optionalText(MAX_NOTES) }),
);

export const guestSchema = withName(
  z.object({
    reservationId: id,
    isLead: flag(false),
    ...contactFields,
    docType: optional(z.enum(DOCUMENT_TYPES)),
    docNumber: optional(
      text(40).overwrite((typed) => typed.toUpperCase().replace(/\s/g, '')),
      '',
    ),
    nationality: optional(nationality),
    birthDate: optional(date),
    docExpiry: optional(date),
    scannedAt: optional(instant),
  }),
);

export const paymentSchema = z.object({
  reservationId: id,
  amount: signedAmount,
  method: optional(z.enum(PAYMENT_METHODS), 'cash'),
  paidAt: optional(instant),
});
