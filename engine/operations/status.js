import { todayAt } from '../catalog.js';
import { Refusal } from '../refusal.js';
import { parse } from '../schemas/parse.js';
import { statusChangeSchema } from '../schemas/stays.js';
import { whyNotMove } from '../status.js';
import { logEvent } from './history.js';
import { requireRecord } from './lookUp.js';
import { storeReservation } from './storeReservation.js';

async function checkArrival(ledger, reservation, skipDocument) {
  if (reservation.adults === null) throw new Refusal('partySizeNeeded', { field: 'adults' });
  const lead = await ledger.get('guests', reservation.leadGuestId);
  if (lead?.docNumber) return;
  if (!skipDocument) throw new Refusal('documentNeeded');
  logEvent(ledger, reservation.id, 'documentSkipped');
}

/** Moves a reservation to a status. Asking for the one that it has is a safe repeat. */
export async function changeStatus(ledger, id, input, options = {}) {
  const saved = await requireRecord(ledger, 'reservations', id);
  const { status, skipDocument } = parse(statusChangeSchema, input);
  if (status === saved.status) return saved;

  const problem = whyNotMove(saved, status, todayAt(ledger.catalog, saved.unitId, ledger.now));
  if (problem) throw Refusal.of([problem]);
  if (status === 'checkedIn') await checkArrival(ledger, saved, skipDocument);
  return storeReservation(ledger, saved, { ...saved, status }, options);
}
