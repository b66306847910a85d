import { setTimeout as sleep } from 'node:timers/promises';
import { mongo } from 'mongoose';
import { SetupError } from '../setupError.js';
import { REPLICA_SET } from './mongod.js';

export const DATABASE_USER = 'rentals';

const AUTHENTICATION_FAILED = 18;
const ALREADY_INITIALIZED = 23;
const ELECTION_WAIT_MS = 120_000;

/** Runs `work` on the admin database of one member. Without a password, as nobody. */
export async function withAdmin({ host, password, timeout = 60_000 }, work) {
  const client = new mongo.MongoClient(`mongodb://${host}`, {
    directConnection: true,
    serverSelectionTimeoutMS: timeout,
    ...(password && { auth: { username: DATABASE_USER, password } }),
  });
  try {
    return await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

async function untilPrimary(admin) {
  const deadline = Date.now() + ELECTION_WAIT_MS;
  while (!(await admin.command({ hello: 1 })).isWritablePrimary) {
    if (Date.now() > deadline) throw new SetupError('The database did not become ready.');
    await sleep(50);
  }
}

const ignoring = (code) => (error) => {
  if (error.code !== code) throw error;
};

/** Forms a replica set and its one user. MongoDB allows both from loopback until a user exists. */
export function foundReplicaSet({ members, password, settings = {} }) {
  const config = {
    _id: REPLICA_SET,
    members: members.map((member, _id) => ({ _id, ...member })),
    settings,
  };
  return withAdmin({ host: members[0].host }, async (admin) => {
    await admin.command({ replSetInitiate: config }).catch(ignoring(ALREADY_INITIALIZED));
    await untilPrimary(admin);
    await admin.command({ createUser: DATABASE_USER, pwd: password, roles: ['root'] });
  });
}

/** Brings a one-member set to the point of taking writes, founding it on the first start. */
export async function prepareSingleMember({ host, password }) {
  try {
    await withAdmin({ host, password }, async (admin) => {
      const stored = admin.client.db('local').collection('system.replset');
      const config = await stored.findOne();
      // A set knows its member by port, and another program may have taken the old one.
      if (config.members[0].host !== host) await moveMember(admin, config, host);
      await untilPrimary(admin);
    });
  } catch (error) {
    ignoring(AUTHENTICATION_FAILED)(error);
    await foundReplicaSet({ members: [{ host }], password });
  }
}

async function moveMember(admin, config, host) {
  const moved = { ...config, members: [{ ...config.members[0], host }] };
  const deadline = Date.now() + ELECTION_WAIT_MS;
  for (;;) {
    try {
      return await admin.command({ replSetReconfig: moved, force: true });
    } catch (error) {
      // The member refuses until it has loaded the old configuration.
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}
