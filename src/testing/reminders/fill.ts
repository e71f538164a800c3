import type { AppContext } from '@/actions/context';
import { saveReminder } from '@/actions/reminders/editing';
import { addDays, dayAt } from '@/core/days';
import { DEADLINE_FIELDS, DEADLINE_KINDS } from '@/core/model';
import { blankReminderInput, type ReminderInput } from '@/core/reminders/input';

import type { Seed } from '../fill';
import { seededRandom } from '../random';

export function addReminder(context: AppContext, fields: Partial<ReminderInput>): Promise<string> {
  return saveReminder(context, {
    ...blankReminderInput(context.clock.now()),
    title: 'Reminder',
    ...fields,
  });
}

/** Repeats of every kind, begun in the four weeks before today, or `yearsAgo` before that. */
export async function addRepeats(
  context: AppContext,
  count: number,
  seed: number,
  yearsAgo = 0,
): Promise<void> {
  const random = seededRandom(seed);
  const today = dayAt(context.clock.now());
  for (let index = 0; index < count; index += 1) {
    await addReminder(context, {
      title: `Chore ${index + 1}`,
      day: addDays(today, -random.below(28) - Math.round(yearsAgo * 365.25)),
      clock: `${10 + random.below(10)}:${random.pick(['00', '15', '30'])}`,
      repeat: random.pickSkewed(['monthly', 'yearly', 'weekly', 'daily'] as const),
      every: random.pickSkewed(['1', '2', '3', '6']),
    });
  }
}

/** Items with one deadline each, spread over the three years from a day on. */
export function datedSeeds(count: number, seed: number, today: string): Seed[] {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index) => ({
    name: `Thing ${index + 1}`,
    [DEADLINE_FIELDS[random.pick(DEADLINE_KINDS)]]: addDays(today, random.below(1096)),
  }));
}
