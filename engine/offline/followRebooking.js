import { currentReservation, guestIdIn } from '../operations/rebook.js';

/** The copy of a guest on the stay that took over theirs, or the guest where there is none. */
async function currentGuestId(ledger, id) {
  const guest = await ledger.get('guests', id);
  const stay = guest && (await ledger.get('reservations', guest.reservationId));
  if (!stay?.rebookedAs) return id;
  const copyId = guestIdIn(await ledger.get('reservations', stay.rebookedAs), guest);
  return (await ledger.get('guests', copyId)) ? currentGuestId(ledger, copyId) : id;
}

/**
 * A queued change to a stay's guests or payments, aimed at where these are now: the stay may have
 * been rebooked while the device was offline. A payment keeps its id when it moves; a guest does not.
 */
export async function followRebooking(ledger, change) {
  const { type, action, recordId, fields, live } = change;
  if (live || type === 'reservations') return change;
  if (action !== 'create') {
    return type === 'guests'
      ? { ...change, recordId: await currentGuestId(ledger, recordId) }
      : change;
  }
  const { reservationId } = fields;
  const stay =
    typeof reservationId === 'string' && (await currentReservation(ledger, reservationId));
  return stay ? { ...change, fields: { ...fields, reservationId: stay.id } } : change;
}
