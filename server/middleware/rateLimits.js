import { rateLimit } from 'express-rate-limit';

import { parse, Refusal } from '#engine';
import { emailSchema } from '#engine/schemas/account.js';

/** Counts by network address, in this process. */
const atMost = (limit, minutes, options) =>
  rateLimit({
    limit,
    windowMs: minutes * 60_000,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (req, res, next) =>
      next(new Refusal('tooManyRequests', { params: { limit, minutes } })),
    ...options,
  });

const asksForNoMail = (req) => req.body.code !== undefined;

export const limitSignUps = atMost(100, 60);

export const limitSignIns = atMost(300, 15);

export const limitCodeMails = [
  atMost(60, 60, { skip: asksForNoMail }),
  atMost(10, 60, {
    skip: asksForNoMail,
    keyGenerator: (req) => parse(emailSchema, req.body).email,
  }),
];

export const limitBookingForms = atMost(200, 15);
