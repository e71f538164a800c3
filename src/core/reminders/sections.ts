import { dayOf, fromWall, LAST_WALL, onDay, shift } from './localTime';
import type { LocalTime } from './model';

export const SECTIONS = ['overdue', 'today', 'week', 'later', 'done'] as const;
export type Section = (typeof SECTIONS)[number];

/** A section holds the open reminders shown after the first time, up to and at the second. */
export function spanOf(section: Exclude<Section, 'done'>, now: LocalTime): [LocalTime, LocalTime] {
  const tonight = onDay(dayOf(now), '23:59');
  const weekEnd = shift(tonight, 7, 'days');
  switch (section) {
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

/** How many rows each section shows at first. Done is folded away. */
export const FIRST_ROWS: Record<Section, number> = {
  overdue: 10,
  today: 20,
  week: 20,
  later: 20,
  done: 0,
};
