import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { projectRoot } from '../../paths.js';

/** A new folder that is deleted when the test process ends. */
export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-test-'));
  process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

const elsewhere = scratchFolder();

/** Runs one of the project's scripts to its end, away from any .env, with `typed` as its input. */
export function runScript(script, args, { env, typed = '' } = {}) {
  const options = { cwd: elsewhere, env: { ...process.env, MONGO_URL: '', SECRET: '', ...env } };
  return new Promise((resolve) => {
    const command = [path.join(projectRoot, script), ...args];
    const child = execFile(process.execPath, command, options, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, output: stdout + stderr }),
    );
    child.stdin.end(typed);
  });
}

export const rentals = (args, options) => runScript('bin/rentals.js', args, options);
