import { act, renderHook } from '@testing-library/react-native';

import { openApp } from './support/openApp.js';
import {
  actions,
  useConnection,
  useOccupants,
  useOpenReservations,
  useRecordsOf,
  useToday,
  useUnsent,
} from '../src/store/index.js';

const datesOf = (stays) => stays.map((stay) => stay.checkIn).sort();

test('occupants are those who arrive, stay or depart on the days asked for', async () => {
  const app = await openApp();
  const { result } = renderHook(() => useOccupants({ from: '2027-02-01', to: '2027-02-03' }));
  await app.book('2027-01-20', '2027-01-31');
  await app.book('2027-01-31', '2027-02-01');
  await app.book('2027-02-03', '2027-04-02');
  await app.book('2027-04-02', '2027-04-05');
  expect(datesOf(result.current.reservations)).toEqual(['2027-01-31', '2027-02-03']);
});

test('a stay of long ago is open only while it is unsettled', async () => {
  const app = await openApp();
  await app.book('2026-03-01', '2026-03-03');
  await app.book('2026-11-06', '2026-11-08');
  const { id } = await app.book('2026-04-01', '2026-04-03');
  await act(() => actions.changeStatus(id, { status: 'checkedIn', skipDocument: true }));
  const { result } = renderHook(useOpenReservations);
  expect(datesOf(result.current)).toEqual(['2026-04-01', '2026-11-06']);
});

test("today is the property's date", async () => {
  const app = await openApp({ now: '2027-01-06T23:30:00Z' });
  const { id } = await app.save('properties', { name: 'Cabin', timezone: 'America/Denver' });
  const { result } = renderHook(() => [useToday(), useToday(id)]);
  expect(result.current).toEqual(['2027-01-07', '2027-01-06']);
});

test('an offline payment shows at once and marks its stay as unsent until it has gone', async () => {
  const app = await openApp();
  const { id } = await app.book('2027-01-10', '2027-01-13');
  const { result } = renderHook(() => ({
    ...useConnection(),
    payments: useRecordsOf('payments', id),
    isUnsent: useUnsent(id),
  }));
  await app.set({ offline: true });
  await act(() => actions.save('payments', { reservationId: id, amount: '80,50' }));
  const payments = [{ amount: '80.50' }];
  expect(result.current).toMatchObject({ online: false, unsent: 1, isUnsent: true, payments });

  await app.set({ offline: false });
  expect(result.current).toMatchObject({ online: true, unsent: 0, isUnsent: false, payments });
  expect(app.get('reservations', id).paidTotal).toBe('80.50');
});
