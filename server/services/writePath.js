import mongoose from 'mongoose';
import { v7 as orderedId } from 'uuid';

import { createLedger, Refusal } from '#engine';
import { Account } from '../models/Account.js';
import { requireSignedIn, signInOnly } from './callers.js';
import { catalogOf, rememberCatalog } from './catalogCache.js';
import { recordSource } from './recordSource.js';
import { announceRevision } from './revisionWatch.js';

const TRANSACTION = { readConcern: { level: 'snapshot' }, writeConcern: { w: 'majority' } };
const lastInLine = new Map();

/** One owner's writes wait for each other here, rather than collide in the database and retry. */
function inTurn(ownerId, task) {
  const turn = (lastInLine.get(ownerId) ?? Promise.resolve()).then(task);
  const leave = () => lastInLine.get(ownerId) === done && lastInLine.delete(ownerId);
  const done = turn.then(leave, leave);
  lastInLine.set(ownerId, done);
  return turn;
}

const ledgerOver = (source, catalog, revision) =>
  createLedger({ source, catalog, revision, now: new Date().toISOString(), newId: orderedId });

async function transact({ ownerId, caller, operation }, session) {
  const account = await Account.collection.findOneAndUpdate(
    { _id: ownerId },
    { $inc: { revision: 1 } },
    { session, projection: { revision: 1, epoch: 1, ...(caller && signInOnly(caller)) } },
  );
  if (!account) throw new Refusal('signInRequired');
  if (caller) requireSignedIn(account);
  const revision = account.revision + 1;
  const source = recordSource(ownerId, session);
  const ledger = ledgerOver(source, await catalogOf(account, session), revision);
  const result = await operation(ledger);
  const changes = ledger.changes();
  if (changes.length > 0) await source.store(changes);
  return { result, account: { ...account, revision }, catalog: ledger.catalog };
}

/**
 * The one way to change an owner's records: `operation(ledger)` in a transaction that first
 * increments the owner's revision. Two such transactions cannot both commit from the same state, in
 * this process or another, which is what makes overlap checks and invoice numbers safe.
 *
 * After a collision or a failover the operation runs again, so it must do nothing but use the
 * ledger and Mongoose models: no PDFs, mail or HTTP. A `caller` is refused unless signed in.
 */
export function write(ownerId, operation, caller) {
  return inTurn(ownerId, async () => {
    const { result, account, catalog } = await mongoose.connection.transaction(
      (session) => transact({ ownerId, caller, operation }, session),
      TRANSACTION,
    );
    rememberCatalog(account, catalog);
    announceRevision(ownerId, account.revision);
    return result;
  });
}

/** Checks the caller's sign-in as it increments the revision, which saves a trip to the database. */
export const writeAs = (caller, operation) => write(caller.ownerId, operation, caller);

/** A ledger to read from. `account` needs its `_id`, `revision` and `epoch`. */
export const read = async (account) =>
  ledgerOver(recordSource(account._id), await catalogOf(account));
