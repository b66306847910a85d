import { Router } from 'express';

export const channelRoutes = Router();

/** Needs no sign-in. Paths start at the server's root. */
export const openChannelRoutes = Router();
