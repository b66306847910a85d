import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { addDays, availabilitySchema, nightsOf, parse } from '../index.js';
import { searchWebsite } from '../website/offers.js';
import { openBooks } from './support/books.js';

const nights = fc.tuple(fc.nat(12), fc.integer({ min: 1, max: 5 })).map(([start, length]) => ({
  checkIn: addDays('2027-06-01', start),
  checkOut: addDays('2027-06-01', start + length),
}));

async function problemsFor(books, dates) {
  const website = { unitIds: [books.unit.id] };
  const [{ problems }] = await books.run(searchWebsite, website, parse(availabilitySchema, dates));
  return problems;
}

test("a public page sells no night that a guest, the owner or a channel's block holds", () =>
  fc.assert(
    fc.asyncProperty(
      nights,
      nights,
      fc.constantFrom('guest', 'owner', 'channel'),
      async (held, wanted, holder) => {
        const books = await openBooks();
        const block = {
          ...held,
          unitId: books.unit.id,
          channelId: holder === 'channel' ? 'a' : null,
        };
        if (holder === 'guest') await books.book(held.checkIn, held.checkOut);
        else await books.run((ledger) => ledger.put('blocks', block));
        const isShared = nightsOf(wanted).some((night) => nightsOf(held).includes(night));
        assert.deepEqual(
          await problemsFor(books, wanted),
          isShared ? [{ code: 'nightsTaken' }] : [],
        );
      },
    ),
    { seed: 7 },
  ));

test('a unit with a plan sells only stays that the plan holds whole', () =>
  fc.assert(
    fc.asyncProperty(nights, nights, async (valid, wanted) => {
      const books = await openBooks();
      await books.addPlan({ pricePerNight: 80, validFrom: valid.checkIn, validTo: valid.checkOut });
      const isHeld = nightsOf(wanted).every(
        (night) => valid.checkIn <= night && night <= valid.checkOut,
      );
      const codes = (await problemsFor(books, wanted)).map(({ code }) => code);
      assert.deepEqual(codes, isHeld ? [] : ['notOnSale']);
    }),
    { seed: 7 },
  ));

test('a unit whose price was left at nothing is not given away', async () => {
  const books = await openBooks({ unit: { basePrice: 0 } });
  const dates = { checkIn: '2027-06-01', checkOut: '2027-06-03' };
  assert.deepEqual(await problemsFor(books, dates), [{ code: 'notOnSale' }]);
});
