import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import {
  addDays,
  changeStatus,
  Refusal,
  rebook,
  removeRecord,
  sumCents,
  toAmount,
  toCents,
} from '../index.js';
import { openBooks } from './support/books.js';

const holds = (property, numRuns) => fc.assert(property, { seed: 2027, numRuns });
const amount = fc.bigInt(0n, 99_999n).map(toAmount);
const rate = fc.constantFrom(0, 5.5, 7, 8.875, 13, 19, 25, 100);
const day = (offset) => addDays('2027-03-20', offset);

const offer = fc.record({
  owner: fc.record({ accommodationTaxRate: rate, pricesIncludeTax: fc.boolean() }),
  plan: fc.record({ pricePerNight: amount, weekendPrice: fc.option(amount) }),
  promotion: fc.oneof(
    fc.record({ type: fc.constant('percent'), value: rate }),
    fc.record({ type: fc.constant('fixed'), value: amount }),
  ),
  extras: fc.array(
    fc.record({
      price: amount,
      taxRate: rate,
      chargeBy: fc.constantFrom('perStay', 'perNight', 'perGuest', 'perGuestNight'),
    }),
    { maxLength: 4 },
  ),
  touristAmount: amount,
  nights: fc.integer({ min: 1, max: 20 }),
  children: fc.nat(3),
});

test('totals add up to the cent, and included VAT never changes what the guest pays', () =>
  holds(
    fc.asyncProperty(
      offer,
      async ({ owner, plan, promotion, extras, touristAmount, nights, children }) => {
        const periods = [{ from: '04-01', to: '03-25', amount: touristAmount }];
        const books = await openBooks({
          owner,
          property: { touristTax: { periods, reducedPercent: 50 } },
        });
        await books.addPlan(plan);
        await books.save('promotions', { name: 'Offer', ...promotion });
        for (const extra of extras) await books.save('extras', { name: 'Extra', ...extra });
        const chosen = books.catalog.extras.map(({ id }) => ({ extraId: id, quantity: 2 }));
        const stay = await books.book(day(0), day(nights), { children, extras: chosen });

        const { price } = stay;
        const sum = (list, field) => sumCents(list.map((item) => item[field]));
        const net = sumCents([stay.nightsTotal, stay.extrasTotal]) - toCents(stay.discountTotal);
        assert.equal(toCents(stay.grandTotal), net + toCents(stay.taxTotal));
        assert.equal(sum(price.vat, 'net'), net);
        assert.equal(sum(price.vat, 'tax') + toCents(price.touristTax), toCents(stay.taxTotal));
        assert.equal(sum(stay.extras, 'lineTotal'), toCents(stay.extrasTotal));
        assert.ok(
          toCents(stay.discountTotal) >= 0n &&
            toCents(stay.discountTotal) <= toCents(stay.nightsTotal),
        );

        const typed =
          sum(price.nights, 'price') + sum(stay.extras, 'amount') - toCents(price.discount);
        const gross = toCents(stay.grandTotal) - toCents(price.touristTax);
        assert.equal(typed, owner.pricesIncludeTax ? gross : net);
        for (const line of price.vat) {
          const exact = (Number(toCents(line.net)) * line.rate) / 100;
          assert.ok(
            Math.abs(exact - Number(toCents(line.tax))) <=
              (owner.pricesIncludeTax ? 1 : 0.5) + 1e-6,
          );
        }
        assert.deepEqual((await books.edit(stay, { notes: 'Again' })).price, price);
      },
    ),
    300,
  ));

const step = fc.record({
  action: fc.constantFrom('book', 'book', 'edit', 'edit', 'cancel', 'rebook', 'block', 'unblock'),
  target: fc.nat(),
  unit: fc.nat(1),
  start: fc.nat(15),
  nights: fc.integer({ min: 1, max: 5 }),
});

function take(books, { action, target, unit, start, nights }) {
  const pick = (type) => books.find(type)[target % books.find(type).length]?.id ?? books.unit.id;
  const range = {
    unitId: books.catalog.units[unit].id,
    checkIn: day(start),
    checkOut: day(start + nights),
  };
  return {
    book: () => books.book(range.checkIn, range.checkOut, range),
    edit: () =>
      books.edit({ id: pick('reservations') }, target % 3 ? range : { checkOut: range.checkOut }),
    cancel: () => books.run(changeStatus, pick('reservations'), { status: 'cancelled' }),
    rebook: () => books.run(rebook, pick('reservations'), target % 2 ? range : {}),
    block: () => books.save('blocks', range),
    unblock: () => books.run(removeRecord, 'blocks', pick('blocks')),
  }[action]();
}

const heldNights = (books) =>
  [...books.find('reservations', { status: 'confirmed' }), ...books.find('blocks')].flatMap(
    (held) =>
      Array.from({ length: 25 }, (_, offset) => day(offset))
        .filter((night) => held.checkIn <= night && night < held.checkOut)
        .map((night) => `${held.unitId} ${night}`),
  );

test('no sequence of saves, edits and cancellations sells a night twice, or refuses a free one', () =>
  holds(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
      const books = await openBooks();
      await books.addUnit({ name: 'Fig' });
      await books.save('promotions', {
        name: 'Few',
        type: 'fixed',
        value: 5,
        minNights: 2,
        maxUses: 3,
      });
      for (const each of steps) {
        const before = new Set(heldNights(books));
        const refusal = await take(books, each).then(
          () => null,
          (error) => error,
        );
        if (refusal && !(refusal instanceof Refusal)) throw refusal;
        if (each.action === 'book') {
          const unitId = books.catalog.units[each.unit].id;
          const wanted = Array.from(
            { length: each.nights },
            (_, night) => `${unitId} ${day(each.start + night)}`,
          );
          assert.equal(
            refusal?.code,
            wanted.some((night) => before.has(night)) ? 'overlap' : undefined,
          );
        }
        const held = heldNights(books);
        assert.equal(new Set(held).size, held.length);
        const [{ id, usedCount }] = books.catalog.promotions;
        assert.equal(
          usedCount,
          books.find('reservations', { status: 'confirmed', promotionId: id }).length,
        );
        assert.ok(usedCount <= 3);
      }
    }),
    150,
  ));
