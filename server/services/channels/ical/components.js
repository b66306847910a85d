import ICAL from 'ical.js';

import { Refusal } from '#engine';

const NEEDED = new Set(
  `PRODID UID SUMMARY DESCRIPTION STATUS DTSTART DTEND DURATION RRULE RDATE EXDATE RECURRENCE-ID
   TZID TZOFFSETFROM TZOFFSETTO`.split(/\s+/),
);
const DATED = /^(DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)$/;

/** A line that cannot be parsed is dropped, unless it holds dates: then it stays, as unreadable. */
function propertyOf(name, line) {
  try {
    return ICAL.parse.property(line);
  } catch {
    return DATED.test(name) ? [name.toLowerCase(), {}, 'unknown', 'unreadable'] : null;
  }
}

/**
 * Parses a whole calendar into jCal: `[name, properties, components]`. ical.js gives up on a file at
 * its first bad line, so it is handed one line at a time.
 */
export function parseComponents(body) {
  const text = body.replace(/[\0\ufeff]/g, '').trim();
  if (!/^BEGIN:VCALENDAR/i.test(text)) throw new Refusal('notACalendar');
  const root = ['root', [], []];
  const open = [root];
  for (const padded of text.replace(/(?:\r*\n|\r)[ \t]/g, '').split(/[\r\n]+/)) {
    const line = padded.trimEnd();
    const name = /^[\w-]*/.exec(line)[0].toUpperCase();
    const component = /^(?:BEGIN|END):(V[A-Z]+|STANDARD|DAYLIGHT)$/i.exec(line)?.[1].toLowerCase();
    if (component && name === 'BEGIN') {
      // An event inside an event, or a calendar inside anything, follows a part that was lost.
      const parent = { vcalendar: 'root', vevent: 'vcalendar' }[component];
      if (parent && open.at(-1)[0] !== parent) throw new Refusal('calendarCutOff');
      const begun = [component, [], []];
      open.at(-1)[2].push(begun);
      open.push(begun);
    } else if (component) {
      if (open.pop()[0] !== component) throw new Refusal('calendarCutOff');
    } else if (NEEDED.has(name)) {
      const property = propertyOf(name, line);
      if (property) open.at(-1)[1].push(property);
    }
  }
  if (open.length > 1) throw new Refusal('calendarCutOff');
  return ['vcalendar', root[2].flatMap((each) => each[1]), root[2].flatMap((each) => each[2])];
}

export const propertiesNamed = ([, properties], name) =>
  properties.filter(([each]) => each === name);

export const propertyNamed = ([, properties], name) => properties.find(([each]) => each === name);

export const textOf = (component, name) => String(propertyNamed(component, name)?.[3] ?? '').trim();

export const componentsNamed = ([, , components], name) =>
  components.filter(([each]) => each === name);
