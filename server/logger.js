import pino from 'pino';
import { settings } from './config.js';

// Errors from the database and from HTTP clients carry whole documents and credentials as
// properties, so only these parts of an error are logged.
const describeError = (error) => ({ type: error?.name, code: error?.code, stack: error?.stack });

export const logger = pino({
  level: settings.logLevel,
  base: undefined,
  timestamp: pino.stdTimeFunctions.isoTime,
  formatters: { level: (level) => ({ level }) },
  serializers: { err: describeError, error: describeError },
});
