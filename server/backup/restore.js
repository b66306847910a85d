import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { secretFile, secretIsGiven, settings } from '../config.js';
import { createIndexes } from '../database/connect.js';
import {
  noteRestoreFinished,
  noteRestoreStarted,
  noteSecret,
  unfinishedRestore,
} from '../database/serverState.js';
import { migrate, MIGRATIONS, refuseNewerFormat } from '../migrations/index.js';
import { Account } from '../models/Account.js';
import { SetupError } from '../setupError.js';
import { readEntries, readHeader } from './archive.js';

const BATCH_SIZE = 200;

/** Reads the whole file, so that a damaged or unsuitable one is refused before anything changes. */
export async function inspectBackup(file) {
  const header = await readHeader(file);
  refuseNewerFormat(header.formatVersion);
  if (secretIsGiven && settings.secret !== header.secret) {
    throw new SetupError(
      'SECRET is not the one that this backup was made with. Unset it: the backup brings its own.',
    );
  }
  const collections = new Set([MIGRATIONS]);
  for await (const { collection } of readEntries(file)) collections.add(collection);
  return { ...header, file, collections: [...collections] };
}

/** Only what an unfinished restore left behind, and an empty database's format, is ever deleted. */
async function makeRoom(db, collections) {
  const leftovers = (await unfinishedRestore(db))?.collections ?? [MIGRATIONS];
  for (const name of collections.filter((each) => !leftovers.includes(each))) {
    if (!(await db.collection(name).findOne())) continue;
    throw new SetupError(
      'This database already holds data, and a restore never overwrites any. ' +
        'Move the data folder aside, or point DATA_DIR or MONGO_URL at an empty place.',
    );
  }
  await noteRestoreStarted(db, [...new Set([...leftovers, ...collections])]);
  for (const name of leftovers) await db.collection(name).deleteMany({});
}

async function load(db, file) {
  let batch = { documents: [] };
  const flush = () =>
    batch.documents.length > 0 && db.collection(batch.collection).insertMany(batch.documents);
  for await (const { collection, document } of readEntries(file)) {
    if (collection !== batch.collection || batch.documents.length === BATCH_SIZE) {
      await flush();
      batch = { collection, documents: [] };
    }
    batch.documents.push(document);
  }
  await flush();
}

async function adoptSecret(db, secret) {
  if (!secretIsGiven) {
    fs.mkdirSync(path.dirname(secretFile), { recursive: true, mode: 0o700 });
    fs.writeFileSync(secretFile, secret, { mode: 0o600, flush: true });
  }
  await noteSecret(db, secret);
}

/**
 * Fills an empty database from an inspected backup. No server starts on it until `catchUp(accounts)`
 * has dealt with what happened after the backup was taken.
 */
export async function restore(db, backup, catchUp) {
  await makeRoom(db, backup.collections);
  await load(db, backup.file);
  await migrate(db);
  await createIndexes();
  // Devices know revisions that this data never reached. A new epoch makes them read it afresh.
  await Account.updateMany({}, { epoch: randomUUID() });
  await catchUp(await Account.find({}, 'email revision epoch').sort('email').lean());
  await adoptSecret(db, backup.secret);
  await noteRestoreFinished(db);
}
