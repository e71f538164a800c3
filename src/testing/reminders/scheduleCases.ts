import { instantAt } from '@/core/days';
import { ALERT_DAYS_BEFORE } from '@/core/reminders/deadlines';
import { isLocalTime, onDay } from '@/core/reminders/localTime';
import { ONE_OFF, REPEATS, type NamedReminder, type Repeat } from '@/core/reminders/model';
import { planAlerts, type Agenda } from '@/core/reminders/planner';

import { setZone } from './zone';

export type ScheduleCase = { zone: string; after: string } & (
  | { start: string; repeat: Repeat; every?: number; count: number }
  | { deadline: string; time: string }
);

export function customReminder(fields: Partial<NamedReminder> & { anchor: string }): NamedReminder {
  return {
    ...ONE_OFF,
    id: 'reminder',
    itemId: null,
    itemName: null,
    source: 'custom',
    title: 'Reminder',
    dueAt: fields.anchor,
    done: false,
    snoozedUntil: null,
    lead: null,
    history: [],
    unseenAlert: null,
    ...fields,
  };
}

function agendaOf(example: ScheduleCase): Agenda {
  const time = 'deadline' in example ? onDay(example.deadline, example.time) : example.start;
  if (!isLocalTime(time)) throw new Error(`"${time}" is not a local time like 2027-01-31T09:00.`);
  if ('deadline' in example) {
    return { reminders: [], deadlineDays: [example.deadline], alertTime: example.time };
  }
  const { start: anchor, repeat, every = 1 } = example;
  if (!REPEATS.includes(repeat) || !Number.isInteger(every) || every < 1) {
    throw new Error(`"${repeat}" every ${every} is not a repeat.`);
  }
  return {
    reminders: [customReminder({ anchor, repeat, every })],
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
