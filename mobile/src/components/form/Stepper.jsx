import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../Button';
import { PlainView } from '../plain';
import { Text } from '../Text';

export function Stepper({ label, hint, value, onChange, min = 0, max = 99 }) {
  const { t } = useTranslation();
  const count = Number(value ?? min);
  return (
    <PlainView style={styles.row}>
      <PlainView style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </PlainView>
      <IconButton
        variant="soft"
        icon="minus"
        label={t('fewer', { label })}
        disabled={count <= min}
        onPress={() => onChange(count - 1)}
      />
      <Text variant="heading" role={undefined} aria-live="polite" style={styles.count}>
        {count}
      </Text>
      <IconButton
        variant="soft"
        icon="plus"
        label={t('more', { label })}
        disabled={count >= max}
        onPress={() => onChange(count + 1)}
      />
    </PlainView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { flex: 1 },
  count: { minWidth: 36, textAlign: 'center' },
});
