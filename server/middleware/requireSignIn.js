import { authenticate } from '../services/signIns.js';

export const signInOf = (req) => authenticate(req.get('authorization')?.replace(/^Bearer +/i, ''));

export async function requireSignIn(req, res, next) {
  const { account, signInId } = await signInOf(req);
  Object.assign(req, { account, signInId, ownerId: account._id });
  next();
}
