import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appForTests } from './support/index.js';
import { bookStay, button, field, fillStay, seeStatus, seeText, textOf } from './support/stays.js';

const app = appForTests({ clock: '2027-01-06T10:00:00Z' });

const openForm = (t, host) => app.open(t, { host, path: '/reservation-form' });
const openStay = (t, host, { id }) => app.open(t, { host, path: `/reservations/${id}` });
const addPlan = (host, fields) =>
  host.post('/rate-plans', { name: 'Standard', unitIds: [host.unit.id], ...fields });
const seeError = (page, text) => page.getByRole('alert').filter({ hasText: text }).waitFor();

async function saveAndRead(page, host) {
  await button(page, 'Save and confirm').click();
  await seeStatus(page, 'Confirmed');
  return (await host.list('/reservations'))[0];
}

test('acceptance 2: three adults in a unit for two are refused', async (t) => {
  const host = await app.newHost({ unit: { maxGuests: 2 } });
  const page = await openForm(t, host);
  await fillStay(page, { checkIn: '2027-01-10', checkOut: '2027-01-13' });
  await button(page, 'Adults: more').click();
  await button(page, 'Save').click();
  await seeError(page, 'Check the marked fields.');
  await seeError(page, 'Too many guests: the limit for Olive is 2.');
  assert.deepEqual(await host.list('/reservations'), []);

  await button(page, 'Adults: fewer').click();
  await button(page, 'Save').click();
  await seeStatus(page, 'Pending');
});

test('acceptance 3: the 12th to 14th is refused beside the 10th to 13th', async (t) => {
  const host = await app.newHost();
  await host.addUnit({ name: 'Fig', basePrice: 70 });
  await host.book('2027-01-10', '2027-01-13');
  const page = await openForm(t, host);
  const stay = { checkIn: '2027-01-12', checkOut: '2027-01-14', lastName: 'Müller' };
  await fillStay(page, { ...stay, unit: 'Olive' });
  await button(page, 'Save and confirm').click();
  await seeError(page, 'Check the marked fields.');
  await seeError(page, 'These dates overlap the stay of Ana Đurđević, 10 Jan 2027 to 13 Jan 2027.');
  assert.equal((await host.list('/reservations')).length, 1);
  assert.equal(await field(page, 'Last name').inputValue(), 'Müller');

  await page.getByRole('radio', { name: 'Fig Available · €140.00' }).click();
  await page.getByText('These dates overlap').waitFor({ state: 'detached' });
  await button(page, 'Save and confirm').click();
  await seeStatus(page, 'Confirmed');
});

test('acceptance 4: Thursday to Sunday at 80, and 100 on weekends, is 280', async (t) => {
  const host = await app.newHost();
  await addPlan(host, { pricePerNight: 80, weekendPrice: 100 });
  const page = await openForm(t, host);
  await fillStay(page, { checkIn: '2027-01-14', checkOut: '2027-01-17' });
  assert.match(
    await textOf(page, 'Price breakdown'),
    /Nights total 3 nights · Standard €280.00 Thu.*€80.00 Fri.*weekend €100.00 Sat.*weekend €100.00/,
  );
  assert.equal((await saveAndRead(page, host)).nightsTotal, '280.00');
});

test('acceptance 5: 10% off 300, with an extra of 20, is 290 before tax', async (t) => {
  const host = await app.newHost({ owner: { accommodationTaxRate: 13 } });
  await host.post('/promotions', { name: 'Longer', type: 'percent', value: 10, minNights: 2 });
  await host.post('/extras', { name: 'Cleaning', price: 20 });
  const page = await openForm(t, host);
  await seeText(page, '"Longer" needs at least 2 nights.');
  await fillStay(page, { checkIn: '2027-01-11', checkOut: '2027-01-14' });
  await button(page, 'Cleaning: more').click();
  assert.match(
    await textOf(page, 'Price breakdown'),
    /Discount Longer · 10% -€30.00 .* Total before tax €290.00 VAT 13% €35.10 Total €325.10/,
  );
  const { discountTotal, grandTotal } = await saveAndRead(page, host);
  assert.deepEqual([discountTotal, grandTotal], ['30.00', '325.10']);
});

test("an edit keeps the booked prices, and another device's change", async (t) => {
  const host = await app.newHost();
  const stay = await host.book('2027-01-10', '2027-01-13');
  await host.post('/units', { id: host.unit.id, basePrice: 150 });
  const page = await openStay(t, host, stay);
  await button(page, 'Edit').click();
  await field(page, 'Check-out').fill('2027-01-14');
  await host.post('/reservations', { id: stay.id, notes: 'Arrives late', adults: 3 });
  await button(page, 'Save').click();
  await seeText(page, 'Check-out changed from 13 Jan 2027 to 14 Jan 2027.');
  const { grandTotal, notes, adults } = await host.get(`/reservations/${stay.id}`);
  assert.deepEqual([grandTotal, notes, adults], ['450.00', 'Arrives late', 3]);

  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: "Use today's prices" }).click();
  await button(page, 'Save').click();
  await seeText(page, 'Total changed from €450.00 to €600.00.');
});

test('a paid stay is cancelled, and rebooked with its payment', async (t) => {
  const host = await app.newHost();
  await addPlan(host, { pricePerNight: 100, cancelDaysBefore: 7 });
  const page = await openStay(t, host, await host.book('2027-01-10', '2027-01-13'));
  await button(page, 'Record payment').click();
  assert.equal(await field(page, 'Amount').inputValue(), '300.00');
  await field(page, 'Amount').fill('80,50');
  await button(page, 'Save').click();
  await seeText(page, 'Received €80.50 (Cash).');
  assert.equal(await textOf(page, 'Paid and due'), 'Paid €80.50 Balance due €219.50');

  await button(page, 'Cancel reservation').click();
  await seeText(page, /free cancellation ended on 3 Jan 2027.\s+€80.50 has been paid/);
  await button(page, 'Yes, cancel it').click();
  await seeStatus(page, 'Cancelled');

  await button(page, 'Rebook').click();
  await field(page, 'Check-in').fill('2027-02-01');
  await button(page, 'Save and confirm').click();
  await seeStatus(page, 'Confirmed');
  const fresh = (await host.list('/reservations')).find((stay) => stay.rebookedFrom);
  assert.deepEqual([fresh.checkOut, fresh.paidTotal], ['2027-02-04', '80.50']);
});

for (const timezoneId of ['America/Havana', 'Europe/Zagreb', 'Pacific/Auckland']) {
  test(`dates are the same with the device in ${timezoneId}`, async (t) => {
    const host = await app.newHost();
    // It is the 7th in Zagreb and still the 6th in Havana, whose clocks jump at midnight on 14 March.
    const page = await app.open(t, { host, timezoneId, clock: '2027-01-06T23:30:00Z' });
    await seeText(page, /Thursday,? 7 January/);
    await bookStay(page, { checkIn: '2027-03-13', checkOut: '2027-03-15' });
    assert.match(await textOf(page, 'Price breakdown'), /2 nights.*Sat,? 13 Mar.*Sun,? 14 Mar/);
    const [{ checkIn, checkOut }] = await host.list('/reservations');
    assert.deepEqual([checkIn, checkOut], ['2027-03-13', '2027-03-15']);
  });
}
