import { logIn, signUp } from '../services/accounts.js';
import { endSignIn } from '../services/signIns.js';

export async function postSignUp(req, res) {
  res.json(await signUp(req.body, req.get('user-agent')));
}

export async function postLogIn(req, res) {
  res.json(await logIn(req.body, req.get('user-agent')));
}

export async function postLogOut(req, res) {
  await endSignIn(req.ownerId, req.signInId);
  res.status(204).end();
}
