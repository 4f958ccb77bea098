export const SETTINGS_TABLES = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    valueJson TEXT NOT NULL
  );
`;
