import { countNights, findById, holdsNights, propertyOf } from '@rentals/engine';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useCatalog } from '../../../store/index.js';
import { Button, Card, Divider, Icon, Row, Stack, Text, useFormat } from '../../index.js';
import { balanceText } from '../balanceText.js';

function StayEnd({ label, date, time, today }) {
  const format = useFormat();
  const year = date.slice(0, 4);
  return (
    <Stack flex={1} gap={2}>
      <Text variant="caption" color="on-hero-soft">
        {today.startsWith(year) ? label : `${label} ${year}`}
      </Text>
      <Text variant="heading" role={undefined} color="on-hero">
        {format.date(date, 'short')}
      </Text>
      <Text variant="caption" color="on-hero-soft">
        {format.date(date, 'weekday')} · {time}
      </Text>
    </Stack>
  );
}

function Fact({ icon, children }) {
  return (
    <Row gap={6} flexShrink={1}>
      <Icon name={icon} size={18} color="on-hero-soft" />
      <Text color="on-hero">{children}</Text>
    </Row>
  );
}

function partyText({ adults, children, childAges }, t) {
  if (adults === null) return t('party.unknown');
  const ages = childAges.filter((age) => age !== null).join(', ');
  const parts = [t('party.adults', { count: adults })];
  if (children > 0) parts.push(t('party.children', { count: children }) + (ages && ` (${ages})`));
  return parts.join(', ');
}

export function StaySummary({ stay, today }) {
  const { t } = useTranslation('reservations');
  const catalog = useCatalog();
  const property = propertyOf(catalog, stay.unitId);
  const { phone, email } = stay.leadGuest;
  const contacts = [
    phone && ['phone-outline', phone, `tel:${phone.replace(/[^\d+]/g, '')}`],
    email && [
      'email-outline',
      t('guest.email'),
      `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    ],
  ].filter(Boolean);

  return (
    <Card variant="hero" gap={12}>
      <Text variant="overline" color="on-hero-warm" numberOfLines={2}>
        {findById(catalog.units, stay.unitId).name} · {property.name}
      </Text>
      <Row gap={12} alignItems="flex-start">
        <StayEnd
          label={t('form.checkIn')}
          date={stay.checkIn}
          time={property.checkInTime}
          today={today}
        />
        <StayEnd
          label={t('form.checkOut')}
          date={stay.checkOut}
          time={property.checkOutTime}
          today={today}
        />
      </Row>
      <Divider backgroundColor="hero-raised" />
      <Row flexWrap="wrap" columnGap={16} rowGap={4}>
        <Fact icon="weather-night">{t('common:nights', { count: countNights(stay) })}</Fact>
        <Fact icon="account-multiple-outline">{partyText(stay, t)}</Fact>
        {holdsNights(stay) && !stay.priceMissing && <Fact icon="cash">{balanceText(stay, t)}</Fact>}
      </Row>
      {contacts.length > 0 && (
        <Row flexWrap="wrap" gap={8}>
          {contacts.map(([icon, label, address]) => (
            <Button
              key={icon}
              compact
              grow
              variant="onHero"
              icon={icon}
              label={label}
              onPress={() => Linking.openURL(address)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
