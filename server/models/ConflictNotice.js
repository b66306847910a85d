import mongoose from 'mongoose';

/** The double bookings that an owner has not been mailed about yet. Its id is the owner's. */
const conflictNoticeSchema = new mongoose.Schema(
  {
    _id: String,
    reservationIds: [String],
    /** A process is sending it, or was killed while it did. */
    takenUntil: Date,
  },
  { versionKey: false },
);

export const ConflictNotice = mongoose.model('ConflictNotice', conflictNoticeSchema);
