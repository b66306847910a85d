import { after, before } from 'node:test';

import { startStandIn } from '../../../scripts/standIn/server.js';
import { newHost, startServer } from './harness.js';

export const JUNE_FIRST = '2027-06-01T08:00:00.000Z';

/** A server for a test file, with its clock on 1 June 2027, that may call stand-ins on 127.0.0.1. */
export function channelServer(env) {
  const context = {};
  before(async () => {
    const settings = { CHANNEL_ALLOW_HOSTS: '127.0.0.1', ...env?.() };
    context.server = await startServer({ clock: JUNE_FIRST, env: settings });
  });
  after(() => context.server.stop());
  return context;
}

/** A fresh host and a stand-in of their own. */
export async function hostWithStandIn(t, server, options) {
  const site = await startStandIn();
  t.after(site.stop);
  const host = await newHost(server, options);
  return {
    site,
    host,
    sync: ({ id }) => host.post(`/channels/${id}/sync`),
    connectFeed: (room, fields) =>
      host.post('/channels', {
        kind: 'channelManager',
        protocol: 'ical',
        url: site.feedUrl(room),
        unitId: host.unit.id,
        ...fields,
      }),
    connectHotel: (fields) =>
      host.post('/channels', {
        kind: 'channelManager',
        ...site.login,
        unitCodes: { APT1: host.unit.id },
        ...fields,
      }),
  };
}

export const inOrder = (items) =>
  items
    .map((item) => JSON.stringify(item))
    .sort()
    .map((item) => JSON.parse(item));
