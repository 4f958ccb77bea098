export const LIBRARY_TABLES = `
  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    foldedName TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    durationS REAL NOT NULL,
    sizeBytes INTEGER NOT NULL,
    filePath TEXT NOT NULL,
    state TEXT NOT NULL,
    locationJson TEXT,
    sessionId TEXT,
    stopReason TEXT,
    thumbnailRotationDeg INTEGER,
    pendingOperation TEXT,
    statsJson TEXT,
    UNIQUE (foldedName, type)
  );
  CREATE INDEX itemsByDate ON items (type, createdAt, foldedName);
  CREATE INDEX itemsByPendingOperation ON items (pendingOperation)
    WHERE pendingOperation IS NOT NULL;

  -- One row, so that reading the totals takes the same time for any number of items.
  CREATE TABLE itemTotals (itemCount INTEGER NOT NULL, usedBytes INTEGER NOT NULL);
  INSERT INTO itemTotals VALUES (0, 0);
  CREATE TRIGGER addToItemTotals AFTER INSERT ON items BEGIN
    UPDATE itemTotals SET itemCount = itemCount + 1, usedBytes = usedBytes + NEW.sizeBytes;
  END;
  CREATE TRIGGER updateItemTotals AFTER UPDATE OF sizeBytes ON items BEGIN
    UPDATE itemTotals SET usedBytes = usedBytes - OLD.sizeBytes + NEW.sizeBytes;
  END;
  CREATE TRIGGER subtractFromItemTotals AFTER DELETE ON items BEGIN
    UPDATE itemTotals SET itemCount = itemCount - 1, usedBytes = usedBytes - OLD.sizeBytes;
  END;
`;
