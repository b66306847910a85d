import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  cancellationTerms,
  changeStatus,
  quoteStay,
  parse,
  staySchema,
  withSeasonsCopiedToNextYear,
} from '../index.js';
import { openBooks } from './support/books.js';

const nightPrices = (reservation) => reservation.price.nights.map((night) => night.price);

test('a saved stay keeps its prices and rates when the catalog changes', async () => {
  const touristTax = { periods: [{ from: '01-01', to: '12-31', amount: 1 }] };
  const books = await openBooks({ owner: { accommodationTaxRate: 10 }, property: { touristTax } });
  const plan = await books.addPlan({ pricePerNight: 100 });
  const extra = await books.save('extras', { name: 'Parking', price: 5, chargeBy: 'perNight' });
  const promotion = await books.save('promotions', { name: 'Spring', type: 'percent', value: 10 });
  const stay = await books.book('2027-06-07', '2027-06-09', { extras: [{ extraId: extra.id }] });
  assert.equal(stay.grandTotal, '212.00');

  await books.save('rate-plans', { id: plan.id, pricePerNight: 150 });
  await books.save('extras', { id: extra.id, price: 50, active: false });
  await books.save('promotions', { id: promotion.id, value: 5, active: false });
  await books.save('owner', { accommodationTaxRate: 25, pricesIncludeTax: true });
  await books.save('properties', { id: books.property.id, touristTax: null });
  const noted = await books.edit(stay, { notes: 'Late arrival' });
  assert.deepEqual(noted.price, stay.price);

  const longer = await books.edit(stay, { checkOut: '2027-06-10' });
  assert.deepEqual(nightPrices(longer), ['100.00', '100.00', '150.00']);
  assert.deepEqual(
    [longer.discountTotal, longer.extrasTotal, longer.taxTotal],
    ['35.00', '15.00', '37.50'],
  );

  const repriced = await books.edit(stay, { reprice: true, extras: [] });
  assert.deepEqual(nightPrices(repriced), ['150.00', '150.00', '150.00']);
  assert.equal(repriced.price.taxRate, 25);
});

test('the shortest plan that holds the first night applies, and never gives way to a cheaper one', async () => {
  const books = await openBooks();
  await books.addPlan({ name: 'All year', pricePerNight: 50 });
  const july = { validFrom: '2027-07-01', validTo: '2027-07-31' };
  await books.addPlan({ name: 'July', pricePerNight: 120, minStay: 3, maxStay: 10, ...july });
  await books.addPlan({ name: 'July again', pricePerNight: 10, ...july });

  assert.equal((await books.book('2027-07-29', '2027-08-01')).nightsTotal, '360.00');
  await assert.rejects(books.book('2027-07-05', '2027-07-07'), { code: 'minStay' });
  await assert.rejects(books.book('2027-07-05', '2027-07-16'), { code: 'maxStay' });
  await assert.rejects(
    books.book('2027-07-30', '2027-08-03'),
    /"July" does not cover the night of 2027-08-01/,
  );
});

test('the base price is only for a stay that no active plan touches', async () => {
  const books = await openBooks();
  const plan = await books.addPlan({
    pricePerNight: 120,
    validFrom: '2027-07-01',
    validTo: '2027-07-31',
  });
  assert.equal((await books.book('2027-06-29', '2027-07-01')).price.basis, 'base');
  await assert.rejects(books.book('2027-06-30', '2027-07-03'), { code: 'planMissesNight' });
  await books.save('rate-plans', { id: plan.id, active: false });
  assert.equal((await books.book('2027-07-10', '2027-07-12')).nightsTotal, '120.00');
  await assert.rejects(books.book('2027-07-20', '2027-07-22', { ratePlanId: plan.id }), {
    code: 'planSwitchedOff',
  });
});

test("the first night's season sets the minimum stay", async () => {
  const books = await openBooks();
  const high = {
    name: 'High',
    from: '2027-07-01',
    to: '2027-08-31',
    pricePerNight: 150,
    minStay: 7,
  };
  await books.addPlan({ pricePerNight: 80, minStay: 2, seasons: [high] });
  assert.equal((await books.book('2027-06-30', '2027-07-02')).nightsTotal, '230.00');
  await assert.rejects(books.book('2027-08-31', '2027-09-03'), /at least 7 nights/);
});

