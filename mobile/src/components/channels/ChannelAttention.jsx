import { useNavigation } from '@react-navigation/native';
import { findById } from '@rentals/engine';
import { likelyGuestNights } from '@rentals/engine/channels/convert.js';
import { channelTrouble } from '@rentals/engine/channels/health.js';
import { useTranslation } from 'react-i18next';

import { useCatalog, useRecords } from '../../store/index.js';
import { ListRow, problemText, useFormat } from '../index.js';
import { unitNamesOf } from './ChannelStatus';

const QUESTIONS_AT_ONCE = 3;

const troubled = (channels) =>
  channels
    .map((channel) => ({ channel, trouble: channelTrouble(channel, new Date().toISOString()) }))
    .filter(({ trouble }) => trouble);

/** The rows of Needs attention for channels in trouble, and for blocks that might be a guest. */
export function useChannelAttention() {
  const { t } = useTranslation('channels');
  const format = useFormat();
  const navigation = useNavigation();
  const { units } = useCatalog();
  const channels = useRecords('channels');
  const questions = useRecords('blocks')
    .filter((block) => block.unsure?.length > 0)
    .sort((a, b) => a.checkIn.localeCompare(b.checkIn))
    .slice(0, QUESTIONS_AT_ONCE);

  return [
    ...troubled(channels).map(({ channel, trouble }) => (
      <ListRow
        key={channel.id}
        icon="sync-alert"
        tone={trouble === 'failing' ? 'bad' : 'caution'}
        title={t(`trouble.${trouble}`, { name: channel.name })}
        subtitle={channel.fault ? problemText(channel.fault) : unitNamesOf(channel, units)}
        onPress={() => navigation.navigate('Channel', { id: channel.id })}
      />
    )),
    ...questions.map((block) => {
      const { checkIn, checkOut } = likelyGuestNights(block);
      return (
        <ListRow
          key={block.id}
          icon="account-question-outline"
          tone="caution"
          title={t(block.reason === 'echo' ? 'block.askSecond' : 'block.askGuest', {
            name: block.siteName,
          })}
          subtitle={`${findById(units, block.unitId).name} · ${format.range(checkIn, checkOut)}`}
          onPress={() => navigation.navigate('ChannelBlock', { id: block.id })}
        />
      );
    }),
  ];
}
