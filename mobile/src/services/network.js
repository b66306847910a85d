import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Tells `listener` whether the device has a network, when that may have changed. Returns a stop. */
export function watchNetwork(serverAddress, listener) {
  // Left alone, NetInfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/api/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShouldRun: () => Boolean(serverAddress),
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  const waking = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(true),
  );
  return () => {
    stopNetInfo();
    waking.remove();
  };
}
