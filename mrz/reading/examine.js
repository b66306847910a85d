import { toGrey } from '../image/grey.js';
import { buildPyramid } from '../image/pyramid.js';
import { classifyCells } from '../network/look.js';
import { checkToday } from '../text/dates.js';
import { findFramings, settleCells } from '../zone/framings.js';
import { searchBlocks } from '../zone/search.js';
import { decide } from './decide.js';

const SMALLEST_SIDE = 12;
const FRAMINGS_A_BLOCK = 3;
// These bound the time spent on a frame with no zone. A camera soon sends another; a file does not.
export const EFFORT = {
  still: { mostPixels: 4e6, seedsALevel: 16, blocks: 10, framings: 9 },
  live: { mostPixels: 0.5e6, seedsALevel: 5, blocks: 4, framings: 3 },
};
// A zone this legible will read no differently when found again.
const PLAINLY_LEGIBLE = 0.93;

const merit = (reading) => (reading ? reading.legibility + Number(reading.result.checksValid) : 0);

/**
 * Looks for the zone in one frame. Gives the best `reading` with its `sighting` and `block`, if
 * any, and the `blocks` of print that were traced on the way.
 */
export function examine(frame, today, effort) {
  checkToday(today);
  const pyramid = buildPyramid(toGrey(frame));
  const found = { pyramid, blocks: [], reading: null };
  if (Math.min(frame.width, frame.height) < SMALLEST_SIDE) return found;
  let framingsLeft = effort.framings;
  for (const block of searchBlocks(pyramid, effort)) {
    found.blocks.push(block);
    for (const framing of findFramings(block).slice(0, Math.min(FRAMINGS_A_BLOCK, framingsLeft))) {
      framingsLeft--;
      const cells = settleCells(pyramid, framing);
      const { rows, columns } = framing;
      const sighting = { rows, columns, odds: classifyCells(pyramid, cells) };
      const reading = decide(sighting, today);
      if (merit(reading) > merit(found.reading)) Object.assign(found, { reading, sighting, block });
      if (reading?.result.checksValid) return found;
    }
    if (merit(found.reading) >= PLAINLY_LEGIBLE) break;
    const blocksGrown = found.blocks.filter((lines) => lines.length > 0).length;
    if (framingsLeft === 0 || blocksGrown === effort.blocks) break;
  }
  return found;
}

/** The fields of the zone in a frame of grey, RGB or RGBA pixels, or null if none is found. */
export function readFrame(frame, { today }) {
  return examine(frame, today, EFFORT.still).reading?.result ?? null;
}
