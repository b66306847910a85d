import { useTranslation } from 'react-i18next';

import { actions, useIsOnline, useSession } from '../../store/index.js';
import { corners } from '../../theme/index.js';
import { Button, EmptyState, Stack, Text, useFormat } from '../index.js';
import { SignOutButton } from './SignOutButton';

function ProgressBar({ label, percent }) {
  const format = useFormat();
  return (
    <Stack gap={8} alignItems="center">
      <Stack
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        width={240}
        height={10}
        borderRadius={corners.round}
        backgroundColor="line">
        <Stack
          width={`${percent}%`}
          height={10}
          borderRadius={corners.round}
          backgroundColor="action"
        />
      </Stack>
      <Text variant="caption">{format.percent(percent)}</Text>
    </Stack>
  );
}

/** Fills the screen from a sign-in until the account has been copied to the device. */
export function FirstSync() {
  const { t } = useTranslation('sync');
  const { progress } = useSession();
  const online = useIsOnline();

  return (
    <Stack flex={1} justifyContent="center" padding={16} backgroundColor="page">
      {online ? (
        <EmptyState
          icon="cloud-download-outline"
          title={t('first.title')}
          message={t('first.message')}>
          <ProgressBar label={t('first.title')} percent={Math.floor(progress * 100)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          tone="caution"
          title={t('common:needsConnection')}
          message={t('first.offline')}>
          <Button label={t('common:retry')} icon="refresh" onPress={actions.refresh} />
          <SignOutButton variant="plain" />
        </EmptyState>
      )}
    </Stack>
  );
}
