import { findById, isDate } from '#engine';
import { withShortcuts } from '#engine/ledger/nested.js';
import { receiptId, replayChanges } from '#engine/offline/replay.js';
import { mailConflicts, noteConflicts } from './conflictMail.js';
import { knowingOccupants, knowingRecords, knowingStayParts } from './readAhead.js';
import { write } from './writePath.js';

const isText = (value) => typeof value === 'string';

/** The stays whose nights a queue may take or give back: as they are stored, and as it wants them. */
function staysIn(catalog, changes, documents) {
  const ofStays = changes.filter(({ type }) => type === 'reservations');
  const ids = new Set(ofStays.map(({ recordId }) => recordId));
  const hasNights = ({ unitId, checkIn, checkOut }) =>
    findById(catalog.units, unitId) &&
    [checkIn, checkOut].every((day) => isText(day) && isDate(day));
  const stored = documents.filter(({ _id }) => ids.has(_id));
  return [...stored, ...ofStays.map(({ fields }) => fields)].filter(hasNights);
}

/** Reads what a queue will ask for in four queries at most, where one by one would take thousands. */
async function readAhead(ledger, changes) {
  const named = changes
    .flatMap(({ recordId, closedId, fields }) => [recordId, closedId, fields.reservationId])
    .filter(isText);
  const receipts = changes.map((change) => receiptId(ledger, change));
  const withNamed = await knowingRecords(ledger, [...named, ...receipts]);
  const { documents } = withNamed;
  // An edit of a guest or payment does not name its stay.
  const parents = documents.map(({ reservationId }) => reservationId).filter(isText);
  const withParents = await knowingRecords(withNamed, parents);
  const withParts = knowingStayParts(withParents, [...named, ...parents]);
  return knowingOccupants(withParts, staysIn(ledger.catalog, changes, documents));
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
  const conflicts = await newConflicts(stored, written, wellFormed);
  await noteConflicts(ledger.catalog.owner.id, conflicts);
  return { answer, conflicts };
}

/** Replays a device's queue in one transaction, and mails the owner about the overlaps it brought. */
export async function replayQueue(ownerId, changes) {
  const { answer, conflicts } = await write(ownerId, (ledger) => replay(ledger, changes));
  // The device does not wait for a mail server.
  if (conflicts.length > 0) mailConflicts(ownerId);
  return answer;
}
