import { act, screen, userEvent } from '@testing-library/react-native';

import { FirstSync } from '../src/components/sync/FirstSync';
import { RefusedChanges } from '../src/components/sync/RefusedChanges';
import { SlowCallSpinner } from '../src/components/sync/SlowCallSpinner';
import { client } from '../src/store/appStore.js';
import { actions } from '../src/store/index.js';
import { openApp } from './support/openApp.js';
import { renderScreen } from './support/render';

test('a refused change shows its reason and what was typed, and can be tried again', async () => {
  const app = await openApp();
  await app.set({ offline: true });
  await act(() =>
    actions.save('reservations', app.stay('2027-01-10', '2027-01-13', { adults: 4, notes: 'Cot' })),
  );
  await app.save('units', { id: app.unit.id, maxGuests: 2 });
  await app.set({ offline: false });
  await renderScreen(RefusedChanges);
  expect(screen.getByText('Too many guests: the limit for Olive is 2.')).toBeTruthy();
  expect(
    screen.getByText(/Olive · 10.*13 Jan 2027\s4 guests · Confirmed\sAna Đurđević\sCot/),
  ).toBeTruthy();

  await app.save('units', { id: app.unit.id, maxGuests: 4 });
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.queryByText('New reservation not saved')).toBeNull();
  expect(app.find('reservations')).toMatchObject([{ adults: 4, notes: 'Cot' }]);
});

test('a slow call shows the spinner until it ends, and is given 20 seconds', async () => {
  const app = await openApp();
  let answer;
  app.api.on('GET /slow', () => new Promise((resolve) => (answer = resolve)));
  await renderScreen(SlowCallSpinner);
  await act(async () => void actions.callServer({ url: '/slow' }));
  expect(await screen.findByText('Waiting for the server…', {}, { timeout: 20_000 })).toBeTruthy();
  await act(async () => answer({}));
  expect(screen.queryByText('Waiting for the server…')).toBeNull();
  expect(client.http.defaults.timeout).toBe(20_000);
});

test('a first sync that loses the connection says so and offers a way on', async () => {
  const app = await openApp({ signedIn: false });
  await app.set({ offline: true });
  await act(() => actions.startSession(app));
  await renderScreen(FirstSync);
  expect(await screen.findByText('Needs connection')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy();
});
