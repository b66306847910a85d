import { useNavigation } from '@react-navigation/native';
import { balanceOf, countNights, toCents } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Button, useFormat } from '../index.js';
import { IssueInvoiceButton } from '../invoices/IssueInvoiceButton';
import { StayRow } from '../reservations/StayRow';
import { useOpenStay } from '../reservations/useOpenStay.js';

/** What a host wants to know at a glance differs by the part of the day. */
function noteFor(stay, part, t, format) {
  const nights = t('common:nights', { count: countNights(stay) });
  if (part === 'upcoming') return `${format.date(stay.checkIn, 'withWeekday')} · ${nights}`;
  if (part === 'inHouse') return t('until', { date: format.date(stay.checkOut, 'withWeekday') });
  if (part === 'arrivals') {
    const count = stay.adults + stay.children;
    return stay.adults === null ? nights : `${t('common:guests', { count })} · ${nights}`;
  }
  if (stay.priceMissing) return nights;
  const amount = balanceOf(stay);
  return toCents(amount) > 0n ? t('owes', { amount }) : t('paid');
}

function shortcutFor(stay, part) {
  const hasArrived = stay.status === 'checkedIn' || stay.status === 'checkedOut';
  if (part === 'upcoming') return null;
  if (!hasArrived && part !== 'departures') return 'scan';
  return stay.status === 'pending' ? null : 'invoice';
}

function InvoiceShortcut({ stay }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const look = { compact: true, variant: 'soft' };
  if (!stay.invoiceId)
    return <IssueInvoiceButton {...look} reservation={stay} label={t('invoice')} />;
  return (
    <Button
      {...look}
      icon="file-check-outline"
      label={t('openInvoice')}
      onPress={() => navigation.navigate('InvoiceDetail', { id: stay.invoiceId })}
    />
  );
}

export function AgendaRow({ stay, part }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const navigation = useNavigation();
  const shortcut = shortcutFor(stay, part);
  return (
    <StayRow stay={stay} note={noteFor(stay, part, t, format)} onOpen={useOpenStay()}>
      {shortcut === 'scan' ? (
        <Button
          compact
          variant="soft"
          icon="line-scan"
          label={t('reservations:action.scan')}
          onPress={() => navigation.navigate('Scan', { reservationId: stay.id })}
        />
      ) : (
        shortcut && <InvoiceShortcut stay={stay} />
      )}
    </StayRow>
  );
}
