import { createHash } from 'node:crypto';
import bcrypt from 'bcrypt';

import { Refusal } from '#engine';
import { Account } from '../models/Account.js';
import { attempt } from './lockOut.js';

const COST = 10;

// Compared against when an email has no account, so that the answer takes as long.
const NOBODYS_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

// bcrypt reads only 72 bytes, and keyboards compose the same letter in different ways.
const digest = (password) =>
  createHash('sha256').update(password.normalize('NFKC')).digest('base64');

export const hashPassword = (password) => bcrypt.hash(digest(password), COST);

export const isPasswordOf = (account, password) =>
  bcrypt.compare(digest(password), account?.passwordHash ?? NOBODYS_HASH);

/** Gives the whole account once a signed-in owner has typed its password again. */
export async function confirmPassword(ownerId, password) {
  const account = await Account.findById(ownerId).lean();
  const refusal = new Refusal('wrongPassword', { field: 'password' });
  await attempt(account.email, () => isPasswordOf(account, password), { refusal });
  return account;
}

/** Other devices must sign in again, as after an expiry, so they keep their unsent changes. */
export const replacePassword = (ownerId, passwordHash, keptSignInId = null) =>
  Account.updateOne(
    { _id: ownerId },
    {
      $set: { passwordHash, challenges: [] },
      $unset: { emailedCode: true },
      $pull: { signIns: { id: { $ne: keptSignInId }, endedAt: { $exists: false } } },
    },
  );

export async function changePassword(ownerId, signInId, { password, newPassword }) {
  await confirmPassword(ownerId, password);
  await replacePassword(ownerId, await hashPassword(newPassword), signInId);
}
