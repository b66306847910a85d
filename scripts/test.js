// Usage: npm test [-- STAGE...]
import os from 'node:os';
import { runProgram } from '../server/lifetime.js';
import { SetupError } from '../server/setupError.js';
import { chooseByArguments } from './support/choose.js';
import { installPackages } from './support/install.js';

const STAGES_AT_ONCE = Math.min(os.availableParallelism(), 3);

async function runStage(name, stage) {
  console.log(`Started ${name}`);
  const started = performance.now();
  const { ok, output, ...counts } = await stage().catch((error) => ({
    output: error instanceof SetupError ? error.message : error.stack,
  }));
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(`\n===== ${name} =====\n${output.trim()}\n`);
  // A suite that crashes before its first test reports no failure of its own.
  return { name, seconds, passed: counts.passed ?? 0, failed: counts.failed || Number(!ok) };
}

await runProgram(async ({ keep, stop }) => {
  process.exitCode = 1; // An interrupted run has not passed.
  await installPackages();
  const { testStages } = await import('./support/testStages.js');
  const { startTemporaryDatabase } = await import('./support/temporaryDatabase.js');
  const waiting = chooseByArguments(Object.keys(testStages));

  let shared;
  const database = async () => {
    shared ??= keep(startTemporaryDatabase());
    return { TEST_MONGO_URL: (await shared).url };
  };

  const results = [];
  const work = async () => {
    while (waiting.length > 0) {
      const name = waiting.shift();
      results.push(await runStage(name, () => testStages[name]({ database })));
    }
  };
  await Promise.all(Array.from({ length: STAGES_AT_ONCE }, work));

  for (const { name, seconds, passed, failed } of results) {
    const verdict = failed > 0 ? `FAILED (${failed})` : `ok (${passed})`;
    console.log(`${name.padEnd(8)} ${verdict.padEnd(12)} ${seconds} s`);
  }
  const total = (count) => results.reduce((sum, result) => sum + result[count], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') > 0 ? 1 : 0;
  await stop();
});
