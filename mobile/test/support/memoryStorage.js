/** Stands in for the secure store. `entries` is what it holds. */
export function memorySecrets() {
  const entries = new Map();
  return {
    entries,
    get: async (name) => entries.get(name) ?? null,
    set: async (name, text) => void entries.set(name, text),
    remove: async (name) => void entries.delete(name),
  };
}

/** Stands in for device storage. With `isFull` it takes no writes; `written` lists those it took. */
export function memoryStorage() {
  const entries = new Map();
  const storage = {
    entries,
    written: [],
    isFull: false,
    keys: async () => [...entries.keys()],
    read: async (keys) => keys.map((key) => entries.get(key) ?? null),
    async write(pairs) {
      if (storage.isFull) throw new Error('The disk is full.');
      for (const [key, text] of pairs) {
        entries.set(key, text);
        storage.written.push({ key, size: text.length });
      }
    },
    remove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
  return storage;
}
