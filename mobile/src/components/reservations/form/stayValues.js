import { addDays, changedFields, countNights } from '@rentals/engine';

export function newStayValues({ unitId, checkIn, checkOut }, units, today) {
  const active = units.filter((unit) => unit.active);
  const unit = units.find(({ id }) => id === unitId) ?? (active.length === 1 ? active[0] : null);
  const from = checkIn ?? today;
  return {
    unitId: unit?.id ?? '',
    checkIn: from,
    checkOut: checkOut ?? addDays(from, 1),
    adults: Math.min(2, unit?.maxGuests ?? 2),
    children: 0,
    childAges: [],
    ratePlanId: null,
    promoCode: '',
    agreedPrice: '',
    extras: [],
    reprice: false,
    leadGuest: { firstName: '', lastName: '', phone: '', email: '' },
    notes: '',
    note: '',
  };
}

export const savedStayValues = (stay) => ({
  unitId: stay.unitId,
  checkIn: stay.checkIn,
  checkOut: stay.checkOut,
  adults: stay.adults,
  children: stay.children,
  childAges: Array.from({ length: stay.children }, (_, child) => stay.childAges[child] ?? null),
  ratePlanId: stay.ratePlanId,
  promoCode: stay.promoCode,
  agreedPrice: stay.agreedPrice,
  extras: stay.extras.map(({ extraId, quantity }) => ({ extraId, quantity })),
  reprice: false,
  leadGuest: stay.leadGuest,
  notes: stay.notes,
});

/** An edit names only what it changes, so that it cannot undo what another device did meanwhile. */
const changedValues = (before, after) =>
  Object.fromEntries(
    changedFields(before, after, Object.keys(after)).map((field) => [field, after[field]]),
  );

/** What to send for parsed `values`, in a form that opened on the `saved` values of a stay. */
export function stayChanges(saved, { status, leadGuest, ...values }) {
  const contact = leadGuest ? changedValues(saved.leadGuest, leadGuest) : {};
  const { reprice, ratePlanId, agreedPrice } = values;
  return {
    ...changedValues(saved, values),
    // Repricing forgets the saved plan and sum, so choosing them again is a change too.
    ...(reprice && { ratePlanId, agreedPrice }),
    // A new plan that came alone would take the place of a sum that the form still shows.
    ...(ratePlanId && ratePlanId !== saved.ratePlanId && { agreedPrice }),
    ...(Object.keys(contact).length > 0 && { leadGuest: contact }),
  };
}

/** Where check-out goes when check-in moves to or past it: the stay keeps its length. */
export const checkOutAfter = (checkIn, former) =>
  checkIn < former.checkOut ? former.checkOut : addDays(checkIn, Math.max(1, countNights(former)));
