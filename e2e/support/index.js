import { after, before } from 'node:test';
import { buildWebApp } from '../../scripts/support/webBuild.js';
import { newHost, startServer } from '../../server/test/support/harness.js';
import { launchBrowser, openDevice } from './browser.js';

export { screenshot } from './browser.js';

function storedSession(server, { token, owner }) {
  const session = { name: 'rentals.session', value: JSON.stringify({ token, ownerId: owner.id }) };
  return { origins: [{ origin: server.url, localStorage: [session] }] };
}

/**
 * Starts the real server and Chromium, building the browser app first if it is stale. `browserArgs`
 * go to Chromium and the other options to `startServer`.
 */
export async function startApp({ browserArgs, ...serverOptions } = {}) {
  await buildWebApp();
  const server = await startServer(serverOptions);
  const browser = await launchBrowser(browserArgs).catch(async (error) => {
    await server.stop();
    throw error;
  });

  /**
   * Opens `path` on a device of its own, signed in as `host` if one is given. With a server clock,
   * the device's starts from the same instant unless `clock` says otherwise. The other options go
   * to Playwright's context. The test `t` closes the device, and fails if the page threw.
   */
  async function open(t, { host, path = '/', clock = serverOptions.clock, ...options } = {}) {
    const { page, close } = await openDevice(browser, {
      baseURL: server.url,
      storageState: host && storedSession(server, host),
      ...options,
    });
    t?.after(close);
    if (clock) await page.clock.setSystemTime(clock);
    await page.goto(path);
    return page;
  }

  return {
    server,
    open,
    newHost: (options) => newHost(server, options),
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}

/** `startApp` for the tests of one file. The result is filled in before the first of them runs. */
export function appForTests(options) {
  const app = {};
  before(async () => Object.assign(app, await startApp(options)));
  after(() => app.stop?.());
  return app;
}
