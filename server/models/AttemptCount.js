import mongoose from 'mongoose';

/** Wrong passwords and codes, by a fingerprint of the email, whether or not it has an account. */
const attemptCountSchema = new mongoose.Schema(
  { _id: String, attempts: Number, failures: Number, forgetAt: { type: String, index: true } },
  { versionKey: false },
);

export const AttemptCount = mongoose.model('AttemptCount', attemptCountSchema);
