import { multiply } from './multiply.js';

/** Runs fully connected layers, with ReLU between them, and returns every layer's output. */
export function forward(layers, input, count) {
  let values = input;
  return layers.map(({ weights, biases, inputs, outputs }, index) => {
    const out = new Float64Array(count * outputs);
    multiply(values, weights, out, count, outputs, inputs);
    const floor = index < layers.length - 1 ? 0 : -Infinity;
    for (let at = 0; at < out.length;) {
      for (let unit = 0; unit < outputs; unit++, at++) {
        const sum = out[at] + biases[unit];
        out[at] = sum > floor ? sum : floor;
      }
    }
    values = out;
    return out;
  });
}

export function softmax(scores) {
  const top = Math.max(...scores);
  const shares = scores.map((score) => Math.exp(score - top));
  const total = shares.reduce((sum, share) => sum + share);
  return shares.map((share) => share / total);
}

export const sigmoid = (score) => 1 / (1 + Math.exp(-score));

// A stored weight is one printable character: its distance from ZERO_CODE, times its unit's step.
export const ZERO_CODE = 80;
export const MAX_STEPS = 45;

export function unpackLayers(stored) {
  return stored.map(({ steps, biases, rows }) => {
    const inputs = rows[0].length;
    const weights = new Float64Array(rows.length * inputs);
    rows.forEach((row, unit) => {
      const step = steps[unit];
      for (let i = 0, at = unit * inputs; i < inputs; i++, at++) {
        weights[at] = (row.charCodeAt(i) - ZERO_CODE) * step;
      }
    });
    return { weights, biases, inputs, outputs: rows.length };
  });
}
