import type { AppContext } from '@/actions/context';
import { undoChange, type Change } from '@/actions/reminders/progress';
import { timeFormats } from '@/core/reminders/formats';
import { dayOf, localTimeAt } from '@/core/reminders/localTime';
import type { NamedReminder } from '@/core/reminders/model';
import { reminderCopy as copy } from '@/i18n/reminders';
import { listItemReminders } from '@/repositories/reminders/listing';
import { showError, showToast } from '@/ui/toast';

import { openReminder } from './links';

export type Step = keyof typeof copy.outcomes | 'snoozed';

/** Says what a step did, and offers to take it back. */
export function announceChange(app: AppContext, step: Step, change: Change): void {
  const { after } = change;
  const now = localTimeAt(app.clock.now());
  const formats = timeFormats(app.locale);
  const when = (after.source === 'custom' ? copy.time : copy.deadlineDay)(
    after.dueAt,
    now,
    formats,
  );
  const next = !after.done && (step === 'done' || step === 'skipped') ? ` ${copy.next(when)}` : '';
  showToast(step === 'snoozed' ? copy.snoozed(after, now, formats) : copy.outcomes[step] + next, {
    label: copy.undo,
    onPress: () => void undoChange(app, change).catch(showError),
  });
}

/** Changes an item's dates, and tells of reminders that thereby become overdue or open again. */
export async function notingMovedReminders<T>(
  app: AppContext,
  itemId: string,
  change: () => Promise<T>,
): Promise<{ result: T; moved?: { firstId: string; message: string } }> {
  const read = (): Promise<NamedReminder[]> => app.db.read((sql) => listItemReminders(sql, itemId));
  const before = new Map((await read()).map((reminder) => [reminder.id, reminder]));
  const result = await change();
  const now = localTimeAt(app.clock.now());
  const [first, ...others] = (await read()).filter(({ id, lead, dueAt }) => {
    const was = before.get(id);
    return lead && was && was.dueAt !== dueAt && (was.done || dueAt <= now);
  });
  if (!first) return { result };
  const sentence = copy.moved[first.dueAt <= now ? 'overdue' : 'reopened'](
    first.title,
    timeFormats(app.locale).day(dayOf(first.dueAt)),
  );
  const message = others.length > 0 ? `${sentence} ${copy.moved.more(others.length)}` : sentence;
  return { result, moved: { firstId: first.id, message } };
}

export async function announcingMovedReminders(
  app: AppContext,
  itemId: string,
  save: () => Promise<unknown>,
): Promise<void> {
  const { moved } = await notingMovedReminders(app, itemId, save);
  if (!moved) return;
  showToast(moved.message, { label: copy.moved.show, onPress: () => openReminder(moved.firstId) });
}
