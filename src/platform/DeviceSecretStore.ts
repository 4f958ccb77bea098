import { Mutex } from 'async-mutex';
import type * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../core/profiles/SecretStore';

/** expo-secure-store cannot list its keys, so this entry holds them as a JSON array. */
const INDEX_KEY = 'index';
const SECRET_KEY_PREFIX = 'secret.';

export class DeviceSecretStore implements SecretStore {
  private readonly indexMutex = new Mutex();

  constructor(private readonly secureStore: typeof SecureStore) {}

  getSecret(key: string): Promise<string | null> {
    return this.secureStore.getItemAsync(SECRET_KEY_PREFIX + key);
  }

  setSecret(key: string, value: string): Promise<void> {
    return this.indexMutex.runExclusive(async () => {
      // The index is written first, so that a crash cannot leave a secret that it does not list.
      const keys = await this.readIndex();
      if (!keys.includes(key)) await this.writeIndex([...keys, key]);
      await this.writeEntry(SECRET_KEY_PREFIX + key, value);
    });
  }

  deleteSecret(key: string): Promise<void> {
    return this.indexMutex.runExclusive(async () => {
      await this.secureStore.deleteItemAsync(SECRET_KEY_PREFIX + key);
      await this.writeIndex((await this.readIndex()).filter((storedKey) => storedKey !== key));
    });
  }

  deleteAllSecrets(): Promise<void> {
    return this.indexMutex.runExclusive(async () => {
      for (const key of await this.readIndex()) {
        await this.secureStore.deleteItemAsync(SECRET_KEY_PREFIX + key);
      }
      await this.secureStore.deleteItemAsync(INDEX_KEY);
    });
  }

  private async readIndex(): Promise<string[]> {
    return JSON.parse((await this.secureStore.getItemAsync(INDEX_KEY)) ?? '[]') as string[];
  }

  private writeIndex(keys: string[]): Promise<void> {
    return this.writeEntry(INDEX_KEY, JSON.stringify(keys));
  }

  private writeEntry(entryKey: string, value: string): Promise<void> {
    return this.secureStore.setItemAsync(entryKey, value, {
      keychainAccessible: this.secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  }
}
