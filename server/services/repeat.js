import { setTimeout as pause } from 'node:timers/promises';

import { logger } from '../logger.js';

/**
 * Runs `round(signal)` now, and again `restMs` after each end. One that throws is logged as `failure`.
 * Gives the function that stops it, which aborts the signal and waits for a round that is under way.
 */
export function repeat(round, restMs, failure) {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function run() {
    while (!signal.aborted) {
      await round(signal).catch((err) => logger.warn({ err }, failure));
      await pause(restMs, null, { signal }).catch(() => {});
    }
  }
  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
