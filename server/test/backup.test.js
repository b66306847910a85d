import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { mongo } from 'mongoose';
import { addDays } from '#engine';
import { readEntries, writeArchive } from '../backup/archive.js';
import { rentals, scratchFolder } from './support/command.js';
import { emptyDatabase, newHost, signedOut, startServer } from './support/harness.js';

const clock = '2030-04-01T10:00:00Z';
const folder = scratchFolder();
const file = path.join(folder, 'rentals.backup');
const source = { DATA_DIR: scratchFolder() };
let server, host, invoice, cursor;

async function invoiceAStay(client, checkIn) {
  const stay = await client.post('/reservations', host.stay(checkIn, addDays(checkIn, 2)));
  return client.post('/invoices', { reservationId: stay.id });
}

async function succeed(running) {
  const { code, output } = await running;
  assert.equal(code, 0, output);
  return output;
}

async function emptyPlace(t) {
  const database = await emptyDatabase();
  t.after(database.stop);
  return { MONGO_URL: database.url, DATA_DIR: scratchFolder() };
}

async function withServer(env, work) {
  const restored = await startServer({ env, clock });
  await work(host.through(restored), restored).finally(restored.stop);
}

async function entriesOf(backup) {
  const entries = [];
  for await (const entry of readEntries(backup)) entries.push(entry);
  return entries;
}

before(async () => {
  server = await startServer({ env: source, clock });
  host = await newHost(server);
  invoice = await invoiceAStay(host, '2030-05-01');
  await succeed(rentals(['backup', file], { env: source }));
  await invoiceAStay(host, '2030-05-10');
  ({ cursor } = await host.get('/changes'));
});
after(() => server.stop());

test('a restore brings back the records, the PDFs and the sign-ins', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const typed = '2\nAP-2029-00001\n ap-2030-00002 \n';
  const output = await succeed(rentals(['restore', file], { env, typed }));
  assert.match(
    output,
    /last invoice is AP-2030-00001[^]*not a whole invoice[^]*already goes beyond/,
  );

  await withServer(env, async (client, restored) => {
    assert.deepEqual(await client.list('/invoices'), [invoice]);
    const pdf = `/invoices/${invoice.id}/pdf`;
    assert.deepEqual(await client.get(pdf), await host.get(pdf));
    await signedOut(restored).post('/auth/login', { email: host.email, password: host.password });

    const feed = await client.get(`/changes?since=${cursor}`);
    assert.equal(feed.reset, true);
    assert.ok(feed.changes.some(({ record }) => record.id === invoice.id));
    assert.equal((await invoiceAStay(client, '2030-06-01')).number, 'AP-2030-00003');
  });
});

test('without the last number a restore stays unfinished, and can be run again', async (t) => {
  const env = await emptyPlace(t);
  const unanswered = await rentals(['restore', file], { env });
  assert.equal(unanswered.code, 1);
  assert.match(unanswered.output, /cannot finish without that number/);
  await assert.rejects(startServer({ env }), /restore into this database did not finish/);

  await succeed(rentals(['restore', file, '--last-invoice', `${host.email}=unchanged`], { env }));
  const client = new mongo.MongoClient(env.MONGO_URL);
  for (const { collection, document } of await entriesOf(file)) {
    const stored = await client.db().collection(collection).findOne({ _id: document._id });
    assert.deepEqual({ ...stored, epoch: null }, { ...document, epoch: null });
  }
  await client.close();

  const again = await rentals(['restore', file, '--last-invoice', 'unchanged'], { env });
  assert.equal(again.code, 1);
  assert.match(again.output, /already holds data/);
});

test('a backup taken during saves shows one instant', async () => {
  const busyFile = path.join(folder, 'busy.backup');
  let saving = true;
  const saves = (async () => {
    while (saving)
      await host.post('/payments', { reservationId: invoice.reservationId, amount: 1 });
  })();
  await succeed(rentals(['backup', busyFile], { env: source })).finally(() => (saving = false));
  await saves;

  const documents = (await entriesOf(busyFile)).map((entry) => entry.document);
  const payments = documents.filter((each) => each.recordType === 'payments');
  const withId = (id) => documents.find((each) => each._id === id);
  assert.equal(withId(invoice.reservationId).paidTotal, `${payments.length}.00`);
  const account = documents.find((each) => each.passwordHash);
  assert.equal(account.revision, Math.max(...payments.map((each) => each.revision)));
});

test('a file that cannot be restored is refused before anything is written', async () => {
  const bytes = fs.readFileSync(file);
  const variant = (name, content) => {
    fs.writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  };
  const newer = path.join(folder, 'newer');
  await writeArchive(newer, { formatVersion: 99 }, []);

  const cases = [
    [variant('cut', bytes.subarray(0, -100)), /is damaged/],
    [variant('text', 'name,nights\n'), /not a backup/],
    [path.join(folder, 'missing'), /cannot be read \(ENOENT\)/],
    [newer, /in format 99/],
  ];
  const env = { DATA_DIR: scratchFolder() };
  for (const [backup, message] of cases) {
    const { code, output } = await rentals(['restore', backup], { env });
    assert.equal(code, 1);
    assert.match(output, message);
  }
  assert.deepEqual(fs.readdirSync(env.DATA_DIR), []);
});
