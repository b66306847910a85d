import { growBlock, SHORTEST_LINE } from './block.js';
import { countPresent, placeOn, traceLine } from './line.js';
import { findSeeds } from './seeds.js';

// A zone is at least 30 characters long, and a level shows it best at 5 to 12 pixels each.
const [SHORTEST_SIDE_SEARCHED, LIKELIEST_SIDE] = [140, 520];
const LONG_SEED = 7;

const longSide = (level) => Math.max(level.width, level.height);

function levelsToSearch(pyramid, mostPixels) {
  const unlikeliness = (level) => Math.abs(Math.log(longSide(level) / LIKELIEST_SIDE));
  return pyramid
    .filter((level) => longSide(level) >= SHORTEST_SIDE_SEARCHED)
    .filter((level) => level.data.length <= mostPixels)
    .sort((a, b) => unlikeliness(a) - unlikeliness(b));
}

function liesOn(line, seed) {
  const { k, down } = placeOn(line, seed);
  return Math.abs(down) < 0.6 && k > line[0].k && k < line[line.length - 1].k;
}

// In very small print, every other character can fade or merge with its neighbour.
function traceAtHalfStep(pyramid, seed) {
  const isLong = seed.strength >= LONG_SEED;
  return isLong ? traceLine(pyramid, { ...seed, ux: seed.ux / 2, uy: seed.uy / 2 }) : null;
}

/** Yields each block of long fixed-pitch lines, and `[]` for print that is too short to be one. */
export function* searchBlocks(pyramid, { mostPixels, seedsALevel }) {
  for (const level of levelsToSearch(pyramid, mostPixels)) {
    const tracedHere = [];
    let tried = 0;
    for (const seed of findSeeds(level)) {
      if (tracedHere.some((line) => liesOn(line, seed))) continue;
      if (tried++ === seedsALevel) break;
      const line = traceLine(pyramid, seed) ?? traceAtHalfStep(pyramid, seed);
      if (!line) continue;
      const block = countPresent(line) >= SHORTEST_LINE ? growBlock(pyramid, line) : [];
      tracedHere.push(...block);
      yield block;
    }
  }
}
