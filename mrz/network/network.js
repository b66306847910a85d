import { multiply } from './multiply.js';

// A stored weight is one printable character: its distance from ZERO_CODE, times its unit's step.
export const ZERO_CODE = 80;
export const MAX_STEPS = 45;

// Weights and values are whole numbers, so one double can carry two units' sums side by side, the
// second multiplied by LANE. That halves the work.
const LANE = 2 ** 26;
const PRECISION = 64;

export function unpackLayers(stored) {
  return stored.map(({ steps, biases, rows }) => {
    const inputs = rows[0].length;
    const weights = new Float64Array((rows.length / 2) * inputs);
    for (let unit = 0, at = 0; unit < rows.length; unit += 2) {
      const [low, high] = [rows[unit], rows[unit + 1]];
      for (let i = 0; i < inputs; i++, at++) {
        weights[at] = low.charCodeAt(i) - ZERO_CODE + (high.charCodeAt(i) - ZERO_CODE) * LANE;
      }
    }
    return { weights, inputs, biases, scales: steps.map((step) => step / PRECISION) };
  });
}

function runLayer({ weights, inputs, biases, scales }, values, count, floor) {
  const outputs = biases.length;
  // Adding and removing a large number makes `| 0` round to nearest on both sides of zero.
  for (let at = 0; at < values.length; at++)
    values[at] = ((values[at] * PRECISION + 65536.5) | 0) - 65536;
  const pairs = new Float64Array((count * outputs) / 2);
  multiply(values, weights, pairs, count, outputs / 2, inputs);
  const out = new Float64Array(count * outputs);
  for (let pair = 0, at = 0; pair < pairs.length;) {
    for (let unit = 0; unit < outputs; unit += 2, pair++, at += 2) {
      const high = Math.round(pairs[pair] / LANE);
      const first = (pairs[pair] - high * LANE) * scales[unit] + biases[unit];
      const second = high * scales[unit + 1] + biases[unit + 1];
      out[at] = first > floor ? first : floor;
      out[at + 1] = second > floor ? second : floor;
    }
  }
  return out;
}

/** Runs fully connected layers, with ReLU between them, on `count` inputs, which it overwrites. */
export function runLayers(layers, input, count) {
  return layers.reduce(
    (values, layer, at) => runLayer(layer, values, count, at < layers.length - 1 ? 0 : -Infinity),
    input,
  );
}

export function softmax(scores) {
  const top = Math.max(...scores);
  const shares = scores.map((score) => Math.exp(score - top));
  const total = shares.reduce((sum, share) => sum + share);
  return shares.map((share) => share / total);
}

export const sigmoid = (score) => 1 / (1 + Math.exp(-score));
