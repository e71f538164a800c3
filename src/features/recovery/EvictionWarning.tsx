import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState, type ReactElement } from 'react';

import { useOwnerSetup } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useLiveRead } from '@/hooks/useLiveRead';
import { recoveryCopy } from '@/i18n/recovery';
import { hasAnythingToLose } from '@/repositories/backup/presence';
import { isStorageLasting } from '@/services/storage';
import { confirm } from '@/ui/confirm';

import { Advisory } from '../items/Advisories';

const QUIET_AFTER_BACKUP_MS = 30 * 24 * 60 * 60 * 1000;

async function offerBackup(): Promise<void> {
  if (await confirm(recoveryCopy.eviction)) router.push('/backup');
}

/** For a browser that would not promise to keep the data, once there is any. */
export function EvictionWarning(): ReactElement | null {
  const { lastBackupAt } = useOwnerSetup().settings;
  const [isLasting, setLasting] = useState(true);
  useEffect(() => void isStorageLasting().then(setLasting), []);
  const isBackedUp = useClock(
    (now) =>
      lastBackupAt !== null && Math.abs(now - Date.parse(lastBackupAt)) < QUIET_AFTER_BACKUP_MS,
  );
  const isAtRisk = !isLasting && !isBackedUp;
  const hasData = useLiveRead(hasAnythingToLose, [], { enabled: isAtRisk, background: true }).data;
  if (!isAtRisk) return null;
  return (
    <Advisory
      kind="storage"
      icon={HardDrive}
      title={recoveryCopy.eviction.title}
      onlyAboveItems={!hasData}
      onPress={offerBackup}
    />
  );
}
