// "Odds" are one cell's weights for each character of the alphabet, in its order.
import { ALPHABET, DIGITS, FILLER, LETTERS } from '../text/alphabet.js';

const weigh = (weightOf) => Float64Array.from(ALPHABET, weightOf);
const isDigit = (char) => DIGITS.includes(char);

// How likely each character is at each kind of position, before looking. Issuers avoid the
// letters O, I and Q in numbers.
const EXPECTED = {
  a: weigh((char) => Number(!isDigit(char))),
  n: weigh((char) => Number(isDigit(char))),
  d: weigh((char) => (char === FILLER ? 0.05 : Number(isDigit(char)))),
  s: weigh((char) => Number('MFX<'.includes(char))),
  x: weigh((char) => ('OIQ'.includes(char) ? 0.15 : LETTERS.includes(char) ? 0.25 : 1)),
};

const [ZERO, LETTER_O] = [ALPHABET.indexOf('0'), ALPHABET.indexOf('O')];
const [LENT_SHARE, MISPLACED_DOUBT] = [0.3, 0.01];

export function total(values) {
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += values[i];
  return sum;
}

export function normalise(odds) {
  const sum = total(odds);
  for (let i = 0; i < odds.length; i++) odds[i] /= sum;
  return odds;
}

export function likeliest(odds) {
  let best = 0;
  for (let i = 1; i < odds.length; i++) if (odds[i] > odds[best]) best = i;
  return best;
}

export const spell = (cells) => cells.map((odds) => ALPHABET[likeliest(odds)]).join('');
export const oddsOf = (odds, char) => odds[ALPHABET.indexOf(char)];

/** The odds once the kind of position is known. */
export function restrict(odds, kind) {
  const expected = EXPECTED[kind];
  let misplaced = 0;
  for (let i = 0; i < odds.length; i++) if (expected[i] === 0) misplaced += odds[i];
  const out = new Float64Array(odds.length);
  // Many prints hardly tell zero from O. Any other character out of place leaves the cell in doubt.
  const [barred, meant] = expected[ZERO] === 0 ? [ZERO, LETTER_O] : [LETTER_O, ZERO];
  const lent = expected[barred] === 0 && expected[meant] > 0 ? odds[barred] : 0;
  const doubt = ((misplaced - lent) * MISPLACED_DOUBT) / odds.length;
  for (let i = 0; i < out.length; i++) out[i] = (odds[i] + doubt) * expected[i];
  out[meant] += LENT_SHARE * lent;
  return normalise(out);
}
