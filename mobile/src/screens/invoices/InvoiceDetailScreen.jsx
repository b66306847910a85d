import { IssuedInvoice } from '../../components/invoices/IssuedInvoice';

export function InvoiceDetailScreen({ route }) {
  return <IssuedInvoice id={route.params.id} />;
}
