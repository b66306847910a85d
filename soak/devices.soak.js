// Usage: node soak/devices.soak.js [RUNS] [FIRST_SEED]
import { simulate } from '../server/test/devices/simulation.js';
import { startServer } from '../server/test/support/harness.js';

const STEPS = 400;
const [runs = 40, firstSeed = 1] = process.argv.slice(2).map(Number);

const first = await startServer();
const second = await startServer({ beside: first });
const totals = {};
try {
  for (let seed = firstSeed; seed < firstSeed + runs; seed += 1) {
    process.stdout.write(`Seed ${seed}: `);
    const counts = await simulate([first, second], { seed, steps: STEPS });
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    console.log('all three devices agree');
  }
  console.table(totals);
} finally {
  await second.stop();
  await first.stop();
}
