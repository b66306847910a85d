import { Router } from 'express';

import { SYNCED_TYPES } from '#engine';
import { getChanges } from '../controllers/feed.js';
import { getList, getOwner, getRecord } from '../controllers/records.js';
import { getHistory } from '../controllers/reservations.js';

/** `owner` and `website` are single records. */
export const LISTED_TYPES = SYNCED_TYPES.filter((type) => type !== 'owner' && type !== 'website');

export const recordRoutes = Router();

recordRoutes.get('/changes', getChanges);
recordRoutes.get('/owner', getOwner);
recordRoutes.get('/reservations/:id/history', getHistory);

for (const type of LISTED_TYPES) {
  recordRoutes.get(`/${type}`, getList(type));
  recordRoutes.get(`/${type}/:id`, getRecord(type));
}
