import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import mongoose from 'mongoose';
import Papa from 'papaparse';

import { addDays } from '#engine';
import { isPrintable, forPrint } from '#engine/invoices/printable.js';
import { FONTS } from '../views/invoice/paper.js';
import { newHost, startServer } from './support/harness.js';
import { pagesOf } from './support/pdfText.js';

const clock = '2026-06-01T10:00:00Z';
let server, second;
before(async () => {
  server = await startServer({ clock });
  second = await startServer({ clock, beside: server });
});
after(async () => {
  await second?.stop();
  await server?.stop();
});

async function newSeller(options) {
  const host = await newHost(server, options);
  let checkIn = '2026-07-01';
  host.nextStay = (fields) => host.book(checkIn, (checkIn = addDays(checkIn, 2)), fields);
  host.invoice = async (choices, fields) =>
    host.post('/invoices', { reservationId: (await host.nextStay(fields)).id, ...choices });
  host.pages = async ({ id }) => pagesOf(await host.get(`/invoices/${id}/pdf`));
  return host;
}

const sequences = async (host) =>
  (await host.list('/invoices')).map(({ sequence }) => sequence).sort((a, b) => a - b);
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

test('double taps through two servers make one invoice a stay, numbered without a gap', async () => {
  const host = await newSeller();
  const stays = await Promise.all(upTo(10).map(() => host.nextStay()));
  const onBoth = (path, data) =>
    Promise.all([host, host.through(second), host].map((client) => client.post(path, data)));
  const issued = await Promise.all(
    stays.map(({ id }) => onBoth('/invoices', { reservationId: id })),
  );
  const credited = await onBoth(`/invoices/${issued[0][0].id}/credit`);
  const corrected = await onBoth(`/invoices/${issued[1][0].id}/correct`);
  for (const [first, ...repeats] of [...issued, credited, corrected]) {
    assert.deepEqual(repeats, [first, first]);
  }
  assert.deepEqual(await sequences(host), upTo(13));
});

test('no route changes or deletes an issued invoice, and later edits leave it alone', async () => {
  const host = await newSeller();
  const invoice = await host.invoice();
  const path = `/invoices/${invoice.id}`;
  const [pdf, atOnce] = await Promise.all(
    [host, host.through(second)].map((each) => each.get(`${path}/pdf`)),
  );
  assert.deepEqual(atOnce, pdf);

  await host.post('/invoices', { ...invoice, total: '1.00', buyer: { name: 'Someone else' } });
  for (const method of ['DELETE', 'PUT', 'PATCH', 'POST']) {
    assert.ok((await host.request(method, path, { total: '1.00' })).status >= 400);
  }
  await host.post('/owner', { businessName: 'Renamed' });
  await host.post('/reservations', { id: invoice.reservationId, agreedPrice: 5 });
  await host.post(`${path}/credit`);
  assert.deepEqual(await host.get(path), invoice);
  assert.deepEqual(await host.get(`${path}/pdf`), pdf);

  const stranger = await newHost(server);
  assert.equal((await stranger.request('GET', `${path}/pdf`)).status, 404);
  assert.equal((await stranger.request('POST', `${path}/correct`)).status, 404);
});

test('bad input and a name that cannot print use no number', async () => {
  const host = await newSeller();
  const { id } = await host.nextStay({ leadGuest: { lastName: '山田' } });
  for (const body of [{}, { reservationId: id }, { reservationId: id, buyer: 'Acme' }]) {
    assert.equal((await host.request('POST', '/invoices', body)).status, 400);
  }
  const invoice = await host.post('/invoices', { reservationId: id, buyer: { name: 'Yamada' } });
  assert.equal(invoice.number, 'AP-2026-00001');
});

test('when the PDF fails the invoice stands, and the next request draws it', async (t) => {
  const host = await newSeller();
  const connection = await mongoose.createConnection(server.mongoUrl).asPromise();
  t.after(() => connection.close());
  const refuseOwner = (validator) => connection.db.command({ collMod: 'invoicepdfs', validator });
  await host.pages(await host.invoice());

  await refuseOwner({ ownerId: { $ne: host.owner.id } });
  const invoice = await host.invoice();
  assert.equal((await host.request('GET', `/invoices/${invoice.id}/pdf`)).status, 500);
  await refuseOwner({});
  assert.match((await host.pages(invoice))[0], /AP-2026-00002/);
  assert.deepEqual(await sequences(host), [1, 2]);
});

