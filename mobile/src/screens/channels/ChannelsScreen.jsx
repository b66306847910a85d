import { useNavigation } from '@react-navigation/native';
import { oldestFirst } from '@rentals/engine';
import { overallStatus } from '@rentals/engine/channels/health.js';
import { useTranslation } from 'react-i18next';

import { ChannelLog } from '../../components/channels/ChannelLog';
import { ChannelStatus, lastSyncText, unitNamesOf } from '../../components/channels/ChannelStatus';
import { SetupNotice } from '../../components/channels/SetupNotice';
import { SyncButton } from '../../components/channels/SyncButton';
import {
  Button,
  choose,
  EmptyState,
  ListRow,
  RowCard,
  Screen,
  Section,
} from '../../components/index.js';
import { BookingEngineCard } from '../../components/website/BookingEngineCard';
import { useCatalog, useRecords } from '../../store/index.js';

const ICONS = { ical: 'calendar-sync-outline', alpinebits: 'swap-horizontal' };
const LOG_ENTRIES = 8;

function ChannelRow({ channel }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { units } = useCatalog();
  return (
    <ListRow
      icon={channel.fault ? 'alert-circle-outline' : ICONS[channel.protocol]}
      tone={channel.fault ? 'bad' : 'brand'}
      title={`${channel.name} · ${unitNamesOf(channel, units)}`}
      subtitle={`${t(`status.${channel.status}`)}\n${lastSyncText(channel.lastSyncAt, t)}`}
      onPress={() => navigation.navigate('Channel', { id: channel.id })}
    />
  );
}

const rowOf = (channel) => <ChannelRow key={channel.id} channel={channel} />;

export function ChannelsScreen({ navigation }) {
  const { t } = useTranslation('channels');
  const channels = [...useRecords('channels')].sort(oldestFirst);
  const [managers, engines] = ['channelManager', 'bookingEngine'].map((kind) =>
    channels.filter((channel) => channel.kind === kind),
  );

  async function connect() {
    const options = Object.entries(ICONS).map(([value, icon]) => ({
      value,
      icon,
      label: t(`protocol.${value}`),
      hint: t(`protocolHint.${value}`),
    }));
    const protocol = await choose({ title: t('connect'), options });
    if (protocol) navigation.navigate('ChannelForm', { protocol });
  }

  const hasAny = channels.length > 0;
  const connectButton = (
    <Button
      variant={hasAny ? 'outline' : 'main'}
      icon="plus"
      label={t('connect')}
      onPress={connect}
    />
  );

  return (
    <Screen title={t('title')} footer={hasAny ? <SyncButton channels={channels} /> : connectButton}>
      <Section
        title={t('kind.channelManager')}
        action={<ChannelStatus status={overallStatus(managers)} />}>
        <RowCard>
          {managers.length > 0 ? (
            managers.map(rowOf)
          ) : (
            <EmptyState icon={ICONS.ical} title={t('emptyTitle')} message={t('empty')} />
          )}
        </RowCard>
      </Section>
      {hasAny && connectButton}
      {engines.length > 0 && (
        <Section
          title={t('kind.bookingEngine')}
          action={<ChannelStatus status={overallStatus(engines)} />}>
          <RowCard>{engines.map(rowOf)}</RowCard>
        </Section>
      )}
      <BookingEngineCard />
      {hasAny && <ChannelLog channels={channels} limit={LOG_ENTRIES} />}
      {hasAny && <SetupNotice needs="mailSetUp" />}
    </Screen>
  );
}
