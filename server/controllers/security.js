import { parse } from '#engine';
import {
  codeSchema,
  passwordChangeSchema,
  passwordSchema,
  twoStepOffSchema,
} from '#engine/schemas/account.js';
import { settings } from '../config.js';
import { changePassword } from '../services/passwords.js';
import { endSignIn, listSignIns } from '../services/signIns.js';
import { offerTwoStep, turnOffTwoStep, turnOnTwoStep, twoStepStatus } from '../services/twoStep.js';
import { idOf } from './records.js';

export async function getSignIns(req, res) {
  res.json({ items: await listSignIns(req.ownerId, req.signInId), next: null });
}

export async function removeSignIn(req, res) {
  await endSignIn(req.ownerId, idOf(req));
  res.status(204).end();
}

export async function postPassword(req, res) {
  await changePassword(req.ownerId, req.signInId, parse(passwordChangeSchema, req.body));
  res.status(204).end();
}

export async function getTwoStep(req, res) {
  res.json(await twoStepStatus(req.ownerId));
}

export async function postTwoStepOffer(req, res) {
  res.json(await offerTwoStep(req.ownerId, parse(passwordSchema, req.body)));
}

export async function postTwoStepOn(req, res) {
  res.json(await turnOnTwoStep(req.ownerId, parse(codeSchema, req.body)));
}

export async function postTwoStepOff(req, res) {
  await turnOffTwoStep(req.ownerId, parse(twoStepOffSchema, req.body));
  res.status(204).end();
}

export function getCrashReports(req, res) {
  res.json({ dsn: settings.sentryDsn ?? null });
}
