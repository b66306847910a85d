import { makeRandom } from '../random.js';
import { layOnTable, photograph, placeDocument, project } from './camera.js';
import { drawDocument, PITCH_MM } from './document.js';
import { buildMrz, FORMATS, inventHolder } from './holder.js';

// A pair is a range to draw from; `angle` and `skew` are limits either way; `flip` is a chance.
// prettier-ignore
const LEVELS = {
  easy: { fill: [0.82, 0.92], angle: 2, skew: 0.005, blur: [0.4, 0.8], shake: [0, 0], noise: [1, 3], glare: [0, 0], shadow: [0, 0.1], gain: [0.9, 1], quality: [85, 95], flip: 0 },
  handheld: { fill: [0.68, 0.88], angle: 6, skew: 0.03, blur: [0.6, 1.3], shake: [0, 3], noise: [3, 7], glare: [0, 0.45], shadow: [0.1, 0.4], gain: [0.7, 1], quality: [65, 85], flip: 0.1 },
  harsh: { fill: [0.58, 0.8], angle: 10, skew: 0.06, blur: [0.9, 1.7], shake: [1, 5], noise: [6, 12], glare: [0.35, 0.75], shadow: [0.3, 0.6], gain: [0.45, 0.9], quality: [35, 65], flip: 0.2 },
};
const FRAME_SIZES = [
  [1280, 720],
  [1600, 900],
  [1920, 1080],
];

const round = (value) => Math.round(value * 100) / 100;

/** Photographs a document. Without `lines` it carries two lines of other text. */
export function shootDocument(random, { format, level, holder, lines, size }) {
  const [limits, layout] = [LEVELS[level], FORMATS[format]];
  const [width, height] = size ?? random.pick(FRAME_SIZES);
  const shot = {
    width,
    height,
    angle: round(random.spread(limits.angle) + (random.chance(limits.flip) ? 180 : 0)),
  };
  for (const key of ['blur', 'shake', 'noise', 'glare', 'shadow', 'gain', 'quality'])
    shot[key] = round(random.range(...limits[key]));

  const [left, right] = [layout.left, layout.left + layout.columns * PITCH_MM];
  const [top, bottom] = [
    layout.baseline - 2.9,
    layout.baseline + (format === 'TD1' ? 2 : 1) * layout.leading + 0.2,
  ];
  let matrix, mrzQuad;
  do {
    // Redraw the pose until the whole MRZ is in view.
    matrix = placeDocument(random, layout, limits, shot);
    mrzQuad = [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ].map(([x, y]) => project(matrix, x, y).map(round));
  } while (mrzQuad.some(([x, y]) => x < 8 || y < 8 || x > width - 8 || y > height - 8));

  const scene = layOnTable(random, drawDocument(random, layout, holder, lines), matrix, shot);
  const spot = project(matrix, random.range(left, right), random.range(top - 15, bottom));
  return { jpeg: photograph(random, scene, shot, spot), mrzQuad, shot };
}

/** Every 9 frames pair each level with each format. A frame depends only on its seed and index. */
export function makeFrame(seed, index) {
  const random = makeRandom(seed, index);
  const level = Object.keys(LEVELS)[index % 3];
  const format = Object.keys(FORMATS)[Math.floor(index / 3) % 3];
  const variant = { 2: 'badCheck', 4: 'noMrz' }[Math.floor(index / 9) % 10] ?? 'valid';
  const holder = inventHolder(random);
  const spoiled =
    variant === 'badCheck'
      ? random.pick(['docNumber', 'birthDate', 'docExpiry', 'composite'])
      : null;
  const lines = variant === 'noMrz' ? null : buildMrz(format, holder, spoiled);
  const { jpeg, mrzQuad, shot } = shootDocument(random, { format, level, holder, lines });

  const { lastName, firstName, docNumber, birthDate, docExpiry, country } = holder;
  const fields = {
    lastName,
    firstName,
    docNumber,
    nationality: country === 'D' ? 'DEU' : country,
    birthDate,
    docExpiry,
  };
  const file = `${String(index).padStart(4, '0')}-${level}.jpg`;
  const mrz = lines && { format, lines, fields, spoiled, mrzQuad };
  return {
    jpeg,
    truth: { file, level, variant, checksValid: variant === 'valid', lines, ...mrz, shot },
  };
}
