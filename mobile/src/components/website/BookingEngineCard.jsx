import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePublicAddresses, useWebsite } from '../../store/websiteActions.js';
import { ListRow, Pill, RowCard, Stack } from '../index.js';
import { EngineLinks } from './EngineLinks';

export function BookingEngineCard() {
  const { t } = useTranslation('website');
  const navigation = useNavigation();
  const { subdomain, engineOn, commissionRate } = useWebsite();
  const { engineUrl } = usePublicAddresses(subdomain);
  const commission = t(commissionRate > 0 ? 'engine.withCommission' : 'engine.noCommission', {
    rate: commissionRate,
  });

  return (
    <RowCard>
      <ListRow
        icon="calendar-cursor"
        tone="iris"
        title={t('engine.title')}
        subtitle={engineOn ? commission : t('engine.summary')}
        trailing={
          <Pill
            tone={engineOn ? 'good' : 'neutral'}
            label={t(engineOn ? 'engine.on' : 'engine.off')}
          />
        }
        onPress={() => navigation.navigate('Website')}
      />
      {engineOn && engineUrl ? (
        <Stack padding={16}>
          <EngineLinks url={engineUrl} />
        </Stack>
      ) : null}
    </RowCard>
  );
}
