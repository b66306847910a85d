import { useNavigation } from '@react-navigation/native';
import { fullName, holdsNights } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { useRecordsOf } from '../../../store/index.js';
import { Button, ListRow, Pill, RowCard, Section } from '../../index.js';

/** The lead guest, then the oldest first, so that the order is the same on every device. */
const rankOf = ({ isLead, birthDate, id }) => `${isLead ? 0 : 1} ${birthDate ?? '9999'} ${id}`;
const inPartyOrder = (a, b) => (rankOf(a) < rankOf(b) ? -1 : 1);

function documentText({ docType, docNumber, nationality }, t) {
  if (!docNumber) return t('guest.noDocument');
  return [docType && t(`docType.${docType}`), docNumber, nationality].filter(Boolean).join(' · ');
}

export function StayGuests({ stay, today, offersScan }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const guests = [...useRecordsOf('guests', stay.id)].sort(inPartyOrder);
  const reservationId = stay.id;
  const party = stay.adults + stay.children;
  const hasExpired = ({ docExpiry }) => docExpiry && docExpiry < today && today <= stay.checkOut;

  return (
    <Section
      title={t('detail.guests')}
      hint={guests.length < party && t('detail.guestsEntered', { entered: guests.length, party })}
      action={
        holdsNights(stay) && (
          <Button
            compact
            variant="soft"
            icon="account-plus-outline"
            label={t('guest.add')}
            onPress={() => navigation.navigate('Guest', { reservationId })}
          />
        )
      }>
      <RowCard>
        {guests.map((guest) => (
          <ListRow
            key={guest.id}
            icon={guest.docNumber ? 'card-account-details-outline' : 'account-outline'}
            tone={guest.docNumber ? 'good' : 'neutral'}
            title={fullName(guest) || t('guest.noName')}
            subtitle={[guest.isLead && t('form.leadGuest'), documentText(guest, t)]
              .filter(Boolean)
              .join(' · ')}
            trailing={hasExpired(guest) ? <Pill tone="caution" label={t('guest.expired')} /> : null}
            onPress={() => navigation.navigate('Guest', { reservationId, id: guest.id })}
          />
        ))}
      </RowCard>
      {offersScan && (
        <Button
          variant="outline"
          icon="line-scan"
          label={t('action.scan')}
          onPress={() => navigation.navigate('Scan', { reservationId })}
        />
      )}
    </Section>
  );
}
