import { multiply } from '../../network/multiply.js';
import { MAX_STEPS, ZERO_CODE } from '../../network/network.js';

const [MOMENTUM, SMOOTHING, DECAY] = [0.9, 0.995, 0.03];

export function createLayers(random, sizes) {
  return sizes.slice(1).map((outputs, index) => {
    const inputs = sizes[index];
    const weights = Float64Array.from({ length: inputs * outputs }, () =>
      random.bell(Math.sqrt(1 / inputs)),
    );
    return { inputs, outputs, weights, biases: new Float64Array(outputs) };
  });
}

/** Runs fully connected layers, with ReLU between them, and returns every layer's output. */
function forward(layers, input, count) {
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

function transpose(matrix, rows, columns) {
  const out = new Float64Array(rows * columns);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      out[column * rows + row] = matrix[row * columns + column];
    }
  }
  return out;
}

/** One AdamW step. */
function createStepper(values, decay) {
  const [mean, square] = [new Float64Array(values.length), new Float64Array(values.length)];
  return (gradient, rate) => {
    for (let i = 0; i < values.length; i++) {
      mean[i] = MOMENTUM * mean[i] + (1 - MOMENTUM) * gradient[i] + 1e-20;
      square[i] = SMOOTHING * square[i] + (1 - SMOOTHING) * gradient[i] * gradient[i] + 1e-20;
      values[i] -= rate * (mean[i] / (Math.sqrt(square[i]) + 1e-6) + decay * values[i]);
    }
  };
}

/** Returns `learn(input, answers, rate)`, which improves the layers and gives the mean loss. */
export function createLearner(layers, grade) {
  const steppers = layers.map(({ weights, biases }) => ({
    stepWeights: createStepper(weights, DECAY),
    stepBiases: createStepper(biases, 0),
    slopes: new Float64Array(weights.length),
  }));
  return (input, answers, rate) => {
    const count = answers.length;
    const values = [input, ...forward(layers, input, count)];
    const scores = values.at(-1);
    const row = (matrix, at) => {
      const { outputs } = layers.at(-1);
      return matrix.subarray(at * outputs, (at + 1) * outputs);
    };
    let gradient = new Float64Array(scores.length);
    const losses = answers.map((answer, at) => grade(row(scores, at), answer, row(gradient, at)));

    for (let index = layers.length - 1; index >= 0; index--) {
      const { inputs, outputs, weights, biases } = layers[index];
      const { stepWeights, stepBiases, slopes } = steppers[index];
      const byUnit = transpose(gradient, count, outputs);
      multiply(byUnit, transpose(values[index], count, inputs), slopes, outputs, inputs, count);
      const biasSlopes = new Float64Array(biases.length);
      for (let at = 0; at < gradient.length; at++) biasSlopes[at % outputs] += gradient[at];
      if (index > 0) {
        const earlier = new Float64Array(count * inputs);
        multiply(gradient, transpose(weights, outputs, inputs), earlier, count, inputs, outputs);
        for (let at = 0; at < earlier.length; at++) if (values[index][at] === 0) earlier[at] = 0;
        gradient = earlier;
      }
      stepWeights(slopes, rate);
      stepBiases(biasSlopes, rate);
    }
    return losses.reduce((sum, loss) => sum + loss) / count;
  };
}

/** The stored form that `unpackLayers` reads. */
export function packLayers(layers) {
  const short = (value) => Number(value.toPrecision(4));
  return layers.map(({ inputs, weights, biases }) => {
    const units = Array.from(biases, (_, at) => [
      ...weights.subarray(at * inputs, (at + 1) * inputs),
    ]);
    const steps = units.map((unit) => short(Math.max(...unit.map(Math.abs)) / MAX_STEPS));
    const rows = units.map((unit, at) =>
      String.fromCharCode(...unit.map((weight) => ZERO_CODE + Math.round(weight / steps[at]))),
    );
    return { steps, biases: Array.from(biases, short), rows };
  });
}
