// Writes camera-like JPEG frames of invented travel documents, plus truth.json.
//   node mrz/tools/make-frames.js --out DIR [--seed 1] [--count 90] [--font OCR-B-FILE]
// Of every 90 frames, 72 are valid, 9 have one wrong check digit and 9 have no zone.
import { parseArgs } from 'node:util';
import { writeFrames } from './frames/folder.js';
import { makeFrame } from './frames/frame.js';

const option = { type: 'string' };
const { values: args } = parseArgs({
  options: { seed: option, count: option, out: option, font: option },
});
const [seed, count] = [Number(args.seed ?? 1), Number(args.count ?? 90)];
if (!Number.isInteger(seed) || !Number.isInteger(count) || count < 1 || !args.out) {
  console.error('Usage: make-frames.js --out DIR [--seed INT] [--count INT] [--font OCR-B-FILE]');
  process.exit(2);
}
await writeFrames(args.out, Array(count).fill(seed), makeFrame, args.font);
