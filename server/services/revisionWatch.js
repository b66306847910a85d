import { logger } from '../logger.js';
import { Account } from '../models/Account.js';

const POLL_MS = 200;
const waitersByOwner = new Map();
let pollTimer = null;

export function announceRevision(ownerId, revision) {
  for (const waiter of waitersByOwner.get(ownerId) ?? []) {
    if (revision > waiter.seen) waiter.wake();
  }
}

/** One query for all waiting owners finds the writes that other processes took. */
async function poll() {
  try {
    const waiting = { _id: { $in: [...waitersByOwner.keys()] } };
    const accounts = await Account.collection
      .find(waiting, { projection: { revision: 1 } })
      .toArray();
    for (const account of accounts) announceRevision(account._id, account.revision);
  } catch (err) {
    logger.warn({ err }, 'Could not look for changes');
  }
  pollTimer = waitersByOwner.size > 0 ? setTimeout(poll, POLL_MS).unref() : null;
}

/** Resolves when the owner's revision passes `seen`, or `signal` aborts. */
export function waitForRevision(ownerId, seen, signal) {
  return new Promise((resolve) => {
    const waiters = waitersByOwner.get(ownerId) ?? new Set();
    const waiter = {
      seen,
      wake() {
        signal.removeEventListener('abort', waiter.wake);
        waiters.delete(waiter);
        if (waiters.size === 0) waitersByOwner.delete(ownerId);
        resolve();
      },
    };
    waitersByOwner.set(ownerId, waiters.add(waiter));
    signal.addEventListener('abort', waiter.wake);
    if (signal.aborted) waiter.wake();
    pollTimer ??= setTimeout(poll, POLL_MS).unref();
  });
}
