import { addDays, dayAt, parseDay } from '../days';
import { DEADLINE_FIELDS, type Day, type DeadlineKind, type ItemFields } from '../model';
import { parseWholeNumber, type NumberMarks } from '../numbers';
import { optional, type Parsed, type Problem } from '../parsed';
import { parseLine, parseText } from '../text';
import { timeBefore } from './deadlines';
import { daysInMonth, monthNumber } from './grid';
import { clockOf, dayOf, isClock, onDay, shift, toWall } from './localTime';
import {
  MONTHS,
  ONE_OFF,
  REMINDER_LIMITS,
  WEEKDAYS,
  type Lead,
  type LeadUnit,
  type LocalTime,
  type MonthDay,
  type Reminder,
  type Repeat,
  type Rule,
  type Weekday,
} from './model';
import { anHourAfter } from './progress';
import { timesFrom } from './series';
import { begin, type Timing, type TimingProblem } from './timing';

/** The reminder form, as typed. */
export interface ReminderInput {
  title: string;
  notes: string;
  itemId: string | null;
  day: string;
  clock: string;
  repeat: Repeat;
  every: string;
  /** With none chosen, the weekday of `day`. */
  weekdays: Weekday[];
  monthDay: MonthDay | null;
  /** With none chosen, all year. */
  months: number[];
  /** Counted from `day`. */
  times: string;
  endsOn: string;
  fromCompletion: boolean;
  untilDone: boolean;
  /** When set, this deadline of the item takes the place of `day` and of the repeat. */
  leadKind: DeadlineKind | null;
  leadAmount: string;
  leadUnit: LeadUnit;
}

export type ReminderField = keyof ReminderInput;
export type ReminderProblem = Problem | TimingProblem | 'notATime' | 'noSuchDeadline';
type ReminderProblems = Partial<Record<ReminderField, ReminderProblem>>;
export type ItemDeadlines = Pick<ItemFields, (typeof DEADLINE_FIELDS)[DeadlineKind]>;

interface InputScope {
  now: number;
  marks: NumberMarks;
  item: ItemDeadlines | null;
  /** The reminder that is being edited. */
  before: Reminder | null;
}

export const MORNING = '09:00';

