import { growBlock, SHORTEST_LINE } from './block.js';
import { countPresent, placeOn, traceLine } from './line.js';
import { findSeeds } from './seeds.js';

// A zone is at least 30 characters long, and a level shows it best at 5 to 12 pixels each.
const [SHORTEST_SIDE_SEARCHED, LIKELIEST_SIDE, MOST_PIXELS_SEARCHED] = [140, 520, 2.2e6];
const SEEDS_A_LEVEL = 10;

const longSide = (level) => Math.max(level.width, level.height);

function levelsToSearch(pyramid) {
  const unlikeliness = (level) => Math.abs(Math.log(longSide(level) / LIKELIEST_SIDE));
  return pyramid
    .filter((level) => longSide(level) >= SHORTEST_SIDE_SEARCHED)
    .filter((level) => level.data.length <= MOST_PIXELS_SEARCHED)
    .sort((a, b) => unlikeliness(a) - unlikeliness(b));
}

function liesOn(line, seed) {
  const { k, down } = placeOn(line, seed);
  return Math.abs(down) < 0.6 && k > line[0].k && k < line[line.length - 1].k;
}

/** Yields each block of long fixed-pitch lines, and `[]` for print that is too short to be one. */
export function* searchBlocks(pyramid) {
  for (const level of levelsToSearch(pyramid)) {
    const known = [];
    let tried = 0;
    for (const seed of findSeeds(level)) {
      if (known.some((line) => liesOn(line, seed))) continue;
      if (tried++ === SEEDS_A_LEVEL) break;
      const line = traceLine(pyramid, seed);
      if (!line) continue;
      const block = countPresent(line) >= SHORTEST_LINE ? growBlock(pyramid, line) : [];
      known.push(...block);
      yield block;
    }
  }
}
