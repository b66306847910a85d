import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { mongo } from 'mongoose';
import { startPrivateDatabase } from '../database/index.js';
import { migrate } from '../migrations/index.js';

const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-test-'));
let database;

async function withClient(work, url = database.url) {
  const client = new mongo.MongoClient(url);
  return work(client).finally(() => client.close());
}
const notes = (client) => client.db().collection('notes');

before(async () => (database = await startPrivateDatabase(dataDir)));
after(async () => {
  await database.stop();
  fs.rmSync(dataDir, { recursive: true, maxRetries: 5 });
});

test('the private database asks for its password', async () => {
  const anonymous = `mongodb://${new URL(database.url).host}/rentals?directConnection=true`;
  const reading = withClient((client) => notes(client).findOne(), anonymous);
  await assert.rejects(reading, /requires authentication/);
});

test('a running database is adopted', async () => {
  const adopted = await startPrivateDatabase(dataDir);
  assert.deepEqual([adopted.pid, adopted.url], [database.pid, database.url]);
});

test('the database stays up while another process uses it', async () => {
  const otherServer = database.url.replace(/appName=.*/, 'appName=rentals-0');
  await withClient(async (client) => {
    await client.connect();
    await database.stop();
  }, otherServer);
  assert.equal(await database.isRunning(), true);
});

test('data survives a kill, even when another program then takes the port', async (t) => {
  await withClient((client) =>
    notes(client).insertOne({ _id: 'kept' }, { writeConcern: { w: 'majority' } }),
  );
  process.kill(database.pid, 'SIGKILL');
  while (await database.isRunning()) await sleep(20);
  const squatter = net.createServer().listen(new URL(database.url).port, '127.0.0.1');
  await once(squatter, 'listening');
  t.after(() => squatter.close());
  squatter.on('connection', (socket) => socket.destroy());

  database = await startPrivateDatabase(dataDir);
  await withClient(async (client) => {
    await notes(client).insertOne({ _id: 'new' });
    assert.deepEqual(await notes(client).distinct('_id'), ['kept', 'new']);
  });
});

test('processes that start together run each migration once, in order', async () => {
  const ran = [];
  const step = (name) => ({ name, up: () => sleep(20).then(() => ran.push(name)) });
  await withClient(async (client) => {
    const db = client.db('together');
    await migrate(db, [step('001')]);
    const later = [step('001'), step('002'), step('003')];
    await Promise.all([migrate(db, later), migrate(db, later), migrate(db, later)]);
  });
  assert.deepEqual(ran, ['001', '002', '003']);
});

test('data in a newer format is refused', async () => {
  const steps = ['001', '002'].map((name) => ({ name, up: async () => {} }));
  await withClient(async (client) => {
    await migrate(client.db('newer'), steps);
    await assert.rejects(migrate(client.db('newer'), steps.slice(0, 1)), /in format 2/);
  });
});
