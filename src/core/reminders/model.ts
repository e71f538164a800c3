import { DEADLINE_KINDS, type Day, type DeadlineKind } from '../model';

/** A reading of the phone's clock as `YYYY-MM-DDTHH:mm`, in whatever zone the phone is in. */
export type LocalTime = string;

export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type Repeat = (typeof REPEATS)[number];

export const SOURCES = ['custom', ...DEADLINE_KINDS] as const;
export type Source = (typeof SOURCES)[number];

export const LEAD_UNITS = ['days', 'weeks', 'months'] as const;
export type LeadUnit = (typeof LEAD_UNITS)[number];

export const REMINDER_LIMITS = {
  open: 5000,
  titleLength: 120,
  /** The N of "every N months" and of "N days before". */
  amount: 999,
  history: 10,
} as const;

/** Ties a reminder to a time before one of its item's deadlines. */
export interface Lead {
  kind: DeadlineKind;
  amount: number;
  unit: LeadUnit;
}

export interface Series {
  /** Occurrence 0, from which every other is counted. */
  anchor: LocalTime;
  repeat: Repeat;
  every: number;
  /** The last day on which an occurrence may fall. */
  endsOn: Day | null;
  /** The next occurrence is counted from the day on which this one is done. */
  fromCompletion: boolean;
}

export interface Reminder extends Series {
  id: string;
  itemId: string | null;
  source: Source;
  /** For a deadline, its item's name. */
  title: string;
  /** The oldest occurrence that is still open; for a deadline, the last minute of its day. */
  dueAt: LocalTime;
  done: boolean;
  /** Moves the occurrence at `dueAt`, and no other. */
  snoozedUntil: LocalTime | null;
  lead: Lead | null;
  /** When it was done, newest first. */
  history: LocalTime[];
  /** A deadline's latest alert, from when it comes due until the owner is known to have seen it. */
  unseenAlert: LocalTime | null;
}

export interface NamedReminder extends Reminder {
  itemName: string | null;
}

export const ONE_OFF: Omit<Series, 'anchor'> = {
  repeat: 'none',
  every: 1,
  endsOn: null,
  fromCompletion: false,
};
