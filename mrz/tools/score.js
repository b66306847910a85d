import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseLines } from '../index.js';
import { FIELDS } from '../text/fields.js';

export const TODAY = '2027-01-06';

/** The entries of a folder's truth.json (`file`, `lines`, `checksValid`), each with its `path`. */
export function loadTruths(folder) {
  const truths = JSON.parse(readFileSync(join(folder, 'truth.json'), 'utf8'));
  return truths.map((truth) => ({ ...truth, path: join(folder, truth.file) }));
}

/** One word for how a result compares with the truth. */
export function gradeResult(result, { lines, checksValid, fields }) {
  if (!lines) return result ? 'invented' : 'rejected';
  if (!checksValid) return result?.checksValid ? 'falselyPassed' : 'rejected';
  if (!result?.checksValid) return 'missed';
  const expected = fields ?? parseLines(lines, { today: TODAY });
  const wrong = FIELDS.filter((field) => result[field] !== expected[field]);
  if (wrong.length === 0) return result.doubtful.length > 0 ? 'exactButMarked' : 'exact';
  const unmarked = wrong.filter((field) => !result.doubtful.includes(field));
  if (unmarked.length === 0) return 'wrongButMarked';
  const isNameOnly = unmarked.every((field) => /Name|nationality/.test(field));
  return isNameOnly ? 'silentWrongName' : 'silentWrongNumber';
}
