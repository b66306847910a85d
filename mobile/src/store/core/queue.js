import { Refusal } from '@rentals/engine';

const DAMAGED = new Refusal('changeDamaged').problems;

/**
 * The changes that the server has yet to take, and those that it refused. Each has a key of its own,
 * encrypted, so adding one rewrites nothing and damage to one spares the rest.
 *
 * An entry holds `change`, the `reservationId` and `name` that it is about and, once refused, its
 * `problems`.
 */
export async function openQueue({ storage, keys, prefix, cipher }) {
  const keyPrefix = `${prefix}queue/`;
  const storedKeys = keys.filter((key) => key.startsWith(keyPrefix)).sort();
  const texts = await storage.read(storedKeys);
  let lastNumber = parseInt(storedKeys.at(-1)?.slice(keyPrefix.length) ?? 0, 10);

  const stored = storedKeys.map((key, index) => {
    try {
      return { ...cipher.open(texts[index]), key };
    } catch {
      return { key, change: { id: key }, problems: DAMAGED };
    }
  });

  const write = ({ key, change, reservationId, name, problems }) =>
    storage.write([[key, cipher.seal({ change, reservationId, name, problems })]]);

  const queue = {
    waiting: stored.filter((entry) => !entry.problems),
    refused: stored.filter((entry) => entry.problems),

    /** Stores an entry and gives it back, with `isStored` false if the device could not. */
    async store(entry) {
      lastNumber += 1;
      // The id keeps apart two browser tabs that count alike.
      const key = `${keyPrefix}${String(lastNumber).padStart(9, '0')}-${entry.change.id}`;
      const isStored = await write({ ...entry, key }).then(
        () => true,
        () => false,
      );
      return { ...entry, key, isStored };
    },

    add(entry) {
      queue.waiting = [...queue.waiting, entry];
    },

    // Should a write below fail, the change is sent once more and gets the same answer.
    async remove(entries) {
      const gone = new Set(entries);
      queue.waiting = queue.waiting.filter((entry) => !gone.has(entry));
      if (queue.refused.some((entry) => gone.has(entry))) {
        queue.refused = queue.refused.filter((entry) => !gone.has(entry));
      }
      await storage.remove(entries.map((entry) => entry.key)).catch(() => {});
    },

    async refuse(entry, problems) {
      const { key, change, reservationId, name } = entry;
      const refused = { key, change, reservationId, name, problems };
      queue.waiting = queue.waiting.filter((each) => each !== entry);
      queue.refused = [...queue.refused, refused];
      await write(refused).catch(() => {});
    },
  };
  return queue;
}
