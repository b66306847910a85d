import { raw, Router } from 'express';

import { deletePhoto, getPhoto, postCover, postPhoto } from '../controllers/photos.js';

export const photoRoutes = Router();

photoRoutes.post('/units/:id/photos', raw({ limit: '15mb', type: '*/*' }), postPhoto);
photoRoutes.get('/photos/:id', getPhoto);
photoRoutes.post('/photos/:id/cover', postCover);
photoRoutes.delete('/photos/:id', deletePhoto);
