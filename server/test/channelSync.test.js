import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import ICAL from 'ical.js';

import { addDays, nightsOf } from '#engine';
import { channelServer, hostWithStandIn, JUNE_FIRST } from './support/channels.js';
import { startServer } from './support/harness.js';

const context = channelServer();
const setUp = (t) => hostWithStandIn(t, context.server);
const READ = 'OTA_Read:GuestRequests';

async function until(holds) {
  for (let tries = 0; !(await holds()); tries += 1) {
    assert.ok(tries < 600, `Waited in vain for ${holds}`);
    await pause(50);
  }
}

async function exportedNights({ exportUrl }) {
  const text = await (await fetch(exportUrl)).text();
  assert.doesNotMatch(text, /Ana|Đurđević/);
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event))
    .flatMap(({ startDate, endDate }) =>
      nightsOf({ checkIn: `${startDate}`, checkOut: `${endDate}` }),
    );
}

test('an export holds all closed nights but those that its site sold, and can be replaced', async (t) => {
  const { site, host, connectFeed, sync } = await setUp(t);
  await host.book('2027-06-10', '2027-06-12');
  await host.post('/blocks', {
    unitId: host.unit.id,
    checkIn: '2027-07-01',
    checkOut: '2027-07-02',
  });
  site.tell('book HM1 airbnb 2027-06-20 2027-06-21');
  const airbnb = await sync(await connectFeed('airbnb'));
  const exportOnly = await connectFeed('none', { url: '' });

  assert.deepEqual(await exportedNights(airbnb), ['2027-06-10', '2027-06-11', '2027-07-01']);
  assert.deepEqual(await exportedNights(exportOnly), [
    '2027-06-10',
    '2027-06-11',
    '2027-06-20',
    '2027-07-01',
  ]);
  const replaced = await host.post(`/channels/${airbnb.id}/export-address`);
  assert.equal((await fetch(airbnb.exportUrl)).status, 404);
  assert.equal((await exportedNights(replaced)).length, 3);
});

test('an unchanged, cut-off or oversized feed writes no reservation', async (t) => {
  const { site, host, connectFeed, sync } = await setUp(t);
  site.tell('book HM1 airbnb 2027-06-20 2027-06-21');
  const channel = await sync(await connectFeed('airbnb'));
  const before = await host.list('/reservations');
  assert.equal((await sync(channel)).status, 'connected');
  const faults = {
    calendarCutOff: { body: 'BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nUID:a\r\n' },
    answerTooLarge: { body: 'x'.repeat(6_000_000) },
    siteUnreachable: (res) => res.writeHead(200).write('BEGIN:VCAL', () => res.destroy()),
    addressRedirects: { status: 302, headers: { location: '/feeds/airbnb.ics' } },
  };
  for (const [code, reply] of Object.entries(faults)) {
    site.overrides.set('/feeds/airbnb.ics', reply);
    assert.equal((await sync(channel)).fault.code, code);
  }
  assert.deepEqual(await host.list('/reservations'), before);
});

test('a loopback host that is not listed is never called, after a redirect neither', async (t) => {
  const { site, host, connectFeed, sync } = await setUp(t);
  // The same stand-in, under a name that the server's list lacks.
  const unlisted = site.feedUrl('hidden').replace('127.0.0.1', 'localhost');
  const secure = unlisted.replace('http:', 'https:');
  const plain = await host.request('POST', '/channels', {
    protocol: 'ical',
    url: unlisted,
    unitId: host.unit.id,
  });
  assert.equal(plain.body.error.code, 'addressNotSecure');
  assert.equal((await sync(await connectFeed('', { url: secure }))).fault.code, 'addressPrivate');

  const redirected = await connectFeed('airbnb');
  for (const [location, code] of [
    [secure, 'addressPrivate'],
    [unlisted, 'addressNotSecure'],
  ]) {
    site.overrides.set('/feeds/airbnb.ics', { status: 302, headers: { location } });
    assert.equal((await sync(redirected)).fault.code, code);
  }
  assert.ok(site.requests.every(({ path }) => !path.includes('hidden')));
});

test('an overlap is flagged and mailed once, and secrets never come back', async (t) => {
  const { site, host, connectHotel, sync } = await setUp(t);
  await host.book('2027-06-10', '2027-06-13');
  site.tell('book X1 APT1 2027-06-12 2027-06-14 200.00');
  const channel = await sync(await sync(await connectHotel()));
  const mails = () =>
    context.server.output.split(`Mail to ${host.email}: Double booking: Olive`).length - 1;
  await until(mails);
  assert.equal(mails(), 1);
  assert.deepEqual(
    (await host.list('/reservations')).map(({ conflict }) => conflict),
    [false, true],
  );
  assert.doesNotMatch(
    JSON.stringify(channel) + context.server.output,
    /stand-in password|\/alpinebits/,
  );
});

