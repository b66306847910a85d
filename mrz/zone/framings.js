import { SHAPES } from '../text/layouts.js';
import { cellAt, middleColumn, placeOn, remeasure } from './line.js';

// Misfit counts the cells that a framing gets wrong: blank ones inside it, printed ones outside.
const [MOST_MISFIT_A_LINE, RIVAL_MISFIT] = [5, 2];
const [OVERRUN_MISFIT, STAGGER_MISFIT] = [1.5, 1.2];
// Real print wanders a little from the fixed pitch; this much of the measured drift is believed.
const DRIFT_BELIEVED = 0.6;

function misfitOf(line, first, columns) {
  let misfit = columns;
  const presenceAt = (k) => line[k - line[0].k]?.presence ?? 0;
  for (let k = first; k < first + columns; k++) misfit -= presenceAt(k);
  // Print that runs on unbroken means a longer line; print after a gap is something else.
  for (const way of [-1, 1]) {
    let k = way < 0 ? first - 1 : first + columns;
    for (let unbroken = 1; unbroken > 0.05; k += way) {
      misfit += OVERRUN_MISFIT * unbroken * presenceAt(k);
      unbroken *= Math.sqrt(presenceAt(k));
    }
  }
  return misfit;
}

/** Each way to cut these lines to `columns`. They start together, unless one plainly does not. */
function frameLines(lines, columns) {
  const [top] = lines;
  const offsets = lines.map((line) => {
    const k = middleColumn(line);
    return k - Math.round(placeOn(top, cellAt(line, k)).k);
  });
  const framings = [];
  for (let first = top[0].k - 4; first <= top[top.length - 1].k - columns + 5; first++) {
    const cuts = lines.map((line, row) =>
      [0, -1, 1]
        .map((stagger) => {
          const start = first + offsets[row] + stagger;
          const misfit = misfitOf(line, start, columns) + Math.abs(stagger) * STAGGER_MISFIT;
          return { line, start, misfit };
        })
        .reduce((a, b) => (b.misfit < a.misfit ? b : a)),
    );
    const misfit = cuts.reduce((sum, cut) => sum + cut.misfit, 0) / lines.length;
    const key = `${columns}:${cuts.map((cut) => cut.start)}`;
    framings.push({ rows: lines.length, columns, cuts, misfit, key });
  }
  return framings
    .sort((a, b) => a.misfit - b.misfit)
    .filter(({ key }, at) => framings.findIndex((other) => other.key === key) === at);
}

/** The ways in which a block could be a zone, best fit first. */
export function findFramings(block) {
  const framings = SHAPES.flatMap(({ rows, columns }) =>
    block.slice(rows - 1).flatMap((_, top) => frameLines(block.slice(top, top + rows), columns)),
  );
  framings.sort((a, b) => a.misfit - b.misfit);
  const limit = Math.min(MOST_MISFIT_A_LINE, framings[0]?.misfit + RIVAL_MISFIT);
  return framings.filter(({ misfit }) => misfit <= limit);
}

/** The framing's cells in reading order, each centred on its character. */
export function settleCells(pyramid, { cuts, columns }) {
  return cuts.flatMap(({ line, start }) => {
    const marks = remeasure(pyramid, line, start, columns);
    return marks.map((mark) => {
      const cell = cellAt(marks, mark.k);
      const { x, y, ux, uy } = cell;
      const drift = ((mark.x - x) * ux + (mark.y - y) * uy) / (ux * ux + uy * uy);
      const step = drift * DRIFT_BELIEVED * mark.presence;
      return { ...cell, x: x + step * ux, y: y + step * uy };
    });
  });
}
