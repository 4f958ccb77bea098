export const PROFILE_TABLES = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    provider TEXT NOT NULL,
    endpoint TEXT NOT NULL,
    appKey TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    lastTestedAt TEXT,
    lastTestResult TEXT NOT NULL
  );
  CREATE TABLE mapRefs (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    mapId TEXT NOT NULL,
    displayName TEXT NOT NULL,
    annotationsUrl TEXT,
    originJson TEXT
  );
  CREATE TABLE annotations (
    mapRefId TEXT NOT NULL REFERENCES mapRefs (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    source TEXT NOT NULL,
    annotationJson TEXT NOT NULL,
    PRIMARY KEY (mapRefId, id)
  );
  CREATE INDEX annotationsBySource ON annotations (mapRefId, source);
`;
