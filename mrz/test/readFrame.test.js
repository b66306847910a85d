import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { readFrame } from '../index.js';
import { loadFrame } from '../tools/picture.js';
import { makeRandom } from '../tools/random.js';
import { gradeResult } from '../tools/score.js';
import { fieldsOf, frameOf, options, placeOf, truthOf, truths, withGlare } from './support.js';

function assertReads(frame, name) {
  const { fields, format, checksValid } = truthOf(name);
  const result = readFrame(frame, options);
  assert.deepEqual(fieldsOf(result), fields);
  assert.deepEqual([result.format, result.checksValid], [format, checksValid]);
}

for (const { file, path } of truths.filter(({ lines }) => lines)) {
  test(`reads ${file}`, async () => assertReads(await loadFrame(path), file.replace('.jpg', '')));
}

test('a clear frame has no doubts, and a bad check digit marks its field', async () => {
  assert.deepEqual(readFrame(await frameOf('passport'), options).doubtful, []);
  assert.deepEqual(readFrame(await frameOf('passport-bad-check'), options).doubtful, ['birthDate']);
});

test('other print in the same font is not a zone', async () => {
  assert.equal(readFrame(await frameOf('no-zone'), options), null);
});

const white = { background: 'white' };
const EDITS = {
  sideways: (image) => image.rotate(90),
  'upside down': (image) => image.rotate(180),
  'at 35 degrees': (image) => image.rotate(35, white),
  'at 250 degrees': (image) => image.rotate(250, white),
  'slanted and squeezed': (image) => image.affine([1, 0.2, 0, 0.85], white),
  'with characters 7 pixels apart': (image) => image.resize(500),
  'at 12 megapixels': (image) => image.resize(4600),
  'small on a large page': (image) =>
    image.extend({ top: 300, bottom: 2000, right: 900, ...white }),
  'out of focus': (image) => image.blur(1.6),
  'faint and dim': (image) => image.linear(0.15, 20),
};
for (const [name, edit] of Object.entries(EDITS)) {
  test(`reads a passport ${name}`, async () =>
    assertReads(await frameOf('passport', edit), 'passport'));
}

test('reads a three-line card upside down', async () => {
  assertReads(await frameOf('id-card', EDITS['upside down']), 'id-card');
});

test('reads a crop that touches the characters', async () => {
  const { mrzQuad } = truthOf('passport');
  const [xs, ys] = [0, 1].map((axis) => mrzQuad.map((corner) => Math.round(corner[axis])));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const area = { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
  assertReads(await frameOf('passport', (image) => image.extract(area)), 'passport');
});

test('takes RGBA pixels, as a canvas gives them', async () => {
  const pixels = await sharp(truthOf('passport').path).ensureAlpha().raw().toBuffer();
  assertReads({ data: new Uint8ClampedArray(pixels), width: 1280, height: 720 }, 'passport');
});

test('whatever glare hides, nothing wrong passes unmarked', async () => {
  for (const row of [0, 1]) {
    for (let column = 0; column < 42; column += 2) {
      const result = readFrame(await withGlare('passport', row, column, 1 + (column % 3)), options);
      assert.doesNotMatch(gradeResult(result, truthOf('passport')), /silent/, `${row}:${column}`);
    }
  }
});

test('a zone cut off by the edge gives nothing wrong unmarked', async () => {
  for (const column of [2, 8, 14, 29, 35, 41]) {
    const x = Math.round(placeOf('passport', 0, column + 0.5).x);
    const part = column < 20 ? { left: x, width: 1280 - x } : { left: 0, width: x };
    const frame = await frameOf('passport', (image) =>
      image.extract({ ...part, top: 0, height: 720 }),
    );
    assert.doesNotMatch(gradeResult(readFrame(frame, options), truthOf('passport')), /silent/);
  }
});

const PATTERNS = {
  blank: () => () => 200,
  noise: (random) => () => 256 * random.next(),
  stripes: (random, size) => (x, y) =>
    (x + (y >> 3)) % size < size / 2 ? 0 : 255 - random.int(0, 9),
  dots: (_, size) => (x, y) => (x % size < size * 0.6 && y % (2 * size) < size ? 20 : 230),
};

function drawPattern(name, width, height, size) {
  const shade = PATTERNS[name](makeRandom(size, width), size);
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at++) data[at] = shade(at % width, Math.floor(at / width));
  return { data, width, height };
}

test('blank, tiny, noisy and patterned frames hold no zone', () => {
  const side = fc.oneof(fc.nat(16), fc.integer({ min: 17, max: 700 }));
  const names = fc.constantFrom(...Object.keys(PATTERNS));
  const property = fc.property(names, side, side, fc.integer({ min: 2, max: 24 }), (...pattern) => {
    assert.equal(readFrame(drawPattern(...pattern), options), null);
  });
  fc.assert(property, { seed: 4, numRuns: 120 });
});

test('nor do huge or very narrow ones', () => {
  for (const [width, height] of [
    [4000, 3000],
    [60000, 30],
    [1, 5000],
  ]) {
    assert.equal(readFrame(drawPattern('dots', width, height, 16), options), null);
  }
});

test('pixels that do not match the size are named as the mistake', () => {
  const frame = { data: new Uint8Array(150), width: 10, height: 10 };
  assert.throws(() => readFrame(frame, options), /1, 3 or 4 bytes/);
});
