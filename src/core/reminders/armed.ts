import { occurrenceId } from './alerts';
import { DAY, fromWall, HOUR, instantOf, instantOfWall, toWall, type Wall } from './localTime';
import type { LocalTime } from './model';
import type { ArmedRecord, Notice } from './notice';
import { lastDue } from './repeating';

/** Longer than any change of zone can put the clock back. */
export const RECORDS_KEPT = 3 * DAY;

/** After a journey this far east, yesterday's notification reads as today's. */
const ACROSS_THE_DATE_LINE = 22 * HOUR;

/** What the system holds now, and what it was given before. */
export interface Armed {
  now: number;
  held: ReadonlyMap<string, Notice>;
  records: ReadonlyMap<string, ArmedRecord>;
}

export function wasDelivered({ now, held, records }: Armed, id: string): boolean {
  return !held.has(id) && (records.get(id)?.armedFor ?? Infinity) <= now;
}

/** The latest instant for which a trigger's alarm may be set: it may still go by its old zone. */
function latestAlarm({ at, moment }: Notice, wall: Wall): number {
  const here = instantOfWall(wall);
  if (instantOf(moment) === at) return here;
  const sinceArmed = wall - toWall(moment);
  // The old zone's clocks may have gone back since.
  return Math.max(here, at + sinceArmed + (sinceArmed > 0 ? HOUR : 0));
}

/**
 * A repeating trigger stays listed as it was armed, whatever it has delivered since. This enters its
 * latest occurrence as a one-off would stand: held if it may yet come, and else recorded as come.
 */
export function withLatestOccurrences(
  listed: Armed,
  shown: readonly Notice[],
  lateness: number,
): { armed: Armed; delivered: ArmedRecord[] } {
  const { now } = listed;
  const [held, records] = [new Map(listed.held), new Map(listed.records)];
  const armed = { now, held, records };
  const delivered: ArmedRecord[] = [];

  function record(reminderId: string, moment: LocalTime, armedFor: number): void {
    const notificationId = occurrenceId(reminderId, moment);
    if (armedFor < now - RECORDS_KEPT || wasDelivered(armed, notificationId)) return;
    const entry = { notificationId, reminderId, moment, armedFor };
    records.set(notificationId, entry);
    delivered.push(entry);
  }

  for (const { id, repeats, subject, moment, at } of shown) {
    const trigger = held.get(id);
    const isUnsure = trigger?.moment === moment && trigger.at - at >= ACROSS_THE_DATE_LINE;
    if (repeats && subject && !isUnsure) record(subject.reminderId, moment, Math.min(at, now));
  }
  for (const trigger of listed.held.values()) {
    const { repeats, subject } = trigger;
    if (!repeats || !subject) continue;
    if (trigger.at > now + 2 * DAY) continue;
    const wall = lastDue(trigger.moment, repeats, now);
    if (wall < toWall(trigger.moment)) continue;
    const [moment, at] = [fromWall(wall), latestAlarm(trigger, wall)];
    const id = occurrenceId(subject.reminderId, moment);
    if (held.has(id) || wasDelivered(armed, id)) continue;
    // A journey east jumps over it for as long as it may be late, so that the trigger is set anew.
    const awaitedAt = at > instantOfWall(wall) ? at + lateness : at;
    if (at + lateness > now) held.set(id, { ...trigger, at: awaitedAt, moment });
    else record(subject.reminderId, moment, at);
  }
  return { armed, delivered };
}
