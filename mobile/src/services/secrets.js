import * as SecureStore from 'expo-secure-store';

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: (name) => SecureStore.getItemAsync(name, THIS_DEVICE),
  set: (name, text) => SecureStore.setItemAsync(name, text, THIS_DEVICE),
  remove: (name) => SecureStore.deleteItemAsync(name, THIS_DEVICE),
};
