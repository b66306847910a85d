import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { changeStatus, channelStay, rebook, storeReservation } from '../index.js';
import { draftInvoice, needsSellerDetails } from '../invoices/draft.js';
import { correctInvoice, creditInvoice, issueInvoice } from '../invoices/issue.js';
import { nextNumber, ownerAfterNumber } from '../invoices/numbering.js';
import { awaitsCreditNote, isOutdated, standingOf } from '../invoices/standing.js';
import { openBooks } from './support/books.js';

const SELLER = { businessName: 'Apartments Mare', taxId: 'HR123', invoicePrefix: 'AP' };

async function openShop(owner, property) {
  const books = await openBooks({
    owner: { ...SELLER, ...owner },
    property: { addressText: 'Obala 1, Split', ...property },
  });
  let day = 0;
  const date = (offset) => new Date(Date.UTC(2027, 5, 1 + offset)).toISOString().slice(0, 10);
  books.stay = (fields) => books.book(date(day), date((day += 3)), fields);
  books.issue = ({ id }, fields) => books.run(issueInvoice, { reservationId: id, ...fields });
  books.numberAt = async (now) => {
    books.now = now;
    return (await books.issue(await books.stay())).number;
  };
  books.numbers = () => books.find('invoices').map(({ number }) => number);
  return books;
}

const fromChannel = (books, fields) =>
  books.run((ledger) => {
    const booking = { id: randomUUID(), channelId: randomUUID(), unitId: books.unit.id };
    const dates = { checkIn: '2027-03-01', checkOut: '2027-03-04' };
    const stay = channelStay(ledger.catalog, null, { ...booking, ...dates, ...fields }, ledger.now);
    return storeReservation(ledger, null, stay);
  });

test('an invoice copies the stay, and its preview is what gets issued', async () => {
  const touristTax = { periods: [{ from: '01-01', to: '12-31', amount: 1.5 }] };
  const books = await openShop({ nextInvoiceNo: 7, accommodationTaxRate: 13 }, { touristTax });
  await books.addPlan({ pricePerNight: 80, weekendPrice: 100 });
  await books.save('promotions', { name: 'Early bird', type: 'percent', value: 10 });
  const extra = await books.save('extras', { name: 'Cleaning', price: 20, taxRate: 25 });
  const { id } = await books.book('2027-01-14', '2027-01-17', { extras: [{ extraId: extra.id }] });
  await books.save('payments', { reservationId: id, amount: 100 });
  const preview = draftInvoice(books.catalog, books.get('reservations', id), { now: books.now });
  const invoice = await books.issue({ id });

  assert.equal(invoice.number, 'AP-2027-00007');
  assert.deepEqual({ ...invoice, ...preview.invoice, issuedAt: invoice.issuedAt }, invoice);
  assert.deepEqual(
    invoice.lines.map(({ name, quantity, unitPrice, net }) => [name, quantity, unitPrice, net]),
    [
      ['Olive', 1, '80.00', '80.00'],
      ['Olive', 2, '100.00', '200.00'],
      ['Early bird', 1, '-28.00', '-28.00'],
      ['Cleaning', 1, '20.00', '20.00'],
    ],
  );
  assert.deepEqual(invoice.vat, [
    { rate: 13, net: '252.00', tax: '32.76' },
    { rate: 25, net: '20.00', tax: '5.00' },
  ]);
  const { net, touristTax: tourist, tax, total, paid, due } = invoice;
  assert.deepEqual(
    [net, tourist, tax, total, paid, due],
    ['272.00', '9.00', '46.76', '318.76', '100.00', '218.76'],
  );
  assert.equal(invoice.seller.addressText, 'Obala 1, Split');
  assert.equal(books.catalog.owner.nextInvoiceNo, 8);
});

test('a price that includes VAT gets a unit price that multiplies back', async () => {
  const books = await openShop({ accommodationTaxRate: 13, pricesIncludeTax: true });
  await books.addPlan({ pricePerNight: 100 });
  const { lines, total } = await books.issue(await books.stay());
  assert.deepEqual([lines[0].unitPrice, lines[0].net, total], ['88.4967', '265.49', '300.00']);
});

