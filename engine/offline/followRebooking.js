import { guestIdIn } from '../operations/rebook.js';

/** The copy of a guest on the stay that took over theirs, or the guest where there is none. */
async function currentGuestId(ledger, id) {
  const guest = await ledger.get('guests', id);
  const stay = guest && (await ledger.get('reservations', guest.reservationId));
  if (!stay?.rebookedAs) return id;
  const copyId = guestIdIn(await ledger.get('reservations', stay.rebookedAs), guest);
  return (await ledger.get('guests', copyId)) ? currentGuestId(ledger, copyId) : id;
}

/**
 * A queued change to a guest, aimed at where that guest is now: the stay may have been rebooked while
 * the device was offline. A payment keeps its id when it moves; a guest does not.
 */
export async function followRebooking(ledger, change) {
  const { type, action, recordId, live } = change;
  if (live || type !== 'guests' || action === 'create') return change;
  return { ...change, recordId: await currentGuestId(ledger, recordId) };
}
