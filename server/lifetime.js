import { setTimeout as sleep } from 'node:timers/promises';
import { exitWith } from './setupError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Gives up waiting for `work` after `milliseconds`. */
export const atMost = (milliseconds, work) => Promise.race([work, sleep(milliseconds)]);

/**
 * Runs a program that starts things. `main` is handed `onStop(undo)`, and what it registers is
 * undone in reverse order on Ctrl-C, on a failure, or when it calls the `stop` it is also handed.
 */
export async function runProgram(main) {
  const undoSteps = [];
  let stopping;
  const undoAll = async (error) => {
    while (undoSteps.length > 0) {
      try {
        await undoSteps.pop()();
      } catch (undoError) {
        error ??= undoError;
      }
    }
    // Output to a pipe is written in the background, and exiting would cut it off.
    await atMost(2000, new Promise((flushed) => process.stdout.write('', flushed)));
    if (error) exitWith(error);
    process.exit();
  };
  const stop = (error) => (stopping ??= undoAll(error));

  for (const signal of STOP_SIGNALS) process.on(signal, () => stop());
  process.on('uncaughtException', stop);

  /** Waits for something to start, and registers its `stop` at once so that Ctrl-C cannot miss it. */
  const keep = (starting) => {
    undoSteps.push(() =>
      starting.then(
        (started) => started.stop(),
        () => {},
      ),
    );
    return starting;
  };
  await main({ onStop: (undo) => undoSteps.push(undo), keep, stop }).catch(stop);
}
