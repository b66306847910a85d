import { createHash } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import QRCode from 'qrcode';

import { Refusal } from '#engine';
import { logger } from '../logger.js';
import { Account } from '../models/Account.js';
import { attempt } from './lockOut.js';
import { confirmPassword } from './passwords.js';
import { seal, unseal } from './sealing.js';
import { write } from './writePath.js';

const RECOVERY_CODES = 10;
// Recovery codes are copied by hand, and have these letters but not these digits.
const LOOK_ALIKES = { 0: 'O', 1: 'I', 8: 'B' };

// 80 random bits need no key or salt, so recovery codes still work if SECRET is lost.
const hashRecoveryCode = (code) => createHash('sha256').update(code).digest('base64url');
const newRecoveryCode = () => new Secret({ size: 10 }).base32;
const inGroups = (code) => code.match(/.{4}/g).join('-');

/** The number of the 30-second step that `code` belongs to, or null. Clocks may be one step off. */
function stepOf(sealedSecret, code) {
  if (!/^\d{6}$/.test(code)) return null;
  try {
    const authenticator = new TOTP({ secret: unseal(sealedSecret) });
    const timestamp = Date.now();
    const offset = authenticator.validate({ token: code, timestamp, window: 1 });
    return offset === null ? null : authenticator.counter({ timestamp }) + offset;
  } catch (err) {
    logger.error({ err }, 'An authenticator was set up under another SECRET. Use a recovery code.');
    return null;
  }
}

/** If `code` is good, the write that spends it, which matches nothing the second time. */
function spending({ sealedSecret, lastStep, recoveryHashes }, code) {
  const hash = hashRecoveryCode(code.replace(/[018]/g, (digit) => LOOK_ALIKES[digit]));
  if (recoveryHashes.includes(hash)) {
    const unused = { 'twoStep.recoveryHashes': hash };
    return { unused, spend: { $pull: unused } };
  }
  const step = stepOf(sealedSecret, code);
  if (step === null || step <= lastStep) return null;
  return { unused: { 'twoStep.lastStep': { $lt: step } }, spend: { 'twoStep.lastStep': step } };
}

/** Accepts an authenticator's code or a recovery code, each only once, or throws `refusal`. */
export async function spendSecondFactor(account, code, refusal) {
  const check = () => spending(account.twoStep, code);
  const { unused, spend } = await attempt(account.email, check, { refusal, isLastStep: true });
  const { modifiedCount } = await Account.updateOne({ _id: account._id, ...unused }, spend);
  if (modifiedCount === 0) throw refusal;
}

/** Changes the account, if it is still as `expected`, and the owner's `twoFactor` together. */
const switchTwoStep = (ownerId, twoFactor, { expected, update }) =>
  write(ownerId, async (ledger) => {
    const { matchedCount } = await Account.updateOne({ _id: ownerId, ...expected }, update);
    if (matchedCount === 0) throw new Refusal('twoStepChanged');
    ledger.put('owner', { ...ledger.catalog.owner, twoFactor });
  });

export async function offerTwoStep(ownerId, { password }) {
  const account = await confirmPassword(ownerId, password);
  if (account.twoStep) throw new Refusal('twoStepChanged');
  const secret = new Secret({ size: 20 }).base32;
  const uri = new TOTP({ issuer: 'Rentals', label: account.email, secret }).toString();
  await Account.updateOne({ _id: ownerId }, { offeredSecret: seal(secret) });
  return { secret, uri, qrImage: await QRCode.toDataURL(uri, { scale: 8 }) };
}

export async function turnOnTwoStep(ownerId, { code }) {
  const { offeredSecret } = await Account.findById(ownerId).lean();
  if (!offeredSecret) throw new Refusal('twoStepChanged');
  const lastStep = stepOf(offeredSecret, code);
  if (lastStep === null) throw new Refusal('wrongCode', { field: 'code' });
  const codes = Array.from({ length: RECOVERY_CODES }, newRecoveryCode);
  const recoveryHashes = codes.map(hashRecoveryCode);
  await switchTwoStep(ownerId, true, {
    expected: { offeredSecret, twoStep: { $exists: false } },
    update: {
      $set: { twoStep: { sealedSecret: offeredSecret, lastStep, recoveryHashes } },
      $unset: { offeredSecret: true },
    },
  });
  return { recoveryCodes: codes.map(inGroups) };
}

export async function turnOffTwoStep(ownerId, { password, code }) {
  const account = await confirmPassword(ownerId, password);
  if (!account.twoStep) throw new Refusal('twoStepChanged');
  await spendSecondFactor(account, code, new Refusal('wrongCode', { field: 'code' }));
  await switchTwoStep(ownerId, false, {
    update: { $set: { challenges: [] }, $unset: { twoStep: true } },
  });
}

export async function twoStepStatus(ownerId) {
  const { twoStep } = await Account.findById(ownerId).lean();
  return { on: Boolean(twoStep), recoveryCodesLeft: twoStep?.recoveryHashes.length ?? 0 };
}
