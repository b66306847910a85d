import { holdsNights } from './status.js';

/** Check-out day is free for the next arrival. */
export const sharesNights = (a, b) => a.checkIn < b.checkOut && b.checkIn < a.checkOut;

export const fullName = ({ firstName, lastName }) => `${firstName} ${lastName}`.trim();

/** What to call a stay whose channel sent no name. */
export const stayTitle = (reservation) =>
  fullName(reservation.leadGuest) || reservation.siteName || '?';

const meets = (stay) => (other) =>
  other.id !== stay.id && other.unitId === stay.unitId && sharesNights(stay, other);

/** The reservations and owner's blocks that hold any of a stay's nights. */
export const obstaclesTo = (stay, { reservations, blocks }) => [
  ...reservations.filter(holdsNights).filter(meets(stay)),
  ...blocks.filter((block) => !block.channelId).filter(meets(stay)),
];

/** Sites close nights by their own rules, so their blocks warn the owner and refuse nothing. */
export const channelBlocksOn = (stay, { blocks }) =>
  blocks.filter((block) => block.channelId).filter(meets(stay));

/**
 * The problem that names what stands in a stay's way, or null. With the `saved` version of the stay,
 * only nights that it gains count, so one that is in conflict can still be edited.
 */
export function overlapProblem(stay, occupants, saved) {
  const alreadyShared = (other) =>
    saved?.unitId === stay.unitId &&
    (stay.checkIn >= saved.checkIn || other.checkIn >= saved.checkIn) &&
    (stay.checkOut <= saved.checkOut || other.checkOut <= saved.checkOut);
  const obstacle = obstaclesTo(stay, occupants).find((other) => !alreadyShared(other));
  if (!obstacle) return null;
  const { id, checkIn, checkOut } = obstacle;
  const field = 'checkIn';
  return obstacle.leadGuest
    ? { code: 'overlap', field, params: { id, checkIn, checkOut, guest: stayTitle(obstacle) } }
    : { code: 'overlapsBlock', field, params: { id, checkIn, checkOut } };
}
