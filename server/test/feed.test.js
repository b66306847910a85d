import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { addDays } from '#engine';
import { newHost, startServer } from './support/harness.js';

let server;
let second;
before(async () => {
  server = await startServer();
  second = await startServer({ beside: server });
});
after(async () => {
  await second.stop();
  await server.stop();
});

const typesIn = ({ changes }) => changes.map(({ type }) => type).sort();

test('the feed gives each change once, deletions as tombstones, and nothing private', async () => {
  const host = await newHost(server);
  const first = await host.get('/changes');
  assert.deepEqual(
    [typesIn(first), first.more, first.total],
    [['owner', 'properties', 'units'], false, 3],
  );

  await host.book('2027-06-01', '2027-06-03');
  const extra = await host.post('/extras', { name: 'Parking', price: 5 });
  await host.remove(`/extras/${extra.id}`);
  const next = await host.get(`/changes?since=${first.cursor}`);
  assert.deepEqual(typesIn(next), ['extras', 'guests', 'reservations']);
  assert.deepEqual([next.changes[2].record.id, next.changes[2].record.deleted], [extra.id, true]);
  assert.deepEqual((await host.get(`/changes?since=${next.cursor}`)).changes, []);
});

test('a waiting request sleeps through a refused write and wakes for one in another process', async () => {
  const host = await newHost(server);
  const stay = await host.book('2027-06-01', '2027-06-03');
  const { cursor } = await host.get('/changes');
  const waiting = host.get(`/changes?since=${cursor}&wait=60`);
  await host.request('POST', '/reservations', host.stay('2027-06-01', '2027-06-03'));
  await host.post('/reservations', { id: stay.id });
  await host.through(second).post('/extras', { name: 'Parking', price: 5 });
  assert.deepEqual(typesIn(await waiting), ['extras']);
});

test('a wait without news ends with the same cursor', async () => {
  const host = await newHost(server);
  const { cursor } = await host.get('/changes');
  assert.deepEqual(await host.get(`/changes?since=${cursor}&wait=1`), {
    changes: [],
    cursor,
    more: false,
  });
});

test('a page may end inside one revision, and a record changed meanwhile comes again', async () => {
  const host = await newHost(server);
  const book = (day) => host.book(addDays('2027-01-01', day), addDays('2027-01-01', day + 1));
  const stays = await Promise.all(Array.from({ length: 500 }, (_, day) => book(day)));
  const first = await host.get('/changes');
  assert.deepEqual([first.more, first.total], [true, 1003]);
  await host.post('/reservations', { id: stays[0].id, notes: 'Changed' });
  const rest = await host.get(`/changes?since=${first.cursor}`);

  const latest = new Map(
    [...first.changes, ...rest.changes].map(({ record }) => [record.id, record]),
  );
  assert.deepEqual(
    [latest.size, latest.get(stays[0].id).notes, rest.more],
    [1003, 'Changed', false],
  );
});
