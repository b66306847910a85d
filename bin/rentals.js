#!/usr/bin/env node
// In a fresh clone this runs before any package is installed, so the rest is imported afterwards.
import { parseArgs } from 'node:util';
import { runProgram } from '../server/lifetime.js';
import { isInstalledPackage } from '../server/paths.js';
import { SetupError } from '../server/setupError.js';

const USAGE = `Usage:
  rentals                 Start the server and the browser app
  rentals backup FILE     Save all data to FILE; the server may be running
  rentals restore FILE    Bring a backup back into an empty database
      --last-invoice [EMAIL=]NUMBER
                          The last invoice or credit note that an account issued, or "unchanged".
                          Restore asks for those that are not given.

Settings come from the environment or from .env in the current folder: PORT, HOST, DATA_DIR and more.`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  'last-invoice': { type: 'string', multiple: true, default: [] },
};

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new SetupError(`${error.message.split('. ')[0]}\n\n${USAGE}`);
  }
}

async function start(program) {
  if (!isInstalledPackage) await (await import('../scripts/support/setUp.js')).setUp();
  const { startServer } = await import('../server/startServer.js');
  await startServer(program);
}

await runProgram(async (program) => {
  const { values, positionals } = readArguments();
  const [command, file] = positionals;
  if (values.help) return console.log(USAGE);
  if (!command) return start(program);
  if (!['backup', 'restore'].includes(command) || positionals.length !== 2) {
    throw new SetupError(USAGE);
  }
  if (!isInstalledPackage) await (await import('../scripts/support/install.js')).installPackages();
  const { backupCommand, restoreCommand } = await import('../server/backup/commands.js');
  if (command === 'backup') await backupCommand(program, file);
  else await restoreCommand(program, file, values['last-invoice']);
  await program.stop();
});
