import { randomUUID } from 'node:crypto';

import { createLedger } from '../../index.js';
import { draftSave } from '../../offline/draftChange.js';
import { changesIn, replayChanges } from '../../offline/replay.js';
import { openBooks } from './books.js';

export const at = (time) => `2027-01-06T${time}:00.000Z`;
export const PASSPORT = { docType: 'passport', docNumber: 'C01X00T47', birthDate: '1984-08-12' };

/** Books with one stay. `offline(time, draft, ...)` is a change that a device makes from them now. */
export async function withStay(options) {
  const books = await openBooks(options);
  const stay = await books.book('2027-01-10', '2027-01-13');
  async function offline(time, draft, ...args) {
    const source = { ...books, occupants: (range) => books.run((each) => each.occupants(range)) };
    const ledger = createLedger({
      source,
      catalog: books.catalog,
      now: at(time),
      newId: randomUUID,
    });
    return (await draft(ledger, books.get, ...args)).change;
  }
  async function replay(...changes) {
    if (books.now < at('15:00')) books.now = at('15:00');
    const body = JSON.parse(JSON.stringify(changes));
    return (await books.run(replayChanges, changesIn(body))).results;
  }
  const { id } = stay;
  return {
    books,
    stay,
    offline,
    replay,
    edit: (time, fields) => offline(time, draftSave, 'reservations', { id, ...fields }),
    editLead: (time, fields) =>
      offline(time, draftSave, 'guests', { id: stay.leadGuestId, ...fields }),
    create: (fields) => {
      const input = { unitId: stay.unitId, leadGuest: { lastName: 'Rossi' }, ...fields };
      return offline('11:00', draftSave, 'reservations', input);
    },
    saved: () => books.get('reservations', id),
    lost: () => books.find('history', { event: 'editLost' }).flatMap((entry) => entry.changes),
  };
}
