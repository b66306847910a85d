import { useTranslation } from 'react-i18next';

import { ChannelLog } from '../../components/channels/ChannelLog';
import { ChannelStatus, lastSyncText, unitNamesOf } from '../../components/channels/ChannelStatus';
import { ExportCard } from '../../components/channels/ExportCard';
import { SetupNotice } from '../../components/channels/SetupNotice';
import { SyncButton } from '../../components/channels/SyncButton';
import {
  Button,
  Card,
  confirm,
  FactRow,
  IconButton,
  Notice,
  problemText,
  Row,
  Screen,
  Text,
} from '../../components/index.js';
import { WithRecord } from '../../components/WithRecord';
import { channelActions } from '../../store/channelsActions.js';
import { useCatalog } from '../../store/index.js';

function Channel({ channel, navigation }) {
  const { t } = useTranslation('channels');
  const { units } = useCatalog();
  const { id, name, protocol, fault, found } = channel;

  async function remove() {
    const agreed = await confirm({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      destructive: true,
    });
    if (!agreed) return;
    await channelActions.remove(id);
    navigation.goBack();
  }

  const edit = () => navigation.navigate('ChannelForm', { id, protocol });
  return (
    <Screen
      title={name}
      overline={unitNamesOf(channel, units)}
      actions={<IconButton icon="pencil-outline" label={t('common:edit')} onPress={edit} />}
      footer={<SyncButton channels={[channel]} />}>
      <Card>
        <Row gap={8} flexWrap="wrap">
          <ChannelStatus status={channel.status} />
          <Text variant="caption">{lastSyncText(channel.lastSyncAt, t)}</Text>
        </Row>
        {fault && <Notice tone="bad" message={problemText(fault)} />}
        {!channel.host && <Text>{t('exportOnly')}</Text>}
        {found && <FactRow label={t('found.bookings')} value={String(found.bookings)} />}
        {found && <FactRow label={t('found.blocks')} value={String(found.blocks)} />}
      </Card>
      {channel.exportUrl && (
        <>
          <SetupNotice needs="exportsReachable" />
          <ExportCard channel={channel} />
        </>
      )}
      <ChannelLog channels={[channel]} />
      <Button variant="destructive" label={t('remove.action')} onPress={remove} />
    </Screen>
  );
}

export function ChannelScreen({ navigation, route }) {
  return (
    <WithRecord type="channels" id={route.params.id}>
      {(channel) => <Channel channel={channel} navigation={navigation} />}
    </WithRecord>
  );
}
