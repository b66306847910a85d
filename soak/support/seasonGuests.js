// The chapters of season.soak.js that have guests in them. Amounts are worked out in the comments.
import assert from 'node:assert/strict';
import Papa from 'papaparse';

import { WORDING } from '#engine/invoices/wording.js';
import { pagesOf } from '../../server/test/support/pdfText.js';
import { PASSPORTS } from './passports.js';

const numbered = (sequence) => `FO-2027-0000${sequence}`;

const seeStatus = ({ t, host }, status) =>
  host.seeIn('reservations:list.status', t(`status.${status}`));

/** Shares the open document, and checks its PDF's number, total and other `words`. */
async function checkPdf({ host, typed, language }, { sequence, total, words = [] }) {
  const { name, bytes } = await host.download(() => host.press('invoices:share'));
  const text = (await pagesOf(bytes)).join(' ');
  assert.ok(name.endsWith(`${numbered(sequence)}.pdf`), name);
  for (const part of [`${WORDING[language].total} ${typed(total)} EUR`, ...words]) {
    assert.ok(text.includes(part), `${part} is missing from: ${text}`);
  }
}

async function startBooking({ host }, { checkIn, checkOut, firstName, lastName }) {
  await host.tab('Today');
  await host.press('reservations:form.title.new');
  await host.fill({
    'reservations:form.checkIn': checkIn,
    'reservations:form.checkOut': checkOut,
    'reservations:guest.firstName': firstName,
    'reservations:guest.lastName': lastName,
  });
}

async function recordPayment({ t, host, typed }, { offered, amount, method }) {
  await host.press('reservations:action.pay');
  const shownAmount = await host.field('reservations:payment.amount').inputValue();
  assert.equal(shownAmount, typed(offered));
  if (amount) await host.fill({ 'reservations:payment.amount': amount });
  if (method) await host.select('reservations:payment.method', t(`reservations:method.${method}`));
  await host.look('payment');
  await host.leaveBy('save');
}

export async function takeBookings(walk) {
  const { t, format, host } = walk;
  const family = { checkIn: '2027-06-26', checkOut: '2027-06-30' };
  await startBooking(walk, { ...family, firstName: 'Jörg', lastName: 'Grünwaldt' });
  for (const [index, age] of ['12', '4'].entries()) {
    await host.press('more', { label: t('reservations:form.children') });
    await host.field('reservations:form.childAge', { number: index + 1 }).fill(age);
  }
  await host.pick('Seewohnung');
  await host.fill({ 'reservations:guest.phone': '+49 171 5550123' });
  await host.press('more', { label: 'Endreinigung' });
  // Nights 130 + 110 + 150 + 150, cleaning 60, tourist tax 4 × 2.50 × (2 + ½ + 0). VAT is 600 / 11.
  for (const amount of ['540.00', '54.55', '25.00', '625.00']) {
    await host.seeIn('reservations:price.breakdown', format.money(amount));
  }
  await host.look('booking');
  await host.press('reservations:form.saveAndConfirm');
  await seeStatus(walk, 'confirmed');
  await host.look('booked');
  await host.leaveBy('back');

  const couple = { checkIn: '2027-07-10', checkOut: '2027-07-13' };
  await startBooking(walk, { ...couple, firstName: 'Agnieszka', lastName: 'Wiśniewska' });
  await host.pick('Dachstudio');
  await host.press('reservations:form.saveAndConfirm');
  // Nights 3 × 95, tourist tax 3 × 1.80 × 2.
  await recordPayment(walk, { offered: '295.80', amount: '100', method: 'transfer' });
  await host.seeIn('reservations:payment.summary', format.money('195.80'));
  await host.press('invoices:issue');
  await checkPdf(walk, { sequence: 1, total: '295.80', words: ['Agnieszka Wiśniewska'] });
  await host.look('first-invoice');
}

export async function checkInOffline(walk) {
  const { t, page, host, camera } = walk;
  await walk.wakeOn('2027-06-26');
  await host.see(t('today:part.arrivals'));
  await page.context().setOffline(true);
  await host.see(t('sync:offline'));
  await host.look('arrival-offline');

  const tapsBefore = host.taps;
  camera.holdUp(PASSPORTS[0]);
  await host.press('reservations:action.scan');
  for (const [index, { docNumber }] of PASSPORTS.entries()) {
    const number = host.field('reservations:guest.docNumber');
    await number.and(page.locator(`[value="${docNumber}"]`)).waitFor();
    await host.look('passport');
    const next = PASSPORTS[index + 1];
    if (next) camera.holdUp(next);
    await host.press(next ? 'scan:saveAndScan' : 'reservations:party.saveAndCheckIn');
  }
  await seeStatus(walk, 'checkedIn');
  assert.equal(host.taps - tapsBefore, 1 + PASSPORTS.length, 'One tap to begin, and one a guest');
  await host.see('Paul Grünwaldt');
  await host.look('checked-in');

  await recordPayment(walk, { offered: '625.00' });
  assert.ok(await host.button('invoices:issue').isDisabled());
  await host.look('paid-offline');
  await page.context().setOffline(false);
  await page.getByText(t('sync:unsent')).first().waitFor({ state: 'detached' });
}

