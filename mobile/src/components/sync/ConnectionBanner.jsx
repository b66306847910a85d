import { useTranslation } from 'react-i18next';

import { useConnection, useStorageTrouble } from '../../store/index.js';
import { Notice, Row, Stack, Text, useFormat } from '../index.js';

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
        <Notice tone="caution" icon="cloud-off-outline">
          <Row flexWrap="wrap" columnGap={12} justifyContent="space-between">
            <Text variant="strong" color="caution">
              {t('offline')}
            </Text>
            {lastSyncAt && <LastSync at={lastSyncAt} />}
          </Row>
          <Text variant="caption" color="ink">
            {unsent > 0 ? t('waiting', { count: unsent }) : t('keepWorking')}
          </Text>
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
