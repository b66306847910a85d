import { v4 as newId } from 'uuid';

import { createClient } from '../api/client.js';
import { defaultServerAddress } from '../config/serverAddress';
import { deviceStorage } from '../services/deviceStorage';
import { watchNetwork } from '../services/network.js';
import { secrets } from '../services/secrets';
import { createDeviceStore } from './core/deviceStore.js';

const MIDNIGHT_CHECK_MS = 30_000;

export const client = createClient();

export const { state, actions } = createDeviceStore({
  client,
  storage: deviceStorage,
  secrets,
  defaultAddress: defaultServerAddress,
  now: () => new Date().toISOString(),
  newId: () => newId(),
});

/** Opens the stored session and follows the network. Returns the function that undoes this. */
export function startStore() {
  const watch = () => watchNetwork(state.getState().serverAddress, actions.networkChanged);
  let stopWatching = watch();
  const stopFollowing = state.subscribe(({ serverAddress }, before) => {
    if (serverAddress === before.serverAddress) return;
    stopWatching();
    stopWatching = watch();
  });
  // Waking the hooks is enough: one that depends on the date sees it change.
  const clock = setInterval(() => state.setState({}), MIDNIGHT_CHECK_MS);
  actions.resume();

  return () => {
    stopFollowing();
    stopWatching();
    clearInterval(clock);
    actions.suspend();
  };
}

/** A file on the server, for what fetches by itself: an image's `source`, or a download. */
export function serverFile(path) {
  const { serverAddress, token } = state.getState();
  return { uri: `${serverAddress}/api${path}`, headers: { Authorization: `Bearer ${token}` } };
}
