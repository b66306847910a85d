import { z } from 'zod';

import { derivedId } from '../operations/lookUp.js';
import { Refusal } from '../refusal.js';
import { parse } from '../schemas/parse.js';
import { applyChange } from './applyChange.js';
import { changeSchema } from './changeSchema.js';

export const MAX_CHANGES = 500;

/** The changes in a request's body, which is the list itself or `{changes}`. */
export function changesIn(body) {
  const { changes } = parse(
    z.object({ changes: z.array(z.looseObject({})) }),
    Array.isArray(body) ? { changes: body } : body,
  );
  if (changes.length > MAX_CHANGES) {
    throw new Refusal('tooManyChanges', { params: { max: MAX_CHANGES } });
  }
  return changes;
}

export const receiptId = (ownerId, change) => derivedId(ownerId, 'receipt', String(change.id));

async function outcomeOf(work) {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { outcome: 'refused', error: error.toJSON() };
  }
}

async function replayOne(ledger, given) {
  const change = parse(changeSchema, given);
  const id = receiptId(ledger.catalog.owner.id, given);
  const receipt = await ledger.get('receipts', id);
  if (receipt) return receipt.result;
  const result = await outcomeOf(() => ledger.attempt(() => applyChange(ledger, change)));
  // A device that never hears of a live refusal queues the change, and it is then judged as such.
  if (!change.live || result.outcome !== 'refused') ledger.put('receipts', { id, result });
  return result;
}

/**
 * Replays a device's queue in order, with a result for each change. One that is refused does not
 * stop the rest. Each leaves a receipt, so a change that is sent again only gets its answer again.
 */
export async function replayChanges(ledger, changes) {
  const results = [];
  for (const change of changes) {
    results.push({ id: change.id, ...(await outcomeOf(() => replayOne(ledger, change))) });
  }
  return { results };
}
