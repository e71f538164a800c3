import type { ReactElement } from 'react';

import type { DeadlineKind } from '@/core/model';
import { deadlineAlerts, type AlertSettings } from '@/core/reminders/deadlineAlerts';
import type { TimeFormats } from '@/core/reminders/formats';
import { dayOf } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';
import { waitsUntil } from '@/core/reminders/progress';
import { passedSince } from '@/core/reminders/series';
import { useOwnerSetup } from '@/hooks/useApp';
import { describeDeadline } from '@/i18n/deadlines';
import { reminderCopy as copy } from '@/i18n/reminders';
import { AppText } from '@/ui/AppText';

import { useTimeFormats } from './hooks';

interface Facts {
  when: string;
  notes: (string | null | false | undefined)[];
}

function customFacts(reminder: Reminder, now: LocalTime, formats: TimeFormats): Facts {
  const { dueAt, done, endsOn, lead, history } = reminder;
  const passed = passedSince(reminder, dueAt, done ? dueAt : now);
  const when = copy.time(passed.latest, now, formats);
  const rule = [copy.repeat(reminder), endsOn && copy.until(formats.day(endsOn))];
  return {
    when: when.charAt(0).toUpperCase() + when.slice(1),
    notes: [
      passed.count > 1 && copy.missed(passed.count, formats.day(dayOf(dueAt))),
      lead ? copy.lead(lead) : rule.filter(Boolean).join(', '),
      history[0] && copy.lastDone(formats.day(dayOf(history[0]))),
    ],
  };
}

function deadlineFacts(
  deadline: Reminder & { source: DeadlineKind },
  now: LocalTime,
  formats: TimeFormats,
  settings: AlertSettings,
): Facts {
  const { dueAt, done } = deadline;
  const day = dayOf(dueAt);
  const hasEnded = day < dayOf(now);
  const alerts = deadlineAlerts(deadline, settings).map((time) =>
    time > now ? formats.shortDay(time) : copy.pastAlert(formats.shortDay(time)),
  );
  return {
    when: describeDeadline(deadline, copy.deadlineDay(day, dayOf(now), formats), hasEnded),
    notes: [!done && !hasEnded && copy.alerts(alerts)],
  };
}

/** When a reminder is due, and what else there is to know about its timing. */
export function ReminderFacts({
  reminder,
  now,
}: {
  reminder: Reminder;
  now: LocalTime;
}): ReactElement {
  const { settings } = useOwnerSetup();
  const formats = useTimeFormats();
  const { source, done, snoozedUntil } = reminder;
  const { when, notes } =
    source === 'custom'
      ? customFacts(reminder, now, formats)
      : deadlineFacts({ ...reminder, source }, now, formats, settings);
  const note = notes.filter(Boolean).join(' · ');
  const isOverdue = !done && waitsUntil(reminder) <= now;
  return (
    <>
      <AppText variant="smallStrong" tone={isOverdue ? 'danger' : done ? 'muted' : 'text'}>
        {when}
      </AppText>
      {snoozedUntil !== null && snoozedUntil > now && (
        <AppText variant="smallStrong" tone="warning">
          {copy.snoozedUntil(copy.time(snoozedUntil, now, formats))}
        </AppText>
      )}
      {note !== '' && (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      )}
    </>
  );
}
