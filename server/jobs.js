/** Each job starts its own schedule and gives back the function that stops it. */
const JOBS = [];

export function startJobs() {
  const stops = JOBS.map((start) => start());
  return () => Promise.all(stops.map((stop) => stop()));
}
