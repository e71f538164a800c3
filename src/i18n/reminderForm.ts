import type { DeadlineKind } from '@/core/model';
import type { QuickChoice, ReminderProblem } from '@/core/reminders/input';
import { REPEAT_UNITS } from '@/core/reminders/series';

import { DEADLINE_COPY } from './deadlines';
import { describeProblem } from './problems';
import { describeMonthDay } from './repeats';

export const reminderFormCopy = {
  editTitle: 'Edit reminder',
  title: 'Title',
  titleExample: 'Water the plants every Sunday 6pm',
  understood: (title: string, rule: string, first: string): string =>
    rule ? `“${title}”: ${rule}. First ${first}.` : `“${title}”: ${first}.`,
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
  repeat: 'Repeat',
  every: (repeat: keyof typeof REPEAT_UNITS): string =>
    `Number of ${REPEAT_UNITS[repeat]} between repeats`,
  weekdays: 'On these days',
  weekdaysHint: 'With none chosen, it is the weekday of the date above.',
  monthDay: 'Day of the month',
  monthDays: (laterDay: number | null) => ({
    same: laterDay ? `On ${describeMonthDay(laterDay)}` : 'Same date',
    weekday: 'A weekday',
    last: 'Last day',
  }),
  nth: 'Which one',
  weekday: 'Weekday',
  season: 'Only in some months',
  months: 'Months',
  times: 'Number of times (optional)',
  timesHint: 'Counted from the date above.',
  endsOn: 'Ends on (optional)',
  fromCompletion: 'Count from when I complete it',
  fromCompletionHint: 'The next one is counted from the day you mark this one done.',
  more: 'Notes and more',
  notes: 'Notes',
  notesExample: 'A part number, or whom to call',
  untilDone: 'Remind me again until it is done',
  untilDoneHint: 'Once a day, for 7 days or until the next one is due.',
  overdueSince: (when: string): string => `Overdue since ${when}`,
  preview: 'Coming up',
  previewIfOnTime: 'Coming up, if each is done on its day',
  saved: 'Reminder saved.',
};

const PROBLEMS: Record<Extract<ReminderProblem, string>, string> = {
  notATime: 'This isn’t a complete time.',
  past: 'This is in the past. Choose a moment that is still ahead.',
  endsTooSoon: 'It would end before it comes up. Choose a later end, or none.',
  neverInSeason: 'It would never come up in these months. Choose others, or another date.',
  noSuchDeadline: 'The item has no such date.',
};

export function describeReminderProblem(problem: ReminderProblem | undefined): string | undefined {
  if (problem === undefined) return undefined;
  return typeof problem === 'string' ? PROBLEMS[problem] : describeProblem(problem);
}
