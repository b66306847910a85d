import { checkToday } from './dates.js';
import { interpret } from './fields.js';
import { layoutFor } from './layouts.js';

const AS_LETTER = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
const AS_DIGIT = { O: '0', Q: '0', D: '0', I: '1', Z: '2', S: '5', G: '6', B: '8' };
const LOOKALIKES = { a: AS_LETTER, n: AS_DIGIT, d: AS_DIGIT };

/** The fields of a zone given as text, or null if the lines are not a zone. */
export function parseLines(lines, { today }) {
  checkToday(today);
  const rows = lines.map((line) => line.replace(/\s/g, '').toUpperCase()).filter(Boolean);
  const text = rows.join('');
  const columns = rows[0]?.length;
  if (!/^[A-Z0-9<]+$/.test(text) || rows.some((row) => row.length !== columns)) return null;
  const layout = layoutFor({ rows: rows.length, columns }, text);
  if (!layout) return null;
  const corrected = [...text].map((char, at) => LOOKALIKES[layout.kinds[at]]?.[char] ?? char);
  return interpret(layout, corrected.join(''), today);
}
