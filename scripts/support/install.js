import fs from 'node:fs';
import path from 'node:path';
import { projectRoot } from '../../server/paths.js';
import { SetupError } from '../../server/setupError.js';
import { fingerprint, isStamped } from './fingerprint.js';
import { mustSucceed, run } from './run.js';

const stampFile = path.join(projectRoot, 'node_modules', '.rentals-installed');

function checkNodeVersion() {
  const { engines } = JSON.parse(fs.readFileSync(path.join(projectRoot, 'package.json'), 'utf8'));
  const needed = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(needed, 'en', { numeric: true }) < 0) {
    throw new SetupError(`This needs Node.js ${needed} or newer, and this is ${process.version}.`);
  }
}

/** Installs the locked packages, unless that has been done for this lock file. */
export async function installPackages() {
  checkNodeVersion();
  const locked = fingerprint(['package-lock.json']);
  if (isStamped(stampFile, locked)) return;
  console.log('Installing packages (a minute or two the first time)...');
  const command = fs.existsSync(path.dirname(stampFile)) ? ['install', '--no-save'] : ['ci'];
  // Native packages ship their binaries. The one install script that does more downloads Sentry's
  // upload tool, which only store builds use.
  const options = ['--ignore-scripts', '--include=dev', '--no-audit', '--no-fund'];
  // An install from a git address hands its own options down.
  options.push('--global=false', '--install-links=false');
  await mustSucceed(
    run('npm', [...command, ...options, '--loglevel=error'], { show: true }),
    'The packages could not be installed. Check the connection and try again.',
  );
  fs.writeFileSync(stampFile, locked);
}
