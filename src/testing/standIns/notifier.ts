import type { Notice } from '@/core/reminders/notice';
import type { Notifier } from '@/services/notifier/types';
import { takeDue } from '@/services/notifier/waitingList';

interface NotifierStandIn extends Notifier {
  /** Every `schedule` and `cancel` so far, as "schedule ID" and "cancel ID". */
  calls: string[];
  /** Takes out and gives what is due by an instant. */
  deliverUntil: (instant: number) => Notice[];
}

/** Keeps notifications in memory. For permissions and answers, see `createTestPhone`. */
export function createNotifierStandIn(capacity = 64): NotifierStandIn {
  const waiting = new Map<string, Notice>();
  const calls: string[] = [];
  const inOrder = (): Notice[] => [...waiting.values()].sort((a, b) => a.at - b.at);

  return {
    capacity,
    lateness: 0,
    onlyWhileOpen: false,
    systemPages: {},
    calls,
    permission: async () => 'granted',
    askPermission: async () => 'granted',
    async schedule(notice) {
      calls.push(`schedule ${notice.id}`);
      waiting.set(notice.id, notice);
    },
    async cancel(id) {
      calls.push(`cancel ${id}`);
      waiting.delete(id);
    },
    pending: async () => inOrder(),
    shown: async () => [],
    listen: () => () => undefined,
    deliverUntil(instant) {
      const due: Notice[] = [];
      for (let first; (first = inOrder()[0]) && first.at <= instant;) {
        due.push(...takeDue(waiting, first.at));
      }
      return due;
    },
  };
}
