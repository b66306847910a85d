import { addDays, sharesNights } from '#engine';
import { fromDay, merged, without } from '#engine/channels/ranges.js';
import { airbnbCalendar, bookingComCalendar } from '../../../scripts/standIn/calendars.js';

const FEEDS = {
  Airbnb(bookings, imported, today) {
    const window = { checkIn: addDays(today, 300), checkOut: addDays(today, 366) };
    const echoes = imported.flatMap((range) => without(range, bookings));
    const listed = bookings.filter(({ checkOut }) => addDays(checkOut, 2) > today);
    return airbnbCalendar(listed, [...echoes, window]);
  },
  'Booking.com'(bookings, imported, today) {
    const closedSeason = { checkIn: '2028-03-01', checkOut: addDays(today, 548) };
    const runs = merged([...bookings, ...imported, closedSeason]).filter(
      (run) => run.checkOut > today,
    );
    return bookingComCalendar(runs.map((run) => fromDay(today, run)));
  },
};

/** A booking site that sells what it believes free, and lists what it imported from us as closed. */
export function simulatedSite(name) {
  const site = {
    name,
    bookings: [],
    imported: [],
    isFree: (range, except) =>
      ![...site.bookings, ...site.imported].some(
        (other) => other !== except && sharesNights(other, range),
      ),
    feed: (today) => FEEDS[name](site.bookings, site.imported, today),
    /** Reads a calendar with no help from the code that wrote it. */
    importCalendar(text) {
      const dateOf = (event, property) =>
        new RegExp(`${property};VALUE=DATE:(\\d{4})(\\d\\d)(\\d\\d)`)
          .exec(event)
          .slice(1)
          .join('-');
      const events = text.split('BEGIN:VEVENT').slice(1);
      site.imported = events.map((event) => ({
        checkIn: dateOf(event, 'DTSTART'),
        checkOut: dateOf(event, 'DTEND'),
      }));
    },
  };
  return site;
}
