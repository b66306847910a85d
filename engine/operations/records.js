import { Refusal } from '../refusal.js';
import { removeBlock, saveBlock } from './blocks.js';
import { catalogOperations } from './catalog.js';
import { removeGuest, saveGuest } from './guests.js';
import { requireRecord } from './lookUp.js';
import { saveOwner } from './owner.js';
import { removePayment, savePayment } from './payments.js';
import { saveReservation } from './reservations.js';

const OPERATIONS = {
  ...catalogOperations,
  owner: { save: saveOwner },
  blocks: { save: saveBlock, remove: removeBlock },
  reservations: { save: saveReservation },
  guests: { save: saveGuest, remove: removeGuest },
  payments: { save: savePayment, remove: removePayment },
  alerts: { remove: (ledger, { id }) => ledger.remove('alerts', id) },
};

/** Creates a record, or updates the given fields of the one with the input's id. */
export async function saveRecord(ledger, type, input, options) {
  if (!OPERATIONS[type]?.save) throw new Refusal('notFound');
  return OPERATIONS[type].save(ledger, input, options);
}

export async function removeRecord(ledger, type, id) {
  const record = await requireRecord(ledger, type, id);
  if (!OPERATIONS[type]?.remove) throw new Refusal('cannotDelete');
  await OPERATIONS[type].remove(ledger, record);
}
