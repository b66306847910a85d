import { changesIn } from '#engine/offline/replay.js';
import { replayQueue } from '../services/replay.js';

export async function postChanges(req, res) {
  res.json(await replayQueue(req.ownerId, changesIn(req.body)));
}
