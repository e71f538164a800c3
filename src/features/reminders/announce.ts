import type { AppContext } from '@/actions/context';
import { undoChange, type Change } from '@/actions/reminders/progress';
import { timeFormats } from '@/core/reminders/formats';
import { reminderCopy as copy } from '@/i18n/reminders';
import { showError, showToast } from '@/ui/toast';

export type Step = keyof typeof copy.outcomes | 'snoozed';

/** Says what a step did, and offers to take it back. */
export function announceChange(app: AppContext, step: Step, change: Change): void {
  const { dayAndClock } = timeFormats(app.locale.tag);
  const { done, dueAt, snoozedUntil } = change.after;
  const next = done || step === 'reopened' ? '' : ` ${copy.next(dayAndClock(dueAt))}`;
  showToast(
    step === 'snoozed'
      ? copy.snoozedUntil(dayAndClock(snoozedUntil ?? dueAt))
      : copy.outcomes[step] + next,
    { label: copy.undo, onPress: () => void undoChange(app, change).catch(showError) },
  );
}
