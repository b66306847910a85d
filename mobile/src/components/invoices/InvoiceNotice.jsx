import { useNavigation } from '@react-navigation/native';
import { awaitsCreditNote, isOutdated } from '@rentals/engine/invoices/standing.js';
import { useTranslation } from 'react-i18next';

import { invoiceActions } from '../../store/invoicesActions.js';
import { Button, confirm, Notice } from '../index.js';
import { OnlineButton } from './OnlineButton';

/** The two ways to undo an invoice. Neither uses a number before the owner has seen what it does. */
export function useUndoing(invoice) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  return {
    correct: () =>
      navigation.navigate('InvoicePreview', {
        reservationId: invoice.reservationId,
        correctId: invoice.id,
      }),
    async credit() {
      const agreed = await confirm({
        title: t('credit.title', { number: invoice.number }),
        message: t('credit.message', { total: invoice.total }),
        confirmLabel: t('credit.yes'),
        destructive: true,
      });
      if (agreed)
        navigation.push('InvoiceDetail', { id: (await invoiceActions.credit(invoice.id)).id });
    },
  };
}

/** Says when a stay's current invoice no longer fits it, and offers the remedy. */
export function InvoiceNotice({ invoice, reservation }) {
  const { t } = useTranslation('invoices');
  const { correct, credit } = useUndoing(invoice);
  const { number, total } = invoice;
  if (awaitsCreditNote(reservation)) {
    return (
      <Notice tone="caution" title={t('waiting.title')} message={t('waiting.message', { number })}>
        <OnlineButton compact variant="outline" label={t('credit.issue')} onPress={credit} />
      </Notice>
    );
  }
  if (!isOutdated(invoice, reservation)) return null;
  const now = reservation.grandTotal;
  const message =
    now && now !== total
      ? t('outdated.price', { number, total, now })
      : t('outdated.details', { number });
  return (
    <Notice tone="caution" title={t('outdated.title')} message={message}>
      <Button compact variant="outline" label={t('correct')} onPress={correct} />
    </Notice>
  );
}
