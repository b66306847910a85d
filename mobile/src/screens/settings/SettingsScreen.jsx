import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconChip,
  ListRow,
  Row,
  RowCard,
  Screen,
  Stack,
  Text,
  useFormat,
} from '../../components/index.js';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { SignOutButton } from '../../components/sync/SignOutButton';
import { useOwner } from '../../store/index.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const owner = useOwner();
  const rate = format.percent(owner.accommodationTaxRate);

  return (
    <Screen overline={t('overline')} title={t('title')}>
      <Card variant="hero">
        <Row gap={12}>
          <IconChip name="home-account" tone="warm" />
          <Stack flex={1} gap={2}>
            <Text variant="heading" color="on-hero" numberOfLines={3}>
              {owner.businessName || t('business.unnamed')}
            </Text>
            <Text variant="caption" color="on-hero-soft" numberOfLines={1}>
              {owner.email}
            </Text>
          </Stack>
        </Row>
      </Card>
      <RowCard>
        <ListRow
          icon="briefcase-outline"
          tone="warm"
          title={t('business.title')}
          subtitle={[owner.taxId, owner.currency].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Business')}
        />
        <ListRow
          icon="receipt-text-outline"
          tone="warm"
          title={t('invoices')}
          subtitle={t('invoicesHint', { prefix: owner.invoicePrefix })}
          onPress={() => navigation.navigate('InvoiceSettings')}
        />
        <ListRow
          icon="percent-outline"
          tone="warm"
          title={t('tax.title')}
          subtitle={t(owner.pricesIncludeTax ? 'tax.inPrices' : 'tax.onTop', { rate })}
          onPress={() => navigation.navigate('TaxRates')}
        />
      </RowCard>
      <RowCard>
        <ListRow
          icon="shield-lock-outline"
          title={t('security')}
          subtitle={t(owner.twoFactor ? 'twoStepOn' : 'twoStepOff')}
          onPress={() => navigation.navigate('Security')}
        />
        <LanguageRow />
      </RowCard>
      <SignOutButton />
      <Text variant="caption" style={{ textAlign: 'center' }}>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
