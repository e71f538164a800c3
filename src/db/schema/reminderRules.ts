const KEPT = `id, itemId, source, title, dueAt, done, snoozedUntil, anchor, repeat, every, endsOn,
  fromCompletion, lead, history, unseenAlert, shownAt, textKey`;

// Made anew, since SQLite cannot drop the check that lists the kinds of deadline.
export const REMINDER_RULES = `
CREATE TABLE reminders_with_rules (
  id TEXT PRIMARY KEY,
  itemId TEXT REFERENCES items (id) ON DELETE CASCADE,
  source TEXT NOT NULL,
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
  textKey TEXT NOT NULL,
  weekdays TEXT,
  monthDay TEXT,
  months TEXT,
  times INTEGER CHECK (times >= 1),
  noticePeriod TEXT,
  term TEXT,
  untilDone INTEGER NOT NULL DEFAULT 0,
  pastWhenEntered INTEGER NOT NULL DEFAULT 0,
  notes TEXT
) STRICT;
INSERT INTO reminders_with_rules (${KEPT}) SELECT ${KEPT} FROM reminders ORDER BY rowid;
DROP TABLE reminders;
ALTER TABLE reminders_with_rules RENAME TO reminders;

CREATE INDEX reminders_by_item ON reminders (itemId);
CREATE INDEX reminders_by_time ON reminders (done, shownAt);
CREATE INDEX reminders_open_deadlines ON reminders (dueAt, source)
  WHERE done = 0 AND source <> 'custom';
CREATE INDEX reminders_self_timed ON reminders (id)
  WHERE done = 0 AND (source = 'custom' OR snoozedUntil IS NOT NULL);
CREATE INDEX reminders_renewing ON reminders (id) WHERE term IS NOT NULL;
CREATE INDEX reminders_past_when_entered ON reminders (dueAt) WHERE pastWhenEntered = 1;

ALTER TABLE settings ADD COLUMN alertDays TEXT NOT NULL DEFAULT '{}';
`;
