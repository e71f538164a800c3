import { daysBetween } from '@/core/days';
import type { Day, DeadlineKind } from '@/core/model';
import { perDeadlineKind } from '@/core/query/subjects';
import type { TimeFormats } from '@/core/reminders/formats';
import type { QuickChoice, ReminderProblem } from '@/core/reminders/input';
import { dayOf } from '@/core/reminders/localTime';
import type { Lead, LeadUnit, LocalTime, Repeat, Series, Source } from '@/core/reminders/model';
import type { DueGroup } from '@/core/reminders/dueGroups';
import { REPEAT_UNITS } from '@/core/reminders/series';

import { count, counted } from './common';
import { DEADLINE_COPY, deadlineCopy, describeDeadline, UNIT_NAMES } from './deadlines';
import { describeProblem } from './problems';

const REPEATS: Record<Repeat, string> = {
  none: 'None',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

function describeRepeat({ repeat, every, fromCompletion }: Series): string | null {
  if (repeat === 'none') return null;
  const step = counted(every, UNIT_NAMES[REPEAT_UNITS[repeat]]);
  if (fromCompletion) return `Repeats ${step} after it is done`;
  return every === 1 ? REPEATS[repeat] : `Every ${step}`;
}

const NEAR_DAYS = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);
/** Further off, a count of days says less than the date does. */
const DAYS_COUNTED = 60;

function describeTime(time: LocalTime, now: LocalTime, formats: TimeFormats): string {
  const near = NEAR_DAYS.get(daysBetween(dayOf(now), dayOf(time)));
  return near ? `${near}, ${formats.clock(time)}` : formats.dayAndClock(time);
}

function describeDeadlineDay(day: Day, today: Day, formats: TimeFormats): string {
  const days = daysBetween(today, day);
  const left = days > 0 && days <= DAYS_COUNTED ? `, in ${counted(days, 'day')}` : '';
  return NEAR_DAYS.get(days) ?? formats.day(day) + left;
}

export const reminderCopy = {
  title: 'Reminders',
  one: 'Reminder',
  add: 'New reminder',
  addToItem: 'Add reminder',
  locked: (label: string): string => `${label}, locked: needs Premium`,
  find: 'Find a reminder',
  kind: 'Kind',
  allKinds: 'All',
  kinds: {
    custom: 'My own',
    ...perDeadlineKind((kind) => DEADLINE_COPY[kind].name),
  } satisfies Record<Source, string>,
  groups: {
    overdue: 'Overdue',
    today: 'Today',
    week: 'Next 7 days',
    later: 'Later',
    done: 'Done',
  } satisfies Record<DueGroup, string>,
  showMore: 'Show more',
  showMoreOf: (group: string): string => `Show more of ${group}`,
  empty: {
    title: 'Nothing to remember yet',
    body: 'Give an item a warranty end, an expiry date or a contract end, and it appears here.',
  },
  noMatch: {
    title: 'No reminder matches',
    body: 'Try fewer words, or another kind.',
    action: 'Show all',
  },
  time: describeTime,
  deadlineDay: describeDeadlineDay,
  repeat: describeRepeat,
  until: (day: string): string => `until ${day}`,
  lead: ({ kind, amount, unit }: Lead): string =>
    amount === 0
      ? `The day ${DEADLINE_COPY[kind].event}`
      : `${deadlineCopy.duration({ amount, unit })} before ${DEADLINE_COPY[kind].event}`,
  alerts: (days: readonly string[]): string => `Alerts ${days.join(' and ')}`,
  pastAlert: (day: string): string => `${day} (past)`,
  unseenAlert: (day: string): string => `You may have missed the alert of ${day}`,
  dismiss: 'Got it',
  dismissFor: (title: string): string => `Got it: ${title}`,
  snoozedUntil: (when: string): string => `Snoozed until ${when}`,
  missed: (times: number, since: string): string => `Missed ${count(times)} times since ${since}`,
  lastDone: (day: string): string => `Last done ${day}`,
  history: 'Done on',
  armed: (when: string): string => `A notification is set for ${when}.`,
  markDone: (title: string): string => `Done: ${title}`,
  optionsFor: (title: string): string => `Options for ${title}`,
  reopen: 'Mark as not done',
  skip: 'Skip this one',
  openItem: 'Open item',
  undo: 'Undo',
  outcomes: {
    done: 'Done.',
    skipped: 'Skipped.',
    reopened: 'Marked as not done.',
    dismissed: 'Alert dismissed.',
  },
  next: (when: string): string => `Next: ${when}`,
  deleteTitle: (title: string): string => `Delete “${title}”?`,
  deleteMessage: 'Its repeats, history and notifications go with it.',
  deleted: 'Reminder deleted.',
  goneTitle: 'Nothing here',
  showAll: 'Show reminders',
  stale: 'That notification was out of date, so nothing has changed.',
  deadline: (source: DeadlineKind, day: string): string => describeDeadline({ source }, day),
  moved: {
    overdue: (title: string, day: string): string =>
      `The reminder “${title}” moved to ${day}, which is past, so it is overdue.`,
    reopened: (title: string, day: string): string =>
      `The reminder “${title}” was done, and is open again for ${day}.`,
    more: (n: number): string => `${counted(n, 'more reminder')} moved too.`,
    show: 'Show',
  },
  gone: 'This reminder has been deleted.',
  itemGone: 'This item has been deleted. Choose another, or none.',
  changed: 'This reminder has changed in the meantime, so it was left as it is.',
  followsItem: 'This reminder follows its item. Change the date on the item.',
  needsPremium: 'Your own reminders are part of Premium.',
  tooMany: (limit: number): string =>
    `There are already ${count(limit)} open reminders. Complete or delete some first.`,
  doneOn: {
    ahead: 'Choose today or an earlier day.',
    beforeLast: 'It was last done after this day. Choose a later one.',
  },
  snooze: {
    title: 'Snooze',
    fromNow: { hour: 'An hour', day: 'Tomorrow', week: 'A week' },
    fromDue: { hour: 'An hour later', day: 'A day later', week: 'A week later' },
    choose: 'Choose a time',
    confirm: 'Snooze until then',
    past: 'Choose a date and time that are still ahead.',
    beforeDue: 'A snooze ends after the reminder is due. To bring it forward, edit it.',
  },
};

