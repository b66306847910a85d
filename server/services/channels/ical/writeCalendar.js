import ical from 'ical-generator';

/** A calendar of all-day events that say nothing about the guest. */
export function writeCalendar(name, events) {
  const calendar = ical({ name, prodId: '//Rentals//Availability//EN' });
  for (const { uid, updatedAt, checkIn, checkOut } of events) {
    calendar.createEvent({
      id: `${uid}@rentals`,
      allDay: true,
      start: new Date(checkIn),
      end: new Date(checkOut),
      stamp: new Date(updatedAt),
      summary: 'Not available',
    });
  }
  return `${calendar}\r\n`;
}
