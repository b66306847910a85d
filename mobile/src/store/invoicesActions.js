import { fileNameOf } from '@rentals/engine/invoices/present.js';

import { forgetDocuments } from '../services/documents';
import { state } from './appStore.js';
import { server } from './server.js';

// The last shared file names a guest, so it goes when the sign-in does.
state.subscribe(({ status }, before) => {
  if (before.status === 'signedIn' && status === 'signedOut') forgetDocuments();
});

/** Each write is safe to repeat: the server answers with the document that it already made. */
export const invoiceActions = {
  issue: (reservationId, choices) => server.post('/invoices', { reservationId, ...choices }),
  correct: (id, choices) => server.post(`/invoices/${id}/correct`, choices),
  credit: (id) => server.post(`/invoices/${id}/credit`),

  loadPdf: async (invoice) => ({
    name: fileNameOf(invoice),
    type: 'application/pdf',
    bytes: await server.download(`/invoices/${invoice.id}/pdf`),
  }),

  loadRegister: async ({ from, to }) => ({
    name: `invoices-${from}-${to}.csv`,
    type: 'text/csv',
    bytes: await server.download('/invoices/register', { from, to }),
  }),
};
