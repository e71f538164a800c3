import { instantAt } from '@/core/days';
import type { Day } from '@/core/model';
import { Refusal } from '@/core/refusal';
import type { NamedReminder } from '@/core/reminders/model';
import { endIfCancelledOn, isCancellable } from '@/core/reminders/renewal';
import { reminderCopy } from '@/i18n/reminders';
import { readItem, seqsOf, writeItems } from '@/repositories/items';
import { listItemReminders } from '@/repositories/reminders/listing';
import { writeReminders } from '@/repositories/reminders/rows';

import type { AppContext } from '../context';
import { followDeadlines } from './deadlines';
import { requireReminder } from './editing';

interface Cancellation {
  /** The day on which the contract now ends for good. */
  end: Day;
  undo: () => Promise<void>;
}

const goesByContract = ({ source, lead }: NamedReminder): boolean =>
  source === 'contract' || lead?.kind === 'contract';

/** The owner gave notice on a day, so the contract ends with the first term that allows it. */
export function cancelContract(
  context: AppContext,
  deadlineId: string,
  noticeDay: Day,
): Promise<Cancellation> {
  const { db, clock, newId } = context;
  return db.write(async (sql) => {
    const deadline = await requireReminder(sql, deadlineId);
    const item = await readItem(sql, deadline.itemId ?? '');
    if (!item || !isCancellable(deadline)) throw new Refusal(reminderCopy.changed);
    const reminders = (await listItemReminders(sql, item.id)).filter(goesByContract);
    const end = endIfCancelledOn(deadline, noticeDay);
    const updatedAt = instantAt(clock.now());
    const cancelled = { contractEnd: end, renewalMonths: null, noticeAmount: null, updatedAt };
    await followDeadlines(context, sql, await writeItems(sql, [{ ...item, ...cancelled }], newId));

    const undo = (): Promise<void> =>
      db.write(async (sql) => {
        const current = await readItem(sql, item.id);
        if (current?.updatedAt !== updatedAt) throw new Refusal(reminderCopy.changed);
        const { contractEnd, renewalMonths, noticeAmount } = item;
        await writeItems(sql, [{ ...current, contractEnd, renewalMonths, noticeAmount }], newId);
        await writeReminders(sql, reminders);
        await followDeadlines(context, sql, await seqsOf(sql, [item.id]));
      });
    return { end, undo };
  });
}
