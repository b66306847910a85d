import { obstaclesTo } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { ConflictParty } from '../../components/channels/ConflictParty';
import { Button, EmptyState, Screen, Stack, Text } from '../../components/index.js';
import { useOccupants, useRecord } from '../../store/index.js';

function Parties({ stay }) {
  const occupants = useOccupants({ from: stay.checkIn, to: stay.checkOut });
  return (
    <Stack gap={8}>
      {[stay, ...obstaclesTo(stay, occupants)].map((party) => (
        <ConflictParty key={party.id} party={party} />
      ))}
    </Stack>
  );
}

export function ConflictScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const stay = useRecord('reservations', route.params.id);

  if (!stay?.conflict) {
    return (
      <Screen
        title={t('conflict.title')}
        footer={<Button label={t('common:done')} onPress={() => navigation.popTo('Tabs')} />}>
        <EmptyState
          icon="check-circle-outline"
          tone="good"
          title={t('conflict.solved')}
          message={t('conflict.solvedHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('conflict.title')}>
      <Text>{t('conflict.hint')}</Text>
      <Parties stay={stay} />
    </Screen>
  );
}
