import { requireById, todayAt } from '../catalog.js';
import { ZERO } from '../money.js';
import { channelStay } from '../operations/channelStay.js';
import { identify, requireRecord } from '../operations/lookUp.js';
import { storeReservation } from '../operations/storeReservation.js';
import { touristTaxRuleFor } from '../pricing/quote.js';
import { Refusal } from '../refusal.js';
import { parseOver } from '../schemas/parse.js';
import { holdsNights } from '../status.js';
import { withCommission } from './commission.js';
import { alpineBitsChannelSchema, calendarChannelSchema, protocolSchema } from './schemas.js';

const NEVER_POLLED = {
  status: 'disconnected',
  lastSyncAt: null,
  lastError: null,
  lastWarning: null,
  fault: null,
  failingSince: null,
  log: [],
};

/** Checks a new or edited channel. Gives it, the `saved` one, and apart from both its secrets. */
export async function parseChannel(ledger, input) {
  const { id, saved } = await identify(ledger, 'channels', input);
  const { protocol } = parseOver(protocolSchema, saved, input);
  const schema = protocol === 'ical' ? calendarChannelSchema : alpineBitsChannelSchema(!saved);
  if (saved && saved.protocol !== protocol)
    throw new Refusal('channelFixed', { field: 'protocol' });
  const { url, password, ...fields } = parseOver(schema, saved, input);
  if (saved && saved.unitId !== fields.unitId)
    throw new Refusal('channelFixed', { field: 'unitId' });
  if (fields.unitId) requireById(ledger.catalog.units, fields.unitId, 'unitId');
  for (const unitId of Object.values(fields.unitCodes ?? {})) {
    requireById(ledger.catalog.units, unitId, 'unitCodes');
  }
  return { saved, channel: { ...NEVER_POLLED, ...saved, id, protocol, ...fields }, url, password };
}

/** Brings the stays that are still to be invoiced in line with a channel's new commission or tax. */
export async function passOnTerms(ledger, before, channel) {
  const terms = ['commissionPercent', 'collectsTouristTax'];
  if (terms.every((term) => before[term] === channel[term])) return;
  for (const saved of await ledger.find('reservations', { channelId: channel.id })) {
    const isOver = saved.checkOut < todayAt(ledger.catalog, saved.unitId, ledger.now);
    if (isOver || saved.invoiceId || !holdsNights(saved)) continue;
    const fields = {
      channelCollectsTouristTax: channel.collectsTouristTax,
      ...(!saved.hasOwnCommission && {
        commission: ZERO,
        commissionRate: channel.commissionPercent,
      }),
    };
    const touristTaxRule =
      saved.channelCollectsTouristTax === channel.collectsTouristTax
        ? saved.price.touristTaxRule
        : touristTaxRuleFor(ledger.catalog, { ...saved, ...fields });
    const retaxed = { ...saved, price: { ...saved.price, touristTaxRule } };
    await storeReservation(
      ledger,
      saved,
      withCommission(channelStay(ledger.catalog, retaxed, fields, ledger.now)),
    );
  }
}

/** Removes a channel with its blocks. Its reservations stay: the guests are still coming. */
export async function removeChannel(ledger, id) {
  await requireRecord(ledger, 'channels', id);
  for (const type of ['blocks', 'channel-states']) {
    for (const record of await ledger.find(type, { channelId: id })) ledger.remove(type, record.id);
  }
  ledger.remove('channels', id);
}
