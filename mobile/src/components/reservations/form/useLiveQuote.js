import {
  availabilitySchema,
  channelBlocksOn,
  offersFor,
  overlapProblem,
  parseReservation,
  quoteStay,
  Refusal,
  staySchema,
  todayAt,
} from '@rentals/engine';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCatalog, useOccupants, useToday } from '../../../store/index.js';
import { stayChanges } from './stayValues.js';

const PRICED_BY = Object.keys(staySchema.shape);
const ANYONE = { lastName: '?' };

/** The same object for as long as its content is the same, so that what shows it can rest. */
function useUnchanged(value) {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}

/** The form's values that the price depends on, so that typing a name prices nothing. */
function usePricedValues(form) {
  const watched = useWatch({ control: form.control, name: PRICED_BY });
  return useUnchanged(Object.fromEntries(PRICED_BY.map((name, i) => [name, watched[i]])));
}

/** Reads the values as a save would. Gives no `stay` while one of them is unfinished or wrong. */
function quote(catalog, values, { saved, opened }) {
  try {
    const input = saved ? stayChanges(opened, values) : values;
    const { status, ...stay } = parseReservation(saved, { ...input, leadGuest: ANYONE });
    const today = todayAt(catalog, stay.unitId, Date.now());
    const { priced, problems, passedOver } = quoteStay(catalog, stay, { saved, today });
    return { stay: { ...stay, ...priced }, problems, passedOver };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { stay: null, problems: error.problems.filter(({ code }) => code !== 'required') };
  }
}

/**
 * Prices and checks what the form holds against the device's records. `saved` is the stay being edited
 * or rebooked, `opened` its values when the form opened, and `id` the stay that a save writes.
 */
export function useLiveQuote(form, { id, saved, opened }) {
  const catalog = useCatalog();
  const today = useToday();
  const [now] = useState(Date.now);
  const values = usePricedValues(form);
  const { checkIn, checkOut, adults, children, childAges, reprice } = values;
  const typed = useUnchanged({ checkIn, checkOut, adults, children, childAges });
  const search = useMemo(() => availabilitySchema.safeParse(typed).data, [typed]);
  const occupants = useOccupants({ from: search?.checkIn ?? today, to: search?.checkOut ?? today });

  // A stay that is being rebooked lends its price, but holds no nights.
  const holder = saved?.id === id ? saved : null;
  const overlapIn = useCallback(
    (unitId) => search && overlapProblem({ ...search, id, unitId }, occupants, holder),
    [search, occupants, id, holder],
  );

  // Pricing every unit takes longer than a frame, so the stay's own price does not wait for it.
  const priceUnits = useDeferredValue(
    useCallback(() => {
      if (!search) return [];
      const kept = { reprice, agreedPrice: reprice ? null : saved?.agreedPrice };
      const offers = offersFor(catalog, { ...search, ...kept }, { occupants, saved, now });
      return offers.map((offer) => ({ ...offer, overlap: overlapIn(offer.unit.id) }));
    }, [catalog, search, occupants, overlapIn, saved, reprice, now]),
  );
  const offers = useMemo(() => priceUnits(), [priceUnits]);

  const {
    stay,
    problems,
    passedOver = [],
  } = useMemo(() => quote(catalog, values, { saved, opened }), [catalog, values, saved, opened]);
  const overlap = overlapIn(values.unitId);
  return {
    values,
    stay,
    offers,
    passedOver,
    problems: useUnchanged(overlap ? [overlap, ...problems] : problems),
    closures: useUnchanged(stay ? channelBlocksOn(stay, occupants) : []),
  };
}
