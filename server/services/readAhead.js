import { memorySource, Refusal } from '#engine';
import { occupantsReadOnce, spansOf } from '#engine/ledger/nested.js';
import { Record, toChange, toRecord } from '../models/Record.js';
import { touchingNights } from './recordSource.js';

// Each of these reads in one query what many operations will ask for in turn. It gives the ledger
// with quicker reads, to pass to the next one or to `withShortcuts`.

const STAY_PARTS = ['guests', 'payments'];

const documentsWhere = (query, hint) =>
  Record.find(query, null, { hint, batchSize: 5000, lean: true });

/** The records that a query finds, as a source. It runs when they are first needed, if ever. */
function readOnDemand(query, hint) {
  let source;
  return async () => {
    if (!source) {
      const documents = await documentsWhere(query, hint);
      source = memorySource();
      source.apply(documents.map(toChange));
    }
    return source;
  };
}

/** Knows the records with these ids, and which ids are free. `documents` are those that exist. */
export async function knowingRecords(ledger, ids) {
  const documents = ids.length > 0 ? await documentsWhere({ _id: { $in: ids } }, '_id_') : [];
  const byId = new Map(ids.map((id) => [id, null]));
  for (const document of documents) byId.set(document._id, document);

  function get(type, id) {
    if (!byId.has(id)) return ledger.get(type, id);
    const document = byId.get(id);
    if (!document) return null;
    // Stored under such an id, one record would fail the transaction for all the others.
    const isTaken = document.ownerId !== ledger.catalog.owner.id || document.recordType !== type;
    if (isTaken) throw new Refusal('notFound');
    return toRecord(document);
  }
  return { ...ledger, get, documents };
}

/** Knows the guests and payments of these stays, which need not exist yet. */
export function knowingStayParts(ledger, reservationIds) {
  const known = new Set(reservationIds);
  const query = {
    ownerId: ledger.catalog.owner.id,
    reservationId: { $gt: '', $in: [...known] },
    recordType: { $in: STAY_PARTS },
  };
  const parts = readOnDemand(query, 'byReservation');
  return {
    ...ledger,
    get: async (type, id) =>
      (STAY_PARTS.includes(type) && (await parts()).get(type, id)) || ledger.get(type, id),
    find: async (type, filter, options) =>
      STAY_PARTS.includes(type) && known.has(filter.reservationId)
        ? (await parts()).find(type, filter)
        : ledger.find(type, filter, options),
  };
}

/** Knows who holds the nights of these stays, in however many units. */
export function knowingOccupants(ledger, stays) {
  const ownerId = ledger.catalog.owner.id;
  const spans = spansOf(stays);
  const $or = [...spans].map(([unitId, span]) => ({ ownerId, unitId, ...touchingNights(span) }));
  const around = readOnDemand({ $or }, 'unitNights');
  const readSpan = async (span) => (await around()).occupants(span);
  return { ...ledger, occupants: occupantsReadOnce(ledger, spans, readSpan) };
}
