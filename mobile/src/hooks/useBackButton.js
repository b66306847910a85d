import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { takeBackButton } from '../services/leaving';

/** For a screen with steps: while `stepBack` is given, Android's Back does what the arrow does. */
export function useBackButton(stepBack) {
  useFocusEffect(useCallback(() => (stepBack ? takeBackButton(stepBack) : undefined), [stepBack]));
}
