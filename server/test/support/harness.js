import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { startPrivateDatabase } from '../../database/index.js';

export { newHost, signedOut } from './host.js';

const ENTRY = fileURLToPath(new URL('../../index.js', import.meta.url));
const CLOCK = new URL('movedClock.js', import.meta.url).href;

/** An empty database: on the MongoDB that `npm test` shares, or else on one of its own. */
export async function emptyDatabase() {
  const shared = process.env.TEST_MONGO_URL;
  const folder = shared ? null : mkdtempSync(path.join(tmpdir(), 'rentals-test-'));
  const own = folder && (await startPrivateDatabase(folder));
  const url = new URL(shared ?? own.url);
  url.pathname = `/test-${randomUUID()}`;
  async function stop() {
    await own?.stop();
    if (folder) rmSync(folder, { recursive: true, force: true });
  }
  return { url: url.href, stop };
}

function untilReady(child, server) {
  return new Promise((resolve, reject) => {
    const listen = (text) => {
      server.output += text;
      const url = /running at (http\S+)/.exec(server.output)?.[1];
      if (url) resolve(url);
    };
    child.stdout.setEncoding('utf8').on('data', listen);
    child.stderr.setEncoding('utf8').on('data', listen);
    child.on('exit', () => reject(new Error(`The server stopped:\n${server.output}`)));
  });
}

/**
 * Runs the real server in its own process, on a free port and an empty database.
 *
 * - `env` overrides settings. With `MONGO_URL` or `DATA_DIR` in it, that data is used instead.
 * - `beside` is a server whose database this one shares.
 * - `clock` is the instant at which its time starts; `setClock` then moves it.
 *
 * The result's `output` is all that it has printed, mail included.
 */
export async function startServer({ env = {}, beside, clock } = {}) {
  const database = beside || env.MONGO_URL || env.DATA_DIR ? null : await emptyDatabase();
  const settings = {
    PORT: '0',
    HOST: '127.0.0.1',
    SYNC_MINUTES: '0',
    // Blank values keep a developer's own .env out of the tests.
    PUBLIC_URL: '',
    SIGNUP: '',
    SMTP_URL: '',
    SENTRY_DSN: '',
    CHANNEL_ALLOW_HOSTS: '',
    SECRET: env.DATA_DIR ? '' : 'a secret for tests only',
    MONGO_URL: database?.url ?? beside?.mongoUrl ?? '',
    ...env,
  };
  const child = spawn(process.execPath, [...(clock ? ['--import', CLOCK] : []), ENTRY], {
    env: { ...process.env, ...settings, TEST_CLOCK: clock ?? '' },
    stdio: ['ignore', 'pipe', 'pipe', ...(clock ? ['ipc'] : [])],
  });
  const exited = once(child, 'exit');
  const server = {
    output: '',
    pid: child.pid,
    mongoUrl: settings.MONGO_URL,
    async setClock(instant) {
      child.send(instant);
      await once(child, 'message');
    },
    /** Ends the process and leaves its database running. */
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
    async stop() {
      await server.kill('SIGTERM');
      await database?.stop();
    },
  };
  server.url = await untilReady(child, server).catch(async (error) => {
    await database?.stop();
    throw error;
  });
  return server;
}
