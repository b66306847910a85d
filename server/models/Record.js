import mongoose from 'mongoose';

import { holdsNights, SYNCED_TYPES } from '#engine';

/**
 * Every record of every owner. One collection lets a change go out in one command and the feed read
 * one index. The fields of each `recordType` are declared once, by the engine's schemas.
 */
const recordSchema = new mongoose.Schema(
  { _id: String, ownerId: String, recordType: String },
  { strict: false, versionKey: false },
);

const index = (name, fields, partialFilterExpression, options) =>
  recordSchema.index({ ownerId: 1, ...fields }, { name, partialFilterExpression, ...options });
const present = { $exists: true };

index('feed', { revision: 1, _id: 1 }, { revision: present });
index('byType', { recordType: 1, createdAt: 1, _id: 1 }, { createdAt: present });
index('byReservation', { reservationId: 1, recordType: 1 }, { reservationId: { $gt: '' } });
index('byChannel', { channelId: 1, recordType: 1, checkOut: 1 }, { channelId: { $gt: '' } });
// checkOut leads checkIn, so a search for nights skips all the stays that are over.
index('unitNights', { unitId: 1, checkOut: 1, checkIn: 1 }, { unitId: { $gt: '' } });
index('allNights', { checkOut: 1, checkIn: 1, heldUnitId: 1 }, { checkOut: present });
// Deleting a plan, promotion or extra first asks whether any reservation names it.
export const CATALOG_LINKS = ['ratePlanId', 'promotionId', 'extras.extraId'];
for (const link of CATALOG_LINKS) {
  index(link, { [link]: 1, createdAt: 1, _id: 1 }, { [link]: { $gt: '' } });
}
index('invoiceNumber', { year: 1, sequence: 1 }, { recordType: 'invoices' }, { unique: true });
index('invoiceDate', { issueDate: 1 }, { recordType: 'invoices' });

export const Record = mongoose.model('Record', recordSchema);

const closesUnit = (type, record) =>
  type === 'reservations' ? holdsNights(record) : type === 'blocks' && !record.channelId;

export function toDocument(ownerId, type, { id, revision, ...fields }) {
  return {
    ...fields,
    _id: id,
    ownerId,
    recordType: type,
    // Without a revision, a private record is in no feed.
    ...(SYNCED_TYPES.includes(type) && { revision }),
    // Lets an availability search be answered from the index alone.
    ...(!fields.deleted && closesUnit(type, fields) && { heldUnitId: fields.unitId }),
  };
}

export const toRecord = ({ _id, recordType, heldUnitId, ...fields }) => ({ id: _id, ...fields });

export const toChange = (document) => ({ type: document.recordType, record: toRecord(document) });
