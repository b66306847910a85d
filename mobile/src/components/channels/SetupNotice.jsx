import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { channelActions } from '../../store/channelsActions.js';
import { useIsOnline } from '../../store/index.js';
import { Notice } from '../index.js';

const WARNINGS = { exportsReachable: 'setup.unreachable', mailSetUp: 'setup.noMail' };

/** Warns if the server's set-up lacks what a channel `needs`: `exportsReachable` or `mailSetUp`. */
export function SetupNotice({ needs }) {
  const { t } = useTranslation('channels');
  const online = useIsOnline();
  const [setup, setSetup] = useState(null);
  useEffect(() => {
    if (online) channelActions.loadSetup().then(setSetup, () => setSetup(null));
  }, [online]);

  if (!setup || setup[needs]) return null;
  return <Notice tone="caution" message={t(WARNINGS[needs])} />;
}
