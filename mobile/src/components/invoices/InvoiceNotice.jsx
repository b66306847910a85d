import { awaitsCreditNote, isOutdated } from '@rentals/engine/invoices/standing.js';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../index.js';
import { OnlineButton } from './OnlineButton';
import { useUndoing } from './useUndoing.js';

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
