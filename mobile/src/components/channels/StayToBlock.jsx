import { useNavigation } from '@react-navigation/native';
import { canBecomeBlock } from '@rentals/engine/channels/convert.js';
import { useTranslation } from 'react-i18next';

import { channelActions } from '../../store/channelsActions.js';
import { useRecord } from '../../store/index.js';
import { Button, confirm } from '../index.js';

/** Offered on a calendar feed's stay for as long as nothing shows that it is a real guest. */
export function StayToBlock({ stay }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const channel = useRecord('channels', stay.channelId);
  if (!canBecomeBlock(stay, channel) || stay.confirmationCode) return null;

  async function convert() {
    const agreed = await confirm({
      title: t('toBlock.title'),
      message: t('toBlock.message', { name: channel.name }),
      confirmLabel: t('toBlock.confirm'),
    });
    if (!agreed) return;
    await channelActions.stayToBlock(stay.id);
    navigation.goBack();
  }

  return (
    <Button
      compact
      variant="plain"
      icon="calendar-lock-outline"
      label={t('toBlock.action')}
      onPress={convert}
    />
  );
}
