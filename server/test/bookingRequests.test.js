import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { JUNE, siteServer } from './support/siteServer.js';

const { server, mailbox, guestOn, hostWithSite } = await siteServer();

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
