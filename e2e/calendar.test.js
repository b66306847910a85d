import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addDays } from '#engine';
import { appForTests } from './support/index.js';
import { button, field, seeText } from './support/stays.js';

const app = appForTests({ clock: '2027-01-06T10:00:00Z' });

const openCalendar = (t, host) => app.open(t, { host, path: '/reservations?view=calendar' });
const named = (lastName) => ({ leadGuest: { firstName: '', lastName } });
const freeNight = (page, where) => page.getByRole('button', { name: `New reservation: ${where}` });
const bar = (page, name) => page.getByTestId('calendar-bar').filter({ hasText: name });

test('bars meet under changeover day, and only what is in view is drawn', async (t) => {
  const host = await app.newHost();
  for (let number = 1; number <= 40; number += 1) await host.addUnit({ name: `Room ${number}` });
  await host.book('2027-01-05', '2027-01-07', named('Leaving'));
  await host.book('2027-01-07', '2027-01-10', named('Coming'));
  const page = await openCalendar(t, host);

  const shapeOf = (name) => bar(page, name).getByTestId('calendar-bar-shape').boundingBox();
  const [leaving, coming] = [await shapeOf('Leaving'), await shapeOf('Coming')];
  const changeover = (await page.getByTestId('day-2027-01-07').boundingBox()).x + 12;
  assert.deepEqual([leaving.x + leaving.width, coming.x], [changeover - 1, changeover + 1]);

  await button(page, 'Next month').click();
  await page.getByTestId('calendar-rows').evaluate((rows) => (rows.scrollTop = 1800));
  const cell = await freeNight(page, 'Room 35, 2 Feb 2027').boundingBox();
  const heading = await page.getByTestId('day-2027-02-02').boundingBox();
  const name = await page.getByText('Room 35', { exact: true }).boundingBox();
  assert.equal(cell.x, heading.x);
  assert.ok(heading.y > 0 && name.x > 0 && name.y > cell.y && name.y < cell.y + cell.height);
  assert.ok((await page.getByTestId('calendar-row').count()) < 18);
  assert.ok((await page.getByTestId('calendar-cell').count()) < 300);
});

test('an empty cell opens the prefilled form, which can close the nights', async (t) => {
  const host = await app.newHost();
  const fig = await host.addUnit({ name: 'Fig' });
  const page = await openCalendar(t, host);
  await freeNight(page, 'Fig, 8 Jan 2027').click();
  assert.equal(await field(page, 'Check-in').inputValue(), '2027-01-08');
  await page.getByRole('radio', { name: 'Close nights' }).click();
  await field(page, 'Open again on').fill('2027-01-10');
  await field(page, 'Reason').fill('Painting');
  await button(page, 'Save').click();

  await bar(page, 'Painting').click({ trial: true });
  const { x } = await bar(page, 'Painting').boundingBox();
  assert.equal(x, (await page.getByTestId('day-2027-01-08').boundingBox()).x);
  const [{ unitId, checkIn, checkOut }] = await host.list('/blocks');
  assert.deepEqual([unitId, checkIn, checkOut], [fig.id, '2027-01-08', '2027-01-10']);

  await bar(page, 'Painting').click();
  await field(page, 'Reason').fill('Plumber');
  await button(page, 'Save').click();
  await bar(page, 'Plumber').click();
  await button(page, 'Open these nights').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Open these nights' }).click();
  await freeNight(page, 'Fig, 8 Jan 2027').waitFor();
  assert.deepEqual(await host.list('/blocks'), []);
});

test('the night after a stay takes a tap in all of its cell', async (t) => {
  const host = await app.newHost();
  await host.book('2027-01-05', '2027-01-07');
  const page = await openCalendar(t, host);
  await freeNight(page, 'Olive, 7 Jan 2027').click({ position: { x: 2, y: 28 } });
  assert.equal(await field(page, 'Check-in').inputValue(), '2027-01-07');
});

