import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '../setupError.js';
import { locateMongod } from './binary.js';

export const LOOPBACK = '127.0.0.1';
export const REPLICA_SET = 'rentals';

const STOP_WAIT_MS = 30_000;
const FIXED_OPTIONS = [
  ['--bind_ip', LOOPBACK],
  ['--replSet', REPLICA_SET],
  ['--wiredTigerCacheSizeGB', '0.256'],
  ['--oplogSize', '256'],
  // The log of slow operations would quote guests' documents.
  ['--slowOpSampleRate', '0', '--quiet'],
  // A killed server's open transaction blocks its owner until this runs out.
  ['--setParameter', 'transactionLifetimeLimitSeconds=5'],
  ['--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0'],
  ['--setParameter', 'diagnosticDataCollectionEnabled=false'],
  process.platform === 'win32' ? [] : ['--nounixsocket'],
].flat();

const EXIT_CAUSES = {
  48: 'Its port was taken while it started. Start again.',
  62:
    'This data was written by another version of MongoDB, most likely a newer one. ' +
    'Set MONGOD to the mongod program of that version.',
  SIGILL: 'This processor is too old for it. Set MONGO_URL to a replica set on another machine.',
};

/** The preferred port if it is free, otherwise any free one. */
export async function freePort(preferred = 0) {
  const probe = net.createServer().listen(preferred, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (preferred === 0) throw error;
    return freePort();
  }
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export async function isListening(port) {
  const socket = net.connect(port, LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts a replica-set member on loopback and resolves with its process once it listens. */
export async function launchMongod({ folder, port, keyFile }) {
  const program = await locateMongod();
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const logFile = `${folder}.log`;
  const log = fs.openSync(logFile, 'w', 0o600);
  const options = ['--dbpath', folder, '--port', String(port), '--keyFile', keyFile];
  const child = spawn(program, [...options, ...FIXED_OPTIONS], { stdio: ['ignore', log, log] });
  fs.closeSync(log);
  await once(child, 'spawn').catch((error) => {
    throw new SetupError(
      `The database program ${program} cannot be run (${error.code}). ` +
        'Set MONGOD to the path of mongod, or leave it unset to have one fetched.',
    );
  });
  child.unref();
  while (!(await isListening(port))) {
    const ending = child.exitCode ?? child.signalCode;
    if (ending !== null) {
      const cause = EXIT_CAUSES[ending] ?? `The end of ${logFile} says why.`;
      throw new SetupError(`The database did not start (${ending}). ${cause}`);
    }
    await sleep(50);
  }
  return child;
}

/** The id of the process that holds a database folder. A clean stop empties MongoDB's lock file. */
export function lockHolder(folder) {
  const lockFile = path.join(folder, 'mongod.lock');
  const pid = fs.existsSync(lockFile) ? Number(fs.readFileSync(lockFile, 'utf8')) : 0;
  return pid > 0 && isAlive(pid) ? pid : null;
}

function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

export async function stopMongod(folder, pid) {
  if (lockHolder(folder) === pid) process.kill(pid, 'SIGTERM');
  const deadline = Date.now() + STOP_WAIT_MS;
  while (lockHolder(folder) === pid && Date.now() < deadline) await sleep(25);
}
