/** In the page: stores `[key, text]` pairs in the app's database, and gives the keys that it has. */
async function reach({ added, withTexts }) {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await done(globalThis.indexedDB.open('rentals'));
  const entries = database.transaction('entries', 'readwrite').objectStore('entries');
  for (const [key, text] of added) entries.put(text, key);
  const [keys, texts] = await Promise.all([
    done(entries.getAllKeys()),
    withTexts && done(entries.getAll()),
  ]);
  database.close();
  if (!withTexts) return keys;
  return [
    ...keys.map((key, index) => [key, texts[index]]),
    ...Object.entries(globalThis.localStorage),
  ];
}

export const storedKeys = (page) => page.evaluate(reach, { added: [] });

export const addToStorage = (page, added) => page.evaluate(reach, { added });

/** Every `[key, text]` that the app keeps in the browser. */
export const everythingStored = (page) => page.evaluate(reach, { added: [], withTexts: true });
