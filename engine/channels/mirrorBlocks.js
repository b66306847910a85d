import { daysBetween } from '../dates.js';
import { sharesNights } from '../overlap.js';
import { anyItem, datesKey, pairUp } from './pairUp.js';
import { datesOf, fromDay, merged, within, without } from './ranges.js';

/** How long a site may take to reopen nights after it has read that they are free. */
const REOPENING_MS = 3_600_000;
/** Beyond this many days, a closure that grows is only keeping up with the booking window. */
const FAR_AHEAD = 330;

/** `leftover` is an echo that outlasts our export, so the site may have sold the nights itself. */
export const isEcho = ({ reason }) => reason === 'echo' || reason === 'leftover';

/** Nights that the owner has not been asked about yet, and those that still await the answer. */
function unsureNights(block, before, today) {
  const open = within(
    block,
    before.flatMap((each) => each.unsure),
  );
  const isWindowMoving = (run) =>
    open.length === 0 &&
    block.reason === 'long' &&
    run.checkIn > block.checkIn &&
    run.checkOut === block.checkOut &&
    daysBetween(today, run.checkIn) > FAR_AHEAD;
  const added = without(block, before).filter((run) => !isWindowMoving(run));
  return merged([...open, ...added]);
}

function judgeEcho(block, before, { today, now, served }) {
  const unexplained = without(fromDay(today, block), served);
  if (unexplained.length === 0) return block;
  const unexplainedSince = before.find((each) => each.unexplainedSince)?.unexplainedSince ?? now;
  if (Date.parse(now) - Date.parse(unexplainedSince) < REOPENING_MS) {
    return { ...block, unexplainedSince };
  }
  const wasAsked = before.some((each) => each.reason === 'leftover');
  return {
    ...block,
    reason: 'leftover',
    unexplainedSince,
    unsure: wasAsked ? block.unsure : unexplained,
  };
}

/**
 * The blocks that stand for a poll's closed ranges. Each has a `reason`, and `unsure`: its nights
 * that might be a guest, until the owner says. A block that moves keeps its id and its answer.
 */
export function mirrorBlocks(known, closed, context) {
  const blocks = closed.map(({ uid, label, reason, ...range }) => {
    const block = { ...datesOf(range), uid, label, reason, unsure: [] };
    if (reason === 'closed') return block;
    const before = known.filter(
      (each) => sharesNights(each, block) && isEcho(each) === isEcho(block),
    );
    block.unsure = unsureNights(block, before, context.today);
    return isEcho(block) ? judgeEcho(block, before, context) : block;
  });
  const { pairs, fresh } = pairUp(known, blocks, [datesKey, [anyItem, sharesNights]]);
  return [
    ...pairs.map(([{ id }, block]) => ({ ...block, id })),
    ...fresh.map((block) => ({ ...block, id: context.newId() })),
  ];
}
