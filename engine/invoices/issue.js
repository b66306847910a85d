import { logEvent } from '../operations/history.js';
import { requireRecord } from '../operations/lookUp.js';
import { Refusal } from '../refusal.js';
import { parse } from '../schemas/parse.js';
import { creditNoteFor, referenceTo } from './creditNote.js';
import { buyerToKeep, draftInvoice } from './draft.js';
import { counterAfter, nextNumber } from './numbering.js';
import { correctionSchema, creditSchema, issueSchema } from './schemas.js';

/** The document, the counter and the reservation's link are one write, so no number is skipped. */
async function enter(ledger, document, givenId) {
  if (givenId && (await ledger.get('invoices', givenId))) {
    throw new Refusal('invoiceIdTaken', { field: 'id' });
  }
  const id = givenId ?? ledger.newId();
  const { owner } = ledger.catalog;
  const reservation = await ledger.get('reservations', document.reservationId);
  const isInvoice = document.kind === 'invoice';

  ledger.put('owner', { ...owner, ...counterAfter(owner, document) });
  ledger.put('reservations', { ...reservation, invoiceId: isInvoice ? id : null });
  logEvent(ledger, reservation.id, isInvoice ? 'invoiceIssued' : 'creditNoteIssued', {
    params: { invoiceId: id, number: document.number, total: document.total },
  });
  return ledger.put('invoices', { ...document, id, pdfPath: `/api/invoices/${id}/pdf` });
}

async function issueFor(ledger, reservationId, { id, buyer, language }, replaces = null) {
  const reservation = await requireRecord(ledger, 'reservations', reservationId, 'reservationId');
  if (reservation.invoiceId) return ledger.get('invoices', reservation.invoiceId);
  const choices = { buyer, language, now: ledger.now };
  const { invoice, problems } = draftInvoice(ledger.catalog, reservation, choices);
  if (problems.length > 0) throw Refusal.of(problems);
  return enter(ledger, { ...invoice, replaces }, id);
}

/** Issues a reservation's invoice. A repeat gives the one that it has, and uses no number. */
export async function issueInvoice(ledger, input) {
  const { reservationId, ...choices } = parse(issueSchema, input);
  // A retry that comes after its invoice was credited must not issue another.
  const earlier = choices.id && (await ledger.get('invoices', choices.id));
  if (earlier?.kind === 'invoice' && earlier.reservationId === reservationId) return earlier;
  return issueFor(ledger, reservationId, choices);
}

async function requireInvoice(ledger, invoiceId) {
  const invoice = await requireRecord(ledger, 'invoices', invoiceId);
  if (invoice.kind !== 'invoice') throw new Refusal('creditNoteIsFinal');
  const related = await ledger.find('invoices', { reservationId: invoice.reservationId });
  return { invoice, related };
}

/** Credits an invoice in full. A repeat gives the credit note that it has. */
export async function creditInvoice(ledger, invoiceId, input = {}) {
  const { id } = parse(creditSchema, input);
  const { invoice, related } = await requireInvoice(ledger, invoiceId);
  const earlier = related.find(({ credits }) => credits?.id === invoice.id);
  if (earlier) return earlier;
  return enter(ledger, creditNoteFor(invoice, nextNumber(ledger.catalog, ledger.now)), id);
}

/**
 * Credits an invoice and issues the stay's invoice as it is now, to the same buyer and in the same
 * language unless the input names others. A repeat gives the invoice that replaced it.
 */
export async function correctInvoice(ledger, invoiceId, input = {}) {
  const { id, buyer, language } = parse(correctionSchema, input);
  const { invoice, related } = await requireInvoice(ledger, invoiceId);
  const earlier = related.find(({ replaces }) => replaces?.id === invoice.id);
  if (earlier) return earlier;

  await creditInvoice(ledger, invoice.id);
  const choices = {
    id,
    buyer: buyer ?? buyerToKeep(invoice),
    language: language ?? invoice.language,
  };
  return issueFor(ledger, invoice.reservationId, choices, referenceTo(invoice));
}
