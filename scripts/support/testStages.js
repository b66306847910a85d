import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { projectRoot } from '../../server/paths.js';
import { installBrowser } from './browser.js';
import { mobileDir, run, runExpo, runTool } from './run.js';
import { buildWebApp } from './webBuild.js';

// These tests spend much of their time waiting for a server or a browser.
const FILES_AT_ONCE = 2;

const countIn = (output, pattern) => Number([...output.matchAll(pattern)].at(-1)?.[1] ?? 0);

/** A check that is no test suite counts as one test. */
const asOneTest = ({ ok, output }) => ({ ok, output, passed: Number(ok), failed: Number(!ok) });

async function runNodeTests(folder, { env, atOnce = 1 } = {}) {
  const files = fs
    .readdirSync(path.join(projectRoot, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));
  if (files.length === 0) return asOneTest({ ok: false, output: `No tests in ${folder}.` });
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`];
  const { ok, output } = await run(process.execPath, [...options, ...files.sort()], {
    env: { ...env, FORCE_COLOR: '0' },
  });
  const count = (label) => countIn(output, new RegExp(`^ℹ ${label} (\\d+)$`, 'gm'));
  return { ok, output, passed: count('pass'), failed: count('fail') + count('cancelled') };
}

async function runJest() {
  const { ok, output } = await runTool('jest', ['--ci', '--runInBand', '--no-colors'], {
    cwd: mobileDir,
  });
  const count = (label) => countIn(output, new RegExp(`^Tests:.*?(\\d+) ${label}`, 'gm'));
  return { ok, output, passed: count('passed'), failed: count('failed') };
}

async function exportPhoneBundles() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-bundles-'));
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const result = await runExpo(['export', ...platforms, ...bytecode, '--output-dir', folder]);
  fs.rmSync(folder, { recursive: true });
  return asOneTest(result);
}

/** Longest first, so that the short ones fill the gaps. `database()` gives the shared one's settings. */
export const testStages = {
  async e2e({ database }) {
    const [env] = await Promise.all([database(), installBrowser(), buildWebApp()]);
    return runNodeTests('e2e', { env, atOnce: FILES_AT_ONCE });
  },
  server: async ({ database }) =>
    runNodeTests('server/test', { env: await database(), atOnce: FILES_AT_ONCE }),
  app: runJest,
  bundles: exportPhoneBundles,
  mrz: () => runNodeTests('mrz/test'),
  engine: () => runNodeTests('engine/test'),
  lint: async () => asOneTest(await run('npm', ['run', '--silent', 'lint'])),
};
