import mongoose from 'mongoose';

/**
 * The side of a channel that no device sees, and that is looked up across owners: its sealed secrets,
 * its place in the schedule and the lease of the process that is polling it. `_id` is the channel's id.
 */
const channelLinkSchema = new mongoose.Schema(
  {
    _id: String,
    ownerId: String,
    url: String,
    password: String,
    /** The same for two channels that would deliver the same bookings. */
    source: String,
    exportToken: String,
    polledAt: Date,
    lease: String,
    leasedUntil: Date,
    /** The form of availability that the last handshake agreed on, and how far it has been sent. */
    availabilityForm: String,
    sentAvailability: String,
    sentRevision: Number,
    resendAt: Date,
  },
  { versionKey: false },
);

channelLinkSchema.index({ polledAt: 1 });
channelLinkSchema.index({ ownerId: 1, source: 1 });
channelLinkSchema.index({ exportToken: 1 }, { sparse: true });
channelLinkSchema.index({ availabilityForm: 1 }, { sparse: true });

export const ChannelLink = mongoose.model('ChannelLink', channelLinkSchema);
