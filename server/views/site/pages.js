import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

import { propertyOf, todayAt } from '#engine';
import { unitsOn } from '#engine/website/record.js';
import { siteTitle, wordingFor } from './wording.js';

// Shared between the units of a list, so that a page with many stays small.
const PHOTOS_A_PAGE = 100;

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });
const style = readFileSync(new URL('site.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');
const styleHash = createHash('sha256').update(style).digest('base64');

/** No script may run, and only the booking engine may be framed by another site. */
export const policyFor = (source) =>
  [
    "default-src 'none'",
    "img-src 'self'",
    `style-src 'sha256-${styleHash}'`,
    "form-action 'self'",
    "base-uri 'none'",
    `frame-ancestors ${source === 'engine' ? '*' : "'none'"}`,
  ].join('; ');

function aboutSite({ ledger: { catalog, now }, website, ...site }) {
  const units = unitsOn(website, catalog);
  return {
    ...site,
    website,
    units,
    title: siteTitle(website, catalog),
    today: todayAt(catalog, units[0]?.id, now),
    photosEach: Math.ceil(PHOTOS_A_PAGE / units.length),
    extras: catalog.extras.filter((extra) => extra.active),
    propertyOf: (unit) => propertyOf(catalog, unit.id),
  };
}

/** Draws a template. `site` is null where an address leads to none; `problems` are a refusal's. */
export function drawPage(name, site, { language = site.website.language, problems = [], ...data }) {
  const words = wordingFor(language, site?.ledger.catalog);
  const errors = problems.map((problem) => ({
    field: problem.field,
    text: words.problem(problem),
  }));
  return eta.render(name, {
    ...(site && aboutSite(site)),
    ...words,
    language,
    style,
    errors,
    ...data,
  });
}
