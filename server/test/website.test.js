import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';

import { newHost, startServer } from './support/harness.js';
import { startMailbox } from './support/mailbox.js';
import { addPhoto } from './support/photo.js';
import { guestAt, publishSite } from './support/siteGuest.js';

const NOW = '2030-05-01T08:00:00Z';
const JUNE = { checkIn: '2030-06-06', checkOut: '2030-06-09' };
let mailbox, server;

before(async () => {
  mailbox = await startMailbox();
  server = await startServer({ clock: NOW, env: { SMTP_URL: mailbox.url, TRUST_PROXY: '1' } });
});

after(async () => {
  await server.stop();
  await mailbox.stop();
});

/** The addresses that the server gives name localhost, and it listens on 127.0.0.1. */
const guestOn = (url, network) => guestAt(new URL(new URL(url).pathname, server.url), network);

async function hostWithSite(fields, options) {
  const host = await newHost(server, options);
  const site = await publishSite(host, fields);
  return { host, site, guest: guestOn(site.url), wish: { unitId: host.unit.id, ...JUNE } };
}

const outcome = ({ status, body }) => [status, body.error?.code];

describe('the website record', () => {
  test('keeps to the subdomain rule', async () => {
    const host = await newHost(server);
    for (const subdomain of ['ab', 'a'.repeat(31), 'Villa', 'a_b', 'a.b', '-abc', 'vila šime']) {
      assert.deepEqual(outcome(await host.request('POST', '/website', { subdomain })), [
        400,
        'notASubdomain',
      ]);
    }
    assert.equal((await host.request('POST', '/website/publish')).status, 400);
    assert.equal((await host.post('/website', { subdomain: ' a-1 ' })).status, 'draft');
  });

  test('gives a subdomain to one owner, until that one takes another', async () => {
    const hosts = await Promise.all([newHost(server), newHost(server), newHost(server)]);
    const claim = (host) => host.request('POST', '/website', { subdomain: 'wanted' });
    const statuses = (await Promise.all(hosts.map(claim))).map(({ status }) => status);
    assert.deepEqual(statuses.toSorted(), [200, 409, 409]);
    await hosts[statuses.indexOf(200)].post('/website', { subdomain: 'moved-on' });
    assert.equal((await claim(hosts[statuses.indexOf(409)])).status, 200);
  });

  test('is public only while published, also at its subdomain', async () => {
    const host = await newHost(server);
    const guest = guestOn(
      (await host.post('/website', { subdomain: 'mare', status: 'published' })).url,
    );
    assert.equal((await guest.get()).status, 404);

    await host.post('/website/publish');
    assert.match((await guest.get()).text, /Apartmani Perić.*Villa Mare.*Olive/);
    const [response] = await once(
      http.get(server.url, { headers: { host: 'mare.localhost' } }),
      'response',
    );
    assert.match(await readText(response), /action="\/search#offers".*Olive/s);

    await host.post('/website/unpublish');
    assert.equal((await guest.get()).status, 404);
  });

  test('previews edits without saving them or taking a booking', async () => {
    const { host, guest, wish } = await hostWithSite({ title: 'Live title' });
    const { path } = await host.post('/website/preview', { title: 'Tried title' });
    const previewer = guestAt(server.url + path);
    assert.match((await previewer.get()).text, /Tried title/);
    assert.match((await guest.get()).text, /Live title/);
    assert.match((await previewer.book(wish)).text, /no request was sent/);
    assert.deepEqual(await host.list('/reservations'), []);
    assert.equal((await guestAt(`${server.url}${path}x`).get()).status, 404);
  });

  test('shows the photos of its own units only', async () => {
    const { host, guest } = await hostWithSite();
    const photoOf = async (unit) => guest.get(`/photos/${await addPhoto(server, host, unit)}`);
    assert.equal((await photoOf(host.unit)).headers.get('content-type'), 'image/jpeg');
    assert.equal((await photoOf(await host.addUnit({ name: 'Private' }))).status, 404);
  });

  test('stays under 50 kB with 100 units', async () => {
    const host = await newHost(server);
    await Promise.all(
      Array.from({ length: 99 }, (_, n) => host.addUnit({ name: `Apartment ${n}` })),
    );
    const guest = guestOn((await publishSite(host, { about: 'č'.repeat(3000) })).url);
    for (const { html } of [await guest.get(), await guest.get('/search', JUNE)]) {
      assert.ok(html.includes('Apartment 98') && Buffer.byteLength(html) < 50_000);
    }
  });
});

