// Each backup named here holds the same invented account, as one format stored it on 1 July 2026:
// three channels, a website with an open request, corrected invoices and a device's receipt.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { airbnbCalendar } from '../../../scripts/standIn/calendars.js';
import { startStandIn } from '../../../scripts/standIn/server.js';
import { rentals, scratchFolder } from '../support/command.js';
import { emptyDatabase, signedOut, startServer } from '../support/harness.js';
import { clientOf } from '../support/host.js';
import { startMailbox } from '../support/mailbox.js';
import { guestAt } from '../support/siteGuest.js';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
// The open request is more than 48 hours old by then, and the stored sign-in still lasts.
const clock = '2026-07-03T10:00:00Z';

for (const name of ['format-1-channels', 'format-2']) {
  describe(`the data in ${name}.backup`, () => {
    const known = JSON.parse(fs.readFileSync(beside(`${name}.json`)));
    let database, mailbox, site, server, host;

    before(async () => {
      [database, mailbox, site] = [
        await emptyDatabase(),
        await startMailbox(),
        await startStandIn(),
      ];
      const env = { DATA_DIR: scratchFolder(), MONGO_URL: database.url };
      const restore = ['restore', beside(`${name}.backup`), '--last-invoice', 'unchanged'];
      const { code, output } = await rentals(restore, { env });
      assert.equal(code, 0, output);
      const outside = { SMTP_URL: mailbox.url, CHANNEL_ALLOW_HOSTS: '127.0.0.1' };
      server = await startServer({ env: { ...env, ...outside }, clock });
      host = clientOf(server, known.token);
    });

    after(async () => {
      for (const each of [server, site, mailbox, database]) await each?.stop();
    });

    const channelNamed = async (wanted) =>
      (await host.list('/channels')).find((channel) => channel.name === wanted);

    /** The stand-in's port is another in each run. A new address leaves all else as it is stored. */
    async function syncAt(channelName, url) {
      const { id } = await host.post('/channels', {
        id: (await channelNamed(channelName)).id,
        url,
      });
      const { status, lastError } = await host.post(`/channels/${id}/sync`);
      assert.equal(status, 'connected', lastError);
      const own = (await host.list('/reservations')).filter(({ channelId }) => channelId === id);
      return own.map((stay) => `${stay.checkIn} ${stay.checkOut} ${stay.status}`).sort();
    }

    test('lapses its open request, and mails the conflict that was still owed', async () => {
      assert.match((await mailbox.next('juergen@example.com')).subject, /has lapsed/);
      const { subject, text } = await mailbox.next(known.email);
      assert.equal(subject, 'Double booking: Fig');
      assert.match(text, /Sofia Rossi.*Lukas Vogt/s);
    });

    test('knows the bookings and closures of its calendar feeds again', async () => {
      const blocks = await host.list('/blocks');
      const moved = { ref: 'HM1', checkIn: '2026-07-10', checkOut: '2026-07-14' };
      const closure = { checkIn: '2026-11-01', checkOut: '2026-12-01' };
      site.overrides.set('/feeds/airbnb.ics', { body: airbnbCalendar([moved], [closure]) });
      assert.deepEqual(await syncAt('Airbnb', site.feedUrl('airbnb')), [
        '2026-07-10 2026-07-14 confirmed',
        '2026-08-10 2026-08-13 cancelled',
      ]);
      site.tell('book B1 booking 2026-07-05 2026-07-08');
      site.tell('book B2 booking 2026-10-01 2026-12-01');
      assert.deepEqual(await syncAt('Booking.com', site.feedUrl('booking')), [
        '2026-07-05 2026-07-08 confirmed',
      ]);
      assert.deepEqual([blocks.length, await host.list('/blocks')], [2, blocks]);

      const { pathname } = new URL((await channelNamed('Airbnb')).exportUrl);
      assert.match(await (await fetch(server.url + pathname)).text(), /DTSTART.*20260720/);
    });

    test('signs in to its channel manager, and matches a cancellation to the stored booking', async () => {
      site.hotel.waiting.push({ ref: 'X1', status: 'Cancelled', createdAt: clock, at: clock });
      assert.deepEqual(await syncAt('Manager', site.login.url), [
        '2026-06-30 2026-07-04 checkedIn',
        '2026-08-03 2026-08-06 cancelled',
      ]);
      const alerts = await host.list('/alerts');
      assert.deepEqual(
        alerts.map(({ kind }) => kind),
        ['cancelledAfterArrival'],
      );
    });

    test('serves its website and booking engine', async () => {
      for (const path of ['/sites/villa-mare', '/book/villa-mare']) {
        assert.match((await guestAt(server.url + path).get()).text, /Villa Mare by the sea/);
      }
    });

    test('does not bring back a removed payment whose change is sent again', async () => {
      const { results } = await host.post('/changes', [known.sentChange]);
      const stay = await host.get(`/reservations/${known.sentChange.fields.reservationId}`);
      assert.deepEqual([results[0].outcome, stay.paidTotal], ['applied', '40.00']);
    });

    test('keeps a PDF to the byte, and numbers on after its credit notes', async () => {
      const first = (await host.list('/invoices')).find(({ sequence }) => sequence === 1);
      const pdf = await host.get(`/invoices/${first.id}/pdf`);
      assert.equal(createHash('sha256').update(pdf).digest('hex'), known.pdfSha256);
      const { reservationId } = known.sentChange.fields;
      assert.equal((await host.post('/invoices', { reservationId })).number, 'AP-2026-00005');
    });

    test('takes a recovery code for its second step', async () => {
      const { email, password, recoveryCode: code } = known;
      const { challenge } = await signedOut(server).post('/auth/login', { email, password });
      const { owner } = await signedOut(server).post('/auth/2fa', { challenge, code });
      assert.equal(owner.twoFactor, true);
    });
  });
}
