import { daysAlertedAt, isDayAlert } from '@/core/reminders/alerts';
import { alertedDays, markUnseen } from '@/core/reminders/deadlines';
import { localTimeAt } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import type { Notice } from '@/core/reminders/notice';
import type { Writer } from '@/db/types';
import { readDeadlinesBetween, readDeadlinesSnoozedBetween } from '@/repositories/reminders/agenda';
import { readReminder, writeReminders } from '@/repositories/reminders/rows';
import { readLastCheck, writeLastCheck } from '@/repositories/reminders/lastCheck';
import { readSettings } from '@/repositories/settings';

import type { AppContext } from '../context';

// No phone tells an app that it has dropped an alarm. So a deadline whose alert has come due counts
// as overdue until there is a sign that the owner has seen the alert.

/** Marks the deadlines whose alert has come due since the last check. */
export async function markUnseenAlerts(sql: Writer, instant: number): Promise<void> {
  const now = localTimeAt(instant);
  const since = (await readLastCheck(sql))?.checkedAt;
  if (!since || since === now) return;
  const { alertTime } = await readSettings(sql);
  const deadlines = await readDeadlinesSnoozedBetween(sql, since, now);
  const snoozed = new Set(deadlines.map(({ id }) => id));
  const alerted = await readDeadlinesBetween(sql, alertedDays(since, now, alertTime));
  await writeReminders(
    sql,
    [...deadlines, ...alerted.filter(({ id }) => !snoozed.has(id))].map((deadline) =>
      markUnseen(deadline, now, alertTime),
    ),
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

/** The owner has answered a notification, or had the app open when it came. */
export function noteSeen({ db, clock }: AppContext, notice: Notice): Promise<void> {
  return db.write(async (sql) => {
    await markUnseenAlerts(sql, clock.now());
    const days = isDayAlert(notice.id) ? daysAlertedAt(notice.moment) : [];
    const spokenOf = notice.subject
      ? [await readReminder(sql, notice.subject.reminderId)]
      : await readDeadlinesBetween(
          sql,
          days.map((day) => [day, day]),
        );
    await writeReminders(
      sql,
      spokenOf.flatMap((each) =>
        each?.unseenAlert && each.unseenAlert <= notice.moment
          ? [{ ...each, unseenAlert: null }]
          : [],
      ),
    );
  });
}
