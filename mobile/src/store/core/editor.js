import { fullName, Refusal, stayTitle } from '@rentals/engine';

import { openSince } from './tables.js';
import { takingTurns } from './turns.js';

/**
 * Makes the owner's changes to stays, guests and payments. Each is checked on the device and stored
 * before anything is sent. Online it then waits for the server's verdict; if none comes, it simply
 * stays in the queue.
 */
export function createEditor({ queue, replica, sync, now, newId, isOnline, whileBusy, publish }) {
  const { tables } = replica;
  const inTurn = takingTurns();

  function subjectOf(type, record) {
    if (type === 'reservations') return { reservationId: record.id, name: stayTitle(record) };
    const { reservationId } = record;
    const stay = tables.get('reservations', reservationId);
    return { reservationId, name: type === 'guests' ? fullName(record) : stayTitle(stay) };
  }

  const enqueue = (entry) =>
    replica.inTurn(async () => {
      if (!entry.isStored) throw new Refusal('storageFull');
      queue.add(entry);
      await replica.layOver(entry);
      publish();
    });

  async function sendLive(entry) {
    entry.isLive = true;
    queue.add(entry);
    await whileBusy(sync.now()).catch(() => {});
    const refusal = entry.result?.outcome === 'refused' && Refusal.of(entry.result.error.problems);
    const failure = refusal || (!entry.result && !entry.isStored && new Refusal('storageFull'));
    if (failure) {
      await queue.remove([entry]);
      throw failure;
    }
    entry.isLive = false;
    if (queue.waiting.includes(entry)) await replica.rebuild();
  }

  /** Whether checking this input may need stays that are read last. */
  function reachesThePast({ id, reservationId, checkIn }) {
    const stay = tables.get('reservations', reservationId ?? id);
    return [checkIn, stay?.checkIn].some((day) => day && day < openSince(now()));
  }

  return {
    /** Runs one of the engine's drafts. `input` is whatever names the stay and its dates. */
    change: (input, draft, ...args) =>
      inTurn(async () => {
        await (reachesThePast(input) ? whileBusy(replica.past()) : replica.open());
        const { record, change } = await replica.inTurn(() =>
          draft(replica.ledgerAt(now()), tables.get, ...args),
        );
        if (!change) return record;
        const entry = await queue.store({ change, ...subjectOf(change.type, record) });
        await (isOnline() ? sendLive(entry) : enqueue(entry));
        return tables.get(change.type, entry.result?.recordId ?? record.id) ?? record;
      }),

    /** Queues a refused change once more. A new id gets it a new verdict. */
    retry: (refused) =>
      inTurn(async () => {
        if (!queue.refused.includes(refused)) return;
        const { change, reservationId, name } = refused;
        await enqueue(
          await queue.store({ change: { ...change, id: newId() }, reservationId, name }),
        );
        await queue.remove([refused]);
        publish();
        await whileBusy(sync.now()).catch(() => {});
      }),

    async dismiss(refused) {
      await queue.remove([refused]);
      publish();
    },
  };
}
