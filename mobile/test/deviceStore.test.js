import { addDays } from '@rentals/engine';

import { readServerAddress } from '../src/api/typedAddress.js';
import formatOne from './fixtures/deviceFormat1.json';
import { createFakeApi } from './support/fakeApi.js';
import { newFakeHost } from './support/fakeHost.js';
import { memorySecrets, memoryStorage } from './support/memoryStorage.js';
import { newDevice } from './support/plainDevice.js';

const started = [];
afterEach(() => Promise.all(started.splice(0).map((device) => device.stop())));

const day = (offset) => addDays(new Date().toISOString().slice(0, 10), offset);

async function start(api, host, options) {
  started.push(await newDevice(host, { adapter: api.adapter, ...options }));
  return started.at(-1);
}

async function setUp() {
  const api = createFakeApi({ pageSize: 50 });
  const host = await newFakeHost(api);
  const stay = await host.book(day(3), day(6));
  const device = await start(api, host);
  const pay = (amount) => device.actions.save('payments', { reservationId: stay.id, amount });
  const keyWith = (part) => [...device.storage.entries.keys()].find((key) => key.includes(part));
  return {
    api,
    host,
    stay,
    device,
    pay,
    keyWith,
    paid: () => host.get('reservations', stay.id).paidTotal,
  };
}

test('a payment whose reply is lost is kept, sent again and counted once', async () => {
  const { stay, device, pay, paid } = await setUp();
  device.line = 'lossy';
  await pay(50);
  expect([device.state.unsent, paid()]).toEqual([1, '50.00']);
  await device.restart();
  await device.setLine('up');
  expect([device.state.unsent, paid(), device.get('reservations', stay.id).paidTotal]).toEqual([
    0,
    '50.00',
    '50.00',
  ]);
});

test('after a time-out a stay is queued, and what needs the server is refused', async () => {
  const { api, host, device } = await setUp();
  api.set({ timeOut: true });
  await device.actions.save('reservations', host.stay(day(20), day(22)));
  expect(device.state).toMatchObject({ online: false, unsent: 1 });
  await expect(device.actions.save('extras', { name: 'Bike', price: 5 })).rejects.toMatchObject({
    code: 'needsConnection',
  });
  await expect(
    device.actions.save('reservations', host.stay(day(21), day(23))),
  ).rejects.toMatchObject({ code: 'overlap' });
});

test('a pull that lands on an unsent edit leaves it showing', async () => {
  const { api, host, stay } = await setUp();
  let release;
  let hold = null;
  const device = await start(api, host, {
    adapter: async (config) => {
      if (config.method === 'post') throw new Error('Nothing goes up.');
      await hold;
      return api.adapter(config);
    },
  });
  await device.setLine('down');
  hold = new Promise((resolve) => (release = resolve));
  const pulling = device.setLine('up');
  await device.actions.save('reservations', { id: stay.id, notes: 'Mine' });
  await host.save('reservations', { id: stay.id, notes: 'Theirs', adults: 3 });
  release();
  await pulling;
  expect(device.get('reservations', stay.id)).toMatchObject({ notes: 'Mine', adults: 3 });
});

test("an expired sign-in keeps the queue for its owner, through someone else's visit", async () => {
  const { api, host, device, pay, paid } = await setUp();
  api.set({ unauthorized: 'signInRequired' });
  await pay(50);
  await device.until(({ status }) => status === 'signedOut');
  api.set({ unauthorized: false });

  await device.actions.startSession(await newFakeHost(api, { email: 'other@example.com' }));
  await device.setLine('up');
  expect([device.state.unsent, device.all('reservations'), paid()]).toEqual([0, [], '0.00']);
  await device.actions.signOut();
  await device.actions.startSession(host);
  await device.setLine('up');
  expect(paid()).toBe('50.00');
});

test('no document is readable in storage, and nothing is left after sign-out', async () => {
  const { stay, device } = await setUp();
  const guest = { reservationId: stay.id, lastName: 'Rossi', birthDate: '1984-08-12' };
  await device.actions.save('guests', { ...guest, docNumber: 'SENT0T47' });
  await device.setLine('down');
  await device.actions.save('guests', { ...guest, docNumber: 'QUEUED47' });
  expect(JSON.stringify([...device.storage.entries])).not.toMatch(/SENT0T47|QUEUED47|1984-08-12/);
  await device.restart();
  await device.until(({ complete }) => complete);
  expect(
    device
      .all('guests')
      .map((each) => each.docNumber)
      .sort(),
  ).toEqual(['', 'QUEUED47', 'SENT0T47']);
  await device.actions.signOut();
  expect([...device.storage.entries, ...device.secrets.entries]).toEqual([]);
});

test('a full disk is reported, refuses what it cannot keep, and spares the queue', async () => {
  const { device, pay, paid } = await setUp();
  await device.setLine('down');
  await pay(10);
  device.storage.isFull = true;
  await expect(pay(20)).rejects.toMatchObject({ code: 'storageFull' });
  await device.restart();
  await device.setLine('up');
  await pay(5);
  await device.until(({ storageTrouble }) => storageTrouble === 'full');
  device.storage.isFull = false;
  await device.setLine('up');
  await device.until(({ storageTrouble }) => !storageTrouble);
  expect(paid()).toBe('15.00');
});

