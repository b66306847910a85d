import { parse } from '#engine';
import {
  codeSignInSchema,
  emailSchema,
  logInSchema,
  secondStepSchema,
  signUpSchema,
} from '#engine/schemas/account.js';
import { signUp } from '../services/accounts.js';
import { deviceName } from '../services/deviceName.js';
import { logInByCode, logInByPassword, passSecondStep, requestCode } from '../services/logIn.js';
import { mailIsSetUp } from '../services/mail.js';
import { logOut } from '../services/signIns.js';

const signingIn = (schema, step) => async (req, res) => {
  res.json(await step(parse(schema, req.body), deviceName(req.get('user-agent'))));
};

export const postSignUp = signingIn(signUpSchema, signUp);
export const postLogIn = signingIn(logInSchema, logInByPassword);
export const postSecondStep = signingIn(secondStepSchema, passSecondStep);
const postCodeSignIn = signingIn(codeSignInSchema, logInByCode);

export async function postCode(req, res) {
  if (req.body.code !== undefined) return postCodeSignIn(req, res);
  await requestCode(parse(emailSchema, req.body));
  res.json({ sentTo: mailIsSetUp() ? 'mailbox' : 'console' });
}

export async function postLogOut(req, res) {
  await logOut(req.ownerId, req.signInId);
  res.status(204).end();
}
