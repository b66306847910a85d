import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseLines } from '../index.js';
import { ALPHABET } from '../text/alphabet.js';
import { checkDigit } from '../text/checks.js';
import { buildMrz, inventHolder } from '../tools/frames/holder.js';
import { makeRandom } from '../tools/random.js';
import { cases, linesOf, options } from './support.js';

const RUNS = { seed: 4, numRuns: 500 };
const formats = fc.constantFrom('TD1', 'TD2', 'TD3');
const holders = fc.nat().map((index) => inventHolder(makeRandom(1, index)));

for (const { id, lines, today, expect } of cases) {
  test(`text case: ${id}`, () => {
    const { doubtful: _, ...result } = parseLines(lines, { today });
    assert.deepEqual(result, expect);
  });
}

test('the check digit follows the worked examples of ICAO 9303', () => {
  assert.deepEqual(['520727', 'AB2134<<<'].map(checkDigit), [3, 5]);
});

test('only fields that need a look are doubtful', () => {
  const doubts = cases.map(({ id, lines }) => [id, parseLines(lines, options).doubtful]);
  assert.deepEqual(Object.fromEntries(doubts.filter(([, fields]) => fields.length > 0)), {
    'unknown-birth-day-month': ['birthDate'],
    'truncated-name': ['firstName'],
    'wrong-birth-digit': ['birthDate'],
  });
});

test('the small visa has no overall check digit', () => {
  const lines = ['VCD<<OKONDARE<<FEMI<<<<<<<<<<<<<<<<<', 'B207491365NGA9105230M2904043<M900703'];
  const { format, docType, docNumber, checksValid } = parseLines(lines, options);
  assert.deepEqual([format, docType, docNumber, checksValid], ['MRVB', 'other', 'B20749136', true]);
});

test('a date that does not exist is left for the owner, even when its digit passes', () => {
  const holder = { ...inventHolder(makeRandom(1, 1)), birthDate: '1990-02-30' };
  const result = parseLines(buildMrz('TD3', holder, null), options);
  assert.deepEqual([result.birthDate, result.doubtful], [null, ['birthDate']]);
});

test('pasted text may have spaces, small letters and blank lines', () => {
  const lines = linesOf('german-passport');
  const pasted = ['', ` ${lines[0].toLowerCase()}\r`, lines[1].replace('D', ' D '), ' '];
  assert.deepEqual(parseLines(pasted, options), parseLines(lines, options));
});

test('lines of another shape or alphabet are not a zone', () => {
  const [first, second] = linesOf('german-passport');
  const others = [
    [],
    [first],
    [first, second.slice(1)],
    [first, second, second],
    [first.replace('UE', 'Ü-'), second],
  ];
  for (const lines of others) assert.equal(parseLines(lines, options), null);
});

test('a missing date is named as the mistake', () => {
  assert.throws(() => parseLines(linesOf('visa-a'), {}), /`today` must be a date/);
});

test('an invented holder is read back from every format', () => {
  const property = fc.property(formats, holders, (format, holder) => {
    const result = parseLines(buildMrz(format, holder, null), options);
    assert.equal(result.checksValid, true);
    for (const field of ['lastName', 'firstName', 'docNumber', 'birthDate', 'docExpiry']) {
      assert.equal(result[field], holder[field]);
    }
  });
  fc.assert(property, RUNS);
});

test('any wrong check digit fails the checks and marks its field', () => {
  const spoilt = fc.constantFrom('docNumber', 'birthDate', 'docExpiry', 'composite');
  const property = fc.property(formats, holders, spoilt, (format, holder, field) => {
    const result = parseLines(buildMrz(format, holder, field), options);
    assert.equal(result.checksValid, false);
    assert.ok(result.doubtful.includes(field === 'composite' ? 'docNumber' : field));
  });
  fc.assert(property, RUNS);
});

test('arbitrary lines give null or a result with real dates', () => {
  const line = (length) =>
    fc.string({
      unit: fc.constantFrom(...ALPHABET, ...'<<<0011'),
      minLength: length,
      maxLength: length,
    });
  const anyLines = fc.oneof(
    fc.array(fc.string({ unit: 'binary' })),
    fc.tuple(line(30), line(30), line(30)),
    fc.tuple(line(36), line(36)),
    fc.tuple(line(44), line(44)),
  );
  const property = fc.property(anyLines, (lines) => {
    const result = parseLines(lines, options);
    for (const date of [result?.birthDate, result?.docExpiry].filter(Boolean)) {
      assert.equal(new Date(date).toISOString().slice(0, 10), date);
    }
    assert.ok(!result?.birthDate || result.birthDate <= options.today);
  });
  fc.assert(property, { ...RUNS, numRuns: 3000 });
});
