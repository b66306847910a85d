import { actions } from './index.js';

const post = (url, data = {}) => actions.callServer({ method: 'POST', url, data });

export const channelActions = {
  save: (input) => post('/channels', input),
  remove: (id) => actions.callServer({ method: 'DELETE', url: `/channels/${id}` }),
  sync: (id) => post(`/channels/${id}/sync`),
  replaceExport: (id) => post(`/channels/${id}/export-address`),
  loadSetup: () => actions.callServer({ url: '/channels/setup', quiet: true }),
  blockToStay: (blockId, dates) => post(`/blocks/${blockId}/reservation`, dates),
  settleBlock: (blockId) => post(`/blocks/${blockId}/no-guest`),
  stayToBlock: (reservationId) => post(`/reservations/${reservationId}/block`),
};
