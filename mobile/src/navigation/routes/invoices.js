import { InvoiceDetailScreen } from '../../screens/invoices/InvoiceDetailScreen';
import { InvoicePreviewScreen } from '../../screens/invoices/InvoicePreviewScreen';
import { InvoiceSettingsScreen } from '../../screens/invoices/InvoiceSettingsScreen';

export const invoicesRoutes = {
  InvoicePreview: { screen: InvoicePreviewScreen, path: 'invoice-preview/:reservationId' },
  InvoiceDetail: { screen: InvoiceDetailScreen, path: 'invoice/:id' },
  InvoiceSettings: { screen: InvoiceSettingsScreen, path: 'invoice-settings' },
};
