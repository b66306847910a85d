import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';

import { createLedger, EMPTY_CATALOG, newOwner, Refusal } from '#engine';
import { settings } from '../config.js';
import { Account } from '../models/Account.js';
import { now } from './clock.js';
import { hashPassword } from './passwords.js';
import { recordSource } from './recordSource.js';
import { startSignIn } from './signIns.js';

const FIRST_REVISION = 1;

function explainDuplicate(error) {
  if (error.keyPattern?.isFirst) throw new Refusal('signUpClosed');
  if (error.keyPattern?.email) throw new Refusal('emailTaken', { field: 'email' });
  throw error;
}

/** Creates the account and its owner record together, and signs the device in. */
export async function signUp({ email, password, language }, device) {
  const onlyFirst = settings.signup === 'first';
  if (onlyFirst && (await Account.exists({}))) throw new Refusal('signUpClosed');

  const id = randomUUID();
  const account = {
    _id: id,
    email,
    passwordHash: await hashPassword(password),
    revision: FIRST_REVISION,
    ...(onlyFirst && { isFirst: true }),
  };
  const ledger = createLedger({ catalog: EMPTY_CATALOG, now: now(), revision: FIRST_REVISION });
  const owner = ledger.put('owner', { ...newOwner({ id, email }), language });
  await mongoose.connection
    .transaction(async (session) => {
      await Account.create(account);
      await recordSource(id, session).store(ledger.changes());
    })
    .catch(explainDuplicate);
  return { token: await startSignIn(id, device), owner };
}
