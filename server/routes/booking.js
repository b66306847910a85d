import { Router } from 'express';

import { postCorrection, postCredit, postInvoice } from '../controllers/invoices.js';
import { postRecord, removeRecord } from '../controllers/records.js';
import { getAvailability, postRebook, postStatus } from '../controllers/reservations.js';
import { LISTED_TYPES } from './records.js';

/**
 * The calls that a host waits for. They get only `req.caller`, and their services check its sign-in
 * on a trip to the database that they make anyway.
 */
export const bookingRoutes = Router();

bookingRoutes.get('/availability', getAvailability);
bookingRoutes.post('/owner', postRecord('owner'));
bookingRoutes.post('/reservations/:id/status', postStatus);
bookingRoutes.post('/reservations/:id/rebook', postRebook);
bookingRoutes.post('/invoices', postInvoice);
bookingRoutes.post('/invoices/:id/credit', postCredit);
bookingRoutes.post('/invoices/:id/correct', postCorrection);

for (const type of LISTED_TYPES.filter((each) => each !== 'channels')) {
  if (type !== 'invoices') bookingRoutes.post(`/${type}`, postRecord(type));
  bookingRoutes.delete(`/${type}/:id`, removeRecord(type));
}
