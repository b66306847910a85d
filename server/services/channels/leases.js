import { randomUUID } from 'node:crypto';

import { Refusal } from '#engine';
import { logger } from '../../logger.js';
import { ChannelLink } from '../../models/ChannelLink.js';
import { write } from '../writePath.js';

// A lease is short and renewed while its work runs, so a killed process holds up a channel only briefly.
const LEASE_MS = 9000;
const RENEW_MS = 2000;

export const UNLEASED = { lease: null, leasedUntil: new Date(0) };

const leaseEnd = () => new Date(Date.now() + LEASE_MS);
const heldBy = ({ _id, lease }) => ({ _id, lease });

/** Takes the link that matches and has waited longest, unless a process holds it. Gives it or null. */
export const takeLease = (filter) =>
  ChannelLink.collection.findOneAndUpdate(
    { ...filter, leasedUntil: { $lt: new Date() } },
    { $set: { lease: randomUUID(), leasedUntil: leaseEnd() } },
    { sort: { polledAt: 1 }, returnDocument: 'after' },
  );

export const updateLeased = (link, update) => ChannelLink.updateOne(heldBy(link), update);

/** Runs `work` on a link that was just taken, and gives it back, after success with more fields. */
export async function holding(link, work, onSuccess) {
  const renew = () =>
    updateLeased(link, { leasedUntil: leaseEnd() }).catch((err) =>
      logger.warn({ err }, 'Could not renew the lease on a channel'),
    );
  const timer = setInterval(renew, RENEW_MS);
  let release = UNLEASED;
  try {
    const result = await work(link);
    release = { ...UNLEASED, ...onSuccess };
    return result;
  } finally {
    clearInterval(timer);
    await updateLeased(link, release);
  }
}

/**
 * Runs `operation(ledger, channel)` as one of the owner's writes, if the lease is still ours. An answer
 * that was overtaken by a newer poll, or by an edit of the channel, must not be applied.
 */
export const writeLeased = (link, operation) =>
  write(link.ownerId, async (ledger) => {
    if (!(await ChannelLink.exists(heldBy(link)))) throw new Refusal('channelBusy');
    return operation(ledger, await ledger.get('channels', link._id));
  });
