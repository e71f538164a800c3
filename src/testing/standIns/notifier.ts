import type { Answer, Notice } from '@/core/reminders/notice';
import type { Notifier, NotifierListener, Permission } from '@/services/notifier/types';

export interface NotifierStandIn extends Notifier {
  /** Every `schedule` and `cancel` so far, as "schedule ID" and "cancel ID". */
  calls: string[];
  setPermission: (permission: Permission) => void;
  /** Takes out and gives what is due by an instant. */
  deliverUntil: (instant: number) => Notice[];
  answer: (answer: Answer) => void;
}

/** Keeps notifications in memory. Permission starts out granted. */
export function createNotifierStandIn(capacity = 64): NotifierStandIn {
  const waiting = new Map<string, Notice>();
  const listeners = new Set<NotifierListener>();
  const calls: string[] = [];
  const inOrder = (): Notice[] => [...waiting.values()].sort((a, b) => a.at - b.at);
  let permission: Permission = 'granted';

  return {
    capacity,
    onlyWhileOpen: false,
    systemPages: {},
    calls,
    permission: async () => permission,
    askPermission: async () => (permission = permission === 'askable' ? 'granted' : permission),
    async schedule(notice) {
      calls.push(`schedule ${notice.id}`);
      waiting.set(notice.id, notice);
    },
    async cancel(id) {
      calls.push(`cancel ${id}`);
      waiting.delete(id);
    },
    pending: async () => inOrder(),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPermission: (next) => void (permission = next),
    deliverUntil(instant) {
      const due = inOrder().filter(({ at }) => at <= instant);
      due.forEach(({ id }) => waiting.delete(id));
      return due;
    },
    answer: (answer) => listeners.forEach(({ onAnswer }) => onAnswer(answer)),
  };
}
