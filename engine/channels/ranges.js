import { sharesNights } from '../overlap.js';

// A range is `{checkIn, checkOut}`. A closure can run for years, so nights are never listed one by one.

export const datesOf = ({ checkIn, checkOut }) => ({ checkIn, checkOut });
export const sameDates = (a, b) => a.checkIn === b.checkIn && a.checkOut === b.checkOut;
export const byCheckIn = (a, b) => (a.checkIn > b.checkIn) - (a.checkIn < b.checkIn);

const later = (a, b) => (a > b ? a : b);
const earlier = (a, b) => (a < b ? a : b);

/** The same nights as the fewest ranges, in order. */
export function merged(ranges) {
  const runs = [];
  for (const range of [...ranges].sort(byCheckIn)) {
    const last = runs.at(-1);
    if (last && range.checkIn <= last.checkOut)
      last.checkOut = later(last.checkOut, range.checkOut);
    else runs.push(datesOf(range));
  }
  return runs;
}

/** The runs of a range's nights that any of `others` holds. */
export const within = (range, others) =>
  merged(others.filter((other) => sharesNights(range, other))).map((run) => ({
    checkIn: later(run.checkIn, range.checkIn),
    checkOut: earlier(run.checkOut, range.checkOut),
  }));

/** The runs of a range's nights that none of `others` holds. */
export function without(range, others) {
  const gaps = [];
  let from = range.checkIn;
  for (const run of within(range, others)) {
    gaps.push({ checkIn: from, checkOut: run.checkIn });
    from = run.checkOut;
  }
  gaps.push({ checkIn: from, checkOut: range.checkOut });
  return gaps.filter((gap) => gap.checkIn < gap.checkOut);
}

export const isCovered = (range, others) => without(range, others).length === 0;

export const fromDay = (day, range) => ({
  checkIn: later(day, range.checkIn),
  checkOut: range.checkOut,
});
