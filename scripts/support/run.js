// Scripts load this before anything is installed, so it may import only Node and its like.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { projectRoot } from '../../server/paths.js';
import { SetupError } from '../../server/setupError.js';

export const mobileDir = path.join(projectRoot, 'mobile');

/** Runs a program to its end. Resolves with `{ ok, output }`; with `show`, output goes to the terminal. */
export async function run(program, args, { cwd = projectRoot, env, show = false } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: show ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    shell: program === 'npm' && process.platform === 'win32',
  });
  const abandon = () => child.kill();
  process.once('exit', abandon);
  const chunks = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (data) => chunks.push(data));
  const [code] = await once(child, 'close');
  process.off('exit', abandon);
  return { ok: code === 0, output: Buffer.concat(chunks).toString() };
}

/** Runs the command that an installed package offers. */
export function runTool(name, args, options) {
  const require = createRequire(path.join(mobileDir, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  const script = path.join(path.dirname(manifest), typeof bin === 'string' ? bin : bin[name]);
  return run(process.execPath, [script, ...args], options);
}

export const runExpo = (args, { env, show } = {}) =>
  runTool('expo', args, {
    cwd: mobileDir,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    show,
  });

export async function mustSucceed(running, failure) {
  const { ok, output } = await running;
  if (!ok) throw new SetupError(`${output}\n${failure}`.trim());
}
