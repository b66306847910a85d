import { FILLER } from '../text/alphabet.js';
import { judgeChecks } from '../text/checks.js';
import { interpret, nameSpans } from '../text/fields.js';
import { ISSUER, layoutFor, positionsIn } from '../text/layouts.js';
import { certaintyOfCheck, repairNearTie } from './checked.js';
import { weighName } from './names.js';
import { chooseNationality } from './nationality.js';
import { oddsOf, restrict, spell, total } from './odds.js';

// A field read with less certainty than this is marked as doubtful.
const SURE = { lastName: 0.93, firstName: 0.93, nationality: 0.95 };
const SURE_WHEN_CHECKED = 0.99;
// Below this legibility, check digits can pass by luck, so every field is marked.
const BARELY_LEGIBLE = 0.8;
// Below this legibility, the rows are taken for other text or for a pattern.
const LEAST_LEGIBLE = { valid: 0.5, invalid: 0.7 };

function weighCells(layout, seen) {
  const cells = seen.map((odds, at) => restrict(odds, layout.kinds[at]));
  // The French card parts given names with two fillers, which the same rule allows.
  for (const [start, end] of layout.names ? [layout.names] : [layout.lastName, layout.firstName]) {
    cells.splice(start, end - start, ...weighName(cells.slice(start, end)));
  }
  return cells;
}

function certaintiesOf(layout, text, cells) {
  const jointly = (span, shareAt) => positionsIn(span).reduce((all, at) => all * shareAt(at), 1);
  const asRead = (at) => oddsOf(cells[at], text[at]);
  const asLetterOrNot = (at) => (text[at] === FILLER ? asRead(at) : 1 - oddsOf(cells[at], FILLER));
  const { lastName, firstName } = nameSpans(layout, text);
  const certainties = {
    lastName: jointly(lastName, asRead),
    // The given names start where the surname ends, so a doubtful filler there moves them.
    firstName: jointly(firstName, asRead) * jointly(lastName, asLetterOrNot),
  };
  for (const check of judgeChecks(layout, text)) {
    if (check.passes && check.field !== 'composite') {
      certainties[check.field] = certaintyOfCheck(check, text, cells);
    }
  }
  return certainties;
}

/**
 * Turns a sighting (`{rows, columns, odds}`) into `{result, legibility}`, or null if it is
 * not a zone. Legibility is the mean share that the cells give to the characters chosen.
 */
export function decide(sighting, today) {
  const opening = spell(sighting.odds.slice(0, 5).map((odds) => restrict(odds, 'a')));
  const layout = layoutFor(sighting, opening);
  const cells = weighCells(layout, sighting.odds);
  const [from, to] = layout.nationality;
  const nationality = chooseNationality(cells.slice(from, to), cells.slice(...ISSUER));
  const spelt = spell(cells.slice(0, from)) + nationality.code + spell(cells.slice(to));
  const text = repairNearTie(layout, spelt, cells);

  const certainties = { ...certaintiesOf(layout, text, cells), nationality: nationality.certainty };
  const legibility = total(sighting.odds.map((odds, at) => oddsOf(odds, text[at]))) / text.length;
  const isSure = (field) => certainties[field] >= (SURE[field] ?? SURE_WHEN_CHECKED);
  const unsure = Object.keys(certainties).filter(
    (field) => legibility < BARELY_LEGIBLE || !isSure(field),
  );
  const result = interpret(layout, text, today, unsure);
  const needed = LEAST_LEGIBLE[result.checksValid ? 'valid' : 'invalid'];
  const hasDate = result.checksValid || result.birthDate || result.docExpiry;
  const isZone = legibility >= needed && hasDate && /^[^<].*</.test(text);
  return isZone ? { result, legibility } : null;
}
