import { obstaclesTo } from '../overlap.js';
import { holdsNights } from '../status.js';
import { logEvent } from './history.js';

export const rangeOf = ({ unitId, checkIn, checkOut }) => ({ unitId, checkIn, checkOut });

export const isObstructed = async (ledger, stay) =>
  holdsNights(stay) && obstaclesTo(stay, await ledger.occupants(rangeOf(stay))).length > 0;

/** After nights are given back, clears `conflict` on the stays there that now overlap nothing. */
export async function clearEndedConflicts(ledger, freed) {
  const { reservations } = await ledger.occupants(rangeOf(freed));
  for (const reservation of reservations.filter((each) => each.conflict)) {
    if (await isObstructed(ledger, reservation)) continue;
    ledger.put('reservations', { ...reservation, conflict: false });
    const changes = [{ field: 'conflict', from: true, to: false }];
    logEvent(ledger, reservation.id, 'changed', { by: { kind: 'system' }, changes });
  }
}
