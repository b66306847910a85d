import { addDays, countNights } from '../dates.js';
import { sharesNights } from '../overlap.js';
import { fromDay, within, without } from './ranges.js';

/** A longer run is more often a closed season than a guest. */
const LONGEST_STAY = 30;

/** The dates that a known stay keeps, given the runs of its remaining nights that are still listed. */
function shrunk(stay, [run], today) {
  if (stay.checkIn >= today) return run;
  // The site's day may begin before the property's, so a running stay can already start tomorrow.
  const goesOn = run.checkIn <= addDays(today, 1);
  return { checkIn: stay.checkIn, checkOut: goesOn ? run.checkOut : today };
}

/**
 * As `matchByUid`, for a feed whose events are only runs of closed nights: it joins touching stays,
 * restarts a running one each day and gives closures the label of bookings.
 */
export function matchByNights(stays, events, { today, echoable, closures, held }) {
  const listed = events.filter((event) => event.kind === 'booking');
  const seen = [];
  const absent = [];
  for (const stay of stays) {
    const runs = stay.checkOut > today ? within(fromDay(today, stay), listed) : [];
    const event = listed.find((each) => sharesNights(each, runs[0] ?? stay));
    if (runs.length > 0) seen.push([stay, { ...shrunk(stay, runs, today), uid: event.uid }]);
    else if (event && stay.checkOut <= today) seen.push([stay, stay]);
    else absent.push(stay);
  }

  const fresh = [];
  const closed = events
    .filter((event) => event.kind === 'closure')
    .map((event) => ({ ...event, reason: 'closed' }));
  const setAside = [...held, ...absent, ...seen.map(([, dates]) => dates)];
  for (const event of listed) {
    for (const open of without(event, setAside)) {
      // Nights that the site had closed already say nothing about our export.
      const echoes = within(open, echoable).flatMap((run) => without(run, closures));
      closed.push(...echoes.map((run) => ({ ...event, ...run, reason: 'echo' })));
      for (const run of without(open, echoes)) {
        const wasClosed = closures.some((closure) => sharesNights(closure, run));
        if (wasClosed || countNights(run) > LONGEST_STAY) {
          closed.push({ ...event, ...run, reason: 'long' });
        } else fresh.push({ ...event, ...run });
      }
    }
    setAside.push(event);
  }
  return { seen, cancelled: [], absent, fresh, closed };
}
