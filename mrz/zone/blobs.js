const BLOCK = 4;
// A pixel is ink when it is this far from its surroundings' mean towards their darkest value.
const INK_DEPTH = 0.3;
const LEAST_CONTRAST = 3;
const [LEAST_AREA, LONGEST_SIDE] = [3, 24];

function summariseBlocks({ data, width, height }, columns, rows) {
  const sums = new Uint16Array(columns * rows);
  const darkest = new Uint8Array(columns * rows);
  for (let row = 0, block = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, block++) {
      let sum = 0;
      let least = 255;
      let at =
        Math.min(row * BLOCK, height - BLOCK) * width + Math.min(column * BLOCK, width - BLOCK);
      for (let line = 0; line < BLOCK; line++, at += width - BLOCK) {
        for (const end = at + BLOCK; at < end; at++) {
          const value = data[at];
          sum += value;
          if (value < least) least = value;
        }
      }
      sums[block] = sum;
      darkest[block] = least;
    }
  }
  return { sums, darkest };
}

/** One ink threshold for each block, from the nine blocks around it. */
function findThresholds(level) {
  const columns = Math.ceil(level.width / BLOCK);
  const rows = Math.ceil(level.height / BLOCK);
  const { sums, darkest } = summariseBlocks(level, columns, rows);
  const thresholds = new Uint8ClampedArray(columns * rows);
  for (let row = 0, block = 0; row < rows; row++) {
    const top = Math.max(0, Math.min(row - 1, rows - 3)) * columns;
    for (let column = 0; column < columns; column++, block++) {
      let at = top + (column < 1 ? 0 : column > columns - 2 ? columns - 3 : column - 1);
      let sum = 0;
      let least = 255;
      for (let line = 0; line < 3; line++, at += columns - 3) {
        for (const end = at + 3; at < end; at++) {
          sum += sums[at];
          if (darkest[at] < least) least = darkest[at];
        }
      }
      const mean = sum / (9 * BLOCK * BLOCK);
      const depth = INK_DEPTH * (mean - least);
      thresholds[block] = mean - (depth > LEAST_CONTRAST ? depth : LEAST_CONTRAST);
    }
  }
  return { thresholds, columns };
}

/** 1 for ink, with a clear border so that flooding needs no bounds checks. */
function markInk(level) {
  const { data, width, height } = level;
  const { thresholds, columns } = findThresholds(level);
  const ink = new Uint8Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    const blocks = (y >> 2) * columns;
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      if (data[at] < thresholds[blocks + (x >> 2)]) ink[at] = 1;
    }
  }
  return ink;
}

/** Clears the patch of ink at `start` and returns its centre and size. */
function flood(ink, width, start, stack) {
  let left = width;
  let right = 0;
  let first = start;
  let last = start;
  let area = 0;
  let waiting = 1;
  stack[0] = start;
  ink[start] = 0;
  while (waiting > 0) {
    const at = stack[--waiting];
    const x = at % width;
    area++;
    if (x < left) left = x;
    if (x > right) right = x;
    if (at < first) first = at;
    if (at > last) last = at;
    if (ink[at - 1]) ink[(stack[waiting++] = at - 1)] = 0;
    if (ink[at + 1]) ink[(stack[waiting++] = at + 1)] = 0;
    if (ink[at - width]) ink[(stack[waiting++] = at - width)] = 0;
    if (ink[at + width]) ink[(stack[waiting++] = at + width)] = 0;
  }
  if (area < LEAST_AREA) return null;
  const top = Math.floor(first / width);
  const bottom = Math.floor(last / width);
  const size = Math.max(right - left, bottom - top) + 1;
  return { x: (left + right + 1) / 2, y: (top + bottom + 1) / 2, size };
}

/** Dark patches of about a character's size on one level of the pyramid. */
export function findBlobs(level) {
  const ink = markInk(level);
  const stack = new Int32Array(ink.length);
  const blobs = [];
  for (let at = ink.indexOf(1); at >= 0; at = ink.indexOf(1, at)) {
    const blob = flood(ink, level.width, at, stack);
    if (blob && blob.size >= 3 && blob.size <= LONGEST_SIDE) blobs.push(blob);
  }
  return blobs;
}
