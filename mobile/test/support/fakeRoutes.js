import {
  changeStatus,
  rebook,
  Refusal,
  removeRecord,
  requireRecord,
  saveRecord,
  SYNCED_TYPES,
} from '@rentals/engine';
import { correctInvoice, creditInvoice, issueInvoice } from '@rentals/engine/invoices/issue.js';
import { changesIn, replayChanges } from '@rentals/engine/offline/replay.js';

const listOf = (items) => ({ items, next: null });

function known(type) {
  if (!SYNCED_TYPES.includes(type)) throw new Refusal('notFound');
  return type;
}

/** The signed-in routes of the fake. The first that fits a request answers it. */
export const recordRoutes = {
  'GET /changes': ({ books, query, signal }) =>
    books.changesSince(query.since, { wait: Number(query.wait) > 0, signal }),
  'POST /changes': ({ books, body }) => books.run(replayChanges, changesIn(body)),
  'GET /owner': ({ books }) => books.catalog.owner,
  'POST /reservations/:id/status': ({ books, id, body }) => books.run(changeStatus, id, body),
  'POST /reservations/:id/rebook': ({ books, id, body }) => books.run(rebook, id, body),
  async 'GET /reservations/:id/history'({ books, id }) {
    await books.run(requireRecord, 'reservations', id);
    return listOf(books.find('history', { reservationId: id }));
  },
  'POST /invoices': ({ books, body }) => books.run(issueInvoice, body),
  'POST /invoices/:id/credit': ({ books, id, body }) => books.run(creditInvoice, id, body),
  'POST /invoices/:id/correct': ({ books, id, body }) => books.run(correctInvoice, id, body),
  'GET /:type': ({ books, type, query: { after, ...filter } }) =>
    listOf(books.find(known(type), filter)),
  'GET /:type/:id': ({ books, type, id }) => books.run(requireRecord, known(type), id),
  'POST /:type': ({ books, type, body }) => books.run(saveRecord, known(type), body),
  'DELETE /:type/:id': ({ books, type, id }) => books.run(removeRecord, known(type), id),
};
