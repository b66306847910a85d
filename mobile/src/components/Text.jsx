import { Text as NativeText } from 'react-native';

import { textStyles, typeface, useColors } from '../theme/index.js';

const usualColors = { caption: 'ink-soft', overline: 'warm' };

/** `color` names a palette entry; any other style (`flex`, `textAlign`) goes in `style`. */
export function Text({ variant = 'body', color, style, ...rest }) {
  const colors = useColors();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      style={[
        textStyles[variant],
        {
          fontFamily: typeface,
          flexShrink: 1,
          color: colors[color ?? usualColors[variant] ?? 'ink'],
        },
        style,
      ]}
      {...rest}
    />
  );
}
