// npm runs this before it packs the project, which includes installing it from a git address, so
// that the package carries the built browser app. It also runs it after an install inside a clone,
// where the build can wait for `npm start`.
import path from 'node:path';
import { projectRoot } from '../server/paths.js';
import { exitWith, SetupError } from '../server/setupError.js';
import { setUp } from './support/setUp.js';

const isOwnInstall =
  !['pack', 'publish'].includes(process.env.npm_command) &&
  path.relative(projectRoot, process.env.npm_config_local_prefix ?? '') === '';

// npm would link the global command to a temporary clone, and then delete the clone.
const wouldDangle =
  path.basename(projectRoot).startsWith('git-clone') &&
  process.env.npm_config_global === 'true' &&
  process.env.npm_config_install_links !== 'true';

if (wouldDangle) exitWith(new SetupError('A global install from git needs --install-links.'));
if (!isOwnInstall) await setUp().catch(exitWith);
