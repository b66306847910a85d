import { Refusal } from '#engine';
import { AttemptCount } from '../models/AttemptCount.js';
import { DAY, minutesFromNow, now } from './clock.js';
import { fingerprint } from './sealing.js';

const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;

function refuseIfFull(count) {
  if (count?.failures >= MAX_FAILURES) {
    throw new Refusal('signInLocked', { params: { lockedUntil: count.forgetAt } });
  }
}

/** A lock ends when its count is forgotten. */
export async function refuseIfLocked(email) {
  await AttemptCount.deleteMany({ forgetAt: { $lte: now() } });
  refuseIfFull(await AttemptCount.findById(fingerprint(email)).lean());
}

/**
 * Right and wrong attempts take turns at the same single write, and no verdict is given before it.
 * So of any number that arrive at once, in any process, none is answered after the fifth failure.
 */
function record(email, failuresAfter) {
  const isFull = { $gte: ['$failures', MAX_FAILURES] };
  const forgetAt = { $cond: [isFull, minutesFromNow(LOCK_MINUTES), minutesFromNow(DAY)] };
  const steps = [
    {
      $set: {
        attempts: { $sum: ['$attempts', 1] },
        failures: { $cond: [isFull, '$failures', failuresAfter] },
        forgetAt: { $cond: [isFull, '$forgetAt', null] },
      },
    },
    { $set: { forgetAt: { $ifNull: ['$forgetAt', forgetAt] } } },
  ];
  const options = { upsert: true, returnDocument: 'after' };
  return AttemptCount.collection.findOneAndUpdate({ _id: fingerprint(email) }, steps, options);
}

/**
 * Gives what `check()` finds, or throws `refusal` if that is nothing, under the email's lock-out.
 * Only the last step of a sign-in clears the count: otherwise a known password would buy endless
 * guesses at the code that follows it.
 */
export async function attempt(email, check, { refusal, isLastStep }) {
  await refuseIfLocked(email);
  const found = await check();
  const failures = found && isLastStep ? 0 : { $sum: ['$failures', found ? 0 : 1] };
  refuseIfFull(await record(email, failures));
  if (!found) throw refusal;
  return found;
}
