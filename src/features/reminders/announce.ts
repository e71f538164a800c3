import type { AppContext } from '@/actions/context';
import { undoChange, type Change } from '@/actions/reminders/progress';
import { timeFormats } from '@/core/reminders/formats';
import { localTimeAt } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import { reminderCopy as copy } from '@/i18n/reminders';
import { showError, showToast } from '@/ui/toast';

export type Step = keyof typeof copy.outcomes | 'snoozed';

/** Says what a step did, and offers to take it back. */
export function announceChange(app: AppContext, step: Step, change: Change): void {
  const when = (time: LocalTime): string =>
    copy.time(time, localTimeAt(app.clock.now()), timeFormats(app.locale));
  const { done, dueAt, snoozedUntil } = change.after;
  const next = !done && (step === 'done' || step === 'skipped') ? ` ${copy.next(when(dueAt))}` : '';
  showToast(
    step === 'snoozed'
      ? copy.snoozedUntil(when(snoozedUntil ?? dueAt))
      : copy.outcomes[step] + next,
    { label: copy.undo, onPress: () => void undoChange(app, change).catch(showError) },
  );
}
