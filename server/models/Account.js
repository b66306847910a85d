import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';

const part = (fields) => new mongoose.Schema(fields, { _id: false });

/** What the server knows of an owner and never sends. Its id is the owner's id. */
const accountSchema = new mongoose.Schema(
  {
    _id: String,
    email: { type: String, required: true, unique: true },
    passwordHash: { type: String, required: true },
    // Set under SIGNUP=first, where the index lets only one of several racing sign-ups through.
    isFirst: { type: Boolean, unique: true, sparse: true },
    // One that was ended from Settings stays, with `endedAt`, so that its device learns of it.
    signIns: [
      part({ id: String, device: String, createdAt: String, expiresAt: String, endedAt: String }),
    ],
    emailedCode: part({ fingerprint: String, expiresAt: String }),
    twoStep: part({ sealedSecret: String, lastStep: Number, recoveryHashes: [String] }),
    // An authenticator's secret, until a first code proves that the app has it.
    offeredSecret: String,
    // Sign-ins that wait for their second step. A new password takes effect only after it.
    challenges: [part({ fingerprint: String, expiresAt: String, newPasswordHash: String })],
    // Every change to the owner's records increments this first, which also makes them take turns.
    revision: { type: Number, default: 0 },
    // A restore sets a new one, which tells devices that their place in the feed is void.
    epoch: { type: String, default: () => randomUUID() },
  },
  { versionKey: false },
);

export const Account = mongoose.model('Account', accountSchema);