test('overlapping bars are a whole row high to a thumb, and open their conflict', async (t) => {
  const host = await app.newHost();
  await host.book('2027-01-06', '2027-01-09', named('First'));
  const { leadGuest, ...stay } = host.stay('2027-01-08', '2027-01-10');
  const queued = { action: 'create', type: 'reservations', fields: { ...stay, ...leadGuest } };
  const ids = { id: randomUUID(), recordId: randomUUID() };
  await host.post('/changes', [{ ...queued, ...ids, updatedAt: '2027-01-06T09:00:00.000Z' }]);
  const page = await openCalendar(t, host);
  assert.equal((await bar(page, 'First').boundingBox()).height, 56);
  await bar(page, 'First').click({ position: { x: 20, y: 50 } });
  await page.waitForURL('**/conflict/*');
});

test('a save refused for its plan or promo code brings that field into sight', async (t) => {
  const host = await app.newHost();
  const plan = {
    name: 'Spring',
    unitIds: [host.unit.id],
    pricePerNight: 60,
    validFrom: '2027-03-01',
  };
  await host.post('/rate-plans', plan);
  const page = await app.open(t, { host, path: '/reservation-form?checkIn=2027-02-01' });

  async function saveAndSee(control) {
    await field(page, 'Last name').fill('Rossi');
    await field(page, 'Check-in').scrollIntoViewIfNeeded();
    await button(page, 'Save').click();
    const isInSight = (element) => element.getBoundingClientRect().top < 600;
    await page.waitForFunction(isInSight, await control.elementHandle());
  }

  await field(page, 'Agreed price').fill('50');
  await button(page, 'Rate plan: Automatic').click();
  await page.getByRole('radio', { name: /^Spring/ }).click();
  assert.equal(await field(page, 'Agreed price').inputValue(), '');
  await saveAndSee(button(page, 'Rate plan: Spring'));
  await field(page, 'Check-in').fill('2027-03-08');
  await field(page, 'Promo code').fill('NONE');
  await saveAndSee(field(page, 'Promo code'));
});

test('a long list scrolls to its end, and a found row opens its own stay', async (t) => {
  const host = await app.newHost();
  for (let n = 0; n < 70; n += 1) {
    await host.book(addDays('2027-02-01', n), addDays('2027-02-02', n), named(`Guest${n}x`));
  }
  const page = await app.open(t, { host, path: '/reservations' });
  const list = await page.getByTestId('stay-list').elementHandle();
  await page.waitForFunction((element) => {
    element.scrollTop += 600;
    return element.textContent.includes('Guest69x');
  }, list);

  await page.getByRole('searchbox').fill('guest64');
  await page.getByTestId('stay-row').filter({ hasText: 'Guest64x' }).click();
  await page.getByRole('heading', { name: 'Guest64x' }).waitFor();
});

test('the list is searched without accents, and filtered', async (t) => {
  const host = await app.newHost();
  await host.book('2027-01-10', '2027-01-13');
  await host.book('2027-02-10', '2027-02-13', { ...named('Müller'), status: 'pending' });
  const page = await app.open(t, { host, path: '/reservations' });
  const rows = page.getByTestId('stay-row');

  async function seeOnly(name) {
    await rows.filter({ hasNotText: name }).waitFor({ state: 'detached' });
    await rows.filter({ hasText: name }).waitFor();
  }

  await rows.nth(1).waitFor();
  await page.getByRole('searchbox').fill('durdevic');
  await seeOnly('Đurđević');
  await page.getByRole('searchbox').fill('mueller');
  await seeOnly('Müller');

  await button(page, 'Status').click();
  await page.getByRole('checkbox', { name: 'Confirmed' }).click();
  await button(page, 'Done').click();
  await seeText(page, 'No reservation matches');
  await button(page, 'Show all').click();

  await button(page, 'Dates').click();
  await field(page, 'From').fill('2027-02-01');
  await button(page, 'Done').click();
  await seeOnly('Müller');
});