test('repeats give the same documents, also after they were credited', async () => {
  const books = await openShop();
  const [stay, id] = [await books.stay(), randomUUID()];
  const invoice = await books.issue(stay, { id });
  assert.deepEqual(await books.issue(stay, { id: randomUUID(), buyer: { name: 'X' } }), invoice);

  const corrected = await books.run(correctInvoice, id);
  assert.deepEqual(await books.run(correctInvoice, id), corrected);
  const note = await books.run(creditInvoice, corrected.id);
  assert.deepEqual(await books.run(creditInvoice, corrected.id), note);
  assert.deepEqual(await books.run(correctInvoice, id), corrected);
  assert.deepEqual(await books.issue(stay, { id }), invoice);
  assert.equal(books.numbers().length, 4);
  await assert.rejects(books.run(creditInvoice, note.id), { code: 'creditNoteIsFinal' });
  await assert.rejects(books.issue(await books.stay(), { id }), { code: 'invoiceIdTaken' });
});

test('a refusal names its cause and uses no number', async () => {
  const touristTax = { periods: [{ from: '01-01', to: '12-31', amount: 1 }] };
  const books = await openShop({}, { touristTax });
  const refused = async (stay, code) => assert.rejects(books.issue(await stay), { code });
  const synced = (checkIn, checkOut, fields) =>
    fromChannel(books, { checkIn, checkOut, channelPrice: '90.00', ...fields });

  await refused(books.stay({ status: 'pending' }), 'notInvoiceable');
  await refused(fromChannel(books, { channelPrice: null }), 'invoicePriceMissing');
  await refused(synced('2027-04-01', '2027-04-02'), 'invoicePartyMissing');
  await refused(synced('2027-04-02', '2027-04-03', { adults: 2 }), 'buyerMissing');
  await refused(books.stay({ leadGuest: { lastName: '王伟' } }), 'unprintable');
  await refused(books.stay({ leadGuest: { lastName: 'דוד כהן' } }), 'unprintable');
  await books.save('owner', { businessName: '' });
  await refused(books.stay(), 'sellerMissing');
  await assert.rejects(books.save('owner', { invoicePrefix: '发票' }), { code: 'unprintable' });
  assert.equal(nextNumber(books.catalog, books.now).number, 'AP-2027-00001');
});

test('an unprintable guest is invoiced under a typed name, and emoji are left out', async () => {
  const books = await openShop();
  await books.save('units', { id: books.unit.id, name: 'Sea 🌊 view ❤️' });
  const stay = await books.stay({ leadGuest: { lastName: '王伟' } });
  const buyer = { name: 'Wang\u200b  Wei', address: 'Beijing', vatNumber: 'CN1' };
  const invoice = await books.issue(stay, { buyer });
  assert.deepEqual(invoice.buyer, {
    isLeadGuest: false,
    name: 'Wang Wei',
    addressText: 'Beijing',
    taxId: 'CN1',
  });
  assert.deepEqual([invoice.stay.unitName, invoice.stay.guestName], ['Sea view', '']);
});

test('missing seller details are asked for until the first issue', async () => {
  const books = await openShop({ taxId: '' });
  assert.equal(needsSellerDetails(books.catalog, books.unit.id), true);
  await books.issue(await books.stay());
  assert.equal(needsSellerDetails(books.catalog, books.unit.id), false);
  await assert.rejects(books.save('owner', { nextInvoiceNo: 1 }), { code: 'numberingFixed' });
});

test("the year is the owner's, and the counter runs on unless it restarts yearly", async () => {
  for (const [yearlyRestart, first] of [
    [false, '00008'],
    [true, '00001'],
  ]) {
    const books = await openShop({ nextInvoiceNo: 7, yearlyRestart });
    assert.equal(await books.numberAt('2026-12-31T22:59:00.000Z'), 'AP-2026-00007');
    assert.equal(await books.numberAt('2026-12-31T23:00:00.000Z'), `AP-2027-${first}`);
  }
});

