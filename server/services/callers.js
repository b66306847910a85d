import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';

import { Refusal } from '#engine';
import { settings } from '../config.js';
import { Account } from '../models/Account.js';
import { now } from './clock.js';

// A caller is the `{ownerId, signInId}` that a token names. Whether that sign-in still stands is
// asked of the database in every request, so that ending one acts at once.

// Given as text, the key would be parsed again for every request.
let key;
const signingKey = () => (key ??= createSecretKey(settings.secret, 'utf8'));

export const tokenFor = ({ ownerId, signInId }, minutes) =>
  jwt.sign({}, signingKey(), { subject: ownerId, jwtid: signInId, expiresIn: minutes * 60 });

function verify(token) {
  try {
    // Expiry is checked last, so that a lost phone is told to wipe itself however late it asks.
    const claims = jwt.verify(token, signingKey(), {
      algorithms: ['HS256'],
      ignoreExpiration: true,
    });
    return { ownerId: claims.sub, signInId: claims.jti };
  } catch {
    throw new Refusal('signInRequired');
  }
}

const verified = new LRUCache({ max: 5000, memoMethod: verify });

export const callerOf = (token = '') => verified.memo(token);

/** The projection of an account that `requireSignedIn` needs. */
export const signInOnly = ({ signInId }) => ({ signIns: { $elemMatch: { id: signInId } } });

export function requireSignedIn(account) {
  const signIn = account?.signIns?.[0];
  if (signIn?.endedAt) throw new Refusal('signInEnded');
  if (!signIn || signIn.expiresAt <= now()) throw new Refusal('signInRequired');
}

/** The caller's account, or a refusal if the sign-in is over. */
export async function accountOf(caller) {
  const projection = { email: 1, revision: 1, epoch: 1, ...signInOnly(caller) };
  const account = await Account.collection.findOne({ _id: caller.ownerId }, { projection });
  requireSignedIn(account);
  return account;
}
