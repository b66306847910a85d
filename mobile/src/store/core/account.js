import { Refusal } from '@rentals/engine';

import { openCache } from './cache.js';
import { cipherWith, newKey } from './cipher.js';
import { createEditor } from './editor.js';
import { openQueue } from './queue.js';
import { createReplica } from './replica.js';
import { startSync } from './sync.js';

const prefixOf = (ownerId) => `owners/${ownerId}/`;
const keyNameOf = (ownerId) => `rentals.key.${ownerId}`;

async function cipherOf(secrets, ownerId) {
  const stored = await secrets.get(keyNameOf(ownerId));
  const key = stored ?? newKey();
  if (!stored) await secrets.set(keyNameOf(ownerId), key);
  return cipherWith(key);
}

export async function wipeAccount({ storage, secrets }, ownerId) {
  await secrets.remove(keyNameOf(ownerId));
  await storage.remove((await storage.keys()).filter((key) => key.startsWith(prefixOf(ownerId))));
}

/** Opens what the device holds of one owner, shows it in `state`, and keeps it in step until closed. */
export async function openAccount(ownerId, { state, request, whileBusy, ...device }) {
  const { now, newId } = device;
  let isClosed = false;
  const show = (values) => isClosed || state.setState(values);
  const readOne = async (key) => (await device.storage.read([key]).catch(() => []))[0];
  const storage = {
    ...device.storage,
    // One unreadable key must not hide the others. It reads as nothing, which counts as damage.
    read: (wanted) => device.storage.read(wanted).catch(() => Promise.all(wanted.map(readOne))),
    // Work that is under way at sign-out must not put anything back.
    write: (entries) =>
      isClosed ? Promise.reject(new Refusal('signInRequired')) : device.storage.write(entries),
  };

  const prefix = prefixOf(ownerId);
  const [keys, cipher] = await Promise.all([storage.keys(), cipherOf(device.secrets, ownerId)]);
  // Of an owner whose sign-in expired, only the unsent changes wait for their return.
  const isLeftOver = (key) => /^owners\/[^/]+\/(?!queue)/.test(key) && !key.startsWith(prefix);
  await storage.remove(keys.filter(isLeftOver));

  const shared = { storage, keys, prefix, cipher };
  const onTrouble = (storageTrouble) => show({ storageTrouble });
  const [cache, queue] = await Promise.all([
    openCache({ ...shared, now: now(), newId, onTrouble }),
    openQueue(shared),
  ]);
  const replica = createReplica({ cache, queue, newId, publish });

  function publish() {
    const { synced, received, total, lastSyncAt } = cache.position;
    const unsent = queue.waiting.filter((entry) => !entry.isLive);
    show({
      tables: replica.tables,
      synced,
      progress: synced ? 1 : Math.min(received / (total || Infinity), 1),
      complete: replica.isComplete,
      lastSyncAt,
      unsent: unsent.length,
      unsentIds: new Set(unsent.flatMap((entry) => [entry.change.recordId, entry.reservationId])),
      refused: queue.refused,
    });
  }

  await replica.load();
  const onOnline = (online) => online === state.getState().online || show({ online });
  const sync = startSync({ queue, cache, replica, request, now, onOnline });
  const isOnline = () => state.getState().online;

  return {
    sync,
    editor: createEditor({ queue, replica, sync, now, newId, isOnline, whileBusy, publish }),
    close() {
      isClosed = true;
      sync.stop();
      replica.close();
    },
  };
}
