import { Refusal } from '@rentals/engine';

import { createSender } from './sender.js';

// Short enough for the answer to beat the time limit on a call.
const WAIT_SECONDS = 15;
const PAGES_PER_SAVE = 10;
const RETRY_MS = [500, 1000, 2000, 3000, 5000];

/**
 * Keeps the device in step, in rounds: send the queue, then read the feed to its end, or wait on it
 * for news. A change leaves the queue only together with the feed that shows its result, so the
 * screens never flicker back, and a failure anywhere merely repeats the round.
 */
export function startSync({ queue, cache, replica, request, now, onOnline }) {
  const sendWaiting = createSender({ queue, request });
  const askers = [];
  let round = null;
  let endPause = () => {};
  let failures = 0;
  let hasHeard = false;
  let isStopped = false;

  async function settle(answered) {
    const isRefused = (entry) => entry.result.outcome === 'refused' && !entry.isLive;
    const done = queue.remove(answered.filter((entry) => !isRefused(entry)));
    for (const entry of answered.filter(isRefused)) {
      queue.refuse(entry, entry.result.error.problems);
    }
    return done;
  }

  async function readFeed(since, wait, signal) {
    try {
      return await request({
        url: '/changes',
        params: { since: since ?? undefined, wait },
        signal,
      });
    } catch (error) {
      if (error.code !== 'badCursor') throw error;
      return { ...(await readFeed(null, 0, signal)), reset: true };
    }
  }

  async function run({ signal, isAsked }) {
    await sendWaiting(signal);
    const answered = queue.waiting.filter((entry) => entry.result);
    let wait = hasHeard && !isAsked && answered.length === 0 ? WAIT_SECONDS : 0;
    let pagesRead = 0;
    for (let more = true; more; wait = 0) {
      const since = replica.cursor();
      const page = await readFeed(since, since ? wait : 0, signal);
      more = page.more;
      onOnline(true);
      const along = () => void (more || settle(answered));
      await replica.receive(page, { since, now: now(), along });
      pagesRead += 1;
      // Each save rewrites the half-filled pages of every month, so a first sync saves seldom.
      if (!more) cache.save();
      else if (pagesRead % PAGES_PER_SAVE === 0) await cache.save();
    }
  }

  const pause = (ms) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      endPause = () => resolve(clearTimeout(timer));
    });

  async function loop() {
    while (!isStopped) {
      const served = askers.splice(0);
      const controller = new AbortController();
      round = { controller, isAsked: served.length > 0, isRedone: false };
      try {
        await run({ signal: controller.signal, isAsked: round.isAsked });
        hasHeard = true;
        failures = 0;
        for (const { resolve } of served) resolve();
      } catch (error) {
        if (round.isRedone && !isStopped) {
          askers.unshift(...served);
          continue;
        }
        hasHeard = false;
        onOnline(false);
        for (const { reject } of [...served, ...askers.splice(0)]) reject(error);
        // A fault of the program goes to the crash reporter, and syncing goes on.
        if (!(error instanceof Refusal)) Promise.reject(error);
        if (!isStopped) await pause(RETRY_MS[failures++] ?? RETRY_MS.at(-1));
      }
    }
    for (const { reject } of askers.splice(0)) reject(new Refusal('signInRequired'));
  }

  function redo() {
    round.isRedone = true;
    round.controller.abort();
    endPause();
  }

  loop();

  return {
    /** Resolves after a whole round that began after this call, and rejects if that fails. */
    now: () =>
      new Promise((resolve, reject) => {
        if (isStopped) return reject(new Refusal('signInRequired'));
        askers.push({ resolve, reject });
        if (round.isAsked) endPause();
        else redo();
      }),

    /** Whatever was under way on the former network would only run into its time limit. */
    networkChanged(isConnected) {
      hasHeard = false;
      if (isConnected) redo();
      else round.controller.abort();
    },

    stop() {
      isStopped = true;
      redo();
    },
  };
}
