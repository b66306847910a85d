import { join } from 'node:path';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { ALPHABET, FILLER } from '../../text/alphabet.js';

// Paths within Debian's fonts-ocr-b, fonts-dejavu, fonts-liberation, fonts-noto-mono and
// fonts-urw-base35. Some issuers print in a look-alike, and no two cuts of OCR-B are the same.
const STANDARD = ['opentype/ocr-b/OCRB.otf', 'opentype/ocr-b/OCRBS.otf'];
const OTHERS = [
  'truetype/dejavu/DejaVuSansMono.ttf',
  'truetype/noto/NotoMono-Regular.ttf',
  'truetype/liberation/LiberationMono-Regular.ttf',
  'truetype/liberation/LiberationSans-Regular.ttf',
  'truetype/dejavu/DejaVuSansCondensed.ttf',
  'opentype/urw-base35/NimbusMonoPS-Bold.otf',
];
const SIZE = 96;
const CAP_HEIGHT = 56;
const WIDEST = 0.74 * CAP_HEIGHT;

/** Signed distance to the outline in letter heights, negative in the ink, so weight can vary. */
function distanceField(pixels) {
  const inked = (x, y) => pixels[4 * (y * SIZE + x) + 3] > 127;
  const outline = [];
  for (let y = 0; y < SIZE - 1; y++) {
    for (let x = 0; x < SIZE - 1; x++) {
      if (inked(x, y) !== inked(x + 1, y)) outline.push(x + 0.5, y);
      if (inked(x, y) !== inked(x, y + 1)) outline.push(x, y + 0.5);
    }
  }
  return Float32Array.from({ length: SIZE * SIZE }, (_, at) => {
    const x = at % SIZE;
    const y = Math.floor(at / SIZE);
    let nearest = Infinity;
    for (let i = 0; i < outline.length; i += 2) {
      nearest = Math.min(nearest, (outline[i] - x) ** 2 + (outline[i + 1] - y) ** 2);
    }
    return ((inked(x, y) ? -1 : 1) * Math.sqrt(nearest)) / CAP_HEIGHT;
  });
}

function loadTypeface(file, family) {
  if (!GlobalFonts.registerFromPath(file, family)) throw new Error(`Cannot load the font ${file}`);
  const pen = createCanvas(SIZE, SIZE).getContext('2d');
  pen.font = `400px ${family}`;
  pen.font = `${(400 * CAP_HEIGHT) / pen.measureText('H').actualBoundingBoxAscent}px ${family}`;
  return [...ALPHABET].map((char) => {
    const box = pen.measureText(char);
    const [left, right] = [-box.actualBoundingBoxLeft, box.actualBoundingBoxRight];
    const middle = (box.actualBoundingBoxAscent - box.actualBoundingBoxDescent) / 2;
    pen.resetTransform();
    pen.clearRect(0, 0, SIZE, SIZE);
    pen.translate(SIZE / 2, SIZE / 2);
    pen.scale(Math.min(1, WIDEST / (right - left)), 1);
    pen.fillText(char, -(left + right) / 2, char === FILLER ? middle : CAP_HEIGHT / 2);
    return distanceField(pen.getImageData(0, 0, SIZE, SIZE).data);
  });
}

export function loadTypefaces(folder) {
  const load = (file) => loadTypeface(join(folder, file), file.replace(/\W/g, ''));
  return { standard: STANDARD.map(load), others: OTHERS.map(load) };
}

/** The distance to a glyph's outline from a point given in letter heights from its centre. */
export function distanceAt(glyph, across, down) {
  const x = across * CAP_HEIGHT + SIZE / 2 - 0.5;
  const y = down * CAP_HEIGHT + SIZE / 2 - 0.5;
  if (x < 0 || y < 0 || x >= SIZE - 1 || y >= SIZE - 1) return 1;
  const at = (y | 0) * SIZE + (x | 0);
  const right = x - (x | 0);
  const upper = glyph[at] + (glyph[at + 1] - glyph[at]) * right;
  const lower = glyph[at + SIZE] + (glyph[at + SIZE + 1] - glyph[at + SIZE]) * right;
  return upper + (lower - upper) * (y - (y | 0));
}