test.each(['pages/reservations', 'pages/owner', 'position'])(
  'a damaged %s key is reported and fetched again, and the queue is sent',
  async (part) => {
    const { host, stay, device, pay, paid, keyWith } = await setUp();
    await device.setLine('down');
    await pay(10);
    device.storage.entries.set(keyWith(part), '{"records":[{"id');
    await device.restart();
    expect(device.state).toMatchObject({ storageTrouble: 'damaged', unsent: 1 });
    await device.setLine('up');
    await device.setLine('down');
    await device.restart();
    expect([paid(), device.state.storageTrouble]).toEqual(['10.00', null]);
    expect(device.get('reservations', stay.id)).toEqual(host.get('reservations', stay.id));
  },
);

test('a damaged change is shown as refused, and the others are sent', async () => {
  const { device, pay, paid, keyWith } = await setUp();
  await device.setLine('down');
  await pay(10);
  await pay(20);
  device.storage.entries.set(keyWith('queue/'), 'ff');
  await device.restart();
  await device.setLine('up');
  expect([paid(), device.state.refused]).toMatchObject([
    '20.00',
    [{ problems: [{ code: 'changeDamaged' }] }],
  ]);
});

test('keys stay small, and a start shows the present before it reads the past', async () => {
  const { host, stay, device, pay } = await setUp();
  const units = [];
  while (units.length < 90) units.push(await host.addUnit());
  const past = [];
  for (const { id: unitId } of units) {
    past.push(await host.book(day(-400), day(-398), { unitId, notes: 'ž'.repeat(5000) }));
  }
  await device.setLine('up');
  await device.setLine('down');
  expect(Math.max(...device.storage.written.map(({ size }) => size))).toBeLessThanOrEqual(300_000);

  await host.save('reservations', { id: past[0].id, notes: 'Changed meanwhile' });
  device.line = 'up';
  await device.restart();
  expect(device.get('reservations', stay.id)).not.toBeNull();
  expect(device.get('reservations', past[1].id)).toBeNull();
  await device.actions.refresh();
  await device.until(({ complete }) => complete);
  await device.setLine('up');
  await device.setLine('down');
  await device.restart();
  await device.until(({ complete }) => complete);
  expect(device.all('reservations')).toHaveLength(91);
  expect(device.get('reservations', past[0].id).notes).toBe('Changed meanwhile');

  device.storage.written.length = 0;
  await pay(10);
  expect(device.storage.written).toEqual([
    { key: expect.stringContaining('queue/'), size: expect.any(Number) },
  ]);
});

test('two tabs on one storage lose neither records nor changes', async () => {
  const { api, host, stay, device, pay, paid } = await setUp();
  const tab = await start(api, null, { storage: device.storage, secrets: device.secrets });
  await device.actions.save('reservations', host.stay(day(7), day(8)));
  await tab.actions.save('reservations', host.stay(day(8), day(9)));
  await Promise.all([device.setLine('down'), tab.setLine('down')]);
  await pay(10);
  await tab.actions.save('payments', { reservationId: stay.id, amount: 20 });
  await tab.restart();
  expect([tab.all('reservations').length, tab.state.unsent]).toEqual([3, 2]);
  await Promise.all([device.setLine('up'), tab.setLine('up')]);
  expect(paid()).toBe('30.00');
});

test('storage in format 1 opens with its documents and its queue', async () => {
  const [storage, secrets] = [memoryStorage(), memorySecrets()];
  await storage.write(Object.entries(formatOne.storage));
  for (const entry of Object.entries(formatOne.secrets)) await secrets.set(...entry);
  const device = await start(createFakeApi(), null, { storage, secrets, line: 'down' });
  await device.until(({ complete }) => complete);
  expect(device.state).toMatchObject({ synced: true, unsent: 2, storageTrouble: null });
  expect(device.all('guests').map((guest) => guest.docNumber)).toContain('C01X00T47');
  const stays = device.all('reservations').map((each) => [each.leadGuest.lastName, each.paidTotal]);
  expect(Object.fromEntries(stays)).toEqual({ Đurđević: '120.00', Rossi: '0.00' });
});

test("a channel's message on the fake cancels X1, and an offline note does not bring it back", async () => {
  const { api, host, device } = await setUp();
  const login = {
    url: 'https://channel.test/',
    username: 'host',
    password: 'secret',
    hotelCode: 'H1',
  };
  const channel = await device.actions.save('channels', {
    ...login,
    protocol: 'alpinebits',
    name: 'Sunny',
    unitCodes: { A: host.unit.id },
  });
  const sync = { method: 'POST', url: `/channels/${channel.id}/sync` };
  api.channelSays(channel.id, {
    ref: 'X1',
    rooms: [{ code: 'A', checkIn: day(30), checkOut: day(33) }],
  });
  await device.actions.callServer(sync);
  const { id } = device.all('reservations').find((stay) => stay.externalRef === 'X1');
  await device.setLine('down');
  await device.actions.save('reservations', { id, notes: 'Cot' });
  api.channelSays(channel.id, { ref: 'X1', status: 'cancelled' });
  await (await start(api, host)).actions.callServer(sync);
  await device.setLine('up');
  expect(device.get('reservations', id)).toMatchObject({ status: 'cancelled', notes: 'Cot' });
});

test.each([
  ['Rentals.Example.com/', 'https://rentals.example.com'],
  [' 192.168.1.20:4000 ', 'http://192.168.1.20:4000'],
  ['10.example.com', 'https://10.example.com'],
  ['HTTP://example.com/rentals/api/', 'http://example.com/rentals'],
])('the server address %p is read as %p', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});
