import { DAY } from '@/core/reminders/localTime';
import type { Notice } from '@/core/reminders/notice';

import type { Notifier, NotifierListener, Permission } from './types';
import { takeDue } from './waitingList';

/** Timers stand still while a computer sleeps, so none is trusted for longer than this. */
const LONGEST_WAIT = 30_000;

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
};

// Chrome on Android has the API, but shows notifications only through a service worker.
const isSupported = (): boolean => 'Notification' in window && !/Android/.test(navigator.userAgent);

/** A page cannot leave alarms behind, so these last only while it is open. */
export function createNotifier(): Notifier {
  const waiting = new Map<string, Notice>();
  const delivered = new Map<string, Notice>();
  const listeners = new Set<NotifierListener>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const tellOfChange = (): void => listeners.forEach(({ onChange }) => onChange());

  function show(notice: Notice): void {
    delivered.set(notice.id, notice);
    const shown = new Notification(notice.title, { body: notice.body });
    shown.onclick = () => {
      window.focus();
      shown.close();
      listeners.forEach(({ onResponse }) => onResponse({ action: 'open', notice }));
    };
    if (!document.hidden) listeners.forEach(({ onSeen }) => onSeen(notice));
    tellOfChange();
  }

  function waitForNext(): void {
    clearTimeout(timer);
    if (waiting.size === 0) return;
    const soonest = Math.min(...[...waiting.values()].map(({ at }) => at));
    timer = setTimeout(showDue, Math.min(soonest - Date.now(), LONGEST_WAIT));
  }

  function showDue(): void {
    const due = takeDue(waiting, Date.now());
    waitForNext();
    due.forEach(show);
  }

  if (isSupported()) {
    void navigator.permissions.query({ name: 'notifications' }).then((status) => {
      status.addEventListener('change', tellOfChange);
    });
  }

  return {
    capacity: 250,
    lateness: DAY,
    onlyWhileOpen: true,
    systemPages: {},
    permission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),
    askPermission: async () =>
      isSupported() ? PERMISSIONS[await Notification.requestPermission()] : 'unsupported',
    async schedule(notice) {
      waiting.set(notice.id, notice);
      waitForNext();
    },
    cancel: async (id) => void waiting.delete(id),
    pending: async () => [...waiting.values()],
    shown: async () => [...delivered.values()],
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
