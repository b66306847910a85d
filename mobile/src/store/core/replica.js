import { createLedger, Refusal, SYNCED_TYPES } from '@rentals/engine';
import { applyChange } from '@rentals/engine/offline/applyChange.js';

import { takingTurns } from './turns.js';
import { createTables } from './tables.js';

const PAGES_AT_ONCE = 4;
const FIRST_DRAW_MS = 400;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const isSynced = ({ type }) => SYNCED_TYPES.includes(type);

/**
 * What the screens see: the server's records from the `cache`, with the effects of the `queue` laid
 * over them. The effects are never stored. They are taken off and worked out again, by the
 * engine's own operations, whenever the server's records change beneath them.
 */
export function createReplica({ cache, queue, newId, publish }) {
  const tables = createTables();
  const inTurn = takingTurns();
  /** The type of each record that shows an unsent effect, by id. */
  const overlaid = new Map();
  /** While the feed starts over, the records that it has not confirmed yet. */
  let unconfirmed = null;
  let startedOverAt = null;
  let isClosed = false;
  let hurry;

  const ledgerAt = (now) => createLedger({ source: tables, catalog: tables.catalog, now, newId });

  async function layOver({ change, isLive }) {
    if (isLive || !tables.catalog.owner) return;
    const ledger = ledgerAt(change.updatedAt);
    try {
      // Without its base an edit meets no other, so it shows until the server has ruled on it.
      await applyChange(ledger, { ...change, base: null });
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    }
    const effects = ledger.changes().filter((each) => isSynced(each) && each.type !== 'alerts');
    for (const { type, record } of effects) overlaid.set(record.id, type);
    tables.apply(effects);
  }

  function takeOff() {
    const restore = ([id, type]) => ({ type, record: cache.get(id) ?? { id, deleted: true } });
    tables.apply([...overlaid].map(restore));
    overlaid.clear();
  }

  /** Changes the server's records or the queue, and shows the result. */
  const rebuild = (change) =>
    inTurn(async () => {
      takeOff();
      await change?.();
      for (const entry of queue.waiting) await layOver(entry);
      publish();
    });

  async function loadInBackground(pages) {
    for (let at = 0; at < pages.length && !isClosed; at += PAGES_AT_ONCE) {
      const take = await cache.read(pages.slice(at, at + PAGES_AT_ONCE));
      await inTurn(() => tables.apply(take().filter(({ record }) => !overlaid.has(record.id))));
      await pause(0);
    }
    if (pages.length > 0) await rebuild();
  }

  function absorb({ changes, cursor, more, total }, now) {
    const known = changes.filter(isSynced);
    // Stays go first, since their guests and payments are stored beside them.
    const isStay = ({ type }) => type === 'reservations';
    for (const { type, record } of [...known.filter(isStay), ...known.filter((c) => !isStay(c))]) {
      // A deletion is stored only while an unread page may still hold the record.
      if (record.deleted && replica.isComplete) cache.drop(record.id);
      else cache.put(type, record, tables.of);
      unconfirmed?.delete(record.id);
    }
    tables.apply(known);
    if (unconfirmed && !more) {
      for (const id of unconfirmed.keys()) cache.drop(id);
      tables.apply([...unconfirmed].map(([id, type]) => ({ type, record: { id, deleted: true } })));
      unconfirmed = null;
    }
    const before = total === undefined ? cache.position : { ...cache.position, received: 0, total };
    cache.position = {
      ...before,
      // A restart in the middle of starting over must start over again.
      cursor: unconfirmed ? null : cursor,
      received: before.received + changes.length,
      ...(!more && { synced: true, lastSyncAt: now, received: 0, total: 0 }),
    };
  }

  const replica = {
    tables,
    ledgerAt,
    inTurn,
    rebuild,
    layOver,
    isComplete: false,

    /** Shows what Today needs. `open` and `past` then resolve as the rest has been read. */
    async load() {
      const { today, open, past } = cache.stages;
      const take = await cache.read(today);
      replica.isComplete = open.length + past.length === 0;
      const firstDraw = new Promise((resolve) => {
        hurry = resolve;
        if (replica.isComplete) resolve();
        else setTimeout(resolve, FIRST_DRAW_MS);
      });
      const shown = rebuild(() => tables.apply(take()));
      const openRead = Promise.all([shown, firstDraw]).then(() => loadInBackground(open));
      const pastRead = openRead.then(async () => {
        await loadInBackground(past);
        replica.isComplete = true;
        publish();
      });
      replica.open = () => (hurry(), openRead);
      replica.past = () => (hurry(), pastRead);
      await shown;
    },

    /** Where to ask the feed to go on from. */
    cursor: () => (unconfirmed ? startedOverAt : cache.position.cursor),

    /** Takes in a page of the feed that was asked for from `since`, and runs `along` with it. */
    async receive(page, { since, now, along }) {
      const startsOver = !since || page.reset;
      if (startsOver) await replica.past();
      await rebuild(async () => {
        if (startsOver) {
          const stored = cache.everyRecord().map(({ id, type }) => [id, type]);
          unconfirmed = stored.length > 0 ? new Map(stored) : null;
        } else if (since !== replica.cursor()) return;
        startedOverAt = page.cursor;
        absorb(page, now);
        await along();
      });
    },

    close() {
      isClosed = true;
      hurry?.();
    },
  };
  return replica;
}
