import { InvoiceDraft } from '../../components/invoices/InvoiceDraft';
import { IssuedInvoice } from '../../components/invoices/IssuedInvoice';
import { useRecord } from '../../store/index.js';

/** The preview turns into the invoice once there is one, whichever device issued it. */
export function InvoicePreviewScreen({ route }) {
  const { reservationId, correctId } = route.params;
  const reservation = useRecord('reservations', reservationId);
  const current = useRecord('invoices', reservation?.invoiceId);
  if (!reservation || (reservation.invoiceId && current?.id !== correctId)) {
    return <IssuedInvoice id={reservation?.invoiceId} />;
  }
  return <InvoiceDraft reservation={reservation} corrected={current} />;
}
