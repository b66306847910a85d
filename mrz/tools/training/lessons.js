// What each network learns. `pose` picks a cell to look at and what the answer should be;
// `grade` writes the loss gradient for the network's scores and returns the loss.
import { GLYPH_PATCH, GUIDE_PATCH, shiftCell, turnCell } from '../../image/patch.js';
import { buildPyramid } from '../../image/pyramid.js';
import { sigmoid, softmax } from '../../network/network.js';
import { ALPHABET } from '../../text/alphabet.js';

const NOT_A_CHARACTER = ALPHABET.length;
const GEOMETRY_WEIGHT = 25;

/** The cell as a reader might misjudge it: `height` and `slant` are the corrections it needs. */
function misjudge(cell, { height, slant, pitch, angle }) {
  const [ux, tall] = [cell.ux * Math.exp(pitch), cell.vy * Math.exp(-height)];
  return { ...cell, ux, uy: ux * angle, vx: -slant * ux, vy: tall };
}

/** A place with no character: past the end of a row, or above or below one. */
function emptyCell(random, { cells, rows, columns, leading }) {
  const kind = random.next();
  if (kind < 0.6) {
    const way = random.pick([-1, 1]);
    const end = cells[random.int(0, rows - 1) * columns + (way < 0 ? 0 : columns - 1)];
    return shiftCell(end, way * (random.pick([1, 1, 2]) + random.bell(0.1)), random.bell(0.15));
  }
  const column = random.int(0, columns - 1);
  const along = random.spread(0.5);
  if (kind < 0.75) return shiftCell(cells[column], along, random.range(0.7, leading - 0.7));
  const down = random.range(0.75, 2);
  return kind < 0.9
    ? shiftCell(cells[column], along, -down)
    : shiftCell(cells[(rows - 1) * columns + column], along, down);
}

/** A cell on the print, but as wide as two characters or as half of one. */
function outOfScale(random, { cells }) {
  const cell = shiftCell(random.pick(cells), random.spread(0.5), random.spread(0.4));
  const scale = random.chance(0.7) ? random.range(1.7, 3.2) : random.range(0.35, 0.55);
  return { ...cell, ux: cell.ux * scale, vy: cell.ux * scale };
}

/** The sheet cut off just below or beside the cell, as in a tight crop. */
function cutClose(random, { pyramid }, cell) {
  const [{ data, width: stride, height: full }] = pyramid;
  const cut = (size, place, step) => Math.max(4, Math.min(size, Math.ceil(place + step)));
  const width = random.chance(0.3) ? cut(stride, cell.x, cell.ux * random.range(0.4, 1)) : stride;
  const height = random.chance(0.8) ? cut(full, cell.y, cell.vy * random.range(0.5, 1.2)) : full;
  const kept = new Uint8Array(width * height);
  for (let y = 0; y < height; y++)
    kept.set(data.subarray(y * stride, y * stride + width), y * width);
  return buildPyramid({ data: kept, width, height });
}

const guide = {
  patch: GUIDE_PATCH,
  units: [112, 56, 8],
  blankShare: 0.1,
  batches: 30000,
  pose(random, sheet) {
    const rough = random.chance(0.5) ? 1 : 0.35;
    const [along, down] = [random.spread(0.42 * rough), random.spread(0.45 * rough)];
    const [height, slant] = [random.bell(0.13 * rough), random.bell(0.12 * rough)];
    const error = { height, slant, pitch: random.bell(0.04), angle: random.bell(0.03) };
    const present = !sheet.blank && random.chance(0.75);
    const target = random.pick(sheet.cells);
    const seen = present
      ? shiftCell(misjudge(target, error), -along, -down)
      : misjudge((random.chance(0.3) ? outOfScale : emptyCell)(random, sheet), error);
    const sign = random.pick([1, -1]);
    const answer = { present, turned: sign < 0, shape: [sign * along, sign * down, height, slant] };
    const pyramid =
      present && random.chance(0.12) ? cutClose(random, sheet, target) : sheet.pyramid;
    return { pyramid, cell: sign < 0 ? turnCell(seen) : seen, answer };
  },
  grade(scores, { present, turned, shape }, gradient) {
    let loss = 0;
    (present ? [true, turned] : [false]).forEach((truth, unit) => {
      gradient[unit] = sigmoid(scores[unit]) - Number(truth);
      loss -= Math.log(1 - Math.abs(gradient[unit]) + 1e-9);
    });
    if (!present) return loss;
    shape.forEach((truth, index) => {
      const miss = scores[2 + index] / 4 - truth;
      gradient[2 + index] = (GEOMETRY_WEIGHT / 2) * Math.max(-0.15, Math.min(0.15, miss));
      loss += GEOMETRY_WEIGHT * miss * miss;
    });
    return loss;
  },
};

const glyph = {
  patch: GLYPH_PATCH,
  units: [224, 112, 40],
  blankShare: 0.02,
  batches: 70000,
  pose(random, sheet) {
    const rough = random.chance(0.2) ? 2 : 1;
    const error = {
      height: random.bell(0.025 * rough),
      slant: random.bell(0.03 * rough),
      pitch: random.bell(0.015),
      angle: random.bell(0.015 * rough),
    };
    const target =
      !sheet.blank && random.chance(0.97)
        ? random.pick(sheet.cells)
        : { ...emptyCell(random, sheet), label: NOT_A_CHARACTER };
    const [along, down] = [random.bell(0.045 * rough), random.bell(0.03 * rough)];
    const cell = shiftCell(misjudge(target, error), along, down);
    return { pyramid: sheet.pyramid, cell, answer: target.label };
  },
  grade(scores, label, gradient) {
    const shares = softmax(scores.subarray(0, NOT_A_CHARACTER + 1));
    gradient.set(shares);
    gradient[label] -= 1;
    return -Math.log(shares[label] + 1e-9);
  },
};

export const LESSONS = { guide, glyph };
