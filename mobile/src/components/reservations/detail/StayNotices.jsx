import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../../store/index.js';
import { StayToBlock } from '../../channels/StayToBlock';
import { Button, Notice } from '../../index.js';
import { InvoiceNotice } from '../../invoices/InvoiceNotice';

/** What must be known about a stay before anything else, each with the way onward. */
export function StayNotices({ stay }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const invoice = useRecord('invoices', stay.invoiceId);
  return (
    <>
      {stay.conflict && (
        <Notice tone="bad" title={t('conflict.title')} message={t('conflict.message')}>
          <Button
            compact
            variant="outline"
            label={t('conflict.resolve')}
            onPress={() => navigation.navigate('Conflict', { id: stay.id })}
          />
        </Notice>
      )}
      {invoice && <InvoiceNotice invoice={invoice} reservation={stay} />}
      {stay.rebookedAs && (
        <Notice message={t('detail.rebooked')}>
          <Button
            compact
            variant="outline"
            label={t('detail.openRebooked')}
            onPress={() => navigation.push('ReservationDetail', { id: stay.rebookedAs })}
          />
        </Notice>
      )}
      {stay.notes ? <Notice tone="warm" icon="note-text-outline" message={stay.notes} /> : null}
      <StayToBlock stay={stay} />
    </>
  );
}
