import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { truthOf } from './support.js';

const SCRIPT = fileURLToPath(new URL('../../scripts/scan.js', import.meta.url));
const scan = (...files) => spawnSync(process.execPath, [SCRIPT, ...files], { encoding: 'utf8' });

test('the scan command prints a line for each file and goes on past a bad one', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'scan-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const [notes, png] = [join(folder, 'notes.jpg'), join(folder, 'osobna č.png')];
  writeFileSync(notes, 'not a picture');
  await sharp(truthOf('id-card').path).ensureAlpha().toColourspace('rgb16').png().toFile(png);
  const files = [truthOf('passport').path, notes, png, truthOf('no-zone').path];

  const { stdout, status } = scan(...files);
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(
    lines.map(({ file }) => file),
    files,
  );
  assert.deepEqual(
    lines.map(({ result }) => result && result.docNumber),
    ['A48207315', null, 'CKD417305', null],
  );
  assert.deepEqual(Object.keys(lines[0]), ['file', 'result', 'ms']);
  assert.match(lines[1].error, /unsupported image format/);
  assert.equal(status, 1);
});

test('without files it says how to use it', () => {
  const { stderr, status } = scan();
  assert.match(stderr, /Usage: npm run scan/);
  assert.equal(status, 2);
});
