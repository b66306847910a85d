import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScanner } from '../index.js';
import { fieldsOf, frameOf, options, placeOf, truthOf, withGlare } from './support.js';

function scan(frames) {
  const scanner = createScanner(options);
  return frames.map((frame) => scanner.add(frame));
}
const hintsFor = (frames) => scan(frames).map(({ hint }) => hint);
const doneAfter = (frames) => scan(frames).findIndex(({ done }) => done) + 1;
const blank = { data: new Uint8Array(640 * 480).fill(180), width: 640, height: 480 };

test('one clear frame is enough', async () => {
  const [empty, { result, done, hint }] = scan([blank, await frameOf('passport')]);
  assert.deepEqual(empty, { result: null, done: false, hint: 'aim' });
  assert.deepEqual([fieldsOf(result), done, hint], [truthOf('passport').fields, true, null]);
});

test('frames with glare in different places add up to a clean reading', async () => {
  const [first, second] = scan([
    await withGlare('passport', 0, 13, 3),
    await withGlare('passport', 1, 2, 3),
  ]);
  assert.deepEqual([first.done, first.hint], [false, 'avoidGlare']);
  assert.deepEqual(fieldsOf(second.result), truthOf('passport').fields);
  assert.deepEqual(
    [second.done, second.result.checksValid, second.result.doubtful],
    [true, true, []],
  );
});

test('seeing the same flaw again does not remove the doubt', async () => {
  const steps = scan(Array(3).fill(await withGlare('passport', 0, 14, 1)));
  assert.deepEqual(
    steps.map(({ done }) => done),
    [false, false, true],
  );
  assert.ok(steps[2].result.doubtful.includes('lastName'));
});

test('a bad check digit is handed over, still failing, after six sightings', async () => {
  const frames = Array(6).fill(await frameOf('passport-bad-check'));
  assert.equal(doneAfter([blank, ...frames]), 7);
  assert.equal(scan(frames).at(-1).result.checksValid, false);
});

test('the next document is not mixed with the last', async () => {
  const earlier = Array(4).fill(await frameOf('passport-bad-check'));
  const last = scan([...earlier, await withGlare('passport', 0, 14, 1)]).at(-1);
  assert.deepEqual(
    [last.result.docNumber, last.done],
    [truthOf('passport').fields.docNumber, false],
  );
});

test('print without a zone asks, in time, for the other side', async () => {
  assert.deepEqual(hintsFor(Array(3).fill(await frameOf('no-zone'))), ['aim', 'aim', 'turnOver']);
});

test('a dark frame asks for light', async () => {
  assert.deepEqual(hintsFor([await frameOf('no-zone', (image) => image.linear(0.1, 0))]), [
    'moreLight',
  ]);
});

test('an unsure zone asks to move closer if it is small, and else to hold still', async () => {
  const small = await frameOf('passport-bad-check', (image) => image.resize(600));
  assert.deepEqual(hintsFor([small, await frameOf('passport-bad-check')]), [
    'moveCloser',
    'holdStill',
  ]);
});

test('a zone that runs off the frame asks to move back, and is not handed over', async () => {
  const left = Math.round(placeOf('passport', 0, 7.5).x);
  const frame = await frameOf('passport', (image) =>
    image.extract({ left, top: 0, width: 1280 - left, height: 720 }),
  );
  assert.deepEqual(hintsFor(Array(7).fill(frame)), Array(7).fill('moveBack'));
});
