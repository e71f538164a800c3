import { DEADLINE_KINDS, type Day, type DeadlineKind } from '../model';

/** A reading of the phone's clock as `YYYY-MM-DDTHH:mm`, in whatever zone the phone is in. */
export type LocalTime = string;

export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type Repeat = (typeof REPEATS)[number];

export const SOURCES = ['custom', ...DEADLINE_KINDS] as const;
export type Source = (typeof SOURCES)[number];

export const LEAD_UNITS = ['days', 'weeks', 'months'] as const;
export type LeadUnit = (typeof LEAD_UNITS)[number];

/** Weeks run from Monday. */
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Which of a month's Mondays, say; -1 is the last. */
export const NTHS = [1, 2, 3, 4, -1] as const;
export type Nth = (typeof NTHS)[number];

/** A number is a day that the first month lacks, as in a series on the 31st begun in February. */
export type MonthDay = 'last' | { nth: Nth; weekday: Weekday } | number;

export const REMINDER_LIMITS = {
  open: 5000,
  titleLength: 120,
  notesLength: 2000,
  /** The N of "every N months", "N times" and "N days before". */
  amount: 999,
  history: 10,
} as const;

export interface Duration {
  amount: number;
  unit: LeadUnit;
}

/** Ties a reminder to a time before one of its item's deadlines. */
export interface Lead extends Duration {
  kind: DeadlineKind;
}

/** Where a contract that renews stands. */
export interface Term {
  /** The end that its item shows. */
  end: Day;
  /** The latest last day to cancel that the owner has marked as done. */
  doneThrough: LocalTime | null;
}

export interface Series {
  /** The start, from which every occurrence is counted. It is one only if it fits the rule. */
  anchor: LocalTime;
  repeat: Repeat;
  every: number;
  /** For a weekly repeat; null is the start's weekday. */
  weekdays: Weekday[] | null;
  /** For a monthly repeat, and a yearly one in the start's month; null is the start's day. */
  monthDay: MonthDay | null;
  /** The season, as months from 1 to 12; null is all year. */
  months: number[] | null;
  /** It ends after so many occurrences from the start. */
  times: number | null;
  /** The last day on which an occurrence may fall. */
  endsOn: Day | null;
  /** The next occurrence is counted from the day on which this one is done. */
  fromCompletion: boolean;
  /** A contract's rule gives the ends of its terms, and each occurrence is this long before one. */
  noticePeriod: Duration | null;
}

export interface Reminder extends Series {
  id: string;
  itemId: string | null;
  source: Source;
  /** For a deadline, its item's name. */
  title: string;
  notes: string | null;
  /** The open occurrence's notification is repeated until it is done. */
  untilDone: boolean;
  /** The oldest occurrence that is still open; for a deadline, the last minute of its day. */
  dueAt: LocalTime;
  done: boolean;
  /** A deadline that the clock closed and not the owner, so it opens if its day is ahead again. */
  pastWhenEntered: boolean;
  /** Moves the occurrence at `dueAt`. A custom reminder is quiet until then. */
  snoozedUntil: LocalTime | null;
  lead: Lead | null;
  term: Term | null;
  /** When it was done, newest first. */
  history: LocalTime[];
  /** A deadline's latest alert, from when it comes due until the owner is known to have seen it. */
  unseenAlert: LocalTime | null;
  /** The day of its latest automatic alert, which counts once however the clock is moved. */
  alertedOn: Day | null;
}

export interface NamedReminder extends Reminder {
  itemName: string | null;
}

export type Deadline = NamedReminder & { source: DeadlineKind; itemId: string };

export const isDeadline = (reminder: NamedReminder): reminder is Deadline =>
  reminder.source !== 'custom';

export type Rule = Omit<Series, 'anchor'>;

export const ONE_OFF: Rule = {
  repeat: 'none',
  every: 1,
  weekdays: null,
  monthDay: null,
  months: null,
  times: null,
  endsOn: null,
  fromCompletion: false,
  noticePeriod: null,
};

/** An open one-off with nothing added, and to which nothing has happened yet. */
export const PLAIN_REMINDER: Omit<
  Reminder,
  'id' | 'itemId' | 'source' | 'title' | 'anchor' | 'dueAt'
> = {
  ...ONE_OFF,
  notes: null,
  untilDone: false,
  done: false,
  pastWhenEntered: false,
  snoozedUntil: null,
  lead: null,
  term: null,
  history: [],
  unseenAlert: null,
  alertedOn: null,
};
