import { useTranslation } from 'react-i18next';

import { channelActions } from '../../store/channelsActions.js';
import { useIsOnline } from '../../store/index.js';
import { Button, problemText, toast } from '../index.js';

export function SyncButton({ channels }) {
  const { t } = useTranslation('channels');
  const online = useIsOnline();

  async function sync() {
    const polled = await Promise.all(channels.map(({ id }) => channelActions.sync(id)));
    const failed = polled.find(({ fault }) => fault);
    if (failed) toast(`${failed.name}: ${problemText(failed.fault)}`, 'bad');
    else toast(t('synced'));
  }

  const label = online ? t('syncNow') : t('common:needsConnection');
  return <Button variant="main" icon="sync" label={label} disabled={!online} onPress={sync} />;
}
