import { Router } from 'express';

import {
  getHome,
  getRequest,
  getSearch,
  getSitePhoto,
  getStay,
  postRequest,
  postReview,
} from '../controllers/sitePages.js';
import {
  getWebsite,
  postPreview,
  postPublish,
  postUnpublish,
  postWebsite,
} from '../controllers/website.js';
import { refuseUnknownRoute } from '../middleware/errors.js';
import { limitBookingForms } from '../middleware/rateLimits.js';
import {
  answerWithPage,
  enterByHost,
  enterEngine,
  enterPreview,
  enterWebsite,
  formFields,
  onlyOnSubdomains,
} from '../middleware/site.js';

export const websiteRoutes = Router();

websiteRoutes.get('/website', getWebsite);
websiteRoutes.post('/website', postWebsite);
websiteRoutes.post('/website/preview', postPreview);
websiteRoutes.post('/website/publish', postPublish);
websiteRoutes.post('/website/unpublish', postUnpublish);

const pages = Router();

pages.get('/', getHome);
pages.get('/photos/:id', getSitePhoto);
pages.get('/search', getSearch);
pages.get('/stay', getStay);
pages.post('/stay', getStay);
pages.post('/review', limitBookingForms, postReview);
pages.post('/request', limitBookingForms, postRequest);
pages.get('/request/:key', getRequest);

const site = [formFields, pages, refuseUnknownRoute, answerWithPage];

/** Needs no sign-in. Paths start at the server's root. */
export const openWebsiteRoutes = Router();

openWebsiteRoutes.use(Router().use(onlyOnSubdomains, enterByHost, site));
openWebsiteRoutes.use('/sites/:subdomain', enterWebsite, site);
openWebsiteRoutes.use('/book/:subdomain', enterEngine, site);
openWebsiteRoutes.use('/preview/:key', enterPreview, site);
