import { LIMITS } from '@/core/limits';

import { commonCopy, count } from './common';

export const deleteCopy = {
  message(n: number): string {
    if (n === 1) return 'Its photos, attachments and reminders go with it.';
    const goes = 'Photos, attachments and reminders are deleted too.';
    return n > LIMITS.undoItems
      ? `${goes} There is no Undo for more than ${count(LIMITS.undoItems)} items.`
      : goes;
  },
  undo: 'Undo',
  broughtBack: (n: number): string => `Brought back ${commonCopy.items(n)}`,
};
