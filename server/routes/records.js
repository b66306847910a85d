import { Router } from 'express';

import { SYNCED_TYPES } from '#engine';
import { getChanges } from '../controllers/feed.js';
import { getList, getOwner, getRecord, postRecord, removeRecord } from '../controllers/records.js';
import {
  getAvailability,
  getHistory,
  postRebook,
  postStatus,
} from '../controllers/reservations.js';

const SINGLE_RECORDS = ['owner', 'website'];

export const recordRoutes = Router();

recordRoutes.get('/availability', getAvailability);
recordRoutes.get('/changes', getChanges);
recordRoutes.get('/owner', getOwner);
recordRoutes.post('/owner', postRecord('owner'));
recordRoutes.post('/reservations/:id/status', postStatus);
recordRoutes.post('/reservations/:id/rebook', postRebook);
recordRoutes.get('/reservations/:id/history', getHistory);

for (const type of SYNCED_TYPES.filter((each) => !SINGLE_RECORDS.includes(each))) {
  recordRoutes.get(`/${type}`, getList(type));
  recordRoutes.post(`/${type}`, postRecord(type));
  recordRoutes.get(`/${type}/:id`, getRecord(type));
  recordRoutes.delete(`/${type}/:id`, removeRecord(type));
}
