import type { Day } from '@/core/model';
import type { Armed } from '@/core/reminders/armed';
import { alertLeads, laterTermsAlerted } from '@/core/reminders/deadlineAlerts';
import type { TimeFormats } from '@/core/reminders/formats';
import { inLaterTerms } from '@/core/reminders/laterTerms';
import { dayOf, fromWall } from '@/core/reminders/localTime';
import type { LocalTime, NamedReminder } from '@/core/reminders/model';
import { REFILL_ID, type Notice } from '@/core/reminders/notice';
import {
  alertDatesNeeded,
  planAlerts,
  planStart,
  type Agenda,
  type Plan,
  type PlannedAlert,
} from '@/core/reminders/planner';
import { passedSince } from '@/core/reminders/series';
import type { Reader } from '@/db/types';
import { describeDeadline } from '@/i18n/deadlines';
import { noticeCopy } from '@/i18n/remindersDelivery';
import {
  readAlertDates,
  readAlertedDeadlines,
  readBeforeRenewals,
  readSelfTimed,
  type AlertedDeadlines,
  type DeadlineBrief,
} from '@/repositories/reminders/agenda';
import { readRenewing } from '@/repositories/reminders/rows';
import { readSettings } from '@/repositories/settings';

const NAMED_IN_A_GROUP = 3;

type Content = Pick<Notice, 'title' | 'body' | 'subject'>;

export interface WantedNotices extends Omit<Plan, 'alerts'> {
  notices: Notice[];
}

function deadlineContent(deadline: DeadlineBrief, formats: TimeFormats): Content {
  const { id, title, dueAt, snoozedUntil } = deadline;
  return {
    title,
    body: describeDeadline(deadline, formats.day(dayOf(dueAt))),
    subject: { reminderId: id, occurrence: dueAt, snoozedUntil },
  };
}

/** Formatting is slow, and a full home's alerts name each day several times. */
function withDaysKept(formats: TimeFormats): TimeFormats {
  const known = new Map<Day, string>();
  function day(date: Day): string {
    const text = known.get(date) ?? formats.day(date);
    known.set(date, text);
    return text;
  }
  return { ...formats, day };
}

const nearestFirst = (a: DeadlineBrief, b: DeadlineBrief): number =>
  Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt);

function groupContent(parts: readonly AlertedDeadlines[], formats: TimeFormats): Content {
  const count = parts.reduce((sum, part) => sum + part.count, 0);
  const named = parts
    .flatMap(({ first }) => first)
    .sort(nearestFirst)
    .slice(0, NAMED_IN_A_GROUP)
    .map((deadline) => deadlineContent(deadline, formats));
  if (count === 1 && named[0]) return named[0];
  return { ...noticeCopy.group(count, named), subject: null };
}

function reminderContent(
  reminder: NamedReminder,
  { moment, cause, repeats }: PlannedAlert,
  formats: TimeFormats,
): Content {
  const { id, source, title, dueAt } = reminder;
  if (source !== 'custom') return deadlineContent({ ...reminder, source }, formats);
  const occurrence = cause === 'occurrence' ? moment : passedSince(reminder, dueAt, moment).latest;
  // A repeating trigger says the same each time, so it names no day.
  const when = repeats ? formats.clock(occurrence) : formats.dayAndClock(occurrence);
  return {
    title,
    body: noticeCopy.custom(reminder, cause === 'again' ? noticeCopy.stillOpen(when) : when),
    subject: { reminderId: id, occurrence },
  };
}

async function readAgenda(sql: Reader, firstDay: Day, room: number): Promise<Agenda> {
  const settings = await readSettings(sql);
  const renewing = await readRenewing(sql);
  const tied = renewing.length > 0 ? await readBeforeRenewals(sql) : [];
  return {
    reminders: [...(await readSelfTimed(sql)), ...inLaterTerms(tied, renewing)],
    alertDates: await readAlertDates(sql, alertLeads(settings), firstDay, alertDatesNeeded(room)),
    renewing,
    settings,
  };
}

async function readDeadlinesByDay(
  sql: Reader,
  days: readonly Day[],
  { renewing, settings }: Agenda,
): Promise<Map<Day, AlertedDeadlines[]>> {
  const byDay = new Map(days.map((day): [Day, AlertedDeadlines[]] => [day, []]));
  const open = await readAlertedDeadlines(sql, alertLeads(settings), days, NAMED_IN_A_GROUP);
  for (const part of open) byDay.get(part.day)?.push(part);
  for (const { day, term } of laterTermsAlerted(renewing, days, settings)) {
    byDay.get(day)?.push({ day, count: 1, first: [{ ...term, source: 'contract' }] });
  }
  return byDay;
}

/** The notifications that should be waiting, in order of time. */
export async function readWantedNotices(
  sql: Reader,
  armed: Armed,
  room: number,
  formats: TimeFormats,
): Promise<WantedNotices> {
  const agenda = await readAgenda(sql, dayOf(fromWall(planStart(armed))), room);
  const { alerts, ...unarmed } = planAlerts(agenda, armed, room);
  const days = alerts.filter(({ reminder }) => !reminder).map(({ moment }) => dayOf(moment));
  const deadlines = await readDeadlinesByDay(sql, days, agenda);
  const groupFormats = withDaysKept(formats);
  const notices = alerts.map((alert): Notice => {
    const { id, at, moment, repeats, reminder } = alert;
    const { title, body, subject } = reminder
      ? reminderContent(reminder, alert, formats)
      : groupContent(deadlines.get(dayOf(moment)) ?? [], groupFormats);
    return { id, at, moment, repeats, title, body, subject };
  });
  return { notices, ...unarmed };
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
