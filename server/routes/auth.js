import { Router } from 'express';

import { postLogIn, postLogOut, postSignUp } from '../controllers/auth.js';

export const openAuthRoutes = Router();

openAuthRoutes.post('/auth/signup', postSignUp);
openAuthRoutes.post('/auth/login', postLogIn);

export const authRoutes = Router();

authRoutes.post('/auth/logout', postLogOut);
