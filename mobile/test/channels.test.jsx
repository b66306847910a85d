import { parseChannel } from '@rentals/engine/channels/channelRecords.js';
import { screen, waitFor } from '@testing-library/react-native';

import { ChannelsScreen } from '../src/screens/channels/ChannelsScreen';
import { TodayScreen } from '../src/screens/today/TodayScreen';
import { openApp } from './support/openApp.js';
import { press, renderScreen } from './support/render.jsx';

const LOGIN = {
  protocol: 'alpinebits',
  name: 'Bura',
  url: 'https://manager.test/alpinebits',
  username: 'host',
  password: 'secret',
  hotelCode: 'BURA1',
};

async function withChannel() {
  const app = await openApp();
  const input = { ...LOGIN, unitCodes: { APT1: app.unit.id } };
  const { id } = await app.run(async (ledger) =>
    ledger.put('channels', (await parseChannel(ledger, input)).channel),
  );
  const tell = (message) => app.api.channelSays(id, { ref: 'X1', ...message });
  const sell = (checkIn, checkOut, code = 'APT1') =>
    tell({ rooms: [{ code, checkIn, checkOut, guest: { firstName: 'Tom', lastName: 'Hart' } }] });
  return { app, tell, sell };
}

/** Syncs, and waits for a toast that starts with the channel's name. */
async function syncAndHear(news) {
  await press('Sync now');
  expect(await screen.findByText(new RegExp(`^Bura: .*${news}`))).toBeOnTheScreen();
}

test('with no channel, the list says how to get one', async () => {
  await openApp();
  await renderScreen(ChannelsScreen);
  expect(screen.getByText('No booking site yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull();
  await press('Connect a channel');
  await press(/^Calendar link/);
  expect(await screen.findByLabelText("The site's calendar address")).toBeOnTheScreen();
});

test('a sync tells what it brought, its log leads to the stay, and it needs a connection', async () => {
  const { app, sell } = await withChannel();
  await renderScreen(ChannelsScreen);
  expect(screen.getByText(/Not synced yet/)).toBeOnTheScreen();
  sell('2027-02-01', '2027-02-04');
  await syncAndHear('New booking');
  expect(screen.getByText(/Last sync 6 Jan 2027, 11:00/)).toBeOnTheScreen();

  await app.set({ offline: true });
  expect(screen.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
  await press(/New booking from 1 Feb 2027/);
  expect(await screen.findByText('X1')).toBeOnTheScreen();
});

test('an error is one line of the log however often it repeats', async () => {
  const { app, sell } = await withChannel();
  await renderScreen(ChannelsScreen);
  sell('2027-02-01', '2027-02-04', 'LOFT');
  await syncAndHear('LOFT');
  await press('Sync now');
  expect(await screen.findByText(/2×$/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^(?!Bura).*LOFT/)).toHaveLength(1);
  expect(screen.getByText('Error')).toBeOnTheScreen();
  expect(app.find('reservations', {})).toEqual([]);
});

test('a double booking is announced by the sync, and ends with a move to a free unit', async () => {
  const { app, sell } = await withChannel();
  const fig = await app.addUnit({ name: 'Fig' });
  const pine = await app.addUnit({ name: 'Pine' });
  await app.book('2027-02-02', '2027-02-05', { unitId: pine.id });
  await app.book('2027-01-30', '2027-02-02', { adults: 4 });
  await app.save('units', { id: fig.id, maxGuests: 2 });
  await renderScreen(ChannelsScreen);
  sell('2027-02-01', '2027-02-04');
  await syncAndHear('overlaps another stay');

  await press(/overlaps another stay/);
  await press('Resolve the conflict');
  // Pine is taken on the channel's nights, and Fig is too small for the party of four.
  expect(screen.getAllByText(/^Move to/).map(({ props }) => props.children)).toEqual([
    'Move to Fig',
    'Move to Pine',
  ]);
  await press('Move to Fig');
  expect(await screen.findByText('No overlap any more')).toBeOnTheScreen();
  expect(app.find('reservations', { externalRef: 'X1' })).toMatchObject([
    { unitId: fig.id, conflict: false },
  ]);
});

test('an alert stands on Today until it is dismissed', async () => {
  const app = await openApp();
  const { id, checkIn, checkOut } = await app.book('2027-01-05', '2027-01-09');
  const params = { site: 'Airbnb', checkIn, checkOut };
  await app.put('alerts', { kind: 'cancelledAfterArrival', reservationId: id, params });
  await renderScreen(TodayScreen);
  expect(screen.getByText(/^Airbnb .*cancel/)).toBeOnTheScreen();
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText('Needs attention')).toBeNull());
  expect(app.find('alerts', {})).toEqual([]);
});
