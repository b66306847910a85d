import { accountOf, callerOf } from '../services/callers.js';

/** Sets `req.caller` from a genuine token, whose sign-in may since have ended. */
export function requireToken(req, res, next) {
  req.caller = callerOf(req.get('authorization')?.replace(/^Bearer +/i, ''));
  next();
}

/** Sets `req.account`, `req.ownerId` and `req.signInId` once the sign-in is known to stand. */
export async function requireSignIn(req, res, next) {
  Object.assign(req, req.caller, { account: await accountOf(req.caller) });
  next();
}
