import nativeModule from 'expo-secure-store/build/ExpoSecureStore';

import { expoSecretStore } from '../../src/platform/expo/expoSecretStore';
import { SECRET_NAMES } from '../../src/platform/SecretStore';

// Only the native module is replaced, so the library's validation of names and values runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

test.each(SECRET_NAMES)('%s is stored for this device only and without requireAuthentication', async (name) => {
  await expoSecretStore.setSecret(name, 'value');
  expect(nativeModule.setValueWithKeyAsync).toHaveBeenLastCalledWith('value', name, { keychainAccessible: 6 });
  expect(await expoSecretStore.getSecret(name)).toBe('value');

  await expoSecretStore.deleteSecret(name);
  expect(await expoSecretStore.getSecret(name)).toBeNull();
});
