import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decide } from '../reading/decide.js';
import { ALPHABET } from '../text/alphabet.js';
import { linesOf, options } from './support.js';

// Positions in a passport's text.
const [SURNAME, NUMBER, NATIONALITY, BIRTH, OVERALL_DIGIT] = [5, 44, 54, 57, 87];

/** Decides on a text case seen clearly, except for the cells given as `{position: {char: share}}`. */
function decideWith(id, unclear) {
  const lines = linesOf(id);
  const odds = [...lines.join('')].map((printed, at) => {
    const shares = unclear[at] ?? { [printed]: 1 };
    return Float64Array.from(ALPHABET, (char) => (shares[char] ?? 0) + 1e-6);
  });
  return decide({ rows: lines.length, columns: lines[0].length, odds }, options.today).result;
}

test('one near tie is settled by its check digit', () => {
  const result = decideWith('german-passport', { [BIRTH + 1]: { 6: 0.6, 5: 0.4 } });
  assert.deepEqual(
    [result.birthDate, result.checksValid, result.doubtful],
    ['1975-11-30', true, []],
  );
});

test('two near ties are not', () => {
  const unclear = { [BIRTH + 1]: { 6: 0.6, 5: 0.4 }, [NUMBER + 1]: { 1: 0.6, 7: 0.4 } };
  const { checksValid, doubtful } = decideWith('german-passport', unclear);
  assert.deepEqual([checksValid, doubtful], [false, ['docNumber', 'birthDate']]);
});

test('a clearly wrong digit is never changed to make the checks pass', () => {
  assert.equal(decideWith('wrong-birth-digit', {}).checksValid, false);
  assert.equal(
    decideWith('german-passport', { [OVERALL_DIGIT]: { 3: 0.9, 8: 0.1 } }).checksValid,
    false,
  );
});

test('a tie that no check digit can see is marked', () => {
  const result = decideWith('six-g-blind-spot', { [NUMBER + 2]: { 6: 0.7, G: 0.3 } });
  assert.deepEqual([result.checksValid, result.doubtful], [true, ['docNumber']]);
});

test('an unsure letter marks its name only', () => {
  assert.deepEqual(decideWith('german-passport', { [SURNAME]: { G: 0.7, C: 0.3 } }).doubtful, [
    'lastName',
  ]);
});

test('an unsure gap between the names marks both', () => {
  const { doubtful } = decideWith('german-passport', { [SURNAME + 10]: { K: 0.8, '<': 0.2 } });
  assert.deepEqual(doubtful, ['lastName', 'firstName']);
});

test('in a name, a zero is an O and any other digit is a doubt', () => {
  const zero = decideWith('german-passport', { [SURNAME + 13]: { 0: 1 } });
  assert.deepEqual([zero.firstName, zero.doubtful], ['JOERN', []]);
  assert.deepEqual(decideWith('german-passport', { [SURNAME + 13]: { 4: 1 } }).doubtful, [
    'firstName',
  ]);
});

test('a smudge in the padding is not a name', () => {
  const result = decideWith('german-passport', { 35: { K: 0.9, '<': 0.1 } });
  assert.deepEqual([result.firstName, result.doubtful], ['JOERN', []]);
});

test('an unsure nationality leans to a real country, and a clear odd one is kept', () => {
  const unsure = decideWith('six-g-blind-spot', { [NATIONALITY]: { E: 0.6, F: 0.4 } });
  assert.deepEqual([unsure.nationality, unsure.doubtful], ['FIN', []]);
  assert.equal(decideWith('six-g-blind-spot', { [NATIONALITY]: { Z: 1 } }).nationality, 'ZIN');
});
