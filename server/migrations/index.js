import { setTimeout as sleep } from 'node:timers/promises';
import { MongoDBStorage, Umzug } from 'umzug';
import { SetupError } from '../setupError.js';
import { formats } from './formats.js';

const LEASE_MS = 10_000;
const DUPLICATE_KEY = 11000;

export const MIGRATIONS = 'migrations';

/** The format version is the number of migrations that the data has been through. */
export const formatVersionOf = (db) => db.collection(MIGRATIONS).countDocuments();

export function refuseNewerFormat(version, known = formats.length) {
  if (version <= known) return;
  throw new SetupError(
    `This data is in format ${version}, and this release reads up to format ${known}. ` +
      'Install the newer release again. Nothing was changed.',
  );
}

/** Runs `work` in one process at a time. The lease runs out if its holder is killed. */
async function withLease(leases, work) {
  const extend = (filter, options) =>
    leases.updateOne(filter, { $set: { until: Date.now() + LEASE_MS } }, options);
  for (;;) {
    try {
      await extend({ _id: 'migration', until: { $lt: Date.now() } }, { upsert: true });
      break;
    } catch (error) {
      if (error.code !== DUPLICATE_KEY) throw error;
      await sleep(100);
    }
  }
  const renewal = setInterval(() => extend({ _id: 'migration' }), LEASE_MS / 4);
  try {
    await work();
  } finally {
    clearInterval(renewal);
    await leases.deleteOne({ _id: 'migration' });
  }
}

export async function migrate(db, migrations = formats) {
  const version = await formatVersionOf(db);
  refuseNewerFormat(version, migrations.length);
  if (version === migrations.length) return;
  const storage = new MongoDBStorage({ collection: db.collection(MIGRATIONS) });
  const umzug = new Umzug({ migrations, storage, context: db, logger: undefined });
  await withLease(db.collection('migrationLease'), () => umzug.up());
}
