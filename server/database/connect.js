import mongoose from 'mongoose';
import { migrate } from '../migrations/index.js';
import { SetupError } from '../setupError.js';
import { refuseHalfRestored } from './serverState.js';

// Without it, a write that forgets its session would survive a rollback.
mongoose.set('transactionAsyncLocalStorage', true);

const CONNECTION_OPTIONS = {
  readConcern: { level: 'majority' },
  writeConcern: { w: 'majority' },
  // Collections and indexes are made after the migrations, never in data of a newer format.
  autoCreate: false,
  autoIndex: false,
  // After a jump of the clock, Mongoose would hold every query until the next heartbeat.
  bufferCommands: false,
};

/** Connects Mongoose and leaves the data as it is. */
export async function openConnection(url) {
  await mongoose.connect(url, CONNECTION_OPTIONS).catch((error) => {
    throw new SetupError(`The database cannot be reached: ${error.message}\nCheck MONGO_URL.`);
  });
  const { db } = mongoose.connection;
  const { setName, msg } = await db.admin().command({ hello: 1 });
  if (!setName && msg !== 'isdbgrid') {
    throw new SetupError(
      'MONGO_URL names a standalone MongoDB, which has no transactions. ' +
        'Use a replica set (one member is enough), or leave MONGO_URL unset.',
    );
  }
  return db;
}

export const createIndexes = () =>
  Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection();
      await model.createIndexes();
    }),
  );

/** Connects, brings the data to the current format, and waits for every loaded model's indexes. */
export async function connectDatabase(url) {
  const db = await openConnection(url);
  await refuseHalfRestored(db);
  await migrate(db);
  await createIndexes();
  return db;
}

export const disconnectDatabase = () => mongoose.disconnect();
