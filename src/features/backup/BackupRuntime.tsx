import { useEffect } from 'react';

import { runDueBackup } from '@/actions/backup/automatic';
import type { AppContext } from '@/actions/context';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { useOnForeground } from '@/hooks/useOnForeground';
import { driveCopy } from '@/i18n/backup';
import { commonCopy } from '@/i18n/common';
import { readDriveState } from '@/repositories/backup/driveState';
import { showFailure } from '@/ui/toast';

async function backUpIfDue(app: AppContext): Promise<void> {
  const failure = await runDueBackup(app);
  // Being offline passes by itself. Anything else needs the owner.
  if (failure !== null && failure !== commonCopy.needsInternet) {
    showFailure(driveCopy.weeklyFailed(failure));
  }
}

/** Makes a weekly backup that is due: at launch, on return, and as soon as it is turned on. */
export function BackupRuntime(): null {
  const app = useApp();
  const { premium, settings } = useOwnerSetup();
  const state = useLiveRead(readDriveState, [], { background: true }).data;
  const isOn = premium && settings.driveConnected && state?.weekly;
  useEffect(() => {
    if (isOn) void backUpIfDue(app);
  }, [app, isOn]);
  useOnForeground(() => {
    // A full Drive is not worth packing everything again on each return.
    if (isOn && (state.failure ?? commonCopy.needsInternet) === commonCopy.needsInternet) {
      void backUpIfDue(app);
    }
  });
  return null;
}
