import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { photoSource } from '../../store/catalogActions.js';
import { corners } from '../../theme/index.js';
import { Icon, Stack } from '../index.js';

/** A photo, or `icon` where there is none or it cannot be fetched. */
export function UnitPhoto({ id, icon = 'image-outline', width, height = width }) {
  const source = useMemo(() => id && photoSource(id), [id]);
  return (
    <Stack
      aria-hidden
      width={width}
      height={height}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius={corners.control}
      backgroundColor="brand-wash">
      <Icon name={icon} size={Math.min(34, height / 2)} color="brand" />
      {source ? (
        <Image source={source} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : null}
    </Stack>
  );
}
