import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';

import { appForTests } from './support/index.js';
import { field, seeText } from './support/stays.js';

const app = appForTests();

const press = (page, name) => page.getByRole('button', { name }).last().click();
const sheetGone = (page) => page.getByRole('dialog').waitFor({ state: 'detached' });

async function fill(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(scope, label).fill(value);
  }
}

async function select(page, label, option) {
  await press(page, label);
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
  await sheetGone(page);
}

async function save(page) {
  const form = page.url();
  await press(page, 'Save');
  await page.waitForURL((url) => url.href !== form);
}

test('acceptance 1: a new account finishes onboarding and Today shows the empty message', async (t) => {
  const page = await app.open(t, { path: '/sign-up', timezoneId: 'Europe/Vienna' });
  await fill(page, { Email: 'ana@example.com', Password: 'correct horse battery' });
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Country: Austria' }).click();
  await page.getByRole('searchbox').fill('croat');
  await page.getByRole('radio', { name: 'Croatia' }).click();
  await sheetGone(page);
  await page.getByRole('button', { name: 'Time zone: Zagreb' }).waitFor();
  await fill(page, {
    'Business name': 'Apartmani Perić',
    'Tax ID': '12345678901',
    'Business address': 'Obala 1, Split',
    'Invoice prefix': 'AP',
  });
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await press(page, 'Continue');
  await fill(page, { 'Property name': 'Villa Mare' });
  await press(page, 'Continue');
  await fill(page, { 'Unit name': 'Olive', 'Base price a night': '80,50' });
  await press(page, 'Finish');

  await seeText(page, 'No arrivals or departures today');
  await page.getByRole('tab', { name: 'Properties' }).click();
  await press(page, 'Villa Mare');
  await page.reload();
  await seeText(page, '2 guests · €80.50 a night');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Today', selected: true }).waitFor();
});

test('a plan, a promotion, an extra and tourist tax typed into the forms price a stay', async (t) => {
  const host = await app.newHost();
  const page = await app.open(t, { host, path: '/properties' });

  await press(page, 'Rate plans');
  await press(page, 'Add rate plan');
  await fill(page, { Name: 'Standard', 'Price a night': '80', 'Fri and Sat nights': '100' });
  await press(page, 'Add season');
  await fill(page.getByRole('dialog'), {
    'First night': '2031-07-05',
    'Last night': '2031-08-31',
    'Price a night': '150,5',
  });
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await press(page, 'Done');
  await sheetGone(page);
  await press(page, 'Copy to next year');
  await save(page);
  await seeText(page, 'Olive · 2 seasons');
  await press(page, 'Back');

  await press(page, 'Promotions');
  await press(page, 'Add promotion');
  await fill(page, { Name: 'Friends', Discount: '110', 'Promo code': ' friend ' });
  await press(page, 'Save');
  await seeText(page, 'Enter a percentage from 0 to 100');
  await fill(page, { Discount: '10' });
  await save(page);
  await seeText(page, '10% off · code FRIEND');
  await press(page, 'Back');

  await press(page, 'Extras');
  await press(page, 'Add extra');
  await fill(page, { Name: 'Parking', Price: '5' });
  await select(page, 'Charged', 'Per night');
  await save(page);
  await press(page, 'Back');

  await press(page, 'Villa Mare');
  await press(page, 'Tourist tax');
  await press(page, 'Add period');
  await fill(page, { 'Amount a person and night': '1,33' });
  await select(page, 'First night, month', 'April');
  await save(page);

  const [extra] = await host.list('/extras');
  const stay = await host.book('2031-07-03', '2031-07-06', {
    promoCode: 'FRIEND',
    extras: [{ extraId: extra.id, quantity: 1 }],
  });
  assert.deepEqual(
    [stay.nightsTotal, stay.discountTotal, stay.extrasTotal, stay.taxTotal],
    ['330.50', '33.05', '15.00', '7.98'],
  );
});

test('photos are added and removed, and saving the unit keeps them', async (t) => {
  const host = await app.newHost();
  const page = await app.open(t, { host, path: `/unit/${host.unit.id}` });
  const buffer = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  async function addPhotos(files) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Add photos');
    await (await chooser).setFiles(files.map((file) => ({ mimeType: 'image/png', ...file })));
  }

  await addPhotos([{ name: 'notes.png', buffer: Buffer.from('not a picture') }]);
  await seeText(page, 'This file is not a picture that can be read');
  await addPhotos(['terrace.png', 'kitchen.png'].map((name) => ({ name, buffer })));
  const shown = page.getByRole('button', { name: 'Photo 2' }).locator('img');
  await page.waitForFunction((image) => image.naturalWidth === 640, await shown.elementHandle());
  const [, second] = (await host.get(`/units/${host.unit.id}`)).photos;

  await press(page, 'Cover');
  await press(page, 'Delete photo');
  await shown.waitFor({ state: 'detached' });
  await fill(page, { 'Unit name': 'Olive Loft' });
  await save(page);
  const unit = await host.get(`/units/${host.unit.id}`);
  assert.deepEqual([unit.name, unit.photos], ['Olive Loft', [second]]);
});

test('a refused setting stays typed, and Back or a reload asks before losing it', async (t) => {
  const host = await app.newHost();
  await host.book('2031-07-03', '2031-07-06');
  const page = await app.open(t, { host, path: '/settings' });
  await press(page, 'Business data');
  await fill(page, { 'Business name': 'Villa Perić' });
  await select(page, 'Currency', 'AED');
  await press(page, 'Save');
  await seeText(page, 'The currency cannot change once a reservation has a price.');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => globalThis.location.reload()));
  await (await asked).dismiss();

  await page.goBack();
  await press(page, 'Keep editing');
  await sheetGone(page);
  await select(page, 'Currency', 'EUR');
  await save(page);
  assert.equal((await host.get('/owner')).businessName, 'Villa Perić');
});
