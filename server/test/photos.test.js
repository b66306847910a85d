import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';

import { newHost, signedOut, startServer } from './support/harness.js';

let server;
before(async () => (server = await startServer()));
after(() => server.stop());

const picture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

async function upload(host, body, { type = 'image/jpeg', unitId = host.unit.id } = {}) {
  const response = await fetch(`${server.url}/api/units/${unitId}/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${host.token}`, 'content-type': type },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

const tiny = await picture(8, 8).jpeg().toBuffer();

test('a photo is stored upright, smaller and without its location', async () => {
  const host = await newHost(server);
  const sideways = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);

  const { photos } = await upload(host, sideways);
  const large = await sharp(await host.get(`/photos/${photos[0]}`)).metadata();
  const small = await sharp(await host.get(`/photos/${photos[0]}?size=small`)).metadata();
  assert.deepEqual([large.width, large.height, large.exif], [1200, 1600, undefined]);
  assert.deepEqual([small.width, small.height, small.exif], [480, 640, undefined]);
});

test('a see-through PNG or WebP gets a white ground, whatever its type claims', async () => {
  const host = await newHost(server);
  for (const format of ['png', 'webp']) {
    const { photos } = await upload(host, await picture(8, 8, '#0000')[format]().toBuffer());
    const pixels = await sharp(await host.get(`/photos/${photos.at(-1)}`))
      .raw()
      .toBuffer();
    assert.deepEqual([...pixels.subarray(0, 3)], [255, 255, 255]);
  }
});

test('what is not a whole picture is refused, and nothing is stored', async () => {
  const host = await newHost(server);
  const whole = await picture(900, 900).jpeg().toBuffer();
  const files = [
    [Buffer.from('%PDF-1.7')],
    [Buffer.alloc(0)],
    [whole.subarray(0, whole.length / 2)],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'image/svg+xml'],
    ['{"photo":1}', 'application/json'],
  ];
  for (const [file, type] of files) {
    const { status, error } = await upload(host, file, { type });
    assert.deepEqual([status, error?.code], [400, 'notAPhoto']);
  }
  assert.deepEqual((await host.get(`/units/${host.unit.id}`)).photos, []);
});

test('each limit is named when it is passed', async () => {
  const host = await newHost(server);
  const heavy = await upload(host, Buffer.alloc(15 * 2 ** 20 + 1));
  assert.equal(heavy.status, 413);
  assert.match(heavy.error.message, /15 MB/);

  const vast = Buffer.from(tiny);
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(20_000, frameHeader + 5);
  vast.writeUInt16BE(20_000, frameHeader + 7);
  assert.match((await upload(host, vast)).error.message, /110 megapixels/);

  const answers = await Promise.all(Array.from({ length: 31 }, () => upload(host, tiny)));
  const refused = answers.filter(({ error }) => error).map(({ error }) => error.message);
  assert.deepEqual(refused, ['A unit can have at most 30 photos.']);
});

test('a photo can become the cover, and goes when it or its unit is deleted', async () => {
  const host = await newHost(server);
  await upload(host, tiny);
  const [first, second] = (await upload(host, tiny)).photos;
  assert.deepEqual((await host.post(`/photos/${second}/cover`)).photos, [second, first]);
  assert.deepEqual((await host.remove(`/photos/${second}`)).photos, [first]);
  await host.remove(`/units/${host.unit.id}`);
  for (const id of [first, second]) {
    assert.equal((await host.request('GET', `/photos/${id}`)).status, 404);
  }
});

test("photos are their owner's alone, and stay out of the feed", async () => {
  const [host, other] = [await newHost(server), await newHost(server)];
  const [id] = (await upload(host, tiny)).photos;
  await other.post('/units', { id: other.unit.id, photos: [id] });

  assert.equal((await signedOut(server).request('GET', `/photos/${id}`)).status, 401);
  assert.equal((await other.request('GET', `/photos/${id}`)).status, 404);
  assert.equal((await other.request('DELETE', `/photos/${id}`)).status, 404);
  assert.equal((await upload(other, tiny, { unitId: host.unit.id })).status, 404);
  const { changes } = await host.get('/changes');
  assert.ok(changes.every(({ type }) => type !== 'photos'));
});
