import { serverFile } from './appStore.js';
import { server } from './server.js';

export const photoSource = (id) => serverFile(`/photos/${id}?size=small`);

export const uploadPhoto = (unitId, jpeg) =>
  server.post(`/units/${unitId}/photos`, jpeg, { 'Content-Type': 'image/jpeg' });

export const makeCover = (id) => server.post(`/photos/${id}/cover`);

export const deletePhoto = (id) => server.remove(`/photos/${id}`);
