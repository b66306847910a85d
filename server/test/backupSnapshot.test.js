import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

// Set before the settings load, so that no secret is generated in the clone.
process.env.SECRET = 'a secret for tests only';
const { readEntries } = await import('../backup/archive.js');
const { backUp } = await import('../backup/backUp.js');
const { disconnectDatabase, openConnection } = await import('../database/index.js');
const { scratchFolder } = await import('./support/command.js');
const { emptyDatabase } = await import('./support/harness.js');

test('a backup holds nothing that was saved after its first read', async (t) => {
  const database = await emptyDatabase();
  t.after(() => disconnectDatabase().then(database.stop));
  const db = await openConnection(database.url);
  const names = ['accounts', 'records', 'others'];
  for (const name of names) await db.collection(name).insertOne({ version: 0 });

  // Every collection changes just before each one is read.
  let version = 0;
  const collection = db.collection.bind(db);
  t.mock.method(db, 'collection', (name) =>
    Object.assign(collection(name), {
      findOne: (...query) => collection(name).findOne(...query),
      async *find(...query) {
        version += 1;
        for (const each of names) await collection(each).updateOne({}, { $set: { version } });
        yield* collection(name).find(...query);
      },
    }),
  );
  const file = path.join(scratchFolder(), 'backup');
  await backUp(db, file);

  const saved = [];
  for await (const { document } of readEntries(file)) saved.push(document.version);
  assert.deepEqual(saved, [1, 1, 1]);
});
