import { addDays, dayAt, parseDay } from '../days';
import { DEADLINE_FIELDS, type Day, type DeadlineKind, type ItemFields } from '../model';
import { parseWholeNumber, type NumberMarks } from '../numbers';
import { optional, type Parsed, type Problem } from '../parsed';
import { parseLine } from '../text';
import { timeBefore } from './deadlines';
import { clockOf, dayOf, isClock, onDay, shift } from './localTime';
import {
  ONE_OFF,
  REMINDER_LIMITS,
  type Lead,
  type LeadUnit,
  type LocalTime,
  type Reminder,
  type Repeat,
  type Series,
} from './model';
import { anHourAfter } from './progress';
import { upcoming } from './series';

/** The reminder form, as typed. */
export interface ReminderInput {
  title: string;
  itemId: string | null;
  day: string;
  clock: string;
  repeat: Repeat;
  every: string;
  endsOn: string;
  fromCompletion: boolean;
  /** When set, this deadline of the item takes the place of `day` and of the repeat. */
  leadKind: DeadlineKind | null;
  leadAmount: string;
  leadUnit: LeadUnit;
}

export type ReminderField = keyof ReminderInput;
export type ReminderProblem = Problem | 'notATime' | 'past' | 'endsTooSoon' | 'noSuchDeadline';
type ReminderProblems = Partial<Record<ReminderField, ReminderProblem>>;
export type ItemDeadlines = Pick<ItemFields, (typeof DEADLINE_FIELDS)[DeadlineKind]>;
export type Timing = Omit<
  Reminder,
  'id' | 'itemId' | 'source' | 'title' | 'history' | 'unseenAlert'
>;

interface InputScope {
  now: number;
  marks: NumberMarks;
  item: ItemDeadlines | null;
  /** The reminder that is being edited. */
  before: Reminder | null;
}

const MORNING = '09:00';

export function blankReminderInput(now: number): ReminderInput {
  return {
    title: '',
    itemId: null,
    day: addDays(dayAt(now), 1),
    clock: MORNING,
    repeat: 'none',
    every: '1',
    endsOn: '',
    fromCompletion: false,
    leadKind: null,
    leadAmount: '1',
    leadUnit: 'months',
  };
}

export type QuickChoice = 'hour' | 'tomorrow' | 'week' | 'month' | 'halfYear' | 'year';

export function quickTimes(now: number): Record<QuickChoice, LocalTime> {
  const thisMorning = onDay(dayAt(now), MORNING);
  return {
    hour: anHourAfter(now),
    tomorrow: shift(thisMorning, 1, 'days'),
    week: shift(thisMorning, 1, 'weeks'),
    month: shift(thisMorning, 1, 'months'),
    halfYear: shift(thisMorning, 6, 'months'),
    year: shift(thisMorning, 1, 'years'),
  };
}

export function inputOf(reminder: Reminder): ReminderInput {
  const { title, itemId, dueAt, repeat, every, endsOn, fromCompletion, lead } = reminder;
  return {
    title,
    itemId,
    day: dayOf(dueAt),
    clock: clockOf(dueAt),
    repeat,
    every: String(every),
    endsOn: endsOn ?? '',
    fromCompletion,
    leadKind: lead?.kind ?? null,
    leadAmount: String(lead?.amount ?? 1),
    leadUnit: lead?.unit ?? 'months',
  };
}

/** The form shows 28 February of a series on the 31st; saving that day must not move the series. */
function anchorDay(day: Day, rule: Omit<Series, 'anchor'>, before: Reminder | null): Day {
  const isSameStep =
    before?.repeat === rule.repeat && before.every === rule.every && !rule.fromCompletion;
  return isSameStep && dayOf(before.dueAt) === day ? dayOf(before.anchor) : day;
}

/** Chooses the first open occurrence of a series that is to begin at `start`. */
function begin(
  series: Series & Pick<Reminder, 'lead'>,
  start: LocalTime,
  { now, before }: InputScope,
): Timing | 'past' | 'endsTooSoon' {
  if (series.endsOn !== null && series.endsOn < dayOf(start)) return 'endsTooSoon';
  if (before?.dueAt === start) {
    const isSameRule = before.repeat === series.repeat && before.endsOn === series.endsOn;
    const { done, snoozedUntil } = before;
    if (!done || isSameRule) return { ...series, dueAt: start, done, snoozedUntil };
  }

  // A series counted from completion may be entered with the day on which it was last done.
  const stepping = { ...series, fromCompletion: false };
  const [first] = upcoming(stepping, now, 1);
  if (first === undefined) return series.repeat === 'none' ? 'past' : 'endsTooSoon';
  const dueAt = first > start ? first : start;
  const anchor = series.fromCompletion ? dueAt : series.anchor;
  return { ...series, anchor, dueAt, done: false, snoozedUntil: null };
}

function readTiming(
  input: ReminderInput,
  scope: InputScope,
): { timing: Timing | null; problems: ReminderProblems } {
  const problems: ReminderProblems = {};
  function take<T>(field: ReminderField, parsed: Parsed<T>, fallback: T): T {
    if (parsed.ok) return parsed.value;
    problems[field] = parsed.problem;
    return fallback;
  }
  const amount = (field: 'every' | 'leadAmount', min: number): number =>
    take(
      field,
      parseWholeNumber(input[field], scope.marks, { min, max: REMINDER_LIMITS.amount }),
      1,
    );

  const { clock, repeat, leadKind } = input;
  if (!isClock(clock)) problems.clock = 'notATime';
  const lead: Lead | null = leadKind && {
    kind: leadKind,
    amount: amount('leadAmount', 0),
    unit: input.leadUnit,
  };
  const rule =
    lead || repeat === 'none'
      ? ONE_OFF
      : {
          repeat,
          every: amount('every', 1),
          endsOn: take('endsOn', optional(input.endsOn, parseDay), null),
          fromCompletion: input.fromCompletion,
        };
  const day = lead
    ? scope.item?.[DEADLINE_FIELDS[lead.kind]]
    : take('day', parseDay(input.day), '');
  if (lead && !day) problems.leadKind = 'noSuchDeadline';
  if (!day || Object.keys(problems).length > 0) return { timing: null, problems };

  const start = lead ? timeBefore(day, lead, clock) : onDay(day, clock);
  const anchor = onDay(anchorDay(dayOf(start), rule, scope.before), clock);
  const timing = begin({ ...rule, anchor, lead }, start, scope);
  if (typeof timing === 'object') return { timing, problems };
  const isToday = dayOf(start) === dayAt(scope.now);
  const pastField = isToday ? 'clock' : lead ? 'leadAmount' : 'day';
  return { timing: null, problems: { [timing === 'past' ? pastField : 'endsOn']: timing } };
}

/** `timing` is given even while the title is missing, for the form's preview. */
export function readReminderInput(
  input: ReminderInput,
  scope: InputScope,
): { title: string | null; timing: Timing | null; problems: ReminderProblems } {
  const title = parseLine(input.title, REMINDER_LIMITS.titleLength);
  const { timing, problems } = readTiming(input, scope);
  if (title.ok) return { title: title.value, timing, problems };
  return { title: null, timing, problems: { title: title.problem, ...problems } };
}
