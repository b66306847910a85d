import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { decodeJpeg, JpegError, readFrame } from '../index.js';
import { fieldsOf, options, truthOf } from './support.js';

const { path, fields } = truthOf('passport');
const sample = (width, height) => sharp(path).resize(width, height, { fit: 'fill' });

async function assertMatchesLibjpeg(jpeg) {
  const { data: rgb, info } = await sharp(jpeg)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { data, width, height } = decodeJpeg(new Uint8Array(jpeg));
  assert.deepEqual([width, height, data.length], [info.width, info.height, width * height]);
  const luma = (at) => 0.299 * rgb[3 * at] + 0.587 * rgb[3 * at + 1] + 0.114 * rgb[3 * at + 2];
  const error = data.reduce((sum, value, at) => sum + Math.abs(value - luma(at)), 0) / data.length;
  assert.ok(error < 1, `mean error ${error}`);
}

test('a JPEG goes from bytes to fields', () => {
  assert.deepEqual(fieldsOf(readFrame(decodeJpeg(readFileSync(path)), options)), fields);
});

test('brightness matches libjpeg at any size, quality and sampling', async () => {
  const side = fc.integer({ min: 1, max: 200 });
  const settings = fc.record({
    quality: fc.integer({ min: 20, max: 100 }),
    chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4'),
    optimiseCoding: fc.boolean(),
  });
  const spaces = fc.constantFrom('srgb', 'b-w');
  const property = fc.asyncProperty(
    side,
    side,
    settings,
    spaces,
    async (width, height, jpeg, space) =>
      assertMatchesLibjpeg(await sample(width, height).toColourspace(space).jpeg(jpeg).toBuffer()),
  );
  await fc.assert(property, { seed: 4, numRuns: 40 });
});

test('restart markers, as iPhones write them, are followed', async () => {
  // One row of blocks, repeated between restart markers, is a valid picture three times as tall.
  const strip = await sample(64, 16).jpeg({ chromaSubsampling: '4:2:0' }).toBuffer();
  const scan = strip.indexOf(Buffer.from([0xff, 0xda]));
  const start = scan + 2 + strip.readUInt16BE(scan + 2);
  const head = Buffer.from(strip.subarray(0, scan));
  head.writeUInt16BE(48, head.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const row = [...strip.subarray(start, -2)];
  const everyFourUnits = [0xff, 0xdd, 0, 4, 0, 4];
  const data = [...row, 0xff, 0xd0, ...row, 0xff, 0xd1, ...row, 0xff, 0xd9];
  await assertMatchesLibjpeg(
    Buffer.from([...head, ...everyFourUnits, ...strip.subarray(scan, start), ...data]),
  );
});

test('other files are refused with the reason', async () => {
  const whole = await sample(200, 100).jpeg().toBuffer();
  const vast = Buffer.from(whole);
  vast.writeUInt32BE(0xfff0fff0, vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const refusals = [
    [new Uint8Array(0), /not a JPEG/],
    [await sample(20, 20).png().toBuffer(), /not a JPEG/],
    [await sample(20, 20).jpeg({ progressive: true }).toBuffer(), /baseline/],
    [await sample(20, 20).toColourspace('cmyk').jpeg().toBuffer(), /grey or colour/],
    [whole.subarray(0, 100), /cut short/],
    [whole.subarray(0, whole.length >> 1), /cut short/],
    [vast, /64 megapixels/],
  ];
  for (const [bytes, message] of refusals)
    assert.throws(() => decodeJpeg(bytes), { name: 'JpegError', message });
});

test('a damaged file gives a frame or a JpegError', async () => {
  const whole = await sample(48, 32).jpeg().toBuffer();
  const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1 });
  const property = fc.property(damage, (changes) => {
    const bytes = Uint8Array.from(whole);
    for (const [at, value] of changes) bytes[at] = value;
    try {
      const { data, width, height } = decodeJpeg(bytes);
      return data.length === width * height;
    } catch (error) {
      return error instanceof JpegError;
    }
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
});
