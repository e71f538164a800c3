import type { DeadlineKind } from '@/core/model';
import type { ReminderProblem } from '@/core/reminders/input';

import { count } from './common';
import { describeProblem } from './problems';

const DEADLINE_ENDS: Record<DeadlineKind, string> = {
  warranty: 'Warranty ends',
  expiry: 'Expires',
  contract: 'Contract ends',
};

export const reminderCopy = {
  deadline: (kind: DeadlineKind, day: string): string => `${DEADLINE_ENDS[kind]} ${day}`,
  gone: 'This reminder has been deleted.',
  itemGone: 'This item has been deleted. Choose another, or none.',
  changed: 'This reminder has changed in the meantime, so it was left as it is.',
  followsItem: 'This reminder follows its item. Change the date on the item.',
  needsPremium: 'Your own reminders are part of Premium.',
  tooMany: (limit: number): string =>
    `There are already ${count(limit)} open reminders. Complete or delete some first.`,
  snooze: {
    past: 'Choose a date and time that are still ahead.',
    beforeDue: 'A snooze ends after the reminder is due. To bring it forward, edit it.',
  },
};

const PROBLEMS: Record<Extract<ReminderProblem, string>, string> = {
  notATime: 'This isn’t a complete time.',
  past: 'This is in the past. Choose a moment that is still ahead.',
  endsTooSoon: 'It would end before it comes up. Choose a later end date, or none.',
  noSuchDeadline: 'The item has no such date.',
};

export function describeReminderProblem(problem: ReminderProblem | undefined): string | undefined {
  if (problem === undefined) return undefined;
  return typeof problem === 'string' ? PROBLEMS[problem] : describeProblem(problem);
}

interface Wording {
  title: string;
  body: string;
}

export const noticeCopy = {
  channel: 'Reminders and deadlines',
  actions: { done: 'Done', snooze: 'Snooze 1 hour' },
  custom: (itemName: string | null, when: string): string =>
    itemName ? `${itemName} · ${when}` : when,
  group: (total: number, named: readonly Wording[]): Wording => ({
    title: `${count(total)} deadlines are coming up`,
    body: [
      ...named.map(({ title, body }) => `${title}: ${body}`),
      ...(total > named.length ? [`and ${count(total - named.length)} more`] : []),
    ].join('\n'),
  }),
  refill: (when: string): Wording => ({
    title: 'Open the app to keep your reminders coming',
    body: `Notifications from ${when} on are set when you next open it.`,
  }),
  test: { title: 'Test notification', body: 'This is how your reminders will arrive.' },
};

export const deliveryCopy = {
  off: {
    needsPremium: { title: 'Notifications are part of Premium' },
    askable: { title: 'Notifications are not on yet' },
    denied: { title: 'Notifications are turned off' },
    unsupported: { title: 'This browser can’t show notifications' },
    unknown: { title: 'Notifications could not be set' },
  },
};
