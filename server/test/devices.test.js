import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import mongoose from 'mongoose';

import { addDays } from '#engine';
import { newDevice } from '../../mobile/test/support/plainDevice.js';
import { simulate } from './devices/simulation.js';
import { newHost, signedOut, startServer } from './support/harness.js';

let server;
let twin;
before(async () => {
  server = await startServer();
  twin = await startServer({ beside: server });
});
after(async () => {
  await twin.stop();
  await server.stop();
});

async function deviceOf(t, host, address = server.url) {
  const device = await newDevice(host, { address });
  t.after(device.stop);
  return device;
}

test('three devices that go offline, restart and lose replies end up equal', async () => {
  const counts = await simulate([server, twin], { seed: 1, steps: 200 });
  assert.ok(counts.entered > 100 && counts.editsThatMet > 0, JSON.stringify(counts));
});

test('a save reaches a waiting device through another server process', async (t) => {
  const host = await newHost(server);
  const [first, second] = [await deviceOf(t, host), await deviceOf(t, host, twin.url)];
  const { id } = await first.actions.save('reservations', host.stay('2031-05-01', '2031-05-03'));
  await second.until(({ tables }) => tables.get('reservations', id));
  const rival = second.actions.save('reservations', host.stay('2031-05-02', '2031-05-04'));
  await assert.rejects(rival, { code: 'overlap' });
});

test(
  'a stay that overlaps on arrival is flagged, and the owner gets one mail',
  { timeout: 60_000 },
  async (t) => {
    const host = await newHost(server);
    const device = await deviceOf(t, host);
    await device.setLine('down');
    const leadGuest = { lastName: 'Promised' };
    const { id } = await device.actions.save(
      'reservations',
      host.stay('2031-05-01', '2031-05-03', { leadGuest }),
    );
    await host.book('2031-05-02', '2031-05-04');
    await device.setLine('lossy');
    await device.setLine('up');
    assert.equal(device.get('reservations', id).conflict, true);
    while (!server.output.includes('Promised')) await pause(20, null, { signal: t.signal });
    assert.equal(server.output.match(/Promised/g).length, 1);
  },
);

test('a queue longer than one replay arrives whole and in order', async (t) => {
  const host = await newHost(server);
  const device = await deviceOf(t, host);
  await device.setLine('down');
  for (let n = 0; n < 170; n += 1) {
    const stay = host.stay(addDays('2031-01-01', n), addDays('2031-01-01', n + 1));
    const { id } = await device.actions.save('reservations', stay);
    await device.actions.save('payments', { reservationId: id, amount: 30 });
    await device.actions.changeStatus(id, { status: 'checkedIn', skipDocument: true });
  }
  await device.setLine('up');
  await device.until(({ unsent }) => unsent === 0);
  const stays = (await host.list('/reservations')).map(
    (stay) => `${stay.status} ${stay.paidTotal}`,
  );
  assert.deepEqual(stays, Array(170).fill('checkedIn 30.00'));
});

test('after the server is restored, its records replace the copy and the queue still arrives', async (t) => {
  const host = await newHost(server);
  const block = { unitId: host.unit.id, checkIn: '2031-06-01', checkOut: '2031-06-02' };
  const { id } = await host.post('/blocks', block);
  const device = await deviceOf(t, host);
  await device.setLine('down');
  await device.actions.save('reservations', host.stay('2031-05-01', '2031-05-03'));
  const database = await mongoose.createConnection(server.mongoUrl).asPromise();
  await database.collection('records').deleteOne({ _id: id });
  await database
    .collection('accounts')
    .updateOne({ _id: host.owner.id }, { $set: { epoch: 'restored' } });
  await database.close();

  await device.setLine('up');
  await device.setLine('down');
  await device.restart();
  assert.deepEqual(device.all('blocks'), []);
  assert.deepEqual(device.all('reservations'), await host.list('/reservations'));
  assert.equal(device.all('reservations').length, 1);
});

test('a sign-in that is ended from Settings wipes the device', async (t) => {
  const host = await newHost(server);
  const { email, password } = host;
  const device = await deviceOf(
    t,
    await signedOut(server).post('/auth/login', { email, password }),
  );
  const { items } = await host.get('/auth/sessions');
  await host.remove(`/auth/sessions/${items.find((each) => !each.current).id}`);
  await device.setLine('up');
  await device.until(({ status }) => status === 'signedOut');
  await device.stop();
  assert.deepEqual([...device.storage.entries, ...device.secrets.entries], []);
});
