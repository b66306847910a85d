import { ownerTimeZone } from '../catalog.js';
import { dateIn, daysBetween } from '../dates.js';

// The owner holds the counter: `nextInvoiceNo`, and from the first issue on `invoiceCounter`, with
// the last issue's time and each year's next number.

/** No two time zones' dates are further apart than this. */
const CLOCK_SLACK_DAYS = 2;

export const hasIssued = (owner) => Boolean(owner.invoiceCounter);

const formatNumber = (prefix, year, sequence) =>
  `${prefix}-${year}-${String(sequence).padStart(5, '0')}`;

/**
 * A request that read the clock just before midnight may get its turn after one from the new year.
 * It then takes that one's date, so dates never run against numbers. A last issue far in the future
 * came from a wrong clock, and must not drag every later invoice along.
 */
function issueTime(catalog, now) {
  const own = { issuedAt: now, issueDate: dateIn(ownerTimeZone(catalog), now) };
  const last = catalog.owner.invoiceCounter?.last;
  if (!last || daysBetween(own.issueDate, last.issueDate) > CLOCK_SLACK_DAYS) return own;
  const later = (field) => (own[field] > last[field] ? own[field] : last[field]);
  return { issuedAt: later('issuedAt'), issueDate: later('issueDate') };
}

function nextSequence(owner, year) {
  if (!hasIssued(owner)) return owner.nextInvoiceNo;
  const inYear = owner.invoiceCounter.nextByYear[year] ?? 1;
  return owner.yearlyRestart ? inYear : Math.max(inYear, owner.nextInvoiceNo);
}

/** The number and date that a document issued now would get. Asking uses nothing up. */
export function nextNumber(catalog, now) {
  const time = issueTime(catalog, now);
  const year = Number(time.issueDate.slice(0, 4));
  const sequence = nextSequence(catalog.owner, year);
  const number = formatNumber(catalog.owner.invoicePrefix, year, sequence);
  return { number, year, sequence, ...time };
}

/** The owner's counter fields once a number is used. */
export const counterAfter = (owner, { year, sequence, issuedAt, issueDate }) => ({
  nextInvoiceNo: sequence + 1,
  invoiceCounter: {
    last: issuedAt ? { issuedAt, issueDate } : null,
    nextByYear: { ...owner.invoiceCounter?.nextByYear, [year]: sequence + 1 },
  },
});

/**
 * The owner's fields to set so that numbering goes on after a number issued since a backup: none if
 * the counter is past it already, and null if it is not an invoice number.
 */
export function ownerAfterNumber(owner, number) {
  const parts = /-(\d{4})-(\d{5,7})$/.exec(number.trim());
  if (!parts) return null;
  const [year, sequence] = parts.slice(1).map(Number);
  return nextSequence(owner, year) > sequence ? {} : counterAfter(owner, { year, sequence });
}

/** The catalog as it will be one number on: a correction's credit note takes its number first. */
export function oneNumberOn(catalog, now) {
  const { owner } = catalog;
  return { ...catalog, owner: { ...owner, ...counterAfter(owner, nextNumber(catalog, now)) } };
}
