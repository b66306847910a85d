import { useTranslation } from 'react-i18next';

import { channelActions } from '../../store/channelsActions.js';
import { useIsOnline } from '../../store/index.js';
import { Button, problemText, toast } from '../index.js';

const GRAVEST_FIRST = ['error', 'warning', 'info'];

/** What the poll that has just ended logged. A failed one leaves `lastSyncAt` as it was. */
function newsOf({ name, fault, log, lastSyncAt }) {
  const entries = fault
    ? [{ ...fault, level: 'error' }]
    : log.filter(({ at }) => at === lastSyncAt);
  return entries.map((entry) => ({ ...entry, name }));
}

export function SyncButton({ channels }) {
  const { t } = useTranslation('channels');
  const online = useIsOnline();

  async function sync() {
    const polled = await Promise.all(channels.map(({ id }) => channelActions.sync(id)));
    const rank = ({ level }) => GRAVEST_FIRST.indexOf(level);
    const [news] = polled.flatMap(newsOf).sort((a, b) => rank(a) - rank(b));
    if (news) toast(`${news.name}: ${problemText(news)}`, news.level === 'info' ? 'good' : 'bad');
    else toast(t('synced'));
  }

  const label = online ? t('syncNow') : t('common:needsConnection');
  return <Button icon="sync" label={label} disabled={!online} onPress={sync} />;
}
