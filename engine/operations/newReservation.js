import { todayAt } from '../catalog.js';
import { ZERO } from '../money.js';

/** The fields that every reservation starts with, whoever makes it. */
export const newReservation = (catalog, unitId, now) => ({
  source: 'direct',
  channelId: null,
  siteName: null,
  externalRef: null,
  bookedOn: todayAt(catalog, unitId, now),
  commission: ZERO,
  paidTotal: ZERO,
  invoiceId: null,
  conflict: false,
});