describe('the search', () => {
  test('offers what is free and on sale, and names no other guest or plan', async () => {
    const host = await newHost(server);
    const names = ['Taken', 'Small', 'Unplanned', 'Weekly', 'Unlisted'];
    const [taken, , unplanned, weekly, unlisted] = await Promise.all(
      names.map((name) => host.addUnit({ name, maxGuests: name === 'Small' ? 1 : 4 })),
    );
    const plan = (unit, fields) =>
      host.post('/rate-plans', {
        name: 'Secret',
        unitIds: [unit.id],
        pricePerNight: 80,
        ...fields,
      });
    await plan(host.unit, { weekendPrice: 100 });
    await plan(unplanned, { validFrom: '2030-07-01' });
    await plan(weekly, { minStay: 7 });
    await host.book('2030-06-08', '2030-06-10', { unitId: taken.id });
    const unitIds = (await host.list('/units'))
      .map(({ id }) => id)
      .filter((id) => id !== unlisted.id);
    const guest = guestOn((await publishSite(host, { unitIds })).url);

    const { text } = await guest.get('/search', { ...JUNE, adults: 2 });
    const [free, others] = text.split('Not available');
    assert.deepEqual(free.match(/€[\d.]+/g), ['€280.00']);
    assert.match(others, /Taken Sorry, some of these nights/);
    assert.match(others, /Small Too many guests/);
    assert.match(others, /Unplanned These dates cannot be booked/);
    assert.match(others, /Weekly The minimum stay for these dates is 7/);
    assert.doesNotMatch(text, /Đurđević|Secret|Unlisted/);
    assert.equal((await guest.review({ unitId: unlisted.id, ...JUNE })).status, 404);
  });

  test("answers bad input with a reason in the website's language", async () => {
    const { guest, wish } = await hostWithSite({ language: 'de' });
    const past = await guest.get('/search', { checkIn: '2030-04-30', checkOut: '2030-05-02' });
    assert.match(past.text, /nicht in der Vergangenheit/);
    const answers = await Promise.all([
      guest.get('/search', { checkIn: JUNE.checkOut, checkOut: JUNE.checkIn }),
      guest.get('/search?checkIn=a&checkIn=b&adults=1e99'),
      guest.get('/stay'),
      guest.post('/request', {}),
      guest.review({ ...wish, children: '-1' }),
      guest.review({ ...wish, email: 'two@example.com, three@example.com' }),
    ]);
    for (const { status, html } of answers) {
      assert.equal(status, 400);
      assert.match(html, /lang="de".*(role="alert"|class="error")/s);
    }
    assert.match(answers.at(-1).html, /value="Jürgen"/);
  });
});

