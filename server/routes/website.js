import { Router } from 'express';

export const websiteRoutes = Router();

/** Needs no sign-in. Paths start at the server's root. */
export const openWebsiteRoutes = Router();
