import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { GlobalFonts } from '@napi-rs/canvas';

const DEBIAN_FONT = '/usr/share/fonts/opentype/ocr-b/OCRB.otf';

/** Writes the `{jpeg, truth}` that `draw` makes of each item, and truth.json beside them. */
export async function writeFrames(folder, items, draw, font = process.env.MRZ_FONT ?? DEBIAN_FONT) {
  if (!GlobalFonts.registerFromPath(font, 'MRZ')) {
    console.error(`No font at ${font}. Install fonts-ocr-b, or set MRZ_FONT to an OCR-B file.`);
    process.exit(2);
  }
  mkdirSync(folder, { recursive: true });
  const truths = [];
  for (const [index, item] of items.entries()) {
    const { jpeg, truth } = draw(item, index);
    writeFileSync(join(folder, truth.file), jpeg);
    truths.push(truth);
    await setImmediate(); // lets the canvases' native memory be freed
  }
  writeFileSync(join(folder, 'truth.json'), `${JSON.stringify(truths, null, 1)}\n`);
}
