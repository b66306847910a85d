import { isSame } from '../operations/lookUp.js';
import { subtractAmounts, toCents } from '../money.js';
import { holdsNights } from '../status.js';

/** Whether a stay's price or dates are no longer those on its invoice. Payments change neither. */
export const isOutdated = (invoice, reservation) =>
  holdsNights(reservation) &&
  !isSame(
    [invoice.total, invoice.vat, invoice.stay.checkIn, invoice.stay.checkOut],
    [reservation.grandTotal, reservation.price.vat, reservation.checkIn, reservation.checkOut],
  );

/**
 * A stay that a channel or an offline device cancelled keeps its invoice until the owner confirms.
 * So does a rebooked no-show, whose nights would otherwise be billed twice.
 */
export const awaitsCreditNote = ({ status, rebookedAs, invoiceId }) =>
  (status === 'cancelled' || Boolean(rebookedAs)) && Boolean(invoiceId);

/**
 * Where a document stands today: `creditNote`, `credited`, `paid` or `due`, and for `due` how much.
 * The document never changes, so this comes from its reservation.
 */
export function standingOf(document, reservation) {
  if (document.kind === 'creditNote') return { state: 'creditNote' };
  if (reservation.invoiceId !== document.id) return { state: 'credited' };
  const due = subtractAmounts(document.total, reservation.paidTotal);
  return toCents(due) > 0n ? { state: 'due', due } : { state: 'paid' };
}

export const inIssueOrder = (a, b) => a.year - b.year || a.sequence - b.sequence;
