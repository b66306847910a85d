import { v5 as nameBasedId } from 'uuid';
import { z } from 'zod';

import { Refusal } from '../refusal.js';
import { id, optional } from '../schemas/fields.js';
import { parse } from '../schemas/parse.js';

const identified = z.object({ id: optional(id) });

/** The id that an input brings or is given, and the record that already has it. */
export async function identify(ledger, type, input) {
  const given = parse(identified, input).id;
  return given
    ? { id: given, saved: await ledger.get(type, given) }
    : { id: ledger.newId(), saved: null };
}

export async function requireRecord(ledger, type, recordId, field) {
  const record = await ledger.get(type, recordId);
  if (!record) throw new Refusal('notFound', { field });
  return record;
}

/** The reservation that stands for a stay today: the owner may have rebooked it. */
export async function currentReservation(ledger, id) {
  const reservation = await ledger.get('reservations', id);
  return reservation?.rebookedAs ? currentReservation(ledger, reservation.rebookedAs) : reservation;
}

/**
 * The reservation for a guest's or payment's `entry`. A sender who is behind may name a stay that has
 * been rebooked since, and then means its successor. A `saved` record never changes its stay.
 */
export async function reservationFor(ledger, entry, saved) {
  const reservation =
    saved?.reservationId === entry.reservationId
      ? await ledger.get('reservations', entry.reservationId)
      : await currentReservation(ledger, entry.reservationId);
  if (saved && saved.reservationId !== reservation?.id) throw new Refusal('cannotMove');
  if (!reservation) throw new Refusal('notFound', { field: 'reservationId' });
  return reservation;
}

/** An id that the device and the server both arrive at, for a record that an operation adds. */
export const derivedId = (...parts) => nameBasedId(parts.join(':'), nameBasedId.URL);

export const isSame = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const changedFields = (before, after, fields) =>
  fields.filter((field) => !isSame(before[field], after[field]));
