import { Refusal } from '@rentals/engine';

import { readServerAddress } from '../../api/typedAddress.js';
import { openAccount, wipeAccount } from './account.js';
import { createTables } from './tables.js';
import { takingTurns } from './turns.js';

const SESSION = 'rentals.session';
const SERVER = 'rentals.server';

export const withoutAccount = () => ({
  token: null,
  tables: createTables(),
  synced: false,
  progress: 0,
  complete: false,
  online: true,
  lastSyncAt: null,
  unsent: 0,
  unsentIds: new Set(),
  refused: [],
  storageTrouble: null,
});

/** Who is signed in, and to which server. */
export function createSession({ state, client, ...device }) {
  const { secrets } = device;
  const inTurn = takingTurns();
  let current = null;

  function close(status) {
    current?.account.close();
    current = null;
    state.setState({ ...withoutAccount(), status });
  }

  /** `reason` is why the server ended it. Only an expired sign-in keeps what the device holds. */
  const end = (token, reason) =>
    inTurn(async () => {
      if (!current || token !== state.getState().token) return;
      const { ownerId } = current;
      const keptChanges = reason === 'signInRequired' ? state.getState().unsent : 0;
      close('signedOut');
      state.setState({ endedBecause: reason, keptChanges });
      // The session goes last: if the app is killed in between, the server ends it again.
      if (reason !== 'signInRequired') await wipeAccount(device, ownerId);
      await secrets.remove(SESSION);
    });

  async function request(config) {
    const { serverAddress: address, token } = state.getState();
    try {
      return await client.request({ ...config, address, token });
    } catch (error) {
      if (error.code === 'signInRequired' || error.code === 'signInEnded') end(token, error.code);
      throw error;
    }
  }

  async function open({ token, ownerId }) {
    close(state.getState().status);
    state.setState({ token, endedBecause: null, keptChanges: 0 });
    current = { ownerId, account: await openAccount(ownerId, { ...device, state, request }) };
    state.setState({ status: 'signedIn' });
  }

  return {
    request,
    /** The open account, or null. */
    peek: () => current?.account ?? null,

    account() {
      if (!current) throw new Refusal('signInRequired');
      return current.account;
    },

    resume: () =>
      inTurn(async () => {
        const [session, address] = await Promise.all([secrets.get(SESSION), secrets.get(SERVER)]);
        if (address) state.setState({ serverAddress: address });
        if (session) await open(JSON.parse(session));
        else close('signedOut');
      }),

    suspend: () => inTurn(() => close('loading')),

    start: ({ token, owner }) =>
      inTurn(async () => {
        const session = { token, ownerId: owner.id };
        await secrets.set(SESSION, JSON.stringify(session));
        await open(session);
      }),

    async signOut() {
      const { serverAddress: address, token } = state.getState();
      await end(token, null);
      // Signing out must work offline too. The token, now on no device, then lapses by itself.
      client.request({ method: 'POST', url: '/auth/logout', address, token }).catch(() => {});
    },

    /** A blank address goes back to the default one. */
    async setServerAddress(typed) {
      const address = typed.trim() && readServerAddress(typed);
      await (address ? secrets.set(SERVER, address) : secrets.remove(SERVER));
      state.setState({ serverAddress: address || device.defaultAddress });
      current?.account.sync.networkChanged(true);
    },
  };
}
