import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { secrets } from '../../src/services/secrets';
import { actions, client } from '../../src/store/appStore.js';
import { createFakeApi } from './fakeApi.js';
import { newFakeHost } from './fakeHost.js';
import { memorySecrets } from './memoryStorage.js';

const ALL_BUT_THE_DATE = [
  ...['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]),
  ...['AnimationFrame', 'IdleCallback'].flatMap((kind) => [`request${kind}`, `cancel${kind}`]),
  ...['hrtime', 'nextTick', 'performance', 'queueMicrotask'],
];

afterEach(async () => {
  await act(actions.suspend);
  await AsyncStorage.clear();
  jest.useRealTimers();
});

/**
 * Puts the app's real store on a new fake API, with the date frozen at `now`, and gives the fake's
 * host (see `newFakeHost`). The store shows what `run`, `save`, `put` and `book` wrote once they
 * resolve. `api` is the fake itself, and `set` turns its switches.
 */
export async function openApp({ now = '2027-01-06T10:00:00Z', signedIn = true, ...options } = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ALL_BUT_THE_DATE });
  Object.assign(secrets, memorySecrets());
  const api = createFakeApi();
  client.http.defaults.adapter = api.adapter;
  const host = await newFakeHost(api, options);

  async function shown(work) {
    let result;
    await act(async () => {
      result = await work();
      await actions.refresh().catch(() => {});
    });
    return result;
  }

  await actions.setServerAddress('https://rentals.test');
  await shown(() => (signedIn ? actions.startSession(host) : actions.resume()));
  const writers = ['run', 'save', 'put', 'addUnit', 'book'].map((name) => [
    name,
    (...args) => shown(() => host[name](...args)),
  ]);
  const set = (switches) => shown(() => api.set(switches));
  return { ...host, ...Object.fromEntries(writers), api, set };
}
