import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { corners, useColors, usePaletteStyles } from '../theme/index.js';
import { PlainView } from './plain';

export const Icon = memo(function Icon({ name, size = 22, color = 'ink' }) {
  const colors = useColors();
  return (
    <PlainView aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Glyph name={name} size={size} color={colors[color]} />
    </PlainView>
  );
});

export function IconChip({ name, tone = 'brand', size = 42 }) {
  const { ground } = usePaletteStyles();
  const shape = { width: size, height: size, borderRadius: Math.max(corners.chip, size / 3) };
  return (
    <PlainView style={[styles.box, ground[`${tone}-wash`], shape]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.52)} />
    </PlainView>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
