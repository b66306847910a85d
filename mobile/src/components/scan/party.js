import { isSameDocument } from '@rentals/engine/operations/guests.js';
import { nameAsTyped } from '@rentals/engine/search.js';

/** A document has capitals only, which would shout from an invoice. */
const capitalised = (name) =>
  name.toLowerCase().replace(/\b[a-z]/g, (first) => first.toUpperCase());

/** A reading's names, spelled as the host typed them for this guest or for one of the family. */
export function namesOf(result, guests) {
  const spelled = (field) =>
    guests.reduce(
      (name, guest) => nameAsTyped(name, guest[field]),
      capitalised(result[field] ?? ''),
    );
  return { firstName: spelled('firstName'), lastName: spelled('lastName') };
}

/** The lead guest has a record from the booking on, and counts only once there is a document. */
export const countEntered = (guests) =>
  guests.filter((guest) => guest.docNumber || !guest.isLead).length;

/**
 * Where a reading, or a guest typed in without one, stands in a stay's party: the `known` guest whose
 * document it is, the `lead` who still lacks one, and whether it `isLast`.
 */
export function placeInParty(stay, guests, result) {
  const known = result && guests.find((guest) => isSameDocument(result, guest));
  return {
    known,
    lead: guests.find((guest) => guest.isLead && !guest.docNumber),
    isFirst: guests.every((guest) => !guest.docNumber),
    isLast: countEntered(guests) + (known ? 0 : 1) === stay.adults + stay.children,
  };
}
