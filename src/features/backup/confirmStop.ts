import { backupCopy } from '@/i18n/backup';
import { confirm } from '@/ui/confirm';

export function confirmStop(): Promise<boolean> {
  return confirm({ ...backupCopy.leave, destructive: true });
}
