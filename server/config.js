import path from 'node:path';
import dotenv from 'dotenv';
import envPaths from 'env-paths';
import { z } from 'zod';
import { isInstalledPackage, projectRoot } from './paths.js';
import { readOrCreateSecret } from './secretFile.js';
import { exitWith, SetupError } from './setupError.js';

export const userFolders = envPaths('rentals', { suffix: '' });

const wholeNumber = (max) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(max, { error });
};
const oneOf = (...values) => z.enum(values, { error: `must be one of: ${values.join(', ')}` });
const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const environmentSchema = z.object({
  PORT: wholeNumber(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default(isInstalledPackage ? userFolders.data : path.join(projectRoot, 'data')),
  MONGO_URL: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
    .optional(),
  MONGOD: z.string().optional(),
  SECRET: z.string().optional(),
  PUBLIC_URL: address(/^https?$/, 'https://rentals.example.com').optional(),
  SIGNUP: oneOf('open', 'first').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  SYNC_MINUTES: z.coerce
    .number({ error: 'must be a number of minutes' })
    .min(0, 'must be 0 or more')
    .max(1440, 'must be at most 1440, one day')
    .default(15),
  CHANNEL_ALLOW_HOSTS: z.string().default(''),
  SENTRY_DSN: address(/^https?$/, 'https://key@sentry.example.com/1').optional(),
  TRUST_PROXY: wholeNumber(9).default(0),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
});

function readEnvironment() {
  dotenv.config({ quiet: true });
  const given = Object.keys(environmentSchema.shape).map((name) => [
    name,
    process.env[name]?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map((issue) => `The setting ${issue.path[0]} ${issue.message}.`);
    exitWith(new SetupError(lines.join('\n')));
  }
  return data;
}

const environment = readEnvironment();
const dataDir = path.resolve(environment.DATA_DIR);
let secret = environment.SECRET;

export const secretIsGiven = Boolean(environment.SECRET);
export const secretFile = path.join(dataDir, 'secret');

export const settings = {
  port: environment.PORT,
  host: environment.HOST,
  dataDir,
  mongoUrl: environment.MONGO_URL,
  mongod: environment.MONGOD,
  signup: environment.SIGNUP ?? (environment.PUBLIC_URL ? 'first' : 'open'),
  smtpUrl: environment.SMTP_URL,
  mailFrom: environment.MAIL_FROM,
  syncMinutes: environment.SYNC_MINUTES,
  channelAllowHosts: environment.CHANNEL_ALLOW_HOSTS.toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
  sentryDsn: environment.SENTRY_DSN,
  trustProxy: environment.TRUST_PROXY,
  logLevel: environment.LOG_LEVEL,
  // Follows `port`, which the server sets once it listens: with PORT=0 it is not known before.
  get publicUrl() {
    return environment.PUBLIC_URL?.replace(/\/+$/, '') ?? `http://localhost:${this.port}`;
  },
  get secret() {
    return (secret ??= readOrCreateSecret(secretFile));
  },
};
