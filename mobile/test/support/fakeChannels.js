import { requireRecord } from '@rentals/engine';
import { applyMessages } from '@rentals/engine/channels/applyPoll.js';
import { parseChannel, removeChannel } from '@rentals/engine/channels/channelRecords.js';
import { afterPoll } from '@rentals/engine/channels/health.js';

/**
 * The fake's channel routes. `tell(channelId, message)` leaves a message for the next sync, such as
 * `{ref: 'X1', status: 'cancelled'}` or `{ref: 'X1', rooms: [{code, checkIn, checkOut, guest}]}`.
 */
export function createFakeChannels() {
  let waiting = [];
  let told = 0;

  async function poll(ledger, id) {
    const channel = await requireRecord(ledger, 'channels', id);
    const messages = waiting.filter((message) => message.channelId === id);
    const applied = await applyMessages(ledger, channel, messages);
    waiting = waiting.filter((message) => !applied.settled.includes(message));
    return ledger.put('channels', afterPoll(channel, applied, ledger.now));
  }

  const save = async (ledger, input) =>
    ledger.put('channels', (await parseChannel(ledger, input)).channel);

  return {
    tell(channelId, { ref, status = 'reserved', rooms = [] }) {
      told += 1;
      const ownRooms = rooms.map((room) => ({ ref, ...room }));
      waiting.push({ channelId, ref, status, rooms: ownRooms, at: told, fingerprint: `${told}` });
    },
    routes: {
      'POST /channels': ({ books, body }) => books.run(save, body),
      'POST /channels/:id/sync': ({ books, id }) => books.run(poll, id),
      'DELETE /channels/:id': ({ books, id }) => books.run(removeChannel, id),
    },
  };
}
