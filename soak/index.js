// Usage: npm run soak [-- TOPIC...]
import { runTopics } from '../scripts/support/runTopics.js';

await runTopics('soak');
