// The zones of ICAO 9303 and of the French card issued until 2021. Positions count through the
// lines joined end to end, and a span is [start, end).
//
// `kinds` has one letter a position: a = letter or filler, n = digit, d = digit or filler,
// s = sex, x = anything.
const kinds = (pattern) => pattern.replace(/(\D)(\d+) ?/g, (_, kind, count) => kind.repeat(count));

function twoLines(format, columns, ending, { composite, ...rest }) {
  const span = (start, end) => [columns + start, columns + end];
  return {
    format,
    rows: 2,
    columns,
    kinds: kinds(`a1 x1 a${columns - 2} x9 d1 a3 d7 s1 d7 ${ending}`),
    names: [5, columns],
    docNumber: span(0, 9),
    nationality: span(10, 13),
    birthDate: span(13, 19),
    docExpiry: span(21, 27),
    composite: composite && [span(0, 10), span(13, 20), span(21, columns - 1)],
    ...rest,
  };
}

const TD1 = {
  format: 'TD1',
  rows: 3,
  columns: 30,
  kinds: kinds('a1 x1 a3 x9 d1 x15 d7 s1 d7 a3 x11 n1 a30'),
  names: [60, 90],
  docNumber: [5, 14],
  numberOverflow: [15, 30],
  nationality: [45, 48],
  birthDate: [30, 36],
  docExpiry: [38, 44],
  composite: [
    [5, 37],
    [38, 45],
    [48, 59],
  ],
};
const TD2 = twoLines('TD2', 36, 'x7 n1', { composite: true, numberOverflow: [64, 71] });
const TD3 = twoLines('TD3', 44, 'x14 d1 n1', { composite: true, personalNumber: [72, 86] });
const MRVA = twoLines('MRVA', 44, 'x16', {});
const MRVB = twoLines('MRVB', 36, 'x8', {});
const FRENCH_ID = {
  format: 'FRENCH_ID',
  rows: 2,
  columns: 36,
  kinds: kinds('a30 x18 n1 a14 n7 s1 n1'),
  lastName: [5, 30],
  firstName: [49, 63],
  docNumber: [36, 48],
  nationality: [2, 5],
  birthDate: [63, 69],
  composite: [[0, 71]],
};

export const ISSUER = [2, 5];
export const SHAPES = [TD3, TD2, TD1].map(({ rows, columns }) => ({ rows, columns }));

/** The layout of a zone of this shape whose text begins with `opening`, if there is one. */
export function layoutFor({ rows, columns }, opening) {
  const fitting = opening.startsWith('V')
    ? [MRVA, MRVB, TD1]
    : [TD1, TD3, opening.startsWith('IDFRA') ? FRENCH_ID : TD2];
  return fitting.find((layout) => layout.rows === rows && layout.columns === columns);
}

export const positionsIn = ([start, end]) =>
  Array.from({ length: end - start }, (_, i) => start + i);
