import { fileNameOf } from '@rentals/engine/invoices/present.js';

import { forgetDocuments } from '../services/documents';
import { actions, state } from './appStore.js';

// The last shared file names a guest, so it goes when the sign-in does.
state.subscribe(({ status }, before) => {
  if (before.status === 'signedIn' && status === 'signedOut') forgetDocuments();
});

const post = (url, data) => actions.callServer({ method: 'POST', url, data });
const download = (url, params) => actions.callServer({ url, params, responseType: 'arraybuffer' });

/** Each write is safe to repeat: the server answers with the document that it already made. */
export const invoiceActions = {
  issue: (reservationId, choices) => post('/invoices', { reservationId, ...choices }),
  correct: (id, choices) => post(`/invoices/${id}/correct`, { ...choices }),
  credit: (id) => post(`/invoices/${id}/credit`, {}),

  loadPdf: async (invoice) => ({
    name: fileNameOf(invoice),
    type: 'application/pdf',
    bytes: await download(`/invoices/${invoice.id}/pdf`),
  }),

  loadRegister: async ({ from, to }) => ({
    name: `invoices-${from}-${to}.csv`,
    type: 'text/csv',
    bytes: await download('/invoices/register', { from, to }),
  }),
};
