import { fullName } from '../overlap.js';
import { Refusal } from '../refusal.js';
import { parseOver } from '../schemas/parse.js';
import { guestSchema } from '../schemas/stays.js';
import { logEvent } from './history.js';
import { changedFields, identify, reservationFor } from './lookUp.js';
import { storeReservation } from './storeReservation.js';

export const DOCUMENT_FIELDS = ['docType', 'docNumber', 'nationality', 'birthDate', 'docExpiry'];

/** Two countries may issue the same number. */
export const isSameDocument = (a, b) =>
  Boolean(a.docNumber) &&
  a.docNumber === b.docNumber &&
  (!a.nationality || !b.nationality || a.nationality === b.nationality);

/** The guest that a new entry turns out to be: the same document again, or the lead's first one. */
function samePerson(entry, guests) {
  const awaitsDocument = (guest) => entry.isLead && guest.isLead && !guest.docNumber;
  return guests.find((guest) => isSameDocument(entry, guest)) ?? guests.find(awaitsDocument);
}

/** What an entry leaves blank, such as the phone on a scanned passport, stays as it was. */
const filledIn = (entry) => Object.fromEntries(Object.entries(entry).filter(([, value]) => value));

/** Adds or updates a guest. A reservation has exactly one lead, so a new lead replaces the old. */
export async function saveGuest(ledger, input, options = {}) {
  const { id, saved } = await identify(ledger, 'guests', input);
  const entry = parseOver(guestSchema, saved, input);
  const reservation = await reservationFor(ledger, entry, saved);
  entry.reservationId = reservation.id;
  if (saved?.isLead && !entry.isLead) throw new Refusal('leadGuestNeeded', { field: 'isLead' });
  const guests = await ledger.find('guests', { reservationId: reservation.id });

  const before = saved ?? samePerson(entry, guests);
  const after = before ? { ...before, ...(saved ? entry : filledIn(entry)) } : { id, ...entry };
  const edited = changedFields(before ?? {}, after, Object.keys(entry));
  if (before && edited.length === 0) return before;
  if (before) {
    const times = edited.map((field) => [field, options.editedAt ?? ledger.now]);
    after.editedAt = { ...before.editedAt, ...Object.fromEntries(times) };
  }
  const guest = ledger.put('guests', after);
  const params = { name: fullName(guest) };
  logEvent(ledger, reservation.id, before ? 'guestChanged' : 'guestAdded', {
    by: options.by,
    params,
  });

  if (guest.isLead) {
    const formerLead = guests.find((other) => other.isLead && other.id !== guest.id);
    if (formerLead) ledger.put('guests', { ...formerLead, isLead: false });
    const { firstName, lastName, phone, email } = guest;
    const lead = { leadGuestId: guest.id, leadGuest: { firstName, lastName, phone, email } };
    await storeReservation(ledger, reservation, { ...reservation, ...lead }, options);
  }
  return guest;
}

export function removeGuest(ledger, guest) {
  if (guest.isLead) throw new Refusal('leadGuestNeeded');
  ledger.remove('guests', guest.id);
  logEvent(ledger, guest.reservationId, 'guestRemoved', { params: { name: fullName(guest) } });
}
