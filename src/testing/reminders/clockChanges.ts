import { DAY, HOUR } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import type { Notice } from '@/core/reminders/notice';

export type Slip = 'shiftedByClock' | 'extraByClock';

/** How long after the pass that follows a journey its last effect may still arrive. */
const AFTERMATH = 2 * DAY;

function isAtClockChange(date: Date): boolean {
  const offsetAfter = (span: number): number => new Date(date.getTime() + span).getTimezoneOffset();
  return offsetAfter(-HOUR) !== offsetAfter(HOUR);
}

/** Android works out each time from the one before, so a clock change can shift the next as well. */
function meetsClockChange({ repeats }: Notice, moment: LocalTime): boolean {
  const before = new Date(moment);
  if (repeats === 'daily' || repeats === 'weekly') {
    before.setDate(before.getDate() - (repeats === 'daily' ? 1 : 7));
  } else before.setMonth(before.getMonth() - (repeats === 'monthly' ? 1 : 12));
  return isAtClockChange(new Date(moment)) || isAtClockChange(before);
}

/** Knows when a repeating trigger may slip: once for a journey, or in the hour of a clock change. */
export function createClockChanges() {
  let settledAt = -Infinity;
  /** Since things last settled. */
  let journeys = 0;
  let slipped: string[] = [];
  return {
    journey(now: number): void {
      if (now > settledAt) [journeys, slipped] = [0, []];
      journeys += 1;
      settledAt = Infinity;
    },
    passEnded(now: number): void {
      settledAt = Math.min(settledAt, now + AFTERMATH);
    },
    excuses(slip: Slip, trigger: Notice, moment: LocalTime, at: number): boolean {
      if (meetsClockChange(trigger, moment)) return true;
      const key = `${slip} ${trigger.id}`;
      slipped.push(key);
      return at <= settledAt && slipped.filter((each) => each === key).length <= journeys;
    },
  };
}
