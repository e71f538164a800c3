import { dayOf, fromWall, LAST_WALL, onDay, shift } from './localTime';
import type { LocalTime } from './model';

export const DUE_GROUPS = ['overdue', 'today', 'week', 'later', 'done'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

/** A group holds the open reminders shown after the first time, up to and at the second. */
export function spanOf(group: Exclude<DueGroup, 'done'>, now: LocalTime): [LocalTime, LocalTime] {
  const tonight = onDay(dayOf(now), '23:59');
  const weekEnd = shift(tonight, 7, 'days');
  switch (group) {
    case 'overdue':
      return ['', now];
    case 'today':
      return [now, tonight];
    case 'week':
      return [tonight, weekEnd];
    case 'later':
      return [weekEnd, fromWall(LAST_WALL)];
  }
}

/** How many rows each group shows at first. Done is folded away. */
export const FIRST_ROWS: Record<DueGroup, number> = {
  overdue: 10,
  today: 20,
  week: 20,
  later: 20,
  done: 0,
};
