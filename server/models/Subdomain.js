import mongoose from 'mongoose';

/** Who holds a subdomain. The name is the id, so two owners cannot both have it. */
const subdomainSchema = new mongoose.Schema(
  { _id: String, ownerId: String },
  { versionKey: false },
);

export const Subdomain = mongoose.model('Subdomain', subdomainSchema);