export function blankReminderInput(now: number): ReminderInput {
  return {
    title: '',
    notes: '',
    itemId: null,
    day: addDays(dayAt(now), 1),
    clock: MORNING,
    repeat: 'none',
    every: '1',
    weekdays: [],
    monthDay: null,
    months: [],
    times: '',
    endsOn: '',
    fromCompletion: false,
    untilDone: false,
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

/** Whether a day is its month's last, standing in for a later one that the month lacks. */
function standsFor(day: Day, dayOfMonth: number): boolean {
  const length = daysInMonth(monthNumber(toWall(onDay(day, MORNING))));
  return dayOfMonth > length && Number(day.slice(8)) === length;
}

export const goesByMonths = ({
  repeat,
  fromCompletion,
}: Pick<Rule, 'repeat' | 'fromCompletion'>): boolean =>
  !fromCompletion && (repeat === 'monthly' || repeat === 'yearly');

/** The form shows 28 February of a series on the 31st; saving that day must not move the series. */
function monthDayOf(reminder: Reminder): MonthDay | null {
  if (!goesByMonths(reminder)) return null;
  const monthDay = reminder.monthDay ?? Number(reminder.anchor.slice(8, 10));
  return fitMonthDay(monthDay, dayOf(reminder.dueAt));
}

export const fitMonthDay = (monthDay: MonthDay | null, day: Day): MonthDay | null =>
  typeof monthDay !== 'number' || standsFor(day, monthDay) ? monthDay : null;

export function inputOf(reminder: Reminder): ReminderInput {
  const { title, itemId, dueAt, repeat, fromCompletion, untilDone, lead } = reminder;
  return {
    title,
    notes: reminder.notes ?? '',
    itemId,
    day: dayOf(dueAt),
    clock: clockOf(dueAt),
    repeat,
    every: String(reminder.every),
    weekdays: reminder.weekdays ?? [],
    monthDay: monthDayOf(reminder),
    months: reminder.months ?? [],
    times: String(timesFrom(reminder, dueAt) ?? ''),
    endsOn: reminder.endsOn ?? '',
    fromCompletion,
    untilDone,
    leadKind: lead?.kind ?? null,
    leadAmount: String(lead?.amount ?? 1),
    leadUnit: lead?.unit ?? 'months',
  };
}

/** Of the days and months chosen, those that bear on the kind of repeat. */
function patternOf(input: ReminderInput, day: Day): Pick<Rule, 'weekdays' | 'monthDay' | 'months'> {
  const weekdays = WEEKDAYS.filter((weekday) => input.weekdays.includes(weekday));
  const months = MONTHS.filter((month) => input.months.includes(month));
  const goesByWeekdays = input.repeat === 'weekly' && !input.fromCompletion && weekdays.length > 0;
  return {
    weekdays: goesByWeekdays ? weekdays : null,
    monthDay: goesByMonths(input) ? fitMonthDay(input.monthDay, day) : null,
    months: months.length > 0 && months.length < MONTHS.length ? months : null,
  };
}

function fieldAtFault(
  problem: TimingProblem,
  input: ReminderInput,
  isToday: boolean,
): ReminderField {
  if (problem === 'neverInSeason') return 'months';
  if (problem === 'endsTooSoon') return input.endsOn.trim() === '' ? 'times' : 'endsOn';
  return isToday ? 'clock' : input.leadKind ? 'leadAmount' : 'day';
}

function readTiming(
  input: ReminderInput,
  { now, marks, item, before }: InputScope,
): { timing: Timing | null; problems: ReminderProblems } {
  const problems: ReminderProblems = {};
  function take<T>(field: ReminderField, parsed: Parsed<T>, fallback: T): T {
    if (parsed.ok) return parsed.value;
    problems[field] = parsed.problem;
    return fallback;
  }
  const amount = (text: string, min = 1): Parsed<number> =>
    parseWholeNumber(text, marks, { min, max: REMINDER_LIMITS.amount });

  const { clock, repeat, leadKind } = input;
  if (!isClock(clock)) problems.clock = 'notATime';
  const lead: Lead | null = leadKind && {
    kind: leadKind,
    amount: take('leadAmount', amount(input.leadAmount, 0), 1),
    unit: input.leadUnit,
  };
  const day = lead ? item?.[DEADLINE_FIELDS[lead.kind]] : take('day', parseDay(input.day), '');
  if (lead && !day) problems.leadKind = 'noSuchDeadline';
  const rule: Rule =
    lead || repeat === 'none'
      ? ONE_OFF
      : {
          ...ONE_OFF,
          ...patternOf(input, day ?? ''),
          repeat,
          every: take('every', amount(input.every), 1),
          times: take('times', optional(input.times, amount), null),
          endsOn: take('endsOn', optional(input.endsOn, parseDay), null),
          fromCompletion: input.fromCompletion,
        };
  if (!day || Object.keys(problems).length > 0) return { timing: null, problems };

  const anchor = lead ? timeBefore(day, lead, clock) : onDay(day, clock);
  const timing = begin({ ...rule, anchor, lead }, before, now);
  if (typeof timing === 'object') return { timing, problems };
  const field = fieldAtFault(timing, input, dayOf(anchor) === dayAt(now));
  return { timing: null, problems: { [field]: timing } };
}

interface ReadInput {
  wording: Pick<Reminder, 'title' | 'notes'> | null;
  /** Given even while the title is missing, for the form's preview. */
  timing: Timing | null;
  problems: ReminderProblems;
}

export function readReminderInput(input: ReminderInput, scope: InputScope): ReadInput {
  const title = parseLine(input.title, REMINDER_LIMITS.titleLength);
  const notes = optional(input.notes, (text) => parseText(text, REMINDER_LIMITS.notesLength));
  const { timing, problems } = readTiming(input, scope);
  return {
    wording: title.ok && notes.ok ? { title: title.value, notes: notes.value } : null,
    timing,
    problems: {
      ...(!title.ok && { title: title.problem }),
      ...problems,
      ...(!notes.ok && { notes: notes.problem }),
    },
  };
}
