import sharp from 'sharp';
import { buildPyramid } from '../../image/pyramid.js';
import { printRows } from './print.js';
import { addBackground, addMottle, addOptics, expose } from './wear.js';

async function compress({ data, width, height }, quality) {
  const raw = { width, height, channels: 1 };
  const jpeg = await sharp(data, { raw }).toColourspace('b-w').jpeg({ quality }).toBuffer();
  const pixels = await sharp(jpeg).toColourspace('b-w').raw().toBuffer();
  return { data: new Uint8Array(pixels), width, height };
}

/** A small photograph of random characters, with the true cell and label of each, or of none. */
export async function makeSheet(random, typefaces, blankShare) {
  // Tiny print is drawn at twice its size and then shrunk, as a sensor would average it.
  const shrink = random.chance(0.35) ? 2 : 1;
  const pitch = shrink === 2 ? random.range(9.5, 18) : random.range(9, 19);
  const harshness = random.next() * (shrink === 2 ? 0.8 : 1);
  const { page, cells, rows, columns } = printRows(random, typefaces, pitch);
  const blank = random.chance(blankShare);
  if (blank) addMottle(random, { ...page, ink: page.ink.fill(0) }, random.range(0, 1));
  addBackground(random, page, cells);
  addOptics(random, page, harshness);
  const exposed = expose(random, page, harshness, shrink);
  const quality = random.int(shrink === 2 ? 50 : 30, 92);
  const frame = random.chance(0.6) ? await compress(exposed, quality) : exposed;
  for (const cell of cells) for (const key of ['x', 'y', 'ux', 'vy']) cell[key] /= shrink;
  const leading = page.leading / page.tall;
  return { pyramid: buildPyramid(frame), blank, cells, rows, columns, leading };
}
