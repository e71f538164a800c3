import { instantAt } from '@/core/days';
import { deadlineAlerts } from '@/core/reminders/deadlineAlerts';
import { blankReminderInput, readReminderInput } from '@/core/reminders/input';
import { dayOf, instantOfWall, isLocalTime, onDay, toWall } from '@/core/reminders/localTime';
import { PLAIN_REMINDER, REPEATS, type NamedReminder, type Rule } from '@/core/reminders/model';
import { planAlerts, type Agenda, type PlannedAlert } from '@/core/reminders/planner';
import { cyclesLater } from '@/core/reminders/repeating';
import { readSentence } from '@/core/reminders/sentence';

import { LOCALES } from '../locales';
import { setZone } from './zone';

export type ScheduleCase = { zone: string; after: string } & (
  | ({ start: string; count: number } & Partial<Rule>)
  | { text: string; count: number }
  | { deadline: string; time: string }
);

export function customReminder(fields: Partial<NamedReminder> & { anchor: string }): NamedReminder {
  return {
    ...PLAIN_REMINDER,
    id: 'reminder',
    itemId: null,
    itemName: null,
    source: 'custom',
    title: 'Reminder',
    dueAt: fields.anchor,
    ...fields,
  };
}

/** These reminders, and warranties that end on these days, with the default lead times. */
export function agendaWith(
  reminders: readonly NamedReminder[],
  warrantyEnds: readonly string[] = [],
  alertTime = '09:00',
): Agenda {
  const settings = { alertTime, alertDays: {} };
  const alerts = warrantyEnds.flatMap((dueAt) =>
    deadlineAlerts({ source: 'warranty', dueAt }, settings),
  );
  return { reminders, alertDates: alerts.map(dayOf), renewing: [], settings };
}

/** The first instants at which planned alerts go off, with each trigger's repeats. */
export function firstInstants(alerts: readonly PlannedAlert[], count: number): number[] {
  const instants = alerts.flatMap(({ at, moment, repeats }) =>
    repeats
      ? Array.from({ length: count }, (_, n) =>
          instantOfWall(cyclesLater(toWall(moment), repeats, n)),
        )
      : at,
  );
  return instants.sort((a, b) => a - b).slice(0, count);
}

/** What the form saves for a title, if that holds a time. */
function remindersFrom(text: string, now: number): NamedReminder[] {
  const reading = readSentence(text, now, LOCALES.us);
  if (!reading) return [];
  const input = { ...blankReminderInput(now), ...reading.fields };
  const { timing } = readReminderInput(input, { now, marks: LOCALES.us, item: null, before: null });
  return timing ? [customReminder(timing)] : [];
}

function agendaOf(example: ScheduleCase): Agenda {
  if ('text' in example) return agendaWith(remindersFrom(example.text, Date.parse(example.after)));
  const time = 'deadline' in example ? onDay(example.deadline, example.time) : example.start;
  if (!isLocalTime(time)) throw new Error(`"${time}" is not a local time like 2027-01-31T09:00.`);
  if ('deadline' in example) {
    return agendaWith([], [example.deadline], example.time);
  }
  const { start: anchor, repeat = 'none', every = 1 } = example;
  const { weekdays = null, monthDay = null, months = null, times = null, endsOn = null } = example;
  if (!REPEATS.includes(repeat) || !Number.isInteger(every) || every < 1) {
    throw new Error(`"${repeat}" every ${every} is not a repeat.`);
  }
  return agendaWith([
    customReminder({ anchor, repeat, every, weekdays, monthDay, months, times, endsOn }),
  ]);
}

/** What the planner arms for one reminder or deadline. Leaves the process in the case's zone. */
export function plannedInstants(example: ScheduleCase): string[] {
  // Throws for an unknown zone, which the process would silently take as UTC.
  setZone(new Intl.DateTimeFormat('en', { timeZone: example.zone }).resolvedOptions().timeZone);
  const armed = { now: Date.parse(example.after), held: new Map(), records: new Map() };
  if (Number.isNaN(armed.now)) throw new Error(`"${example.after}" is not an instant.`);
  const agenda = agendaOf(example);
  const room = 'deadline' in example ? agenda.alertDates.length : example.count;
  return firstInstants(planAlerts(agenda, armed, room, Infinity).alerts, room).map((at) =>
    instantAt(at),
  );
}
