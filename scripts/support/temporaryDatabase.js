import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startPrivateDatabase } from '../../server/database/privateDatabase.js';

/** A private database whose data is deleted when it stops. */
export async function startTemporaryDatabase() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-database-'));
  const database = await startPrivateDatabase(folder);
  const stop = async () => {
    await database.stop();
    fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  };
  return { url: database.url, stop };
}
