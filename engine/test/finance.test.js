import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { monthFigures } from '../finance/figures.js';
import { periodsAround } from '../finance/months.js';
import { changeStatus, channelStay, storeReservation } from '../index.js';
import { issueInvoice } from '../invoices/issue.js';
import { openBooks } from './support/books.js';

test('a month worked out by hand', async () => {
  const books = await openBooks({ owner: { businessName: 'Mare', accommodationTaxRate: 10 } });
  const fig = await books.addUnit({ name: 'Fig' });
  await books.addPlan({ pricePerNight: 80, weekendPrice: 100 });
  await books.save('promotions', { name: 'Spring', type: 'percent', value: 10, code: 'SPRING' });
  const cleaning = await books.save('extras', { name: 'Cleaning', price: 30, taxRate: 25 });
  const issue = ({ id }) => books.run(issueInvoice, { reservationId: id });
  const pay = ({ id }, amount, paidAt) =>
    books.save('payments', { reservationId: id, amount, paidAt });
  const fromChannel = (checkIn, checkOut, fields) =>
    books.run((ledger) => {
      const booking = {
        id: randomUUID(),
        channelId: randomUUID(),
        unitId: fig.id,
        checkIn,
        checkOut,
      };
      const stay = channelStay(ledger.catalog, null, { ...booking, ...fields }, ledger.now);
      return storeReservation(ledger, null, stay);
    });

  // Thursday 29 April to Monday 3 May: 80 + 100 in April and 100 + 80 in May, less 10%, and 30 of
  // cleaning on arrival. April earns 162 + 30, May 162. With VAT the invoice is 356.40 + 37.50.
  const across = await books.book('2027-04-29', '2027-05-03', {
    promoCode: 'SPRING',
    extras: [{ extraId: cleaning.id }],
  });
  // 220 with VAT is 200 net, over two nights of March and two of April; so is the commission.
  await fromChannel('2027-03-30', '2027-04-03', {
    channelPrice: '220.00',
    commission: '33.00',
    siteName: 'Site',
  });
  await fromChannel('2027-04-20', '2027-04-21', { channelPrice: null });
  await books.save('blocks', { unitId: fig.id, checkIn: '2027-04-27', checkOut: '2027-05-02' });
  await books.run((ledger) =>
    ledger.put('blocks', {
      unitId: fig.id,
      channelId: randomUUID(),
      checkIn: '2027-04-10',
      checkOut: '2027-04-15',
    }),
  );
  // Invoiced in March at 176, then cancelled in April, where its credit note counts.
  const cancelled = await books.book('2027-04-12', '2027-04-14');
  books.now = '2027-03-15T10:00:00.000Z';
  await issue(cancelled);
  books.now = '2027-04-05T10:00:00.000Z';
  await books.run(changeStatus, cancelled.id, { status: 'cancelled' });
  await issue(across);
  // In Zagreb the first is on 1 April and the last on 1 May.
  await pay(across, 100, '2027-03-31T22:30:00Z');
  await pay(cancelled, -20, '2027-04-05T10:00:00Z');
  await pay(across, 50, '2027-04-30T22:30:00Z');

  const types = ['reservations', 'blocks', 'invoices', 'payments'];
  const records = Object.fromEntries(types.map((type) => [type, books.find(type)]));
  assert.deepEqual(monthFigures(books.catalog, '2027-04', records), {
    revenue: '292.00',
    commission: '16.50',
    sources: [
      { source: 'direct', siteName: null, stays: 1, revenue: '192.00', commission: '0.00' },
      { source: 'channel', siteName: 'Site', stays: 1, revenue: '100.00', commission: '16.50' },
    ],
    unpriced: 1,
    // Two units for 30 nights, less the four that the owner blocked. Booked are 2 + 2 + 1.
    occupancy: { booked: 5, available: 56, percent: 8.9 },
    invoiced: '217.90',
    received: '80.00',
  });
  const { revenue, received } = monthFigures(books.catalog, '2027-05', records);
  assert.deepEqual([revenue, received], ['162.00', '50.00']);
});

test('the periods around a month end on their last days', () => {
  assert.deepEqual(periodsAround('2028-02'), {
    month: { from: '2028-02-01', to: '2028-02-29' },
    quarter: { from: '2028-01-01', to: '2028-03-31' },
    year: { from: '2028-01-01', to: '2028-12-31' },
  });
});
