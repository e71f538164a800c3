import type { LocalTime } from '@/core/reminders/model';

import type { OwedAlert } from './owed';
import { currentZone, inZone } from './zone';

/** What is sent "at once" takes this long at most. */
const AT_ONCE = 5000;

/** Knows when each alert may come, by the engine's own reading of a local time. */
export function createTimekeeper(lateness: number) {
  let expected = new Map<string, { moment: LocalTime; instants: number[] }>();
  /** Until when an alarm may still stand that was set in a zone. */
  const zones = new Map<string | undefined, number>();

  const isAt = (instant: number, at: number): boolean =>
    at >= instant && at <= instant + lateness + AT_ONCE;

  return {
    expect(alerts: readonly OwedAlert[], now: number): void {
      zones.set(currentZone(), Infinity);
      const before = expected;
      expected = new Map();
      for (const { ids, moment } of alerts) {
        const [id = ''] = ids;
        const comeDue = before.get(id)?.instants.filter((instant) => instant <= now) ?? [];
        const instant = Math.max(new Date(moment).getTime(), now);
        expected.set(id, { moment, instants: [instant, ...comeDue] });
      }
    },
    /** A pass has ended well, so every alarm that is still ahead goes by the present zone. */
    passEnded(now: number): void {
      zones.forEach((until, zone) => zones.set(zone, Math.min(until, now)));
    },
    isOnTheClock: (moment: LocalTime, at: number): boolean => isAt(new Date(moment).getTime(), at),
    /** A one-off may also come at once, or by the zone that it was armed in. */
    isOnTime(id: string, at: number): boolean {
      const { moment = '', instants = [] } = expected.get(id) ?? {};
      if (instants.some((instant) => isAt(instant, at))) return true;
      return [...zones].some(([zone, until]) => {
        const instant = inZone(zone, () => new Date(moment).getTime());
        return instant <= until && isAt(instant, at);
      });
    },
  };
}
