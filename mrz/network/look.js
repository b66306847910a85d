import { GLYPH_PATCH, GUIDE_PATCH, samplePatch, shiftCell } from '../image/patch.js';
import { ALPHABET } from '../text/alphabet.js';
import { glyphWeights } from './glyphWeights.js';
import { guideWeights } from './guideWeights.js';
import { runLayers, sigmoid, softmax, unpackLayers } from './network.js';

// Real print differs from the drawn print that the network learnt on, so its confidence is eased.
const TEMPERATURE = 1.15;
const LEAST_SHARE = 1e-6;
const [SURE_AT_A_GLANCE, MOST_SECOND_LOOKS] = [0.97, 10];
const NUDGES = [
  [-0.05, -0.02],
  [0.05, 0.02],
  [0.025, -0.035],
  [-0.025, 0.035],
];

/** Weights are unpacked on first use, so that importing the reader costs nothing. */
function createRunner(stored, patch) {
  let layers;
  return (pyramid, cells) => {
    layers ??= unpackLayers(stored);
    const size = patch.columns * patch.rows;
    const count = 4 * Math.ceil(cells.length / 4);
    const input = new Float64Array(count * size);
    cells.forEach((cell, at) => samplePatch(pyramid, cell, patch, input, at * size));
    const scores = runLayers(layers, input, count);
    const outputs = scores.length / count;
    return cells.map((_, at) => scores.subarray(at * outputs, (at + 1) * outputs));
  };
}

const runGuide = createRunner(guideWeights, GUIDE_PATCH);
const runGlyph = createRunner(glyphWeights, GLYPH_PATCH);

/**
 * For each guessed cell: the chance that a character is there, the evidence that it is upside
 * down, its true centre, and its height in pitches and its slant.
 */
export function measureCells(pyramid, cells) {
  return runGuide(pyramid, cells).map((scores, at) => {
    const cell = cells[at];
    const { ux, uy, vx, vy } = cell;
    const { x, y } = shiftCell(cell, scores[2] / 4, scores[3] / 4);
    const height = (ux * vy - uy * vx) / (ux * ux + uy * uy);
    const slant = (ux * vx + uy * vy) / (ux * ux + uy * uy);
    return {
      x,
      y,
      presence: sigmoid(scores[0]),
      turned: 2 * sigmoid(scores[1]) - 1,
      height: height * Math.exp(scores[4] / 4),
      slant: slant + scores[5] / 4,
    };
  });
}

function glanceAt(pyramid, cells) {
  return runGlyph(pyramid, cells).map((scores) => {
    const shares = softmax(scores.subarray(0, ALPHABET.length + 1).map((s) => s / TEMPERATURE));
    const unknown = shares[ALPHABET.length] / ALPHABET.length + LEAST_SHARE;
    return shares.subarray(0, ALPHABET.length).map((share) => share + unknown);
  });
}

/**
 * For each cell, the odds of every character. A blank or covered cell gives even odds. The least
 * certain cells are looked at again from slightly different places, and the looks are averaged.
 */
export function classifyCells(pyramid, cells) {
  const odds = glanceAt(pyramid, cells);
  const unsure = odds
    .map((shares, at) => ({ at, best: Math.max(...shares) }))
    .filter(({ best }) => best < SURE_AT_A_GLANCE)
    .sort((a, b) => a.best - b.best)
    .slice(0, MOST_SECOND_LOOKS);
  const nudged = unsure.flatMap(({ at }) => NUDGES.map((nudge) => shiftCell(cells[at], ...nudge)));
  const looks = glanceAt(pyramid, nudged);
  for (const { at } of unsure) {
    const all = [odds[at], ...looks.splice(0, NUDGES.length)];
    odds[at] = odds[at].map((_, i) => all.reduce((sum, look) => sum + look[i], 0) / all.length);
  }
  return odds;
}
