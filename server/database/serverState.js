// What the database notes about itself, apart from any owner's data.
import { createHash } from 'node:crypto';
import { SetupError } from '../setupError.js';

export const SERVER_STATE = 'serverState';

const state = (db) => db.collection(SERVER_STATE);
const digestOf = (secret) => createHash('sha256').update(`in use:${secret}`).digest('hex');

export const noteSecret = (db, secret) =>
  state(db).updateOne({ _id: 'secret' }, { $set: { digest: digestOf(secret) } }, { upsert: true });

/** Whether the last server that ran on this data had a different secret. */
export async function usedAnotherSecret(db, secret) {
  const noted = await state(db).findOne({ _id: 'secret' });
  return Boolean(noted) && noted.digest !== digestOf(secret);
}

export const unfinishedRestore = (db) => state(db).findOne({ _id: 'restore' });

export const noteRestoreStarted = (db, collections) =>
  state(db).updateOne({ _id: 'restore' }, { $set: { collections } }, { upsert: true });

export const noteRestoreFinished = (db) => state(db).deleteOne({ _id: 'restore' });

export async function refuseHalfRestored(db) {
  if (!(await unfinishedRestore(db))) return;
  throw new SetupError('A restore into this database did not finish. Run it again.');
}
