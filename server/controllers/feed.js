import { z } from 'zod';

import { parse } from '#engine';
import { optional, text, wholeNumber } from '#engine/schemas/fields.js';
import { accountOf } from '../services/callers.js';
import { changesSince } from '../services/feed.js';

const MAX_WAIT_SECONDS = 300;

const feedQuery = z.object({
  since: optional(text()),
  wait: optional(wholeNumber(0, MAX_WAIT_SECONDS), 0),
});

export async function getChanges(req, res) {
  const { since, wait } = parse(feedQuery, req.query);
  const waiting = new AbortController();
  const stopWaiting = () => waiting.abort('done');
  const timer = wait > 0 ? setTimeout(stopWaiting, wait * 1000) : stopWaiting();
  res.on('close', () => {
    clearTimeout(timer);
    stopWaiting();
  });
  const reload = () => accountOf(req.caller);
  res.json(await changesSince(req.account, since, { signal: waiting.signal, reload }));
}
