import { findById, obstaclesTo } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { ConflictParty } from '../../components/channels/ConflictParty';
import { Button, EmptyState, Row, Screen, Text } from '../../components/index.js';
import { useCatalog, useOccupants, useRecord } from '../../store/index.js';

function Parties({ stay }) {
  const occupants = useOccupants({ from: stay.checkIn, to: stay.checkOut });
  return obstaclesTo(stay, occupants).map((other) => (
    <Row key={other.id} gap={8} alignItems="stretch">
      <ConflictParty party={other} />
      <ConflictParty party={stay} />
    </Row>
  ));
}

export function ConflictScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const { units } = useCatalog();
  const stay = useRecord('reservations', route.params.id);

  return (
    <Screen
      title={t('conflict.title')}
      overline={stay?.conflict ? findById(units, stay.unitId).name : undefined}>
      {stay?.conflict ? (
        <>
          <Text>{t('conflict.hint')}</Text>
          <Parties stay={stay} />
        </>
      ) : (
        <EmptyState
          icon="check-circle-outline"
          title={t('conflict.solved')}
          message={t('conflict.solvedHint')}>
          <Button
            variant="main"
            label={t('common:done')}
            onPress={() => navigation.popTo('Tabs')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
