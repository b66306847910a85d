import path from 'node:path';

import { projectRoot } from '../../../server/paths.js';

const PASSPORT = path.join(projectRoot, 'mrz/test/frames/passport.jpg');

/** Today, reservations, invoices and channels. */
export async function tourDailyWork({ visit, stop, sheet, press }, account) {
  const { arriving, leaving, payment, invoice, block, channel, overlapping } = account;
  const stay = `/reservations/${arriving.id}`;

  await stop('Today', 'today:part.arrivals');
  await visit('attention', '/attention/conflict', 'today:need.conflict');
  await visit('reservations', '/reservations', 'reservations:list.dates');
  await sheet('status filter', 'reservations:list.status');
  await sheet('date filter', 'reservations:list.dates');
  await visit('calendar', '/reservations?view=calendar', 'reservations:calendar.closed');
  await visit('new reservation', '/reservation-form', 'reservations:form.saveAndConfirm');
  await press('reservations:form.saveAndConfirm');
  await stop('new reservation with mistakes', 'common:checkFields');
  await visit('edit', `/reservation-form/${arriving.id}`, 'reservations:form.title.edit');
  await visit('arriving stay', stay, 'reservations:detail.payments');
  await sheet('check-in question', 'reservations:action.checkedIn');
  await sheet('cancel question', 'reservations:action.cancelled');
  await visit('guest', `${stay}/guest/${arriving.leadGuestId}`, 'reservations:guest.edit');
  await visit('payment', `${stay}/payment/${payment.id}`, 'reservations:payment.edit');
  await visit('closed nights', `/blocks/${block.id}`, 'reservations:block.remove');

  await visit('invoice preview', `/invoice-preview/${arriving.id}`, 'invoices:buyer.label');
  await visit('invoiced stay', `/reservations/${leaving.id}`, 'invoices:section');
  await visit('invoice', `/invoice/${invoice.id}`, 'invoices:share');
  await visit('finance', '/finance', 'finance:bySource');
  await sheet('export menu', 'finance:export');

  const unpriced = `/reservations/${overlapping.id}`;
  await visit('stay from a feed', unpriced, 'reservations:conflict.message');
  await visit('party size', `${unpriced}/party`, 'reservations:party.why');
  await visit('stay price', `${unpriced}/price`, 'reservations:price.wholeStay');
  await visit('conflict', `/conflict/${overlapping.id}`, 'channels:conflict.hint');
  await visit('channels', '/channels', 'channels:connect');
  await visit('channel', `/channels/${channel.id}`, 'channels:log.title');
  await visit('feed form', '/channel-form?protocol=ical', 'channels:form.url.ical');
  await visit('manager form', '/channel-form?protocol=alpinebits', 'channels:form.roomCodes');
  await visit('unsure block', `/channel-block/${account.unsureBlock.id}`, 'channels:block.noGuest');
}

/** With the camera refused, then allowed, and a document read from a photo. */
export async function tourScan({ page, visit, stop, press }, { arriving }) {
  await visit('camera refused', `/reservations/${arriving.id}/scan`, 'scan:problem.denied.title');
  await page.context().grantPermissions(['camera']);
  await visit('viewfinder', `/reservations/${arriving.id}/scan?again`, 'scan:privacy');
  const choosing = page.waitForEvent('filechooser');
  await press('scan:pick');
  await (await choosing).setFiles(PASSPORT);
  await stop('read document', 'scan:verdict.clean.title');
  await press('common:save');
  await page.waitForURL((url) => !url.pathname.endsWith('/scan'));
}

/** With no network, and then with a change that the server refuses. */
export async function tourOffline({ page, visit, go, stop, press, fill }, { host, spare }) {
  await page.context().setOffline(true);
  await go(`/reservation-form?unitId=${spare.id}&checkIn=2027-08-01`);
  await fill('reservations:form.checkOut', '2027-08-04');
  await fill('reservations:guest.lastName', 'Rossi');
  await press('reservations:form.saveAndConfirm');
  await stop('stay offline', 'sync:unsent');
  await visit('security offline', '/security', 'common:needsConnection');
  await visit('website offline', '/website', 'common:needsConnection');
  await visit('Today offline', '/', 'sync:lastSync');

  await host.post('/units', { id: spare.id, maxGuests: 1 });
  await page.context().setOffline(false);
  await stop('refused change', 'sync:change.newStay');
}
