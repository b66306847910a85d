/**
 * out = a × bᵀ, where a is rows × depth and b is columns × depth; rows and columns are multiples
 * of four. On Hermes an array read costs more than the arithmetic, so each value read is used four
 * times.
 */
export function multiply(a, b, out, rows, columns, depth) {
  const depth2 = 2 * depth;
  const depth3 = 3 * depth;
  for (let row = 0; row < rows; row += 4) {
    for (let column = 0; column < columns; column += 4) {
      // prettier-ignore
      let s00 = 0, s01 = 0, s02 = 0, s03 = 0,
        s10 = 0, s11 = 0, s12 = 0, s13 = 0,
        s20 = 0, s21 = 0, s22 = 0, s23 = 0,
        s30 = 0, s31 = 0, s32 = 0, s33 = 0;
      const end = (row + 1) * depth;
      for (let i = row * depth, j = column * depth; i < end; i++, j++) {
        const b0 = b[j];
        const b1 = b[j + depth];
        const b2 = b[j + depth2];
        const b3 = b[j + depth3];
        let value = a[i];
        s00 += value * b0;
        s01 += value * b1;
        s02 += value * b2;
        s03 += value * b3;
        value = a[i + depth];
        s10 += value * b0;
        s11 += value * b1;
        s12 += value * b2;
        s13 += value * b3;
        value = a[i + depth2];
        s20 += value * b0;
        s21 += value * b1;
        s22 += value * b2;
        s23 += value * b3;
        value = a[i + depth3];
        s30 += value * b0;
        s31 += value * b1;
        s32 += value * b2;
        s33 += value * b3;
      }
      let at = row * columns + column;
      out[at] = s00;
      out[at + 1] = s01;
      out[at + 2] = s02;
      out[at + 3] = s03;
      at += columns;
      out[at] = s10;
      out[at + 1] = s11;
      out[at + 2] = s12;
      out[at + 3] = s13;
      at += columns;
      out[at] = s20;
      out[at + 1] = s21;
      out[at + 2] = s22;
      out[at + 3] = s23;
      at += columns;
      out[at] = s30;
      out[at + 1] = s31;
      out[at + 2] = s32;
      out[at + 3] = s33;
    }
  }
}
