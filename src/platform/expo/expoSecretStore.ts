import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { SecretStore } from '../SecretStore';

const STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecretStore: SecretStore = {
  getSecret: (name) => getItemAsync(name, STORE_OPTIONS),
  setSecret: (name, value) => setItemAsync(name, value, STORE_OPTIONS),
  deleteSecret: (name) => deleteItemAsync(name, STORE_OPTIONS),
};
