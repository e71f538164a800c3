import type { GoneReason } from '@/core/ownership';

import { count } from './common';

export const ownershipCopy = {
  title: 'No longer mine',
  owned: 'Still mine',
  reasons: {
    sold: 'Sold',
    givenAway: 'Given away',
    lost: 'Lost or stolen',
    thrownOut: 'Thrown out',
  } satisfies Record<GoneReason, string>,
  reason: 'What happened',
  day: 'Date',
  future: 'This date is still to come.',
  effect: 'It keeps its photos and invoices, and leaves the list, the totals and the reminders.',
  marked: (reason: string, day: string | null): string =>
    `${reason}${day ? ` on ${day}` : ''}. It is left out of the list, the totals and the reminders.`,
  matches: (n: number): string =>
    n === 1 ? '1 match is no longer yours' : `${count(n)} matches are no longer yours`,
  items: (n: number): string =>
    n === 1 ? '1 item is no longer yours' : `${count(n)} items are no longer yours`,
  show: 'Show what is no longer yours',
};
