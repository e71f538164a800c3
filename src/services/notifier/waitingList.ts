import type { Notice } from '@/core/reminders/notice';
import { asDelivered, comingAfter } from '@/core/reminders/repeating';

/** Takes what is due out of a list kept in memory. A repeating notice is given once, and stays. */
export function takeDue(waiting: Map<string, Notice>, now: number): Notice[] {
  const due = [...waiting.values()].filter(({ at }) => at <= now);
  for (const notice of due) {
    const next = comingAfter(notice, now);
    if (next) waiting.set(notice.id, next);
    else waiting.delete(notice.id);
  }
  return due.map((notice) => asDelivered(notice, now));
}
