import { useTranslation } from 'react-i18next';

import { PropertyCard } from '../../components/catalog/PropertyCard';
import { IconButton, ListRow, RowCard, Screen, Section, Stack } from '../../components/index.js';
import { useCatalog } from '../../store/index.js';

export function PropertiesScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const { properties, units, ratePlans, promotions, extras } = useCatalog();

  function inUse(records, whenNone) {
    const count = records.filter((record) => record.active).length;
    return count > 0 ? t('switchedOn', { count }) : whenNone;
  }

  return (
    <Screen
      overline={t('overline')}
      title={t('common:tabs.Properties')}
      actions={
        <IconButton
          variant="main"
          icon="plus"
          label={t('property.add')}
          onPress={() => navigation.navigate('PropertyForm')}
        />
      }>
      <Stack gap={12}>
        {properties.map((property) => (
          <PropertyCard
            key={property.id}
            property={property}
            units={units.filter((unit) => unit.propertyId === property.id)}
            onPress={() => navigation.navigate('Property', { id: property.id })}
          />
        ))}
      </Stack>
      <Section title={t('prices')}>
        <RowCard>
          <ListRow
            icon="calendar-range"
            tone="warm"
            title={t('plan.title')}
            subtitle={inUse(ratePlans, t('plan.teaser'))}
            onPress={() => navigation.navigate('RatePlans')}
          />
          <ListRow
            icon="tag-outline"
            tone="warm"
            title={t('promotion.title')}
            subtitle={inUse(promotions, t('promotion.teaser'))}
            onPress={() => navigation.navigate('Promotions')}
          />
          <ListRow
            icon="basket-outline"
            tone="warm"
            title={t('extra.title')}
            subtitle={inUse(extras, t('extra.teaser'))}
            onPress={() => navigation.navigate('Extras')}
          />
        </RowCard>
      </Section>
      <Section title={t('selling')}>
        <RowCard>
          <ListRow
            icon="swap-horizontal"
            title={t('channels')}
            subtitle={t('channelsHint')}
            onPress={() => navigation.navigate('Channels')}
          />
          <ListRow
            icon="web"
            title={t('website')}
            subtitle={t('websiteHint')}
            onPress={() => navigation.navigate('Website')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
