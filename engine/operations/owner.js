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
  const hasAny = async (type, filter) => (await ledger.find(type, filter, { limit: 1 })).length > 0;
  if (
    owner.currency !== saved.currency &&
    (await hasAny('reservations', { priceMissing: false }))
  ) {
    throw new Refusal('currencyFixed', { field: 'currency' });
  }
  if (owner.nextInvoiceNo !== saved.nextInvoiceNo && (await hasAny('invoices'))) {
    throw new Refusal('numberingFixed', { field: 'nextInvoiceNo' });
  }
  return ledger.put('owner', owner);
}
