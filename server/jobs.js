import { startRequestJob } from './services/bookingRequests.js';
import { startChannelSchedule } from './services/channels/schedule.js';
import { startConflictMailJob } from './services/conflictMail.js';

/** Each job starts its own schedule and gives back the function that stops it. */
const JOBS = [startChannelSchedule, startConflictMailJob, startRequestJob];

export function startJobs() {
  const stops = JOBS.map((start) => start());
  return () => Promise.all(stops.map((stop) => stop()));
}
