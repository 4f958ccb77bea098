// A session copies the names that its report shows and has no foreign key to its profile, map or
// recording, so the report outlives them. Its entries are appended, and then only read in full.
export const SESSION_TABLES = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL,
    mapRefId TEXT NOT NULL,
    provider TEXT NOT NULL,
    endpoint TEXT NOT NULL,
    mapId TEXT NOT NULL,
    mapName TEXT NOT NULL,
    deviceModel TEXT NOT NULL,
    deviceOs TEXT NOT NULL,
    appVersion TEXT NOT NULL,
    isSimulated INTEGER NOT NULL,
    sourceItemId TEXT,
    sourceItemName TEXT,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    endReason TEXT,
    trackingState TEXT NOT NULL,
    localizationState TEXT NOT NULL,
    durationMs REAL NOT NULL,
    localizedDurationMs REAL NOT NULL,
    localizedCount INTEGER NOT NULL,
    notFoundCount INTEGER NOT NULL,
    errorCount INTEGER NOT NULL
  );
  CREATE INDEX sessionsByStart ON sessions (startedAt);
  CREATE INDEX sessionsBySourceItem ON sessions (sourceItemId, startedAt);

  CREATE TABLE sessionEntries (
    sequenceNumber INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    entryJson TEXT NOT NULL
  );
  CREATE INDEX sessionEntriesByType ON sessionEntries (sessionId, type, sequenceNumber);
`;
