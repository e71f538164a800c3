import * as z from 'zod/mini';

import { DEADLINE_KINDS } from '@/core/model';
import { deadlineReminder } from '@/core/reminders/deadlines';
import { dayOf, isLocalTime, onDay } from '@/core/reminders/localTime';
import {
  LEAD_UNITS,
  REMINDER_LIMITS,
  REPEATS,
  type NamedReminder,
  type Reminder,
} from '@/core/reminders/model';
import { isOccurrence } from '@/core/reminders/series';
import { parseLine } from '@/core/text';
import type { Reader, Writer } from '@/db/types';

import { selectReminders, writeReminders } from './rows';

const localTime = z.string().check(z.refine(isLocalTime, 'Expected YYYY-MM-DDTHH:mm'));
const day = z
  .string()
  .check(z.refine((text) => isLocalTime(onDay(text, '00:00')), 'Expected YYYY-MM-DD'));
const amount = (least: number) => z.int().check(z.gte(least), z.lte(REMINDER_LIMITS.amount));

const customReminder = z
  .object({
    source: z.literal('custom'),
    id: z.string().check(z.regex(/^[\w-]{1,64}$/)),
    itemId: z.nullable(z.string()),
    title: z.string().check(z.refine((text) => parseLine(text, REMINDER_LIMITS.titleLength).ok)),
    dueAt: localTime,
    done: z.boolean(),
    snoozedUntil: z.nullable(localTime),
    anchor: localTime,
    repeat: z.enum(REPEATS),
    every: amount(1),
    endsOn: z.nullable(day),
    fromCompletion: z.boolean(),
    lead: z.nullable(
      z.object({ kind: z.enum(DEADLINE_KINDS), amount: amount(0), unit: z.enum(LEAD_UNITS) }),
    ),
    history: z.array(localTime).check(z.maxLength(REMINDER_LIMITS.history)),
  })
  .check(z.refine((each) => isOccurrence(each, each.dueAt), 'dueAt is not in the series'));

const deadlineState = z.object({
  source: z.enum(DEADLINE_KINDS),
  itemId: z.string(),
  day,
  done: z.boolean(),
  snoozedUntil: z.nullable(localTime),
});

/** A custom reminder, or the state of an item's deadline, as a backup holds it. */
export const portableReminder = z.discriminatedUnion('source', [customReminder, deadlineState]);
export type PortableReminder = z.infer<typeof portableReminder>;

function toPortable({
  itemName: _derived,
  unseenAlert: _thisPhones,
  ...reminder
}: NamedReminder): PortableReminder {
  const { source, itemId, dueAt, done, snoozedUntil } = reminder;
  if (source === 'custom') return { ...reminder, source };
  return { source, itemId: itemId ?? '', day: dayOf(dueAt), done, snoozedUntil };
}

function fromPortable(portable: PortableReminder): Reminder {
  if (portable.source === 'custom') return { ...portable, unseenAlert: null };
  const { source, itemId, day, done, snoozedUntil } = portable;
  return { ...deadlineReminder({ id: itemId, name: '' }, source, day, done), snoozedUntil };
}

/** One page. Begin with `after` null, and go on with `next` until that is null. */
export async function readPortableReminders(
  sql: Reader,
  after: string | null,
  limit: number,
): Promise<{ reminders: PortableReminder[]; next: string | null }> {
  const page = await selectReminders(sql, 'WHERE r.id > ? ORDER BY r.id LIMIT ?', [
    after ?? '',
    limit,
  ]);
  return { reminders: page.map(toPortable), next: page[limit - 1]?.id ?? null };
}

export async function deleteAllReminders(sql: Writer): Promise<void> {
  await sql.run('DELETE FROM reminders');
}

/** Their items must be written first, and `followItemChanges` called afterwards for the names. */
export function writePortableReminders(
  sql: Writer,
  reminders: readonly PortableReminder[],
): Promise<void> {
  return writeReminders(
    sql,
    reminders.map((portable) => ({ ...fromPortable(portable), itemName: null })),
  );
}
