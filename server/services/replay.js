import { isDate, matching, Refusal } from '#engine';
import { occupantsReadOnce, withShortcuts } from '#engine/ledger/nested.js';
import { receiptId, replayChanges } from '#engine/offline/replay.js';
import { logger } from '../logger.js';
import { Record, toRecord } from '../models/Record.js';
import { mailConflicts } from './channels/conflictMail.js';
import { read, write } from './writePath.js';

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

/** Those of the stays that the changes name which were not in conflict before and are now. */
async function newConflicts(before, after, changes) {
  const ids = [];
  for (const { type, recordId } of changes) {
    const stay = type === 'reservations' && after.get(recordId);
    if (stay?.conflict && !(await before.get(type, recordId))?.conflict) ids.push(recordId);
  }
  return [...new Set(ids)];
}

async function replay(ledger, changes) {
  const wellFormed = changes.filter((change) => !change.refusal);
  const stored = await readAhead(ledger, wellFormed);
  const answer = await withShortcuts(ledger, stored, (inner) => replayChanges(inner, changes));
  const written = new Map(ledger.changes().map(({ record }) => [record.id, record]));
  return { answer, conflicts: await newConflicts(stored, written, wellFormed) };
}

/** Replays a device's queue in one transaction, and mails the owner about the overlaps it brought. */
export async function replayQueue(account, changes) {
  const { answer, conflicts } = await write(account._id, (ledger) => replay(ledger, changes));
  if (conflicts.length > 0) {
    // The device does not wait for a mail server.
    read(account)
      .then((ledger) => mailConflicts(ledger, conflicts))
      .catch((err) => logger.error({ err }, 'A conflict could not be mailed'));
  }
  return answer;
}
