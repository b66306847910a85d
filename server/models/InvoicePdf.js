import mongoose from 'mongoose';

/** An invoice's PDF, under the invoice's id. It is written once and never changed. */
export const InvoicePdf = mongoose.model(
  'InvoicePdf',
  new mongoose.Schema({ _id: String, ownerId: String, bytes: Buffer }, { versionKey: false }),
);
