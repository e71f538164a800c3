// Stored files that this database found when it was new. They belong to the device: no backup
// holds them, and a restore leaves them.
export const RECOVERY_TABLES = `
CREATE TABLE set_aside_files (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;
