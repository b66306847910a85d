import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort, launchMongod, LOOPBACK, REPLICA_SET } from '../../server/database/mongod.js';
import { DATABASE_USER, foundReplicaSet, withAdmin } from '../../server/database/replicaSet.js';
import { readOrCreateSecret } from '../../server/secretFile.js';

// MongoDB waits ten seconds before an election. Less makes room for more kills in a run.
const QUICK_ELECTIONS = { electionTimeoutMillis: 3000, heartbeatIntervalMillis: 500 };

async function kill(member) {
  const { child } = member;
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.ref();
  child.kill('SIGKILL');
  await once(child, 'exit');
}

/** Three members on loopback, in a temporary folder. */
export async function startReplicaSet() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-replicas-'));
  const keyFile = path.join(root, 'key');
  const password = readOrCreateSecret(keyFile);
  const launch = async (member) => (member.child = await launchMongod({ ...member, keyFile }));

  const members = [];
  for (const name of ['a', 'b', 'c']) {
    const port = await freePort();
    members.push({ folder: path.join(root, name), port, host: `${LOOPBACK}:${port}` });
    await launch(members.at(-1));
  }
  const hosts = members.map(({ host }) => host);
  await foundReplicaSet({
    members: hosts.map((host) => ({ host })),
    password,
    settings: QUICK_ELECTIONS,
  });

  /** The primary, once the other two follow it. */
  async function settledPrimary() {
    for (let tries = 0; tries < 600; tries += 1) {
      const states = await Promise.all(
        hosts.map((host) => withAdmin({ host }, (admin) => admin.command({ hello: 1 }))),
      );
      const primary = members[states.findIndex((state) => state.isWritablePrimary)];
      if (primary && states.filter((state) => state.secondary).length === 2) return primary;
      await sleep(200);
    }
    throw new Error('The replica set did not settle.');
  }

  await settledPrimary();
  const options = `replicaSet=${REPLICA_SET}&authSource=admin`;
  return {
    url: `mongodb://${DATABASE_USER}:${password}@${hosts.join(',')}/rentals?${options}`,
    /** Kills the primary, and resolves with a function that brings it back. */
    async killPrimary() {
      const primary = await settledPrimary();
      await kill(primary);
      return () => launch(primary);
    },
    async stop() {
      await Promise.all(members.map(kill));
      fs.rmSync(root, { recursive: true });
    },
  };
}
