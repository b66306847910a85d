import { findById, obstaclesTo, rangeOf } from '#engine';
import { logger } from '../logger.js';
import { ConflictNotice } from '../models/ConflictNotice.js';
import { conflictMail } from '../views/conflictMail.js';
import { sendMail } from './mail.js';
import { readOwner } from './owners.js';
import { repeat } from './repeat.js';

const RETRY_MS = 60_000;
/** Longer than a mail server takes to accept or refuse a mail. */
const SENDING_MS = 5 * 60_000;
const FREE = new Date(0);

/** Call it in the write that stores the conflicts: then no crash can come between the two. */
export async function noteConflicts(ownerId, reservationIds) {
  if (reservationIds.length === 0) return;
  await ConflictNotice.updateOne(
    { _id: ownerId },
    {
      $addToSet: { reservationIds: { $each: reservationIds } },
      $setOnInsert: { takenUntil: FREE },
    },
    { upsert: true },
  );
}

/** Those of the reservations that are still in conflict, with what stands in their way. */
async function conflictsAmong(ledger, reservationIds) {
  const conflicts = [];
  for (const id of reservationIds) {
    const stay = await ledger.get('reservations', id);
    if (!stay.conflict) continue;
    conflicts.push({
      unit: findById(ledger.catalog.units, stay.unitId),
      parties: [stay, ...obstaclesTo(stay, await ledger.occupants(rangeOf(stay)))],
    });
  }
  return conflicts;
}

async function sendNotice(_id) {
  const notice = await ConflictNotice.findOneAndUpdate(
    { _id, takenUntil: { $lt: new Date() } },
    { takenUntil: new Date(Date.now() + SENDING_MS) },
  ).lean();
  if (!notice) return;
  const { ledger } = await readOwner(_id);
  const conflicts = await conflictsAmong(ledger, notice.reservationIds);
  const isDone =
    conflicts.length === 0 || (await sendMail(conflictMail(ledger.catalog.owner, conflicts)));
  // More may have been noted meanwhile, and those stay.
  const reservationIds = isDone ? notice.reservationIds : [];
  await ConflictNotice.updateOne({ _id }, { $pullAll: { reservationIds }, takenUntil: FREE });
  await ConflictNotice.deleteOne({ _id, reservationIds: [] });
}

/** Mails an owner the conflicts that are noted. It never rejects: what fails is tried again. */
export const mailConflicts = (ownerId) =>
  sendNotice(ownerId).catch((err) => logger.error({ err }, 'A conflict could not be mailed'));

async function mailAllConflicts() {
  for (const ownerId of await ConflictNotice.distinct('_id')) await mailConflicts(ownerId);
}

/** Sends what a crash or a mail server's refusal has left unsent. */
export const startConflictMailJob = () =>
  repeat(mailAllConflicts, RETRY_MS, 'Could not look for conflicts to mail');
