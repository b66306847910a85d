import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServerAddress } from '../../store/index.js';
import { ListRow, RowCard } from '../index.js';

export function ServerRow() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const address = useServerAddress();
  return (
    <RowCard>
      <ListRow
        icon="server-network"
        tone={address ? 'brand' : 'caution'}
        title={t('server.title')}
        subtitle={address || t('server.missing')}
        onPress={() => navigation.navigate('Server')}
      />
    </RowCard>
  );
}
