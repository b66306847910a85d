import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { readOrCreateSecret } from '../secretFile.js';
import {
  freePort,
  isListening,
  launchMongod,
  lockHolder,
  LOOPBACK,
  REPLICA_SET,
  stopMongod,
} from './mongod.js';
import { DATABASE_USER, prepareSingleMember, withAdmin } from './replicaSet.js';

const SETTLE_MS = 5000;
const CLIENT_PREFIX = 'rentals-';
const clientName = `${CLIENT_PREFIX}${process.pid}`;

async function isUsedByAnotherProcess(member) {
  const connections = await withAdmin({ ...member, timeout: 1000 }, (admin) =>
    admin
      .aggregate([
        { $currentOp: { allUsers: true, idleConnections: true } },
        { $match: { appName: { $regex: `^${CLIENT_PREFIX}`, $ne: clientName } } },
      ])
      .toArray(),
  ).catch(() => []); // After Ctrl-C it is already on its way down.
  return connections.length > 0;
}

/** The process that serves a folder, if any. One that is starting or stopping gets time to finish. */
async function runningDatabase(folder, port) {
  const deadline = Date.now() + SETTLE_MS;
  while (lockHolder(folder) && Date.now() < deadline) {
    if (await isListening(port)) return lockHolder(folder);
    await sleep(100);
  }
  return null;
}

/**
 * Starts the database kept under `dataDir`, or adopts it if it runs already: it outlives a killed
 * server, and a backup shares it with a running one. The last process to call `stop` stops it.
 */
export async function startPrivateDatabase(dataDir) {
  const folder = path.join(dataDir, 'database');
  const keyFile = `${folder}.key`;
  const portFile = `${folder}.port`;
  const password = readOrCreateSecret(keyFile);
  // MongoDB refuses a key that others can read, as it may be after the folder was copied.
  fs.chmodSync(keyFile, 0o600);

  let port = fs.existsSync(portFile) ? Number(fs.readFileSync(portFile, 'utf8')) : 0;
  let pid = await runningDatabase(folder, port);
  if (!pid) {
    port = await freePort(port);
    fs.writeFileSync(portFile, String(port));
    ({ pid } = await launchMongod({ folder, port, keyFile }));
  }

  const member = { host: `${LOOPBACK}:${port}`, password };
  const isRunning = () => isListening(port);
  const isShared = () => isUsedByAnotherProcess(member);
  const stop = async () => {
    if (!(await isShared())) await stopMongod(folder, pid);
  };
  await prepareSingleMember(member).catch(async (error) => {
    await stop();
    throw error;
  });

  // Addressed as a set, a database that is starting again makes requests wait rather than fail.
  const options = `authSource=admin&replicaSet=${REPLICA_SET}&appName=${clientName}`;
  const url = `mongodb://${DATABASE_USER}:${password}@${member.host}/rentals?${options}`;
  return { url, pid, stop, isRunning, isShared };
}
