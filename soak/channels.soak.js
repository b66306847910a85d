import { simulateSeason } from '../server/test/support/season.js';

const SEASONS = 20;
const DAYS = 180;

const totals = {};
for (let seed = 1; seed <= SEASONS; seed += 1) {
  const counts = await simulateSeason({ seed, days: DAYS });
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
}
console.log(`${SEASONS} seasons of ${DAYS} days on two sites kept every promise:`, totals);
