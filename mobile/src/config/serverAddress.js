import Constants from 'expo-constants';

// In development the server runs on the computer that serves the app to the phone.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const port = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

/** Where the server is until the owner types an address. Blank in a build that was told none. */
export const defaultServerAddress =
  process.env.EXPO_PUBLIC_API_URL ?? (developmentHost ? `http://${developmentHost}:${port}` : '');
