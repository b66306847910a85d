import { isPresent } from '../zone/line.js';

export const HINTS = [
  'aim',
  'turnOver',
  'moveCloser',
  'moveBack',
  'moreLight',
  'avoidGlare',
  'holdStill',
];

const [DARK, BLOWN_OUT] = [50, 248];
const SMALL_PITCH = 10;
const BLOWN_CELLS = 3;

function meanBrightness({ data }) {
  let sum = 0;
  for (let at = 0; at < data.length; at++) sum += data[at];
  return sum / Math.max(1, data.length);
}

function runsOffFrame(line, { width, height }) {
  const present = line.filter(isPresent);
  const [first, last] = [present[0], present[present.length - 1]];
  const margin = (1.5 * Math.hypot(last.x - first.x, last.y - first.y)) / (last.k - first.k);
  return [first, last].some(({ x, y }) => Math.min(x, y, width - x, height - y) < margin);
}

function pitchOf(line) {
  const present = line.filter(isPresent);
  const [first, last] = [present[0], present[present.length - 1]];
  return Math.hypot(last.x - first.x, last.y - first.y) / (last.k - first.k);
}

/** Glare turns the place of a character white, where print would have left it grey. */
function hasGlare(line, pyramid) {
  const level =
    pyramid.find(({ scale }) => scale >= pitchOf(line) / 3) ?? pyramid[pyramid.length - 1];
  const { data, width, scale } = level;
  const present = line.filter(isPresent);
  const inside = line.filter(({ k }) => k > present[0].k && k < present[present.length - 1].k);
  const isBlown = ({ x, y }) =>
    data[Math.floor(y / scale) * width + Math.floor(x / scale)] >= BLOWN_OUT;
  return inside.filter(isBlown).length >= BLOWN_CELLS;
}

/** What the person holding the phone can do about a frame that gave no sure reading. */
export function hintFor({ pyramid, blocks }) {
  if (meanBrightness(pyramid[pyramid.length - 1]) < DARK) return 'moreLight';
  const zone = blocks.find((lines) => lines.length > 1);
  if (!zone) return blocks.length > 0 ? 'turnOver' : 'aim';
  if (zone.some((line) => hasGlare(line, pyramid))) return 'avoidGlare';
  if (zone.some((line) => runsOffFrame(line, pyramid[0]))) return 'moveBack';
  return pitchOf(zone[0]) < SMALL_PITCH ? 'moveCloser' : 'holdStill';
}
