import { findById } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Pill } from '../index.js';

const LOOKS = {
  connected: { tone: 'good', icon: 'check-circle-outline' },
  error: { tone: 'bad', icon: 'alert-circle-outline' },
  disconnected: { tone: 'neutral', icon: 'link-variant-off' },
};

export function ChannelStatus({ status }) {
  const { t } = useTranslation('channels');
  return <Pill label={t(`status.${status}`)} {...LOOKS[status]} />;
}

export const unitNamesOf = ({ unitId, unitCodes }, units) =>
  (unitId ? [unitId] : Object.values(unitCodes)).map((id) => findById(units, id)?.name).join(', ');

export const lastSyncText = (lastSyncAt, t) =>
  lastSyncAt ? t('channels:lastSync', { at: lastSyncAt }) : t('channels:neverSynced');
