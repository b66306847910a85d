import { createSecretKey, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';

import { Refusal } from '#engine';
import { settings } from '../config.js';
import { Account } from '../models/Account.js';
import { DAY, minutesFromNow, now } from './clock.js';
import { write } from './writePath.js';

const LIFETIME = 30 * DAY;
const MAX_SIGN_INS = 200;

// Given as text, the key would be parsed again for every request.
let key;
const signingKey = () => (key ??= createSecretKey(settings.secret, 'utf8'));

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
  return jwt.sign({}, signingKey(), {
    subject: ownerId,
    jwtid: signIn.id,
    expiresIn: LIFETIME * 60,
  });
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

function claimsOf(token) {
  try {
    // Expiry is checked last, so that a lost phone is told to wipe itself however late it asks.
    return jwt.verify(token, signingKey(), { algorithms: ['HS256'], ignoreExpiration: true });
  } catch {
    throw new Refusal('signInRequired');
  }
}

/** The account and sign-in that a token stands for. Each request asks, so an ending acts at once. */
export async function authenticate(token) {
  const { sub: ownerId, jti: signInId } = claimsOf(token);
  const projection = { email: 1, revision: 1, epoch: 1, signIns: { $elemMatch: { id: signInId } } };
  const found = await Account.collection.findOne({ _id: ownerId }, { projection });
  const { signIns: [signIn] = [], ...account } = found ?? {};
  if (signIn?.endedAt) throw new Refusal('signInEnded');
  if (!signIn || signIn.expiresAt <= now()) throw new Refusal('signInRequired');
  return { account, signInId };
}
