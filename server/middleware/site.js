import express from 'express';

import { LANGUAGES } from '#engine';
import { isSubdomain } from '#engine/website/schemas.js';
import { settings } from '../config.js';
import { openPreview, openSite, RESERVED_SUBDOMAIN } from '../services/websites.js';
import { drawPage, policyFor } from '../views/site/pages.js';
import { asRefusal } from './errors.js';

/** The first label of a host such as villa.rentals.example.com, under PUBLIC_URL's host. */
function subdomainOf({ hostname = '' }) {
  const [label, ...parent] = hostname.toLowerCase().split('.');
  const isOurs = parent.join('.') === new URL(settings.publicUrl).hostname;
  return isOurs && isSubdomain(label) && label !== RESERVED_SUBDOMAIN ? label : null;
}

export const onlyOnSubdomains = (req, res, next) => next(subdomainOf(req) ? undefined : 'router');

/** Sets `req.site`, whose `base` begins every link on its pages. */
const entering = (open) => async (req, res, next) => {
  req.site = { ...(await open(req)), base: req.baseUrl };
  res.set({
    'Content-Security-Policy': policyFor(req.site.source),
    'Cache-Control': 'private, no-cache',
  });
  res.removeHeader('X-Frame-Options');
  next();
};

export const enterByHost = entering((req) => openSite(subdomainOf(req), 'website'));
export const enterWebsite = entering(({ params }) =>
  openSite(params.subdomain.toLowerCase(), 'website'),
);
export const enterEngine = entering(({ params }) =>
  openSite(params.subdomain.toLowerCase(), 'engine'),
);
export const enterPreview = entering(({ params }) => openPreview(params.key));

/** Sets `req.form` to the fields of the query or the posted form, one string each. */
export const formFields = [
  express.urlencoded({ limit: '1mb' }),
  (req, res, next) => {
    const fields = Object.entries(req.body ?? req.query);
    req.form = Object.fromEntries(fields.filter(([, value]) => typeof value === 'string'));
    next();
  },
];

/** Guests get a page, never JSON. */
export function answerWithPage(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status, problems } = asRefusal(error, req);
  const { site = null, form = {} } = req;
  const language = site?.website.language ?? (req.acceptsLanguages(...LANGUAGES) || 'en');
  res.status(status).send(drawPage('refused', site, { language, problems, form }));
}
