import type { LocalTime, Repeat } from './model';

/** How often a repeating trigger of the system goes off. */
export type Cycle = Exclude<Repeat, 'none'>;

/** The occurrence that a notification was sent for. */
export interface NoticeOccurrence {
  reminderId: string;
  occurrence: LocalTime;
  /** A deadline's snooze when this was armed, since its alerts still come during one. */
  snoozedUntil?: LocalTime | null;
}

/** A notification. Scheduling an id again replaces the one that is waiting. */
export interface Notice {
  id: string;
  /** The instant at which it is to be delivered. */
  at: number;
  /** The clock time that it stands for; for the refill notice, the first that is not armed. */
  moment: LocalTime;
  /** It comes again in each cycle at that clock time, until it is cancelled. */
  repeats?: Cycle;
  title: string;
  body: string;
  /** With a subject it offers Done and Snooze; without one it opens the tab. */
  subject: NoticeOccurrence | null;
}

export interface NoticeResponse {
  action: 'open' | 'done' | 'snooze';
  notice: Notice;
}

/** Two places are kept free of alerts: one to ask the owner to open the app, one for a test. */
export const REFILL_ID = 'refill';
export const TEST_ID = 'test';
export const roomIn = (capacity: number): number => capacity - 2;

/** What was handed to the system, kept so that it is known to have been delivered. */
export interface ArmedRecord {
  notificationId: string;
  reminderId: string | null;
  moment: LocalTime;
  armedFor: number;
}
