import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { addAmounts, addDays, CHARGE_BY, roundDecimal, toAmount, toCents } from '../index.js';
import { revenueByMonth } from '../finance/revenue.js';
import { addMonths } from '../finance/months.js';
import { creditInvoice, issueInvoice } from '../invoices/issue.js';
import { percentOf } from '../money.js';
import { openBooks } from './support/books.js';

const amount = fc.bigInt({ min: 0n, max: 50_000n }).map(toAmount);
const rate = fc.constantFrom(0, 5, 7.7, 8.875, 13, 25);

const stays = fc.record({
  owner: fc.record({ accommodationTaxRate: rate, pricesIncludeTax: fc.boolean() }),
  plan: fc.record({ pricePerNight: amount, weekendPrice: fc.option(amount) }),
  promotion: fc.option(
    fc.oneof(
      fc.record({ type: fc.constant('percent'), value: rate }),
      fc.record({ type: fc.constant('fixed'), value: amount }),
    ),
  ),
  extras: fc.array(
    fc.record({ price: amount, taxRate: rate, chargeBy: fc.constantFrom(...CHARGE_BY) }),
    { maxLength: 5 },
  ),
  touristTax: fc.option(amount),
  agreedPrice: fc.option(amount, { freq: 2 }),
  start: fc.nat(60),
  nights: fc.integer({ min: 1, max: 70 }),
  adults: fc.integer({ min: 1, max: 6 }),
});

async function invoiced({ owner, plan, promotion, extras, touristTax, start, nights, ...fields }) {
  const periods = touristTax ? [{ from: '01-01', to: '12-31', amount: touristTax }] : [];
  const books = await openBooks({
    owner: { businessName: 'Mare', ...owner },
    property: { touristTax: { periods } },
  });
  await books.addPlan(plan);
  if (promotion) await books.save('promotions', { name: 'Offer', ...promotion });
  const chosen = [];
  for (const extra of extras) {
    chosen.push({ extraId: (await books.save('extras', { name: 'Extra', ...extra })).id });
  }
  const checkIn = addDays('2027-02-01', start);
  const stay = await books.book(checkIn, addDays(checkIn, nights), { ...fields, extras: chosen });
  return { books, stay, invoice: await books.run(issueInvoice, { reservationId: stay.id }) };
}

const forAnyStay = (check) => () =>
  fc.assert(
    fc.asyncProperty(stays, async (stay) => check(await invoiced(stay), stay)),
    { seed: 3, numRuns: 200 },
  );

const sum = (rows, field) => addAmounts(...rows.map((row) => row[field]));

function multiplied({ unitPrice, quantity }) {
  const [whole, fraction] = unitPrice.replace('-', '').split('.');
  const digits = String(BigInt(whole + fraction) * BigInt(quantity)).padStart(
    fraction.length + 1,
    '0',
  );
  const sign = unitPrice.startsWith('-') ? '-' : '';
  return roundDecimal(
    `${sign}${digits.slice(0, -fraction.length)}.${digits.slice(-fraction.length)}`,
  );
}

test(
  "an invoice's lines add up to its net, VAT and total, which is the reservation's",
  forAnyStay(({ stay, invoice }, { owner }) => {
    for (const line of invoice.lines) assert.equal(multiplied(line), line.net);
    for (const { rate: taxRate, net, tax } of invoice.vat) {
      assert.equal(
        sum(
          invoice.lines.filter((line) => line.taxRate === taxRate),
          'net',
        ),
        net,
      );
      // VAT that is taken out of a typed price may be a cent off the VAT on the rounded net.
      const off = Math.abs(Number(toCents(tax) - percentOf(toCents(net), taxRate)));
      assert.ok(off <= (owner.pricesIncludeTax ? 1 : 0));
    }
    assert.equal(sum(invoice.vat, 'net'), invoice.net);
    assert.equal(addAmounts(sum(invoice.vat, 'tax'), invoice.touristTax), invoice.tax);
    assert.equal(addAmounts(sum(invoice.lines, 'net'), invoice.tax), invoice.total);
    assert.equal(invoice.total, stay.grandTotal);
  }),
);

test(
  'an invoice and its credit note sum to zero in every figure',
  forAnyStay(async ({ books, invoice }) => {
    const note = await books.run(creditInvoice, invoice.id);
    const figures = ({ lines, vat, ...document }) => [
      ...Object.values(document).filter(
        (value) => typeof value === 'string' && /^-?\d+\.\d\d$/.test(value),
      ),
      ...lines.flatMap((line) => [line.net, `${line.quantity}.00`]),
      ...vat.flatMap((each) => [each.net, each.tax]),
    ];
    const [issued, credited] = [figures(invoice), figures(note)];
    assert.equal(credited.length, issued.length);
    issued.forEach((figure, index) => assert.equal(addAmounts(figure, credited[index]), '0.00'));
  }),
);

test(
  "the revenue of a stay's months adds up to its invoice's net",
  forAnyStay(({ stay, invoice }) => {
    const months = Array.from({ length: 6 }, (_, index) => addMonths('2027-01', index));
    assert.equal(sum(revenueByMonth(months, [stay]), 'revenue'), invoice.net);
  }),
);
