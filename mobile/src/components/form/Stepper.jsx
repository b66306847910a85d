import { useTranslation } from 'react-i18next';

import { IconButton } from '../Button';
import { Row, Stack } from '../layout';
import { Text } from '../Text';

export function Stepper({ label, hint, value, onChange, min = 0, max = 99 }) {
  const { t } = useTranslation();
  const count = Number(value ?? min);
  return (
    <Row gap={4}>
      <Stack flex={1}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <IconButton
        variant="soft"
        icon="minus"
        label={t('fewer', { label })}
        disabled={count <= min}
        onPress={() => onChange(count - 1)}
      />
      <Text
        variant="heading"
        role={undefined}
        aria-live="polite"
        style={{ minWidth: 36, textAlign: 'center' }}>
        {count}
      </Text>
      <IconButton
        variant="soft"
        icon="plus"
        label={t('more', { label })}
        disabled={count >= max}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}
