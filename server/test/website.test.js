import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { describe, test } from 'node:test';

import { newHost } from './support/harness.js';
import { addPhoto } from './support/photo.js';
import { guestAt, publishSite } from './support/siteGuest.js';
import { JUNE, siteServer } from './support/siteServer.js';

const { server, guestOn, hostWithSite } = await siteServer();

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
