import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { textStyles, typeface, usePaletteStyles } from '../theme/index.js';
import { PlainText } from './plain';

const usualColors = { caption: 'ink-soft', overline: 'warm' };

/** `color` names a palette entry; any other style (`flex`, `textAlign`) goes in `style`. */
export const Text = memo(function Text({ variant = 'body', color, style, ...rest }) {
  const { ink } = usePaletteStyles();
  return (
    <PlainText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      style={[styles.text, styles[variant], ink[color ?? usualColors[variant] ?? 'ink'], style]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({ ...textStyles, text: { fontFamily: typeface, flexShrink: 1 } });
