import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { invoiceActions } from '../../store/invoicesActions.js';
import { confirm } from '../index.js';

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
