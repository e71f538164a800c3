import {
  DEADLINE_FIELDS,
  type Day,
  type DeadlineField,
  type DeadlineKind,
  type Item,
} from '../model';
import { deadlineDueAt, deadlineReminder } from './deadlines';
import { dayOf, onDay, shift } from './localTime';
import type { Duration, Reminder } from './model';
import { occurrenceAfter, occurrenceAtOrAfter, passedSince } from './series';

/** What a contract says about its end. Either may be set without the other. */
interface Renewal {
  months: number | null;
  noticePeriod: Duration | null;
}

export const RENEWAL_FIELDS = ['renewalMonths', 'noticeAmount', 'noticeUnit'] as const;
export type DatedItem = Pick<Item, 'id' | 'name' | DeadlineField | (typeof RENEWAL_FIELDS)[number]>;

const renewalOf = ({ renewalMonths, noticeAmount, noticeUnit }: DatedItem): Renewal => ({
  months: renewalMonths,
  noticePeriod: noticeAmount ? { amount: noticeAmount, unit: noticeUnit } : null,
});

/** Turns the deadline of a contract's end into that of its last day to cancel. */
export function withRenewal(deadline: Reminder, { months, noticePeriod }: Renewal): Reminder {
  const { anchor } = deadline;
  const dueAt = noticePeriod ? shift(anchor, -noticePeriod.amount, noticePeriod.unit) : anchor;
  if (months === null) return { ...deadline, dueAt, noticePeriod };
  const term = { end: dayOf(anchor), doneThrough: null };
  return { ...deadline, dueAt, noticePeriod, repeat: 'monthly', every: months, term };
}

/** Whether a deadline is a last day to cancel, rather than an end. */
export const isCancellable = (deadline: Partial<Reminder>): boolean =>
  Boolean(deadline.term ?? deadline.noticePeriod);

function termEndFrom(deadline: Reminder, day: Day): Day {
  const ends = { ...deadline, noticePeriod: null };
  return dayOf(occurrenceAtOrAfter(ends, deadlineDueAt(day)) ?? deadline.anchor);
}

/** When a contract ends if it is cancelled on a day. */
export function endIfCancelledOn(deadline: Reminder, day: Day): Day {
  const { amount = 0, unit = 'days' } = deadline.noticePeriod ?? {};
  const lastDay = occurrenceAtOrAfter(deadline, deadlineDueAt(day)) ?? deadline.dueAt;
  return termEndFrom(deadline, dayOf(shift(lastDay, amount, unit)));
}

/** Of a contract that renews: the latest last day to cancel that has passed, if one has. */
export function lastDayGone(deadline: Reminder, today: Day): Day | null {
  if (!deadline.term) return null;
  const { amount = 0, unit = 'days' } = deadline.noticePeriod ?? {};
  const first = shift(deadline.anchor, -amount, unit);
  const { count, latest } = passedSince(deadline, first, onDay(today, '00:00'));
  return count > 0 ? dayOf(latest) : null;
}

/**
 * A deadline as it stands on a day; the same object if it stands so already. What the calendar
 * decides is worked out afresh, so that it comes right again after a clock has been wrong.
 */
export function asOf(deadline: Reminder, today: Day): Reminder {
  const tonight = deadlineDueAt(today);
  const { term, pastWhenEntered } = deadline;
  if (!term) {
    const isAheadAgain = pastWhenEntered && deadline.dueAt >= tonight;
    return isAheadAgain ? { ...deadline, done: false, pastWhenEntered: false } : deadline;
  }
  const dueAt =
    term.doneThrough !== null && term.doneThrough >= tonight
      ? occurrenceAfter(deadline, term.doneThrough)
      : occurrenceAtOrAfter(deadline, tonight);
  const end = termEndFrom(deadline, today);
  if (dueAt === null || (dueAt === deadline.dueAt && end === term.end)) return deadline;
  return { ...deadline, dueAt, term: { ...term, end } };
}

/** The date that a deadline's item shows. */
export const endOf = ({ term, anchor }: Pick<Reminder, 'term' | 'anchor'>): Day =>
  term?.end ?? dayOf(anchor);

/** The same for two deadlines that were made from the same entries on an item. */
const originOf = ({ repeat, every, noticePeriod, ...deadline }: Reminder): string =>
  [endOf(deadline), repeat, every, noticePeriod?.amount, noticePeriod?.unit].join();

/** The deadline that an item's date calls for. It keeps its state while that date stays. */
export function followItemDate(
  before: Reminder | undefined,
  item: DatedItem,
  kind: DeadlineKind,
  today: Day,
): Reminder | null {
  const day = item[DEADLINE_FIELDS[kind]];
  if (day === null) return null;
  const end = deadlineReminder(item, kind, day);
  const entered = kind === 'contract' ? withRenewal(end, renewalOf(item)) : end;
  // Too late to cancel a contract that does not renew: its end is what is left to know.
  const fresh = !entered.term && dayOf(entered.dueAt) < today ? end : entered;
  if (before && [entered, fresh].map(originOf).includes(originOf(before))) {
    return asOf(before, today);
  }
  // A date that is past when it is entered is a record, not something to do. A loan is overdue.
  const isPast = !fresh.term && day < today && kind !== 'loan';
  return asOf({ ...fresh, done: isPast, pastWhenEntered: isPast }, today);
}
