// A block is the parallel lines around a traced one, upright and from the top down.
import { shiftCell } from '../image/patch.js';
import { measureCells } from '../network/look.js';
import { cellAt, countPresent, middleColumn, placeOn, traceLine, turnLine } from './line.js';

export const SHORTEST_LINE = 20;
// Distances to try between lines, in letter heights, and columns to try them at.
const LEADINGS = [1.7, 2.4, 3.05, 1.25];
const PROBES = [-4.25, 0, 2.25, 5];

function findNeighbour(pyramid, line, side) {
  const middle = middleColumn(line);
  const origins = PROBES.map((offset) => cellAt(line, middle + offset));
  for (const leading of LEADINGS) {
    const probes = origins.map((cell) => shiftCell(cell, 0, side * leading));
    const marks = measureCells(pyramid, probes);
    if (countPresent(marks) < 2) continue;
    const best = marks.reduce((a, b) => (b.presence > a.presence ? b : a));
    const next = traceLine(pyramid, { ...origins[1], x: best.x, y: best.y });
    if (!next || countPresent(next) < SHORTEST_LINE) continue;
    if (side * placeOn(line, cellAt(next, middleColumn(next))).down > 1) return next;
  }
  return null;
}

export function growBlock(pyramid, traced) {
  const lines = [traced];
  for (const side of [1, -1]) {
    let line = traced;
    for (let added = 0; added < 2 && (line = findNeighbour(pyramid, line, side)); added++) {
      if (side > 0) lines.push(line);
      else lines.unshift(line);
    }
  }
  const turned = lines.flat().reduce((sum, mark) => sum + mark.presence * mark.turned, 0);
  return turned > 0 ? lines.map(turnLine).reverse() : lines;
}
