import { addDays } from '../dates.js';

// A month is written 'YYYY-MM'.

export function addMonths(month, count) {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

/** The first and last day of `count` months that begin with `month`. */
export const daysOfMonths = (month, count = 1) => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, count)}-01`, -1),
});

/** The month, the quarter and the year that a month lies in. */
export function periodsAround(month) {
  const inYear = Number(month.slice(5)) - 1;
  return {
    month: daysOfMonths(month),
    quarter: daysOfMonths(addMonths(month, -(inYear % 3)), 3),
    year: daysOfMonths(addMonths(month, -inYear), 12),
  };
}
