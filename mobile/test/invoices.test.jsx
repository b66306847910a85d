import { changeStatus } from '@rentals/engine';
import { issueInvoice } from '@rentals/engine/invoices/issue.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FinanceScreen } from '../src/screens/finance/FinanceScreen';
import { InvoicePreviewScreen } from '../src/screens/invoices/InvoicePreviewScreen';
import { InvoiceSettingsScreen } from '../src/screens/invoices/InvoiceSettingsScreen';
import { ReservationDetailScreen } from '../src/screens/reservations/ReservationDetailScreen';
import { actions } from '../src/store/index.js';
import { openApp } from './support/openApp.js';
import { press, renderScreen, type } from './support/render.jsx';

let mockFiles = {};
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: true, create() {}, delete: () => (mockFiles = {}) })),
  File: jest.fn((folder, name) => ({
    uri: `file:///${name}`,
    create() {},
    write: (bytes) => (mockFiles[name] = [...bytes]),
  })),
}));

async function withStay(options, fields) {
  const app = await openApp(options);
  const { id } = await app.book('2027-01-10', '2027-01-13', fields);
  const numbers = () => app.find('invoices').map(({ number, total }) => `${number} ${total}`);
  return { app, id, numbers, issue: () => app.run(issueInvoice, { reservationId: id }) };
}

test('one tap issues the invoice and offers its PDF to share and print', async () => {
  const { app, id, numbers } = await withStay();
  app.api.on('GET /invoices/:id/pdf', () => new Uint8Array([37, 80, 68, 70]).buffer);
  await renderScreen(ReservationDetailScreen, { id });
  await press('Issue invoice');
  await screen.findByText('Share PDF');
  expect(numbers()).toEqual(['AP-2027-00001 300.00']);

  await press('Share PDF');
  await press('Print');
  const uri = 'file:///Invoice-AP-2027-00001.pdf';
  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(printAsync).toHaveBeenCalledWith({ uri });
  expect(mockFiles['Invoice-AP-2027-00001.pdf']).toEqual([37, 80, 68, 70]);

  await screen.unmountAsync();
  await act(actions.signOut);
  expect(mockFiles).toEqual({});
});

test('offline the button is disabled and says why', async () => {
  const { app, id } = await withStay();
  await app.set({ offline: true });
  await renderScreen(ReservationDetailScreen, { id });
  expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('missing seller details are asked for, and the tap then carries on', async () => {
  const { app, id } = await withStay({ owner: { addressText: '' } });
  await renderScreen(ReservationDetailScreen, { id });
  // The tap stays open until the sheet is answered, so it cannot be awaited.
  await act(
    async () => void fireEvent.press(screen.getByRole('button', { name: 'Issue invoice' })),
  );
  await screen.findByLabelText('Address');
  await type('Address', 'Obala 2, Split');
  await press('Save and issue invoice');
  await screen.findByText('Share PDF');
  expect(app.find('invoices')[0].seller.addressText).toBe('Obala 2, Split');
});

test('the preview uses no number, and takes a name for a guest who cannot be printed', async () => {
  const { app, id, numbers } = await withStay({}, { leadGuest: { lastName: '王伟' } });
  await renderScreen(InvoicePreviewScreen, { reservationId: id });
  expect(screen.getByText('AP-2027-00001')).toBeOnTheScreen();
  expect(screen.getByText(/cannot print 王 伟/)).toBeOnTheScreen();
  expect(numbers()).toEqual([]);

  await type('Company or name', 'Wang Wei');
  await press('Issue invoice');
  await screen.findByText('Share PDF');
  expect(app.find('invoices')[0].buyer.name).toBe('Wang Wei');
});

test('a changed price offers the correction, whose preview shows its number', async () => {
  const { app, id, numbers, issue } = await withStay();
  await issue();
  await app.save('reservations', { id, agreedPrice: 250 });
  await renderScreen(ReservationDetailScreen, { id });
  expect(screen.getByText(/is for €300.00, but the stay now costs €250.00/)).toBeOnTheScreen();
  await press('Correct invoice');
  await screen.findByText('AP-2027-00003');
  await press('Credit and reissue');
  await screen.findByText('Share PDF');
  expect(numbers()).toEqual([
    'AP-2027-00001 300.00',
    'AP-2027-00002 -300.00',
    'AP-2027-00003 250.00',
  ]);
});

test("a channel's cancellation waits for the owner to confirm the credit note", async () => {
  const { app, id, numbers, issue } = await withStay();
  await issue();
  await app.run(changeStatus, id, { status: 'cancelled' }, { by: { kind: 'channel' } });
  await renderScreen(ReservationDetailScreen, { id });
  await press('Issue credit note');
  expect(numbers()).toHaveLength(1);
  await press('Yes, credit it');
  await screen.findByText(/Cancels invoice AP-2027-00001/);
  expect(numbers()).toEqual(['AP-2027-00001 300.00', 'AP-2027-00002 -300.00']);
});

test('the settings show the next number as it is typed', async () => {
  const app = await openApp();
  await renderScreen(InvoiceSettingsScreen);
  await type('Starting number', '41');
  expect(screen.getByText('AP-2027-00041')).toBeOnTheScreen();
  await press('Save');
  await screen.findByText('The screen before');
  expect(app.find('owner')[0].nextInvoiceNo).toBe(41);
});

test('Finance shows the month with what is due, and moves to another', async () => {
  const { app, id, issue } = await withStay();
  await issue();
  await app.save('payments', { reservationId: id, amount: 120 });
  await renderScreen(FinanceScreen);
  for (const text of ['January 2027', '3 of 31 nights', '€120.00', '€180.00 due']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press('Next month');
  expect(screen.getByText('No invoices this month')).toBeOnTheScreen();
});
