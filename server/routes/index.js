import cors from 'cors';
import { Router } from 'express';

import { getHealth } from '../controllers/health.js';
import { refuseUnknownRoute } from '../middleware/errors.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { requireSignIn, requireToken } from '../middleware/requireSignIn.js';
import { authRoutes, openAuthRoutes } from './auth.js';
import { bookingRoutes } from './booking.js';
import { channelRoutes, openChannelRoutes } from './channels.js';
import { invoiceRoutes } from './invoices.js';
import { photoRoutes } from './photos.js';
import { recordRoutes } from './records.js';
import { syncRoutes } from './sync.js';
import { openWebsiteRoutes, websiteRoutes } from './website.js';

/** What guests and booking sites ask for, outside /api. */
export const publicRoutes = [openChannelRoutes, openWebsiteRoutes];

// The record routes come last, so that an area's own route for a type wins.
const signedInRoutes = [
  authRoutes,
  channelRoutes,
  invoiceRoutes,
  photoRoutes,
  syncRoutes,
  websiteRoutes,
  recordRoutes,
];

function keepOutOfCaches(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

export const apiRoutes = Router();

// Any origin may call: a token is sent by hand, so another site's page cannot borrow it.
apiRoutes.use(cors({ maxAge: 7200, exposedHeaders: 'Content-Disposition' }), keepOutOfCaches);
apiRoutes.get('/health', getHealth);
apiRoutes.use(jsonBody, openAuthRoutes);
apiRoutes.use(requireToken, bookingRoutes);
apiRoutes.use(requireSignIn, signedInRoutes, refuseUnknownRoute);
