import type { Day } from '@/core/model';
import { isDayAlert } from '@/core/reminders/alerts';
import {
  alertedDays,
  daysAlertedOn,
  markSeen,
  markUnseen,
  withAlertOn,
} from '@/core/reminders/deadlineAlerts';
import { dayOf, localTimeAt } from '@/core/reminders/localTime';
import type { LocalTime, NamedReminder } from '@/core/reminders/model';
import type { Notice } from '@/core/reminders/notice';
import type { Reader, Writer } from '@/db/types';
import { readDeadlinesBetween, readDeadlinesSnoozedBetween } from '@/repositories/reminders/agenda';
import { readReminder, readRenewing, writeReminders } from '@/repositories/reminders/rows';
import { readLastCheck, writeLastCheck } from '@/repositories/reminders/lastCheck';
import { readSettings } from '@/repositories/settings';

import type { AppContext } from '../context';

// No phone tells an app that it has dropped an alarm. So a deadline whose alert has come due counts
// as overdue until there is a sign that the owner has seen the alert.

const distinct = (reminders: readonly NamedReminder[]): NamedReminder[] => [
  ...new Map(reminders.map((reminder) => [reminder.id, reminder])).values(),
];

/** The deadlines in some spans of days, and the contracts whose later terms may be. */
async function readWithTermsBetween(sql: Reader, spans: [Day, Day][]): Promise<NamedReminder[]> {
  if (spans.length === 0) return [];
  return distinct([...(await readDeadlinesBetween(sql, spans)), ...(await readRenewing(sql))]);
}

/** Marks the deadlines whose alert has come due since the last check. */
export async function markUnseenAlerts(sql: Writer, instant: number): Promise<void> {
  const now = localTimeAt(instant);
  const since = (await readLastCheck(sql))?.checkedAt;
  if (!since || since === now) return;
  const settings = await readSettings(sql);
  const deadlines = distinct([
    ...(await readDeadlinesSnoozedBetween(sql, since, now)),
    ...(await readWithTermsBetween(sql, alertedDays(since, now, settings))),
  ]);
  await writeReminders(
    sql,
    deadlines.flatMap((deadline) => markUnseen(deadline, [since, now], settings) ?? []),
  );
  await writeLastCheck(sql, now);
}

/** Only alerts that fall due while notifications are on can be lost. */
export async function watchAlerts(sql: Writer, instant: number, isOn: boolean): Promise<void> {
  await markUnseenAlerts(sql, instant);
  const checkedAt: LocalTime | null = isOn ? localTimeAt(instant) : null;
  if (checkedAt !== ((await readLastCheck(sql))?.checkedAt ?? null))
    await writeLastCheck(sql, checkedAt);
}

async function readSpokenOf(sql: Reader, notice: Notice): Promise<NamedReminder[]> {
  if (notice.subject) {
    const reminder = await readReminder(sql, notice.subject.reminderId);
    return reminder && reminder.source !== 'custom' ? [reminder] : [];
  }
  if (!isDayAlert(notice.id)) return [];
  const [day, settings] = [dayOf(notice.moment), await readSettings(sql)];
  const spans = daysAlertedOn(day, settings).map((end): [Day, Day] => [end, end]);
  return withAlertOn(await readWithTermsBetween(sql, spans), day, settings);
}

/** The owner has answered a notification, or had the app open when it came. */
export function noteSeen({ db, clock }: AppContext, notice: Notice): Promise<void> {
  const day = isDayAlert(notice.id) ? dayOf(notice.moment) : '';
  return db.write(async (sql) => {
    await markUnseenAlerts(sql, clock.now());
    const seen = (await readSpokenOf(sql, notice)).map((deadline) => ({
      ...markSeen(deadline, notice.moment),
      // After a journey west it has come before its time by the clock.
      alertedOn: day > (deadline.alertedOn ?? '') ? day : deadline.alertedOn,
    }));
    await writeReminders(sql, seen);
  });
}
