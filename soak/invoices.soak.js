// Invoices through two servers while they and the database are killed, and across New Year.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { addDays } from '#engine';
import { inIssueOrder } from '#engine/invoices/standing.js';
import { startPrivateDatabase } from '../server/database/index.js';
import { newHost, startServer } from '../server/test/support/harness.js';

const INVOICES = 1000;
const CLIENTS = 8;
const KILL_EVERY = 80;
const RACERS = 60;
const MIDNIGHT_IN_ZAGREB = Date.parse('2026-12-31T23:00:00Z');

const folder = mkdtempSync(path.join(tmpdir(), 'rentals-soak-'));
let database = await startPrivateDatabase(folder);
const launch = () => startServer({ env: { MONGO_URL: database.url }, clock: '2026-06-01T10:00Z' });
const servers = [await launch(), await launch()];
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

async function bookStays(host, count) {
  const stays = [];
  for (const night of upTo(count)) {
    stays.push(await host.book(addDays('2027-02-01', night), addDays('2027-02-01', night + 1)));
  }
  return stays;
}

/** Lets several clients work through a list, each one request at a time. */
function inParallel(items, work) {
  const waiting = [...items];
  const client = async () => {
    while (waiting.length > 0) await work(waiting.shift());
  };
  return Promise.all(upTo(CLIENTS).map(client));
}

async function killAndRestart(turn) {
  const index = turn % 3;
  if (index < servers.length) {
    await servers[index].kill();
    servers[index] = await launch();
  } else {
    process.kill(database.pid, 'SIGKILL');
    await sleep(300);
    database = await startPrivateDatabase(folder);
  }
}

async function issueUnderKills() {
  const host = await newHost(servers[0]);
  const stays = await bookStays(host, INVOICES);
  const acknowledged = [];
  let [retries, kills] = [0, 0];

  // Half of the requests carry no id, so that only the reservation makes their retry a repeat.
  async function issue({ id: reservationId }) {
    const body = { reservationId, id: Math.random() < 0.5 ? randomUUID() : undefined };
    for (;;) {
      const client = host.through(servers[Math.floor(Math.random() * servers.length)]);
      const answer = await client.request('POST', '/invoices', body).catch(() => null);
      if (answer?.status === 200) return acknowledged.push(answer.body);
      assert.ok(!answer || answer.status >= 500, `Refused: ${JSON.stringify(answer?.body)}`);
      retries += 1;
      await sleep(50);
    }
  }

  async function wreak() {
    while (acknowledged.length < INVOICES) {
      if (acknowledged.length >= (kills + 1) * KILL_EVERY) await killAndRestart(kills++);
      else await sleep(5);
    }
  }

  await Promise.all([inParallel(stays, issue), wreak()]);
  const client = host.through(servers[0]);
  const stored = (await client.list('/invoices')).sort(inIssueOrder);
  assert.deepEqual(
    stored.map(({ number }) => number),
    upTo(INVOICES).map((sequence) => `AP-2026-${String(sequence).padStart(5, '0')}`),
  );
  assert.deepEqual(acknowledged.sort(inIssueOrder), stored);
  assert.equal(new Set(stored.map(({ reservationId }) => reservationId)).size, INVOICES);
  assert.equal((await client.get('/owner')).nextInvoiceNo, INVOICES + 1);
  assert.ok(kills >= 3 && retries > 0, 'The kills did not get in the way');
  console.log(`Numbers 1 to ${INVOICES} exactly, through ${kills} kills and ${retries} retries.`);
}

/** The two servers' clocks differ by a second, so for a while they disagree about the year. */
async function raceAcrossNewYear(yearlyRestart) {
  const setClocks = (offsets) =>
    Promise.all(
      servers.map((server, index) =>
        server.setClock(new Date(MIDNIGHT_IN_ZAGREB + offsets[index]).toISOString()),
      ),
    );
  await setClocks([-3_600_000, -3_600_000]);
  const host = await newHost(servers[0], { owner: { yearlyRestart } });
  const stays = await bookStays(host, RACERS);
  let sent = 0;
  await inParallel(stays, async ({ id }) => {
    sent += 1;
    const server = servers[sent % 2];
    if (sent === RACERS / 3) await setClocks([0, -1000]);
    await host.through(server).post('/invoices', { reservationId: id });
  });

  const stored = (await host.list('/invoices')).sort((a, b) => a.revision - b.revision);
  const old = stored.filter(({ year }) => year === 2026).length;
  assert.ok(old > 0 && old < RACERS, 'The race did not cross midnight');
  assert.deepEqual(
    stored.map(({ year, sequence }) => [year, sequence]),
    upTo(RACERS).map((nth) => (nth <= old ? [2026, nth] : [2027, yearlyRestart ? nth - old : nth])),
  );
  console.log(
    `New Year, restart ${yearlyRestart ? 'on' : 'off'}: ${old} + ${RACERS - old}, no gap.`,
  );
}

try {
  await issueUnderKills();
  await raceAcrossNewYear(false);
  await raceAcrossNewYear(true);
} finally {
  await Promise.all(servers.map((server) => server.stop()));
  await database.stop();
  rmSync(folder, { recursive: true, force: true });
}
