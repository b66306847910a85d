import mongoose from 'mongoose';

/** A guest's request that has had no answer yet. Its id is the reservation's. */
const openRequestSchema = new mongoose.Schema(
  {
    _id: String,
    ownerId: { type: String, index: true },
    // Fingerprints of the email and the network address that it came from.
    senders: [String],
    lapsesAt: String,
  },
  { versionKey: false },
);

export const OpenRequest = mongoose.model('OpenRequest', openRequestSchema);
