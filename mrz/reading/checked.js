import { ALPHABET } from '../text/alphabet.js';
import { CHECK_WEIGHTS, checkValue, judgeChecks } from '../text/checks.js';
import { oddsOf } from './odds.js';

const VALUES = [...ALPHABET].map(checkValue);
// A runner-up needs this share to count as a near tie. A tenth of all wrong changes pass one check
// by luck, so the bar is lower only where a second check confirms the change. A printed check digit
// always has the higher bar.
const NEAR_TIE = { confirmed: 0.01, unconfirmed: 0.2 };
const MOST_TRIED = 12;

/** The text with one near tie settled the other way, if that makes every check digit pass. */
export function repairNearTie(layout, text, cells) {
  const checks = judgeChecks(layout, text);
  const failed = checks.filter((check) => !check.passes);
  if (failed.length === 0) return text;
  const changes = [];
  for (const at of [...failed[0].covered, failed[0].digitAt]) {
    const confirmed = checks.filter(({ covered }) => covered.includes(at)).length > 1;
    const least = confirmed ? NEAR_TIE.confirmed : NEAR_TIE.unconfirmed;
    const best = oddsOf(cells[at], text[at]);
    cells[at].forEach((share, index) => {
      if (ALPHABET[index] === text[at] || share < least) return;
      changes.push({ at, char: ALPHABET[index], closeness: share / best });
    });
  }
  const repairs = changes
    .sort((a, b) => b.closeness - a.closeness)
    .slice(0, MOST_TRIED)
    .map(({ at, char }) => text.slice(0, at) + char + text.slice(at + 1));
  return repairs.find((fix) => judgeChecks(layout, fix).every((check) => check.passes)) ?? text;
}

/**
 * The share of this text among all readings that satisfy the check digit. It is low when the digit
 * cannot tell two likely readings apart, as with 6 and G, or when two errors could cancel.
 */
export function certaintyOfCheck({ covered, digitAt }, text, cells) {
  let bySum = [1, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  let chosen = 1;
  [...covered, digitAt].forEach((at, place) => {
    // Nine times the check digit, added to the sum, leaves a multiple of ten.
    const weight = at === digitAt ? 9 : CHECK_WEIGHTS[place % 3];
    const next = bySum.map(() => 0);
    cells[at].forEach((share, index) => {
      if (share < 1e-7) return;
      const step = VALUES[index] * weight;
      for (let sum = 0; sum < 10; sum++) next[(sum + step) % 10] += bySum[sum] * share;
    });
    bySum = next;
    chosen *= oddsOf(cells[at], text[at]);
  });
  return chosen / bySum[0];
}
