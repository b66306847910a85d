import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { addDays } from '../dates.js';
import { nameAsTyped, filterStays, inListOrder, searchStays } from '../search.js';

const stayOf = (firstName, lastName, phone = '') => ({ leadGuest: { firstName, lastName, phone } });
const finds = (stay, query) => searchStays([stay], query).length === 1;

const FOUND_BY = [
  ['Ana', 'Đurđević', ['durdevic', 'djurdjevic', 'ĐURĐ', 'đurđević ana', ' Durdevic, Ana ']],
  ['Jörg', 'Müller', ['muller', 'mueller', 'joerg muller', 'Mu\u0308ller']],
  ['JOERG', 'MUELLER', ['Müller', 'muller', 'jörg']],
  ['Novak', 'Djokovic', ['Đoković', 'dokovic']],
  ['Łukasz', 'Weiß', ['lukasz', 'weiss']],
  ['Søren', 'Åberg', ['soren aberg', 'soeren aaberg']],
  ['Siobhán', 'O’Brien-Smith', ["o'brien", 'obrien', 'brien smith', 'obrien-smith']],
  ['İpek', 'Yıldız', ['ipek yildiz']],
  ['Ольга', 'Чехова', ['olga chekhova', 'чехова']],
  ['Милош', 'Ђорђевић', ['milos djordjevic']],
  ['Νίκος', 'Παπαδόπουλος', ['nikos papadopoulos', 'ΝΙΚΟΣ']],
  ['伟', '王', ['王']],
];

for (const [firstName, lastName, queries] of FOUND_BY) {
  test(`finds ${firstName} ${lastName} however the name is typed`, () => {
    const stay = stayOf(firstName, lastName);
    assert.deepEqual(
      queries.filter((query) => !finds(stay, query)),
      [],
    );
  });
}

test('needs every word, and takes none as a pattern', () => {
  const stay = stayOf('John', 'Murphy');
  for (const query of ['john miller', 'joe', 'mue', '.*', '(', '\\', '000000']) {
    assert.equal(finds(stay, query), false, query);
  }
  assert.equal(finds(stay, '  '), true);
});

test('finds a caller by phone number, and a nameless stay by its site', () => {
  const caller = stayOf('Ana', 'Horvat', '+385 91 234-5678');
  for (const query of ['091 234 5678', '0038591234', '5678'])
    assert.ok(finds(caller, query), query);
  assert.ok(finds({ ...stayOf('', ''), siteName: 'Airbnb' }, 'airbnb'));
});

test('any name is found by itself', () => {
  const name = fc.string({ unit: 'grapheme', maxLength: 12 });
  const found = (first, last) => finds(stayOf(first, last), `${last} ${first}`);
  fc.assert(fc.property(name, name, found), { seed: 7, numRuns: 500 });
});

test('a long list gives what each stay gives alone, in order and up to the limit', () => {
  const [firsts, lasts] = [0, 1].map((part) => FOUND_BY.map((names) => names[part]));
  const stays = Array.from({ length: 1000 }, (_, n) =>
    stayOf(firsts[Math.floor(n / 90)], lasts[n % 7], `091 555 ${n}`),
  );
  const word = fc.constantFrom('', 'a', 'ana', 'novak', 'muller', 'đ', 'olga', '5999', 'nobody');
  const agrees = (words, limit) => {
    const query = words.join(' ');
    const alone = stays.filter((stay) => finds(stay, query));
    assert.deepEqual(searchStays(stays, query, limit), alone.slice(0, limit));
  };
  const limit = fc.constantFrom(1, 30, 250, undefined);
  fc.assert(fc.property(fc.array(word, { maxLength: 2 }), limit, agrees), { seed: 7, numRuns: 60 });
});

test('filters by status, source and a range that includes both ends', () => {
  const stays = [
    { status: 'pending', source: 'website', checkIn: '2027-07-01', checkOut: '2027-07-05' },
    { status: 'confirmed', source: 'direct', checkIn: '2027-07-10', checkOut: '2027-07-12' },
  ];
  const kept = (filters) =>
    filterStays(stays, { statuses: [], sources: [], ...filters }).map((stay) => stay.source);
  assert.deepEqual(kept({}), ['website', 'direct']);
  assert.deepEqual(kept({ statuses: ['pending', 'cancelled'] }), ['website']);
  assert.deepEqual(kept({ statuses: ['pending'], sources: ['direct'] }), []);
  assert.deepEqual(kept({ from: '2027-07-05', to: '2027-07-10' }), ['website', 'direct']);
  assert.deepEqual(kept({ from: '2027-07-06' }), ['direct']);
  assert.deepEqual(kept({ to: '2027-07-09' }), ['website']);
});

test('lists current and coming stays soonest first, then ended ones latest first', () => {
  const today = '2027-07-10';
  const stays = [-20, 5, -3, -9, 0, 5, -4].map((start) => ({
    start,
    checkIn: addDays(today, start),
    checkOut: addDays(today, start + 3),
  }));
  assert.deepEqual(
    inListOrder(stays, today).map((stay) => stay.start),
    [-3, 0, 5, 5, -4, -9, -20],
  );
});

test("a scan keeps the host's spelling of the same name, and replaces any other", () => {
  assert.equal(nameAsTyped('DURDEVIC', 'Đurđević'), 'Đurđević');
  assert.equal(nameAsTyped('MUELLER WEISS', 'Müller-Weiß'), 'Müller-Weiß');
  assert.equal(nameAsTyped('VAN DER OSKEL', 'Oskel'), 'VAN DER OSKEL');
  assert.equal(nameAsTyped('ANA', undefined), 'ANA');
});
