import { Refusal } from '#engine';
import { readOwner } from '../owners.js';
import { unseal } from '../sealing.js';

/** A link's `channel`, with a `ledger` to read its owner's records as of `revision`. */
export async function channelOf(link) {
  const { ledger, revision } = await readOwner(link.ownerId);
  const channel = await ledger.get('channels', link._id);
  if (!channel) throw new Refusal('notFound');
  return { channel, ledger, revision };
}

export function secretsOf({ url, password }) {
  try {
    return { url: unseal(url), password: password && unseal(password) };
  } catch {
    throw new Refusal('secretsUnreadable');
  }
}
