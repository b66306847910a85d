import { Refusal } from '#engine';
import { Account } from '../../models/Account.js';
import { unseal } from '../sealing.js';
import { read } from '../writePath.js';

/** A link's `channel`, with a `ledger` to read its owner's records as of `revision`. */
export async function channelOf(link) {
  const account = await Account.collection.findOne(
    { _id: link.ownerId },
    { projection: { revision: 1, epoch: 1 } },
  );
  const ledger = await read(account);
  const channel = await ledger.get('channels', link._id);
  if (!channel) throw new Refusal('notFound');
  return { channel, ledger, revision: account.revision };
}

export function secretsOf({ url, password }) {
  try {
    return { url: unseal(url), password: password && unseal(password) };
  } catch {
    throw new Refusal('secretsUnreadable');
  }
}
