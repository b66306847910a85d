import { Refusal } from '#engine';
import { Account } from '../models/Account.js';
import { read } from './writePath.js';

/** For work that no sign-in stands behind: a `ledger` to read an owner's records as of `revision`. */
export async function readOwner(ownerId) {
  const account = ownerId && (await Account.findById(ownerId, 'revision epoch').lean());
  if (!account) throw new Refusal('notFound');
  return { ledger: await read(account), revision: account.revision };
}
