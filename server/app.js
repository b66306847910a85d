import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';

import { settings } from './config.js';
import { answerError, refuseUnknownRoute } from './middleware/errors.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { webApp } from './middleware/webApp.js';
import { apiRoutes, publicRoutes } from './routes/index.js';

// Below this size, or above this effort, compressing an answer takes longer than sending it.
const QUICK_COMPRESSION = {
  threshold: '16kb',
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp() {
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);

  app.use(securityHeaders, compression(QUICK_COMPRESSION));
  app.use('/api', apiRoutes);
  app.use(publicRoutes, webApp(), refuseUnknownRoute);
  app.use(answerError);
  return app;
}
