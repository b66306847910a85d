import { findById, todayAt } from '../catalog.js';
import { addDays } from '../dates.js';
import { holdsNights } from '../status.js';
import { recallFeed } from './feedMemory.js';
import { byCheckIn, datesOf, within, without } from './ranges.js';

const FOR_EVER = '2199-12-31';
const AVAILABILITY_NIGHTS = 730;

/** The nights of a channel's block that other sites must not sell: those that might be a guest. */
const doubtfulNights = (block) => (block.reason === 'echo' ? [] : (block.unsure ?? []));

/** What closes a unit to other sites from today on, as `{id, channelId, isBlock, checkIn, checkOut}`. */
async function closersOf(ledger, unitId) {
  const today = todayAt(ledger.catalog, unitId, ledger.now);
  const ahead = { unitId, checkIn: today, checkOut: FOR_EVER };
  const { reservations, blocks } = await ledger.occupants(ahead);
  const closer = ({ id, channelId, updatedAt }, range, isBlock) => ({
    id,
    channelId,
    updatedAt,
    isBlock,
    ...datesOf(range),
  });
  return [
    ...reservations.filter(holdsNights).map((stay) => closer(stay, stay, false)),
    ...blocks.flatMap((block) =>
      (block.channelId ? doubtfulNights(block) : [block]).map((range) =>
        closer(block, range, true),
      ),
    ),
  ];
}

/**
 * The events of a channel's calendar export, as `{uid, updatedAt, checkIn, checkOut}`. A site never
 * gets back the nights that it sold itself: they would stay closed there after a cancellation.
 */
export async function exportedEvents(ledger, channel) {
  const closers = await closersOf(ledger, channel.unitId);
  const { stays } = await recallFeed(ledger, channel.id);
  const listed = stays.filter((stay) => !stay.missingSince && !stay.fromClosure && !stay.asBlock);
  const own = closers.filter((closer) => closer.channelId === channel.id);
  const sold = own.filter(({ isBlock }) => !isBlock).flatMap((stay) => within(stay, listed));
  const doubted = own.filter(({ isBlock }) => isBlock);
  const parts = new Map();
  return closers
    .flatMap(({ id, updatedAt, ...closer }) => {
      // Two sites that both closed a season would otherwise keep it closed for each other.
      const leftOut = closer.isBlock && closer.channelId ? [...sold, ...doubted] : sold;
      return without(closer, leftOut).map((run) => {
        const part = parts.get(id) ?? 0;
        parts.set(id, part + 1);
        return { uid: part === 0 ? id : `${id}-${part}`, updatedAt, ...run };
      });
    })
    .sort(byCheckIn);
}

/** For each room code of a channel, the coming two years as runs of `free` and taken nights. */
export async function availabilityOf(ledger, channel) {
  const runs = [];
  for (const [code, unitId] of Object.entries(channel.unitCodes)) {
    const today = todayAt(ledger.catalog, unitId, ledger.now);
    const ahead = { checkIn: today, checkOut: addDays(today, AVAILABILITY_NIGHTS) };
    const isOn = findById(ledger.catalog.units, unitId).active;
    const taken = isOn ? within(ahead, await closersOf(ledger, unitId)) : [ahead];
    const own = [
      ...taken.map((run) => ({ code, free: false, ...run })),
      ...without(ahead, taken).map((run) => ({ code, free: true, ...run })),
    ];
    runs.push(...own.sort(byCheckIn));
  }
  return runs;
}
