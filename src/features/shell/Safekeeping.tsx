import type { ReactElement } from 'react';

import { BackupRuntime } from '../backup/BackupRuntime';
import { SetAsideFiles } from '../recovery/SetAsideFiles';

/** What runs beside the screens and needs the backup code. */
export function Safekeeping(): ReactElement {
  return (
    <>
      <BackupRuntime />
      <SetAsideFiles />
    </>
  );
}
