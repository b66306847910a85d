import { useNavigation } from '@react-navigation/native';
import { propertyOf } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { useCatalog, useToday } from '../../store/index.js';
import { Button, FormProblem, Row } from '../index.js';
import { useCheckIn } from '../reservations/detail/useStayMoves.js';

/** Save, and save and go on: to the next guest or, after the last of an arriving party, to check-in. */
export function ReviewButtons({ form, stay, isLast, nextLabel, saveThen, onNext }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const today = useToday(propertyOf(useCatalog(), stay.unitId).id);
  const checkIn = useCheckIn(stay, onNext);
  const checksIn = isLast && stay.status === 'confirmed' && stay.checkIn <= today;
  const disabled = form.formState.isSubmitting;

  async function checkInWith(guest) {
    if (await checkIn(guest.isLead ? guest : undefined)) {
      navigation.popTo('ReservationDetail', { id: stay.id });
    }
  }

  return (
    <>
      <FormProblem form={form} />
      <Row gap={8} alignItems="stretch">
        <Button
          variant="soft"
          label={t('common:save')}
          disabled={disabled}
          onPress={saveThen(() => navigation.goBack())}
        />
        <Button
          grow
          label={checksIn ? t('party.saveAndCheckIn') : nextLabel}
          disabled={disabled}
          onPress={saveThen(checksIn ? checkInWith : onNext)}
        />
      </Row>
    </>
  );
}
