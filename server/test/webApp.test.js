import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import zlib from 'node:zlib';
import express from 'express';
import { webApp } from '../middleware/webApp.js';

const SCRIPT = `/index-${'a1'.repeat(16)}.js`;
const folder = fs.mkdtempSync(path.join(os.tmpdir(), '.rentals-test-'));
let server;

const get = (address, encoding = 'identity') =>
  fetch(`http://127.0.0.1:${server.address().port}${address}`, {
    headers: { 'Accept-Encoding': encoding },
  });

before(async () => {
  fs.writeFileSync(`${folder}/index.html`, 'page');
  fs.writeFileSync(folder + SCRIPT, 'script');
  fs.writeFileSync(`${folder}${SCRIPT}.gz`, zlib.gzipSync('script'));
  fs.writeFileSync(`${folder}${SCRIPT}.br`, zlib.brotliCompressSync('script'));
  server = express().use(webApp(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});
after(() => {
  server.close().closeAllConnections();
  fs.rmSync(folder, { recursive: true });
});

for (const [accepted, sent] of [
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
]) {
  test(`a browser that accepts "${accepted}" gets a script that it can keep`, async () => {
    const response = await get(SCRIPT, accepted);
    assert.equal(response.headers.get('content-encoding'), sent);
    assert.match(response.headers.get('content-type'), /javascript/);
    assert.match(response.headers.get('cache-control'), /immutable/);
    assert.equal(await response.text(), 'script');
  });
}

test('any screen address opens the app, which is checked for a new version each time', async () => {
  for (const address of ['/', '/reservations/7']) {
    const response = await get(address);
    assert.equal(response.headers.get('cache-control'), 'no-cache');
    assert.equal(await response.text(), 'page');
  }
});

test('a missing file or API route is not answered with the app', async () => {
  assert.equal((await get('/index-old.js')).status, 404);
  assert.equal((await get('/api/nothing')).status, 404);
});
