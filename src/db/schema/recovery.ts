// These belong to the device: no backup holds them, and a restore leaves them.
export const RECOVERY_TABLES = `
-- The stored files that this database found when it was new.
CREATE TABLE set_aside_files (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  form TEXT NOT NULL,
  recordId TEXT,
  name TEXT NOT NULL,
  paths TEXT NOT NULL,
  fields TEXT NOT NULL
) STRICT;
`;
