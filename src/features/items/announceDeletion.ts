import type { Deletion } from '@/actions/deleting/deleteItems';
import { deleteCopy } from '@/i18n/deleting';
import { describeError } from '@/i18n/problems';
import { showToast } from '@/ui/toast';

/** The toast after a delete. An Undo that fails is offered again, so that it costs nothing. */
export function announceDeletion(message: string, deletion: Deletion): void {
  const { count, undo } = deletion;
  if (!undo) return showToast(message);
  showToast(message, {
    label: deleteCopy.undo,
    onPress: () =>
      void undo.bringBack().then(
        () => showToast(deleteCopy.broughtBack(count)),
        (error: unknown) => announceDeletion(describeError(error), deletion),
      ),
    onLapse: () => void undo.letGo(),
  });
}
