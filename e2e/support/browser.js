import assert from 'node:assert/strict';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { findBrowser } from '../../scripts/support/browser.js';
import { projectRoot } from '../../server/paths.js';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };
const WAIT_MS = 30_000;
const QUIET = ['--disable-background-networking', '--disable-component-update', '--disable-quic'];
// Every name but these fails at once, so no test can reach beyond this machine.
const LOCAL_ONLY =
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost';

export const launchBrowser = (args = []) =>
  chromium.launch({ executablePath: findBrowser(), args: [...QUIET, LOCAL_ONLY, ...args] });

/**
 * A page in a phone-sized browser profile of its own. `options` are Playwright's for a context.
 * `close()` fails if anything on the page threw.
 */
export async function openDevice(browser, options) {
  const context = await browser.newContext({ ...PHONE, reducedMotion: 'reduce', ...options });
  context.setDefaultTimeout(WAIT_MS);
  const errors = [];
  context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
  const page = await context.newPage();
  const close = async () => {
    await context.close();
    assert.deepEqual(errors, [], 'The page threw');
  };
  return { page, close };
}

/** Saves a picture of the page under .cache/screenshots, and returns its path. */
export async function screenshot(page, name) {
  const file = path.join(projectRoot, '.cache', 'screenshots', `${name}.png`);
  await page.screenshot({ path: file, animations: 'disabled' });
  return file;
}
