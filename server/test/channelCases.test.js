import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { signedOut } from './support/harness.js';
import { channelServer, hostWithStandIn, inOrder, JUNE_FIRST } from './support/channels.js';

const context = channelServer();

function casesIn(format) {
  const folder = new URL(`cases/${format}/`, import.meta.url);
  return readdirSync(folder).map((name) => {
    const file = (each) => readFileSync(new URL(`${name}/${each}`, folder));
    return { name, file, ...JSON.parse(file('case.json')) };
  });
}

/** Moves the clock to a poll, minutes after the one before, and signs in again if that took weeks. */
async function arriveAt({ today }, index, host) {
  await context.server.setClock(`${today}T08:${10 + index * 5}:00Z`);
  if (today < '2027-06-30') return host;
  const { email, password } = host;
  host.token = (await signedOut(context.server).post('/auth/login', { email, password })).token;
  return host.through(context.server);
}

describe('calendar feeds', () => {
  for (const { name, file, polls, ownStays = [], exportFetched } of casesIn('ical')) {
    test(name, async (t) => {
      await context.server.setClock(JUNE_FIRST);
      const { site, host, connectFeed } = await hostWithStandIn(t, context.server);
      for (const { checkIn, checkOut } of ownStays) await host.book(checkIn, checkOut);
      const { id, exportUrl } = await connectFeed('case');
      if (exportFetched) await (await fetch(exportUrl)).text();

      for (const [index, poll] of polls.entries()) {
        const client = await arriveAt(poll, index, host);
        site.overrides.set('/feeds/case.ics', { status: poll.httpStatus, body: file(poll.file) });
        const channel = await client.post(`/channels/${id}/sync`);
        const records = [
          ...(await client.list('/reservations')),
          ...(await client.list('/blocks')),
        ];
        const stays = records
          .filter((record) => record.channelId === id)
          .map(({ checkIn, checkOut, status, conflict }) => ({
            checkIn,
            checkOut,
            state: { confirmed: 'booked', cancelled: 'cancelled' }[status] ?? 'blocked',
            ...(conflict && { conflict }),
          }));
        const { expect } = poll;
        assert.deepEqual(inOrder(stays), inOrder(expect.stays), poll.file);
        assert.equal(channel.status, expect.error ? 'error' : 'connected', channel.lastError);
        if (expect.warning) assert.ok(channel.lastWarning, `${poll.file} warns`);
      }
    });
  }
});

describe('AlpineBits messages', () => {
  for (const { name, file, polls, hotelCode, unitCodes } of casesIn('alpinebits')) {
    test(name, async (t) => {
      await context.server.setClock(JUNE_FIRST);
      const { site, host, connectHotel, sync } = await hostWithStandIn(t, context.server);
      const unitIds = {};
      let channel;
      let logged = 0;

      for (const poll of polls) {
        for (const code of poll.unitCodes ?? unitCodes)
          unitIds[code] ??= (await host.addUnit({ name: code })).id;
        channel = await connectHotel({ id: channel?.id, hotelCode, unitCodes: unitIds });
        site.overrides.set('OTA_Read:GuestRequests', {
          status: poll.httpStatus,
          body: file(poll.file),
        });
        site.hotel.acknowledged = [];
        channel = await sync(channel);

        const stored = await host.list('/reservations');
        const reservations = stored.map((each) => ({
          externalRef: each.externalRef,
          unitCode: Object.keys(unitIds).find((code) => unitIds[code] === each.unitId),
          ...Object.fromEntries(
            ['status', 'checkIn', 'checkOut', 'adults', 'children', 'grandTotal'].map((key) => [
              key,
              each[key],
            ]),
          ),
          currency: host.owner.currency,
          commission: each.commission,
          guest: each.leadGuest,
        }));
        const histories = await Promise.all(
          stored.map(({ id }) => host.list(`/reservations/${id}/history`)),
        );
        const { expect } = poll;
        assert.equal(channel.status, expect.error ? 'error' : 'connected', channel.lastError);
        assert.deepEqual(inOrder(reservations), inOrder(expect.reservations), poll.file);
        assert.deepEqual(site.hotel.acknowledged, expect.ack, poll.file);
        assert.equal(histories.flat().length - logged, expect.loggedChanges, poll.file);
        logged = histories.flat().length;
      }
    });
  }
});
