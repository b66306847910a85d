import { makeCoverPhoto, removePhoto } from '#engine/photos.js';
import { readPhoto, storePhoto } from '../services/photos.js';
import { write } from '../services/writePath.js';

export async function postPhoto(req, res) {
  res.json(await storePhoto(req.ownerId, req.params.id, req.body));
}

export async function getPhoto(req, res) {
  const size = req.query.size === 'small' ? 'small' : 'large';
  const jpeg = await readPhoto(req.ownerId, req.params.id, size);
  res.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
  res.type('jpeg').send(jpeg);
}

export async function postCover(req, res) {
  res.json(await write(req.ownerId, (ledger) => makeCoverPhoto(ledger, req.params)));
}

export async function deletePhoto(req, res) {
  res.json(await write(req.ownerId, (ledger) => removePhoto(ledger, req.params)));
}
