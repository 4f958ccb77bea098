export const SETTINGS_TABLES = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    valueJson TEXT NOT NULL
  );

  -- Always has exactly one row.
  CREATE TABLE installation (
    hasClearedSecrets INTEGER NOT NULL,
    isDeletingData INTEGER NOT NULL
  );
  INSERT INTO installation (hasClearedSecrets, isDeletingData) VALUES (0, 0);

  CREATE TABLE pendingLogEntries (
    sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
    queuedAtMs INTEGER NOT NULL,
    entryJson TEXT NOT NULL
  );
  CREATE INDEX pendingLogEntriesByTime ON pendingLogEntries (queuedAtMs);

  CREATE TABLE pendingLogDeletions (
    installationToken TEXT PRIMARY KEY
  );
`;