test("copying seasons repeats the latest year's, leap day included", () => {
  const seasons = [
    { from: '2027-07-01', to: '2027-08-31' },
    { from: '2028-01-10', to: '2028-02-29' },
  ];
  assert.deepEqual(withSeasonsCopiedToNextYear(seasons), [
    ...seasons,
    { from: '2029-01-10', to: '2029-02-28' },
  ]);
});

test('an edit is checked only for what it changes', async () => {
  const books = await openBooks();
  const plan = await books.addPlan({ pricePerNight: 100, validTo: '2027-06-30' });
  const stay = await books.book('2027-06-07', '2027-06-10', { adults: 4 });
  await books.save('rate-plans', { id: plan.id, minStay: 7, validTo: '2027-01-31', active: false });
  await books.save('units', { id: books.unit.id, maxGuests: 2, active: false });

  assert.equal((await books.edit(stay, { notes: 'Cot', adults: 3 })).grandTotal, '300.00');
  await assert.rejects(books.edit(stay, { adults: 5 }), { code: 'guestLimit' });
  await assert.rejects(books.edit(stay, { checkOut: '2027-06-20' }), { code: 'planMissesNight' });
  assert.equal(
    (await books.edit(stay, { checkOut: '2027-06-20', agreedPrice: 900 })).grandTotal,
    '900.00',
  );
});

test('a guest in the house may leave before the minimum stay is up', async () => {
  const books = await openBooks();
  await books.addPlan({ pricePerNight: 100, minStay: 3 });
  const stay = await books.book('2027-01-05', '2027-01-08');
  await assert.rejects(books.edit(stay, { checkOut: '2027-01-06' }), { code: 'minStay' });
  await books.run(changeStatus, stay.id, { status: 'checkedIn', skipDocument: true });
  assert.equal((await books.edit(stay, { checkOut: '2027-01-06' })).grandTotal, '100.00');
});

test('a stay keeps its price in another unit, and takes the plan of dates that it moves to', async () => {
  const books = await openBooks();
  await books.addPlan({ pricePerNight: 100, validTo: '2027-06-30' });
  const july = await books.addPlan({ pricePerNight: 150, validFrom: '2027-07-01' });
  const stay = await books.book('2027-06-07', '2027-06-09');
  const later = await books.edit(stay, { checkIn: '2027-07-07', checkOut: '2027-07-09' });
  assert.deepEqual([later.ratePlanId, later.grandTotal], [july.id, '300.00']);
  const other = await books.addUnit({ name: 'Fig' });
  assert.equal((await books.edit(stay, { unitId: other.id })).grandTotal, '300.00');
});

test('choosing another plan, or dropping an agreed price, prices every night again', async () => {
  const books = await openBooks();
  await books.addPlan({ pricePerNight: 100 });
  const saver = await books.addPlan({ name: 'Saver', pricePerNight: 90, refundable: false });
  const stay = await books.book('2027-06-07', '2027-06-09', { agreedPrice: '150,50' });
  assert.deepEqual([stay.grandTotal, stay.ratePlanId], ['150.50', null]);
  assert.equal((await books.edit(stay, { agreedPrice: '' })).grandTotal, '200.00');
  assert.equal((await books.edit(stay, { ratePlanId: saver.id })).grandTotal, '180.00');
});

test('a plan chosen for a stay with an agreed price takes its place, unless both are named', async () => {
  const books = await openBooks();
  const { id: ratePlanId } = await books.addPlan({ pricePerNight: 80 });
  const stay = await books.book('2027-06-07', '2027-06-09', { agreedPrice: 100 });
  assert.equal((await books.edit(stay, { ratePlanId, agreedPrice: 110 })).grandTotal, '110.00');
  const planned = await books.edit(stay, { ratePlanId });
  assert.deepEqual(
    [planned.ratePlanId, planned.agreedPrice, planned.grandTotal],
    [ratePlanId, null, '160.00'],
  );
});

