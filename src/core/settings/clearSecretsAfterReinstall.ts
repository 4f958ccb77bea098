import type { Database } from '../database/Database';
import type { SecretStore } from '../profiles/SecretStore';

/** Uninstalling deletes the database, but iOS keeps the keychain. Call before any secret is used. */
export async function clearSecretsAfterReinstall(dependencies: {
  database: Database;
  secretStore: SecretStore;
}): Promise<void> {
  const { database, secretStore } = dependencies;
  const [{ hasClearedSecrets }] = await database.query<{ hasClearedSecrets: number }>(
    'SELECT hasClearedSecrets FROM installation',
  );
  if (hasClearedSecrets) return;
  await secretStore.deleteAllSecrets();
  await database.execute('UPDATE installation SET hasClearedSecrets = 1');
}
