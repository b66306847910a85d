import { hasIssued } from '../invoices/numbering.js';
import { printProblem } from '../invoices/printable.js';
import { Refusal } from '../refusal.js';
import { ownerSchema } from '../schemas/catalog.js';
import { parse, parseOver } from '../schemas/parse.js';

export const newOwner = ({ id, email }) => ({
  id,
  email,
  twoFactor: false,
  ...parse(ownerSchema, {}),
});

export async function saveOwner(ledger, input) {
  const saved = ledger.catalog.owner;
  const owner = { ...saved, ...parseOver(ownerSchema, saved, input) };
  if (owner.currency !== saved.currency) {
    const priced = await ledger.find('reservations', { priceMissing: false }, { limit: 1 });
    if (priced.length > 0 || hasIssued(saved)) {
      throw new Refusal('currencyFixed', { field: 'currency' });
    }
  }
  if (owner.nextInvoiceNo !== saved.nextInvoiceNo && hasIssued(saved)) {
    throw new Refusal('numberingFixed', { field: 'nextInvoiceNo' });
  }
  // Checked here and not at issue, because a cancellation's credit note must always go through.
  const unprintable = printProblem('sellerUnprintable', 'invoicePrefix', owner.invoicePrefix);
  if (unprintable) throw Refusal.of([unprintable]);
  return ledger.put('owner', owner);
}
