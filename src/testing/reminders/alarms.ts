import type * as Expo from 'expo-notifications';

import { MINUTE } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import type { Notice } from '@/core/reminders/notice';
import type { Phone } from '@/services/notifier/phone';

import { NEXT_REPEAT, type RepeatingTrigger } from './systemRepeats';

export type Request = Expo.NotificationRequestInput & { identifier: string };

export interface Alarm {
  request: Request;
  date: number;
  /** What the clock was to show at `date`, in the zone in which the alarm was set. */
  meantFor: LocalTime;
  firesAt: number;
  /** Android's alarm can be gone while the library's own store still lists it. */
  state: 'set' | 'forgotten' | 'missed';
}

export interface Delivery extends Pick<Alarm, 'request' | 'meantFor'> {
  /** As it was armed, also for each delivery of a repeating trigger. */
  notice: Notice;
  at: number;
}

export const deliveryOf = (
  { request, meantFor }: Pick<Alarm, 'request' | 'meantFor'>,
  at: number,
): Delivery => ({
  request,
  meantFor,
  notice: JSON.parse(request.content.data?.notice as string) as Notice,
  at,
});

export function repeatOf({ trigger }: Request): RepeatingTrigger | null {
  return trigger && 'hour' in trigger ? (trigger as RepeatingTrigger) : null;
}

const clockAt = (instant: number): LocalTime =>
  new Date(instant - new Date(instant).getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);

/** A system's alarms by id. `onLost` is told of each time that it passes over. */
export function createAlarms(
  phone: Phone,
  lateness: () => number,
  onLost: (lost: Delivery) => void,
) {
  const byId = new Map<string, Alarm>();

  function set(request: Request, date: number, state: Alarm['state'] = 'set'): void {
    const firesAt = date + (state === 'set' ? lateness() : 0);
    byId.set(request.identifier, { request, date, meantFor: clockAt(date), firesAt, state });
  }

  /** Sets a repeat for its next time after an instant, and removes any other alarm. */
  function moveOn({ request, meantFor, state }: Alarm, now: number, hasFired: boolean): void {
    const trigger = repeatOf(request);
    if (!trigger) return void byId.delete(request.identifier);
    const date = NEXT_REPEAT[phone](trigger, now);
    set(request, date, state);
    const day = meantFor.slice(0, 10);
    let passed = new Date(`${day}T${hasFired ? '24:00' : '00:00'}`).getTime() - 1;
    const nextDay = clockAt(date).slice(0, 10);
    while (clockAt((passed = NEXT_REPEAT.ios(trigger, passed))) < nextDay) {
      onLost(deliveryOf({ request, meantFor: clockAt(passed) }, passed));
    }
  }

  return {
    byId,
    set,
    /** Takes the alarms that go off up to an instant, in order. */
    takeDue(instant: number): Alarm[] {
      const due: Alarm[] = [];
      for (const id of [...byId.keys()]) {
        for (
          let alarm;
          (alarm = byId.get(id)) && alarm.firesAt <= instant && alarm.state !== 'missed';
        ) {
          due.push(alarm);
          if (alarm.state === 'forgotten' && !repeatOf(alarm.request)) {
            byId.set(id, { ...alarm, state: 'missed' });
          } else moveOn(alarm, Math.max(alarm.date, alarm.firesAt), true);
        }
      }
      return due.sort((a, b) => a.firesAt - b.firesAt);
    },
    /** iOS moves its repeats to a new zone at once; Android only as each goes off. */
    followZone(now: number): void {
      if (phone === 'android') return;
      for (const alarm of byId.values()) {
        if (repeatOf(alarm.request) && clockAt(alarm.date) !== alarm.meantFor) {
          moveOn(alarm, now, false);
        }
      }
    },
    /** The phone is off until an instant. Android drops what came due; iOS is taken to as well. */
    restartAt(onAt: number): void {
      for (const alarm of byId.values()) {
        const repeats = repeatOf(alarm.request) !== null;
        if (!repeats && alarm.date > onAt) continue;
        moveOn(alarm, onAt, false);
        if (!repeats && alarm.state !== 'missed') onLost(deliveryOf(alarm, alarm.date));
      }
    },
  };
}