test('a typed code is used or refused with the reason', async () => {
  const books = await openBooks();
  const offer = { name: 'Offer', type: 'fixed', value: 10 };
  const reasons = {
    promoSwitchedOff: { active: false },
    promoBookedTooEarly: { bookFrom: '2027-01-07' },
    promoBookedTooLate: { bookTo: '2027-01-05' },
    promoStayTooEarly: { stayFrom: '2027-06-08' },
    promoStayTooLate: { stayTo: '2027-06-07' },
    promoMinNights: { minNights: 3 },
  };
  for (const [code, terms] of Object.entries(reasons)) {
    await books.save('promotions', { ...offer, code, ...terms });
    await assert.rejects(books.book('2027-06-07', '2027-06-09', { promoCode: code }), { code });
  }
  await assert.rejects(books.book('2027-06-07', '2027-06-09', { promoCode: 'x' }), {
    code: 'promoUnknown',
  });

  const windows = {
    bookFrom: '2027-01-06',
    bookTo: '2027-01-06',
    stayFrom: '2027-06-07',
    stayTo: '2027-06-08',
  };
  await books.save('promotions', { ...offer, code: 'Edge', ...windows });
  await books.save('promotions', { ...offer, value: 50 });
  assert.equal(
    (await books.book('2027-06-07', '2027-06-09', { promoCode: ' eDGE ' })).discountTotal,
    '10.00',
  );
});

test('with no code, the promotion that gives the most applies, and the others say why not', async () => {
  const books = await openBooks();
  await books.save('promotions', { name: 'Ten', type: 'percent', value: 10 });
  await books.save('promotions', { name: 'Twenty off', type: 'fixed', value: 20 });
  await books.save('promotions', { name: 'Week', type: 'percent', value: 50, minNights: 7 });
  await books.save('promotions', { name: 'Secret', type: 'percent', value: 90, code: 'SECRET' });
  const stay = parse(staySchema, {
    unitId: books.unit.id,
    checkIn: '2027-06-07',
    checkOut: '2027-06-09',
  });
  const { priced, passedOver } = quoteStay(books.catalog, stay, { today: '2027-01-06' });
  assert.equal(priced.price.promotion.name, 'Twenty off');
  assert.deepEqual(
    passedOver.map(({ code, params }) => [params.name, code]),
    [
      ['Ten', 'promoNotBest'],
      ['Week', 'promoMinNights'],
    ],
  );
});

test('edits test the original booking date, and a use returns when the stay stops using it', async () => {
  const books = await openBooks();
  const terms = { type: 'percent', value: 10, minNights: 3, bookTo: '2027-01-31', maxUses: 1 };
  await books.save('promotions', { name: 'Early', ...terms });
  const uses = () => books.catalog.promotions[0].usedCount;
  const stay = await books.book('2027-06-07', '2027-06-09');
  books.now = '2027-05-01T10:00:00.000Z';

  assert.equal((await books.edit(stay, { checkOut: '2027-06-10' })).discountTotal, '18.00');
  assert.equal((await books.edit(stay, { checkOut: '2027-06-11' })).discountTotal, '24.00');
  assert.equal(uses(), 1);
  assert.equal((await books.edit(stay, { checkOut: '2027-06-09' })).discountTotal, '0.00');
  assert.equal(uses(), 0);
  await books.edit(stay, { checkOut: '2027-06-10' });
  await books.run(changeStatus, stay.id, { status: 'cancelled' });
  assert.equal(uses(), 0);
});

test('cancelling is free up to the day that the plan names', async () => {
  const books = await openBooks();
  await books.addPlan({ pricePerNight: 100, cancelDaysBefore: 7 });
  const stay = await books.book('2027-06-10', '2027-06-12');
  assert.deepEqual(cancellationTerms(stay, '2027-06-03'), {
    refundable: true,
    freeUntil: '2027-06-03',
    free: true,
  });
  assert.equal(cancellationTerms(stay, '2027-06-04').free, false);
});
