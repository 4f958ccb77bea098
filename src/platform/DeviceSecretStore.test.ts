import { DeviceSecretStore } from './DeviceSecretStore';

function createKeychain() {
  const entries = new Map();
  return {
    entries,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => entries.get(key)?.value ?? null,
    setItemAsync: async (key, value, options) => entries.set(key, { value, ...options }),
    deleteItemAsync: async (key) => entries.delete(key),
  };
}

test('returns a stored secret', async () => {
  const store = new DeviceSecretStore(createKeychain());
  await store.setSecret('first', 'secret 1');
  expect(await store.getSecret('first')).toBe('secret 1');
});

test('returns null for a deleted secret', async () => {
  const store = new DeviceSecretStore(createKeychain());
  await store.setSecret('first', 'secret 1');
  await store.deleteSecret('first');
  expect(await store.getSecret('first')).toBeNull();
});

test('keeps every entry from migrating to another device', async () => {
  const keychain = createKeychain();
  await new DeviceSecretStore(keychain).setSecret('first', 'secret 1');
  const accessLevels = [...keychain.entries.values()].map((entry) => entry.keychainAccessible);
  expect(new Set(accessLevels)).toEqual(new Set(['this device only']));
});

test('deletes the secrets of an earlier installation', async () => {
  const keychain = createKeychain();
  await new DeviceSecretStore(keychain).setSecret('first', 'secret 1');
  await new DeviceSecretStore(keychain).deleteAllSecrets();
  expect(keychain.entries.size).toBe(0);
});

test('deletes all secrets that were stored concurrently', async () => {
  const keychain = createKeychain();
  const store = new DeviceSecretStore(keychain);
  await Promise.all([store.setSecret('first', 'secret 1'), store.setSecret('second', 'secret 2')]);
  await store.deleteAllSecrets();
  expect(keychain.entries.size).toBe(0);
});

test('deletes the remaining secrets after one was deleted', async () => {
  const keychain = createKeychain();
  const store = new DeviceSecretStore(keychain);
  await store.setSecret('first', 'secret 1');
  await store.setSecret('second', 'secret 2');
  await store.deleteSecret('first');
  await store.deleteAllSecrets();
  expect(keychain.entries.size).toBe(0);
});
