import { useNavigation } from '@react-navigation/native';
import { isInvoiceable } from '@rentals/engine/invoices/draft.js';
import { useTranslation } from 'react-i18next';

import { printDocument, shareDocument } from '../../services/documents';
import { useIsComplete, useRecord, useRecordsOf } from '../../store/index.js';
import { invoiceActions } from '../../store/invoicesActions.js';
import { EmptyState, ListRow, LoadingState, Row, RowCard, Screen, useAction } from '../index.js';
import { InvoiceNotice } from './InvoiceNotice';
import { InvoicePaper } from './InvoicePaper';
import { InvoiceRow } from './InvoiceRow';
import { OnlineButton } from './OnlineButton';
import { StandingPill } from './StandingPill';
import { useUndoing } from './useUndoing.js';

function PdfButtons({ invoice }) {
  const { t } = useTranslation('invoices');
  const withPdf = (send) => async () => send(await invoiceActions.loadPdf(invoice));
  return (
    <Row gap={8} alignItems="flex-start">
      <OnlineButton
        variant="outline"
        icon="printer-outline"
        explain={false}
        label={t('print')}
        onPress={withPdf(printDocument)}
      />
      <OnlineButton grow icon="share-variant" label={t('share')} onPress={withPdf(shareDocument)} />
    </Row>
  );
}

function NextSteps({ invoice, reservation }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { correct, credit } = useUndoing(invoice);
  const crediting = useAction(credit);
  const isCurrent = reservation.invoiceId === invoice.id;
  const related = useRecordsOf('invoices', reservation.id).filter(
    ({ id, credits, replaces }) =>
      (credits ?? replaces)?.id === invoice.id || id === (invoice.credits ?? invoice.replaces)?.id,
  );
  return (
    <RowCard>
      {related.map((other) => (
        <InvoiceRow key={other.id} invoice={other} />
      ))}
      <ListRow
        icon="calendar-account-outline"
        title={t('openStay')}
        onPress={() =>
          navigation.navigate('ReservationDetail', { id: reservation.id }, { pop: true })
        }
      />
      {isCurrent && isInvoiceable(reservation) && (
        <ListRow
          icon="file-replace-outline"
          title={t('correct')}
          subtitle={t('correctHint')}
          onPress={correct}
        />
      )}
      {isCurrent && (
        <ListRow
          icon="file-undo-outline"
          tone="bad"
          title={t('credit.issue')}
          subtitle={t('credit.hint')}
          onPress={() => crediting.run()}
        />
      )}
    </RowCard>
  );
}

/** The screen of an issued invoice or credit note, which can be sent on but not changed. */
export function IssuedInvoice({ id }) {
  const { t } = useTranslation('invoices');
  const invoice = useRecord('invoices', id);
  const reservation = useRecord('reservations', invoice?.reservationId);
  const isComplete = useIsComplete();
  if (!invoice || !reservation) {
    return (
      <Screen title={t('kind.invoice')}>
        {isComplete ? (
          <EmptyState
            icon="file-search-outline"
            title={t('absent.title')}
            message={t('absent.message')}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`kind.${invoice.kind}`)}
      subtitle={t('readOnly')}
      footer={<PdfButtons invoice={invoice} />}>
      {reservation.invoiceId === id && (
        <InvoiceNotice invoice={invoice} reservation={reservation} />
      )}
      <InvoicePaper
        invoice={invoice}
        trailing={invoice.kind === 'invoice' && <StandingPill invoice={invoice} />}
      />
      <NextSteps invoice={invoice} reservation={reservation} />
    </Screen>
  );
}
