import { useNavigation } from '@react-navigation/native';
import { ownerTimeZone, PAYMENT_METHODS, stayTitle } from '@rentals/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';

import {
  AmountField,
  Card,
  DateField,
  Screen,
  SegmentedField,
  SelectField,
  SubmitButton,
  useSchemaForm,
} from '../../components/index.js';
import {
  paymentFrom,
  paymentValues,
  typedPaymentSchema,
} from '../../components/reservations/form/paymentValues.js';
import { RemoveButton } from '../../components/reservations/RemoveButton';
import { WithRecord } from '../../components/WithRecord';
import { useChanges } from '../../hooks/useChanges.js';
import { actions, useCatalog, useRecordsOf } from '../../store/index.js';

function PaymentForm({ stay, payment }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const timeZone = ownerTimeZone(useCatalog());
  const earlier = useRecordsOf('payments', stay.id);
  const [opened] = useState(payment);
  const changesIn = useChanges(payment);
  const [id] = useState(() => payment?.id ?? newId());
  const form = useSchemaForm({
    schema: typedPaymentSchema,
    defaultValues: paymentValues(stay, payment, { earlier, timeZone }),
  });
  const kinds = [
    { value: false, label: t('payment.payment') },
    { value: true, label: t('payment.refund') },
  ];
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: t(`method.${value}`) }));

  async function save(values) {
    const entry = paymentFrom(values, opened, timeZone);
    await actions.save('payments', { ...(payment ? changesIn(entry) : entry), id });
    navigation.goBack();
  }

  return (
    <Screen
      title={t(payment ? 'payment.edit' : 'action.pay')}
      subtitle={stayTitle(stay)}
      footer={<SubmitButton form={form} onSubmit={save} />}>
      <Card>
        <SegmentedField form={form} name="isRefund" label={t('payment.kind')} options={kinds} />
        <AmountField
          form={form}
          name="amount"
          label={t('payment.amount')}
          hint={
            !stay.priceMissing &&
            t('payment.soFar', { paid: stay.paidTotal, total: stay.grandTotal })
          }
          selectTextOnFocus
        />
        <SelectField form={form} name="method" label={t('payment.method')} options={methods} />
        <DateField form={form} name="paidOn" label={t('payment.date')} />
      </Card>
      {payment && (
        <RemoveButton
          form={form}
          type="payments"
          id={id}
          label={t('payment.remove')}
          message={t('payment.removeMessage')}
        />
      )}
    </Screen>
  );
}

export function PaymentScreen({ route }) {
  const { reservationId, id } = route.params;
  return (
    <WithRecord type="reservations" id={reservationId}>
      {(stay) => (
        <WithRecord type="payments" id={id}>
          {(payment) => <PaymentForm stay={stay} payment={payment} />}
        </WithRecord>
      )}
    </WithRecord>
  );
}