test('messages that repeat after a lost receipt are applied once', async (t) => {
  const { site, host, connectHotel, sync } = await setUp(t);
  for (const message of [
    'book X1 APT1 2027-06-12 2027-06-14 200.00',
    'move X1 2027-06-13 2027-06-15',
    'cancel X1',
  ])
    site.tell(message);
  site.overrides.set('OTA_NotifReport:GuestRequests', { status: 500 });
  const channel = await sync(await connectHotel());
  assert.equal(channel.status, 'error');
  const before = await host.list('/reservations');
  site.overrides.clear();
  assert.equal((await sync(channel)).status, 'connected');
  assert.deepEqual(await host.list('/reservations'), before);
  assert.deepEqual(
    before.map(({ status, checkIn }) => [status, checkIn]),
    [['cancelled', '2027-06-13']],
  );
  assert.deepEqual(site.hotel.waiting, []);
});

test('availability follows a booking without a poll, up to its last night', async (t) => {
  const { site, host, connectHotel, sync } = await setUp(t);
  await sync(await connectHotel());
  await host.book('2027-06-10', '2027-06-14');
  await until(() => site.hotel.availability.length === 3);
  assert.deepEqual(site.hotel.availability[1], {
    room: 'APT1',
    from: '2027-06-10',
    to: '2027-06-13',
    free: false,
  });
  assert.equal(site.requests.filter(({ action }) => action === READ).length, 1);
});

test('no availability goes to a channel that did not agree to it', async (t) => {
  const { site, connectHotel, sync } = await setUp(t);
  const agreed = JSON.stringify({
    versions: [{ version: '2024-10', actions: [{ action: 'action_OTA_Read' }] }],
  });
  const body = `<OTA_PingRS><Success/><Warnings><Warning Status="ALPINEBITS_HANDSHAKE">${agreed}</Warning></Warnings></OTA_PingRS>`;
  site.overrides.set('OTA_Ping:Handshaking', { body });
  assert.equal((await sync(await connectHotel())).takesAvailability, false);
  assert.equal(site.hotel.availability, null);
});

test('a feed is connected once, and connecting it again after removal doubles nothing', async (t) => {
  const { site, host, connectFeed, sync } = await setUp(t);
  site.tell('book HM1 airbnb 2027-06-20 2027-06-21');
  const url = site.feedUrl('airbnb').replace('http:', 'webcal:');
  const first = await sync(await connectFeed('airbnb', { url }));
  const twin = await host.request('POST', '/channels', {
    protocol: 'ical',
    url,
    unitId: host.unit.id,
  });
  assert.equal(twin.body.error.code, 'alreadyConnected');
  await host.remove(`/channels/${first.id}`);
  const second = await sync(await connectFeed('airbnb'));
  assert.deepEqual(
    (await host.list('/reservations')).map(({ channelId }) => channelId),
    [second.id],
  );
});

test('two processes poll each due channel once, and take over from one that was killed', async (t) => {
  const env = { CHANNEL_ALLOW_HOSTS: '127.0.0.1', SYNC_MINUTES: '15' };
  const first = await startServer({ env, clock: JUNE_FIRST });
  const second = await startServer({ env, clock: JUNE_FIRST, beside: first });
  t.after(() => second.stop().then(first.stop));
  const { site, host, connectFeed } = await hostWithStandIn(t, first);
  const rooms = ['airbnb-1', 'airbnb-2', 'airbnb-3', 'airbnb-4'];
  for (const room of rooms) await connectFeed(room);
  const channels = () => host.through(second).list('/channels');
  await Promise.all([first, second].map((each) => each.setClock('2027-06-01T08:16:00Z')));
  await until(async () => (await channels()).every(({ status }) => status === 'connected'));
  assert.equal(site.requests.length, rooms.length);

  site.tell('book HM1 airbnb-1 2027-06-20 2027-06-21');
  site.overrides.set('/feeds/airbnb-1.ics', () => {});
  await first.setClock('2027-06-01T08:32:00Z');
  await until(() => site.requests.length === 2 * rooms.length);
  await first.kill();
  site.overrides.clear();
  await second.setClock('2027-06-01T08:33:00Z');
  await until(async () => (await host.through(second).list('/reservations')).length === 1);
});

test('a poll that is applied in parts is reported as one, with the warning of its first part', async (t) => {
  const { site, host, connectHotel, sync } = await setUp(t);
  await host.book('2027-07-01', '2027-07-02');
  for (let night = 0; night < 80; night += 1) {
    site.tell(
      `book X${night} APT1 ${addDays('2027-07-01', night)} ${addDays('2027-07-02', night)}`,
    );
  }
  const { log, lastSyncAt, lastWarning } = await sync(await connectHotel());
  assert.match(lastWarning, /overlaps another stay/);
  assert.deepEqual(
    log.map(({ at, code, params }) => [at, code, params.count]),
    [
      [lastSyncAt, 'stayInConflict', undefined],
      [lastSyncAt, 'staysAdded', 80],
    ],
  );
  assert.deepEqual(site.hotel.waiting, []);
});
