// Usage: npm run soak [-- TOPIC...]
import fs from 'node:fs';
import { chooseByArguments } from '../scripts/support/choose.js';
import { installPackages } from '../scripts/support/install.js';
import { run } from '../scripts/support/run.js';
import { runProgram } from '../server/lifetime.js';

const SUFFIX = '.soak.js';

await runProgram(async ({ stop }) => {
  process.exitCode = 1; // An interrupted run has not passed.
  const known = fs
    .readdirSync(new URL('.', import.meta.url))
    .filter((file) => file.endsWith(SUFFIX))
    .map((file) => file.slice(0, -SUFFIX.length));
  const topics = chooseByArguments(known);
  await installPackages();

  const failed = [];
  for (const topic of topics) {
    console.log(`\n===== ${topic} =====`);
    const { ok } = await run(process.execPath, [`soak/${topic}${SUFFIX}`], { show: true });
    if (!ok) failed.push(topic);
  }
  for (const topic of failed) console.log(`FAILED: ${topic}`);
  console.log(`\n${topics.length - failed.length} passed, ${failed.length} failed`);
  process.exitCode = failed.length > 0 ? 1 : 0;
  await stop();
});
