import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { webAppDir } from '../../server/paths.js';
import { fingerprint, isStamped } from './fingerprint.js';
import { mustSucceed, runExpo } from './run.js';

const INPUTS = ['package-lock.json', 'engine', 'mrz', 'mobile', 'scripts/support/webBuild.js'];
const NOT_INPUTS = /^\w+\/(node_modules|test|tools|dist|android|ios|\.expo)$/;
const COMPRESSIBLE = /\.(js|css|ttf|json|svg)$/;
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const stampFile = path.join(webAppDir, '.inputs');

async function addCompressedTwins(file) {
  const content = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(content, BROTLI_OPTIONS));
}

/** Exports the app for the browser, unless nothing that it is made from has changed. */
export async function buildWebApp() {
  const bakedIn = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const inputs = fingerprint(INPUTS, { skipped: NOT_INPUTS, extra: String(bakedIn.sort()) });
  if (isStamped(stampFile, inputs)) return;
  console.log('Building the app for the browser (up to two minutes the first time)...');
  await mustSucceed(
    runExpo(['export', '--platform', 'web', '--output-dir', webAppDir]),
    'The app could not be built.',
  );
  const files = fs.readdirSync(webAppDir, { recursive: true });
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => addCompressedTwins(path.join(webAppDir, file))),
  );
  fs.writeFileSync(stampFile, inputs);
}
