import type { SecretStore } from '../../src/core/profiles/SecretStore';

export class MemorySecretStore implements SecretStore {
  readonly secrets = new Map<string, string>();

  async getSecret(key: string): Promise<string | null> {
    return this.secrets.get(key) ?? null;
  }

  async setSecret(key: string, value: string): Promise<void> {
    this.secrets.set(key, value);
  }

  async deleteSecret(key: string): Promise<void> {
    this.secrets.delete(key);
  }

  async deleteAllSecrets(): Promise<void> {
    this.secrets.clear();
  }
}
