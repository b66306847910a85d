import { z } from 'zod';

import { allOrNothing } from '../ledger/nested.js';
import { derivedId } from '../operations/lookUp.js';
import { Refusal } from '../refusal.js';
import { parse } from '../schemas/parse.js';
import { applyChange } from './applyChange.js';
import { changeSchema } from './changeSchema.js';

export const MAX_CHANGES = 500;

const bodySchema = z.object({ changes: z.array(z.looseObject({})) });

function parsed(given) {
  try {
    return parse(changeSchema, given);
  } catch (refusal) {
    return { id: given.id, refusal };
  }
}

/** The changes in a body, which is their list or `{changes}`. A malformed one holds its `refusal`. */
export function changesIn(body) {
  const { changes } = parse(bodySchema, Array.isArray(body) ? { changes: body } : body);
  if (changes.length > MAX_CHANGES) {
    throw new Refusal('tooManyChanges', { params: { max: MAX_CHANGES } });
  }
  return changes.map(parsed);
}

/** Ids are unique across owners, so a receipt's is its change's only by way of the owner's. */
export const receiptId = (ledger, change) => derivedId(ledger.catalog.owner.id, change.id);

async function outcomeOf(work) {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { outcome: 'refused', error: error.toJSON() };
  }
}

async function replayOne(ledger, change) {
  if (change.refusal) throw change.refusal;
  const id = receiptId(ledger, change);
  const receipt = await ledger.get('receipts', id);
  if (receipt) return receipt.result;
  const result = await outcomeOf(() => allOrNothing(ledger, (own) => applyChange(own, change)));
  // A device that never hears of a live refusal queues the change, and it is then judged as such.
  if (!change.live || result.outcome !== 'refused') ledger.put('receipts', { id, result });
  return result;
}

/**
 * Replays a device's queue in order, with a result for each change. One that is refused does not
 * stop the rest. Each leaves a receipt, so a change that is sent again only gets its answer again.
 *
 * Receipts are kept for good. A queue outlasts its sign-in, so a retry can be any age, and without
 * its receipt it would bring back a payment that was removed since, or undo a later edit.
 */
export async function replayChanges(ledger, changes) {
  const results = [];
  for (const change of changes) {
    results.push({ id: change.id, ...(await outcomeOf(() => replayOne(ledger, change))) });
  }
  return { results };
}
