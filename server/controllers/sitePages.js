import { randomUUID } from 'node:crypto';
import { ipKeyGenerator } from 'express-rate-limit';

import { availabilitySchema, findById, MAX_GUESTS, parse, Refusal } from '#engine';
import { quoteWish, searchWebsite } from '#engine/website/offers.js';
import { unitsOn } from '#engine/website/record.js';
import { requestSchema, wishSchema } from '#engine/website/schemas.js';
import { requestFor, sendRequest } from '../services/bookingRequests.js';
import { readPhoto } from '../services/photos.js';
import { drawPage } from '../views/site/pages.js';

function show({ site, form }, res, page, data, refusal) {
  res.status(refusal?.status ?? 200);
  res.send(drawPage(page, site, { form, problems: refusal?.problems, ...data }));
}

/** Runs `step`. If that is refused, the guest gets the page of `fallBack`, with the reason. */
const orElse = (step, fallBack) => async (req, res) => {
  try {
    await step(req, res);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await fallBack(req, res, error);
  }
};

const searchIn = ({ checkIn, checkOut, adults, children }) => ({
  checkIn,
  checkOut,
  adults,
  children,
});

/** A form has only flat fields, such as `childAges.0` and `extra.<id>`. */
function requestIn({ form, site }) {
  const children = Math.min(Number(form.children), MAX_GUESTS);
  return parse(requestSchema, {
    ...form,
    childAges: Array.from({ length: children }, (_, child) => form[`childAges.${child}`]),
    extras: site.ledger.catalog.extras
      .map(({ id }) => ({ extraId: id, quantity: form[`extra.${id}`] }))
      .filter(({ quantity }) => quantity?.trim()),
  });
}

async function quoted({ site: { ledger, website } }, wish) {
  const { unit, priced } = await quoteWish(ledger, website, wish);
  return { unit, stay: { ...wish, ...priced } };
}

async function showStay(req, res, refusal) {
  const { unitId, key = randomUUID() } = req.form;
  const wish = parse(wishSchema, { unitId, ...searchIn(req.form) });
  show(req, res, 'stay', { key, ...(await quoted(req, wish)) }, refusal);
}

async function showReview(req, res, refusal) {
  show(req, res, 'review', await quoted(req, requestIn(req)), refusal);
}

const goToRequest = ({ site }, res, key) => res.redirect(303, `${site.base}/request/${key}`);

export const getHome = (req, res) => show(req, res, 'home', { form: { adults: 2, children: 0 } });

export const getSearch = orElse(
  async (req, res) => {
    const search = parse(availabilitySchema, searchIn(req.form));
    const offers = await searchWebsite(req.site.ledger, req.site.website, search);
    show(req, res, 'search', { search, offers });
  },
  (req, res, refusal) => show(req, res, 'search', {}, refusal),
);

export const getStay = (req, res) => showStay(req, res);

export const postReview = orElse(async (req, res) => {
  // A guest who goes back after booking must not hear that their own nights are taken.
  const { key } = requestIn(req);
  if (await requestFor(req.site.ledger, key)) goToRequest(req, res, key);
  else await showReview(req, res);
}, showStay);

export const postRequest = orElse(async (req, res) => {
  if (req.site.isPreview) throw new Refusal('previewOnly');
  const request = requestIn(req);
  await sendRequest(req.site, request, ipKeyGenerator(req.ip));
  goToRequest(req, res, request.key);
}, showReview);

export async function getRequest(req, res) {
  const { ledger } = req.site;
  const stay = await requestFor(ledger, req.params.key);
  if (!stay) throw new Refusal('notFound');
  const outcome = ['pending', 'cancelled'].includes(stay.status) ? stay.status : 'confirmed';
  show(req, res, 'request', { stay, outcome, unit: findById(ledger.catalog.units, stay.unitId) });
}

export async function getSitePhoto({ site: { ledger, website }, params: { id }, form }, res) {
  const isShown = unitsOn(website, ledger.catalog).some((unit) => unit.photos.includes(id));
  if (!isShown) throw new Refusal('notFound');
  const photo = await readPhoto(
    ledger.catalog.owner.id,
    id,
    form.size === 'large' ? 'large' : 'small',
  );
  res.set('Cache-Control', 'public, max-age=86400').type('jpeg').send(photo);
}
