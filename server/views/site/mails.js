import { findById, fullName, propertyOf } from '#engine';
import { siteTitle, wordingFor } from './wording.js';

const lines = (...parts) => parts.filter(Boolean).join('\n');
const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');

const describeStay = (words, catalog, stay) =>
  lines(
    findById(catalog.units, stay.unitId).name,
    `${words.dates(stay)} (${words.nights(stay)})`,
    words.party(stay),
    `${words.t('stay.total')}: ${words.format.money(stay.grandTotal)}`,
  );

/**
 * Tells a guest that a request is `pending`, `confirmed`, `cancelled` or `lapsed`. Anyone can have
 * this sent to any address, so it repeats nothing that was typed into the form.
 */
export function guestMail(outcome, { catalog, website, stay }) {
  const words = wordingFor(website.language, catalog);
  const host = siteTitle(website, catalog);
  const stands = outcome === 'pending' || outcome === 'confirmed';
  return {
    to: stay.leadGuest.email,
    replyTo: catalog.owner.email,
    subject: `${host}: ${words.t(`request.${outcome}.title`)}`,
    text: paragraphs(
      words.t(`request.${outcome}.text`),
      describeStay(words, catalog, stay),
      stands &&
        lines(
          propertyOf(catalog, stay.unitId).addressText,
          words.times(stay),
          words.cancellation(stay),
        ),
      stands && website.terms,
      lines(host, website.contact),
    ),
  };
}

export function ownerMail({ catalog, stay }) {
  const words = wordingFor(catalog.owner.language, catalog);
  const { email, phone } = stay.leadGuest;
  return {
    to: catalog.owner.email,
    replyTo: email,
    subject: `${words.t('mail.request.subject')}: ${words.dates(stay)}`,
    text: paragraphs(
      words.t('mail.request.text'),
      describeStay(words, catalog, stay),
      lines(fullName(stay.leadGuest), email, phone),
      stay.notes && lines(words.t('mail.request.notes'), stay.notes),
    ),
  };
}
