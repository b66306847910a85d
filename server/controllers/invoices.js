import { fileNameOf } from '#engine/invoices/present.js';
import { correct, credit, issue, pdfOf, registerOf } from '../services/invoices.js';
import { idOf } from './records.js';

export async function postInvoice(req, res) {
  res.json(await issue(req.caller, req.body));
}

export async function postCredit(req, res) {
  res.json(await credit(req.caller, idOf(req), req.body));
}

export async function postCorrection(req, res) {
  res.json(await correct(req.caller, idOf(req), req.body));
}

export async function getPdf(req, res) {
  const { invoice, bytes } = await pdfOf(req.account, idOf(req));
  res.attachment(fileNameOf(invoice)).send(bytes);
}

export async function getRegister(req, res) {
  const { from, to, csv } = await registerOf(req.account, req.query);
  res.attachment(`invoices-${from}-${to}.csv`).send(csv);
}
