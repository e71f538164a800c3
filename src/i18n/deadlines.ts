import type { DeadlineKind } from '@/core/model';
import type { Duration, Reminder } from '@/core/reminders/model';
import { isCancellable } from '@/core/reminders/renewal';

import { counted } from './common';

interface KindCopy {
  /** On chips. */
  name: string;
  /** Of the item's date. */
  field: string;
  /** These two are followed by a day. */
  ends: string;
  ended: string;
  /** Follows "before". */
  event: string;
}

export const DEADLINE_COPY: Record<DeadlineKind, KindCopy> = {
  warranty: {
    name: 'Warranty',
    field: 'Warranty end',
    ends: 'Warranty ends',
    ended: 'Warranty ended',
    event: 'the warranty ends',
  },
  expiry: {
    name: 'Expiry',
    field: 'Expiry date',
    ends: 'Expires',
    ended: 'Expired',
    event: 'it expires',
  },
  contract: {
    name: 'Contract',
    field: 'Contract end',
    ends: 'Contract ends',
    ended: 'Contract ended',
    event: 'the contract ends',
  },
  return: {
    name: 'Return',
    field: 'Return by',
    ends: 'Return by',
    ended: 'Return period ended',
    event: 'the return period ends',
  },
  loan: {
    name: 'Loan',
    field: 'Due back',
    ends: 'Due back',
    ended: 'Was due back',
    event: 'it is due back',
  },
};

export const CANCEL_COPY = { ends: 'Last day to cancel', ended: 'Last day to cancel was' };

type Described = { source: DeadlineKind } & Partial<Pick<Reminder, 'term' | 'noticePeriod'>>;

/** As in "Warranty ends 30 June". */
export function describeDeadline(deadline: Described, day: string, isPast = false): string {
  const { ends, ended } = isCancellable(deadline) ? CANCEL_COPY : DEADLINE_COPY[deadline.source];
  return `${isPast ? ended : ends} ${day}`;
}

export const UNIT_NAMES = { days: 'day', weeks: 'week', months: 'month', years: 'year' };

export const deadlineCopy = {
  duration: ({ amount, unit }: Duration): string => counted(amount, UNIT_NAMES[unit]),
  units: { days: 'Days', weeks: 'Weeks', months: 'Months' },
  renewalHint: 'Leave this empty if the contract simply ends.',
  noticeHint: 'How long before its end you must cancel.',
  renews: 'Renews',
  renewal: (months: number): string =>
    months === 1 ? 'Every month' : `Every ${counted(months, 'month')}`,
  returnIn: (days: number, hasPurchaseDate: boolean): string =>
    `${counted(days, 'day')} from ${hasPurchaseDate ? 'purchase' : 'today'}`,
};
