import { logger } from '../logger.js';
import { SetupError } from '../setupError.js';
import { startPrivateDatabase } from './privateDatabase.js';

const CHECK_EVERY_MS = 2000;

/** The private database, started again whenever it dies. If that fails, the server ends. */
export async function supervisePrivateDatabase(dataDir) {
  let database = await startPrivateDatabase(dataDir);
  const { url, isShared } = database;
  let checking = Promise.resolve();
  let stopped = false;

  async function reviveIfDead() {
    if (stopped || (await database.isRunning())) return;
    logger.warn('The database stopped by itself. Starting it again.');
    database = await startPrivateDatabase(dataDir);
    if (database.url !== url) throw new SetupError('The database moved. Start the server again.');
  }

  const timer = setInterval(() => (checking = checking.then(reviveIfDead)), CHECK_EVERY_MS);

  async function stop() {
    stopped = true;
    clearInterval(timer);
    await Promise.allSettled([checking]);
    await database.stop();
  }

  return { url, isShared, stop };
}
