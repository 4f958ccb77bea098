// A session copies the names that its report shows and has no foreign key to its profile, map or
// recording, so the report outlives them.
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
    localizedDurationMs REAL NOT NULL
  );
  CREATE INDEX sessionsByStart ON sessions (startedAt);
  CREATE INDEX sessionsBySourceItem ON sessions (sourceItemId, startedAt);

  CREATE TABLE sessionRequests (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    sequenceNumber INTEGER NOT NULL,
    runIndex INTEGER NOT NULL,
    elapsedMs REAL NOT NULL,
    id TEXT NOT NULL,
    frameTimestampUs INTEGER NOT NULL,
    sentAt TEXT NOT NULL,
    latencyMs REAL NOT NULL,
    result TEXT NOT NULL,
    errorCode TEXT,
    worldFromCameraJson TEXT NOT NULL,
    mapFromCameraJson TEXT NOT NULL,
    deviationJson TEXT NOT NULL,
    PRIMARY KEY (sessionId, sequenceNumber)
  );
  CREATE INDEX sessionRequestsByResult ON sessionRequests (sessionId, result);

  CREATE TABLE sessionCheckpoints (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    sequenceNumber INTEGER NOT NULL,
    runIndex INTEGER NOT NULL,
    elapsedMs REAL NOT NULL,
    name TEXT NOT NULL,
    timeToFixMs REAL,
    result TEXT NOT NULL,
    worldFromCameraJson TEXT NOT NULL,
    PRIMARY KEY (sessionId, sequenceNumber)
  );

  CREATE TABLE sessionPathPoints (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    sequenceNumber INTEGER NOT NULL,
    runIndex INTEGER NOT NULL,
    segmentIndex INTEGER NOT NULL,
    xM REAL NOT NULL,
    yM REAL NOT NULL,
    zM REAL NOT NULL,
    PRIMARY KEY (sessionId, sequenceNumber)
  ) WITHOUT ROWID;
`;
