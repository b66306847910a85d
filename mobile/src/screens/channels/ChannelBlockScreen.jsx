import { findById } from '@rentals/engine';
import { likelyGuestNights } from '@rentals/engine/channels/convert.js';
import { guestNightsSchema } from '@rentals/engine/channels/schemas.js';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateField,
  EmptyState,
  Notice,
  Screen,
  SubmitButton,
  Text,
  useFormat,
  useSchemaForm,
} from '../../components/index.js';
import { channelActions } from '../../store/channelsActions.js';
import { useCatalog, useRecord } from '../../store/index.js';

function Choices({ block, pressedDay = block.checkIn, navigation }) {
  const { t } = useTranslation('channels');
  const form = useSchemaForm({
    schema: guestNightsSchema,
    defaultValues: likelyGuestNights(block),
    guard: false,
  });
  const { id, siteName: name, reason, unitId, checkIn, checkOut } = block;
  const isAsked = block.unsure.length > 0;
  const limits = { min: checkIn, max: checkOut };

  async function makeStay(dates) {
    const stay = await channelActions.blockToStay(id, dates);
    navigation.replace(stay.conflict ? 'Conflict' : 'ReservationDetail', { id: stay.id });
  }

  async function settle() {
    await channelActions.settleBlock(id);
    navigation.goBack();
  }

  return (
    <>
      <Notice
        tone={isAsked ? 'caution' : 'brand'}
        message={t(`block.why.${isAsked ? reason : 'closed'}`, { name })}
      />
      {isAsked ? (
        <Button variant="outline" label={t('block.noGuest')} onPress={settle} />
      ) : (
        <Button
          variant="outline"
          label={t('block.bookOwn')}
          onPress={() => navigation.replace('ReservationForm', { unitId, checkIn: pressedDay })}
        />
      )}
      <Card>
        <Text variant="strong">{t('block.isGuest', { name })}</Text>
        <DateField form={form} name="checkIn" label={t('block.checkIn')} {...limits} />
        <DateField form={form} name="checkOut" label={t('block.checkOut')} {...limits} />
        <SubmitButton form={form} onSubmit={makeStay} label={t('block.makeStay')} />
      </Card>
    </>
  );
}

export function ChannelBlockScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const format = useFormat();
  const { units } = useCatalog();
  const block = useRecord('blocks', route.params.id);

  return (
    <Screen
      title={t('block.title')}
      subtitle={
        block &&
        `${findById(units, block.unitId).name} · ${format.range(block.checkIn, block.checkOut)}`
      }>
      {block?.channelId ? (
        <Choices block={block} pressedDay={route.params.checkIn} navigation={navigation} />
      ) : (
        <EmptyState icon="calendar-check-outline" title={t('block.gone')} />
      )}
    </Screen>
  );
}
