import { Refusal, saveRecord } from '@rentals/engine';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { i18n } from '../src/i18n/index.js';
import { Shell } from '../src/navigation/Shell';
import { Providers } from '../src/Providers';
import { openApp } from './support/openApp.js';
import { press, type } from './support/render';

const renderShell = () => renderAsync(<Shell />, { wrapper: Providers });
const pick = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));

afterEach(() => act(() => i18n.changeLanguage('en')));

test('onboarding keeps its last step open until the unit is saved', async () => {
  const host = await openApp({ furnished: false });
  await renderShell();
  await screen.findByText('Your business');
  await type('Business name', 'Apartmani Perić');
  await press('Continue');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  await pick('radio', 'Yes');
  await press('Continue');

  await screen.findByText('Your first property');
  await type('Property name', 'Villa Mare');
  await press('Continue');
  await type('Unit name', 'Olive');
  await type('Base price a night', '80');
  host.api.on('POST /units', () => {
    throw new Refusal('serverFault');
  });
  await press('Finish');
  expect(await screen.findByText(/went wrong on the server/)).toBeOnTheScreen();

  host.api.on('POST /units', ({ books, body }) => books.run(saveRecord, 'units', body));
  await press('Finish');
  expect(await screen.findByRole('tab', { name: 'Properties' })).toBeOnTheScreen();
  expect(await host.find('properties')).toMatchObject([{ timezone: 'Europe/Zagreb' }]);
  expect(await host.find('units')).toMatchObject([{ name: 'Olive', basePrice: '80.00' }]);
  expect(await host.find('owner')).toMatchObject([{ country: 'HR', mustReportInvoices: true }]);
});

test("Android's Back goes one step back in onboarding", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
  await openApp({ furnished: false });
  await renderShell();
  await screen.findByText('Your business');
  await type('Business name', 'Apartmani Perić');
  await pick('radio', 'No');
  await press('Continue');
  await screen.findByText('Your first property');

  expect(await pressBack()).toBe(true);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Apartmani Perić');
  expect(await pressBack()).toBe(false);
});

test('a settings form saves its own fields, and the language changes at once', async () => {
  const host = await openApp();
  await renderShell();
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Settings' }));
  await press(/Tax rates/);
  await type('VAT on nights', '13');
  await pick('switch', 'My prices include VAT');
  await press('Save');
  expect(await screen.findByText('13% VAT, included in prices')).toBeOnTheScreen();
  expect(await host.find('owner')).toMatchObject([{ invoicePrefix: 'AP', country: 'HR' }]);

  await press(/Language/);
  await pick('radio', 'Deutsch');
  expect(await screen.findByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});
