import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { openBooks } from './support/books.js';

const cases = JSON.parse(readFileSync(new URL('cases/pricing.json', import.meta.url), 'utf8'));

for (const { why, owner, touristTax, plan, promotion, extras = [], stay, expect } of cases) {
  test(why, async () => {
    const books = await openBooks({ owner, property: { touristTax } });
    await books.addPlan(plan);
    if (promotion) await books.save('promotions', { name: 'Offer', ...promotion });
    const chosen = [];
    for (const { quantity, ...extra } of extras) {
      const { id } = await books.save('extras', { name: 'Extra', ...extra });
      chosen.push({ extraId: id, quantity });
    }
    const reservation = await books.book(stay.checkIn, stay.checkOut, { ...stay, extras: chosen });
    for (const [field, amount] of Object.entries(expect))
      assert.equal(reservation[field], amount, field);
  });
}
