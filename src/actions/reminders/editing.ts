import { PremiumNeeded, Refusal } from '@/core/refusal';
import { readReminderInput, type ReminderInput } from '@/core/reminders/input';
import { PLAIN_REMINDER, REMINDER_LIMITS, type NamedReminder } from '@/core/reminders/model';
import type { Reader } from '@/db/types';
import { describeReminderProblem } from '@/i18n/reminderForm';
import { reminderCopy } from '@/i18n/reminders';
import { hasPremium } from '@/repositories/entitlement';
import { readDatedItem } from '@/repositories/reminders/datedItems';
import { portableReminder } from '@/repositories/reminders/portable';
import {
  countOpenCustom,
  deleteReminderRows,
  readReminder,
  writeReminders,
} from '@/repositories/reminders/rows';

import type { AppContext } from '../context';
import { requireStorable } from '../validation';

export async function requireReminder(sql: Reader, id: string): Promise<NamedReminder> {
  const reminder = await readReminder(sql, id);
  if (!reminder) throw new Refusal(reminderCopy.gone);
  return reminder;
}

async function requireCustom(sql: Reader, id: string): Promise<NamedReminder> {
  const reminder = await requireReminder(sql, id);
  if (reminder.source !== 'custom') throw new Refusal(reminderCopy.followsItem);
  return reminder;
}

/** Adds a custom reminder, or changes the one with this id. Gives its id. */
export function saveReminder(
  context: AppContext,
  input: ReminderInput,
  id?: string,
): Promise<string> {
  return context.db.write(async (sql) => {
    const now = context.clock.now();
    if (!(await hasPremium(sql, now))) throw new PremiumNeeded(reminderCopy.needsPremium);
    const before = id === undefined ? null : await requireCustom(sql, id);
    if (!before && (await countOpenCustom(sql)) >= REMINDER_LIMITS.open) {
      throw new Refusal(reminderCopy.tooMany(REMINDER_LIMITS.open));
    }
    const item = input.itemId === null ? null : await readDatedItem(sql, input.itemId);
    if (input.itemId !== null && !item) throw new Refusal(reminderCopy.itemGone, 'itemId');

    const scope = { now, marks: context.locale, item, before };
    const { wording, timing, problems } = readReminderInput(input, scope);
    if (!wording || !timing) {
      const [[field, problem] = []] = Object.entries(problems);
      throw new Refusal(describeReminderProblem(problem) ?? '', field);
    }
    const reminder: NamedReminder = {
      ...PLAIN_REMINDER,
      ...timing,
      ...wording,
      untilDone: input.untilDone,
      id: id ?? context.newId(),
      source: 'custom',
      itemId: input.itemId,
      itemName: item?.name ?? null,
      history: before?.history ?? [],
    };
    requireStorable(portableReminder, { ...reminder, source: 'custom' });
    await writeReminders(sql, [reminder]);
    return reminder.id;
  });
}

export function deleteReminder({ db }: AppContext, id: string): Promise<void> {
  return db.write(async (sql) => {
    await requireCustom(sql, id);
    await deleteReminderRows(sql, [id]);
  });
}
