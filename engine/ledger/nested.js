import { createLedger, touching } from './ledger.js';

/**
 * Runs `work` on a ledger that reads through `shortcuts` (any of a source's functions) and otherwise
 * through `ledger`, to which its writes then pass. Many operations in a row can so share a few reads.
 */
export async function withShortcuts(ledger, shortcuts, work) {
  const inner = createLedger({ ...ledger, source: { ...ledger, ...shortcuts } });
  const result = await work(inner);
  for (const { type, record } of inner.changes()) {
    if (record.deleted) ledger.remove(type, record.id);
    else ledger.put(type, record);
  }
  return result;
}

/** Runs one of several operations. If it throws, its writes are dropped and the others' stand. */
export const allOrNothing = (ledger, work) => withShortcuts(ledger, {}, work);

/** For each unit, the range that holds all the nights that `stays` have in it. */
export function spansOf(stays) {
  const spans = new Map();
  for (const { unitId, checkIn, checkOut } of stays) {
    const span = spans.get(unitId) ?? { unitId, checkIn, checkOut };
    if (checkIn < span.checkIn) span.checkIn = checkIn;
    if (checkOut > span.checkOut) span.checkOut = checkOut;
    spans.set(unitId, span);
  }
  return spans;
}

/** An `occupants` shortcut that reads each of `spans` once, and answers from that what lies inside. */
export function occupantsReadOnce(ledger, spans, readSpan = ledger.occupants) {
  const read = new Map();
  return async (range) => {
    const span = spans.get(range.unitId);
    const isInside = span && span.checkIn <= range.checkIn && range.checkOut <= span.checkOut;
    if (!isInside) return ledger.occupants(range);
    if (!read.has(span)) read.set(span, await readSpan(span));
    const within = (records) => records.filter(touching(range));
    return {
      reservations: within(read.get(span).reservations),
      blocks: within(read.get(span).blocks),
    };
  };
}
