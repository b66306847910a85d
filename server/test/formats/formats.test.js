// The backup beside this file holds one invented account. Every later release must open it.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { TOTP } from 'otpauth';
import sharp from 'sharp';
import { rentals, scratchFolder } from '../support/command.js';
import { signedOut, startServer } from '../support/harness.js';
import { clientOf } from '../support/host.js';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const clock = '2026-07-02T10:00:00Z';

test('data in format 1 opens, with its sign-in secrets, photo and PDF', async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  const restored = await rentals(['restore', beside('format-1.backup')], {
    env,
    typed: 'unchanged\n',
  });
  assert.equal(restored.code, 0, restored.output);
  const server = await startServer({ env, clock });
  t.after(server.stop);

  const { authenticatorSecret: secret, ...credentials } = JSON.parse(
    fs.readFileSync(beside('format-1.json')),
  );
  const { challenge } = await signedOut(server).post('/auth/login', credentials);
  await server.setClock(clock);
  const code = new TOTP({ secret }).generate({ timestamp: Date.parse(clock) });
  const { token } = await signedOut(server).post('/auth/2fa', { challenge, code });
  const host = clientOf(server, token);

  const [stay] = await host.list('/reservations');
  assert.deepEqual(
    [stay.nightsTotal, stay.grandTotal, stay.paidTotal],
    ['280.00', '309.76', '50.00'],
  );
  assert.equal((await host.get(`/guests/${stay.leadGuestId}`)).docNumber, 'DEMO10001');
  const unit = await host.get(`/units/${stay.unitId}`);
  assert.equal((await sharp(await host.get(`/photos/${unit.photos[0]}`)).metadata()).width, 64);
  assert.equal(
    (await host.get(`/invoices/${stay.invoiceId}/pdf`)).toString('latin1', 0, 5),
    '%PDF-',
  );

  const another = { unitId: unit.id, status: 'confirmed', leadGuest: { lastName: 'Vogt' } };
  const inBlock = { ...another, checkIn: '2026-08-02', checkOut: '2026-08-06' };
  assert.equal((await host.request('POST', '/reservations', inBlock)).status, 409);
  const { id } = await host.post('/reservations', { ...inBlock, checkIn: '2026-08-05' });
  assert.equal((await host.post('/invoices', { reservationId: id })).number, 'AP-2026-00002');
});
