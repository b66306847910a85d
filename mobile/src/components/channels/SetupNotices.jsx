import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { channelActions } from '../../store/channelsActions.js';
import { useIsOnline } from '../../store/index.js';
import { Notice } from '../index.js';

/** Says what in the server's set-up would leave these channels one-way, or a conflict unannounced. */
export function SetupNotices({ channels }) {
  const { t } = useTranslation('channels');
  const online = useIsOnline();
  const [setup, setSetup] = useState(null);
  useEffect(() => {
    if (online) channelActions.loadSetup().then(setSetup, () => setSetup(null));
  }, [online]);

  if (!setup || channels.length === 0) return null;
  const hasExport = channels.some((each) => each.exportUrl);
  return (
    <>
      {!setup.exportsReachable && hasExport && (
        <Notice tone="caution" message={t('setup.unreachable')} />
      )}
      {!setup.mailSetUp && (
        <Notice tone="caution" icon="email-off-outline" message={t('setup.noMail')} />
      )}
    </>
  );
}
