import { randomUUID } from 'node:crypto';

import { Refusal } from '#engine';
import { Account } from '../models/Account.js';
import { tokenFor } from './callers.js';
import { DAY, minutesFromNow, now } from './clock.js';
import { write } from './writePath.js';

const LIFETIME = 30 * DAY;
const MAX_SIGN_INS = 200;

/** Signs a device in, and gives its token. */
export async function startSignIn(ownerId, device) {
  const signIn = {
    id: randomUUID(),
    device,
    createdAt: now(),
    expiresAt: minutesFromNow(LIFETIME),
  };
  const matters = { $or: ['$$this.endedAt', { $gt: ['$$this.expiresAt', signIn.createdAt] }] };
  const kept = { $filter: { input: '$signIns', cond: matters } };
  const signIns = { $slice: [{ $concatArrays: [kept, [{ $literal: signIn }]] }, -MAX_SIGN_INS] };
  await Account.collection.updateOne({ _id: ownerId }, [{ $set: { signIns } }]);
  return tokenFor({ ownerId, signInId: signIn.id }, LIFETIME);
}

export const logOut = (ownerId, signInId) =>
  Account.updateOne({ _id: ownerId }, { $pull: { signIns: { id: signInId } } });

/** The live sign-ins, newest first. */
export async function listSignIns(ownerId, currentId) {
  const { signIns } = await Account.findById(ownerId).lean();
  return signIns
    .filter((signIn) => !signIn.endedAt && signIn.expiresAt > now())
    .map((signIn) => ({ ...signIn, current: signIn.id === currentId }))
    .reverse();
}

/** As a write, it wakes the device's waiting request for changes, which is then refused. */
export const endSignIn = (ownerId, signInId) =>
  write(ownerId, async (ledger) => {
    const { matchedCount } = await Account.updateOne(
      { _id: ownerId, 'signIns.id': signInId },
      { 'signIns.$.endedAt': ledger.now },
    );
    if (matchedCount === 0) throw new Refusal('notFound');
  });
