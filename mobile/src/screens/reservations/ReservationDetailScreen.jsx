import { useNavigation } from '@react-navigation/native';
import { allowedMoves, holdsNights, propertyOf, stayTitle } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Pill, Row, Screen, Text } from '../../components/index.js';
import { IssueInvoiceButton } from '../../components/invoices/IssueInvoiceButton';
import { StayInvoices } from '../../components/invoices/StayInvoices';
import { StayGuests } from '../../components/reservations/detail/StayGuests';
import { StayHistory } from '../../components/reservations/detail/StayHistory';
import { StayNotices } from '../../components/reservations/detail/StayNotices';
import { StayPayments } from '../../components/reservations/detail/StayPayments';
import { StayPrice } from '../../components/reservations/detail/StayPrice';
import { StaySummary } from '../../components/reservations/detail/StaySummary';
import { useStayMoves } from '../../components/reservations/detail/useStayMoves.js';
import { SourceMark } from '../../components/reservations/SourceMark';
import { WithRecord } from '../../components/reservations/WithRecord';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useCatalog, useRecordsOf, useToday } from '../../store/index.js';
import { statusTones } from '../../theme/index.js';

/** The moves that carry a stay onward. The others end it, and stand apart at the bottom. */
const ONWARD_ICONS = { confirmed: 'check', checkedIn: 'login', checkedOut: 'logout' };

function Detail({ stay }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const today = useToday(propertyOf(useCatalog(), stay.unitId).id);
  const guests = useRecordsOf('guests', stay.id);
  const moves = useStayMoves(stay, today);
  const allowed = allowedMoves(stay, today);
  const onward = allowed.find((status) => status in ONWARD_ICONS);
  const endings = allowed.filter((status) => status !== onward);
  const isArriving = onward === 'checkedIn';
  const open = (name, params) => () => navigation.navigate(name, params);

  const footer = onward ? (
    <Row gap={8} alignItems="stretch">
      {isArriving && (
        <Button
          grow
          variant="outline"
          icon="line-scan"
          label={t('action.scan')}
          onPress={open('Scan', { reservationId: stay.id })}
        />
      )}
      <Button
        grow
        icon={ONWARD_ICONS[onward]}
        label={t(`action.${onward}`)}
        onPress={moves[onward]}
        style={{ flexShrink: 0 }}
      />
    </Row>
  ) : (
    !holdsNights(stay) &&
    !stay.rebookedAs && (
      <Button
        icon="calendar-refresh-outline"
        label={t('action.rebook')}
        onPress={open('ReservationForm', { rebookId: stay.id })}
      />
    )
  );

  return (
    <Screen
      title={stayTitle(stay)}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('common:edit')}
          onPress={open('ReservationForm', { id: stay.id })}
        />
      }
      footer={footer}>
      <ConnectionBanner />
      <Row flexWrap="wrap" columnGap={12} rowGap={8} role="group" aria-label={t('list.status')}>
        <Pill tone={statusTones[stay.status]} label={t(`common:status.${stay.status}`)} />
        <UnsentMark id={stay.id} />
        <SourceMark stay={stay} />
        {stay.externalRef ? (
          <Text variant="caption" numberOfLines={1} selectable style={{ flex: 1 }}>
            {stay.externalRef}
          </Text>
        ) : null}
      </Row>
      <StaySummary stay={stay} />
      <StayNotices stay={stay} />
      <StayGuests stay={stay} today={today} offersScan={Boolean(onward) && !isArriving} />
      <StayPrice stay={stay} />
      <StayPayments stay={stay} />
      <StayInvoices reservation={stay} />
      <IssueInvoiceButton reservation={stay} variant={onward ? 'outline' : 'main'} />
      <StayHistory id={stay.id} version={[stay, ...guests].map((each) => each.revision).join()} />
      {endings.map((status) => (
        <Button
          key={status}
          variant="destructive"
          label={t(`action.${status}`)}
          onPress={moves[status]}
        />
      ))}
    </Screen>
  );
}

export function ReservationDetailScreen({ route }) {
  return (
    <WithRecord type="reservations" id={route.params.id}>
      {(stay) => <Detail key={stay.id} stay={stay} />}
    </WithRecord>
  );
}
