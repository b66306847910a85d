import { DOCUMENT_FIELDS } from '../operations/guests.js';
import { changedFields } from '../operations/lookUp.js';
import { EDIT_GROUPS } from '../operations/storeReservation.js';

const CONTACT_FIELDS = ['firstName', 'lastName', 'phone', 'email'];

/** What a document says about its holder. */
export const IDENTITY_FIELDS = ['firstName', 'lastName', ...DOCUMENT_FIELDS, 'scannedAt'];

const oneByOne = (fields, stamp) =>
  fields.map((field) => ({ fields: [field], stamp: stamp ?? field }));

export const STAY_PART = { fields: EDIT_GROUPS.stay, stamp: 'stay' };

/**
 * The parts in which a record is edited and merged. A part's fields travel and win together, and
 * `stamp` names its time in the record's `editedAt`.
 */
export const PARTS = {
  reservations: [
    STAY_PART,
    { fields: EDIT_GROUPS.party, stamp: 'party' },
    ...oneByOne(['notes']),
    ...oneByOne(CONTACT_FIELDS, 'leadGuest'),
  ],
  guests: oneByOne([...new Set([...CONTACT_FIELDS, ...IDENTITY_FIELDS]), 'isLead']),
  payments: oneByOne(['amount', 'method', 'paidAt']),
};

/** The types that can be changed without a connection. */
export const QUEUED_TYPES = Object.keys(PARTS);

export const fieldsOf = (parts) => parts.flatMap((part) => part.fields);

export const pick = (values, fields) =>
  Object.fromEntries(
    fields.filter((field) => field in values).map((field) => [field, values[field]]),
  );

/** A record as the flat values that the owner chose, without the sums that follow from them. */
export function chosenValues(type, record) {
  if (type !== 'reservations') return record;
  return {
    ...record,
    ...record.leadGuest,
    extras: record.extras.map(({ extraId, quantity }) => ({ extraId, quantity })),
    price: record.price.nightsAmount,
  };
}

/** Flat values as the input of an operation. */
export const inputOf = (type, values) =>
  type === 'reservations' ? { ...values, leadGuest: pick(values, CONTACT_FIELDS) } : values;

export const differ = (a, b, part) => changedFields(a, b, part.fields).length > 0;
