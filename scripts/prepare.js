// npm runs this before it packs the project, which includes installing it from a git address, so
// that the package carries the built browser app. It also runs it after an install inside a clone,
// where the build can wait for `npm start`.
import path from 'node:path';
import { projectRoot } from '../server/paths.js';
import { exitWith } from '../server/setupError.js';
import { setUp } from './support/setUp.js';

const isOwnInstall =
  !['pack', 'publish'].includes(process.env.npm_command) &&
  path.relative(projectRoot, process.env.npm_config_local_prefix ?? '') === '';

if (!isOwnInstall) await setUp().catch(exitWith);
