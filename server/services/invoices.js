import { parse } from '#engine';
import { correctInvoice, creditInvoice, issueInvoice } from '#engine/invoices/issue.js';
import { periodSchema } from '#engine/invoices/schemas.js';
import { inIssueOrder } from '#engine/invoices/standing.js';
import { InvoicePdf } from '../models/InvoicePdf.js';
import { Record } from '../models/Record.js';
import { registerCsv } from '../views/invoiceRegister.js';
import { readRecord } from './records.js';
import { writeAs } from './writePath.js';

export const issue = (caller, input) => writeAs(caller, (ledger) => issueInvoice(ledger, input));

export const credit = (caller, id, input) =>
  writeAs(caller, (ledger) => creditInvoice(ledger, id, input));

export const correct = (caller, id, input) =>
  writeAs(caller, (ledger) => correctInvoice(ledger, id, input));

/** Of two requests that draw at once, the first to store wins and both answer with its bytes. */
async function drawAndKeep(ownerId, invoice) {
  // Loaded at first use, so that the fonts do not hold up the server's start.
  const { drawInvoice } = await import('../views/invoice/index.js');
  const drawn = { $setOnInsert: { ownerId, bytes: await drawInvoice(invoice) } };
  return InvoicePdf.findOneAndUpdate({ _id: invoice.id }, drawn, {
    upsert: true,
    returnDocument: 'after',
  }).lean();
}

/**
 * An invoice and its PDF, which is drawn when it is first asked for. Issuing never waits for the
 * drawing, so a failure here costs no number and the next request tries again.
 */
export async function pdfOf(account, id) {
  const [invoice, stored] = await Promise.all([
    readRecord(account, 'invoices', id),
    InvoicePdf.findOne({ _id: id, ownerId: account._id }).lean(),
  ]);
  const { bytes } = stored ?? (await drawAndKeep(account._id, invoice));
  return { invoice, bytes: bytes.buffer };
}

/** The documents issued in a period, as CSV in the owner's language. */
export async function registerOf(account, query) {
  const { from, to } = parse(periodSchema, query);
  const { language } = await readRecord(account, 'owner', account._id);
  const filter = {
    ownerId: account._id,
    recordType: 'invoices',
    issueDate: { $gte: from, $lte: to },
  };
  const projection = { lines: 0, seller: 0, footer: 0 };
  const documents = await Record.collection.find(filter, { projection }).toArray();
  return { from, to, csv: registerCsv(documents.sort(inIssueOrder), language) };
}
