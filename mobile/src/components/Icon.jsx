import Glyph from '@expo/vector-icons/MaterialCommunityIcons';

import { corners, useColors } from '../theme/index.js';
import { Stack } from './layout';

export function Icon({ name, size = 22, color = 'ink' }) {
  const colors = useColors();
  return (
    <Stack aria-hidden width={size} height={size} alignItems="center" justifyContent="center">
      <Glyph name={name} size={size} color={colors[color]} />
    </Stack>
  );
}

export function IconChip({ name, tone = 'brand', size = 42 }) {
  return (
    <Stack
      width={size}
      height={size}
      borderRadius={Math.max(corners.chip, size / 3)}
      backgroundColor={`${tone}-wash`}
      alignItems="center"
      justifyContent="center">
      <Icon name={name} color={tone} size={Math.round(size * 0.52)} />
    </Stack>
  );
}
