// A new host's June, from sign-up to the month's figures, done through the screens alone.
// A picture of each step, the PDFs and the register are left in .cache/screenshots/season-*.
import { after, describe, test } from 'node:test';

import { appForTests } from '../e2e/support/index.js';
import { startStandIn } from '../scripts/standIn/server.js';
import { handsOn, wordsIn } from './support/hands.js';
import { passportCamera } from './support/passports.js';
import * as guests from './support/seasonGuests.js';
import * as setUp from './support/seasonSetUp.js';

const REGION = { currency: 'EUR', timeZone: 'Europe/Vienna' };
const PHONES = [
  { language: 'en', locale: 'en-GB', viewport: { width: 390, height: 844 } },
  { language: 'de', locale: 'de-AT', viewport: { width: 320, height: 568 } },
];
const CHAPTERS = [
  setUp.signUp,
  setUp.setUpProperties,
  setUp.setPrices,
  setUp.connectFeed,
  guests.takeBookings,
  guests.checkInOffline,
  guests.invoiceAndExtend,
  guests.cancelInvoicedStay,
  guests.settleConflict,
  guests.invoiceChannelStay,
  guests.closeMonth,
];

const morningOf = (day) => `${day}T08:00:00Z`;

const camera = passportCamera();
after(camera.putAway);

async function walkThrough(t, app, { language, ...phone }) {
  const site = await startStandIn();
  t.after(site.stop);
  const page = await app.open(t, {
    ...phone,
    timezoneId: REGION.timeZone,
    permissions: ['camera'],
  });
  const words = await wordsIn(language, REGION);
  const host = handsOn(page, { ...words, album: `season-${language}` });
  const walk = {
    ...words,
    language,
    page,
    host,
    site,
    camera,
    /** An amount as the host would write it. */
    typed: (amount) => (language === 'en' ? amount : amount.replace('.', ',')),
    async wakeOn(day) {
      await app.server.setClock(morningOf(day));
      await page.clock.setSystemTime(morningOf(day));
      await page.goto('/');
    },
  };
  for (const chapter of CHAPTERS) {
    await chapter(walk).catch(async (error) => {
      await host.look(`failed-${chapter.name}`);
      throw error;
    });
  }
}

for (const phone of PHONES) {
  describe(`in ${phone.locale}, ${phone.viewport.width} points wide`, () => {
    const app = appForTests({
      clock: morningOf('2027-06-07'),
      env: { CHANNEL_ALLOW_HOSTS: '127.0.0.1' },
      browserArgs: camera.browserArgs,
    });
    test('a new host works through a season', (t) => walkThrough(t, app, phone));
  });
}