test('the PDF speaks its language and prints Latin, Greek and Cyrillic names', async () => {
  const host = await newSeller({
    owner: { accommodationTaxRate: 13, invoiceFooter: 'IBAN HR12', mustReportInvoices: true },
    unit: { basePrice: 600 },
  });
  const expected = {
    en: ['Ёлка Йовић', 'Date of issue: 1 Jun 2026', 'Total 1,356.00 EUR', 'not a tax invoice'],
    de: ['Γιώργος Παπάς', 'Rechnungsdatum: 01.06.2026', 'Gesamt 1.356,00 EUR', 'USt. 13 % 156,00'],
    hr: ['Nguyễn Иво Еω', 'Datum izdavanja: 01.06.2026.', 'Za platiti 1.356,00 EUR', 'IBAN HR12'],
  };
  for (const [language, [name, ...texts]] of Object.entries(expected)) {
    const [page] = await host.pages(await host.invoice({ language, buyer: { name } }));
    for (const text of [name, 'Apartmani Perić', 'Ana Đurđević', ...texts]) {
      assert.ok(page.includes(text), `${text} is missing from: ${page}`);
    }
  }
});

test('a long invoice breaks into pages and loses no line', async () => {
  const host = await newSeller({ owner: { invoiceFooter: 'Note\n'.repeat(60) } });
  const extras = await Promise.all(
    upTo(40).map((n) => host.post('/extras', { name: `Item ${n}.`, price: n })),
  );
  const invoice = await host.invoice({}, { extras: extras.map(({ id }) => ({ extraId: id })) });
  const pages = await host.pages(invoice);
  assert.ok(pages.length >= 3);
  pages.forEach((page, index) =>
    assert.match(page, RegExp(`Page ${index + 1} of ${pages.length}`)),
  );
  assert.match(pages[1], /^Description Qty/);
  for (const n of upTo(40)) assert.ok(pages.join().includes(`Item ${n}. 1 ${n}.00`));
  assert.equal(pages.join().match(/Note/g).length, 60);
});

test('both fonts draw every character that the rules let through', () => {
  const passed = upTo(0x2fff)
    .map((code) => String.fromCodePoint(code))
    .filter((character) => forPrint(character) && isPrintable(character));
  assert.ok(passed.length > 1000);
  for (const font of Object.values(FONTS)) {
    const lacks = (character) => !font.hasGlyphForCodePoint(character.codePointAt(0));
    assert.deepEqual(passed.filter(lacks), []);
  }
});

test('the register holds a period with net and VAT per rate, and keeps names as text', async () => {
  const host = await newSeller({ owner: { accommodationTaxRate: 13 } });
  const extra = await host.post('/extras', { name: 'Parking', price: 10, taxRate: 25 });
  const first = await host.invoice(
    { buyer: { name: '=1+1', taxId: '0123' } },
    { extras: [{ extraId: extra.id }] },
  );
  await host.post(`/invoices/${first.id}/credit`);
  await host.invoice({ buyer: { name: 'Šimić; "Sons", Ltd' } });
  const register = async (from, to) =>
    String(await host.get(`/invoices/register?from=${from}&to=${to}`));
  const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

  const csv = await register('2026-06-01', '2026-06-01');
  assert.ok(csv.startsWith('\ufeffNumber,'));
  const columns = ['Billed to', 'VAT number', 'Net 13%', 'VAT 13%', 'VAT 25%', 'Total'];
  assert.deepEqual(
    rowsOf(csv).map((row) => columns.map((column) => row[column])),
    [
      ["'=1+1", "'0123", '200.00', '26.00', '2.50', '238.50'],
      ["'=1+1", "'0123", '-200.00', '-26.00', '-2.50', '-238.50'],
      ['Šimić; "Sons", Ltd', '', '200.00', '26.00', '0.00', '226.00'],
    ],
  );
  assert.deepEqual(rowsOf(await register('2026-06-02', '2026-12-31')), []);
  await host.post('/owner', { language: 'de' });
  assert.match(await register('2026-01-01', '2026-12-31'), /;-238,50;EUR/);
  assert.equal((await host.request('GET', '/invoices/register?from=June')).status, 400);
});
