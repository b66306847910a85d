import { useNavigation } from '@react-navigation/native';
import { countNights } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../store/index.js';
import { Button, Row, useFormat } from '../index.js';
import { IssueInvoiceButton } from '../invoices/IssueInvoiceButton';
import { balanceText } from '../reservations/balanceText.js';
import { useStayMoves } from '../reservations/detail/useStayMoves.js';
import { StayRow } from '../reservations/StayRow';
import { useOpenStay } from '../reservations/useOpenStay.js';

const SHORTCUT = { compact: true, grow: true, variant: 'soft' };

/** What a host wants to know at a glance differs by the part of the day. */
function noteFor(stay, part, t, format) {
  const nights = t('common:nights', { count: countNights(stay) });
  if (part === 'upcoming') return `${format.date(stay.checkIn, 'withWeekday')} · ${nights}`;
  if (part === 'inHouse') return t('until', { date: format.date(stay.checkOut, 'withWeekday') });
  if (part === 'arrivals') {
    const count = stay.adults + stay.children;
    return stay.adults === null ? nights : `${t('common:guests', { count })} · ${nights}`;
  }
  return stay.priceMissing ? nights : balanceText(stay, t);
}

function shortcutFor(stay, part) {
  const hasArrived = stay.status === 'checkedIn' || stay.status === 'checkedOut';
  if (part === 'upcoming') return null;
  if (!hasArrived && part !== 'departures') return 'scan';
  return stay.status === 'pending' ? null : 'invoice';
}

function MoveShortcut({ stay, status, today }) {
  const { t } = useTranslation('reservations');
  const moves = useStayMoves(stay, today);
  return <Button {...SHORTCUT} label={t(`action.${status}`)} onPress={moves[status]} />;
}

function ScanShortcut({ stay, today }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const lead = useRecord('guests', stay.leadGuestId);
  const isReady = stay.status === 'confirmed' && Boolean(lead?.docNumber);
  return (
    <>
      <Button
        {...SHORTCUT}
        icon={isReady ? null : 'line-scan'}
        label={t('action.scan')}
        onPress={() => navigation.navigate('Scan', { reservationId: stay.id })}
      />
      {isReady && <MoveShortcut stay={stay} status="checkedIn" today={today} />}
    </>
  );
}

function InvoiceShortcut({ stay, today }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  return (
    <>
      {stay.invoiceId ? (
        <Button
          {...SHORTCUT}
          icon="file-check-outline"
          label={t('openInvoice')}
          onPress={() => navigation.navigate('InvoiceDetail', { id: stay.invoiceId })}
        />
      ) : (
        <IssueInvoiceButton {...SHORTCUT} reservation={stay} label={t('invoice')} />
      )}
      {stay.status === 'checkedIn' && stay.checkOut === today && (
        <MoveShortcut stay={stay} status="checkedOut" today={today} />
      )}
    </>
  );
}

export function AgendaRow({ stay, part, today }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const shortcut = shortcutFor(stay, part);
  return (
    <StayRow stay={stay} note={noteFor(stay, part, t, format)} onOpen={useOpenStay()}>
      {shortcut && (
        <Row gap={8} flexWrap="wrap" alignItems="flex-start">
          {shortcut === 'scan' ? (
            <ScanShortcut stay={stay} today={today} />
          ) : (
            <InvoiceShortcut stay={stay} today={today} />
          )}
        </Row>
      )}
    </StayRow>
  );
}
