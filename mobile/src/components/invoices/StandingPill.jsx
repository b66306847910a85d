import { standingOf } from '@rentals/engine/invoices/standing.js';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../store/index.js';
import { Pill } from '../index.js';

const TONES = { paid: 'good', due: 'caution', credited: 'neutral', creditNote: 'iris' };

export function StandingPill({ invoice }) {
  const { t } = useTranslation('invoices');
  const reservation = useRecord('reservations', invoice.reservationId);
  if (!reservation) return null;
  const { state, due } = standingOf(invoice, reservation);
  return <Pill tone={TONES[state]} label={t(`standing.${state}`, { due })} />;
}
