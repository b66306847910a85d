import { findById, todayAt } from '../catalog.js';
import { channelStay } from '../operations/channelStay.js';
import { rangeOf } from '../operations/conflicts.js';
import { currentReservation } from '../operations/lookUp.js';
import { handOver } from '../operations/rebook.js';
import { storeReservation } from '../operations/storeReservation.js';
import { sharesNights } from '../overlap.js';
import { holdsNights } from '../status.js';
import { bookingFields, changedBookingFields } from './bookingFields.js';
import { withCommission } from './commission.js';
import { datesOf, sameDates } from './ranges.js';

const SOURCES = { channelManager: 'channel', bookingEngine: 'engine' };

export const originOf = (channel, stay) => ({
  source: SOURCES[channel.kind],
  channelId: channel.id,
  siteName: stay.siteName ?? channel.name,
  externalRef: stay.ref ?? stay.uid ?? null,
  confirmationCode: channel.unitId ? (stay.code ?? null) : null,
  channelCollectsTouristTax: channel.collectsTouristTax,
});

const storing = (channel) => ({ by: { kind: 'channel', name: channel.name }, overlap: 'flag' });

function store({ ledger, channel, written }, saved, fields) {
  const record = withCommission(channelStay(ledger.catalog, saved, fields, ledger.now));
  if (!saved?.conflict) written.add(record.id);
  return storeReservation(ledger, saved, record, storing(channel));
}

function report({ notices }, level, code, reservation) {
  const params = datesOf(reservation);
  notices.push({ level, code, params, reservationId: reservation.id });
}

function alert(poll, kind, reservation) {
  const { ledger, channel } = poll;
  const params = { site: channel.name, ...datesOf(reservation) };
  ledger.put('alerts', { kind, reservationId: reservation.id, channelId: channel.id, params });
  poll.notices.push({ level: 'warning', code: kind, params, reservationId: reservation.id });
}

/**
 * The reservation for a site's stay, which the site has told with any of these `dates`. A rebooking
 * stands for it only on those nights: one that the owner moved to others is no longer the site's.
 */
async function reservationOf(ledger, id, ...dates) {
  const current = await currentReservation(ledger, id);
  const isOnItsNights = current && dates.some((each) => sharesNights(current, each));
  return isOnItsNights ? current : ledger.get('reservations', id);
}

/** Another listed stay whose reservation the owner cancelled in order to join it to this one. */
async function joinedStay({ ledger, listed }, reservation) {
  for (const other of listed.filter((stay) => !stay.asBlock && sharesNights(stay, reservation))) {
    const own = await currentReservation(ledger, other.id);
    if (own && !holdsNights(own)) return other;
  }
  return null;
}

async function cancel(poll, { stay }) {
  const saved = await reservationOf(poll.ledger, stay.id, stay);
  if (!saved || !holdsNights(saved)) return;
  if (saved.status === 'checkedIn' || saved.status === 'checkedOut') {
    return alert(poll, 'cancelledAfterArrival', saved);
  }
  const joined = !sameDates(saved, stay) && (await joinedStay(poll, saved));
  if (joined) {
    joined.id = saved.id;
    return report(poll, 'info', 'stayChanged', await store(poll, saved, datesOf(joined)));
  }
  const cancelled = { ...saved, status: 'cancelled', cancelledByChannel: true };
  await storeReservation(poll.ledger, saved, cancelled, storing(poll.channel));
  report(poll, 'info', 'stayCancelled', saved);
}

async function update(poll, { stay, before }) {
  const { ledger, channel } = poll;
  const saved = await reservationOf(ledger, stay.id, before, stay);
  if (!saved) return add(poll, { stay });
  if (!holdsNights(saved))
    return report(poll, 'warning', 'closedStayChanged', { ...saved, ...datesOf(stay) });
  if (saved.status === 'checkedOut' && !sharesNights(saved, stay) && !sameDates(before, stay)) {
    stay.id = ledger.newId();
    return add(poll, { stay });
  }
  const told = [before, stay].map((each) => bookingFields(channel, each, ledger.catalog.owner));
  const stored = await store(poll, saved, changedBookingFields(saved, ...told));
  if (stored === saved) return;
  report(poll, 'info', 'stayChanged', stored);
  const isRebilled = stored.grandTotal !== saved.grandTotal || !sameDates(stored, saved);
  if (stored.invoiceId && isRebilled) alert(poll, 'changedAfterInvoice', stored);
}

