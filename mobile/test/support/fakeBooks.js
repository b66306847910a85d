import {
  applyToCatalog,
  createLedger,
  EMPTY_CATALOG,
  memorySource,
  SYNCED_TYPES,
} from '@rentals/engine';
import { v7 as orderedId } from 'uuid';

import { takingTurns } from '../../src/store/core/turns.js';

/** One owner's records on the fake server, with their feed. */
export function createFakeBooks({ pageSize }) {
  const source = memorySource();
  const feed = new Map();
  const inTurn = takingTurns();
  const listeners = new Set();
  let place = 0;
  let revision = 0;
  let lastTime = 0;

  const books = {
    catalog: EMPTY_CATALOG,
    get: source.get,
    find: source.find,

    /** Runs an engine operation as the server's write path does. */
    run: (operation, ...args) =>
      inTurn(async () => {
        // Under a frozen clock, what is written later must still be later.
        lastTime = Math.max(Date.now(), lastTime + 1);
        revision += 1;
        const now = new Date(lastTime).toISOString();
        const { catalog } = books;
        const ledger = createLedger({ source, catalog, revision, now, newId: () => orderedId() });
        const result = await operation(ledger, ...args);
        const changes = JSON.parse(JSON.stringify(ledger.changes()));
        source.apply(changes);
        books.catalog = applyToCatalog(books.catalog, changes);
        for (const change of changes.filter(({ type }) => SYNCED_TYPES.includes(type))) {
          feed.delete(change.record.id);
          feed.set(change.record.id, { change, place: ++place });
        }
        for (const listener of listeners) listener();
        return result;
      }),

    /** With `wait`, it waits for news until `signal` aborts. */
    async changesSince(since, { wait, signal }) {
      const after = Number(since ?? 0);
      while (wait && after >= place && !signal?.aborted) {
        await new Promise((resolve) => {
          const hear = () => resolve(listeners.delete(hear));
          listeners.add(hear);
          signal?.addEventListener('abort', hear);
        });
      }
      const news = [...feed.values()].filter((entry) => entry.place > after);
      const page = news.slice(0, pageSize);
      return {
        changes: page.map((entry) => entry.change),
        cursor: String(page.at(-1)?.place ?? place),
        more: news.length > page.length,
        ...(!since && { total: news.length }),
      };
    },
  };
  return books;
}
