import { fireEventAsync, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ExtraFormScreen } from '../src/screens/catalog/ExtraFormScreen';
import { PropertiesScreen } from '../src/screens/catalog/PropertiesScreen';
import { RatePlanFormScreen } from '../src/screens/catalog/RatePlanFormScreen';
import { UnitScreen } from '../src/screens/catalog/UnitScreen';
import { openApp } from './support/openApp.js';
import { press, renderScreen, type } from './support/render';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release() {},
      renderAsync: async () => ({ release() {}, saveAsync: async () => ({ base64: '/9j/' }) }),
    }),
  },
}));

const backAtTheStart = () => screen.findByText('The screen before');

test('a unit is added from its property', async () => {
  const host = await openApp();
  await renderScreen(PropertiesScreen);
  await press(/Villa Mare/);
  await press('Add unit');
  await type('Unit name', 'Lavender');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Room' }));
  await press('Maximum guests: more');
  await type('Base price a night', '65,5');
  await press('Save');

  expect(await screen.findByText('3 guests · €65.50 a night')).toBeOnTheScreen();
  expect(await host.find('units', { name: 'Lavender' })).toMatchObject([{ type: 'room' }]);
});

test('saving again after a lost answer makes one extra, not two', async () => {
  const host = await openApp();
  await renderScreen(ExtraFormScreen);
  await type('Name', 'Cleaning');
  await type('Price', '40');
  host.api.set({ loseReplies: true });
  await press('Save');
  expect(await screen.findByText(/Needs connection/)).toBeOnTheScreen();

  await host.set({ loseReplies: false });
  await press('Save');
  await backAtTheStart();
  expect(await host.find('extras')).toMatchObject([{ name: 'Cleaning', price: '40.00' }]);
});

test("an edit keeps another device's change to a different field", async () => {
  const host = await openApp();
  await renderScreen(UnitScreen, { id: host.unit.id });
  await type('Unit name', 'Olive Loft');
  await host.save('units', { id: host.unit.id, basePrice: 135 });
  await press('Save');

  await backAtTheStart();
  expect(await host.find('units')).toMatchObject([{ name: 'Olive Loft', basePrice: '135.00' }]);
});

test('a change that is taken back after a lost answer is taken back on the server too', async () => {
  const host = await openApp();
  await renderScreen(UnitScreen, { id: host.unit.id });
  await type('Unit name', 'Fig');
  host.api.set({ loseReplies: true });
  await press('Save');
  await screen.findByText(/Needs connection/);
  expect(await host.find('units')).toMatchObject([{ name: 'Fig' }]);

  await host.set({ loseReplies: false });
  await type('Unit name', 'Olive');
  await press('Save');
  await backAtTheStart();
  expect(await host.find('units')).toMatchObject([{ name: 'Olive' }]);
});

test('a unit that a reservation uses is switched off instead of deleted', async () => {
  const host = await openApp();
  await host.book('2027-02-01', '2027-02-03');
  await renderScreen(UnitScreen, { id: host.unit.id });
  await press('Delete');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('Olive is in use');
  await press('Switch off');

  await backAtTheStart();
  expect(await host.get('units', host.unit.id)).toMatchObject({ active: false });
});

test("a plan's seasons are copied to next year", async () => {
  const host = await openApp();
  const seasons = [{ name: 'Summer', from: '2027-07-01', to: '2027-08-31', pricePerNight: 150 }];
  const plan = await host.save('rate-plans', { name: 'Standard', pricePerNight: 80, seasons });
  await renderScreen(RatePlanFormScreen, { id: plan.id });
  await press('Copy to next year');
  await press('Save');

  await backAtTheStart();
  expect((await host.get('rate-plans', plan.id)).seasons).toMatchObject([
    { from: '2027-07-01', to: '2027-08-31' },
    { from: '2028-07-01', to: '2028-08-31', pricePerNight: '150.00' },
  ]);
});

test('a half-typed season is discarded only after a question', async () => {
  const host = await openApp();
  const plan = await host.save('rate-plans', { name: 'Standard', pricePerNight: 80 });
  await renderScreen(RatePlanFormScreen, { id: plan.id });
  await press('Add season');
  await type('Season name', 'Easter');

  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Season name')).toHaveDisplayValue('Easter');

  await press('Close');
  await press('Discard');
  expect(screen.queryByLabelText('Season name')).toBeNull();
});

test('a picked photo is made smaller and sent as a JPEG', async () => {
  const host = await openApp();
  const received = jest.fn(() => host.unit);
  host.api.on('POST /units/:id/photos', received);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic', width: 3000, height: 4000 }],
  });
  await renderScreen(UnitScreen, { id: host.unit.id });
  await press('Add photos');

  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect([...new Uint8Array(received.mock.calls[0][0].body)]).toEqual([0xff, 0xd8, 0xff]);
});

test('a record that no longer exists says so', async () => {
  await openApp();
  await renderScreen(UnitScreen, { id: 'deleted' });
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
