import { ownerSchema } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { TouristTaxRow } from '../../components/catalog/TouristTaxRow';
import {
  Card,
  ListRow,
  PercentField,
  RowCard,
  Screen,
  Section,
  SubmitButton,
  SwitchField,
} from '../../components/index.js';
import { useOwnerForm } from '../../components/settings/useOwnerForm.js';
import { useCatalog } from '../../store/index.js';

export function TaxRatesScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { owner, properties } = useCatalog();
  const { form, onSubmit } = useOwnerForm(ownerSchema, {
    accommodationTaxRate: String(owner.accommodationTaxRate),
    pricesIncludeTax: owner.pricesIncludeTax,
  });

  return (
    <Screen
      overline={t('title')}
      title={t('tax.title')}
      footer={<SubmitButton form={form} onSubmit={onSubmit} />}>
      <Card>
        <PercentField
          form={form}
          name="accommodationTaxRate"
          label={t('tax.nights')}
          hint={t('tax.nightsHint')}
        />
        <SwitchField
          form={form}
          name="pricesIncludeTax"
          label={t('tax.included')}
          hint={t('tax.includedHint')}
        />
      </Card>
      <Section title={t('tax.others')}>
        <RowCard>
          <ListRow
            icon="basket-outline"
            tone="warm"
            title={t('tax.extras')}
            subtitle={t('tax.extrasHint')}
            onPress={() => navigation.navigate('Extras')}
          />
          {properties.map((property) => (
            <TouristTaxRow key={property.id} property={property} named />
          ))}
        </RowCard>
      </Section>
    </Screen>
  );
}
