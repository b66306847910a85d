import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import { hostWithStandIn, JUNE_FIRST } from './support/channels.js';
import { startServer } from './support/harness.js';
import { startMailbox } from './support/mailbox.js';

test('conflicts that a mail server refused are mailed later, by any process, in one mail', async (t) => {
  const [broken, mailbox] = [await startMailbox(), await startMailbox()];
  t.after(mailbox.stop);
  await broken.stop();
  const start = (SMTP_URL, beside) =>
    startServer({ clock: JUNE_FIRST, env: { CHANNEL_ALLOW_HOSTS: '127.0.0.1', SMTP_URL }, beside });
  const first = await start(broken.url);
  t.after(first.stop);
  const { site, host, connectHotel, sync } = await hostWithStandIn(t, first, {
    owner: { language: 'de' },
  });

  await host.book('2027-06-10', '2027-06-20');
  const fields = {
    ...host.stay('2027-06-10', '2027-06-12', { leadGuest: undefined }),
    lastName: 'Queued',
  };
  const queued = { id: randomUUID(), recordId: randomUUID(), updatedAt: JUNE_FIRST, fields };
  await host.post('/changes', [{ ...queued, action: 'create', type: 'reservations' }]);
  while (!first.output.includes('could not be sent')) await pause(20, null, { signal: t.signal });
  const guest = { firstName: 'Sofia', lastName: 'Synced' };
  site.book({ ref: 'X1', room: 'APT1', checkIn: '2027-06-18', checkOut: '2027-06-22', guest });
  await sync(await connectHotel());

  const second = await start(mailbox.url, first);
  const { subject, text } = await mailbox.next(host.email).finally(second.stop);
  assert.equal(subject, 'Doppelbuchung: Olive');
  assert.match(text, /10\. Juni 2027 – 12\. Juni 2027: Queued.*Sofia Synced/s);
  assert.deepEqual(mailbox.unreadFor(host.email), []);
});
