import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { pagesOf } from '../server/test/support/pdfText.js';
import { appForTests } from './support/index.js';
import { bookStay, button, field, seeStatus, seeText } from './support/stays.js';

const app = appForTests({ clock: '2025-06-10T10:00:00Z' });

async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function sharedPdf(page) {
  const { name, bytes } = await downloaded(page, button(page, 'Share PDF'));
  return { name, text: (await pagesOf(bytes)).join(' ') };
}

function assertHolds(text, parts) {
  for (const part of parts) assert.ok(text.includes(part), `${part} is missing from: ${text}`);
}

test('acceptance 8: one tap issues AP-2025-00007, and its PDF can be shared', async (t) => {
  const host = await app.newHost({ owner: { invoicePrefix: 'AP', nextInvoiceNo: 7 } });
  const { id } = await host.book('2025-06-12', '2025-06-15');
  const page = await app.open(t, { host, path: `/reservations/${id}` });
  await button(page, 'Issue invoice').click();

  const { name, text } = await sharedPdf(page);
  assert.equal(name, 'Invoice-AP-2025-00007.pdf');
  assertHolds(text, ['AP-2025-00007', 'Apartmani Perić', 'Ana Đurđević', 'Total 300.00 EUR']);
  assert.deepEqual(
    (await host.list('/invoices')).map(({ number }) => number),
    ['AP-2025-00007'],
  );
  await button(page, 'Print').click();
  await page.locator(`iframe[title="${name}"][src^="blob:"]`).waitFor({ state: 'attached' });
});

test('acceptance 11: cancelling an invoiced stay makes a credit note with the negative total', async (t) => {
  const host = await app.newHost();
  const { id } = await host.book('2025-06-12', '2025-06-15');
  await host.post('/invoices', { reservationId: id });
  const page = await app.open(t, { host, path: `/reservations/${id}` });
  await button(page, 'Cancel reservation').click();
  await button(page, 'Yes, cancel it').click();
  await seeStatus(page, 'Cancelled');

  await page.getByRole('button', { name: /AP-2025-00002.*-€300\.00/ }).click();
  const { text } = await sharedPdf(page);
  assertHolds(text, ['Credit note', 'Cancels invoice AP-2025-00001', 'Total -300.00 EUR']);

  await page.goto('/finance');
  await seeText(page, 'Credited');
  await button(page, 'Export').click();
  const register = await downloaded(page, page.getByRole('dialog').getByText('Quarter'));
  assert.equal(register.name, 'invoices-2025-04-01-2025-06-30.csv');
  assertHolds(String(register.bytes), [',300.00,EUR', ',-300.00,EUR']);
});

test('a new host goes from sign-up to the invoice of a first booking', async (t) => {
  const page = await app.open(t, { path: '/sign-up', timezoneId: 'Europe/Vienna' });
  async function step(values, action) {
    for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
    await button(page, action).click();
  }
  await step({ Email: 'first@example.com', Password: 'correct horse battery' }, 'Sign up');
  await step({ 'Business name': 'Haus Alpenblick', 'Invoice prefix': 'HA' }, 'Continue');
  await step({ 'Property name': 'Alpenblick' }, 'Continue');
  await step({ 'Unit name': 'Enzian', 'Base price a night': '80,50' }, 'Finish');
  await bookStay(page, { checkIn: '2025-06-10', checkOut: '2025-06-12' });

  await button(page, 'Issue invoice').click();
  await step({ Address: 'Dorfstraße 3, Lech', 'Tax ID': 'ATU12345678' }, 'Save and issue invoice');
  const { text } = await sharedPdf(page);
  assertHolds(text, ['HA-2025-00001', 'Dorfstraße 3, Lech', 'ATU12345678', 'Total 161.00 EUR']);
});
