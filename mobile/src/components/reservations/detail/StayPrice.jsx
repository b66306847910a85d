import { useNavigation } from '@react-navigation/native';
import { holdsNights, ZERO } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { actions } from '../../../store/index.js';
import { Button, Card, FactRow, Section, Text, useFormat } from '../../index.js';
import { PriceBreakdown } from '../PriceBreakdown';

function MissingPrice({ stay }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  return (
    <>
      <Text variant="strong" color="warm">
        {t('price.missing')}
      </Text>
      {holdsNights(stay) && (
        <>
          <Text color="ink-soft">{t('price.missingMessage')}</Text>
          <Button
            variant="outline"
            label={t('price.type')}
            onPress={() => navigation.navigate('StayPrice', { id: stay.id })}
          />
          <Button
            variant="outline"
            label={t('price.takePlan')}
            onPress={() => actions.save('reservations', { id: stay.id, reprice: true })}
          />
        </>
      )}
    </>
  );
}

export function StayPrice({ stay }) {
  const { t } = useTranslation('reservations');
  const { money } = useFormat();
  return (
    <Section title={t('price.title')}>
      <Card variant="price" role="group" aria-label={t('price.breakdown')}>
        {stay.priceMissing ? <MissingPrice stay={stay} /> : <PriceBreakdown stay={stay} />}
        {stay.commission !== ZERO && (
          <FactRow
            label={t('price.commission')}
            hint={t('price.commissionHint')}
            value={money(stay.commission)}
          />
        )}
      </Card>
    </Section>
  );
}
