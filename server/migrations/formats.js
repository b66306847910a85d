/** Each channel kept its own list of the conflicts that were still to be mailed. Now the owner has one. */
async function gatherUnmailedConflicts(db) {
  const links = db.collection('channellinks');
  for await (const { ownerId, unmailed } of links.find({ 'unmailed.0': { $exists: true } })) {
    await db
      .collection('conflictnotices')
      .updateOne(
        { _id: ownerId },
        { $addToSet: { reservationIds: { $each: unmailed } }, $set: { takenUntil: new Date(0) } },
        { upsert: true },
      );
  }
  await links.updateMany({}, { $unset: { unmailed: true } });
}

/**
 * Every format that stored data has had, oldest first. To change the format, append an entry whose
 * `up({ context: db })` converts the one before. It must be safe to repeat after an interruption.
 */
export const formats = [
  { name: '001-first-release', up: async () => {} },
  { name: '002-conflict-notices', up: ({ context: db }) => gatherUnmailedConflicts(db) },
];
