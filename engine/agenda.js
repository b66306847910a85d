import { byArrival } from './attention.js';
import { holdsNights } from './status.js';

/** Many hosts never press Check in, so a confirmed stay is in house by its dates alone. */
function partOfDay({ status, checkIn, checkOut }, today) {
  if (checkOut === today) return 'departures';
  if (checkOut < today || status === 'checkedOut') return null;
  if (checkIn === today) return 'arrivals';
  if (status === 'checkedIn') return 'inHouse';
  if (status === 'pending') return null;
  return checkIn < today ? 'inHouse' : 'upcoming';
}

/** Today's `arrivals`, `departures` and `inHouse` stays, and the confirmed `upcoming` ones. */
export function agendaOf(reservations, todayOf) {
  const agenda = { arrivals: [], departures: [], inHouse: [], upcoming: [] };
  for (const stay of reservations.filter(holdsNights)) {
    agenda[partOfDay(stay, todayOf(stay.unitId))]?.push(stay);
  }
  for (const stays of Object.values(agenda)) stays.sort(byArrival);
  return agenda;
}
