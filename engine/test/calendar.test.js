import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { calendarRow } from '../calendar.js';
import { addDays } from '../dates.js';
import { sharesNights } from '../overlap.js';

const span = (id, from, nights, fields) => ({
  id: String(id),
  unitId: 'olive',
  checkIn: addDays('2027-07-01', from),
  checkOut: addDays('2027-07-01', from + nights),
  ...fields,
});

test('stays that meet on changeover day keep the full height, and a conflict splits it', () => {
  const { bars, closures } = calendarRow('olive', {
    reservations: [
      span('second', 3, 3),
      span('first', 0, 3),
      span('cancelled', 0, 9, { status: 'cancelled' }),
      span('elsewhere', 0, 9, { unitId: 'fig' }),
      span('clash', 8, 4),
    ],
    blocks: [span('repairs', 7, 2), span('site', 0, 30, { channelId: 'airbnb' })],
  });
  assert.deepEqual(
    bars.map(({ record, lane, lanes }) => `${record.id} ${lane + 1}/${lanes}`),
    ['first 1/1', 'second 1/1', 'repairs 1/2', 'clash 2/2'],
  );
  assert.deepEqual(
    closures.map((block) => block.id),
    ['site'],
  );
});

test('no bar ever covers another', () => {
  const spans = fc.array(fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 10 })), { maxLength: 12 });
  const property = fc.property(spans, (drawn) => {
    const reservations = drawn.map(([from, nights], index) => span(index, from, nights));
    const { bars } = calendarRow('olive', { reservations, blocks: [] });
    assert.equal(bars.length, reservations.length);
    for (const bar of bars) {
      assert.ok(bar.lane < bar.lanes);
      for (const other of bars.filter((each) => each !== bar)) {
        if (!sharesNights(bar.record, other.record)) continue;
        assert.notEqual(bar.lane, other.lane);
        assert.equal(bar.lanes, other.lanes);
      }
    }
  });
  fc.assert(property, { seed: 11 });
});