export const reminderFormCopy = {
  editTitle: 'Edit reminder',
  title: 'Title',
  titleExample: 'Descale the coffee machine',
  date: 'Date',
  time: 'Time',
  item: 'Item',
  findItem: 'Find an item',
  quick: {
    hour: 'In an hour',
    tomorrow: 'Tomorrow morning',
    week: 'In a week',
    month: 'In a month',
    halfYear: 'In 6 months',
    year: 'In a year',
  } satisfies Record<QuickChoice, string>,
  when: 'When',
  onADay: 'On a day',
  before: (kind: DeadlineKind): string => `Before ${DEADLINE_COPY[kind].event}`,
  leadAmount: 'How long before',
  leadHint: (deadline: string): string => `${deadline}. The reminder moves if that date does.`,
  leadUnit: 'Unit',
  leadUnits: { days: 'Days', weeks: 'Weeks', months: 'Months' } satisfies Record<LeadUnit, string>,
  repeat: 'Repeat',
  repeats: REPEATS,
  every: (repeat: keyof typeof REPEAT_UNITS): string =>
    `Number of ${REPEAT_UNITS[repeat]} between repeats`,
  endsOn: 'Ends on (optional)',
  fromCompletion: 'Count from when I complete it',
  fromCompletionHint: 'The next one is counted from the day you mark this one done.',
  preview: 'Coming up',
  previewIfOnTime: 'Coming up, if each is done on its day',
  saved: 'Reminder saved.',
};

const PROBLEMS: Record<Extract<ReminderProblem, string>, string> = {
  notATime: 'This isn’t a complete time.',
  past: 'This is in the past. Choose a moment that is still ahead.',
  endsTooSoon: 'It would end before it comes up. Choose a later end date, or none.',
  neverInSeason: 'It would never come up in these months. Choose others, or another date.',
  noSuchDeadline: 'The item has no such date.',
};

export function describeReminderProblem(problem: ReminderProblem | undefined): string | undefined {
  if (problem === undefined) return undefined;
  return typeof problem === 'string' ? PROBLEMS[problem] : describeProblem(problem);
}
