import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';

import { projectRoot } from '../server/paths.js';
import { appForTests, screenshot } from './support/index.js';
import { button, field, seeStatus, seeText } from './support/stays.js';

const CLOCK = '2027-01-06T10:00:00Z';
const CONTACT = { phone: '+385911234567', email: 'mirela@example.com' };
const PASSPORT = {
  'First name': 'Mirela June',
  'Last name': 'Van Der Oskel',
  'Document number': 'A48207315',
  Nationality: 'USA',
  'Date of birth': '1988-04-17',
  'Expiry date': '2033-09-02',
};

const drawn = (name) => path.join(projectRoot, 'mrz/test/frames', `${name}.jpg`);
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-camera-'));
const film = path.join(folder, 'camera.mjpeg');
after(() => fs.rmSync(folder, { recursive: true }));

/** Chromium reads the file each time the camera opens. */
const holdUp = (name) => fs.copyFileSync(drawn(name), film);
holdUp('passport');

describe('the document scan', () => {
  const app = appForTests({
    clock: CLOCK,
    browserArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  });

  async function openStay(t, options = { permissions: ['camera'] }) {
    const host = await app.newHost();
    const leadGuest = { firstName: 'Mirela', lastName: 'Oskel', ...CONTACT };
    const stay = await host.book('2027-01-06', '2027-01-09', { leadGuest, children: 2 });
    const page = await app.open(t, { host, path: `/reservations/${stay.id}`, ...options });
    await seeStatus(page, 'Confirmed');
    return { page, guests: () => host.list(`/guests?reservationId=${stay.id}`) };
  }

  const openScan = (page) => button(page, 'Scan documents').first().click();

  const allSent = (page) => page.getByText('Not sent').first().waitFor({ state: 'detached' });

  async function checkIn(page) {
    await button(page, 'Save').click();
    await button(page, 'Check in').click();
    await seeStatus(page, 'Checked in');
  }

  async function choosePhoto(page, name) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Choose a photo').click();
    await (await choosing).setFiles(drawn(name));
  }

  for (const offline of [false, true]) {
    const network = offline ? ', with the network off' : '';
    test(`acceptance 6: a scanned passport fills in the guest and allows Check in${network}`, async (t) => {
      holdUp('passport');
      const { page, guests } = await openStay(t);
      await page.evaluate(() => globalThis.document.fonts.ready);
      await page.context().setOffline(offline);
      await openScan(page);
      await seeText(page, 'Check the details');
      for (const [label, value] of Object.entries(PASSPORT)) {
        assert.equal(await field(page, label).inputValue(), value);
      }
      await screenshot(page, 'scan-review');
      await checkIn(page);

      await page.context().setOffline(false);
      await allSent(page);
      const [lead, ...others] = await guests();
      assert.deepEqual(others, []);
      assert.deepEqual(lead, { ...lead, ...CONTACT, isLead: true, docNumber: 'A48207315' });
      assert.ok(lead.scannedAt);
    });
  }

  test('acceptance 7: with the camera denied, the message and the manual form appear', async (t) => {
    const { page } = await openStay(t, { permissions: [] });
    await openScan(page);
    await seeText(page, 'Camera access is off');
    await screenshot(page, 'scan-denied');
    await button(page, 'Open Settings').click();
    await seeText(page, 'Allow the camera in your browser');
    await screenshot(page, 'scan-settings');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
    for (const [label, value] of Object.entries(PASSPORT)) await field(page, label).fill(value);
    await checkIn(page);
  });

  test('a family: a repeat, an expired document, failed check digits and a child', async (t) => {
    holdUp('passport');
    const { page, guests } = await openStay(t);
    await openScan(page);
    await button(page, 'Save and scan next').click();
    await seeText(page, 'Saving updates that guest');
    holdUp('no-zone');
    await button(page, 'Save and scan next').click();
    await seeText(page, 'Turn the card over');
    await screenshot(page, 'scan-camera');
    await button(page, 'Take picture').click();
    await seeText(page, 'No lines with <<< were found');

    await choosePhoto(page, 'passport-expired');
    await seeText(page, 'This document expired');
    await screenshot(page, 'scan-expired');
    await button(page, 'Save and scan next').click();

    await choosePhoto(page, 'passport-bad-check');
    await seeText(page, 'The check digits do not match');
    await seeText(page, 'Check this');
    await screenshot(page, 'scan-failed');
    await button(page, 'Save and scan next').click();
    await button(page, 'They match, save').click();

    await button(page, 'Type in a guest').click();
    await field(page, 'First name').fill('Pia');
    await field(page, 'Last name').fill('Oskel');
    await button(page, 'Save').click();
    await seeStatus(page, 'Confirmed');
    await allSent(page);
    const names = (await guests()).map((guest) => guest.firstName);
    assert.deepEqual(names.sort(), ['Bridie', 'Mirela June', 'Pia', 'Verena']);
  });
});
