import { actions } from './index.js';
import { server } from './server.js';

const post = (path, data) => server.post(`/auth/${path}`, data);
const get = (path) => server.get(`/auth/${path}`);

/** Signs the device in and gives null, or gives the challenge if a second step is due. */
const signingIn = (path) => async (data) => {
  const answer = await post(path, data);
  if (!answer.challenge) await actions.startSession(answer);
  return answer.challenge ?? null;
};

export const signUp = signingIn('signup');
export const signInByPassword = signingIn('login');
export const signInByCode = signingIn('code');
export const passSecondStep = signingIn('2fa');
export const requestCode = (email) => post('code', { email });

export const changePassword = (passwords) => post('password', passwords);
export const offerTwoStep = (password) => post('two-step/offer', password);
export const turnOnTwoStep = (code) => post('two-step/on', code);
export const turnOffTwoStep = (proof) => post('two-step/off', proof);

export async function loadSecurity() {
  const [twoStep, { items }] = await Promise.all([get('two-step'), get('sessions')]);
  return { recoveryCodesLeft: twoStep.recoveryCodesLeft, signIns: items };
}

export const endSignIn = (id) => server.remove(`/auth/sessions/${id}`);
