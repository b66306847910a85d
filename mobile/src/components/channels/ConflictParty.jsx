import { useNavigation } from '@react-navigation/native';
import { findById, obstaclesTo, stayTitle } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { actions, useCatalog, useOccupants } from '../../store/index.js';
import { Button, Card, Text, toast, useFormat } from '../index.js';
import { SourceMark } from '../reservations/SourceMark';

function FreeUnits({ stay }) {
  const { t } = useTranslation('channels');
  const { units } = useCatalog();
  const occupants = useOccupants({ from: stay.checkIn, to: stay.checkOut });
  const free = units.filter(
    (unit) =>
      unit.active &&
      unit.id !== stay.unitId &&
      unit.maxGuests >= stay.adults + stay.children &&
      obstaclesTo({ ...stay, unitId: unit.id }, occupants).length === 0,
  );

  async function move(unitId) {
    await actions.save('reservations', { id: stay.id, unitId });
    toast(t('conflict.moved', { unit: findById(units, unitId).name }));
  }

  if (free.length === 0) return <Text variant="caption">{t('conflict.noneFree')}</Text>;
  return free.map(({ id, name }) => (
    <Button
      key={id}
      compact
      variant="soft"
      label={t('conflict.moveTo', { unit: name })}
      onPress={() => move(id)}
    />
  ));
}

/** One of the two sides of a conflict: a stay with the units that it could move to, or a block. */
export function ConflictParty({ party }) {
  const { t } = useTranslation('channels');
  const format = useFormat();
  const navigation = useNavigation();
  const isStay = Boolean(party.leadGuest);
  const open = () => navigation.navigate(isStay ? 'ReservationDetail' : 'Block', { id: party.id });

  return (
    <Card flex={1} flexBasis={0} padding={12} gap={8}>
      <Text variant="strong">{isStay ? stayTitle(party) : t('conflict.ownBlock')}</Text>
      {isStay && <SourceMark stay={party} />}
      <Text>{format.range(party.checkIn, party.checkOut)}</Text>
      {isStay && <Text variant="caption">{t(`common:status.${party.status}`)}</Text>}
      {party.grandTotal ? <Text>{format.money(party.grandTotal)}</Text> : null}
      {party.note ? <Text variant="caption">{party.note}</Text> : null}
      {isStay && <FreeUnits stay={party} />}
      <Button compact variant="plain" label={t('conflict.open')} onPress={open} />
    </Card>
  );
}
