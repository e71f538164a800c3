import { DAY } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';

import { asUtc, lastDayToCancel, occurrencesBetween, textOf } from './calendar';
import type { Wishes } from './wishes';

// What is owed is worked out here a second time, without the planner or its date arithmetic.

export interface OwedAlert {
  /** A snooze that ends together with an ordinary alert may come as that one. */
  ids: string[];
  moment: LocalTime;
  /** For a contract, `dueAt` is that of the term in question. */
  reminder: Reminder;
}

const WEEK = 7 * DAY;

function deadlineAlerts(
  deadline: Reminder,
  { alertTime, leadsOf }: Wishes,
  to: number,
): OwedAlert[] {
  const leads = leadsOf(deadline);
  const alerts: OwedAlert[] = [];
  for (let term = 0; term === 0 || deadline.term; term += 1) {
    const dueAt = textOf(lastDayToCancel(deadline, term));
    if (asUtc(dueAt) > to + (Math.max(...leads) + 1) * DAY) break;
    if (dueAt <= (deadline.term?.doneThrough ?? '')) continue;
    for (const days of leads) {
      const day = textOf(asUtc(dueAt) - days * DAY).slice(0, 10);
      const reminder = { ...deadline, dueAt };
      alerts.push({ ids: [`deadlines@${day}`], moment: `${day}T${alertTime}`, reminder });
    }
  }
  return alerts;
}

function customAlerts(reminder: Reminder, from: number, to: number): OwedAlert[] {
  const { id, dueAt, snoozedUntil, repeat, fromCompletion, untilDone } = reminder;
  const due = asUtc(dueAt);
  const quietUntil = snoozedUntil ? asUtc(snoozedUntil) : -Infinity;
  const since = snoozedUntil ? due + 1 : Math.max(due + 1, from - WEEK);
  const later = repeat === 'none' || fromCompletion ? [] : occurrencesBetween(reminder, since, to);
  const alertAt = (utc: number, suffix = ''): OwedAlert => ({
    ids: [`${id}@${textOf(utc)}${suffix}`],
    moment: textOf(utc),
    reminder,
  });
  return [due, ...later].flatMap((occurrence, index) => {
    const isQuiet = occurrence < quietUntil || (snoozedUntil && index === 0);
    const alerts = isQuiet ? [] : [alertAt(occurrence)];
    const last = Math.min(Math.max(occurrence, quietUntil) + WEEK, (later[index] ?? Infinity) - 1);
    for (let again = occurrence + DAY; untilDone && again <= last; again += DAY) {
      if (again > quietUntil) alerts.push(alertAt(again, '+again'));
    }
    return alerts;
  });
}

/** One set before the end of a contract that renews comes in each later term too, even if done. */
function laterTermAlerts(reminder: Reminder, { open }: Wishes, to: number): OwedAlert[] {
  const contract = open.find(({ term, itemId }) => term && itemId === reminder.itemId);
  const alerts: OwedAlert[] = [];
  for (let term = 0; contract; term += 1) {
    const day = lastDayToCancel({ ...contract, noticePeriod: reminder.lead }, term);
    if (day > to + DAY) break;
    const moment = textOf(day).slice(0, 10) + reminder.anchor.slice(10);
    if (moment > reminder.dueAt)
      alerts.push({ ids: [`${reminder.id}@${moment}`], moment, reminder });
  }
  return alerts;
}

function withSnooze(reminder: Reminder, alerts: OwedAlert[]): OwedAlert[] {
  const moment = reminder.snoozedUntil;
  if (!moment) return alerts;
  const twin = alerts.find((alert) => alert.moment === moment);
  const ids = [`${reminder.id}@${moment}+snooze`, ...(twin?.ids ?? [])];
  return [...alerts, { ids, moment, reminder: twin?.reminder ?? reminder }];
}

export function alertsBetween(wishes: Wishes, from: number, to: number): OwedAlert[] {
  const [first, last] = [textOf(from), textOf(to)];
  if (!wishes.isNotified) return [];
  return wishes.open
    .flatMap((reminder) =>
      withSnooze(
        reminder,
        reminder.source === 'custom'
          ? customAlerts(reminder, from, to)
          : deadlineAlerts(reminder, wishes, to),
      ),
    )
    .concat(wishes.beforeContracts.flatMap((reminder) => laterTermAlerts(reminder, wishes, to)))
    .filter(({ moment }) => moment >= first && moment <= last);
}
