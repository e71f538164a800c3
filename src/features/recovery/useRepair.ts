import { useEffect, useState } from 'react';

import { repairInventory } from '@/actions/recovery/replacing';
import { recoveryCopy } from '@/i18n/recovery';
import { whileClosed } from '@/providers/openApp';
import type { FailureProps } from '@/providers/ReadinessGate';

// Storage that damages each new file would otherwise be filled with copies.
const REPAIRS_PER_LAUNCH = 2;
let repairs = 0;

/** Closes a damaged database and repairs it. Null while that goes on, and then why it failed. */
export function useRepair(
  error: unknown,
  isDamaged: boolean,
  reopen: FailureProps['reopen'],
): { cause: unknown } | null {
  const [failure, setFailure] = useState(isDamaged ? null : { cause: error });
  useEffect(() => {
    if (!isDamaged) return;
    whileClosed((app) =>
      repairs < REPAIRS_PER_LAUNCH ? repairInventory(app) : Promise.reject(error),
    ).then(
      () => {
        repairs += 1;
        reopen(recoveryCopy.repaired);
      },
      (cause: unknown) => setFailure({ cause }),
    );
  }, [error, isDamaged, reopen]);
  return failure;
}
