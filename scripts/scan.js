// Usage: npm run scan -- FILE...
import { resolve } from 'node:path';
import moment from 'moment';
import { readFrame } from '../mrz/index.js';
import { loadFrame } from '../mrz/tools/picture.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run scan -- FILE...   (JPEG or PNG pictures of travel documents)');
  process.exit(2);
}

const today = moment().format('YYYY-MM-DD');
for (const file of files) {
  try {
    // npm runs scripts in the project's root, whichever folder it was called from.
    const frame = await loadFrame(resolve(process.env.INIT_CWD ?? '', file));
    const started = performance.now();
    const result = readFrame(frame, { today });
    const ms = Math.round(10 * (performance.now() - started)) / 10;
    console.log(JSON.stringify({ file, result, ms }));
  } catch (error) {
    console.log(JSON.stringify({ file, result: null, ms: 0, error: error.message }));
    process.exitCode = 1;
  }
}
