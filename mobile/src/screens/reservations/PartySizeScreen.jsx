import { useNavigation } from '@react-navigation/native';
import { availabilitySchema, stayTitle } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Card, Screen, SubmitButton, Text, useSchemaForm } from '../../components/index.js';
import { useCheckIn } from '../../components/reservations/detail/useStayMoves.js';
import { PartyFields } from '../../components/reservations/form/PartyFields';
import { savedStayValues } from '../../components/reservations/form/stayValues.js';
import { WithRecord } from '../../components/WithRecord';
import { actions } from '../../store/index.js';

function PartyForm({ stay }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const checkIn = useCheckIn(stay, () => navigation.replace('Scan', { reservationId: stay.id }));
  const form = useSchemaForm({
    schema: availabilitySchema,
    defaultValues: { ...savedStayValues(stay), adults: stay.adults ?? 2 },
    guard: false,
  });

  async function save({ adults, children, childAges }) {
    await actions.save('reservations', { id: stay.id, adults, children, childAges });
    await checkIn();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('party.question')}
      subtitle={stayTitle(stay)}
      footer={<SubmitButton form={form} label={t('party.saveAndCheckIn')} onSubmit={save} />}>
      <Card>
        <Text color="ink-soft">{t('party.why')}</Text>
        <PartyFields form={form} />
      </Card>
    </Screen>
  );
}

/** The step before check-in for a booking that came without its number of guests. */
export function PartySizeScreen({ route }) {
  return (
    <WithRecord type="reservations" id={route.params.id}>
      {(stay) => <PartyForm stay={stay} />}
    </WithRecord>
  );
}
