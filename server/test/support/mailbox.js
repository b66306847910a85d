import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_MS = 20_000;

/** A real SMTP server on loopback. Give its `url` to a test server as SMTP_URL. */
export async function startMailbox() {
  const unread = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      unread.push({ ...(await simpleParser(stream)), recipients });
      done();
      arrivals.emit('mail');
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    unreadFor: (address) => unread.filter((mail) => mail.recipients.includes(address)),
    /** Waits for the oldest unread mail to `address`, as mailparser reads it. */
    async next(address) {
      const signal = AbortSignal.timeout(WAIT_MS);
      while (this.unreadFor(address).length === 0) await once(arrivals, 'mail', { signal });
      return unread.splice(unread.indexOf(this.unreadFor(address)[0]), 1)[0];
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
