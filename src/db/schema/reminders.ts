export const REMINDER_TABLES = `
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  itemId TEXT REFERENCES items (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  dueAt TEXT NOT NULL,
  repeat TEXT NOT NULL,
  source TEXT NOT NULL,
  notificationId TEXT,
  done INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX reminders_by_item ON reminders (itemId);
`;
