import { server } from './server.js';

export const channelActions = {
  save: (input) => server.post('/channels', input),
  remove: (id) => server.remove(`/channels/${id}`),
  sync: (id) => server.post(`/channels/${id}/sync`),
  replaceExport: (id) => server.post(`/channels/${id}/export-address`),
  loadSetup: () => server.get('/channels/setup'),
  blockToStay: (blockId, dates) => server.post(`/blocks/${blockId}/reservation`, dates),
  settleBlock: (blockId) => server.post(`/blocks/${blockId}/no-guest`),
  stayToBlock: (reservationId) => server.post(`/reservations/${reservationId}/block`),
};
