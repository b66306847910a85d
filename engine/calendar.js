import { byArrival } from './attention.js';
import { holdsNights } from './status.js';

/** Gives each record a `lane`. Those that overlap, even through others, share their row's `lanes`. */
function inLanes(records) {
  const bars = [];
  let group = [];
  let laneEnds = [];
  for (const record of records.sort(byArrival)) {
    if (laneEnds.every((end) => end <= record.checkIn)) [group, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= record.checkIn);
    const bar = { record, lane: free === -1 ? laneEnds.length : free };
    laneEnds[bar.lane] = record.checkOut;
    group.push(bar);
    bars.push(bar);
    for (const each of group) each.lanes = laneEnds.length;
  }
  return bars;
}

/**
 * A unit's row of the calendar: `bars` for the stays and the owner's blocks, which take nights, and
 * the `closures` of channels, which lie behind them and take none.
 */
export function calendarRow(unitId, { reservations, blocks }) {
  const isHere = (record) => record.unitId === unitId;
  const closed = blocks.filter(isHere);
  return {
    bars: inLanes([
      ...reservations.filter(isHere).filter(holdsNights),
      ...closed.filter((block) => !block.channelId),
    ]),
    closures: closed.filter((block) => block.channelId),
  };
}

export const holdsNight = ({ checkIn, checkOut }, night) => checkIn <= night && night < checkOut;
