import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. `write` takes `[key, text]` pairs and stores them together. */
export const deviceStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text),
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: async (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys),
};
