import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';

const signInSchema = new mongoose.Schema(
  { id: String, device: String, createdAt: String, expiresAt: String },
  { _id: false },
);

/** What the server knows of an owner and never sends. Its id is the owner's id. */
const accountSchema = new mongoose.Schema(
  {
    _id: String,
    email: { type: String, required: true, unique: true },
    passwordHash: { type: String, required: true },
    signIns: [signInSchema],
    // Every change to the owner's records increments this first, which also makes them take turns.
    revision: { type: Number, default: 0 },
    // A restore sets a new one, which tells devices that their place in the feed is void.
    epoch: { type: String, default: () => randomUUID() },
  },
  { versionKey: false },
);

export const Account = mongoose.model('Account', accountSchema);
