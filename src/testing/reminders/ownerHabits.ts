import { deleteItems } from '@/actions/deleting/deleteItems';
import { addItems, duplicateItem, editItem } from '@/actions/items';
import { buyPremium, checkEntitlement } from '@/actions/premium';
import { cancelContract } from '@/actions/reminders/cancelling';
import { deleteReminder, saveReminder } from '@/actions/reminders/editing';
import {
  completeReminder,
  dismissAlert,
  skipOccurrence,
  snoozeReminder,
  undoChange,
} from '@/actions/reminders/progress';
import { changeSettings } from '@/actions/settings';
import { addDays, dayAt } from '@/core/days';
import { BLANK_ITEM } from '@/core/item';
import { DEADLINE_FIELDS, DEADLINE_KINDS, type ItemInput } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { blankReminderInput, inputOf, type ReminderInput } from '@/core/reminders/input';
import { REPEATS, type Reminder } from '@/core/reminders/model';
import { snoozeChoices } from '@/core/reminders/progress';

import type { Random } from '../random';
import { furtherItemRules, furtherReminderRules, someAlertDays } from './furtherRules';
import type { TestPhone } from './testPhone';

/** Among them the ends of the day, and times that daylight saving skips or doubles. */
const CLOCKS = ['09:00', '09:00', '07:30', '18:00', '23:59', '00:00', '01:30', '02:30'];
const KINDS = ['warranty', 'expiry', 'contract'] as const;

/** `plain` owners keep to simple repeats and dates, so that their figures stay comparable. */
export type Habits = 'plain' | 'everyRule';

/** What an owner does in the app, chosen at random. */
export function createHabits(phone: TestPhone, random: Random, habits: Habits) {
  const usesEveryRule = habits === 'everyRule';
  const someDay = (from: number, span: number): string =>
    addDays(dayAt(phone.clock.now()), from + random.below(span));
  const someItem = (): ItemInput => ({
    ...BLANK_ITEM,
    name: `Item ${random.below(1000)}`,
    [DEADLINE_FIELDS[random.pick(KINDS)]]: someDay(-20, random.pick([60, 400, 1100])),
    ...(usesEveryRule && furtherItemRules(random, someDay(0, 30))),
  });
  const someReminder = (): ReminderInput => ({
    ...blankReminderInput(phone.clock.now()),
    title: `Task ${random.below(1000)}`,
    day: someDay(0, random.pick([3, 40, 400])),
    clock: random.pick(CLOCKS),
    repeat: random.pick(REPEATS),
    every: random.pick(['1', '1', '2', '6']),
    endsOn: random.chance(0.3) ? someDay(30, 400) : '',
    fromCompletion: random.chance(0.2),
    ...(usesEveryRule && furtherReminderRules(random)),
  });

  const anytime = [
    () => saveReminder(phone.app, someReminder()),
    () => addItems(phone.app, [someItem(), someItem()]),
  ];
  const onAny = [
    (reminder: Reminder) => completeReminder(phone.app, reminder),
    async (reminder: Reminder) =>
      undoChange(phone.app, await completeReminder(phone.app, reminder)),
    (reminder: Reminder) => {
      const { times } = snoozeChoices(reminder, phone.clock.now(), '09:00');
      return snoozeReminder(phone.app, reminder, random.pick(Object.values(times)));
    },
  ];
  const onCustom = [
    (reminder: Reminder) => skipOccurrence(phone.app, reminder),
    ({ id }: Reminder) => deleteReminder(phone.app, id),
    ({ id }: Reminder) => saveReminder(phone.app, someReminder(), id),
    (reminder: Reminder) =>
      saveReminder(phone.app, { ...inputOf(reminder), clock: random.pick(CLOCKS) }, reminder.id),
  ];
  const onDeadline = [
    ({ id }: Reminder) => dismissAlert(phone.app, id),
    ({ itemId }: Reminder) => editItem(phone.app, itemId ?? '', someItem()),
    ({ itemId }: Reminder) => deleteItems(phone.app, [itemId ?? '']),
    ({ itemId }: Reminder) => duplicateItem(phone.app, itemId ?? ''),
    ({ itemId, source }: Reminder) =>
      saveReminder(phone.app, {
        ...someReminder(),
        itemId,
        leadKind: source === 'custom' ? null : source,
        leadUnit: 'weeks',
      }),
  ];

  function step(open: readonly Reminder[]): Promise<unknown> {
    if (random.chance(0.02)) return changeSettings(phone.app, { alertTime: random.pick(CLOCKS) });
    if (random.chance(0.02)) {
      phone.billing.lapse();
      return checkEntitlement(phone.app);
    }
    if (usesEveryRule && random.chance(0.04)) {
      const alertDays = { [random.pick(DEADLINE_KINDS)]: someAlertDays(random) };
      return changeSettings(phone.app, { alertDays });
    }
    if (open.length === 0 || random.chance(0.25)) return random.pick(anytime)();
    const reminder = random.pick(open);
    if (reminder.term && random.chance(0.2))
      return cancelContract(phone.app, reminder.id, dayAt(phone.app.clock.now()));
    return random.pick([...onAny, ...(reminder.source === 'custom' ? onCustom : onDeadline)])(
      reminder,
    );
  }

  const ignoreRefusal = (error: unknown): void => {
    if (!(error instanceof Refusal)) throw error;
  };

  return {
    /** One owner in ten has more than an iPhone can hold. */
    async moveIn(): Promise<void> {
      const [items, reminders] = random.chance(0.1)
        ? [80, 20]
        : [random.below(12), random.below(4)];
      await addItems(phone.app, Array.from({ length: items }, someItem));
      for (let count = 0; count < reminders; count += 1) {
        await saveReminder(phone.app, someReminder()).catch(ignoreRefusal);
      }
    },
    async act(open: readonly Reminder[], isPremium: boolean): Promise<void> {
      if (!isPremium && random.chance(0.5)) return buyPremium(phone.app);
      await step(open).catch(ignoreRefusal);
    },
  };
}
