import sharp from 'sharp';

import { Refusal } from '#engine';
import { addPhoto, PHOTO_SIDES } from '#engine/photos.js';
import { Record } from '../models/Record.js';
import { write } from './writePath.js';

const MAX_MEGAPIXELS = 110;

// Uploads reach only these three decoders, and none of them keeps pictures in memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

// Drawn afresh and upright, the copy holds none of the file's metadata: no place, time or camera.
const redraw = (file, side) =>
  sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Progressive or optimised coding saves 6%, for three times the time and 40 MB more memory.
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer();

async function copiesOf(file) {
  try {
    const large = await redraw(file, PHOTO_SIDES.large);
    return { large, small: await redraw(large, PHOTO_SIDES.small) };
  } catch (error) {
    throw error.message.includes('pixel limit')
      ? new Refusal('photoTooManyPixels', { params: { max: MAX_MEGAPIXELS } })
      : new Refusal('notAPhoto');
  }
}

export async function storePhoto(ownerId, unitId, file) {
  if (!Buffer.isBuffer(file)) throw new Refusal('notAPhoto');
  const copies = await copiesOf(file);
  return write(ownerId, (ledger) => addPhoto(ledger, { unitId, copies }));
}

/** The JPEG of one of the owner's photos; `size` is `small` or `large`. */
export async function readPhoto(ownerId, id, size) {
  const photo = await Record.collection.findOne(
    { ownerId, recordType: 'photos', _id: id },
    { projection: { [size]: 1 }, promoteBuffers: true },
  );
  if (!photo) throw new Refusal('notFound');
  return photo[size];
}
