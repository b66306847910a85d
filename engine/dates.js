import moment from 'moment';

export const MAX_NIGHTS = 366;

const FORMAT = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;
const FRIDAY = 5;
const SATURDAY = 6;

// A stay date is a calendar date. It is worked on in UTC, where every day has 24 hours, and
// remembered, because pricing and the calendar ask about the same few hundred dates again and again.
const daysByDate = new Map();
const daysByNumber = new Map();

function remember(instant) {
  const day = {
    date: instant.locale('en').format(FORMAT),
    number: instant.valueOf() / DAY_MS,
    weekday: instant.isoWeekday(),
  };
  daysByDate.set(day.date, day);
  daysByNumber.set(day.number, day);
  return day;
}

const dayOf = (date) => daysByDate.get(date) ?? remember(moment.utc(date, FORMAT, true));
const dayAt = (number) => daysByNumber.get(number) ?? remember(moment.utc(number * DAY_MS));

export const isDate = (text) =>
  daysByDate.has(text) ||
  (/^(19|2[01])\d\d-/.test(text) && moment.utc(text, FORMAT, true).isValid());

export const addDays = (date, days) => dayAt(dayOf(date).number + days).date;

/** 29 February becomes the 28th in a common year. */
export const addYears = (date, years) =>
  remember(moment.utc(date, FORMAT).add(years, 'years')).date;

export const daysBetween = (from, to) => dayOf(to).number - dayOf(from).number;

/** 1 is Monday and 7 is Sunday. */
const weekdayOf = (date) => dayOf(date).weekday;

export const isWeekendNight = (date) => weekdayOf(date) === FRIDAY || weekdayOf(date) === SATURDAY;

export const countNights = ({ checkIn, checkOut }) => daysBetween(checkIn, checkOut);

/** A night is named by the date on which it starts, so check-out day is not among them. */
export function nightsOf({ checkIn, checkOut }) {
  const nights = [];
  const end = dayOf(checkOut).number;
  for (let number = dayOf(checkIn).number; number < end; number += 1)
    nights.push(dayAt(number).date);
  return nights;
}

/** Windows include both ends, and a missing end is open. */
export const isWithin = (date, from, to) => (!from || from <= date) && (!to || date <= to);

const MINUTE_MS = 60_000;
const zones = new Map();

function zoneOf(timeZone) {
  if (!zones.has(timeZone)) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' };
    zones.set(timeZone, { format: new Intl.DateTimeFormat('en-US', { timeZone, ...parts }) });
  }
  return zones.get(timeZone);
}

/** The calendar date in a time zone at an instant. A search asks for every unit, so the last is kept. */
export function dateIn(timeZone, instant) {
  const zone = zoneOf(timeZone);
  const minute = Math.floor(new Date(instant) / MINUTE_MS);
  if (zone.minute !== minute) {
    const [month, day, year] = zone.format.format(new Date(instant)).split('/');
    Object.assign(zone, { minute, date: `${year}-${month}-${day}` });
  }
  return zone.date;
}

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}