describe('a request', () => {
  test("is a pending reservation at the engine's price, with a mail to each side", async () => {
    const { host, guest, wish } = await hostWithSite(
      { language: 'hr' },
      { owner: { accommodationTaxRate: 13 } },
    );
    const breakfast = await host.post('/extras', {
      name: 'Doručak',
      price: 10,
      chargeBy: 'perGuestNight',
    });
    await host.post('/promotions', { name: 'Ljeto', type: 'percent', value: 10, code: 'SUN' });
    const email = 'jurgen@example.com';
    const notForGuests = { agreedPrice: 1, status: 'confirmed', source: 'direct' };
    const chosen = { promoCode: ' sun', [`extra.${breakfast.id}`]: 1 };
    const { text } = await guest.book({ ...wish, ...chosen, ...notForGuests, email });

    assert.match(
      text,
      /Vaš je upit poslan.*300,00.*Ljeto .30,00.*6 × Doručak 60,00.*35,10.*365,10/,
    );
    const [{ status, source, grandTotal, commission }] = await host.list('/reservations');
    assert.deepEqual(
      [status, source, grandTotal, commission],
      ['pending', 'website', '365.10', '0.00'],
    );
    const [toGuest, toOwner] = [await mailbox.next(email), await mailbox.next(host.email)];
    assert.match(toGuest.text, /Hvala.*Olive.*365,10/s);
    assert.match(toOwner.text, /€365.10.*Jürgen Weiß/s);
    assert.deepEqual([toGuest.replyTo.text, toOwner.replyTo.text], [host.email, email]);
  });

  test('books once however often it is sent', async () => {
    const { host, guest, wish } = await hostWithSite();
    const { hidden } = await guest.review(wish);
    const answers = await Promise.all([1, 2, 3, 4].map(() => guest.post('/request', hidden)));
    answers.push(await guest.post('/review', hidden));
    for (const { text } of answers) assert.match(text, /Your request has been sent/);
    assert.equal((await host.list('/reservations')).length, 1);
  });

  test('is refused kindly when the nights were taken meanwhile', async () => {
    const { host, guest, wish } = await hostWithSite();
    const reviews = [await guest.review(wish), await guest.review(wish)];
    const answers = await Promise.all(reviews.map(({ hidden }) => guest.post('/request', hidden)));
    const [{ text }, ...moreRefused] = answers.filter(({ status }) => status === 409);
    assert.match(text, /Sorry, some of these nights are already taken/);
    assert.doesNotMatch(text, /Weiß/);
    assert.deepEqual([moreRefused.length, (await host.list('/reservations')).length], [0, 1]);
  });

  test('is shown again when the price has changed', async () => {
    const { host, guest, wish } = await hostWithSite();
    const { hidden } = await guest.review(wish);
    await host.post('/units', { id: host.unit.id, basePrice: 120 });
    const again = await guest.post('/request', hidden);
    assert.match(again.text, /The price has just changed.*€360.00/);
    await guest.post('/request', again.hidden);
    assert.deepEqual(
      (await host.list('/reservations')).map((stay) => stay.grandTotal),
      ['360.00'],
    );
  });

  test('can be open three times for one email or one network', async () => {
    const { host, site } = await hostWithSite();
    const book = async (month, network, fields) => {
      const dates = { checkIn: `2031-0${month}-01`, checkOut: `2031-0${month}-03` };
      return (await guestOn(site.url, network).book({ unitId: host.unit.id, ...dates, ...fields }))
        .status;
    };
    const sameEmail = await Promise.all(
      [1, 2, 3, 4].map((n) => book(n, `192.0.2.${n}`, { email: 'Keen@example.com' })),
    );
    const sameNetwork = await Promise.all([5, 6, 7, 8].map((n) => book(n, `2001:db8::${n}`)));
    for (const statuses of [sameEmail, sameNetwork])
      assert.deepEqual(statuses.sort(), [200, 200, 200, 429]);

    const [first] = await host.list('/reservations');
    await host.post(`/reservations/${first.id}/status`, { status: 'confirmed' });
    assert.equal(await book(9, '192.0.2.9', { email: 'keen@example.com' }), 200);
  });

  test('comes from the booking engine too, which another site may frame', async () => {
    const { host, site, guest, wish } = await hostWithSite();
    const engine = guestOn(site.engineUrl);
    assert.match(
      (await guest.get()).headers.get('content-security-policy'),
      /frame-ancestors 'none'/,
    );
    assert.equal((await engine.get()).status, 404);

    await host.post('/website/unpublish', { engineOn: true });
    const { headers } = await engine.book(wish);
    assert.match(headers.get('content-security-policy'), /frame-ancestors \*/);
    assert.equal(headers.get('x-frame-options'), null);
    await host.post('/website', { commissionRate: '2,5' });
    await engine.book({ ...wish, checkIn: '2030-07-01', checkOut: '2030-07-03' });
    const booked = (await host.list('/reservations')).map(({ source, commission }) => [
      source,
      commission,
    ]);
    assert.deepEqual(booked, [
      ['engine', '0.00'],
      ['engine', '5.00'],
    ]);
  });

  test('keeps markup and javascript: addresses as text, on pages and in mail', async () => {
    const typed = `"'><img src=x onerror=alert(1)></textarea><a href="javascript:alert(1)">{{x}} $t(site.send)`;
    const texts = Object.fromEntries(
      ['title', 'intro', 'about', 'contact', 'terms'].map((name) => [name, typed]),
    );
    const named = { name: typed, addressText: typed };
    const { host, guest, wish } = await hostWithSite(texts, { property: named, unit: named });
    const extra = await host.post('/extras', { name: typed, price: 5 });
    await host.post('/promotions', { name: typed, type: 'fixed', value: 5 });
    const email = 'markup@example.com';
    const fields = {
      ...wish,
      email,
      firstName: typed,
      notes: typed,
      [typed]: typed,
      [`extra.${extra.id}`]: 1,
    };
    const pages = [
      await guest.get(),
      await guest.get('/search', JUNE),
      await guest.get('/search', { checkIn: typed }),
      await guest.review({ ...fields, promoCode: '<img src=x>' }),
      await guest.review(fields),
      await guest.book({ ...fields, lastName: 'X\r\nBcc: other@example.com' }),
    ];
    for (const { html, text } of pages) {
      assert.ok(text.includes(typed));
      assert.doesNotMatch(html, /<img src=x|href="javascript|<script/i);
    }
    for (const address of [email, host.email]) {
      const { html, text, recipients } = await mailbox.next(address);
      assert.deepEqual([html, text.includes(typed), recipients], [false, true, [address]]);
    }
  });

  test('lapses after 48 hours unless it is confirmed, and the guest hears either way', async () => {
    const { host, guest, wish } = await hostWithSite();
    await guest.book({ ...wish, email: 'old@example.com' });
    await guest.book({
      ...wish,
      checkIn: '2030-07-01',
      checkOut: '2030-07-03',
      email: 'lucky@example.com',
    });
    await server.setClock('2030-05-01T10:00:00Z');
    await guest.book({ ...wish, checkIn: '2030-08-01', checkOut: '2030-08-03' });
    const [old, lucky] = await host.list('/reservations');
    await host.post(`/reservations/${lucky.id}/status`, { status: 'confirmed' });
    await server.setClock('2030-05-03T09:00:00Z');

    const subjects = async (address) =>
      [await mailbox.next(address), await mailbox.next(address)]
        .map(({ subject }) => subject)
        .join();
    assert.match(await subjects('old@example.com'), /has lapsed/);
    assert.match(await subjects('lucky@example.com'), /is confirmed/);
    const statuses = (await host.list('/reservations')).map(({ status }) => status);
    assert.deepEqual(statuses, ['cancelled', 'confirmed', 'pending']);
    const history = await host.list(`/reservations/${old.id}/history`);
    assert.deepEqual(
      history.map(({ by }) => by.kind),
      ['guest', 'system'],
    );
  });
});
