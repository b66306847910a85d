import { setTimeout as pause } from 'node:timers/promises';

import { settings } from '../../config.js';
import { logger } from '../../logger.js';
import { repeat } from '../repeat.js';
import { channelsBehind } from './availability.js';
import { takeLease } from './leases.js';
import { pollLeased, pushLeased } from './poll.js';

const LOOK_MS = 500;
const AT_ONCE = 8;
/** A channel that takes longer than this is only waiting for its site, and gives up its place. */
const SLOW_MS = 500;

/**
 * Polls each channel every SYNC_MINUTES, and sends availability after every change. What is due is
 * read from the database, so it survives restarts and any number of processes can share the work.
 */
export function startChannelSchedule() {
  const places = new Set();

  async function start(filter, work, signal) {
    while (places.size >= AT_ONCE) await Promise.race(places);
    const link = !signal.aborted && (await takeLease(filter));
    if (!link) return false;
    const done = work(link).catch((err) => {
      if (err.code !== 'channelBusy')
        logger.warn({ err, channelId: link._id }, 'A channel could not be synced');
    });
    const place = Promise.race([done, pause(SLOW_MS)]).then(() => places.delete(place));
    places.add(place);
    return true;
  }

  async function startPolls(signal) {
    const due = { polledAt: { $lte: new Date(Date.now() - settings.syncMinutes * 60_000) } };
    while (await start(due, pollLeased, signal));
  }

  async function startPushes(signal) {
    for (const _id of await channelsBehind()) await start({ _id }, pushLeased, signal);
  }

  const rounds = [startPushes, ...(settings.syncMinutes > 0 ? [startPolls] : [])];
  const stops = rounds.map((round) =>
    repeat(round, LOOK_MS, 'Could not look for channels to sync'),
  );
  // A poll that is cut short changes nothing, so stopping waits for no slow site.
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await Promise.all(places);
  };
}
