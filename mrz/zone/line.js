// A line is a list of marks in order: measured cells, each with its column number `k`.
import { measureCells } from '../network/look.js';

const USUAL_HEIGHT = 0.97;
const [OPENING, STRIDE, WIDEST_GAP, LONGEST] = [8, 4, 3.5, 48];
// How many columns either side have a say in a cell's place, and in its height and slant.
const [PLACE_REACH, SHAPE_REACH] = [5, 12];

export const isPresent = (mark) => mark.presence > 0.5;
export const countPresent = (marks) => marks.filter(isPresent).length;
const columnsFrom = (first, count) => Array.from({ length: count }, (_, i) => first + i);

function makeCell(x, y, ux, uy, height, slant) {
  return { x, y, ux, uy, vx: slant * ux - height * uy, vy: slant * uy + height * ux };
}

/** The cell at column `k`, from a fit to the marks near it, so perspective and curl are followed. */
export function cellAt(line, k) {
  // prettier-ignore
  let sum = 0, sumD = 0, sumDD = 0, sumX = 0, sumY = 0, sumDX = 0, sumDY = 0,
    shapeSum = 0, height = 0, slant = 0;
  for (let i = 0; i < line.length; i++) {
    const mark = line[i];
    const d = mark.k - k;
    const trust = mark.presence > 0.5 ? mark.presence * mark.presence : 1e-9;
    const weight = trust * (Math.exp((-d * d) / (2 * PLACE_REACH * PLACE_REACH)) + 1e-4);
    sum += weight;
    sumD += weight * d;
    sumDD += weight * d * d;
    sumX += weight * mark.x;
    sumY += weight * mark.y;
    sumDX += weight * d * mark.x;
    sumDY += weight * d * mark.y;
    const shapeWeight = trust / (SHAPE_REACH * SHAPE_REACH + d * d);
    shapeSum += shapeWeight;
    height += shapeWeight * mark.height;
    slant += shapeWeight * mark.slant;
  }
  const spread = sum * sumDD - sumD * sumD;
  const ux = (sum * sumDX - sumD * sumX) / spread;
  const uy = (sum * sumDY - sumD * sumY) / spread;
  const x = (sumX - ux * sumD) / sum;
  const y = (sumY - uy * sumD) / sum;
  return makeCell(x, y, ux, uy, height / shapeSum, slant / shapeSum);
}

function measure(pyramid, columns, guess) {
  const marks = measureCells(pyramid, columns.map(guess));
  return marks.map((mark, at) => Object.assign(mark, { k: columns[at] }));
}

/** Measures `count` columns from `first` on, where the line expects them. */
export function remeasure(pyramid, line, first, count) {
  return measure(pyramid, columnsFrom(first, count), (k) => cellAt(line, k));
}

/** Adds marks at one end until blanks outweigh print, which lets it cross a spot of glare. */
function extend(pyramid, start, way) {
  let line = start;
  let blanks = 0;
  for (let added = 0; blanks < WIDEST_GAP && added < LONGEST; added += STRIDE) {
    const first = way > 0 ? line[line.length - 1].k + 1 : line[0].k - STRIDE;
    const marks = remeasure(pyramid, line, first, STRIDE);
    line = way > 0 ? [...line, ...marks] : [...marks, ...line];
    for (const { presence } of way > 0 ? marks : marks.reverse()) {
      if (blanks < WIDEST_GAP) blanks = Math.max(0, blanks + 1 - 1.6 * presence);
    }
  }
  return line;
}

/** Walks both ways from a seed until the characters end. Null if the seed is not on print. */
export function traceLine(pyramid, { x, y, ux, uy }) {
  const guess = (k) => makeCell(x + k * ux, y + k * uy, ux, uy, USUAL_HEIGHT, 0);
  const rough = measure(pyramid, columnsFrom(-OPENING / 2, OPENING), guess);
  if (countPresent(rough) < OPENING / 2) return null;
  const opening = remeasure(pyramid, rough, -OPENING / 2, OPENING);
  if (countPresent(opening) < OPENING / 2 + 1) return null;
  return extend(pyramid, extend(pyramid, opening, 1), -1);
}

export const turnLine = (line) => line.map((mark) => ({ ...mark, k: -mark.k })).reverse();

export function middleColumn(line) {
  const present = line.filter(isPresent);
  return present[present.length >> 1].k;
}

/** A point's place against the line: its column, and its distance below in letter heights. */
export function placeOn(line, point) {
  let place = { k: middleColumn(line) };
  for (let round = 0; round < 2; round++) {
    const k = Math.max(line[0].k, Math.min(line[line.length - 1].k, place.k));
    const { x, y, ux, uy, vx, vy } = cellAt(line, k);
    const [dx, dy, area] = [point.x - x, point.y - y, ux * vy - uy * vx];
    place = { k: k + (dx * vy - dy * vx) / area, down: (ux * dy - uy * dx) / area };
  }
  return place;
}
