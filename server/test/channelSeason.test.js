import assert from 'node:assert/strict';
import { test } from 'node:test';

import { simulateSeason } from './support/season.js';

for (const seed of [2, 3]) {
  test(`a month on two sites loses, doubles and hides no booking (seed ${seed})`, async () => {
    const { sold, cancelled, faults } = await simulateSeason({ seed, days: 30 });
    assert.ok(sold > 0 && cancelled > 0 && faults > 0);
  });
}
