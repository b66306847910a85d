import { settings } from '../config.js';
import { startPrivateDatabase } from './privateDatabase.js';

export { connectDatabase, disconnectDatabase, openConnection } from './connect.js';
export { startPrivateDatabase };

/** The database that the settings name: someone else's replica set, or the private one. */
export const startConfiguredDatabase = async () =>
  settings.mongoUrl
    ? { url: settings.mongoUrl, stop: async () => {} }
    : startPrivateDatabase(settings.dataDir);
