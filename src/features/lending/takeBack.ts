import type { AppContext } from '@/actions/context';
import { endLoan } from '@/actions/lending';
import { deleteCopy } from '@/i18n/deleting';
import { lendingCopy } from '@/i18n/lending';
import { showError, showToast } from '@/ui/toast';

/** Ends a loan, and offers to undo that. */
export async function takeBack(app: AppContext, itemId: string): Promise<void> {
  const { name, undo } = await endLoan(app, itemId);
  showToast(lendingCopy.isBack(name), {
    label: deleteCopy.undo,
    onPress: () => void undo().catch(showError),
  });
}
