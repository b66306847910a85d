import { useThemeName } from '@tamagui/core';
import { useState } from 'react';
import { View } from 'react-native';

import { sizes, typeface, useColors } from '../../theme/index.js';
import { useBoxStyle } from './FieldFrame';

/** The browser's own date and time input, which has the same values and can be cleared. */
export function DateInput({ label, mode = 'date', value, onChange, min, max, error, disabled }) {
  const colors = useColors();
  const colorScheme = useThemeName();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useBoxStyle({ error, focused })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: sizes.control - 2,
          padding: '0 8px 0 13px',
          border: 0,
          outline: 0,
          background: 'none',
          font: `16px ${typeface}`,
          color: colors[value ? 'ink' : 'ink-soft'],
          colorScheme,
        }}
      />
    </View>
  );
}
