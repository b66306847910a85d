import sharp from 'sharp';

/** Gives a unit a photo of one colour, and resolves to the photo's id. */
export async function addPhoto(server, host, unit, background = 'teal') {
  const create = { width: 600, height: 400, channels: 3, background };
  await fetch(`${server.url}/api/units/${unit.id}/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${host.token}`, 'content-type': 'image/jpeg' },
    body: await sharp({ create }).jpeg().toBuffer(),
  });
  return (await host.get(`/units/${unit.id}`)).photos.at(-1);
}
