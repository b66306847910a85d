import { Router } from 'express';

export const photoRoutes = Router();

/** Needs no sign-in. Paths start at the server's root. */
export const openPhotoRoutes = Router();
