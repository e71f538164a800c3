import type { Day } from '@/core/model';
import { daysAlertedAt } from '@/core/reminders/alerts';
import type { TimeFormats } from '@/core/reminders/formats';
import { dayOf, fromWall } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import { REFILL_ID, type Notice } from '@/core/reminders/notice';
import {
  deadlineDaysNeeded,
  planAlerts,
  planStart,
  type Armed,
  type PlannedAlert,
} from '@/core/reminders/planner';
import type { Reader } from '@/db/types';
import { reminderCopy } from '@/i18n/reminders';
import { noticeCopy } from '@/i18n/remindersDelivery';
import {
  readDeadlineDays,
  readDeadlinesOn,
  readSelfTimed,
  type DeadlineBrief,
  type DeadlinesOfDay,
} from '@/repositories/reminders/agenda';
import { readSettings } from '@/repositories/settings';

const NAMED_IN_A_GROUP = 3;

type Content = Pick<Notice, 'title' | 'body' | 'subject'>;

export interface WantedNotices {
  notices: Notice[];
  firstUnarmed: LocalTime | null;
}

function deadlineContent(
  { id, source, title, dueAt, snoozedUntil }: DeadlineBrief,
  formats: TimeFormats,
): Content {
  return {
    title,
    body: reminderCopy.deadline(source, formats.day(dayOf(dueAt))),
    subject: { reminderId: id, occurrence: dueAt, snoozedUntil },
  };
}

function groupContent(days: readonly DeadlinesOfDay[], formats: TimeFormats): Content {
  const count = days.reduce((sum, day) => sum + day.count, 0);
  const named = days
    .flatMap(({ first }) => first)
    .slice(0, NAMED_IN_A_GROUP)
    .map((deadline) => deadlineContent(deadline, formats));
  if (count === 1 && named[0]) return named[0];
  return { ...noticeCopy.group(count, named), subject: null };
}

function contentOf(
  { reminder, moment, isSnooze }: PlannedAlert,
  deadlines: ReadonlyMap<Day, DeadlinesOfDay>,
  formats: TimeFormats,
): Content {
  if (!reminder) {
    const days = daysAlertedAt(moment).flatMap((day) => deadlines.get(day) ?? []);
    return groupContent(days, formats);
  }
  const { id, source, title, dueAt, itemName } = reminder;
  if (source !== 'custom') return deadlineContent({ ...reminder, source }, formats);
  const occurrence = isSnooze ? dueAt : moment;
  return {
    title,
    body: noticeCopy.custom(itemName, formats.dayAndClock(occurrence)),
    subject: { reminderId: id, occurrence },
  };
}

/** The notifications that should be waiting, in order of time. */
export async function readWantedNotices(
  sql: Reader,
  armed: Armed,
  room: number,
  formats: TimeFormats,
): Promise<WantedNotices> {
  const firstDay = dayOf(fromWall(planStart(armed)));
  const agenda = {
    reminders: await readSelfTimed(sql),
    deadlineDays: await readDeadlineDays(sql, firstDay, deadlineDaysNeeded(room)),
    alertTime: (await readSettings(sql)).alertTime,
  };
  const { alerts, firstUnarmed } = planAlerts(agenda, armed, room);
  const days = alerts.flatMap(({ reminder, moment }) => (reminder ? [] : daysAlertedAt(moment)));
  const deadlines = await readDeadlinesOn(sql, days, NAMED_IN_A_GROUP);
  const notices = alerts.map((alert) => {
    const { id, at, moment } = alert;
    return { id, at, moment, ...contentOf(alert, deadlines, formats) };
  });
  return { notices, firstUnarmed };
}

export function refillNotice(firstUnarmed: LocalTime, at: number, formats: TimeFormats): Notice {
  return {
    id: REFILL_ID,
    at,
    moment: firstUnarmed,
    ...noticeCopy.refill(formats.dayAndClock(firstUnarmed)),
    subject: null,
  };
}
