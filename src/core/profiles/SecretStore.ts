/** The keychain or keystore. A key consists of letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
  /** Includes the secrets of an earlier installation, which the iOS keychain retains. */
  deleteAllSecrets(): Promise<void>;
}
