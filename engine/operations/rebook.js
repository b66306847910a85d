import { ZERO } from '../money.js';
import { Refusal } from '../refusal.js';
import { holdsNights } from '../status.js';
import { logEvent } from './history.js';
import { derivedId, identify, requireRecord } from './lookUp.js';
import { parseReservation, priceReservation, requireNewStatus } from './reservations.js';
import { storeReservation } from './storeReservation.js';

/** The id of a closed stay's guest on its successor. */
export const guestIdIn = (successor, guest) =>
  guest.isLead ? successor.leadGuestId : derivedId(successor.id, guest.id);

/**
 * Hands a closed stay's payments to its successor, and copies its guests there. The closed stay
 * keeps its own guests, so that its record and any invoice still name them.
 */
export async function handOver(ledger, closed, successor, { by } = {}) {
  for (const guest of await ledger.find('guests', { reservationId: closed.id })) {
    const copy = {
      ...guest,
      ...(guest.isLead && successor.leadGuest),
      id: guestIdIn(successor, guest),
    };
    ledger.put('guests', { ...copy, reservationId: successor.id });
  }
  for (const payment of await ledger.find('payments', { reservationId: closed.id })) {
    ledger.put('payments', { ...payment, reservationId: successor.id });
  }
  ledger.put('reservations', { ...closed, paidTotal: ZERO, rebookedAs: successor.id });
  logEvent(ledger, closed.id, 'rebooked', { by, params: { reservationId: successor.id } });
  return ledger.put('reservations', {
    ...successor,
    paidTotal: closed.paidTotal,
    rebookedFrom: closed.id,
  });
}

/**
 * Makes a new reservation that takes over a cancelled or no-show stay's guests, price and payments.
 * `input` holds the new one's id and whatever should differ, such as its dates.
 */
export async function rebook(ledger, closedId, input, { promised, ...options } = {}) {
  const closed = await requireRecord(ledger, 'reservations', closedId);
  const { id, saved } = await identify(ledger, 'reservations', input);
  if (saved && closed.rebookedAs === id) return saved;
  if (saved || holdsNights(closed)) throw new Refusal('cannotRebook');
  if (closed.rebookedAs) throw new Refusal('alreadyRebooked');

  const { status, ...stay } = parseReservation({ ...closed, status: 'confirmed' }, input);
  requireNewStatus(status);
  const { leadGuestId, createdAt, editedAt, ...inherited } = closed;
  // Without its reference, a channel that has cancelled the old stay leaves the new one alone.
  const fresh = { id, status, externalRef: null, invoiceId: null, conflict: false };
  const record = { ...inherited, ...priceReservation(ledger, stay, closed, promised), ...fresh };
  return handOver(ledger, closed, await storeReservation(ledger, null, record, options), options);
}
