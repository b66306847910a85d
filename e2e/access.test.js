import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { startStandIn } from '../scripts/standIn/server.js';
import { appForTests } from './support/index.js';
import { TOUR_CLOCK, tourAccount } from './support/tour/account.js';
import { tourDailyWork, tourOffline, tourScan } from './support/tour/daily.js';
import { tourOnboarding, tourSignIn } from './support/tour/entry.js';
import { faultsOn } from './support/tour/faults.js';
import { guideFor } from './support/tour/guide.js';
import { routesMissedBy } from './support/tour/routes.js';
import { tourCatalog, tourSettings } from './support/tour/setUp.js';
import { tourBooking, tourOtherPages } from './support/tour/site.js';

// The longest words on the smallest screen.
const LANGUAGE = 'de';
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  locale: 'de-DE',
  timezoneId: 'Europe/Zagreb',
};

describe('in German on a small phone, in light and dark', () => {
  const app = appForTests({
    clock: TOUR_CLOCK,
    env: { CHANNEL_ALLOW_HOSTS: '127.0.0.1' },
    browserArgs: ['--use-fake-device-for-media-stream'],
  });
  let account;

  before(async () => {
    const standIn = await startStandIn();
    account = await tourAccount(app, standIn, LANGUAGE).finally(standIn.stop);
  });

  function inspector() {
    const [faults, paths] = [[], []];
    async function look(page, name) {
      faults.push(...(await faultsOn(page)).map((fault) => `${name}: ${fault}`));
      paths.push(new URL(page.url()).pathname);
    }
    return { faults, paths, look };
  }

  test('no screen, sheet or state of the app has a serious fault of access', async (t) => {
    const { faults, paths, look } = inspector();
    async function tour(host, ...parts) {
      const guide = guideFor(await app.open(t, { ...SMALL_PHONE, host }), LANGUAGE, look);
      for (const part of parts) await part(guide, account);
    }

    await tour(account.host, tourDailyWork, tourScan, tourOffline, tourCatalog, tourSettings);
    await tour(undefined, tourSignIn, tourOnboarding);

    assert.deepEqual(faults, []);
    assert.deepEqual(routesMissedBy(paths), [], 'Add these routes to e2e/support/tour');
  });

  test('no page of the website or booking engine has a serious fault of access', async (t) => {
    const { url, engineUrl } = account.website;
    const { faults, look } = inspector();
    const page = await app.open(t, { ...SMALL_PHONE, path: url, clock: null });

    await tourBooking(page, url, { checkIn: '2027-07-05', checkOut: '2027-07-10' }, look);
    await tourBooking(page, engineUrl, { checkIn: '2027-07-12', checkOut: '2027-07-17' }, look);
    await tourOtherPages(page, account, look);

    assert.deepEqual(faults, []);
  });
});
