import { derivedId, isSame } from '../operations/lookUp.js';
import { datesOf } from './ranges.js';
import { NOTHING_KNOWN } from './reconcileCalendar.js';

const stateId = (channelId) => derivedId(channelId, 'state');
const servedId = (channelId) => derivedId(channelId, 'served');

/** What a channel's feed said at its last poll. It stays on the server. */
export const recallFeed = async (ledger, channelId) =>
  (await ledger.get('channel-states', stateId(channelId)))?.known ?? NOTHING_KNOWN;

/** The nights that a site last read in our export. */
export const recallServed = async (ledger, channelId) =>
  (await ledger.get('channel-states', servedId(channelId)))?.served ?? [];

export const rememberServed = (ledger, channelId, served) =>
  ledger.put('channel-states', { id: servedId(channelId), channelId, served });

/** The id of the block that stands for a stay which the owner says is no guest. */
export const blockIdOf = (stay) => derivedId(stay.id, 'block');

function blockRecords(channel, { blocks, stays }) {
  const shared = { unitId: channel.unitId, channelId: channel.id, siteName: channel.name };
  const stayBlocks = stays
    .filter((stay) => stay.asBlock)
    .map((stay) => ({ ...stay, id: blockIdOf(stay), reason: 'closed', unsure: [] }));
  const records = [...blocks, ...stayBlocks].map(({ id, reason, unsure, ...block }) => [
    id,
    { id, ...shared, ...datesOf(block), note: block.label ?? '', reason, unsure },
  ]);
  return new Map(records);
}

/** Stores what is now `known` of a feed, and writes the blocks in which it differs from `before`. */
export async function rememberFeed(ledger, channel, before, known) {
  if (isSame(before, known)) return;
  ledger.put('channel-states', { id: stateId(channel.id), channelId: channel.id, known });
  const [had, has] = [blockRecords(channel, before), blockRecords(channel, known)];
  for (const id of had.keys()) if (!has.has(id)) ledger.remove('blocks', id);
  for (const [id, block] of has) {
    if (isSame(had.get(id), block)) continue;
    ledger.put('blocks', { ...(had.has(id) && (await ledger.get('blocks', id))), ...block });
  }
}
