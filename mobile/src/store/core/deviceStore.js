import { Refusal } from '@rentals/engine';
import {
  draftRebook,
  draftRemoval,
  draftSave,
  draftStatus,
} from '@rentals/engine/offline/draftChange.js';
import { QUEUED_TYPES } from '@rentals/engine/offline/parts.js';
import { createStore } from 'zustand/vanilla';

import { isOutage } from './sender.js';
import { createSession, withoutAccount } from './session.js';

/**
 * The app's state and actions, without React or React Native, so that Node can run many devices.
 * `device` holds `client`, `storage`, `secrets`, `defaultAddress`, `now()` and `newId()`.
 */
export function createDeviceStore(device) {
  const state = createStore(() => ({
    ...withoutAccount(),
    status: 'loading',
    serverAddress: device.defaultAddress,
    endedBecause: null,
    keptChanges: 0,
    busy: 0,
  }));

  async function whileBusy(call) {
    state.setState(({ busy }) => ({ busy: busy + 1 }));
    try {
      return await call;
    } finally {
      state.setState(({ busy }) => ({ busy: busy - 1 }));
    }
  }

  const session = createSession({ ...device, state, whileBusy });
  const editor = () => session.account().editor;

  async function call(account, config) {
    const isWrite = (config.method ?? 'GET').toUpperCase() !== 'GET';
    const { online, unsent } = state.getState();
    try {
      if (!online) throw new Refusal('needsConnection');
      // An invoice, for one, must be made from the stay as the owner sees it.
      if (unsent > 0) await account.sync.now();
      const answer = await session.request(config);
      if (isWrite) await account?.sync.now().catch(() => {});
      return answer;
    } catch (error) {
      if (isOutage(error)) account?.sync.now().catch(() => {});
      throw error;
    }
  }

  /** A call that needs the server. It resolves once the store shows what the call changed. */
  function callServer({ quiet, ...config }) {
    const calling = call(session.peek(), config);
    return quiet ? calling : whileBusy(calling);
  }

  const refusedEntry = (id) => state.getState().refused.find(({ change }) => change.id === id);

  const actions = {
    resume: session.resume,
    suspend: session.suspend,
    startSession: session.start,
    signOut: session.signOut,
    setServerAddress: session.setServerAddress,
    networkChanged: (isConnected) => session.peek()?.sync.networkChanged(isConnected),
    refresh: async () => session.account().sync.now(),
    callServer,

    save: async (type, input) =>
      QUEUED_TYPES.includes(type)
        ? editor().change(input, draftSave, type, input)
        : callServer({ method: 'POST', url: `/${type}`, data: input }),

    async remove(type, id) {
      if (!QUEUED_TYPES.includes(type))
        await callServer({ method: 'DELETE', url: `/${type}/${id}` });
      else
        await editor().change(state.getState().tables.get(type, id) ?? {}, draftRemoval, type, id);
    },

    async changeStatus(id, input) {
      const { status } = state.getState().tables.get('reservations', id) ?? {};
      // Cancelling again confirms the credit note, which only the server can write.
      return status === 'cancelled' && input.status === status
        ? callServer({ method: 'POST', url: `/reservations/${id}/status`, data: input })
        : editor().change({ id }, draftStatus, id, input);
    },

    rebook: async (id, input) => editor().change({ ...input, id }, draftRebook, id, input),

    /** A reservation's whole history, oldest first. */
    async loadHistory(id) {
      const entries = [];
      let after;
      do {
        const url = `/reservations/${id}/history`;
        const page = await callServer({ url, params: { after }, quiet: true });
        entries.push(...page.items);
        after = page.next;
      } while (after);
      return entries;
    },

    retryRefused: async (id) => refusedEntry(id) && editor().retry(refusedEntry(id)),
    dismissRefused: async (id) => refusedEntry(id) && editor().dismiss(refusedEntry(id)),
  };

  return { state, actions };
}
