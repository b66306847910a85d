import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import {
  addDays,
  countNights,
  dateIn,
  divideRounded,
  isWeekendNight,
  LANGUAGES,
  nightsOf,
  parse,
  PROBLEMS,
  toAmount,
} from '../index.js';
import { amount, rate, signedAmount, text, timeOfDay } from '../schemas/fields.js';

function outcome(field, typed) {
  try {
    return parse(field, typed);
  } catch (error) {
    return error.code;
  }
}

function reads(field, examples) {
  assert.deepEqual(
    examples.map(([typed]) => [typed, outcome(field, typed)]),
    examples,
  );
}

test('amounts are read as people type them, and an ambiguous one is refused', () => {
  reads(amount, [
    ['80,50', '80.50'],
    [' 80.5 ', '80.50'],
    ['€ 80', '80.00'],
    ['80,- €', '80.00'],
    [',5', '0.50'],
    ['007', '7.00'],
    ['1.234,50', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1 234', '1234.00'],
    ["1'234.50", '1234.50'],
    ['1.234.567', '1234567.00'],
    [1.005, '1.01'],
    [0.1 + 0.2, '0.30'],
    [1e-7, '0.00'],
    ['1.250', 'tooManyDecimals'],
    ['1,2,3', 'notAnAmount'],
    ['1e3', 'notAnAmount'],
    ['8O', 'notAnAmount'],
    [true, 'notAnAmount'],
    ['-5', 'tooLow'],
    [1e12, 'tooHigh'],
    ['', 'required'],
  ]);
  reads(signedAmount, [
    ['-30,5', '-30.50'],
    ['−30', '-30.00'],
    ['0,00', 'amountIsZero'],
    ['x', 'notAnAmount'],
  ]);
});

test('rates, times and text take their stored form', () => {
  reads(rate, [
    ['13 %', 13],
    ['8,875', 8.875],
    [101, 'notARate'],
    ['-1', 'notARate'],
  ]);
  reads(timeOfDay, [
    ['9', '09:00'],
    ['9.30', '09:30'],
    ['1500', '15:00'],
    ['24:00', 'notATime'],
  ]);
  reads(text(5), [
    [' Peric\u0301\u0000 ', 'Perić'],
    ['  ', 'required'],
    ['Vukovar', 'tooLong'],
  ]);
});

test('any amount written in a European style reads back exactly', () => {
  const locale = fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'fr-FR', 'hr-HR');
  const property = fc.property(fc.integer({ min: 0, max: 2e9 }), locale, (cents, style) => {
    const typed = (cents / 100).toLocaleString(style, { minimumFractionDigits: 2 });
    assert.equal(parse(amount, typed), toAmount(BigInt(cents)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('halves round away from zero', () => {
  assert.deepEqual(
    [5n, 4n, -5n, -4n, -15n].map((tenths) => divideRounded(tenths, 10n)),
    [1n, 0n, -1n, 0n, -2n],
  );
});

// Havana's clocks skip midnight, and Auckland is a day ahead. Each zone gets its own year, so that
// no date is answered from memory.
for (const [zone, year, firstSaturday] of [
  ['America/Havana', 2031, '03-01'],
  ['Europe/Zagreb', 2033, '03-05'],
  ['Pacific/Auckland', 2035, '03-03'],
]) {
  test(`dates are the same on a device in ${zone}`, () => {
    process.env.TZ = zone;
    const stay = { checkIn: `${year}-01-01`, checkOut: `${year + 1}-01-01` };
    const expected = Array.from({ length: 365 }, (_, day) => new Date(Date.UTC(year, 0, day + 1)));
    assert.deepEqual(
      nightsOf(stay),
      expected.map((day) => day.toISOString().slice(0, 10)),
    );
    assert.deepEqual(
      nightsOf(stay).map(isWeekendNight),
      expected.map((day) => day.getUTCDay() >= 5),
    );
    assert.equal(countNights(stay), 365);
    assert.equal(isWeekendNight(addDays(`${year}-${firstSaturday}`, 7 * 30)), true);
    assert.equal(dateIn('Europe/Zagreb', `${year}-12-31T23:30:00Z`), `${year + 1}-01-01`);
  });
}

test('every problem has a text in every language, with the same blanks to fill', () => {
  const blanks = (template) => [...new Set(template.match(/{{\w+/g))].sort();
  for (const [code, texts] of Object.entries(PROBLEMS)) {
    for (const language of LANGUAGES)
      assert.deepEqual(blanks(texts[language]), blanks(texts.en), code);
  }
});
