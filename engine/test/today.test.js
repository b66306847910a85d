import assert from 'node:assert/strict';
import { test } from 'node:test';

import { agendaOf } from '../agenda.js';
import { staysNeedingAttention } from '../attention.js';
import { addDays } from '../dates.js';

const TODAY = '2027-07-10';
const todayOf = (unitId) => (unitId === 'east' ? addDays(TODAY, 1) : TODAY);

const stay = (from, to, fields) => ({
  id: `${from}..${to}`,
  unitId: 'home',
  status: 'confirmed',
  source: 'direct',
  checkIn: addDays(TODAY, from),
  checkOut: addDays(TODAY, to),
  invoiceId: null,
  ...fields,
});

const REASONS = [
  ['a plain coming stay', stay(1, 3), undefined],
  ['a conflict', stay(1, 3, { conflict: true, priceMissing: true }), 'conflict'],
  ['a conflict that is over', stay(-3, 0, { conflict: true }), undefined],
  ['a website request', stay(1, 3, { status: 'pending', source: 'website' }), 'request'],
  ['an engine request', stay(1, 3, { status: 'pending', source: 'engine' }), 'request'],
  ["the owner's own pending stay", stay(-3, -1, { status: 'pending' }), undefined],
  ['a cancelled invoiced stay', stay(1, 3, { status: 'cancelled', invoiceId: 'i' }), 'creditNote'],
  ['an invoiced no-show', stay(-3, -1, { status: 'noShow', invoiceId: 'i' }), undefined],
  ['a missing price', stay(-3, -1, { priceMissing: true }), 'priceMissing'],
  ['a cancelled priceless stay', stay(-3, -1, { status: 'cancelled', priceMissing: true })],
  ['a guest who left early', stay(-3, 2, { status: 'checkedOut' }), 'notInvoiced'],
  ['a stay that ended yesterday', stay(-3, -1), 'notInvoiced'],
  ['a guest who leaves today', stay(-3, 0, { status: 'checkedIn' }), undefined],
  ['the same where it is tomorrow', stay(-3, 0, { unitId: 'east' }), 'notInvoiced'],
  ['a forgotten check-out', stay(-3, -1, { status: 'checkedIn', invoiceId: 'i' }), 'notCheckedOut'],
  ['a finished stay', stay(-3, -1, { status: 'checkedOut', invoiceId: 'i' }), undefined],
];

for (const [name, reservation, kind] of REASONS) {
  test(`attention for ${name}: ${kind ?? 'none'}`, () => {
    const expected = kind ? [{ kind, stays: [reservation] }] : [];
    assert.deepEqual(staysNeedingAttention([reservation], todayOf), expected);
  });
}

test('the most urgent kind comes first, and in it the earliest stay', () => {
  const stays = [stay(-5, -2), stay(8, 9, { conflict: true }), stay(2, 4, { conflict: true })];
  assert.deepEqual(staysNeedingAttention(stays, todayOf), [
    { kind: 'conflict', stays: [stays[2], stays[1]] },
    { kind: 'notInvoiced', stays: [stays[0]] },
  ]);
});

test("the agenda sorts stays by the date at each one's unit", () => {
  const expected = {
    arrivals: [stay(0, 2, { status: 'checkedIn' }), stay(1, 4, { unitId: 'east' })],
    departures: [stay(-4, 0, { status: 'checkedOut' }), stay(-2, 0)],
    inHouse: [stay(-1, 1), stay(1, 5, { status: 'checkedIn' })],
    upcoming: [stay(1, 2), stay(6, 9)],
  };
  const others = [
    stay(0, 3, { status: 'cancelled' }),
    stay(-2, 0, { status: 'noShow' }),
    stay(-2, 3, { status: 'checkedOut' }),
    stay(2, 3, { status: 'pending' }),
    stay(-3, -1),
  ];
  const all = [...Object.values(expected).flat(), ...others].reverse();
  assert.deepEqual(agendaOf(all, todayOf), expected);
});
