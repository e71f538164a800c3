import { daysBetween } from '@/core/days';
import type { DeadlineKind } from '@/core/model';
import { perDeadlineKind } from '@/core/query/subjects';
import type { DueGroup } from '@/core/reminders/dueGroups';
import type { TimeFormats } from '@/core/reminders/formats';
import { dayOf } from '@/core/reminders/localTime';
import type { Lead, LocalTime, Reminder, Series, Source } from '@/core/reminders/model';
import { isCancellable } from '@/core/reminders/renewal';
import { timesFrom } from '@/core/reminders/series';

import { count, counted } from './common';
import { DEADLINE_COPY, deadlineCopy } from './deadlines';
import { describeRepeat, inWords } from './repeats';

function describeRule(
  series: Series & Pick<Reminder, 'dueAt' | 'done'>,
  formats: TimeFormats,
): string {
  const { endsOn, dueAt, done } = series;
  const left = done ? null : timesFrom(series, dueAt);
  return [
    describeRepeat(series),
    endsOn && `until ${formats.day(endsOn)}`,
    left && `${counted(left, 'time')} to go`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const NEAR_DAYS = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);
/** Further off, a count of days says less than the date does. */
const DAYS_COUNTED = 60;

function describeTime(time: LocalTime, now: LocalTime, formats: TimeFormats): string {
  const near = NEAR_DAYS.get(daysBetween(dayOf(now), dayOf(time)));
  return near ? `${near}, ${formats.clock(time)}` : formats.weekdayAndClock(time);
}

function describeDeadlineDay(time: LocalTime, now: LocalTime, formats: TimeFormats): string {
  const days = daysBetween(dayOf(now), dayOf(time));
  const left = days > 0 && days <= DAYS_COUNTED ? `, in ${counted(days, 'day')}` : '';
  return NEAR_DAYS.get(days) ?? formats.weekday(time) + left;
}

function describeSnooze(reminder: Reminder, now: LocalTime, formats: TimeFormats): string {
  const { source, dueAt } = reminder;
  const until = reminder.snoozedUntil ?? dueAt;
  const snoozed = `${reminderCopy.snoozedUntil} ${describeTime(until, now, formats)}`;
  if (source === 'custom' || until <= dueAt || dueAt < now) return snoozed;
  const event = isCancellable(reminder) ? 'the time to cancel ends' : DEADLINE_COPY[source].event;
  return `${snoozed}, but ${event} first`;
}

function describeAlertDays(days: readonly number[]): string {
  const before = inWords(days.filter(Boolean).map((each) => counted(each, 'day')));
  if (!before) return 'On the day';
  return `${before} before${days.includes(0) ? ', and on the day' : ''}`;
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
    body: 'Give an item a warranty end, an expiry date, a contract end or a return date, and it appears here.',
  },
  noMatch: {
    title: 'No reminder matches',
    body: 'Try fewer words, or another kind.',
    action: 'Show all',
  },
  time: describeTime,
  deadlineDay: describeDeadlineDay,
  rule: describeRule,
  lead: ({ kind, amount, unit }: Lead): string =>
    amount === 0
      ? `The day ${DEADLINE_COPY[kind].event}`
      : `${deadlineCopy.duration({ amount, unit })} before ${DEADLINE_COPY[kind].event}`,
  alerts: (days: readonly string[]): string =>
    `${days.length > 1 ? 'Alerts' : 'Alert'} ${inWords(days)}`,
  alertsNeedPremium: 'Alerts need Premium',
  renewsAfter: (day: string, months: number): string =>
    `Renews after ${day} for ${counted(months, 'month')}`,
  cancelled: 'Cancelled',
  cancelledHint: 'Done silences this term. Cancelled means that you have given notice.',
  noticeGiven: {
    title: 'When did you give notice?',
    by: (day: string): string => `By ${day}`,
    after: (day: string): string => `After ${day}`,
  },
  endsForGood: (day: string, isPast: boolean): string =>
    `Cancelled. The contract ${isPast ? 'ended' : 'ends'} ${day}.`,
  alertDays: {
    title: (kind: DeadlineKind): string => `${DEADLINE_COPY[kind].name} alerts`,
    label: (kind: DeadlineKind): string => `How long before ${DEADLINE_COPY[kind].event}`,
    choose: (most: number): string => `Choose 1 to ${most} of these.`,
    option: (days: number): string => (days === 0 ? 'On the day' : counted(days, 'day')),
    summary: describeAlertDays,
  },
  unseenAlert: (day: string): string => `You may have missed the alert of ${day}`,
  dismiss: 'Got it',
  dismissFor: (title: string): string => `Got it: ${title}`,
  snoozedUntil: 'Snoozed until',
  snoozed: describeSnooze,
  missed: (times: number, since: string): string => `Missed ${count(times)} times since ${since}`,
  lastDone: (day: string): string => `Last done ${day}`,
  notes: 'Notes',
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
    title: 'Done on an earlier day',
    day: 'Day it was done',
    confirm: 'Mark as done that day',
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
