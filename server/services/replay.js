import { replayChanges } from '#engine/offline/replay.js';
import { write } from './writePath.js';

export const replayQueue = (ownerId, changes) =>
  write(ownerId, (ledger) => replayChanges(ledger, changes));
