import { useNavigation } from '@react-navigation/native';
import { propertyOf, stayTitle } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Pill, Row, Screen, Text } from '../../components/index.js';
import { IssueInvoiceButton } from '../../components/invoices/IssueInvoiceButton';
import { StayInvoices } from '../../components/invoices/StayInvoices';
import { nextSteps, StayActions } from '../../components/reservations/detail/StayActions';
import { StayGuests } from '../../components/reservations/detail/StayGuests';
import { StayHistory } from '../../components/reservations/detail/StayHistory';
import { StayNotices } from '../../components/reservations/detail/StayNotices';
import { StayPayments } from '../../components/reservations/detail/StayPayments';
import { StayPrice } from '../../components/reservations/detail/StayPrice';
import { StaySummary } from '../../components/reservations/detail/StaySummary';
import { useStayMoves } from '../../components/reservations/detail/useStayMoves.js';
import { SourceMark } from '../../components/reservations/SourceMark';
import { WithRecord } from '../../components/WithRecord';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useCatalog, useRecord, useRecordsOf, useToday } from '../../store/index.js';
import { statusTones } from '../../theme/index.js';

function Detail({ stay }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const today = useToday(propertyOf(useCatalog(), stay.unitId).id);
  const guests = useRecordsOf('guests', stay.id);
  const moves = useStayMoves(stay, today);
  const steps = nextSteps(stay, today);
  const { move, chore, endings } = steps;
  // The id of a calendar's event means nothing to the host or to the site's support.
  const isFromFeed = useRecord('channels', stay.channelId)?.protocol === 'ical';
  const reference = isFromFeed ? stay.confirmationCode : stay.externalRef;

  return (
    <Screen
      title={stayTitle(stay)}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('common:edit')}
          onPress={() => navigation.navigate('ReservationForm', { id: stay.id })}
        />
      }
      footer={(move || chore) && <StayActions stay={stay} steps={steps} moves={moves} />}>
      <ConnectionBanner />
      <Row flexWrap="wrap" columnGap={12} rowGap={8} role="group" aria-label={t('list.status')}>
        <Pill tone={statusTones[stay.status]} label={t(`common:status.${stay.status}`)} />
        <UnsentMark id={stay.id} />
        <SourceMark stay={stay} />
        {reference ? (
          <Text variant="caption" numberOfLines={1} selectable style={{ flex: 1 }}>
            {reference}
          </Text>
        ) : null}
      </Row>
      <StaySummary stay={stay} today={today} />
      <StayNotices stay={stay} />
      {stay.priceMissing && <StayPrice stay={stay} />}
      <StayGuests stay={stay} today={today} offersScan={Boolean(move) && chore !== 'scan'} />
      {!stay.priceMissing && <StayPrice stay={stay} />}
      <StayPayments stay={stay} offersPayment={chore !== 'pay' && !stay.rebookedAs} />
      <StayInvoices reservation={stay} />
      {chore !== 'invoice' && <IssueInvoiceButton reservation={stay} variant="outline" />}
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
