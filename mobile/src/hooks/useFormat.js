import { formatsFor } from '@rentals/engine/formats.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegion } from '../i18n/index.js';

export function useFormat() {
  const { language } = useTranslation().i18n;
  const region = useRegion();
  return useMemo(() => formatsFor({ ...region, language }), [region, language]);
}
