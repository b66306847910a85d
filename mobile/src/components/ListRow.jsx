import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconChip } from './Icon';
import { Row, Stack } from './layout';
import { PlainView } from './plain';
import { Tappable } from './Tappable';
import { Text } from './Text';

// Where `trailing` would leave the text less than this, it goes below it.
const NARROWEST_TEXT = 130;

/** `trailing` is shown inside the pressable part; a button of its own goes in `action`. */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, action, onPress }) {
  const texts = (
    <Stack flexGrow={1} flexShrink={1} flexBasis={NARROWEST_TEXT} gap={2}>
      <Text variant="strong">{title}</Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </Stack>
  );
  const content = (
    <Row gap={12} minHeight={64} paddingVertical={10} paddingLeft={16} paddingRight={12}>
      {leading ?? (icon && <IconChip name={icon} tone={tone} />)}
      {trailing ? (
        <Row flex={1} flexWrap="wrap" columnGap={12} rowGap={4}>
          {texts}
          {trailing}
        </Row>
      ) : (
        texts
      )}
      {onPress && !action && <Icon name="chevron-right" color="ink-soft" />}
    </Row>
  );
  return (
    <Row paddingRight={action ? 12 : 0}>
      <Stack flex={1}>{onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content}</Stack>
      {action}
    </Row>
  );
}

/** A label with its value at the right: a line of a price or of a record's details. */
export const FactRow = memo(function FactRow({ label, value, hint, strong, color }) {
  const variant = strong ? 'strong' : 'body';
  return (
    <PlainView style={styles.fact}>
      <PlainView style={styles.label}>
        <Text variant={variant} color={strong ? 'ink' : 'ink-soft'}>
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </PlainView>
      <Text variant={variant} color={color} style={styles.value}>
        {value}
      </Text>
    </PlainView>
  );
});

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 12,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '62%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