/**
 * The same booking, left behind by a channel that was removed and is now connected again. Dates alone
 * say so only at a feed's first poll: later, the same dates are a second guest.
 */
async function orphanOf({ ledger, channel, channelIds }, fields) {
  const { reservations } = await ledger.occupants(rangeOf(fields));
  return reservations.find(
    (other) =>
      other.channelId &&
      !channelIds.includes(other.channelId) &&
      holdsNights(other) &&
      ((other.externalRef && other.externalRef === fields.externalRef) ||
        (channel.unitId && !channel.lastSyncAt && sameDates(other, fields))),
  );
}

/** A booking that returns starts from its cancelled reservation, with all that the owner typed. */
async function succeed(poll, closed, { stay, follows }) {
  const { ledger, channel } = poll;
  const told = [follows, stay].map((each) => bookingFields(channel, each, ledger.catalog.owner));
  const { leadGuestId, createdAt, editedAt, cancelledByChannel, ...inherited } = closed;
  const fresh = { id: stay.id, status: 'confirmed', invoiceId: null, conflict: false };
  const fields = { ...changedBookingFields(closed, ...told), ...originOf(channel, stay), ...fresh };
  const record = withCommission(channelStay(ledger.catalog, inherited, fields, ledger.now));
  poll.written.add(record.id);
  const stored = await storeReservation(ledger, null, record, storing(channel));
  return handOver(ledger, closed, stored, storing(channel));
}

async function add(poll, { stay, follows }) {
  const { ledger, channel } = poll;
  const earlier = follows && (await reservationOf(ledger, follows.id, follows, stay));
  if (earlier && findById(ledger.catalog.units, earlier.unitId)) {
    const isSameStay = holdsNights(earlier)
      ? earlier.status !== 'checkedOut'
      : !earlier.cancelledByChannel && sameDates(follows, stay) && poll.hasIdentities;
    // The owner rebooked it, checked it in or had cancelled it first: that stands.
    if (isSameStay) {
      stay.id = earlier.id;
      return holdsNights(earlier) && update(poll, { stay, before: follows });
    }
    if (earlier.cancelledByChannel && !holdsNights(earlier) && !earlier.rebookedAs) {
      return report(poll, 'info', 'stayAdded', await succeed(poll, earlier, { stay, follows }));
    }
  }
  const fields = {
    ...bookingFields(channel, stay, ledger.catalog.owner),
    ...originOf(channel, stay),
  };
  const orphan = await orphanOf(poll, fields);
  if (orphan) {
    stay.id = orphan.id;
    return store(poll, orphan, { ...datesOf(stay), ...originOf(channel, stay) });
  }
  report(poll, 'info', 'stayAdded', await store(poll, null, { id: stay.id, ...fields }));
}

const APPLY = { cancel, update, add };

/**
 * Writes a reconciler's changes, whichever format they came from. Gives the `notices` for the log and
 * the ids of the coming stays that are now in `conflicts`.
 *
 * A stay's `id` is that of its reservation. Where a stay turns out to be one that exists already, its
 * id is set here, so store what is known afterwards. `listed` are all the stays that a feed holds.
 */
export async function applyChanges(
  ledger,
  channel,
  changes,
  { listed = [], hasIdentities = true } = {},
) {
  if (changes.length === 0) return { notices: [], conflicts: [] };
  const channelIds = (await ledger.find('channels')).map(({ id }) => id);
  const poll = {
    ledger,
    channel,
    channelIds,
    listed,
    hasIdentities,
    notices: [],
    written: new Set(),
  };
  for (const change of changes) {
    if (!change.stay.asBlock) await APPLY[change.type](poll, change);
  }
  const conflicts = [];
  for (const id of poll.written) {
    const reservation = await ledger.get('reservations', id);
    if (!reservation.conflict) continue;
    report(poll, 'warning', 'stayInConflict', reservation);
    if (reservation.checkOut > todayAt(ledger.catalog, reservation.unitId, ledger.now))
      conflicts.push(id);
  }
  return { notices: poll.notices, conflicts };
}
