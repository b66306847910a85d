import { Router } from 'express';

export const syncRoutes = Router();