export async function invoiceAndExtend(walk) {
  const { t, format, host } = walk;
  await host.press('invoices:issue');
  await checkPdf(walk, { sequence: 2, total: '625.00', words: ['Jörg Grünwaldt'] });
  await host.look('invoice');

  await walk.wakeOn('2027-06-28');
  await host.see(t('today:part.inHouse'));
  await host.look('in-house');
  await host.open('Grünwaldt');
  await host.press('edit');
  await host.fill({ 'reservations:form.checkOut': '2027-07-02' });
  await host.see(t('reservations:price.was', { amount: '625.00' }));
  await host.look('extending');
  await host.leaveBy('save');
  // Two more nights at 150, each with 6.25 of tourist tax.
  const outdated = { number: numbered(2), total: '625.00', now: '937.50' };
  await host.see(t('invoices:outdated.price', outdated));
  await host.seeIn('reservations:payment.summary', format.money('312.50'));
  await host.look('extended');
  await host.press('invoices:correct');
  await host.see(numbered(4));
  await host.look('correction');
  await host.press('invoices:preview.reissue');
  await checkPdf(walk, { sequence: 4, total: '937.50', words: [numbered(2)] });
  await host.look('corrected');
}

export async function cancelInvoicedStay(walk) {
  const { t, host } = walk;
  await walk.wakeOn('2027-06-29');
  await host.tab('Reservations');
  await host.see('Wiśniewska');
  await host.look('list');
  await host.open('Wiśniewska');
  await host.press('reservations:action.cancelled');
  await host.see(t('reservations:cancel.creditNote', { number: numbered(1) }));
  await host.look('cancelling');
  await host.press('reservations:cancel.yes');
  await seeStatus(walk, 'cancelled');
  await host.sheetGone();
  await host.look('cancelled');
  await recordPayment(walk, { offered: '100.00' });
  await host.open(
    new RegExp(`${t('reservations:payment.refund')}.*${t('reservations:method.transfer')}`),
  );
  await host.leaveBy('back');
  await host.open(numbered(5));
  await checkPdf(walk, { sequence: 5, total: '-295.80', words: [numbered(1)] });
  await host.look('credit-note');
}

export async function settleConflict(walk) {
  const { t, host, site } = walk;
  site.tell('book HMLATER002 airbnb 2027-07-01 2027-07-04');
  await walk.wakeOn('2027-06-30');
  await host.tab('Properties');
  await host.open(t('catalog:channelsHint'));
  await host.press('channels:syncNow');
  await host.see(/^Airbnb: /, walk.page.getByRole('alert'));
  await host.look('synced');
  await host.leaveBy('back');
  await host.tab('Reservations');
  await host.pick(t('reservations:calendar.title'));
  await host.look('calendar');
  await host.tab('Today');
  await host.see(t('today:need.conflict'));
  await host.look('attention');
  await host.open(t('today:need.conflict'));
  await host.see(t('channels:conflict.hint'));
  await host.look('conflict');
  // The booking from the feed stands first.
  await host.tap(walk.page.getByRole('button', { name: 'Dachstudio' }).first());
  await host.see(t('channels:conflict.solved'));
  await host.look('conflict-solved');
  await host.press('done');
}

export async function invoiceChannelStay(walk) {
  const { t, format, host } = walk;
  await host.open(format.range('2027-06-10', '2027-06-13', 'short'));
  await host.see(t('reservations:price.missingMessage'));
  await host.look('price-missing');
  await host.press('reservations:price.type');
  await host.fill({ 'reservations:price.wholeStay': '420' });
  await host.look('channel-price');
  await host.leaveBy('save');
  await recordPayment(walk, { offered: '420.00' });
  await host.press('invoices:issue');
  await host.see(t('invoices:buyer.name'));
  await host.look('buyer-missing');
  await host.fill({ 'invoices:buyer.name': 'Tom Hartley' });
  await host.press('invoices:issue');
  await checkPdf(walk, { sequence: 6, total: '420.00', words: ['Tom Hartley'] });
}

export async function closeMonth(walk) {
  const { t, format, typed, host } = walk;
  await walk.wakeOn('2027-07-02');
  await host.see(t('reservations:payment.owes', { amount: '312.50' }));
  await host.look('departure');
  await host.open('Grünwaldt');
  await recordPayment(walk, { offered: '312.50', method: 'card' });
  await host.look('settled');
  await host.leaveBy('back');
  await host.press('reservations:action.checkedOut');
  await host.see(t('status.checkedOut'));
  await host.look('checked-out');

  await host.tab('Finance');
  await host.see(t('finance:unpriced', { count: 1 }));
  await host.look('july');
  await host.press('finance:previous');
  await host.see(t('finance:nightsBooked', { booked: 8, available: 60 }));
  await host.look('june');
  // Revenue: (690 for five nights + 60 + 420) / 1.1. Invoiced: 937.50 + 420. Received: 100 + 625 − 100 + 420.
  for (const amount of ['1063.64', '1357.50', '1045.00', '63.00'])
    await host.see(format.money(amount));

  await host.press('finance:export');
  await host.see(t('finance:exportHint'));
  await host.look('export');
  const { bytes } = await host.download(() =>
    host.open(new RegExp(`^${t('finance:period.month')}`)),
  );
  const { data } = Papa.parse(String(bytes), { header: true, skipEmptyLines: true });
  const words = WORDING[walk.language];
  assert.deepEqual(
    data.map((row) => [row[words.number], row[words.total]]),
    ['295.80', '625.00', '-625.00', '937.50', '-295.80', '420.00'].map((total, index) => [
      numbered(index + 1),
      typed(total),
    ]),
  );
}
