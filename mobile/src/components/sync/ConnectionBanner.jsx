import { useTranslation } from 'react-i18next';

import { useConnection, useStorageTrouble } from '../../store/index.js';
import { Notice, Stack, Text, useFormat } from '../index.js';

function LastSync({ at }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const isToday = format.instant(at, 'date') === format.instant(new Date().toISOString(), 'date');
  const time = format.instant(at, isToday ? 'time' : undefined);
  return (
    <Text variant="caption" color="ink">
      {t('lastSync', { time })}
    </Text>
  );
}

/** Says that the server is out of reach or that storage is failing, and is absent otherwise. */
export function ConnectionBanner() {
  const { t } = useTranslation('sync');
  const { online, unsent, lastSyncAt } = useConnection();
  const trouble = useStorageTrouble();
  if (online && !trouble) return null;

  return (
    <Stack role="status" gap={8}>
      {!online && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          title={t('offline')}
          message={unsent > 0 ? t('waiting', { count: unsent }) : t('keepWorking')}>
          {lastSyncAt && <LastSync at={lastSyncAt} />}
        </Notice>
      )}
      {trouble && (
        <Notice
          tone="bad"
          title={t(`storage.${trouble}.title`)}
          message={t(`storage.${trouble}.message`)}
        />
      )}
    </Stack>
  );
}
