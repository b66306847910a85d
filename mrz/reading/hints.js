import { classifyCells } from '../network/look.js';
import { FILLER } from '../text/alphabet.js';
import { cellAt, isPresent } from '../zone/line.js';
import { oddsOf } from './odds.js';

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

/** The part of a line from its first character to its last, with their distance apart. */
function printedPart(line) {
  const present = line.filter(isPresent);
  const [first, last] = [present[0], present[present.length - 1]];
  const pitch = Math.hypot(last.x - first.x, last.y - first.y) / (last.k - first.k);
  return { marks: line.filter(({ k }) => k >= first.k && k <= last.k), ends: [first, last], pitch };
}

function runsOffFrame({ ends, pitch }, { width, height }) {
  return ends.some(({ x, y }) => Math.min(x, y, width - x, height - y) < 1.2 * pitch);
}

/** Glare turns the place of a character white, where print would have left it grey. */
function hasGlare({ marks, pitch }, pyramid) {
  const level = pyramid.find(({ scale }) => scale >= pitch / 3) ?? pyramid[pyramid.length - 1];
  const { data, width, scale } = level;
  const brightness = ({ x, y }) => data[Math.floor(y / scale) * width + Math.floor(x / scale)];
  return marks.filter((mark) => brightness(mark) >= BLOWN_OUT).length >= BLOWN_CELLS;
}

/** Other print can have a fixed pitch too, but only a zone has fillers. */
function hasFillers(block, pyramid) {
  const cells = block.flatMap((line) =>
    line.filter((mark) => isPresent(mark) && mark.k % 4 === 0).map(({ k }) => cellAt(line, k)),
  );
  return classifyCells(pyramid, cells).filter((odds) => oddsOf(odds, FILLER) > 0.7).length >= 2;
}

/** What the person holding the phone can do about a frame that gave no sure reading. */
export function hintFor({ pyramid, blocks, block }) {
  if (meanBrightness(pyramid[pyramid.length - 1]) < DARK) return 'moreLight';
  const zone = block ?? blocks.find((lines) => hasFillers(lines, pyramid));
  if (!zone) return blocks.length > 0 ? 'turnOver' : 'aim';
  const lines = zone.map(printedPart);
  if (lines.some((line) => hasGlare(line, pyramid))) return 'avoidGlare';
  if (lines[0].pitch < SMALL_PITCH) return 'moveCloser';
  if (lines.some((line) => runsOffFrame(line, pyramid[0]))) return 'moveBack';
  return lines.length > 1 ? 'holdStill' : 'aim';
}
