import { Router } from 'express';

import {
  getCalendar,
  getSyncSetup,
  postBlockAsStay,
  postBlockSettled,
  postChannel,
  postExportAddress,
  postStayAsBlock,
  postSync,
  removeChannel,
} from '../controllers/channels.js';

export const channelRoutes = Router();

channelRoutes.post('/channels', postChannel);
channelRoutes.get('/channels/setup', getSyncSetup);
channelRoutes.delete('/channels/:id', removeChannel);
channelRoutes.post('/channels/:id/sync', postSync);
channelRoutes.post('/channels/:id/export-address', postExportAddress);
channelRoutes.post('/blocks/:id/reservation', postBlockAsStay);
channelRoutes.post('/blocks/:id/no-guest', postBlockSettled);
channelRoutes.post('/reservations/:id/block', postStayAsBlock);

/** Needs no sign-in. Paths start at the server's root. */
export const openChannelRoutes = Router();

openChannelRoutes.get('/calendars/:token.ics', getCalendar);
