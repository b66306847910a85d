import assert from 'node:assert/strict';
import { test } from 'node:test';

import { everythingStored } from './support/deviceStorage.js';
import { appForTests, screenshot } from './support/index.js';
import { bookStay, button, seeStatus, seeText, shown } from './support/stays.js';

const app = appForTests({ clock: '2027-01-06T10:00:00Z' });

const cutOff = (page) => page.route('**/api/**', (route) => route.abort());

test('acceptance 9: a reservation made offline appears on a second device', async (t) => {
  const host = await app.newHost();
  const first = await app.open(t, { host });
  const second = await app.open(t, { host, path: '/reservations' });
  await seeText(first, 'No arrivals or departures today');
  await seeText(second, 'No reservations yet');

  await first.context().setOffline(true);
  await seeText(first, 'Last sync');
  await bookStay(first, { checkIn: '2027-01-10', checkOut: '2027-01-13', lastName: 'Kovač' });
  await seeText(first, 'Not sent');
  await seeText(first, 'Needs connection');
  assert.equal(await button(first, 'Issue invoice').isDisabled(), true);
  assert.deepEqual(await host.list('/reservations'), []);
  await screenshot(first, 'offline-detail');

  await first.context().setOffline(false);
  await shown(second.getByText('Ana Kovač')).waitFor({ timeout: 10_000 });
  await shown(first.getByText('Not sent')).waitFor({ state: 'detached' });
  assert.equal(await button(first, 'Issue invoice').isDisabled(), false);
});

test('with the server out of reach the app opens, checks in and shows what is refused', async (t) => {
  const host = await app.newHost();
  const stay = await host.book('2027-01-06', '2027-01-09');
  const spare = await host.addUnit({ name: 'Fig' });
  await host.post('/guests', {
    id: stay.leadGuestId,
    docNumber: 'C01X00T47',
    birthDate: '1984-08-12',
  });
  const page = await app.open(t, { host });
  await seeText(page, 'Ana Đurđević');

  await cutOff(page);
  await page.goto(`/reservations/${stay.id}`);
  await seeText(page, 'Last sync');
  await button(page, 'Check in').click();
  await seeStatus(page, 'Checked in');
  await page.goto('/');
  await bookStay(page, {
    checkIn: '2027-02-01',
    checkOut: '2027-02-03',
    unit: 'Fig',
    lastName: 'Rossi',
  });
  await page.goto('/');
  await seeText(page, '2 changes are waiting');
  await screenshot(page, 'offline-today');
  const stored = JSON.stringify(await everythingStored(page));
  assert.match(stored, /Đurđević/);
  assert.doesNotMatch(stored, /C01X00T47|1984-08-12/);

  await host.post('/units', { id: spare.id, maxGuests: 1 });
  await page.unrouteAll();
  await seeText(page, 'Too many guests: the limit for Fig is 1.');
  await screenshot(page, 'offline-refused');
  assert.equal((await host.get(`/reservations/${stay.id}`)).status, 'checkedIn');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await seeText(page, '1 change is only on this device');
  await button(page, 'Delete and sign out').click();
  await button(page, 'Sign in').waitFor();
  await page.waitForFunction(() => globalThis.localStorage.length === 0);
  assert.deepEqual(await everythingStored(page), []);
});
