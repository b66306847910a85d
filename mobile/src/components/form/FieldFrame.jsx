import { Children } from 'react';
import { View } from 'react-native';

import { corners, sizes, useColors } from '../../theme/index.js';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <Row role="alert" gap={4} alignItems="flex-start">
      <Icon name="alert-circle" size={17} color="bad" />
      <Text variant="caption" color="bad">
        {error}
      </Text>
    </Row>
  );
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ ref, label, hint, error, children }) {
  return (
    <View ref={ref} style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Fields side by side, each taking a line of its own when the screen is too narrow. */
export function FieldRow({ children }) {
  return (
    <Row flexWrap="wrap" columnGap={12} rowGap={16} alignItems="flex-start">
      {Children.toArray(children).map((field) => (
        <Stack key={field.key} flexGrow={1} flexShrink={1} flexBasis={140}>
          {field}
        </Stack>
      ))}
    </Row>
  );
}

export function useBoxStyle({ error, focused }) {
  const colors = useColors();
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors[error ? 'bad' : focused ? 'brand' : 'line-strong'],
    boxShadow: focused ? `0px 0px 0px 1px ${colors[error ? 'bad' : 'brand']}` : undefined,
    backgroundColor: colors.card,
  };
}

/** A box like a text input's that opens a picker. */
export function PickerBox({ label, text, placeholder, icon, error, ...rest }) {
  const box = useBoxStyle({ error });
  return (
    <Tappable
      label={`${label}: ${text || placeholder}`}
      style={[box, { gap: 4, paddingLeft: 14, paddingRight: 10, paddingVertical: 6 }]}
      {...rest}>
      <Text color={text ? 'ink' : 'ink-soft'} numberOfLines={2} style={{ flex: 1 }}>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={20} color="ink-soft" />
    </Tappable>
  );
}
