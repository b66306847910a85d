import { createHash } from 'node:crypto';

import { addDays, isDate, MAX_NOTES, roundDecimal } from '#engine';
import { amount, email, optional, rate, wholeNumber } from '#engine/schemas/fields.js';
import { all, first, textAt } from './xml.js';

const STATUSES = {
  Reserved: 'reserved',
  Modify: 'modified',
  Cancelled: 'cancelled',
  Requested: 'enquiry',
};
const FAX = '3';
const ADULT_AGE = 18;

const valid = (schema, value) => optional(schema).safeParse(value).data ?? null;
const headCount = wholeNumber(1, 99);

function moneyOf(element, attribute) {
  const decimal = element?.[attribute]?.trim();
  const sum = /^\d{1,9}(\.\d*)?$/.test(decimal) && valid(amount, roundDecimal(decimal));
  return sum ? { amount: sum, currency: element['@CurrencyCode']?.toUpperCase() ?? null } : null;
}

function datesOf(span = {}) {
  const checkIn = span['@Start']?.slice(0, 10);
  const nights = /^P(\d{1,3})N$/.exec(span['@Duration'])?.[1];
  if (!isDate(checkIn)) return {};
  const checkOut = span['@End']?.slice(0, 10) ?? (nights && addDays(checkIn, Number(nights)));
  return isDate(checkOut) && checkIn < checkOut ? { checkIn, checkOut } : {};
}

function partyOf(roomStay) {
  const ages = all(roomStay, 'GuestCounts/GuestCount').flatMap((count) =>
    Array(valid(headCount, count['@Count']) ?? 0).fill(valid(wholeNumber(0, 150), count['@Age'])),
  );
  const childAges = ages.filter((age) => age !== null && age < ADULT_AGE);
  return { adults: ages.length - childAges.length || null, childAges };
}

function guestOf(reservation) {
  const customer = first(reservation, 'ResGuests/ResGuest/Profiles/ProfileInfo/Profile/Customer');
  const phone = all(customer, 'Telephone').find((each) => each['@PhoneTechType'] !== FAX);
  return {
    firstName: textAt(customer, 'PersonName/GivenName').slice(0, 100),
    lastName: textAt(customer, 'PersonName/Surname').slice(0, 100),
    phone: phone?.['@PhoneNumber']?.slice(0, 40) ?? '',
    email: valid(email, textAt(customer, 'Email')) ?? '',
  };
}

/** Free text can hold a card number too. */
export const withoutCardNumbers = (text) => text.replace(/\d(?:[ -]?\d){12,}/g, '…');

function roomsOf(reservation, ref) {
  const info = first(reservation, 'ResGlobalInfo');
  const comment = all(info, 'Comments/Comment').find(
    (each) => each['@Name'] === 'customer comment',
  );
  const shared = {
    ref,
    guest: guestOf(reservation),
    comment: withoutCardNumbers(textAt(comment, 'Text')).slice(0, MAX_NOTES / 5),
    siteName:
      first(info, 'HotelReservationIDs/HotelReservationID')?.['@ResID_Source']?.slice(0, 60) ??
      null,
  };
  return all(reservation, 'RoomStays/RoomStay').map((roomStay) => {
    const commission = first(roomStay, 'RatePlans/RatePlan/Commission');
    return {
      ...shared,
      code: first(roomStay, 'RoomTypes/RoomType')?.['@RoomTypeCode']?.slice(0, 40) ?? '',
      ...datesOf(first(roomStay, 'TimeSpan')),
      ...partyOf(roomStay),
      total: moneyOf(first(roomStay, 'Total'), '@AmountAfterTax'),
      commission: moneyOf(first(commission, 'CommissionPayableAmount'), '@Amount'),
      commissionPercent: valid(rate, commission?.['@Percent']),
    };
  });
}

/** A time without an offset is read as UTC, so that the order is the same on every server. */
const instantOf = (text = '') =>
  Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`) || 0;

/**
 * The messages in an OTA_ResRetrieveRS, as `{ref, type, status, at, rooms, fingerprint}`. Only the
 * fields named here leave this file: the rest of a message can hold card numbers.
 */
export const readBookings = (answer) =>
  all(answer, 'ReservationsList/HotelReservation').map((reservation) => {
    const id = first(reservation, 'UniqueID');
    const ref = id?.['@ID']?.slice(0, 100) ?? '';
    const isCancellation = id?.['@Type'] === '15';
    const status = isCancellation ? 'cancelled' : STATUSES[reservation['@ResStatus']];
    const message = {
      ref,
      type: isCancellation ? '15' : '14',
      status: ref ? status : undefined,
      at: instantOf(reservation['@LastModifyDateTime'] ?? reservation['@CreateDateTime']),
      rooms: roomsOf(reservation, ref),
    };
    return {
      ...message,
      fingerprint: createHash('sha256').update(JSON.stringify(message)).digest('base64url'),
    };
  });
