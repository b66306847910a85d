import { requireRecord } from './operations/lookUp.js';
import { Refusal } from './refusal.js';
import { MAX_PHOTOS } from './schemas/catalog.js';

/** The longest side, in pixels, of each copy that is kept of a photo. */
export const PHOTO_SIDES = { large: 1600, small: 640 };

/** Adds a photo after the unit's others. `copies` holds its bytes by size. */
export async function addPhoto(ledger, { unitId, copies }) {
  const unit = await requireRecord(ledger, 'units', unitId);
  if (unit.photos.length >= MAX_PHOTOS) {
    throw new Refusal('tooManyPhotos', { params: { max: MAX_PHOTOS } });
  }
  const photo = ledger.put('photos', { unitId, ...copies });
  return ledger.put('units', { ...unit, photos: [...unit.photos, photo.id] });
}

async function unitOfPhoto(ledger, id) {
  const { unitId } = await requireRecord(ledger, 'photos', id);
  const unit = await requireRecord(ledger, 'units', unitId);
  return { unit, others: unit.photos.filter((each) => each !== id) };
}

/** The first photo is the one that lists and the website show. */
export async function makeCoverPhoto(ledger, { id }) {
  const { unit, others } = await unitOfPhoto(ledger, id);
  return ledger.put('units', { ...unit, photos: [id, ...others] });
}

export async function removePhoto(ledger, { id }) {
  const { unit, others } = await unitOfPhoto(ledger, id);
  ledger.remove('photos', id);
  return ledger.put('units', { ...unit, photos: others });
}
