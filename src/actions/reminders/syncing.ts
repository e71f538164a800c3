import type { Database } from '@/db/types';

import type { AppContext } from '../context';
import { catchUpDeadlines } from './deadlines';
import { runPass, type NotificationStatus } from './pass';

const RELEVANT_TABLES = ['reminders', 'settings', 'entitlement'];
const UNKNOWN: NotificationStatus = {
  access: 'unknown',
  lastArmed: null,
  isEndless: false,
  firstUnarmed: null,
  firstUnarmedAgain: null,
  isInDoubt: false,
  failed: true,
};

interface Passes {
  last: Promise<unknown>;
  /** The pass that has yet to begin, which every request until then shares. */
  waiting: Promise<NotificationStatus> | null;
  /** True from launch until a pass has armed everything anew. */
  rearm: boolean;
  status: NotificationStatus | null;
  listeners: Set<() => void>;
}

// The screens and the background task share one database, and so one line of passes.
const passesByDatabase = new WeakMap<Database, Passes>();

function passesOf({ db }: AppContext): Passes {
  const passes = passesByDatabase.get(db) ?? {
    last: Promise.resolve(),
    waiting: null,
    rearm: true,
    status: null,
    listeners: new Set(),
  };
  passesByDatabase.set(db, passes);
  return passes;
}

/** Runs a pass after any that is under way. It never rejects: the status tells of a failure. */
export function syncNotifications(
  context: AppContext,
  { rearm = false } = {},
): Promise<NotificationStatus> {
  const passes = passesOf(context);
  passes.rearm ||= rearm;
  passes.waiting ??= passes.last.then(async () => {
    // A full disk must not keep notifications from being armed.
    await catchUpDeadlines(context).catch(() => undefined);
    const isRearming = passes.rearm;
    passes.waiting = null;
    passes.rearm = false;
    const status = await runPass(context, isRearming).catch(() => UNKNOWN);
    passes.rearm ||= isRearming && (status.failed || status.isInDoubt);
    if (JSON.stringify(status) !== JSON.stringify(passes.status)) {
      passes.status = status;
      passes.listeners.forEach((listener) => listener());
    }
    return status;
  });
  passes.last = passes.waiting;
  return passes.waiting;
}

/** Runs a pass now and after each write that bears on notifications. Returns the way to stop. */
export function keepNotificationsInSync(context: AppContext): () => void {
  void syncNotifications(context);
  return context.db.onChange((tables) => {
    if (RELEVANT_TABLES.some((table) => tables.has(table))) void syncNotifications(context);
  });
}

/** What the latest pass found; null until the first has ended. */
export const notificationStatus = (context: AppContext): NotificationStatus | null =>
  passesOf(context).status;

export function onNotificationStatus(context: AppContext, listener: () => void): () => void {
  const { listeners } = passesOf(context);
  listeners.add(listener);
  return () => listeners.delete(listener);
}
