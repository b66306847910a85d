import { settings } from '../config.js';
import { refuseHalfRestored, SERVER_STATE, usedAnotherSecret } from '../database/serverState.js';
import { formatVersionOf } from '../migrations/index.js';
import { Account } from '../models/Account.js';
import { SetupError } from '../setupError.js';
import { writeArchive } from './archive.js';

async function refuseUselessBackup(db) {
  await refuseHalfRestored(db);
  if (!(await Account.exists({}))) {
    throw new SetupError('There is no account to back up. Check DATA_DIR or MONGO_URL.');
  }
  if (await usedAnotherSecret(db, settings.secret)) {
    throw new SetupError('The server runs with another SECRET. Give the backup the same settings.');
  }
}

/** Writes every collection as it was at one instant, whatever is saved meanwhile. */
export async function backUp(db, file) {
  await refuseUselessBackup(db);
  const collections = await db.listCollections({ name: { $ne: SERVER_STATE } }).toArray();
  const session = db.client.startSession({ snapshot: true });
  // The connection's own read concern would otherwise win over the session's snapshot.
  const options = { session, readConcern: { level: 'snapshot' } };
  let count = 0;
  async function* entries() {
    for (const { name } of collections) {
      for await (const document of db.collection(name).find({}, options)) {
        count += 1;
        yield { collection: name, document };
      }
    }
  }
  const header = {
    createdAt: new Date(),
    formatVersion: await formatVersionOf(db),
    // Without it, two-step secrets and channel passwords could not be read again.
    secret: settings.secret,
  };
  await writeArchive(file, header, entries()).finally(() => session.endSession());
  return count;
}
