import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { lockHolder } from '../database/mongod.js';
import { rentals, runScript, scratchFolder } from './support/command.js';
import { newHost, startServer } from './support/harness.js';

const start = (env) =>
  runScript('server/index.js', [], { env: { PORT: '0', DATA_DIR: scratchFolder(), ...env } });

async function assertRefused(running, message) {
  const { code, output } = await running;
  assert.equal(code, 1);
  assert.match(output, message);
  assert.doesNotMatch(output, /\n\s+at /, 'A stack trace helps no host');
}

test('a server with a private database', async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  const databasePid = () => lockHolder(path.join(env.DATA_DIR, 'database'));
  let server = await startServer({ env });
  t.after(() => server.stop());
  const host = await newHost(server);
  const stay = await host.book('2030-05-01', '2030-05-04');
  const readBack = () => host.through(server).get(`/reservations/${stay.id}`);

  await t.test('is left alone by a second start, which names the busy port', async () => {
    const PORT = new URL(server.url).port;
    await assertRefused(start({ ...env, PORT }), new RegExp(`Port ${PORT} is in use`));
    assert.deepEqual(await readBack(), stay);
  });

  await t.test('adopts its database and keeps its sign-ins after a kill', async () => {
    const survivor = databasePid();
    await server.kill();
    server = await startServer({ env });
    assert.equal(databasePid(), survivor);
    assert.deepEqual(await readBack(), stay);
  });

  await t.test('starts its database again when that is killed', async () => {
    process.kill(databasePid(), 'SIGKILL');
    while (!server.output.includes('Starting it again')) await sleep(50);
    assert.deepEqual(await readBack(), stay);
  });

  await t.test('stops on Ctrl-C with its database, though a device is waiting', async () => {
    const client = host.through(server);
    const { cursor } = await client.get('/changes');
    const waiting = assert.rejects(client.get(`/changes?since=${cursor}&wait=25`), /fetch failed/);
    await readBack();
    await server.kill('SIGINT');
    await waiting;
    assert.equal(databasePid(), null);
  });
});

test('a missing database program gets a message that says what to do', () =>
  assertRefused(start({ MONGOD: '/nowhere/mongod' }), /\/nowhere\/mongod cannot be run.*MONGOD/));

test('every wrong setting is named', () =>
  assertRefused(
    start({ PORT: 'eighty', PUBLIC_URL: 'rentals.example.com', SIGNUP: 'closed' }),
    /PORT must be a whole number.*\n.*PUBLIC_URL must be an address.*\n.*SIGNUP must be one of/,
  ));

test('an unknown command or option shows the usage', async () => {
  await assertRefused(rentals(['backup']), /rentals backup FILE/);
  await assertRefused(rentals(['--port', '1']), /Unknown option '--port'[^]*Usage/);
});
