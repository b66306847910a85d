import { Router } from 'express';

import { postChanges } from '../controllers/replay.js';

export const syncRoutes = Router();

syncRoutes.post('/changes', postChanges);
