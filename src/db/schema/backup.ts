// Belongs to the phone: no backup holds it. `settledAt` is when Drive last had the current data.
export const BACKUP_TABLES = `
CREATE TABLE drive_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  weekly INTEGER NOT NULL,
  uploadedAt TEXT,
  settledAt TEXT,
  failedAt TEXT,
  failure TEXT
) STRICT;
`;
