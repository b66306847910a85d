const SMALLEST_SIDE = 24;

function halve({ data, width, height }) {
  const half = { width: width >> 1, height: height >> 1 };
  const out = new Uint8Array(half.width * half.height);
  for (let y = 0, at = 0; y < half.height; y++) {
    const end = at + half.width;
    for (let i = 2 * y * width, j = i + width; at < end; at++, i += 2, j += 2) {
      out[at] = (data[i] + data[i + 1] + data[j] + data[j + 1] + 2) >> 2;
    }
  }
  return { ...half, data: out };
}

/** A grey frame and its halvings. `scale` is the frame pixels that one pixel of a level spans. */
export function buildPyramid({ data, width, height }) {
  const levels = [{ data, width, height, scale: 1 }];
  for (let last = levels[0]; Math.min(last.width, last.height) >= 2 * SMALLEST_SIDE;) {
    last = { ...halve(last), scale: 2 * last.scale };
    levels.push(last);
  }
  return levels;
}
