import type { AppContext } from '@/actions/context';
import { syncNotifications } from '@/actions/reminders/syncing';
import type { ReminderInput } from '@/core/reminders/input';

import { addReminder, addRepeats } from '../reminders/fill';

export function remindersTools(context: AppContext) {
  return {
    add: (fields: Partial<ReminderInput>) => addReminder(context, fields),
    addRepeats: (count: number, seed: number) => addRepeats(context, count, seed),
    /** The notifications that are waiting once a pass has run. */
    async pending() {
      await syncNotifications(context);
      return context.notifier.pending();
    },
  };
}
