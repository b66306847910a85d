import { requireById } from '../catalog.js';
import { overlapProblem } from '../overlap.js';
import { Refusal } from '../refusal.js';
import { parseOver } from '../schemas/parse.js';
import { blockSchema } from '../schemas/stays.js';
import { clearEndedConflicts, rangeOf } from './conflicts.js';
import { identify } from './lookUp.js';

/** Closes nights without a guest. */
export async function saveBlock(ledger, input) {
  const { id, saved } = await identify(ledger, 'blocks', input);
  if (saved?.channelId) throw new Refusal('channelOwnsBlock');
  const block = { channelId: null, ...saved, id, ...parseOver(blockSchema, saved, input) };
  requireById(ledger.catalog.units, block.unitId, 'unitId');
  const problem = overlapProblem(block, await ledger.occupants(rangeOf(block)), saved);
  if (problem) throw Refusal.of([problem]);

  const stored = ledger.put('blocks', block);
  if (saved) await clearEndedConflicts(ledger, saved);
  return stored;
}

export async function removeBlock(ledger, block) {
  if (block.channelId) throw new Refusal('channelOwnsBlock');
  ledger.remove('blocks', block.id);
  await clearEndedConflicts(ledger, block);
}
