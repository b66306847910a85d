import { createHash } from 'node:crypto';

const digest = (text) => createHash('md5').update(text).digest('hex');
const compact = (date) => date.replaceAll('-', '');

/** A calendar of all-day events, each `{uid, summary, checkIn, checkOut, lines?}`. */
export const calendarOf = (prodId, events) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `PRODID:${prodId}`,
    ...events.flatMap(({ uid, summary, checkIn, checkOut, lines = [] }) => [
      'BEGIN:VEVENT',
      `DTSTART;VALUE=DATE:${compact(checkIn)}`,
      `DTEND;VALUE=DATE:${compact(checkOut)}`,
      `UID:${uid}`,
      `SUMMARY:${summary}`,
      ...lines,
      'END:VEVENT',
    ]),
    'END:VCALENDAR',
    '',
  ].join('\r\n');

/** One event for each booking, with its confirmation code. Closures get a new UID as they move. */
export const airbnbCalendar = (bookings, closures = []) =>
  calendarOf('-//Airbnb Inc//Hosting Calendar 1.0//EN', [
    ...bookings.map(({ ref, checkIn, checkOut }) => ({
      uid: `${digest(ref)}@airbnb.com`,
      summary: 'Reserved',
      checkIn,
      checkOut,
      lines: [
        `DESCRIPTION:Reservation URL: https://www.airbnb.com/hosting/reservations/de\r\n tails/${ref}`,
      ],
    })),
    ...closures.map((range) => ({
      ...range,
      uid: `${digest(range.checkIn + range.checkOut)}@airbnb.com`,
      summary: 'Airbnb (Not available)',
    })),
  ]);

/** Runs of closed nights under one label, with a UID that stands for the start date. */
export const bookingComCalendar = (runs) =>
  calendarOf(
    '-//admin.booking.com\\, b.v.//NONSGML v1.0//EN',
    runs.map((run) => ({
      ...run,
      uid: `${digest(run.checkIn)}@booking.com`,
      summary: 'CLOSED - Not available',
    })),
  );
