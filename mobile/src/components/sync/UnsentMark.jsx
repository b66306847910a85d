import { useTranslation } from 'react-i18next';

import { useUnsent } from '../../store/index.js';
import { Icon, Pill, Stack } from '../index.js';

/** Marks a record with changes that are only on this device. `compact` is the icon alone. */
export function UnsentMark({ id, compact }) {
  const { t } = useTranslation('sync');
  if (!useUnsent(id)) return null;
  if (!compact) return <Pill tone="caution" icon="cloud-upload-outline" label={t('unsent')} />;
  return (
    <Stack accessible role="img" aria-label={t('unsent')}>
      <Icon name="cloud-upload-outline" size={18} color="caution" />
    </Stack>
  );
}
