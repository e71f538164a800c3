import { instantAt } from '@/core/days';
import { ALERT_DAYS_BEFORE } from '@/core/reminders/deadlines';
import { isLocalTime, onDay } from '@/core/reminders/localTime';
import { PLAIN_REMINDER, REPEATS, type NamedReminder, type Rule } from '@/core/reminders/model';
import { planAlerts, type Agenda } from '@/core/reminders/planner';

import { setZone } from './zone';

export type ScheduleCase = { zone: string; after: string } & (
  ({ start: string; count: number } & Partial<Rule>) | { deadline: string; time: string }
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

function agendaOf(example: ScheduleCase): Agenda {
  const time = 'deadline' in example ? onDay(example.deadline, example.time) : example.start;
  if (!isLocalTime(time)) throw new Error(`"${time}" is not a local time like 2027-01-31T09:00.`);
  if ('deadline' in example) {
    return { reminders: [], deadlineDays: [example.deadline], alertTime: example.time };
  }
  const { start: anchor, repeat = 'none', every = 1 } = example;
  const { weekdays = null, monthDay = null, months = null, times = null, endsOn = null } = example;
  if (!REPEATS.includes(repeat) || !Number.isInteger(every) || every < 1) {
    throw new Error(`"${repeat}" every ${every} is not a repeat.`);
  }
  return {
    reminders: [
      customReminder({ anchor, repeat, every, weekdays, monthDay, months, times, endsOn }),
    ],
    deadlineDays: [],
    alertTime: '',
  };
}

/** What the planner arms for one reminder or deadline. Leaves the process in the case's zone. */
export function plannedInstants(example: ScheduleCase): string[] {
  // Throws for an unknown zone, which the process would silently take as UTC.
  setZone(new Intl.DateTimeFormat('en', { timeZone: example.zone }).resolvedOptions().timeZone);
  const armed = { now: Date.parse(example.after), held: new Map(), records: new Map() };
  if (Number.isNaN(armed.now)) throw new Error(`"${example.after}" is not an instant.`);
  const room = 'deadline' in example ? ALERT_DAYS_BEFORE.length : example.count;
  return planAlerts(agendaOf(example), armed, room).alerts.map(({ at }) => instantAt(at));
}
