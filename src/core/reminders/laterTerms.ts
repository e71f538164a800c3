import { clockOf, dayOf, onDay } from './localTime';
import type { NamedReminder, Reminder } from './model';
import { occurrenceAfter } from './series';

/**
 * A reminder set before a contract's end moves on with it only when the app runs. This gives the
 * times that each will have in the terms to come, as a series that can be armed ahead.
 */
export function inLaterTerms(
  reminders: readonly NamedReminder[],
  contracts: readonly Reminder[],
): NamedReminder[] {
  const byItem = new Map(contracts.map((contract) => [contract.itemId, contract]));
  return reminders.flatMap((reminder) => {
    const contract = byItem.get(reminder.itemId);
    if (!contract) return [];
    const series: NamedReminder = {
      ...reminder,
      anchor: onDay(dayOf(contract.anchor), clockOf(reminder.anchor)),
      repeat: contract.repeat,
      every: contract.every,
      noticePeriod: reminder.lead,
      snoozedUntil: null,
      untilDone: false,
    };
    const dueAt = occurrenceAfter(series, reminder.dueAt);
    return dueAt ? { ...series, dueAt } : [];
  });
}
