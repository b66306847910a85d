import { useNavigation } from '@react-navigation/native';
import { obstaclesTo, propertyOf } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { actions, useCatalog, useOccupants } from '../../store/index.js';
import { Button, ListRow, RowCard, Text, toast, useFormat } from '../index.js';
import { StayRow } from '../reservations/StayRow';
import { useOpenStay } from '../reservations/useOpenStay.js';

/** The stay's own form lists the rest. */
const UNITS_OFFERED = 3;

function FreeUnits({ stay }) {
  const { t } = useTranslation('channels');
  const catalog = useCatalog();
  const occupants = useOccupants({ from: stay.checkIn, to: stay.checkOut });
  const isNextDoor = (unit) => unit.propertyId === propertyOf(catalog, stay.unitId).id;
  const free = catalog.units
    .filter(
      (unit) =>
        unit.active &&
        unit.id !== stay.unitId &&
        unit.maxGuests >= stay.adults + stay.children &&
        obstaclesTo({ ...stay, unitId: unit.id }, occupants).length === 0,
    )
    .sort((a, b) => isNextDoor(b) - isNextDoor(a));

  async function move(unit) {
    await actions.save('reservations', { id: stay.id, unitId: unit.id });
    toast(t('conflict.moved', { unit: unit.name }));
  }

  if (free.length === 0) {
    return (
      <Text variant="caption" style={{ paddingHorizontal: 4 }}>
        {t('conflict.noneFree')}
      </Text>
    );
  }
  return free
    .slice(0, UNITS_OFFERED)
    .map((unit) => (
      <Button
        key={unit.id}
        compact
        variant="soft"
        icon="swap-horizontal"
        label={t('conflict.moveTo', { unit: unit.name })}
        onPress={() => move(unit)}
      />
    ));
}

/** One side of a conflict: a stay with the units that it could move to, or the owner's block. */
export function ConflictParty({ party }) {
  const { t } = useTranslation('channels');
  const format = useFormat();
  const navigation = useNavigation();
  const openStay = useOpenStay();
  if (party.leadGuest) {
    return (
      <StayRow stay={party} onOpen={openStay}>
        <FreeUnits stay={party} />
      </StayRow>
    );
  }
  return (
    <RowCard>
      <ListRow
        icon="lock-outline"
        tone="neutral"
        title={t('conflict.ownBlock')}
        subtitle={[format.range(party.checkIn, party.checkOut), party.note]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.navigate('Block', { id: party.id })}
      />
    </RowCard>
  );
}
