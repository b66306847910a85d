import { useTranslation } from 'react-i18next';

import { Card, Pill, Row, Stack, Tappable, Text } from '../index.js';
import { UnitPhoto } from './UnitPhoto';

export function PropertyCard({ property, units, onPress }) {
  const { t } = useTranslation('catalog');
  const cover = units.find((unit) => unit.photos.length > 0)?.photos[0];
  const beds = units.reduce((sum, unit) => sum + (unit.active ? unit.maxGuests : 0), 0);
  return (
    <Tappable onPress={onPress}>
      <Card flexDirection="row" alignItems="center" gap={12} padding={12}>
        <UnitPhoto id={cover} icon="home-city-outline" width={72} />
        <Stack flex={1} gap={2}>
          <Text variant="heading" role={undefined} numberOfLines={2}>
            {property.name}
          </Text>
          {property.addressText ? (
            <Text variant="caption" numberOfLines={1}>
              {property.addressText.replaceAll('\n', ', ')}
            </Text>
          ) : null}
          <Row flexWrap="wrap" gap={4} marginTop={4}>
            {units.length === 0 ? (
              <Pill tone="caution" label={t('unit.none')} />
            ) : (
              <Pill tone="brand" label={t('unit.total', { count: units.length })} />
            )}
            {beds > 0 && <Pill tone="warm" label={t('property.sleeps', { beds })} />}
          </Row>
        </Stack>
      </Card>
    </Tappable>
  );
}
