import { findBlobs } from './blobs.js';

const [LEAST_PITCH, MOST_PITCH] = [4, 18];
const SHORTEST_CHAIN = 6;
const SLACK = 0.24;
const GRID = 8;

/** Returns `within(x, y, reach)`, which lists the blobs in that square. */
function indexBlobs(blobs, { width, height }) {
  const columns = Math.ceil(width / GRID);
  const rows = Math.ceil(height / GRID);
  const heads = new Int32Array(columns * rows).fill(-1);
  const links = blobs.map(({ x, y }, index) => {
    const square = Math.floor(y / GRID) * columns + Math.floor(x / GRID);
    const next = heads[square];
    heads[square] = index;
    return next;
  });
  return (x, y, reach) => {
    const found = [];
    const left = Math.max(0, ((x - reach) / GRID) | 0);
    const right = Math.min(columns - 1, ((x + reach) / GRID) | 0);
    const bottom = Math.min(rows - 1, ((y + reach) / GRID) | 0);
    for (let row = Math.max(0, ((y - reach) / GRID) | 0); row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        for (let index = heads[row * columns + column]; index >= 0; index = links[index]) {
          const blob = blobs[index];
          if ((blob.x - x) ** 2 + (blob.y - y) ** 2 <= reach * reach) found.push(blob);
        }
      }
    }
    return found;
  };
}

const alike = (a, b) => a.size < 1.7 * b.size && b.size < 1.7 * a.size;

/** Follows equal steps from `first` through `second`, stepping over single gaps once under way. */
function followChain(within, first, second) {
  const chain = [first, second];
  let steps = 1;
  for (let ahead = 1; ;) {
    const last = chain[chain.length - 1];
    const ux = (last.x - first.x) / steps;
    const uy = (last.y - first.y) / steps;
    const near = within(last.x + ahead * ux, last.y + ahead * uy, SLACK * Math.hypot(ux, uy) + 0.3);
    const next = near.find((blob) => alike(blob, last));
    if (next) {
      chain.push(next);
      steps += ahead;
      ahead = 1;
    } else if (ahead === 1 && chain.length > 3) {
      ahead = 2;
    } else {
      return { chain, ux, uy, strength: 2 * chain.length - steps };
    }
  }
}

/**
 * Rows of evenly spaced blobs, longest first, as a point and a step in frame pixels. Fixed-pitch
 * print makes them at any angle; a few characters are enough to trace the rest of the line from.
 */
export function findSeeds(level) {
  const blobs = findBlobs(level);
  const within = indexBlobs(blobs, level);
  const chained = new Set();
  const seeds = [];
  for (const first of blobs) {
    if (chained.has(first)) continue;
    for (const second of within(first.x, first.y, Math.min(MOST_PITCH, 1.7 * first.size + 1))) {
      const pitch = Math.hypot(second.x - first.x, second.y - first.y);
      if (pitch < Math.max(LEAST_PITCH, 0.6 * first.size) || !alike(first, second)) continue;
      if (chained.has(second)) continue;
      const { chain, ux, uy, strength } = followChain(within, first, second);
      if (chain.length < SHORTEST_CHAIN) continue;
      for (const blob of chain) chained.add(blob);
      const { x, y } = chain[chain.length >> 1];
      const { scale } = level;
      seeds.push({ x: x * scale, y: y * scale, ux: ux * scale, uy: uy * scale, strength });
    }
  }
  return seeds.sort((a, b) => b.strength - a.strength);
}
