import { MAX_CHANGES } from '@rentals/engine/offline/replay.js';

const MAX_BYTES = 900_000;

/** The server did not judge the request, so the same one may well succeed later. */
export const isOutage = (error) => error.status === 503 || error.status === 429;

const asSent = ({ change, isLive }) => (isLive ? { ...change, live: true } : change);

function nextBatch(entries, limit) {
  let bytes = 0;
  return entries.slice(0, limit).filter(({ change }, index) => {
    bytes += new TextEncoder().encode(JSON.stringify(change)).length;
    return index === 0 || bytes <= MAX_BYTES;
  });
}

/** Gives the function that sends, in order, each waiting change that has no `result` yet. */
export function createSender({ queue, request }) {
  let limit = MAX_CHANGES;
  const unanswered = () => queue.waiting.filter((entry) => !entry.result);

  async function sendBatch(batch, signal) {
    try {
      const data = { changes: batch.map(asSent) };
      const { results } = await request({ method: 'POST', url: '/changes', data, signal });
      batch.forEach((entry, index) => (entry.result = results[index]));
    } catch (error) {
      if (!error.problems || error.status === 401) throw error;
      // Smaller batches get through a slow line, and single out a change that the server chokes on.
      if (error.problems[0].code !== 'needsConnection') limit = Math.ceil(batch.length / 2);
      if (isOutage(error)) throw error;
      if (batch.length > 1) return;
      batch[0].result = { outcome: 'refused', error };
      limit = MAX_CHANGES;
    }
  }

  return async function sendWaiting(signal) {
    while (unanswered().length > 0) await sendBatch(nextBatch(unanswered(), limit), signal);
    limit = MAX_CHANGES;
  };
}
