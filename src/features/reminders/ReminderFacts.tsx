import type { ReactElement } from 'react';

import type { DeadlineKind } from '@/core/model';
import { deadlineAlerts, type AlertSettings } from '@/core/reminders/deadlineAlerts';
import type { TimeFormats } from '@/core/reminders/formats';
import { dayOf } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';
import { waitsUntil } from '@/core/reminders/progress';
import { endIfCancelledOn, isCancellable } from '@/core/reminders/renewal';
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
  const { dueAt, done, lead, history } = reminder;
  const passed = passedSince(reminder, dueAt, done || waitsUntil(reminder) > now ? dueAt : now);
  const when = copy.time(passed.latest, now, formats);
  return {
    when: when.charAt(0).toUpperCase() + when.slice(1),
    notes: [
      passed.count > 1 && copy.missed(passed.count, formats.day(dayOf(dueAt))),
      lead ? copy.lead(lead) : copy.rule(reminder, formats),
      history[0] && copy.lastDone(formats.day(dayOf(history[0]))),
    ],
  };
}

/** What follows a last day to cancel. */
function termNote(deadline: Reminder, formats: TimeFormats): string {
  const end = formats.day(endIfCancelledOn(deadline, dayOf(deadline.dueAt)));
  return deadline.term
    ? copy.renewsAfter(end, deadline.every)
    : describeDeadline({ source: 'contract' }, end);
}

function deadlineFacts(
  deadline: Reminder & { source: DeadlineKind },
  now: LocalTime,
  formats: TimeFormats,
  { settings, premium }: { settings: AlertSettings; premium: boolean },
): Facts {
  const { dueAt, done } = deadline;
  const hasEnded = dayOf(dueAt) < dayOf(now);
  const ahead = deadlineAlerts(deadline, settings).filter((time) => time > now);
  const alerts = ahead.length > 0 && copy.alerts(ahead.map(formats.shortDay));
  return {
    when: describeDeadline(deadline, copy.deadlineDay(dueAt, now, formats), hasEnded),
    notes: [
      isCancellable(deadline) && termNote(deadline, formats),
      !done && !hasEnded && (premium ? alerts : copy.alertsNeedPremium),
    ],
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
  const owner = useOwnerSetup();
  const formats = useTimeFormats();
  const { source, done, snoozedUntil } = reminder;
  const { when, notes } =
    source === 'custom'
      ? customFacts(reminder, now, formats)
      : deadlineFacts({ ...reminder, source }, now, formats, owner);
  const note = notes.filter(Boolean).join(' · ');
  const isOverdue = !done && waitsUntil(reminder) <= now;
  return (
    <>
      <AppText variant="smallStrong" tone={isOverdue ? 'danger' : done ? 'muted' : 'text'}>
        {when}
      </AppText>
      {snoozedUntil !== null && snoozedUntil > now && (
        <AppText variant="smallStrong" tone="warning">
          {copy.snoozed(reminder, now, formats)}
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
