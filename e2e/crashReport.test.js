import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { screenshot, startApp } from './support/index.js';

const GUEST = {
  'First name': 'Zvonimira',
  'Last name': 'Quastenberg',
  'Document number': 'L898902C3',
};

/** Takes Sentry's envelopes on loopback, and keeps all of each request. */
async function startSentry() {
  const received = [];
  const arrivals = new EventEmitter();
  const server = http.createServer(async (request, response) => {
    received.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    arrivals.emit('envelope');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    received,
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    next: () => once(arrivals, 'envelope', { signal: AbortSignal.timeout(30_000) }),
    stop: () => server.close().closeAllConnections(),
  };
}

/** Makes drawing a field that holds BOOM throw, with everything on the form in the message. */
function plantCrash() {
  globalThis.String = new Proxy(String, {
    apply(convert, self, [value]) {
      if (value !== 'BOOM') return convert(value);
      const typed = [...globalThis.document.querySelectorAll('input')].map((input) => input.value);
      console.log(typed);
      throw Object.assign(new RangeError(`Cannot draw\n    at ${typed.join(' ')}`), { typed });
    },
  });
}

test("a crash over a guest's document is reported without any of it, and has a way back", async (t) => {
  const sentry = await startSentry();
  const app = await startApp({ env: { SENTRY_DSN: sentry.dsn } });
  t.after(() => Promise.all([app.stop(), sentry.stop()]));
  const host = await app.newHost();
  const stay = await host.book('2030-06-01', '2030-06-04');

  const page = await app.open(null, { host, path: `/reservations/${stay.id}/scan` });
  for (const [label, value] of Object.entries(GUEST)) await page.getByLabel(label).fill(value);
  await page.waitForFunction(() => globalThis.__SENTRY__);
  await page.evaluate(plantCrash);
  await Promise.all([sentry.next(), page.getByLabel('Phone').fill('BOOM')]);
  await page.getByText('This screen ran into a problem').waitFor();
  await screenshot(page, 'crash');
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).waitFor();

  const rejectUnhandled = (guest) => void setTimeout(async () => Promise.reject(guest));
  await Promise.all([sentry.next(), page.evaluate(rejectUnhandled, GUEST)]);

  const [crash] = JSON.parse(sentry.received[0].body.split('\n').at(-1)).exception.values;
  assert.equal(crash.type, 'RangeError');
  assert.ok(crash.stacktrace.frames.some(({ filename }) => filename.endsWith('.js')));
  assert.equal(sentry.received.length, 2);
  for (const secret of [...Object.values(GUEST), host.email, host.token, stay.id, 'breadcrumbs']) {
    assert.ok(!JSON.stringify(sentry.received).includes(secret), `Sentry received ${secret}`);
  }
});
