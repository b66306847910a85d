import { settings } from '../config.js';
import { supervisePrivateDatabase } from './supervise.js';

export { connectDatabase, disconnectDatabase, openConnection } from './connect.js';
export { startPrivateDatabase } from './privateDatabase.js';

/** The database that the settings name: someone else's replica set, or the private one. */
export const startConfiguredDatabase = async () =>
  settings.mongoUrl
    ? { url: settings.mongoUrl, isShared: async () => false, stop: async () => {} }
    : supervisePrivateDatabase(settings.dataDir);
