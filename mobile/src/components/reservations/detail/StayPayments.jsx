import { useNavigation } from '@react-navigation/native';
import { balanceOf, holdsNights, negate, toCents, ZERO } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { useRecordsOf } from '../../../store/index.js';
import { Button, FactRow, ListRow, RowCard, Section, Stack, Text, useFormat } from '../../index.js';

const METHOD_ICONS = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  channel: 'web',
};

function Balance({ balance }) {
  const { t } = useTranslation('reservations');
  const { money } = useFormat();
  return toCents(balance) < 0n ? (
    <FactRow strong label={t('payment.overpaid')} value={money(negate(balance))} color="bad" />
  ) : (
    <FactRow
      strong
      label={t('payment.balance')}
      value={money(balance)}
      color={balance === ZERO ? 'good' : 'warm'}
    />
  );
}

export function StayPayments({ stay, offersPayment }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const navigation = useNavigation();
  const payments = [...useRecordsOf('payments', stay.id)];
  const open = (id) => navigation.navigate('Payment', { reservationId: stay.id, id });
  const balance = holdsNights(stay) ? balanceOf(stay) : null;
  payments.sort((a, b) => a.paidAt.localeCompare(b.paidAt));

  return (
    <Section title={t('detail.payments')}>
      <RowCard>
        {payments.map(({ id, amount, method, paidAt }) => {
          const isRefund = toCents(amount) < 0n;
          return (
            <ListRow
              key={id}
              icon={isRefund ? 'cash-refund' : METHOD_ICONS[method]}
              tone={isRefund ? 'bad' : 'good'}
              title={t(isRefund ? 'payment.refund' : 'payment.payment')}
              subtitle={`${t(`method.${method}`)} · ${format.instant(paidAt, 'date')}`}
              trailing={<Text variant="strong">{format.money(amount)}</Text>}
              onPress={() => open(id)}
            />
          );
        })}
        <Stack gap={8} padding={16} role="group" aria-label={t('payment.summary')}>
          <FactRow label={t('payment.paid')} value={format.money(stay.paidTotal)} />
          {balance !== null && <Balance balance={balance} />}
        </Stack>
      </RowCard>
      {offersPayment && (
        <Button variant="outline" icon="cash-plus" label={t('action.pay')} onPress={() => open()} />
      )}
    </Section>
  );
}
