import { todayAt } from '../catalog.js';
import { DOCUMENT_FIELDS } from '../operations/guests.js';
import { logEvent } from '../operations/history.js';
import { changedFields, derivedId, requireRecord } from '../operations/lookUp.js';
import { rebook } from '../operations/rebook.js';
import { removeRecord, saveRecord } from '../operations/records.js';
import { changeStatus } from '../operations/status.js';
import { fullName } from '../overlap.js';
import { termsFor } from './changeSchema.js';
import { followRebooking } from './followRebooking.js';
import { mergeEdit } from './merge.js';
import { chosenValues, fieldsOf, inputOf, pick, STAY_PART } from './parts.js';

/** What was done offline has been promised to a guest, so it is recorded rather than refused. */
const AFTER_THE_FACT = { overlap: 'flag', creditNote: 'later' };

const optionsFor = ({ live, fields, promised }, hasStay) =>
  live ? {} : { ...AFTER_THE_FACT, promised: hasStay ? termsFor(fields, promised) : undefined };

const applied = (record) => ({ outcome: 'applied', recordId: record.id });

async function create(ledger, change) {
  const { type, recordId, fields, updatedAt, live } = change;
  const existing = await ledger.get(type, recordId);
  if (existing) return applied(existing);
  const madeAt = live || updatedAt > ledger.now ? ledger.now : updatedAt;
  const options = {
    ...optionsFor(change, type === 'reservations'),
    origin: { bookedOn: todayAt(ledger.catalog, fields.unitId, madeAt) },
  };
  return applied(
    await saveRecord(ledger, type, { ...inputOf(type, fields), id: recordId }, options),
  );
}

/** The history's words for the values that lost. It names a document's fields but holds none. */
function lostValues(ledger, loser, winner, parts) {
  const readable = (field, value) => {
    if (DOCUMENT_FIELDS.includes(field)) return null;
    if (field !== 'extras') return value ?? null;
    const nameOf = (id) => ledger.catalog.extras.find((extra) => extra.id === id)?.name ?? '?';
    return [value]
      .flat()
      .map((line) => `${line?.quantity} × ${nameOf(line?.extraId)}`)
      .join(', ');
  };
  const fields = fieldsOf(parts).filter((field) => field !== 'ratePlanId' && field !== 'scannedAt');
  return changedFields(loser, winner, fields).map((field) => ({
    field,
    from: readable(field, loser[field]),
    to: readable(field, winner[field]),
  }));
}

function logLosses(ledger, saved, { type, fields }, { loses, overrules }) {
  const current = chosenValues(type, saved);
  const changes = [
    ...lostValues(ledger, fields, current, loses),
    ...lostValues(ledger, current, fields, overrules),
  ];
  if (changes.length === 0) return;
  const params = type === 'guests' ? { name: fullName(saved) } : undefined;
  logEvent(ledger, saved.reservationId ?? saved.id, 'editLost', { changes, params });
}

function reportClash(ledger, saved, status) {
  const kind = status === 'cancelled' || status === 'noShow' ? 'cancelledTooLate' : 'stayWasClosed';
  ledger.put('alerts', {
    id: derivedId(saved.id, kind),
    kind,
    reservationId: saved.id,
    params: {},
  });
  const changes = [{ field: 'status', from: status, to: saved.status }];
  logEvent(ledger, saved.id, 'editLost', { changes });
}

/** Two devices each took a different person's document for the same blank guest. */
const isSecondPerson = (saved, { fields, base }) =>
  base?.docNumber === '' &&
  saved.docNumber &&
  fields.docNumber &&
  saved.docNumber !== fields.docNumber;

async function edit(ledger, queued) {
  // While the owner waits for the answer, their edit is the newest there is.
  const change = queued.live ? { ...queued, base: null, updatedAt: ledger.now } : queued;
  const { type, recordId: id, fields, live } = change;
  const saved = await requireRecord(ledger, type, id);
  if (isSecondPerson(saved, queued)) {
    const guest = { ...fields, id: change.id, reservationId: saved.reservationId, isLead: false };
    return applied(await saveRecord(ledger, type, guest));
  }

  const merged = mergeEdit(saved, change, ledger.now);
  const hasStay = merged.takes.includes(STAY_PART);
  const options = { ...optionsFor(change, hasStay), editedAt: merged.editedAt };
  if (merged.takes.length > 0) {
    const taken = pick(fields, [...fieldsOf(merged.takes), ...(hasStay ? ['reprice'] : [])]);
    await saveRecord(ledger, type, { ...inputOf(type, taken), id }, options);
  }
  logLosses(ledger, saved, change, merged);

  const isClash = merged.status === 'clash' && !live;
  if (isClash) reportClash(ledger, saved, fields.status);
  else if (merged.status === 'move' || (live && fields.status)) {
    // The guest is in the house by now, whatever has become of their document since.
    const skipDocument = !live || fields.skipDocument;
    await changeStatus(ledger, id, { status: fields.status, skipDocument }, options);
  }
  return { outcome: isClash || merged.loses.length > 0 ? 'superseded' : 'applied', recordId: id };
}

async function remove(ledger, { type, recordId }) {
  if (await ledger.get(type, recordId)) await removeRecord(ledger, type, recordId);
  return applied({ id: recordId });
}

async function rebookClosed(ledger, change) {
  const input = { ...inputOf('reservations', change.fields), id: change.recordId };
  return applied(await rebook(ledger, change.closedId, input, optionsFor(change, true)));
}

const ACTIONS = { create, edit, remove, rebook: rebookClosed };

/**
 * Carries out one change from a device's queue, and gives its `outcome`: applied, or superseded
 * where some of it lost to another edit. A `live` change, whose owner is waiting for the answer, is
 * checked and priced like any other request.
 */
export const applyChange = async (ledger, change) =>
  ACTIONS[change.action](ledger, await followRebooking(ledger, change));
