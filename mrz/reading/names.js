import { ALPHABET, FILLER } from '../text/alphabet.js';
import { normalise } from './odds.js';

const FILLER_AT = ALPHABET.indexOf(FILLER);
// The chance of a letter after none, one, two, and three or more fillers in a row.
const LETTER_AFTER = [0.85, 0.4, 0.8, 0.0005];
const LETTER_COUNT = 16; // about as many as share the bulk of all names
const RUNS = LETTER_AFTER.map((_, run) => run);
const longer = (run) => Math.min(run + 1, RUNS.length - 1);

/**
 * The odds of a name's cells given all the others. A name ends at its third filler, so a smudge in
 * the padding does not become a letter.
 */
export function weighName(cells) {
  const asLetter = (at, run) => ((1 - cells[at][FILLER_AT]) * LETTER_AFTER[run]) / LETTER_COUNT;
  const asFiller = (at, run) => cells[at][FILLER_AT] * (1 - LETTER_AFTER[run]);
  const ahead = [];
  ahead[cells.length] = RUNS.map(() => 1);
  for (let at = cells.length - 1; at > 0; at--) {
    const next = ahead[at + 1];
    ahead[at] = normalise(
      RUNS.map((run) => asLetter(at, run) * next[0] + asFiller(at, run) * next[longer(run)]),
    );
  }
  let behind = [1, 0, 0, 0];
  return cells.map((odds, at) => {
    const reached = [0, 0, 0, 0];
    for (const run of RUNS) {
      reached[0] += behind[run] * asLetter(at, run);
      reached[longer(run)] += behind[run] * asFiller(at, run);
    }
    behind = normalise(reached);
    const [letter] = normalise(behind.map((share, run) => share * ahead[at + 1][run]));
    const weighed = odds.slice();
    weighed[FILLER_AT] = 0;
    normalise(weighed);
    for (let i = 0; i < FILLER_AT; i++) weighed[i] *= letter;
    weighed[FILLER_AT] = 1 - letter;
    return weighed;
  });
}
