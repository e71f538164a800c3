// The second statement moves rows to where a snooze now puts them: it hides later repeats too.
export const COUNTED_ALERTS = `
ALTER TABLE reminders ADD COLUMN alertedOn TEXT;
UPDATE reminders SET shownAt = snoozedUntil WHERE source = 'custom' AND snoozedUntil IS NOT NULL;
`;
