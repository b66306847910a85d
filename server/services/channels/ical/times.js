import ICAL from 'ical.js';

import { dateIn, isDate, isTimeZone } from '#engine';
import { componentsNamed, textOf } from './components.js';

// A moment is `{wall, zone}`: its clock reading as UTC milliseconds, and its zone if it names one.

// ical.js makes '2027-06-10T::' of eight digits that lack VALUE=DATE.
const WRITTEN = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z?))?$/;

export const DAY_MS = 86_400_000;

/** Reads one value of a jCal date property, or gives null. */
export function momentOf(property, value = property?.[3]) {
  const [, date, time, seconds = '00', utc] = WRITTEN.exec(value) ?? [];
  const wall = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  if (!isDate(date) || Number.isNaN(wall)) return null;
  return { wall, isDate: !time, zone: time && (utc ? 'UTC' : property[1].tzid) };
}

export const asIcalTime = ({ wall }) =>
  ICAL.Time.fromDateTimeString(new Date(wall).toISOString().slice(0, 19));

function namedOffsets(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  function offsetAt(instant) {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(
      format.format(instant),
    );
    return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * 60_000;
  }
  return (wall) => offsetAt(wall - offsetAt(wall));
}

/** Gives a zone's offset at a clock reading, or null for a zone that is neither known nor defined. */
function offsetsOf(zone, calendar, limited) {
  // Some programs put a path before the name: /mozilla.org/20050126_1/Europe/Berlin.
  const name = [zone, zone.split('/').slice(-2).join('/')].find(isTimeZone);
  if (name) return namedOffsets(name);
  const definition = componentsNamed(calendar, 'vtimezone').find(
    (each) => textOf(each, 'tzid') === zone,
  );
  if (!definition) return null;
  const defined = new ICAL.Timezone(new ICAL.Component(definition));
  return (wall) => limited(() => defined.utcOffset(asIcalTime({ wall }))) * 1000;
}

/**
 * Places a calendar's moments. `dateOf` gives the date in the property's zone; dates stay dates, and a
 * time without a usable zone is the property's own.
 */
export function clockOf(calendar, propertyZone, limited) {
  const zones = new Map();
  function offsets(zone) {
    if (!zones.has(zone)) zones.set(zone, offsetsOf(zone, calendar, limited));
    return zones.get(zone);
  }
  const instantOf = ({ wall, zone }) =>
    wall - ((zone && offsets(zone)) || offsets(propertyZone))(wall);
  const dateOf = (moment) =>
    moment.zone
      ? dateIn(propertyZone, instantOf(moment))
      : new Date(moment.wall).toISOString().slice(0, 10);
  return { instantOf, dateOf };
}
