import { useNavigation } from '@react-navigation/native';
import { findById, stayTitle } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import {
  actions,
  useCatalog,
  useRecord,
  useRecords,
  useRefusedChanges,
} from '../../store/index.js';
import { useChannelAttention } from '../channels/ChannelAttention';
import { IconButton, ListRow, problemText, RowCard, Section, useFormat } from '../index.js';
import { RefusedChanges } from '../sync/RefusedChanges';

const LOOKS = {
  conflict: { icon: 'alert-outline', tone: 'bad' },
  request: { icon: 'email-alert-outline', tone: 'caution' },
  creditNote: { icon: 'file-undo-outline', tone: 'caution' },
  priceMissing: { icon: 'tag-off-outline', tone: 'warm' },
  notInvoiced: { icon: 'file-document-alert-outline', tone: 'warm' },
  notCheckedOut: { icon: 'logout', tone: 'neutral' },
};

/** More stays than this with the same need share one row, so that arrivals stay near the top. */
const LISTED_SINGLY = 2;
const ALERTS_AT_ONCE = 5;

export const routeFor = (kind) => (kind === 'conflict' ? 'Conflict' : 'ReservationDetail');

function AlertRow({ alert: { id, kind, params, reservationId } }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const stay = useRecord('reservations', reservationId);
  return (
    <ListRow
      icon="bell-alert-outline"
      tone="caution"
      title={stay ? stayTitle(stay) : t('attention.alert')}
      subtitle={problemText({ code: kind, params })}
      onPress={() =>
        stay
          ? navigation.navigate(routeFor(kind), { id: stay.id })
          : navigation.navigate('Channels')
      }
      action={
        <IconButton
          variant="plain"
          icon="close"
          label={t('attention.dismiss')}
          onPress={() => actions.remove('alerts', id)}
        />
      }
    />
  );
}

/** `needs` are those of `staysNeedingAttention`. */
export function NeedsAttention({ needs }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const navigation = useNavigation();
  const { units } = useCatalog();
  const alerts = useRecords('alerts');
  const refused = useRefusedChanges();
  const channelRows = useChannelAttention();
  const hasRows = needs.length + channelRows.length + alerts.length > 0;
  if (!hasRows && refused.length === 0) return null;

  const describe = (stay) =>
    [
      stayTitle(stay),
      format.range(stay.checkIn, stay.checkOut, 'short'),
      findById(units, stay.unitId).name,
    ].join(' · ');

  function rowsFor({ kind, stays }) {
    const row = { ...LOOKS[kind], title: t(`need.${kind}`) };
    if (stays.length > LISTED_SINGLY) {
      return (
        <ListRow
          key={kind}
          {...row}
          subtitle={t('attention.stays', { count: stays.length })}
          onPress={() => navigation.navigate('Attention', { kind })}
        />
      );
    }
    return stays.map((stay) => (
      <ListRow
        key={stay.id}
        {...row}
        subtitle={describe(stay)}
        onPress={() => navigation.navigate(routeFor(kind), { id: stay.id })}
      />
    ));
  }

  return (
    <Section title={t('attention.title')}>
      <RefusedChanges />
      {hasRows && (
        <RowCard>
          {needs.flatMap(rowsFor)}
          {channelRows}
          {alerts.slice(0, ALERTS_AT_ONCE).map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}
