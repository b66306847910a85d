import { useTranslation } from 'react-i18next';

import { withRecord } from '../../components/catalog/RecordEditor';
import { RecordList } from '../../components/catalog/RecordList';
import { line } from '../../components/catalog/summaries.js';
import { TouristTaxRow } from '../../components/catalog/TouristTaxRow';
import { UnitPhoto } from '../../components/catalog/UnitPhoto';
import { Hero, IconButton, Row, RowCard, Section, Stack, Text } from '../../components/index.js';
import { zoneName } from '../../i18n/places.js';
import { useCatalog } from '../../store/index.js';

const typeIcons = { room: 'bed-outline', apartment: 'sofa-outline', house: 'home-outline' };

function HeroFact({ label, value }) {
  return (
    <Stack flexGrow={1}>
      <Text variant="caption" color="on-hero-soft">
        {label}
      </Text>
      <Text variant="strong" color="on-hero">
        {value}
      </Text>
    </Stack>
  );
}

function PropertyDetail({ record: property, navigation }) {
  const { t } = useTranslation('catalog');
  const { units } = useCatalog();

  return (
    <RecordList
      title={t('property.title')}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('property.edit')}
          onPress={() => navigation.navigate('PropertyForm', { id: property.id })}
        />
      }
      header={
        <Stack gap={16}>
          <Hero title={property.name} subtitle={property.addressText}>
            <Row flexWrap="wrap" gap={12}>
              <HeroFact label={t('property.checkIn')} value={property.checkInTime} />
              <HeroFact label={t('property.checkOut')} value={property.checkOutTime} />
              <HeroFact
                label={t('settings:business.timezone')}
                value={zoneName(property.timezone)}
              />
            </Row>
          </Hero>
          <RowCard>
            <TouristTaxRow property={property} />
          </RowCard>
          <Section title={t('unit.title')} />
        </Stack>
      }
      records={units.filter((unit) => unit.propertyId === property.id)}
      rowOf={(unit) => ({
        leading: <UnitPhoto id={unit.photos[0]} icon={typeIcons[unit.type]} width={56} />,
        subtitle: line(
          t('common:guests', { count: unit.maxGuests }),
          t('aNight', { price: unit.basePrice }),
        ),
      })}
      onOpen={(id) => navigation.navigate('Unit', id ? { id } : { propertyId: property.id })}
      addLabel={t('unit.add')}
      empty={{ icon: 'bed-outline', title: t('unit.none'), message: t('unit.noneHint') }}
    />
  );
}

export const PropertyScreen = withRecord('properties', PropertyDetail);
