import { Refusal } from '#engine';
import { Record, toChange } from '../models/Record.js';
import { waitForRevision } from './revisionWatch.js';

const PAGE_SIZE = 1000;
const START = { revision: 0, id: '' };

// A cursor holds an id only while a page ends inside a revision.
const writeCursor = (epoch, { revision, id }) => `${epoch}_${revision}_${id}`;

function readCursor(cursor) {
  const [, epoch, revision, id] = /^([\w-]+)_(\d{1,15})_([\da-f-]*)$/.exec(cursor) ?? [];
  if (!epoch) throw new Refusal('badCursor', { field: 'since' });
  return { epoch, revision: Number(revision), id };
}

async function pageAfter(account, place) {
  const ownerId = account._id;
  const later = { ownerId, revision: { $gt: place.revision } };
  const sameRevision = { ownerId, revision: place.revision, _id: { $gt: place.id } };
  const options = { sort: { revision: 1, _id: 1 }, hint: 'feed', batchSize: PAGE_SIZE + 1 };
  const found = [];
  for (const query of place.id ? [sameRevision, later] : [later]) {
    const limit = PAGE_SIZE + 1 - found.length;
    if (limit > 0)
      found.push(...(await Record.collection.find(query, { ...options, limit }).toArray()));
  }
  const more = found.length > PAGE_SIZE;
  const page = found.slice(0, PAGE_SIZE);
  const last = page.at(-1);
  const end = more
    ? { revision: last.revision, id: last._id }
    : { revision: Math.max(account.revision, place.revision, last?.revision ?? 0), id: '' };
  return { changes: page.map(toChange), end, more };
}

/**
 * The owner's changes after the cursor `since`, oldest first. With none, it waits for some until
 * `signal` aborts. `reload()` gives the account afresh, and refuses if the sign-in has ended.
 */
export async function changesSince(account, since, { signal, reload }) {
  const given = since ? readCursor(since) : null;
  const reset = Boolean(given) && given.epoch !== account.epoch;
  const place = given && !reset ? given : START;
  const isCurrent = !place.id && place.revision >= account.revision;
  let page = isCurrent ? { changes: [], end: place, more: false } : await pageAfter(account, place);

  while (page.changes.length === 0 && !signal.aborted) {
    await waitForRevision(account._id, page.end.revision, signal);
    if (!signal.aborted) page = await pageAfter(await reload(), page.end);
  }

  const { changes, end, more } = page;
  const answer = {
    changes,
    cursor: writeCursor(account.epoch, end),
    more,
    ...(reset && { reset }),
  };
  if (place !== START) return answer;
  const all = { ownerId: account._id, revision: { $gt: 0 } };
  const total = more
    ? await Record.collection.countDocuments(all, { hint: 'feed' })
    : changes.length;
  return { ...answer, total };
}
