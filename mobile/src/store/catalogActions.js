import { actions, serverFile } from './index.js';

export const photoSource = (id) => serverFile(`/photos/${id}?size=small`);

export const uploadPhoto = (unitId, jpeg) =>
  actions.callServer({
    method: 'post',
    url: `/units/${unitId}/photos`,
    data: jpeg,
    headers: { 'Content-Type': 'image/jpeg' },
  });

export const makeCover = (id) => actions.callServer({ method: 'post', url: `/photos/${id}/cover` });

export const deletePhoto = (id) => actions.callServer({ method: 'delete', url: `/photos/${id}` });
