import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { corners, usePaletteStyles } from '../theme/index.js';
import { Icon } from './Icon';
import { PlainView } from './plain';
import { Text } from './Text';

export const Pill = memo(function Pill({ label, tone = 'neutral', icon }) {
  const { ground } = usePaletteStyles();
  return (
    <PlainView style={[styles.pill, ground[`${tone}-wash`]]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </PlainView>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    maxWidth: '100%',
    borderRadius: corners.round,
  },
});
