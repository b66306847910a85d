import { after } from 'node:test';

import { newHost, startServer } from './harness.js';
import { startMailbox } from './mailbox.js';
import { guestAt, publishSite } from './siteGuest.js';

export const JUNE = { checkIn: '2030-06-06', checkOut: '2030-06-09' };

/** A server for a test file, behind a proxy, with a mailbox and its clock on 1 May 2030. */
export async function siteServer() {
  const mailbox = await startMailbox();
  const env = { SMTP_URL: mailbox.url, TRUST_PROXY: '1' };
  const server = await startServer({ clock: '2030-05-01T08:00:00Z', env });
  after(() => server.stop().then(mailbox.stop));

  // The addresses that the server gives name localhost, and it listens on 127.0.0.1.
  const guestOn = (url, network) => guestAt(new URL(new URL(url).pathname, server.url), network);

  async function hostWithSite(fields, options) {
    const host = await newHost(server, options);
    const site = await publishSite(host, fields);
    return { host, site, guest: guestOn(site.url), wish: { unitId: host.unit.id, ...JUNE } };
  }
  return { server, mailbox, guestOn, hostWithSite };
}
