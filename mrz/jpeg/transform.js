// The inverse cosine transform of Arai, Agui and Nakajima, whose scaling is folded into the
// quantiser.
const SCALES = [0, 1, 2, 3, 4, 5, 6, 7].map((k) =>
  k ? Math.SQRT2 * Math.cos((k * Math.PI) / 16) : 1,
);

/** Where in the block each coefficient belongs, in the order in which they are stored. */
export const ZIGZAG = Array.from({ length: 64 }, (_, at) => at).sort((a, b) => {
  const diagonal = (at) => (at >> 3) + (at & 7);
  return diagonal(a) - diagonal(b) || (diagonal(a) % 2 ? a - b : b - a);
});

export const scaleQuantiser = (quantiser) =>
  Float64Array.from(ZIGZAG, (at, i) => (quantiser[i] * SCALES[at >> 3] * SCALES[at & 7]) / 8);

/** Transforms the eight values at `from`, `from + 8`, ... and writes them side by side at `to`. */
function transformLine(source, from, target, to) {
  const s0 = source[from];
  const s1 = source[from + 8];
  const s2 = source[from + 16];
  const s3 = source[from + 24];
  const s4 = source[from + 32];
  const s5 = source[from + 40];
  const s6 = source[from + 48];
  const s7 = source[from + 56];

  const wide = s2 + s6;
  const narrow = (s2 - s6) * 1.414213562 - wide;
  const even0 = s0 + s4 + wide;
  const even1 = s0 - s4 + narrow;
  const even2 = s0 - s4 - narrow;
  const even3 = s0 + s4 - wide;

  const shared = (s5 - s3 + s1 - s7) * 1.847759065;
  const odd0 = s1 + s7 + s5 + s3;
  const odd1 = shared - (s5 - s3) * 2.61312593 - odd0;
  const odd2 = (s1 + s7 - s5 - s3) * 1.414213562 - odd1;
  const odd3 = shared - (s1 - s7) * 1.0823922 - odd2;

  target[to] = even0 + odd0;
  target[to + 1] = even1 + odd1;
  target[to + 2] = even2 + odd2;
  target[to + 3] = even3 + odd3;
  target[to + 4] = even3 - odd3;
  target[to + 5] = even2 - odd2;
  target[to + 6] = even1 - odd1;
  target[to + 7] = even0 - odd0;
}

const halfway = new Float64Array(64);

/** Writes a block's pixels at `at`. Its columns from `columns` on hold only zeros. */
export function transformBlock(block, columns, pixels, at, stride) {
  for (let column = 0; column < columns; column++)
    transformLine(block, column, halfway, 8 * column);
  halfway.fill(0, 8 * columns);
  for (let row = 0; row < 8; row++) transformLine(halfway, row, pixels, at + row * stride);
}
