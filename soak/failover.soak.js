// Two server processes on a three-member replica set, whose primary is killed again and again while
// hosts book, take payments and issue invoices. Nothing acknowledged may be lost, doubled or skipped.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '#engine';
import { runProgram } from '../server/lifetime.js';
import { newHost, startServer } from '../server/test/support/harness.js';
import { startReplicaSet } from './support/replicaSet.js';

const KILLS = 5;
const HOSTS = 3;
const DEVICES_PER_HOST = 2;
const STAYS_BETWEEN_KILLS = 40;
const MAX_TRIES = 200;
const FIRST_NIGHT = '2030-01-01';

const totals = { stays: 0, retries: 0, refusedRivals: 0, longestWaitMs: 0 };
let loading = true;

/** As a device does: the same request again, through the other server, until one answers it. */
async function insist(clients, path, body) {
  const started = performance.now();
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const answer = await clients[tries % clients.length].request('POST', path, body);
    assert.notEqual(answer.status, 500, `${path} met a server fault instead of an outage`);
    if (answer.status !== 503) {
      totals.longestWaitMs = Math.max(totals.longestWaitMs, performance.now() - started);
      return answer;
    }
    totals.retries += 1;
    await sleep(200);
  }
  assert.fail(`${path} was never answered`);
}

/** A host's devices all try for the same nights, so exactly one must get each. */
async function work(host, clients, acknowledged) {
  const save = async (type, body) => {
    const answer = await insist(clients, `/${type}`, { id: randomUUID(), ...body });
    if (answer.body.error?.code === 'overlap') return null;
    assert.ok(answer.status < 300, JSON.stringify(answer.body));
    acknowledged[type].push(answer.body);
    return answer.body;
  };
  for (let day = 0; loading; day += 2) {
    const nights = [addDays(FIRST_NIGHT, day), addDays(FIRST_NIGHT, day + 2)];
    const stay = await save('reservations', host.stay(...nights));
    if (!stay) {
      totals.refusedRivals += 1;
      continue;
    }
    await save('payments', { reservationId: stay.id, amount: '25.00' });
    await save('invoices', { reservationId: stay.id });
    totals.stays += 1;
  }
}

/** Follows the change feed through the failovers, as a second device would. */
async function follow(client, isDone) {
  const ids = new Set();
  for (let cursor = '', last = false, more = true; more || !last;) {
    last = isDone();
    const { status, body } = await client.request('GET', `/changes?wait=1&since=${cursor}`);
    assert.ok([200, 503].includes(status), JSON.stringify(body));
    for (const { record } of body.changes ?? []) ids.add(record.id);
    ({ cursor = cursor, more = true } = body);
  }
  return ids;
}

const sortedBy = (records, describe) => records.map(describe).sort();

async function check(host, acknowledged, fedIds) {
  const stored = {};
  for (const type of Object.keys(acknowledged)) {
    stored[type] = await host.list(`/${type}`);
    const identify = ({ id, number = '' }) => `${id} ${number}`;
    assert.deepEqual(
      sortedBy(stored[type], identify),
      sortedBy(acknowledged[type], identify),
      type,
    );
    for (const { id } of stored[type]) assert.ok(fedIds.has(id), `The feed skipped one of ${type}`);
  }
  const { reservations, invoices } = stored;
  assert.equal(new Set(reservations.map((stay) => stay.checkIn)).size, reservations.length);
  for (const stay of reservations) assert.equal(stay.paidTotal, '25.00');
  assert.deepEqual(
    sortedBy(invoices, ({ number }) => number.slice(-5)),
    reservations.map((_, index) => String(index + 1).padStart(5, '0')),
  );
  for (const { id } of invoices) {
    assert.equal((await host.get(`/invoices/${id}/pdf`)).toString('latin1', 0, 5), '%PDF-');
  }
}

async function loadAndCheck(servers, host) {
  const acknowledged = { reservations: [], payments: [], invoices: [] };
  const clients = servers.map(host.through);
  let done = false;
  const following = follow(clients[1], () => done);
  const devices = Array.from({ length: DEVICES_PER_HOST }, (_, device) =>
    work(host, device % 2 ? clients.toReversed() : clients, acknowledged),
  );
  await Promise.all(devices);
  done = true;
  await check(host, acknowledged, await following);
}

async function moreStays() {
  const goal = totals.stays + STAYS_BETWEEN_KILLS;
  while (totals.stays < goal) await sleep(50);
}

async function killPrimaries(replicaSet) {
  await moreStays();
  for (let kill = 1; kill <= KILLS; kill += 1) {
    const revive = await replicaSet.killPrimary();
    console.log(`Killed the primary (${kill} of ${KILLS}) after ${totals.stays} stays`);
    await moreStays();
    await revive();
  }
  loading = false;
}

await runProgram(async ({ keep, stop }) => {
  process.exitCode = 1; // An interrupted run has not passed.
  const replicaSet = await keep(startReplicaSet());
  const env = { MONGO_URL: replicaSet.url };
  const servers = await Promise.all([keep(startServer({ env })), keep(startServer({ env }))]);
  const hosts = await Promise.all(Array.from({ length: HOSTS }, () => newHost(servers[0])));

  await Promise.all([
    killPrimaries(replicaSet),
    ...hosts.map((host) => loadAndCheck(servers, host)),
  ]);

  console.log(
    `${totals.stays} stays, each with one payment and one invoice: none lost, doubled or skipped.\n` +
      `${totals.refusedRivals} rival bookings refused, ${totals.retries} requests repeated, ` +
      `longest wait ${(totals.longestWaitMs / 1000).toFixed(1)} s.`,
  );
  process.exitCode = 0;
  await stop();
});
