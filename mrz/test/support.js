import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { FIELDS } from '../text/fields.js';
import { loadFrame } from '../tools/picture.js';
import { loadTruths, TODAY } from '../tools/score.js';

export const options = { today: TODAY };
export const cases = JSON.parse(readFileSync(new URL('cases/mrz-text.json', import.meta.url)));
export const truths = loadTruths(fileURLToPath(new URL('frames', import.meta.url)));

export const truthOf = (name) => truths.find(({ file }) => file === `${name}.jpg`);
export const linesOf = (id) => cases.find((item) => item.id === id).lines;
export const fieldsOf = (result) => Object.fromEntries(FIELDS.map((key) => [key, result?.[key]]));

/** A test frame after some sharp operations. */
export async function frameOf(name, edit = (image) => image) {
  return loadFrame(
    await edit(sharp(truthOf(name).path))
      .png({ compressionLevel: 0 })
      .toBuffer(),
  );
}

/** Where a character of a two-line zone is, in pixels, and the distance to the next. */
export function placeOf(name, row, column) {
  const { mrzQuad, lines } = truthOf(name);
  const between = (a, b, share) => a.map((value, axis) => value + share * (b[axis] - value));
  const along = (column + 0.5) / lines[0].length;
  const [top, bottom] = [
    between(mrzQuad[0], mrzQuad[1], along),
    between(mrzQuad[3], mrzQuad[2], along),
  ];
  const [x, y] = between(top, bottom, row === 0 ? 0.17 : 0.83);
  return { x, y, pitch: (mrzQuad[1][0] - mrzQuad[0][0]) / lines[0].length };
}

/** The test frame with `count` characters lost under a white reflection. */
export async function withGlare(name, row, column, count) {
  const frame = await frameOf(name);
  for (let at = column; at < column + count; at++) {
    const { x, y, pitch } = placeOf(name, row, at);
    for (let line = Math.round(y - 0.8 * pitch); line < y + 0.8 * pitch; line++) {
      const centre = line * frame.width + x;
      frame.data.fill(255, Math.round(centre - pitch / 2), Math.round(centre + pitch / 2));
    }
  }
  return frame;
}
