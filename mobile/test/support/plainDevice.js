import axios from 'axios';
import { v4 as newId } from 'uuid';

import { createClient } from '../../src/api/client.js';
import { createDeviceStore } from '../../src/store/core/deviceStore.js';
import { memorySecrets, memoryStorage } from './memoryStorage.js';

/**
 * The app's real store without its screens, signed in as `host`. It reaches the server at `address`,
 * or through an `adapter`. `line` is `up`, `down`, or `lossy`: changes arrive and replies do not.
 * Its clock is `clockOffset` milliseconds off. Pass `storage` and `secrets` to open ones that exist.
 */
export async function newDevice(host, options) {
  const { address = 'https://rentals.test', adapter = axios.getAdapter('http') } = options;
  const { storage = memoryStorage(), secrets = memorySecrets(), clockOffset = 0 } = options;
  const cut = () => Promise.reject(new Error('The line is down.'));

  async function overTheLine(config) {
    if (device.line === 'down') return cut();
    const response = await adapter({ ...config, proxy: false });
    const isLost = device.line === 'down' || (device.line === 'lossy' && config.method === 'post');
    return isLost ? cut() : response;
  }

  const newStore = () =>
    createDeviceStore({
      client: createClient({ adapter: overTheLine }),
      storage,
      secrets,
      defaultAddress: address,
      now: () => new Date(Date.now() + device.clockOffset).toISOString(),
      newId: () => newId(),
    });
  let store = newStore();

  const device = {
    line: options.line ?? 'up',
    clockOffset,
    storage,
    secrets,
    get actions() {
      return store.actions;
    },
    get state() {
      return store.state.getState();
    },
    get: (type, id) => device.state.tables.get(type, id),
    all: (type) => device.state.tables.all(type),

    /** Resolves once the state passes `check`. */
    until: (check) =>
      new Promise((resolve) => {
        const look = () => check(device.state) && resolve(stopLooking());
        const stopLooking = store.state.subscribe(look);
        look();
      }),

    /** Sets the line, and resolves once the store has tried it. */
    async setLine(line) {
      device.line = line;
      store.actions.networkChanged(line !== 'down');
      await store.actions.refresh().catch(() => {});
    },

    stop: () => store.actions.suspend(),

    async restart() {
      await device.stop();
      store = newStore();
      await store.actions.resume();
    },
  };
  await (host ? store.actions.startSession(host) : store.actions.resume());
  await device.setLine(device.line);
  return device;
}
