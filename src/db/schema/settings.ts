export const SETTINGS_TABLES = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency TEXT NOT NULL,
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  design TEXT NOT NULL DEFAULT 'friendly',
  accentColor TEXT NOT NULL DEFAULT 'blue',
  layout TEXT NOT NULL DEFAULT 'list' CHECK (layout IN ('list', 'grid')),
  alertTime TEXT NOT NULL DEFAULT '09:00',
  onboarded INTEGER NOT NULL DEFAULT 0,
  aiEnabled INTEGER NOT NULL DEFAULT 0,
  deviceId TEXT NOT NULL,
  driveConnected INTEGER NOT NULL DEFAULT 0,
  lastBackupAt TEXT
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  premium INTEGER NOT NULL,
  source TEXT NOT NULL DEFAULT 'purchase',
  paymentRef TEXT,
  validUntil TEXT,
  checkedAt TEXT NOT NULL
) STRICT;
`;
