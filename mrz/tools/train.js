// Trains one of the reader's two networks on drawn characters and writes its weights module.
//   node mrz/tools/train.js guide|glyph [--seed 1] [--batches N] [--fonts DIR] [--out FILE]
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { samplePatch } from '../image/patch.js';
import { makeRandom } from './random.js';
import { createLayers, createLearner, packLayers } from './training/learner.js';
import { LESSONS } from './training/lessons.js';
import { makeSheet } from './training/sheet.js';
import { loadTypefaces } from './training/typefaces.js';

const [BATCH, SHEETS_KEPT, PEAK_RATE, WARM_UP] = [128, 1500, 0.002, 300];

const { values: args, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: 'string', default: '1' },
    batches: { type: 'string' },
    fonts: { type: 'string', default: '/usr/share/fonts' },
    out: { type: 'string' },
  },
});
const [name] = positionals;
const lesson = LESSONS[name];
const [seed, batches] = [Number(args.seed), Number(args.batches ?? lesson?.batches)];
if (!lesson || !Number.isInteger(seed) || !(batches > 0)) {
  console.error(
    'Usage: train.js guide|glyph [--seed INT] [--batches INT] [--fonts DIR] [--out FILE]',
  );
  process.exit(2);
}

sharp.concurrency(1);
sharp.cache(false);
const random = makeRandom(seed, 0);
const typefaces = loadTypefaces(args.fonts);
const size = lesson.patch.columns * lesson.patch.rows;
const layers = createLayers(random, [size, ...lesson.units]);
const learn = createLearner(layers, lesson.grade);
const input = new Float64Array(BATCH * size);
const sheets = [];
while (sheets.length < SHEETS_KEPT / 5)
  sheets.push(await makeSheet(random, typefaces, lesson.blankShare));

let lossSum = 0;
for (let batch = 1; batch <= batches; batch++) {
  sheets.push(await makeSheet(random, typefaces, lesson.blankShare));
  if (sheets.length > SHEETS_KEPT) sheets.shift();
  const answers = Array.from({ length: BATCH }, (_, at) => {
    const { pyramid, cell, answer } = lesson.pose(random, random.pick(sheets));
    samplePatch(pyramid, cell, lesson.patch, input, at * size);
    return answer;
  });
  lossSum += learn(input, answers, PEAK_RATE * Math.min(batch / WARM_UP, 1 - batch / batches));
  if (batch % 1000 === 0) {
    console.log(`${batch} of ${batches}: loss ${(lossSum / 1000).toFixed(4)}`);
    lossSum = 0;
  }
}

writeFileSync(
  args.out ?? new URL(`../network/${name}Weights.js`, import.meta.url),
  `// Written by: node mrz/tools/train.js ${name} --seed ${seed} --batches ${batches}\n` +
    `// prettier-ignore\nexport const ${name}Weights = ${JSON.stringify(packLayers(layers))};\n`,
);
