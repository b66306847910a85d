import { channelStay } from '../operations/channelStay.js';
import { currentReservation, identify, requireRecord } from '../operations/lookUp.js';
import { storeReservation } from '../operations/storeReservation.js';
import { Refusal } from '../refusal.js';
import { parseOver } from '../schemas/parse.js';
import { holdsNights } from '../status.js';
import { originOf } from './applyChanges.js';
import { bookingFields } from './bookingFields.js';
import { blockIdOf, recallFeed, rememberFeed } from './feedMemory.js';
import { datesOf, isCovered, sameDates, without } from './ranges.js';
import { guestNightsSchema } from './schemas.js';

// A calendar feed cannot always tell a guest from a closure. These are the owner's corrections.

async function feedOf(ledger, { channelId }) {
  const channel = channelId && (await ledger.get('channels', channelId));
  if (channel?.protocol !== 'ical') throw new Refusal('notFromFeed');
  return { channel, known: await recallFeed(ledger, channel.id) };
}

/** The nights of a block that its guest most likely has. */
export const likelyGuestNights = (block) => datesOf(block.unsure?.[0] ?? block);

/** What is left of a block once a stay has some of its nights. The question has been answered. */
const remainsOf = (block, stay, newId) =>
  without(block, [stay]).map((run, index) => ({
    ...block,
    ...run,
    id: index === 0 ? block.id : newId(),
    unsure: [],
  }));

/** Makes a reservation of a channel's block, or of the nights of it that `input` names. */
export async function blockToStay(ledger, blockId, input) {
  const { id, saved } = await identify(ledger, 'reservations', input);
  if (saved) return saved;
  const record = await requireRecord(ledger, 'blocks', blockId);
  const { channel, known } = await feedOf(ledger, record);
  const dates = parseOver(guestNightsSchema, likelyGuestNights(record), input);
  if (!isCovered(dates, [record])) {
    throw new Refusal('outsideBlock', { field: 'checkIn', params: datesOf(record) });
  }

  const former = known.stays.find((stay) => stay.asBlock && blockIdOf(stay) === blockId);
  const block = known.blocks.find((each) => each.id === blockId);
  const { uid, label, reason } = block ?? {};
  const stay = former
    ? { ...former, id, asBlock: false }
    : { id, uid, label, ...dates, fromClosure: reason === 'closed' };
  await rememberFeed(ledger, channel, known, {
    ...known,
    stays: [...known.stays.filter((each) => each !== former), stay],
    blocks: known.blocks.flatMap((each) =>
      each === block ? remainsOf(block, stay, ledger.newId) : each,
    ),
  });
  const fields = {
    id,
    ...bookingFields(channel, stay, ledger.catalog.owner),
    ...originOf(channel, stay),
    ...dates,
  };
  const reservation = channelStay(ledger.catalog, null, fields, ledger.now);
  return storeReservation(ledger, null, reservation, { overlap: 'flag' });
}

/** Answers the question about a block with "no guest". It is then neither exported nor asked again. */
export async function settleBlock(ledger, blockId) {
  const { channel, known } = await feedOf(ledger, await requireRecord(ledger, 'blocks', blockId));
  const blocks = known.blocks.map((each) => (each.id === blockId ? { ...each, unsure: [] } : each));
  await rememberFeed(ledger, channel, known, { ...known, blocks });
  return ledger.get('blocks', blockId);
}

export const canBecomeBlock = (reservation, channel) =>
  channel?.protocol === 'ical' && reservation.status === 'confirmed' && !reservation.invoiceId;

async function listedStay(ledger, stays, reservation) {
  for (const stay of stays.filter(
    (each) => each.id === reservation.id || sameDates(each, reservation),
  )) {
    if ((await currentReservation(ledger, stay.id))?.id === reservation.id) return stay;
  }
  throw new Refusal('notFromFeed');
}

/** Cancels a feed's reservation that is no guest, and shows its nights as that site's block. */
export async function stayToBlock(ledger, reservationId) {
  const reservation = await requireRecord(ledger, 'reservations', reservationId);
  const { channel, known } = await feedOf(ledger, reservation);
  const stay = await listedStay(ledger, known.stays, reservation);
  if (stay.asBlock && !holdsNights(reservation)) return ledger.get('blocks', blockIdOf(stay));
  if (!canBecomeBlock(reservation, channel)) throw new Refusal('cannotBecomeBlock');

  await storeReservation(ledger, reservation, { ...reservation, status: 'cancelled' });
  const stays = known.stays.map((each) => (each === stay ? { ...stay, asBlock: true } : each));
  await rememberFeed(ledger, channel, known, { ...known, stays });
  return ledger.get('blocks', blockIdOf(stay));
}
