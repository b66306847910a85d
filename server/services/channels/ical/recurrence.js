import vm from 'node:vm';
import ICAL from 'ical.js';

import { propertiesNamed } from './components.js';
import { asIcalTime, DAY_MS, momentOf } from './times.js';

const BUDGET_MS = 1000;
const DAYS_BACK = 31;
const DAYS_AHEAD = 730;

const call = new vm.Script('work()');
const context = vm.createContext();

/**
 * Gives `limited(work)`, which throws once all its calls together have run for too long. ical.js
 * searches for ever for the dates of a rule that has none, such as every 30 February.
 */
export function timeBudget() {
  let left = BUDGET_MS;
  return (work) => {
    const began = performance.now();
    context.work = work;
    try {
      return call.runInContext(context, { timeout: Math.max(1, Math.round(left / 2)) });
    } finally {
      left -= performance.now() - began;
    }
  };
}

export const isRecurring = (event) =>
  event[1].some(([name]) => name === 'rrule' || name === 'rdate');

const momentsOf = (event, name) =>
  propertiesNamed(event, name).flatMap((property) =>
    property.slice(3).map((value) => momentOf(property, [value].flat()[0])),
  );

function startsByRule([, , , { until, ...rule }], start, lastWall, clock) {
  const end = until && momentOf(['until', { tzid: start.zone }], until);
  const isPastEnd = (moment) =>
    end.isDate || start.isDate
      ? moment.wall >= end.wall - (end.wall % DAY_MS) + DAY_MS
      : clock.instantOf(moment) > clock.instantOf(end);
  const iterator = ICAL.Recur.fromData(rule).iterator(asIcalTime(start));
  const starts = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    const moment = { ...start, wall: Date.parse(`${next}Z`) };
    if (moment.wall > lastWall || (end && isPastEnd(moment))) break;
    starts.push(moment);
  }
  return starts;
}

/** When a recurring event starts, from a month ago to two years ahead, less the `replaced` starts. */
export function startsOf(event, start, replaced, { clock, today, length }) {
  const firstWall = Date.parse(today) - DAYS_BACK * DAY_MS - length;
  const lastWall = Date.parse(today) + DAYS_AHEAD * DAY_MS;
  const leftOut = new Set([...momentsOf(event, 'exdate'), ...replaced].map(clock.dateOf));
  const byRule = propertiesNamed(event, 'rrule').flatMap((rule) =>
    startsByRule(rule, start, lastWall, clock),
  );
  return [start, ...byRule, ...momentsOf(event, 'rdate')].filter(
    (moment) => moment.wall >= firstWall && !leftOut.has(clock.dateOf(moment)),
  );
}
