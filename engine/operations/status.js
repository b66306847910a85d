import { todayAt } from '../catalog.js';
import { creditInvoice } from '../invoices/issue.js';
import { awaitsCreditNote } from '../invoices/standing.js';
import { Refusal } from '../refusal.js';
import { parse } from '../schemas/parse.js';
import { statusChangeSchema } from '../schemas/stays.js';
import { whyNotMove } from '../status.js';
import { BY_OWNER, logEvent } from './history.js';
import { requireRecord } from './lookUp.js';
import { storeReservation } from './storeReservation.js';

async function checkArrival(ledger, reservation, skipDocument) {
  if (reservation.adults === null) throw new Refusal('partySizeNeeded', { field: 'adults' });
  const lead = await ledger.get('guests', reservation.leadGuestId);
  if (lead?.docNumber) return;
  if (!skipDocument) throw new Refusal('documentNeeded');
  logEvent(ledger, reservation.id, 'documentSkipped');
}

async function move(ledger, saved, { status, skipDocument }, options) {
  const problem = whyNotMove(saved, status, todayAt(ledger.catalog, saved.unitId, ledger.now));
  if (problem) throw Refusal.of([problem]);
  if (status === 'checkedIn') await checkArrival(ledger, saved, skipDocument);
  return storeReservation(ledger, saved, { ...saved, status }, options);
}

/**
 * Moves a reservation to a status. Asking for the one that it has is a safe repeat.
 *
 * The owner's cancellation also credits the stay's invoice. After anyone else's, or with
 * `creditNote: 'later'`, the credit note waits until the owner confirms by cancelling again.
 */
export async function changeStatus(ledger, id, input, options = {}) {
  const saved = await requireRecord(ledger, 'reservations', id);
  const change = parse(statusChangeSchema, input);
  const moved = change.status === saved.status ? saved : await move(ledger, saved, change, options);

  const { by = BY_OWNER, creditNote } = options;
  const confirmsCredit =
    moved.status === 'cancelled' && by.kind === 'owner' && creditNote !== 'later';
  if (!confirmsCredit || !awaitsCreditNote(moved)) return moved;
  await creditInvoice(ledger, moved.invoiceId);
  return ledger.get('reservations', id);
}
