import { awaitsCreditNote } from './invoices/standing.js';
import { holdsNights } from './status.js';

const hasLeft = ({ status, checkOut }, today) =>
  status === 'checkedOut' || (status !== 'pending' && checkOut < today);

/** Why a stay needs the owner, most urgent first. */
const REASONS = {
  conflict: (stay, today) => stay.conflict && stay.checkOut > today,
  request: ({ status, source }) =>
    status === 'pending' && (source === 'website' || source === 'engine'),
  creditNote: awaitsCreditNote,
  priceMissing: (stay) => holdsNights(stay) && stay.priceMissing,
  notInvoiced: (stay, today) => holdsNights(stay) && hasLeft(stay, today) && !stay.invoiceId,
  notCheckedOut: (stay, today) => stay.status === 'checkedIn' && stay.checkOut < today,
};

const KINDS = Object.keys(REASONS);

export const byArrival = (a, b) => (a.checkIn + a.id < b.checkIn + b.id ? -1 : 1);

/**
 * The stays that need the owner, as `[{kind, stays}]` with the most urgent kind first. A stay is
 * listed once, for its most urgent reason. `todayOf(unitId)` gives the date where a unit stands.
 */
export function staysNeedingAttention(reservations, todayOf) {
  const byKind = new Map(KINDS.map((kind) => [kind, []]));
  for (const stay of reservations) {
    const today = todayOf(stay.unitId);
    byKind.get(KINDS.find((kind) => REASONS[kind](stay, today)))?.push(stay);
  }
  return [...byKind]
    .filter(([, stays]) => stays.length > 0)
    .map(([kind, stays]) => ({ kind, stays: stays.sort(byArrival) }));
}
