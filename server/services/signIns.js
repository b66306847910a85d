import { createSecretKey, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';

import { Refusal } from '#engine';
import { settings } from '../config.js';
import { Account } from '../models/Account.js';

const LIFETIME_SECONDS = 30 * 24 * 60 * 60;

// Given as text, the key would be parsed again for every request.
let key;
const signingKey = () => (key ??= createSecretKey(settings.secret, 'utf8'));

/** Signs a device in, and gives its token. */
export async function startSignIn(ownerId, device) {
  const signIn = {
    id: randomUUID(),
    device,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + LIFETIME_SECONDS * 1000).toISOString(),
  };
  await Account.updateOne({ _id: ownerId }, { $push: { signIns: signIn } });
  return jwt.sign({}, signingKey(), {
    subject: ownerId,
    jwtid: signIn.id,
    expiresIn: LIFETIME_SECONDS,
  });
}

export const endSignIn = (ownerId, signInId) =>
  Account.updateOne({ _id: ownerId }, { $pull: { signIns: { id: signInId } } });

function claimsOf(token) {
  try {
    return jwt.verify(token, signingKey(), { algorithms: ['HS256'] });
  } catch {
    throw new Refusal('signInRequired');
  }
}

/** The account and sign-in that a token stands for. Each request asks, so an ending acts at once. */
export async function authenticate(token) {
  const { sub: ownerId, jti: signInId } = claimsOf(token);
  const account = await Account.collection.findOne(
    { _id: ownerId, 'signIns.id': signInId },
    { projection: { email: 1, revision: 1, epoch: 1 } },
  );
  if (!account) throw new Refusal('signInRequired');
  return { account, signInId };
}
