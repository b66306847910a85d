import { channelStay, storeReservation } from '@rentals/engine';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { paymentFrom } from '../src/components/reservations/form/paymentValues.js';
import { ReservationDetailScreen } from '../src/screens/reservations/ReservationDetailScreen';
import { ReservationFormScreen } from '../src/screens/reservations/ReservationFormScreen';
import { ReservationsScreen } from '../src/screens/reservations/ReservationsScreen';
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
