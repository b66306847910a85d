import { ALPHABET, DIGITS, FILLER } from '../../text/alphabet.js';
import { distanceAt } from './typefaces.js';

const [ROWS, COLUMNS, MARGIN] = [3, 14, 2.2];
// The characters that are common or easily confused are practised more.
const PRACTICE = `${ALPHABET}${ALPHABET}${DIGITS}000OOODQMNHWBK<<<<`;

function chooseStyle(random, { standard, others }) {
  const isStandard = random.chance(0.84);
  const height = random.chance(0.7) ? random.range(0.88, 1.06) : random.range(0.75, 1.3);
  return {
    typeface: random.pick(isStandard ? standard : others),
    height,
    width: Math.min(1.15, Math.sqrt(height) * (0.98 + random.bell(0.07))),
    weight: random.chance(0.7) ? random.range(-0.02, 0.025) : random.range(-0.04, 0.055),
    warp: random.range(0.004, 0.028),
    roughness: random.chance(0.25) ? random.range(0, 0.025) : 0,
    digitHeight: isStandard ? random.range(0.96, 1.03) : random.range(1, 1.08),
    fillerHeight: random.range(0.8, isStandard ? 1.15 : 1.4),
    softness: random.chance(0.1) ? 0.3 : 1,
  };
}

/** Inks one character, bent at random so that no detail of one cut of the font is relied on. */
function inkGlyph(random, page, style, { x, y, ux, vy, label }) {
  const char = ALPHABET[label];
  const stretch = DIGITS.includes(char) ? style.digitHeight : 1;
  const tall = vy * (char === FILLER ? style.fillerHeight : stretch) * (1 + random.bell(0.015));
  const wide = ux * style.width * (1 + random.bell(0.04));
  const middle = y - (vy * (stretch - 1)) / 2 + vy * random.bell(char === FILLER ? 0.035 : 0.015);
  const bend = Array.from({ length: 10 }, () => random.bell(style.warp));
  const weight = style.weight + random.bell(0.005);
  const sharpness = tall / style.softness;
  const [left, right] = [Math.max(0, (x - 0.62 * wide) | 0), Math.min(page.width, x + 0.62 * wide)];
  const bottom = Math.min(page.height, middle + 0.75 * tall);
  for (let row = Math.max(0, (middle - 0.75 * tall) | 0); row < bottom; row++) {
    const v = (2 * (row + 0.5 - middle)) / tall;
    for (let column = left; column < right; column++) {
      const u = (3 * (column + 0.5 - x)) / wide;
      const inU = Math.max(0, 1 - u * u);
      const inV = Math.max(0, 1 - v * v);
      const du = bend[0] * v * 0.5 + bend[1] * u * v + bend[2] * inU + bend[3] * u * (inV - 0.5);
      const dv = (bend[4] * 1.6 + bend[5] * u + bend[6] * inU * 1.6 + bend[7] * v) * inV;
      const swell = 0.3 * (bend[8] * u + bend[9] * v);
      const rough = style.roughness && random.spread(2 * style.roughness);
      const distance = distanceAt(style.typeface[label], u / 3 + du, v / 2 + dv) + swell + rough;
      const cover = Math.min(1, 0.5 - (distance - weight) * sharpness);
      const at = row * page.width + column;
      if (cover > page.ink[at]) page.ink[at] = cover;
    }
  }
}

/** Small print beside the zone, which must not be taken for one of its lines. */
function inkSmallPrint(random, page, typefaces, pitch, y) {
  const style = chooseStyle(random, { standard: typefaces.others, others: typefaces.others });
  const size = pitch * random.range(0.35, 0.6);
  for (let x = random.range(0, page.width / 2); x < page.width; x += size * random.range(0.6, 1)) {
    inkGlyph(random, page, style, { x, y, ux: size, vy: size, label: random.int(0, 35) });
  }
}

/** Rows of random characters as ink cover from 0 to 1, with the cell and label of each. */
export function printRows(random, typefaces, pitch) {
  const style = chooseStyle(random, typefaces);
  const tall = pitch * style.height;
  const leading = tall * random.range(1.4, 2.6);
  const width = 2 * Math.ceil((pitch * (COLUMNS - 1 + 2 * MARGIN)) / 2);
  const height = 2 * Math.ceil((leading * (ROWS - 1) + 2 * MARGIN * tall) / 2);
  const page = { width, height, ink: new Float32Array(width * height), pitch, tall, leading };
  const cells = [];
  for (let row = 0; row < ROWS; row++) {
    const y = MARGIN * tall + row * leading + random.spread(0.5);
    const fillersFrom = random.chance(0.2) ? random.int(4, COLUMNS) : COLUMNS;
    for (let column = 0; column < COLUMNS; column++) {
      const label = ALPHABET.indexOf(column < fillersFrom ? random.pick(PRACTICE) : FILLER);
      const x = pitch * (MARGIN + column + random.bell(0.02));
      cells.push({ x, y, ux: pitch, uy: 0, vx: 0, vy: tall, label });
    }
  }
  for (const cell of cells) inkGlyph(random, page, style, cell);
  if (random.chance(0.3)) {
    inkSmallPrint(random, page, typefaces, pitch, tall * (MARGIN - random.range(1, 1.8)));
  }
  return { page, cells, rows: ROWS, columns: COLUMNS };
}