test('a late request stays in the new year, and a wrong clock leaves no mark', async () => {
  const books = await openShop({ yearlyRestart: true });
  assert.equal(await books.numberAt('2026-12-31T22:00:00.000Z'), 'AP-2026-00001');
  assert.equal(await books.numberAt('2026-12-31T23:00:01.000Z'), 'AP-2027-00001');
  assert.equal(await books.numberAt('2026-12-31T22:59:59.000Z'), 'AP-2027-00002');
  assert.equal(await books.numberAt('2035-05-05T10:00:00.000Z'), 'AP-2035-00001');
  assert.equal(await books.numberAt('2027-01-02T10:00:00.000Z'), 'AP-2027-00003');
});

test('after a restore, numbering can follow a later number but never goes back', async () => {
  const books = await openShop({ nextInvoiceNo: 7, yearlyRestart: true });
  await books.numberAt('2026-06-01T10:00:00.000Z');
  const { owner } = books.catalog;
  const after = (number) => ({ ...owner, ...ownerAfterNumber(owner, number) });
  const next = (number) => nextNumber({ ...books.catalog, owner: after(number) }, '2027-02-01');
  assert.equal(next('AP-2027-00003').number, 'AP-2027-00004');
  assert.equal(next('AP-2026-00050').number, 'AP-2027-00001');
  assert.deepEqual(ownerAfterNumber(owner, 'AP-2026-00007'), {});
  assert.equal(ownerAfterNumber(owner, 'twelve'), null);
});

test("only the owner's own cancellation writes the credit note", async () => {
  const books = await openShop();
  const cancel = ({ id }, options) => books.run(changeStatus, id, { status: 'cancelled' }, options);
  for (const options of [{ by: { kind: 'channel', name: 'Site' } }, { creditNote: 'later' }]) {
    const stay = await books.stay();
    const invoice = await books.issue(stay);
    assert.equal((await cancel(stay, options)).invoiceId, invoice.id);
    assert.equal((await cancel(stay)).invoiceId, null);
    await cancel(stay);
    const [, note, ...more] = books.find('invoices', { reservationId: stay.id });
    assert.deepEqual([note.total, note.credits.number, more], ['-180.00', invoice.number, []]);
  }
});

test('a correction follows the stay and keeps the buyer; a refused one credits nothing', async () => {
  const books = await openShop();
  const stay = await books.stay();
  const invoice = await books.issue(stay, {
    buyer: { name: 'Acme', taxId: 'DE1' },
    language: 'de',
  });
  const current = () => books.get('reservations', stay.id);
  await books.save('payments', { reservationId: stay.id, amount: 180 });
  assert.equal(isOutdated(invoice, current()), false);
  assert.deepEqual(standingOf(invoice, current()), { state: 'paid' });
  assert.equal(isOutdated(invoice, await books.edit(stay, { agreedPrice: 200 })), true);

  await assert.rejects(books.run(correctInvoice, invoice.id, { buyer: { name: '王' } }));
  assert.deepEqual(books.numbers(), ['AP-2027-00001']);
  const next = await books.run(correctInvoice, invoice.id);
  assert.deepEqual(
    [next.number, next.total, next.buyer, next.language, next.replaces.number],
    ['AP-2027-00003', '200.00', invoice.buyer, 'de', invoice.number],
  );
  assert.deepEqual(books.get('invoices', invoice.id), invoice);
  assert.deepEqual(standingOf(invoice, current()), { state: 'credited' });
  assert.deepEqual(standingOf(next, current()), { state: 'due', due: '20.00' });
});

test("a no-show's invoice stands, until rebooking asks for its credit note", async () => {
  const books = await openShop();
  const { id } = await books.book('2027-01-02', '2027-01-04');
  const invoice = await books.run(issueInvoice, { reservationId: id });
  assert.equal(awaitsCreditNote(await books.run(changeStatus, id, { status: 'noShow' })), false);
  await books.run(rebook, id, { checkIn: '2027-02-02', checkOut: '2027-02-04' });
  assert.equal(awaitsCreditNote(books.get('reservations', id)), true);
  await books.run(creditInvoice, invoice.id);
  assert.equal(awaitsCreditNote(books.get('reservations', id)), false);
});
