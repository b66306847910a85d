import { changeStatus, channelStay, storeReservation } from '@rentals/engine';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { paymentFrom } from '../src/components/reservations/form/paymentValues.js';
import { ReservationDetailScreen } from '../src/screens/reservations/ReservationDetailScreen';
import { ReservationFormScreen } from '../src/screens/reservations/ReservationFormScreen';
import { ReservationsScreen } from '../src/screens/reservations/ReservationsScreen';
import { AttentionScreen } from '../src/screens/today/AttentionScreen';
import { TodayScreen } from '../src/screens/today/TodayScreen';
import { openApp } from './support/openApp.js';
import { press, renderScreen, type } from './support/render.jsx';

const named = (lastName) => ({ leadGuest: { firstName: '', lastName } });
const offers = (name) => screen.queryByRole('button', { name }) !== null;

const bookOnSite = (app, checkIn, checkOut) =>
  app.run((ledger) => {
    const site = { channelId: ledger.newId(), siteName: 'Airbnb', channelPrice: null };
    const booking = { ...site, id: ledger.newId(), unitId: app.unit.id, checkIn, checkOut };
    const stay = channelStay(ledger.catalog, null, booking, ledger.now);
    return storeReservation(ledger, null, stay, { overlap: 'flag' });
  });

test('Today says when nobody comes or goes', async () => {
  await openApp();
  await renderScreen(TodayScreen);
  expect(screen.getByText('No arrivals or departures today')).toBeOnTheScreen();
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('Today lists the day with its shortcuts, under what needs attention', async () => {
  const app = await openApp();
  await app.book('2027-01-03', '2027-01-06', named('Leaving'));
  await app.book('2027-01-06', '2027-01-09', named('Coming'));
  await bookOnSite(app, '2027-01-08', '2027-01-11');
  await renderScreen(TodayScreen);
  expect(screen.getByText('Double booking')).toBeOnTheScreen();
  expect(screen.getByText(/2 guests · 3 nights/)).toBeOnTheScreen();
  expect(['Scan documents', 'Invoice'].map(offers)).toEqual([true, true]);
});

test("the form saves children's ages and an agreed price as typed", async () => {
  const app = await openApp();
  await renderScreen(ReservationFormScreen, { checkIn: '2027-02-01', checkOut: '2027-02-04' });
  await press('Children: more');
  await type('Age of child 1', '7');
  await type('Agreed price', '250,50');
  await press('Save and confirm');
  expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen();

  await type('Last name', 'Horvat');
  await press('Save and confirm');
  expect(await screen.findByText('2 adults, 1 child (7)')).toBeOnTheScreen();
  expect(await app.find('reservations', {})).toMatchObject([{ grandTotal: '250.50' }]);
});

test('an agreed price that is typed again after picking a plan is saved as the form shows it', async () => {
  const app = await openApp();
  await app.save('rate-plans', { name: 'Standard', unitIds: [app.unit.id], pricePerNight: 80 });
  const { id } = await app.book('2027-02-01', '2027-02-04', { agreedPrice: 100 });
  await renderScreen(ReservationFormScreen, { id });
  await press('Rate plan: Automatic');
  await fireEventAsync.press(screen.getByRole('radio', { name: /^Standard/ }));
  expect(screen.getByLabelText('Total')).toHaveTextContent(/€240.00$/);
  await type('Agreed price', '100');
  expect(screen.getByLabelText('Total')).toHaveTextContent(/€100.00$/);
  await press('Save');
  await screen.findByText('The screen before');
  expect(await app.get('reservations', id)).toMatchObject({ grandTotal: '100.00' });
});

test('check-in asks for a missing party size, and then about the document', async () => {
  const app = await openApp();
  const { id } = await bookOnSite(app, '2027-01-06', '2027-01-09');
  await renderScreen(ReservationDetailScreen, { id });
  expect(screen.getByText('Price missing')).toBeOnTheScreen();
  expect(['Confirm', 'No-show', 'Check out', 'Rebook'].filter(offers)).toEqual([]);
  await press('Check in');
  await press('Save and check in');
  await screen.findByText('Skip and check in');
  await press('Skip and check in');
  expect(await screen.findByText('The document check was skipped.')).toBeOnTheScreen();
  expect(await app.get('reservations', id)).toMatchObject({ status: 'checkedIn', adults: 2 });
});

const statusOf = async (app, id) => (await app.get('reservations', id)).status;

async function answer(label) {
  await screen.findByText(label);
  await press(label);
}

async function openStay(checkIn, checkOut, status) {
  const app = await openApp();
  const { id } = await app.book(checkIn, checkOut);
  if (status) await app.run(changeStatus, id, { status, skipDocument: true });
  await renderScreen(ReservationDetailScreen, { id });
  return { app, id };
}

test('a no-show asks first, and can then be rebooked', async () => {
  const { app, id } = await openStay('2027-01-05', '2027-01-09');
  await press('No-show');
  expect(await statusOf(app, id)).toBe('confirmed');
  await answer('Mark as no-show');
  expect(await screen.findByRole('button', { name: 'Rebook' })).toBeOnTheScreen();
  expect(await statusOf(app, id)).toBe('noShow');
});

test('a check-in before the day of arrival asks first', async () => {
  const { app, id } = await openStay('2027-01-07', '2027-01-09');
  await press('Check in');
  expect(await screen.findByText(/The stay begins on 7 Jan 2027/)).toBeOnTheScreen();
  await press('Check in now');
  await answer('Skip and check in');
  await screen.findByText('Checked in');
  expect(await statusOf(app, id)).toBe('checkedIn');
});

test('an early check-out asks first, and keeps the dates and the price', async () => {
  const { app, id } = await openStay('2027-01-04', '2027-01-09', 'checkedIn');
  await press('Check out');
  expect(await screen.findByText(/booked until 9 Jan 2027/)).toBeOnTheScreen();
  await press('Check out now');
  await screen.findByText('Checked out');
  const kept = { status: 'checkedOut', checkOut: '2027-01-09', grandTotal: '500.00' };
  expect(await app.get('reservations', id)).toMatchObject(kept);
});

test('Today checks in a guest whose document is there, and checks out one who leaves', async () => {
  const app = await openApp();
  const leaving = await app.book('2027-01-03', '2027-01-06');
  const coming = await app.book('2027-01-06', '2027-01-09');
  await app.run(changeStatus, leaving.id, { status: 'checkedIn', skipDocument: true });
  await renderScreen(TodayScreen);
  expect(offers('Check in')).toBe(false);
  await press('Check out');
  await screen.findByText('Checked out');
  await app.save('guests', { id: coming.leadGuestId, docNumber: 'C01X00T47' });
  await press('Check in');
  await screen.findByText('Checked in');
  expect(await statusOf(app, leaving.id)).toBe('checkedOut');
  expect(await statusOf(app, coming.id)).toBe('checkedIn');
});

test('a missing price is typed in or taken from the own prices', async () => {
  const app = await openApp();
  const first = await bookOnSite(app, '2027-02-01', '2027-02-04');
  await bookOnSite(app, '2027-03-01', '2027-03-03');
  await renderScreen(AttentionScreen, { kind: 'priceMissing' });
  await press(/1–4 Feb/);
  await press('Type the price');
  await type('Price for the whole stay', '412,50');
  await press('Save');
  await screen.findByText('€412.50 to pay');
  expect(await app.get('reservations', first.id)).toMatchObject({ grandTotal: '412.50' });

  await press('Back');
  await press(/1–3 Mar/);
  await press('Use my own prices');
  await screen.findByText('€200.00 to pay');
  await press('Back');
  expect(screen.getByText('All done')).toBeOnTheScreen();
});

test('a payment that is deleted is owed again', async () => {
  const { app, id } = await openStay('2027-01-04', '2027-01-07', 'checkedIn');
  await press('Record payment');
  await press('Save');
  await screen.findByText('Paid in full');
  await press(/^Cash ·/);
  await press('Delete payment');
  await screen.findByText('Delete payment?');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Delete payment' }).at(-1));
  expect(await screen.findByText('€300.00 to pay')).toBeOnTheScreen();
  expect(app.find('payments', { reservationId: id })).toEqual([]);
});

test('a guest is typed in by hand', async () => {
  const app = await openApp();
  const { id } = await app.book('2027-01-06', '2027-01-09');
  await renderScreen(ReservationDetailScreen, { id });
  await press('Add guest');
  await type('First name', 'Iva');
  await type('Document number', 'ab 123');
  await press('Save');
  expect(await screen.findByText('AB123')).toBeOnTheScreen();
});

test('the list narrows as the owner types', async () => {
  const app = await openApp();
  await app.book('2027-01-06', '2027-01-09', named('Müller'));
  await app.book('2027-01-09', '2027-01-12', named('Đurđević'));
  await renderScreen(ReservationsScreen);
  await type('Search by guest name', 'djurdj');
  expect(screen.getByTestId('stay-row')).toHaveTextContent(/Đurđević/);
});

test('the calendar marks a conflict, and draws the days that are scrolled to', async () => {
  const app = await openApp();
  await app.book('2027-01-06', '2027-01-09');
  await bookOnSite(app, '2027-01-08', '2027-01-11');
  await renderScreen(ReservationsScreen, { view: 'calendar' });
  expect(screen.getByLabelText(/^Airbnb.*Conflict$/)).toBeOnTheScreen();

  const days = screen.getByTestId('calendar-days');
  const contentOffset = { x: days.props.contentOffset.x + 5000, y: 0 };
  await fireEventAsync.scroll(days, {
    nativeEvent: { contentOffset, layoutMeasurement: { width: 300 } },
  });
  expect(screen.getByText('April 2027')).toBeOnTheScreen();
  expect(screen.queryByTestId('calendar-bar')).toBeNull();
});

test.each(['America/Havana', 'Pacific/Auckland'])('a refund keeps its day in %s', (timeZone) => {
  const typed = { isRefund: true, amount: '20.00', paidOn: '2020-01-03' };
  const { amount, paidAt } = paymentFrom(typed, null, timeZone);
  expect(amount).toBe('-20.00');
  expect(new Date(paidAt).toLocaleDateString('sv', { timeZone })).toBe('2020-01-03');
});
