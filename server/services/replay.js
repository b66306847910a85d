import { isDate, matching, Refusal } from '#engine';
import { occupantsReadOnce, withShortcuts } from '#engine/ledger/nested.js';
import { receiptId, replayChanges } from '#engine/offline/replay.js';
import { Record, toRecord } from '../models/Record.js';
import { write } from './writePath.js';

const STAY_PARTS = ['guests', 'payments'];
const IN_ONE_GO = { batchSize: 5000, lean: true };

const isText = (value) => typeof value === 'string';
const hasNights = ({ checkIn, checkOut }) =>
  [checkIn, checkOut].every((day) => isText(day) && isDate(day));

/** Reads what a queue will ask for in a few queries, where asking one by one would take thousands. */
async function readAhead(ledger, changes) {
  const ownerId = ledger.catalog.owner.id;
  const named = changes
    .flatMap(({ recordId, fields }) => [recordId, fields.reservationId])
    .filter(isText);
  const ids = new Set([...named, ...changes.map((change) => receiptId(ledger, change))]);
  const found = await Record.find({ _id: { $in: [...ids] } }, null, IN_ONE_GO);
  const stayIds = found.filter((each) => each.recordType === 'reservations').map(({ _id }) => _id);
  const parts = await Record.find(
    { ownerId, reservationId: { $gt: '', $in: stayIds }, recordType: { $in: STAY_PARTS } },
    null,
    { ...IN_ONE_GO, hint: 'byReservation' },
  );

  const documents = new Map([...found, ...parts].map((document) => [document._id, document]));
  const partsByStay = new Map(named.map((id) => [id, []]));
  for (const part of parts) partsByStay.get(part.reservationId).push(part);
  const stays = [...changes.map((change) => change.fields), ...found].filter(hasNights);

  return {
    get(type, id) {
      const document = documents.get(id);
      if (!document) return ids.has(id) ? null : ledger.get(type, id);
      const isOther = document.ownerId !== ownerId || document.recordType !== type;
      if (isOther) throw new Refusal('notFound');
      return toRecord(document);
    },

    find(type, filter, options) {
      const known = STAY_PARTS.includes(type) && partsByStay.get(filter.reservationId);
      if (!known) return ledger.find(type, filter, options);
      return known.filter(matching({ ...filter, recordType: type })).map(toRecord);
    },

    occupants: occupantsReadOnce(ledger, stays),
  };
}

/** Replays a device's queue in one transaction. */
export const replayQueue = (ownerId, changes) =>
  write(ownerId, async (ledger) => {
    const shortcuts = await readAhead(
      ledger,
      changes.filter((change) => !change.refusal),
    );
    return withShortcuts(ledger, shortcuts, (inner) => replayChanges(inner, changes));
  });
