import { useNavigation } from '@react-navigation/native';
import { allowedMoves, balanceOf, holdsNights, toCents } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../index.js';
import { IssueInvoiceButton } from '../../invoices/IssueInvoiceButton';

/** The moves that carry a stay onward. The others end it. */
const ONWARD = ['confirmed', 'checkedIn', 'checkedOut'];

/** The balance comes before the invoice, so that the invoice shows it as paid. */
function choreOf(stay, today) {
  if (stay.status === 'pending') return null;
  if (!holdsNights(stay)) return stay.rebookedAs ? null : 'rebook';
  if (stay.status === 'confirmed' && today < stay.checkOut) return 'scan';
  if (stay.priceMissing) return null;
  if (toCents(balanceOf(stay)) > 0n) return 'pay';
  return stay.invoiceId ? null : 'invoice';
}

/** What a host is likely to do next: the `move` onward and one `chore`. `endings` are the other moves. */
export function nextSteps(stay, today) {
  const allowed = allowedMoves(stay, today);
  const move = allowed.find((status) => ONWARD.includes(status));
  const isDue = {
    confirmed: true,
    checkedIn: stay.checkIn <= today && today < stay.checkOut,
    checkedOut: stay.checkOut <= today,
  };
  return {
    move,
    isMoveDue: Boolean(isDue[move]),
    chore: choreOf(stay, today),
    endings: allowed.filter((status) => status !== move),
  };
}

function Chore({ stay, chore }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  if (chore === 'invoice') return <IssueInvoiceButton grow icon={null} reservation={stay} />;
  const route = {
    scan: ['Scan', { reservationId: stay.id }],
    pay: ['Payment', { reservationId: stay.id }],
    rebook: ['ReservationForm', { rebookId: stay.id }],
  }[chore];
  return (
    <Button
      grow
      variant={chore === 'scan' ? 'outline' : 'main'}
      label={t(`action.${chore}`)}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

/** The `nextSteps` as buttons, with the likelier one at the right, under the thumb. */
export function StayActions({ stay, steps: { move, isMoveDue, chore }, moves }) {
  const { t } = useTranslation('reservations');
  const movesLast = !chore || chore === 'scan';
  const moveButton = move && (
    <Button
      grow
      variant={isMoveDue && movesLast ? 'main' : 'outline'}
      label={t(`action.${move}`)}
      onPress={moves[move]}
      style={{ flexShrink: 0 }}
    />
  );
  return (
    <Row gap={8} alignItems="flex-start">
      {!movesLast && moveButton}
      {chore && <Chore stay={stay} chore={chore} />}
      {movesLast && moveButton}
    </Row>
  );
}
