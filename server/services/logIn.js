import { randomBytes, randomInt } from 'node:crypto';

import { Refusal } from '#engine';
import { logger } from '../logger.js';
import { Account } from '../models/Account.js';
import { catalogOf } from './catalogCache.js';
import { minutesFromNow, now } from './clock.js';
import { attempt, refuseIfLocked } from './lockOut.js';
import { sendMail } from './mail.js';
import { hashPassword, isPasswordOf, replacePassword } from './passwords.js';
import { fingerprint } from './sealing.js';
import { startSignIn } from './signIns.js';
import { textsIn } from './texts.js';
import { spendSecondFactor } from './twoStep.js';

const CODE_MINUTES = 10;
const CHALLENGE_MINUTES = 10;
const MAX_CHALLENGES = 10;

const ownerOf = async (account) => (await catalogOf(account)).owner;
const isLive = (kept, secret) =>
  kept?.fingerprint === fingerprint(secret) && kept.expiresAt > now();

async function admit(account, device, newPasswordHash) {
  if (newPasswordHash) await replacePassword(account._id, newPasswordHash);
  return { token: await startSignIn(account._id, device), owner: await ownerOf(account) };
}

async function afterFirstStep(account, device, newPasswordHash) {
  if (!account.twoStep) return admit(account, device, newPasswordHash);
  const challenge = `${account._id}.${randomBytes(24).toString('base64url')}`;
  const waiting = {
    fingerprint: fingerprint(challenge),
    expiresAt: minutesFromNow(CHALLENGE_MINUTES),
    newPasswordHash,
  };
  await Account.updateOne(
    { _id: account._id },
    { $push: { challenges: { $each: [waiting], $slice: -MAX_CHALLENGES } } },
  );
  return { challenge };
}

export async function logInByPassword({ email, password }, device) {
  const account = await Account.findOne({ email }).lean();
  await attempt(email, () => isPasswordOf(account, password), {
    refusal: new Refusal('badCredentials'),
    isLastStep: !account?.twoStep,
  });
  return afterFirstStep(account, device);
}

async function mailCode(email) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const emailedCode = { fingerprint: fingerprint(code), expiresAt: minutesFromNow(CODE_MINUTES) };
  const account = await Account.findOneAndUpdate({ email }, { emailedCode }).lean();
  if (!account) return;
  const t = textsIn((await ownerOf(account)).language);
  const text = t('mail.code.text', { code, minutes: CODE_MINUTES });
  await sendMail({ to: email, subject: t('mail.code.subject'), text });
}

/** The mail is not waited for, so the time of the answer does not tell who has an account. */
export async function requestCode({ email }) {
  await refuseIfLocked(email);
  mailCode(email).catch((err) => logger.error({ err }, 'A sign-in code could not be made'));
}

export async function logInByCode({ email, code, newPassword }, device) {
  const account = await Account.findOne({ email }).lean();
  const refusal = new Refusal('badCode', { field: 'code' });
  await attempt(email, () => isLive(account?.emailedCode, code), {
    refusal,
    isLastStep: !account?.twoStep,
  });
  const { modifiedCount } = await Account.updateOne(
    { _id: account._id, 'emailedCode.fingerprint': fingerprint(code) },
    { $unset: { emailedCode: true } },
  );
  if (modifiedCount === 0) throw refusal;
  return afterFirstStep(account, device, newPassword ? await hashPassword(newPassword) : undefined);
}

export async function passSecondStep({ challenge, code }, device) {
  const account = await Account.findById(challenge.split('.')[0]).lean();
  const waiting = account?.twoStep && account.challenges.find((each) => isLive(each, challenge));
  if (!waiting) throw new Refusal('challengeExpired');
  await spendSecondFactor(account, code, new Refusal('badCode', { field: 'code' }));
  const { modifiedCount } = await Account.updateOne(
    { _id: account._id },
    { $pull: { challenges: { fingerprint: waiting.fingerprint } } },
  );
  if (modifiedCount === 0) throw new Refusal('challengeExpired');
  return admit(account, device, waiting.newPasswordHash);
}
