import { z } from 'zod';

import { LANGUAGES } from '../problems/index.js';
import { email, optional, text } from './fields.js';

export const MIN_PASSWORD_LENGTH = 8;

const password = z.string().min(1).max(1000);
const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(1000);

/** Codes are shown in groups, and get pasted that way. */
const code = z.preprocess(
  (value) => (typeof value === 'number' ? String(value).padStart(6, '0') : value),
  text(60).overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase()),
);

export const signUpSchema = z.object({
  email,
  password: newPassword,
  language: optional(z.enum(LANGUAGES), 'en'),
});
export const logInSchema = z.object({ email, password });
export const emailSchema = z.object({ email });
export const codeSchema = z.object({ code });
export const codeSignInSchema = z.object({ email, code, newPassword: optional(newPassword) });
export const secondStepSchema = z.object({ challenge: text(), code });
export const passwordSchema = z.object({ password });
export const passwordChangeSchema = z.object({ password, newPassword });
export const twoStepOffSchema = z.object({ password, code });
export const resetSchema = z.object({ code, newPassword });
