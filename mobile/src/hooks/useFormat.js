import { formatsFor } from '@rentals/engine/formats.js';
import { useMemo } from 'react';

import { useRegion } from '../i18n/index.js';

export function useFormat() {
  const region = useRegion();
  return useMemo(() => formatsFor(region), [region]);
}
