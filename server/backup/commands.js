import { atMost } from '../lifetime.js';
import { disconnectDatabase, openConnection, startConfiguredDatabase } from '../database/index.js';
import { SetupError } from '../setupError.js';
import { backUp } from './backUp.js';
import { continueNumbering } from './lastInvoices.js';
import { inspectBackup, restore } from './restore.js';

async function open({ keep, onStop }) {
  const database = await keep(startConfiguredDatabase());
  onStop(() => atMost(1000, disconnectDatabase()));
  return { db: await openConnection(database.url), isShared: database.isShared };
}

export async function backupCommand(program, file) {
  const { db } = await open(program);
  const count = await backUp(db, file);
  console.log(`Saved ${count} records to ${file}.`);
  console.log("It holds your guests' data and the server's secret, so keep it private.");
}

export async function restoreCommand(program, file, lastInvoices) {
  const backup = await inspectBackup(file);
  const { db, isShared } = await open(program);
  if (await isShared()) throw new SetupError('Stop the server on this data folder first.');
  console.log(`Restoring the backup of ${backup.createdAt.toUTCString()}...`);
  await restore(db, backup, (accounts) => continueNumbering(accounts, lastInvoices));
  console.log('Restored. Start the server: devices sync afresh and send what they have queued.');
}
