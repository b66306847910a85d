import { useNavigation } from '@react-navigation/native';
import { stayTitle } from '@rentals/engine';
import { amount } from '@rentals/engine/schemas/fields.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  Card,
  Screen,
  SubmitButton,
  useFormat,
  useSchemaForm,
} from '../../components/index.js';
import { WithRecord } from '../../components/WithRecord';
import { actions } from '../../store/index.js';

const schema = z.object({ agreedPrice: amount });

function PriceForm({ stay }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const navigation = useNavigation();
  const form = useSchemaForm({ schema, defaultValues: { agreedPrice: '' } });

  async function save({ agreedPrice }) {
    await actions.save('reservations', { id: stay.id, agreedPrice });
    navigation.goBack();
  }

  return (
    <Screen
      title={t('price.type')}
      subtitle={`${stayTitle(stay)} · ${format.range(stay.checkIn, stay.checkOut)}`}
      footer={<SubmitButton form={form} onSubmit={save} />}>
      <Card>
        <AmountField
          form={form}
          name="agreedPrice"
          label={t('price.wholeStay')}
          hint={t('form.channelPriceHint')}
          autoFocus
        />
      </Card>
    </Screen>
  );
}

/** One field for the price of a booking that came without one. */
export function StayPriceScreen({ route }) {
  return (
    <WithRecord type="reservations" id={route.params.id}>
      {(stay) => <PriceForm stay={stay} />}
    </WithRecord>
  );
}
