// Times in `reminders` are local clock times, so they follow the phone's zone. `shownAt` and
// `textKey` are derived. A reminder can have many notifications, so their ids are in `armed_alerts`,
// whose rows outlive the reminder: they are what keeps a delivered alert from being sent again.
export const REMINDER_TABLES = `
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  itemId TEXT REFERENCES items (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('custom', 'warranty', 'expiry', 'contract')),
  title TEXT NOT NULL,
  dueAt TEXT NOT NULL,
  done INTEGER NOT NULL,
  snoozedUntil TEXT,
  anchor TEXT NOT NULL,
  repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
  every INTEGER NOT NULL CHECK (every >= 1),
  endsOn TEXT,
  fromCompletion INTEGER NOT NULL,
  lead TEXT,
  history TEXT NOT NULL,
  unseenAlert TEXT,
  shownAt TEXT NOT NULL,
  textKey TEXT NOT NULL
) STRICT;
CREATE INDEX reminders_by_item ON reminders (itemId);
CREATE INDEX reminders_by_time ON reminders (done, shownAt);
CREATE INDEX reminders_open_deadlines ON reminders (dueAt) WHERE done = 0 AND source <> 'custom';
CREATE INDEX reminders_self_timed ON reminders (id)
  WHERE done = 0 AND (source = 'custom' OR snoozedUntil IS NOT NULL);

CREATE TABLE armed_alerts (
  notificationId TEXT PRIMARY KEY,
  reminderId TEXT,
  moment TEXT NOT NULL,
  armedFor INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE alert_watch (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  checkedAt TEXT
) STRICT;
`;
