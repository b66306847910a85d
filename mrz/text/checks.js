import { FILLER } from './alphabet.js';
import { positionsIn } from './layouts.js';

export const CHECK_WEIGHTS = [7, 3, 1];
export const checkValue = (char) => (char === FILLER ? 0 : parseInt(char, 36));

export function checkDigit(chars) {
  return [...chars].reduce((sum, char, i) => sum + checkValue(char) * CHECK_WEIGHTS[i % 3], 0) % 10;
}

function judge(text, field, covered, digitAt = covered[covered.length - 1] + 1) {
  const printed = checkValue(text[digitAt]);
  return { field, covered, digitAt, passes: printed === checkDigit(covered.map((at) => text[at])) };
}

// A number longer than its field has a filler for a check digit, and runs on in the optional data.
function judgeNumber(layout, text) {
  const head = positionsIn(layout.docNumber);
  const plain = judge(text, 'docNumber', head);
  if (text[plain.digitAt] !== FILLER) return plain;
  const overflow = layout.numberOverflow ? positionsIn(layout.numberOverflow) : [];
  const length = overflow.findIndex((at) => text[at] === FILLER);
  const tail = length < 0 ? overflow : overflow.slice(0, length);
  if (tail.length < 2) return { ...plain, passes: false };
  const rest = tail.slice(0, -1);
  const standard = judge(text, 'docNumber', [...head, ...rest]);
  // Some issuers count the filler in the sum.
  return standard.passes ? standard : judge(text, 'docNumber', [...head, plain.digitAt, ...rest]);
}

/** Every check digit of the zone as `{field, covered, digitAt, passes}`; the number's is first. */
export function judgeChecks(layout, text) {
  const checks = [judgeNumber(layout, text)];
  for (const field of ['birthDate', 'docExpiry', 'personalNumber']) {
    if (layout[field]) checks.push(judge(text, field, positionsIn(layout[field])));
  }
  if (layout.composite)
    checks.push(judge(text, 'composite', layout.composite.flatMap(positionsIn)));
  return checks;
}
