import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startStandIn } from '../scripts/standIn/server.js';
import { appForTests, screenshot } from './support/index.js';
import { button, field, seeStatus, seeText, shown } from './support/stays.js';

const app = appForTests({
  env: { CHANNEL_ALLOW_HOSTS: '127.0.0.1' },
  clock: '2027-06-01T08:00:00Z',
});

async function hostAndSite(t) {
  const site = await startStandIn();
  t.after(site.stop);
  return { site, host: await app.newHost() };
}

const press = (page, text) => shown(page.getByText(text)).first().click();

test('acceptance 10: a channel message cancelling X1 cancels the reservation and is logged', async (t) => {
  const { site, host } = await hostAndSite(t);
  site.tell('book X1 APT1 2027-06-10 2027-06-14 480.00');
  const page = await app.open(t, { host, path: '/channels' });
  await button(page, 'Connect a channel').click();
  await press(page, 'AlpineBits');
  await field(page, 'Server address').fill(site.login.url);
  await field(page, 'User name').fill(site.login.username);
  await field(page, 'Password').fill(site.login.password);
  await field(page, 'Hotel code').fill(site.login.hotelCode);
  await field(page, 'Olive').fill('APT1');
  await screenshot(page, 'channel-form');
  await button(page, 'Connect').click();
  await seeText(page, /New booking from/);

  await fetch(`${site.url}/messages`, { method: 'POST', body: 'cancel X1' });
  await button(page, 'Sync now').click();
  await press(page, /Booking from .* cancelled/);
  await seeStatus(page, 'Cancelled');

  const [stay] = await host.list('/reservations');
  const { by, changes } = (await host.list(`/reservations/${stay.id}/history`)).find(
    ({ event }) => event === 'changed',
  );
  assert.equal(stay.externalRef, 'X1');
  assert.equal(by.kind, 'channel');
  assert.deepEqual(changes, [{ field: 'status', from: 'confirmed', to: 'cancelled' }]);
});

test('a pasted feed shows what it holds, and its double booking and long run are settled from Today', async (t) => {
  const { site, host } = await hostAndSite(t);
  const spare = await host.addUnit({ name: 'Fig' });
  await host.book('2027-06-10', '2027-06-13');
  site.tell('book B1 booking 2027-06-12 2027-06-15');
  site.tell('book B2 booking 2027-09-01 2027-10-15');
  const page = await app.open(t, { host, path: '/channel-form?protocol=ical' });
  await page.getByRole('button', { name: /^Unit/ }).click();
  await page.getByRole('radio', { name: 'Olive' }).click();
  await field(page, "The site's calendar address").fill(` ${site.feedUrl('booking')} `);
  await button(page, 'Connect').click();
  await seeText(page, 'Send your nights to Booking.com');
  await seeText(page, /Sites cannot reach this server/);
  await screenshot(page, 'channel');
  await page.goto(new URL('/channels', page.url()).href);
  await seeText(page, /overlaps another stay/);
  await screenshot(page, 'channels');

  await page.goto(new URL('/', page.url()).href);
  await press(page, 'Is this a guest from Booking.com?');
  await seeText(page, 'No guest, only closed');
  await screenshot(page, 'channel-block');
  await button(page, 'Make a reservation').click();
  await button(page, 'Not a guest?').click();
  await button(page, 'Yes, only closed').click();
  await press(page, /Booking.com · .*Jun · Olive/);
  await seeText(page, /These hold the same nights/);
  await screenshot(page, 'conflict');
  await button(page, 'Move to Fig').first().click();
  await seeText(page, 'No overlap any more');

  const moved = (await host.list('/reservations')).find(({ checkIn }) => checkIn === '2027-06-12');
  assert.deepEqual([moved.unitId, moved.conflict], [spare.id, false]);
  assert.deepEqual(
    (await host.list('/blocks')).map(({ checkIn, unsure }) => [checkIn, unsure]),
    [['2027-09-01', []]],
  );
});
