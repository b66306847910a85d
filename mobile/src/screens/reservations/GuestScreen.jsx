import { useNavigation } from '@react-navigation/native';
import { fullName, guestSchema } from '@rentals/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';

import { Card, Screen, SubmitButton, SwitchField, useSchemaForm } from '../../components/index.js';
import { ContactFields, GuestFields, guestValues } from '../../components/reservations/GuestFields';
import { RemoveButton } from '../../components/reservations/RemoveButton';
import { WithRecord } from '../../components/WithRecord';
import { useChanges } from '../../hooks/useChanges.js';
import { actions } from '../../store/index.js';

function GuestForm({ reservationId, guest }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const changesIn = useChanges(guest);
  const [id] = useState(() => guest?.id ?? newId());
  const form = useSchemaForm({
    schema: guestSchema,
    defaultValues: { isLead: false, ...guest, ...guestValues(guest), reservationId },
  });

  async function save(values) {
    await actions.save('guests', { ...(guest ? changesIn(values) : values), id });
    navigation.goBack();
  }

  return (
    <Screen
      title={t(guest ? 'guest.edit' : 'guest.add')}
      footer={<SubmitButton form={form} onSubmit={save} />}>
      <Card>
        <GuestFields form={form} />
      </Card>
      <Card>
        <ContactFields form={form} />
        {!guest?.isLead && (
          <SwitchField
            form={form}
            name="isLead"
            label={t('form.leadGuest')}
            hint={t('guest.leadHint')}
          />
        )}
      </Card>
      {guest && !guest.isLead && (
        <RemoveButton
          form={form}
          type="guests"
          id={id}
          label={t('guest.remove')}
          message={t('guest.removeMessage', { name: fullName(guest) })}
        />
      )}
    </Screen>
  );
}

export function GuestScreen({ route }) {
  const { reservationId, id } = route.params;
  return (
    <WithRecord type="guests" id={id}>
      {(guest) => <GuestForm reservationId={reservationId} guest={guest} />}
    </WithRecord>
  );
}
