import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';

import { readCalendar } from './readCalendar.js';

const recent = new LRUCache({
  maxSize: 50_000,
  sizeCalculation: ({ events }) => events.length + 1,
});

/** As `readCalendar`. Most polls bring the last poll's text with new time stamps, and need no parsing. */
export function readCalendarOnce(body, { timeZone, today }) {
  const unstamped = body.replace(/^DTSTAMP:\w*/gm, '');
  const key = createHash('sha256').update(`${timeZone} ${today} ${unstamped}`).digest('base64');
  const calendar = recent.get(key) ?? readCalendar(body, { timeZone, today });
  // An event can be unreadable only because the machine was busy.
  if (calendar.unreadable.length === 0) recent.set(key, calendar);
  return calendar;
}
