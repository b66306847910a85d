import ICAL from 'ical.js';

import { countNights, isDate, Refusal } from '#engine';
import { componentsNamed, parseComponents, propertyNamed, textOf } from './components.js';
import { readLabel } from './labels.js';
import { isRecurring, startsOf, timeBudget } from './recurrence.js';
import { clockOf, DAY_MS, momentOf } from './times.js';

const MAX_EVENTS = 5000;
const CONFIRMATION_CODE =
  /(?:\/reservations?\/details\/|itinerary\?code=)(\w+)|confirmation code:\s*(\w+)/i;
const SITES = [
  [/airbnb/i, 'Airbnb'],
  [/booking\.com/i, 'Booking.com'],
  [/vrbo|homeaway|fewo-direkt|abritel/i, 'Vrbo'],
  [/smoobu/i, 'Smoobu'],
  [/google/i, 'Google Calendar'],
];

/** The site that a host name or a calendar's PRODID belongs to, if it is a well-known one. */
export const siteNamedIn = (text) => SITES.find(([sign]) => sign.test(text))?.[1];

function endOf(event, start) {
  const end = propertyNamed(event, 'dtend');
  if (end) return momentOf(end);
  const duration = textOf(event, 'duration');
  const untold = start.isDate ? DAY_MS : 0;
  return {
    ...start,
    wall: start.wall + (duration ? ICAL.Duration.fromString(duration).toSeconds() * 1000 : untold),
  };
}

/** The ranges of an event: one, or many if it recurs. Throws if its dates cannot be read. */
function rangesOf(event, replaced, { clock, today, limited }) {
  const start = momentOf(propertyNamed(event, 'dtstart'));
  const end = endOf(event, start);
  const rangeFrom = (moment) => ({
    checkIn: clock.dateOf(moment),
    checkOut: clock.dateOf({ ...end, wall: end.wall + moment.wall - start.wall }),
  });
  const { checkIn, checkOut } = rangeFrom(start);
  if (checkOut < checkIn || !isDate(checkOut)) throw new RangeError('The event has no usable end');
  if (!isRecurring(event)) return [{ checkIn, checkOut }];
  const length = end.wall - start.wall;
  return limited(() => startsOf(event, start, replaced, { clock, today, length }).map(rangeFrom));
}

function kindOf(event, labelled, byNights) {
  const status = textOf(event, 'status').toUpperCase();
  if (status === 'CANCELLED' || labelled === 'cancelled') return 'cancelled';
  const repeats = isRecurring(event) || propertyNamed(event, 'recurrence-id');
  if (repeats || status === 'TENTATIVE' || labelled === 'tentative') return 'closure';
  return labelled === 'closure' && !byNights ? 'closure' : 'booking';
}

/** The starts that other events of a series stand in for, by UID. */
function replacedStarts(events) {
  const starts = new Map();
  for (const event of events) {
    const moment = momentOf(propertyNamed(event, 'recurrence-id'));
    const uid = textOf(event, 'uid');
    if (moment) starts.set(uid, [...(starts.get(uid) ?? []), moment]);
  }
  return starts;
}

const writtenDate = (event, name) => textOf(event, name).slice(0, 10);

/**
 * Reads a calendar feed into `events` (`{kind, uid, code, label, guest, checkIn, checkOut}`, where
 * `kind` is booking, closure or cancelled) and `unreadable` ones. Refuses all but a whole calendar.
 */
export function readCalendar(body, { timeZone, today }) {
  const calendar = parseComponents(body);
  const site = siteNamedIn(textOf(calendar, 'prodid'));
  const byNights = site === 'Booking.com';
  const listed = componentsNamed(calendar, 'vevent');
  const replaced = replacedStarts(listed);
  const limited = timeBudget();
  const context = { today, limited, clock: clockOf(calendar, timeZone, limited) };
  const labels = new Map();
  const events = new Map();
  const unreadable = [];

  for (const event of listed) {
    const uid = textOf(event, 'uid').slice(0, 300) || null;
    const label = textOf(event, 'summary').slice(0, 200);
    if (!labels.has(label)) labels.set(label, readLabel(label));
    const { kind: labelled, guest } = labels.get(label);
    const kind = kindOf(event, labelled, byNights);
    const code =
      CONFIRMATION_CODE.exec(textOf(event, 'description'))?.slice(1).find(Boolean) ?? null;
    try {
      for (const range of rangesOf(event, replaced.get(uid) ?? [], context)) {
        const nights = countNights(range);
        if (nights === 0 || (labelled === 'helper' && nights === 1)) continue;
        const read = { kind, uid, code, label, guest: guest ?? null, ...range };
        events.set(`${kind} ${uid ?? label} ${range.checkIn} ${range.checkOut}`, read);
      }
    } catch {
      const dates = {
        checkIn: writtenDate(event, 'dtstart'),
        checkOut: writtenDate(event, 'dtend'),
      };
      // A cancellation needs no dates: its UID says which stay it ends.
      if (kind === 'cancelled') events.set(`${kind} ${uid}`, { kind, uid, code, ...dates });
      else if (labelled !== 'helper') unreadable.push({ uid, label, ...dates });
    }
    if (events.size + unreadable.length > MAX_EVENTS) {
      throw new Refusal('tooManyEvents', { params: { max: MAX_EVENTS } });
    }
  }
  return { site, byNights, events: [...events.values()], unreadable };
}
