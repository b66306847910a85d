import { isDate } from '@rentals/engine';

import { StayForm } from '../../components/reservations/form/StayForm';
import { newStayValues, savedStayValues } from '../../components/reservations/form/stayValues.js';
import { WithRecord } from '../../components/WithRecord';
import { useCatalog, useToday } from '../../store/index.js';

const ifDate = (text) => (isDate(text) ? text : undefined);

export function ReservationFormScreen({ route }) {
  const { id, rebookId, unitId, checkIn, checkOut } = route.params ?? {};
  const { units } = useCatalog();
  const today = useToday();
  const prefilled = { unitId, checkIn: ifDate(checkIn), checkOut: ifDate(checkOut) };

  return (
    <WithRecord type="reservations" id={id ?? rebookId}>
      {(saved) => (
        <StayForm
          key={saved?.id}
          purpose={id ? 'edit' : rebookId ? 'rebook' : 'new'}
          saved={saved}
          defaultValues={saved ? savedStayValues(saved) : newStayValues(prefilled, units, today)}
        />
      )}
    </WithRecord>
  );
}
