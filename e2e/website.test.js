import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addPhoto } from '../server/test/support/photo.js';
import { appForTests, screenshot } from './support/index.js';
import { button, field } from './support/stays.js';

const app = appForTests({ clock: '2030-05-01T08:00:00Z' });

const press = (page, name) => button(page, name).click();

test("a guest without scripts books on the published website, and the host's Today shows it", async (t) => {
  const host = await app.newHost({ owner: { accommodationTaxRate: 13, pricesIncludeTax: true } });
  for (const colour of ['steelblue', 'tan']) await addPhoto(app.server, host, host.unit, colour);
  await host.post('/extras', { name: 'Breakfast', price: 10, chargeBy: 'perGuestNight' });
  await host.post('/promotions', { name: 'Early summer', type: 'percent', value: 10, code: 'SUN' });

  const phone = await app.open(t, { host, path: '/website' });
  await field(phone, 'Subdomain').fill('villa-mare');
  await field(phone, 'Welcome line').fill('Quiet apartments by the sea');
  await screenshot(phone, 'website-draft');
  const [preview] = await Promise.all([
    phone.context().waitForEvent('page'),
    press(phone, 'Preview'),
  ]);
  await preview.getByText('Quiet apartments by the sea').waitFor();
  await preview.close();
  await press(phone, 'Publish');
  const address = await phone.getByText(/\/sites\/villa-mare$/).textContent();
  await screenshot(phone, 'website-published');

  const guest = await app.open(t, { path: address, javaScriptEnabled: false, clock: null });
  await field(guest, 'Check-in').fill('2030-06-06');
  await field(guest, 'Check-out').fill('2030-06-09');
  await press(guest, 'See prices');
  await guest.getByText('€300.00').waitFor();
  await press(guest, 'Choose');
  await guest.getByLabel('Breakfast').check();
  await field(guest, 'First name').fill('Jürgen');
  await field(guest, 'Last name').fill('Weiß');
  await field(guest, 'Email').fill('jurgen@example.com');
  await guest.getByLabel('Promo code').fill('sun');
  await press(guest, 'Continue');
  await press(guest, 'Change something');
  assert.ok(await guest.getByLabel('Breakfast').isChecked());
  await press(guest, 'Continue');
  await guest.getByText('€330.00').waitFor();
  await press(guest, 'Send booking request');
  await guest.getByRole('heading', { name: 'Your request has been sent' }).waitFor();

  await phone.goto('/');
  await phone.getByText('Needs attention').waitFor();
  await phone.getByText('Jürgen Weiß').waitFor();
});
