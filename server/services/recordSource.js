import mongoose from 'mongoose';

import { Refusal, SYNCED_TYPES } from '#engine';
import { CATALOG_LINKS, Record, toDocument, toRecord } from '../models/Record.js';

const DUPLICATE_KEY = 11000;
const OLDEST_FIRST = { createdAt: 1, _id: 1 };
const OUTLINE = { recordType: 1, unitId: 1, checkIn: 1, checkOut: 1, status: 1, channelId: 1 };

// Naming the index spares the planner its trials and keeps the cost the same in any account.
function indexFor(filter) {
  if (filter.reservationId) return 'byReservation';
  if (filter.issueDate) return 'invoiceDate';
  if (filter.channelId) return 'byChannel';
  if (filter.unitId) return 'unitNights';
  return CATALOG_LINKS.find((link) => filter[link]) ?? 'byType';
}

export const touchingNights = ({ checkIn, checkOut }) => ({
  checkOut: { $gt: checkIn },
  checkIn: { $lt: checkOut },
});

/** One owner's stored records, as a ledger's source. Inside a transaction it needs the `session`. */
export function recordSource(ownerId, session) {
  const records = Record.collection;

  return {
    async get(type, id) {
      const document = await records.findOne({ _id: id }, { session });
      if (document && document.ownerId !== ownerId) throw new Refusal('notFound');
      return document?.recordType === type ? toRecord(document) : null;
    },

    /** Oldest first. A tombstone has no `createdAt`, so it is never found. */
    async find(type, filter, { limit = 0 } = {}) {
      const query = { ownerId, recordType: type, createdAt: { $gt: '' }, ...filter };
      const options = {
        session,
        limit,
        sort: OLDEST_FIRST,
        hint: indexFor(filter),
        batchSize: 5000,
      };
      return (await records.find(query, options).toArray()).map(toRecord);
    },

    async occupants({ unitId, outline, ...nights }) {
      const query = {
        ownerId,
        ...(unitId && { unitId }),
        ...touchingNights(nights),
        recordType: { $in: ['reservations', 'blocks'] },
      };
      const hint = unitId ? 'unitNights' : 'allNights';
      const options = { session, hint, batchSize: 5000, ...(outline && { projection: OUTLINE }) };
      const found = await records.find(query, options).toArray();
      const ofType = (type) => found.filter((each) => each.recordType === type).map(toRecord);
      return { reservations: ofType('reservations'), blocks: ofType('blocks') };
    },

    /** A synced record leaves a tombstone for the feed; a private one just goes. */
    async store(changes) {
      const commands = changes.map(({ type, record }) => {
        const filter = { _id: record.id, ownerId, recordType: type };
        return record.deleted && !SYNCED_TYPES.includes(type)
          ? { deleteOne: { filter } }
          : {
              replaceOne: { filter, replacement: toDocument(ownerId, type, record), upsert: true },
            };
      });
      await records.bulkWrite(commands, { session, ignoreUndefined: true }).catch((error) => {
        // The driver's wrapper hides a lost connection, after which the transaction should run again.
        if (error.errorResponse instanceof mongoose.mongo.MongoNetworkError)
          throw error.errorResponse;
        // The id belongs to another owner, or to a record of another type.
        const isTakenId = error.code === DUPLICATE_KEY && error.message.includes('index: _id_');
        throw isTakenId ? new Refusal('notFound', { field: 'id' }) : error;
      });
    },
  };
}
