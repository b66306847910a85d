import { Router } from 'express';

import {
  postCode,
  postLogIn,
  postLogOut,
  postSecondStep,
  postSignUp,
} from '../controllers/auth.js';
import {
  getCrashReports,
  getSignIns,
  getTwoStep,
  postPassword,
  postTwoStepOff,
  postTwoStepOffer,
  postTwoStepOn,
  removeSignIn,
} from '../controllers/security.js';
import { limitCodeMails, limitSignIns, limitSignUps } from '../middleware/rateLimits.js';

export const openAuthRoutes = Router();

openAuthRoutes.post('/auth/signup', limitSignUps, postSignUp);
openAuthRoutes.post('/auth/login', limitSignIns, postLogIn);
openAuthRoutes.post('/auth/code', limitSignIns, limitCodeMails, postCode);
openAuthRoutes.post('/auth/2fa', limitSignIns, postSecondStep);

export const authRoutes = Router();

authRoutes.get('/crash-reports', getCrashReports);
authRoutes.post('/auth/logout', postLogOut);
authRoutes.post('/auth/password', limitSignIns, postPassword);
authRoutes.get('/auth/sessions', getSignIns);
authRoutes.delete('/auth/sessions/:id', removeSignIn);
authRoutes.get('/auth/two-step', getTwoStep);
authRoutes.post('/auth/two-step/offer', limitSignIns, postTwoStepOffer);
authRoutes.post('/auth/two-step/on', postTwoStepOn);
authRoutes.post('/auth/two-step/off', limitSignIns, postTwoStepOff);
