import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme/index.js';
import { Button } from './Button';
import { IconChip } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

const centred = { textAlign: 'center', maxWidth: 320 };

export function EmptyState({ icon, tone = 'warm', title, message, children }) {
  return (
    <Stack alignItems="center" gap={16} paddingVertical={32} paddingHorizontal={16}>
      <IconChip name={icon} tone={tone} size={68} />
      <Stack alignItems="center" gap={4} maxWidth="100%">
        <Text variant="heading" style={centred}>
          {title}
        </Text>
        {message ? (
          <Text color="ink-soft" style={centred}>
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

export function LoadingState({ message }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Stack role="status" alignItems="center" gap={12} padding={32}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text color="ink-soft" style={centred}>
        {message ?? t('loading')}
      </Text>
    </Stack>
  );
}

export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={title ?? t('failed')}
      message={message}>
      {onRetry && <Button variant="soft" icon="refresh" label={t('retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
