import { changeStatus, rebook, Refusal, removeRecord, requireRecord, saveRecord } from '#engine';
import { recordSource } from './recordSource.js';
import { read, writeAs } from './writePath.js';

const PAGE_SIZE = 200;

function recordsAfter(cursor) {
  const [, createdAt, id] = /^([\dTZ:.-]{24})_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw new Refusal('badCursor', { field: 'after' });
  return { createdAt: { $gte: createdAt }, $nor: [{ createdAt, _id: { $lte: id } }] };
}

/** A page of records, oldest first, and the cursor of the next page or null. */
export async function listRecords(ownerId, type, { after, unitId, ...filter }) {
  const ofUnit = unitId && { [type === 'rate-plans' ? 'unitIds' : 'unitId']: unitId };
  const query = { ...filter, ...ofUnit, ...(after && recordsAfter(after)) };
  const found = await recordSource(ownerId).find(type, query, { limit: PAGE_SIZE + 1 });
  const items = found.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, next: found.length > PAGE_SIZE ? `${last.createdAt}_${last.id}` : null };
}

export const readRecord = async (account, type, id) => requireRecord(await read(account), type, id);

export async function readHistory(account, reservationId, { after }) {
  await readRecord(account, 'reservations', reservationId);
  return listRecords(account._id, 'history', { after, reservationId });
}

export const writeRecord = (caller, type, input) =>
  writeAs(caller, (ledger) => saveRecord(ledger, type, input));

export const deleteRecord = (caller, type, id) =>
  writeAs(caller, (ledger) => removeRecord(ledger, type, id));

export const moveReservation = (caller, id, input) =>
  writeAs(caller, (ledger) => changeStatus(ledger, id, input));

export const rebookReservation = (caller, id, input) =>
  writeAs(caller, (ledger) => rebook(ledger, id, input));
