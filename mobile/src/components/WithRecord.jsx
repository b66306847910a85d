import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsComplete, useRecord } from '../store/index.js';
import { Screen } from './Screen';
import { EmptyState, LoadingState } from './states';

/**
 * Calls `children` with the record that a screen is about, or with null if there is no `id`. One that
 * is deleted while open stays on the screen, so that nothing typed disappears.
 */
export function WithRecord({ type, id, children }) {
  const { t } = useTranslation();
  const isComplete = useIsComplete();
  const current = useRecord(type, id);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const record = current ?? (last?.id === id ? last : null);

  if (record || !id) return children(record);
  return (
    <Screen>
      {isComplete ? (
        <EmptyState icon="file-question-outline" title={t('gone')} message={t('goneHint')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
