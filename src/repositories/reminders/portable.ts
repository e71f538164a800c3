import * as z from 'zod/mini';

import { DEADLINE_KINDS } from '@/core/model';
import { deadlineReminder } from '@/core/reminders/deadlines';
import { dayOf, isLocalTime, onDay } from '@/core/reminders/localTime';
import {
  LEAD_UNITS,
  MONTHS,
  NTHS,
  PLAIN_REMINDER,
  REMINDER_LIMITS,
  REPEATS,
  WEEKDAYS,
  type NamedReminder,
  type Reminder,
} from '@/core/reminders/model';
import { withRenewal } from '@/core/reminders/renewal';
import { isOccurrence } from '@/core/reminders/series';
import { parseLine, parseText } from '@/core/text';
import type { Reader, Writer } from '@/db/types';

import { selectReminders, writeReminders } from './rows';

const localTime = z.string().check(z.refine(isLocalTime, 'Expected YYYY-MM-DDTHH:mm'));
const day = z
  .string()
  .check(z.refine((text) => isLocalTime(onDay(text, '00:00')), 'Expected YYYY-MM-DD'));
const amount = (least: number) => z.int().check(z.gte(least), z.lte(REMINDER_LIMITS.amount));
const duration = z.object({ amount: amount(0), unit: z.enum(LEAD_UNITS) });
const someOf = <T extends string | number>(values: readonly T[]) =>
  z.array(z.literal(values)).check(z.minLength(1), z.maxLength(values.length));
// Format 1 has none of the fields that these two describe.
const orNull = <T extends z.ZodMiniType>(schema: T) => z._default(z.nullable(schema), null);
const orFalse = z._default(z.boolean(), false);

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
    weekdays: orNull(someOf(WEEKDAYS)),
    monthDay: orNull(
      z.union([
        z.literal('last'),
        z.object({ nth: z.literal(NTHS), weekday: z.enum(WEEKDAYS) }),
        z.int().check(z.gte(29), z.lte(31)),
      ]),
    ),
    months: orNull(someOf(MONTHS)),
    times: orNull(amount(1)),
    notes: orNull(
      z.string().check(z.refine((text) => parseText(text, REMINDER_LIMITS.notesLength).ok)),
    ),
    untilDone: orFalse,
    lead: z.nullable(z.object({ kind: z.enum(DEADLINE_KINDS), ...duration.shape })),
    history: z.array(localTime).check(z.maxLength(REMINDER_LIMITS.history)),
  })
  .check(
    z.refine(
      (each) => isOccurrence({ ...each, noticePeriod: null }, each.dueAt),
      'dueAt is not in the series',
    ),
  );

const deadlineState = z.object({
  source: z.enum(DEADLINE_KINDS),
  itemId: z.string(),
  /** For a contract that renews, the end from which its terms are counted. */
  day,
  done: z.boolean(),
  pastWhenEntered: orFalse,
  snoozedUntil: z.nullable(localTime),
  noticePeriod: orNull(duration),
  renewal: orNull(z.object({ months: amount(1), end: day, doneThrough: z.nullable(localTime) })),
});

/** A custom reminder, or the state of an item's deadline, as a backup holds it. */
export const portableReminder = z.discriminatedUnion('source', [customReminder, deadlineState]);
export type PortableReminder = z.infer<typeof portableReminder>;

function toPortable({
  itemName: _derived,
  unseenAlert: _thisPhones,
  pastWhenEntered,
  noticePeriod,
  term,
  ...reminder
}: NamedReminder): PortableReminder {
  const { source, itemId, anchor, every, done, snoozedUntil } = reminder;
  if (source === 'custom') return { ...reminder, source };
  return {
    source,
    itemId: itemId ?? '',
    day: dayOf(anchor),
    done: done && !pastWhenEntered,
    pastWhenEntered,
    snoozedUntil,
    noticePeriod,
    renewal: term && { months: every, ...term },
  };
}

function fromPortable(portable: PortableReminder): Reminder {
  if (portable.source === 'custom') return { ...PLAIN_REMINDER, ...portable };
  const { source, itemId, day, done, pastWhenEntered, snoozedUntil, noticePeriod, renewal } =
    portable;
  const deadline = deadlineReminder({ id: itemId, name: '' }, source, day);
  return {
    ...withRenewal(deadline, { months: renewal?.months ?? null, noticePeriod }),
    term: renewal && { end: renewal.end, doneThrough: renewal.doneThrough },
    done: done || pastWhenEntered,
    pastWhenEntered,
    snoozedUntil,
  };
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
