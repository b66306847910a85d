import { requireRecord } from '../operations/lookUp.js';
import { rebook } from '../operations/rebook.js';
import { removeRecord, saveRecord } from '../operations/records.js';
import { changeStatus } from '../operations/status.js';
import {
  chosenValues,
  differ,
  fieldsOf,
  IDENTITY_FIELDS,
  PARTS,
  pick,
  STAY_PART,
} from './parts.js';

// Each draft runs the owner's action on a ledger that is then thrown away. That refuses what the
// device can tell is wrong, and yields the values for a change that the server can replay.

/** Only the server gives out numbers, so a device never writes a credit note. */
const ON_DEVICE = { creditNote: 'later' };

const stamped = (ledger, change) => ({ id: ledger.newId(), updatedAt: ledger.now, ...change });

const termsOf = ({ price, extras }) => ({ price, extras });

function creation(type, record) {
  const isStay = type === 'reservations';
  const names = [...fieldsOf(PARTS[type]), isStay ? 'status' : 'reservationId'];
  return {
    action: 'create',
    type,
    recordId: record.id,
    fields: pick(chosenValues(type, record), names),
    ...(isStay && { promised: termsOf(record) }),
  };
}

function edit(type, before, after, { reprice, skipDocument }) {
  const [from, to] = [chosenValues(type, before), chosenValues(type, after)];
  const parts = PARTS[type].filter(
    (part) => differ(from, to, part) || (part === STAY_PART && reprice),
  );
  // Another document is another identity, even where a name happens to be the same.
  const names = [...fieldsOf(parts), ...(from.docNumber === to.docNumber ? [] : IDENTITY_FIELDS)];
  const isMoved = before.status !== after.status;
  if (names.length === 0 && !isMoved) return null;
  return {
    action: 'edit',
    type,
    recordId: after.id,
    fields: {
      ...pick(to, names),
      ...(reprice && { reprice }),
      ...(isMoved && { status: after.status, skipDocument: Boolean(skipDocument) }),
    },
    base: pick(from, names),
    ...(parts.includes(STAY_PART) && { promised: termsOf(after) }),
  };
}

/** `stored(type, id)` gives a record as it was before. `change` is null if nothing would change. */
export async function draftSave(ledger, stored, type, input) {
  const record = await saveRecord(ledger, type, input, ON_DEVICE);
  const before = stored(type, record.id);
  const change = before ? edit(type, before, record, input) : creation(type, record);
  return { record, change: change && stamped(ledger, change) };
}

export async function draftStatus(ledger, stored, id, input) {
  const record = await changeStatus(ledger, id, input, ON_DEVICE);
  const change = edit('reservations', stored('reservations', id), record, input);
  return { record, change: change && stamped(ledger, change) };
}

export async function draftRebook(ledger, stored, closedId, input) {
  const record = await rebook(ledger, closedId, input, ON_DEVICE);
  const change = { ...creation('reservations', record), action: 'rebook', closedId };
  if (input.reprice) change.fields.reprice = true;
  return { record, change: stamped(ledger, change) };
}

export async function draftRemoval(ledger, stored, type, id) {
  const record = await requireRecord(ledger, type, id);
  await removeRecord(ledger, type, id);
  return { record, change: stamped(ledger, { action: 'remove', type, recordId: id }) };
}
