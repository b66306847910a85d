import { derivedOnce } from '@rentals/engine';
import { createFont, createTamagui, useThemeName } from '@tamagui/core';
import { StyleSheet } from 'react-native';

import { palettes } from './palettes.js';
import { typeface } from './typeface';

export { statusTones } from './palettes.js';
export { typeface };

export const corners = { card: 24, control: 18, chip: 14, round: 999 };
export const sizes = { control: 54, touch: 44, gutter: 16, tabBar: 66, column: 720 };
export const lifts = {
  card: '0px 6px 14px rgba(23, 59, 108, 0.07)',
  floating: '0px 8px 20px rgba(11, 22, 40, 0.24)',
};

export const textStyles = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
};

export const tamaguiConfig = createTamagui({
  themes: palettes,
  tokens: {},
  fonts: { body: createFont({ family: typeface, size: { true: textStyles.body.fontSize } }) },
  settings: { defaultFont: 'body', disableSSR: true, styleCompat: 'react-native' },
});

/** The palette in use, for parts that take a colour value instead of its name. */
export const useColors = () => palettes[useThemeName()];

const eachColor = (palette, property) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [name, { [property]: color }]),
    ),
  );

const paletteStyles = derivedOnce((palette) => ({
  ink: eachColor(palette, 'color'),
  ground: eachColor(palette, 'backgroundColor'),
  edge: eachColor(palette, 'borderColor'),
}));

/** A ready-made style for each colour, as `ink.warm` or `ground.card`. These draw much faster. */
export const usePaletteStyles = () => paletteStyles(useColors());
