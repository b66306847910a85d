import { useNavigation } from '@react-navigation/native';
import { Refusal } from '@rentals/engine';
import { draftInvoice, isInvoiceable } from '@rentals/engine/invoices/draft.js';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../store/index.js';
import { invoiceActions } from '../../store/invoicesActions.js';
import { OnlineButton } from './OnlineButton';
import { useSellerCheck } from './useSellerCheck';

/** One tap issues the invoice and opens it. Draws nothing for a stay that cannot have one now. */
export function IssueInvoiceButton({ reservation, ...look }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { hasSeller, sheet } = useSellerCheck(reservation.unitId);
  if (!isInvoiceable(reservation) || reservation.invoiceId) return null;

  async function issue() {
    const now = new Date().toISOString();
    const { invoice, problems } = draftInvoice(catalog, reservation, { now });
    if (!invoice) throw Refusal.of(problems);
    if (problems.some(({ field }) => field?.startsWith('buyer'))) {
      navigation.navigate('InvoicePreview', { reservationId: reservation.id });
    } else if (await hasSeller()) {
      const { id } = await invoiceActions.issue(reservation.id);
      navigation.navigate('InvoiceDetail', { id });
    }
  }

  return (
    <>
      <OnlineButton icon="receipt-text-outline" label={t('issue')} onPress={issue} {...look} />
      {sheet}
    </>
  );
}
