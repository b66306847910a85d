// Redraws mrz/test/frames/, which is committed so that the tests need no font.
//   node mrz/tools/make-test-frames.js
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { FIELDS } from '../text/fields.js';
import { writeFrames } from './frames/folder.js';
import { shootDocument } from './frames/frame.js';
import { makeRandom } from './random.js';

const SEED = 7;
// File name, the text case that it prints, the size of the document, and how hard the shot is.
const FRAMES = [
  ['passport', 'passport-two-letter-code', 'TD3', 'easy'],
  ['passport-german', 'german-passport', 'TD3', 'handheld'],
  ['passport-expired', 'birth-would-be-tomorrow', 'TD3', 'handheld'],
  ['passport-bad-check', 'wrong-birth-digit', 'TD3', 'handheld'],
  ['passport-harsh', 'six-g-blind-spot', 'TD3', 'harsh'],
  ['id-card', 'spanish-dni', 'TD1', 'handheld'],
  ['id-card-long-number', 'belgian-long-number', 'TD1', 'harsh'],
  ['id-card-two-lines', 'td2-short-number', 'TD2', 'handheld'],
  ['id-card-french', 'french-old-id', 'TD2', 'handheld'],
  ['visa', 'visa-a', 'TD3', 'handheld'],
  ['no-zone', 'french-new-id', 'TD1', 'handheld'],
];

const cases = JSON.parse(readFileSync(new URL('../test/cases/mrz-text.json', import.meta.url)));

await writeFrames(
  fileURLToPath(new URL('../test/frames', import.meta.url)),
  FRAMES,
  ([name, id, format, level], index) => {
    const { expect, lines: printed } = cases.find((item) => item.id === id);
    const fields = Object.fromEntries(FIELDS.map((field) => [field, expect[field]]));
    const lines = name === 'no-zone' ? null : printed;
    const holder = { ...fields, docExpiry: fields.docExpiry ?? '' };
    const scene = { format, level, holder, lines, size: [1280, 720] };
    const { jpeg, mrzQuad } = shootDocument(makeRandom(SEED, index), scene);
    const zone = lines && {
      format: expect.format,
      checksValid: expect.checksValid,
      fields,
      mrzQuad,
    };
    return { jpeg, truth: { file: `${name}.jpg`, lines, ...zone } };
  },
);
