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
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCatalog, useOccupants, useToday } from '../../../store/index.js';
import { stayChanges } from './stayValues.js';

const PRICED_BY = Object.keys(staySchema.shape);
const ANYONE = { lastName: '?' };

/** The form's values that the price depends on, so that typing a name prices nothing. */
function usePricedValues(form) {
  const watched = useWatch({ control: form.control, name: PRICED_BY });
  const key = JSON.stringify(Object.fromEntries(PRICED_BY.map((name, i) => [name, watched[i]])));
  return useMemo(() => JSON.parse(key), [key]);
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
  const searchKey = JSON.stringify({ checkIn, checkOut, adults, children, childAges });
  const search = useMemo(
    () => availabilitySchema.safeParse(JSON.parse(searchKey)).data,
    [searchKey],
  );
  const occupants = useOccupants({ from: search?.checkIn ?? today, to: search?.checkOut ?? today });

  const offers = useMemo(() => {
    if (!search) return [];
    // A stay that is being rebooked lends its price, but holds no nights.
    const holder = saved?.id === id ? saved : null;
    const kept = { reprice, agreedPrice: reprice ? null : saved?.agreedPrice };
    const context = { occupants, saved, now };
    return offersFor(catalog, { ...search, ...kept }, context).map((offer) => ({
      ...offer,
      overlap: overlapProblem({ ...search, id, unitId: offer.unit.id }, occupants, holder),
    }));
  }, [catalog, search, occupants, id, saved, reprice, now]);

  return useMemo(() => {
    const { stay, problems, passedOver = [] } = quote(catalog, values, { saved, opened });
    const overlap = offers.find(({ unit }) => unit.id === values.unitId)?.overlap;
    return {
      values,
      stay,
      offers,
      passedOver,
      problems: overlap ? [overlap, ...problems] : problems,
      closures: stay ? channelBlocksOn(stay, occupants) : [],
    };
  }, [catalog, values, saved, opened, offers, occupants]);
}
