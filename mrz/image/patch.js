// A cell is the place of one character, in frame pixels: its centre (x, y), the step to the next
// character (ux, uy), and the vector from the top of a capital letter to its foot (vx, vy).

/** What each network sees: columns × rows samples over `across` pitches and `down` letter heights. */
export const GUIDE_PATCH = { columns: 12, rows: 16, across: 1.8, down: 2.3, maxPitch: 12 };
export const GLYPH_PATCH = { columns: 16, rows: 20, across: 1.25, down: 1.55, maxPitch: 20 };

// Keeps the faint texture of blank paper from being stretched to the contrast of print.
const VARIANCE_FLOOR = 2;

// Samples beyond the frame are taken for blank paper, which is about this many deviations light.
const [OUTSIDE, PAPER] = [-1, -0.6];

function standardise(out, start, end, { sum, squares, count }) {
  const mean = sum / count;
  const gain = 1 / Math.sqrt(squares / count - mean * mean + VARIANCE_FLOOR);
  for (let at = start; at < end; at++) {
    const value = out[at];
    out[at] = value < 0 ? PAPER : (mean - value) * gain;
  }
}

/** Writes the cell's straightened, contrast-normalised samples into `out` from `start` on. */
export function samplePatch(pyramid, cell, { columns, rows, across, down, maxPitch }, out, start) {
  const pitch = Math.hypot(cell.ux, cell.uy);
  const { data, width, height, scale } =
    pyramid.find((level) => pitch / level.scale <= maxPitch) ?? pyramid[pyramid.length - 1];
  const stepX = (cell.ux * across) / columns / scale;
  const stepY = (cell.uy * across) / columns / scale;
  const maxX = width - 1;
  const maxY = height - 1;
  let sum = 0;
  let squares = 0;
  let count = rows * columns;
  let at = start;
  for (let row = 0; row < rows; row++) {
    const drop = ((row + 0.5) / rows - 0.5) * down;
    let x = (cell.x + drop * cell.vx) / scale - 0.5 - (stepX * (columns - 1)) / 2;
    let y = (cell.y + drop * cell.vy) / scale - 0.5 - (stepY * (columns - 1)) / 2;
    for (const end = at + columns; at < end; at++, x += stepX, y += stepY) {
      if (!(x >= 0 && y >= 0 && x < maxX && y < maxY)) {
        out[at] = OUTSIDE;
        count--;
        continue;
      }
      const left = x | 0;
      const top = y | 0;
      const i = top * width + left;
      const topLeft = data[i];
      const bottomLeft = data[i + width];
      const upper = topLeft + (data[i + 1] - topLeft) * (x - left);
      const lower = bottomLeft + (data[i + width + 1] - bottomLeft) * (x - left);
      const value = upper + (lower - upper) * (y - top);
      out[at] = value;
      sum += value;
      squares += value * value;
    }
  }
  standardise(out, start, at, { sum, squares, count });
}

/** The cell moved by `along` pitches and `down` letter heights. */
export function shiftCell({ x, y, ux, uy, vx, vy }, along, down) {
  return { x: x + along * ux + down * vx, y: y + along * uy + down * vy, ux, uy, vx, vy };
}

/** The same cell seen upside down. */
export function turnCell({ x, y, ux, uy, vx, vy }) {
  return { x, y, ux: -ux, uy: -uy, vx: -vx, vy: -vy };
}
