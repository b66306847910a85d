import { useNavigation } from '@react-navigation/native';
import { isInvoiceable } from '@rentals/engine/invoices/draft.js';
import { inIssueOrder } from '@rentals/engine/invoices/standing.js';
import { useTranslation } from 'react-i18next';

import { useRecordsOf } from '../../store/index.js';
import { ListRow, RowCard, Section } from '../index.js';
import { InvoiceRow } from './InvoiceRow';

/** A stay's invoices and credit notes, and the way to the preview of its next invoice. */
export function StayInvoices({ reservation }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const documents = [...useRecordsOf('invoices', reservation.id)].sort(inIssueOrder);
  const canIssue = isInvoiceable(reservation) && !reservation.invoiceId;
  if (documents.length === 0 && !canIssue) return null;

  return (
    <Section title={t('section')}>
      <RowCard>
        {documents.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
        {canIssue && (
          <ListRow
            icon="file-eye-outline"
            title={t('preview.title')}
            subtitle={t('preview.hint')}
            onPress={() => navigation.navigate('InvoicePreview', { reservationId: reservation.id })}
          />
        )}
      </RowCard>
    </Section>
  );
}
