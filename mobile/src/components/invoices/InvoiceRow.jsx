import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Tappable, Text, useFormat } from '../index.js';
import { StandingPill } from './StandingPill';

export function InvoiceRow({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Tappable
      accessibilityHint={t('open')}
      onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}>
      <Stack gap={4} paddingVertical={12} paddingHorizontal={16}>
        <Row gap={12} justifyContent="space-between" flexWrap="wrap" rowGap={0}>
          <Text variant="strong">{invoice.number}</Text>
          <Text variant="strong">{format.money(invoice.total, invoice.currency)}</Text>
        </Row>
        <Row gap={12}>
          <Text variant="caption" numberOfLines={1} style={{ flex: 1 }}>
            {`${format.date(invoice.issueDate, 'short')} · ${invoice.buyer.name}`}
          </Text>
          <StandingPill invoice={invoice} />
        </Row>
      </Stack>
    </Tappable>
  );
}
