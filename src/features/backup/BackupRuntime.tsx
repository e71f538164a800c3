import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { runDueBackup } from '@/actions/backup/automatic';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useOnForeground } from '@/hooks/useOnForeground';
import { driveCopy } from '@/i18n/backup';
import { commonCopy } from '@/i18n/common';
import type { DriveState } from '@/repositories/backup/driveState';
import { showFailure } from '@/ui/toast';
import { useScreenAwake } from '@/ui/useScreenAwake';

import { Advisory } from '../items/Advisories';
import { useWeekly, useWeeklyRun } from './useWeekly';

// A full Drive is not worth packing everything again on each return.
const PAUSE_WHEN_FULL_MS = 60 * 60 * 1000;

/** Being offline passes by itself. */
const needsOwner = (failure: string | null): failure is string =>
  failure !== null && failure !== commonCopy.needsInternet;

function WeeklyAdvisory({ about }: { about: keyof typeof driveCopy.advisories }): ReactElement {
  const isRunning = about === 'running';
  return (
    <Advisory
      kind="backup"
      tone={isRunning ? 'accent' : 'warning'}
      icon={isRunning ? CloudUpload : CloudAlert}
      title={driveCopy.advisories[about]}
      onPress={() => router.push('/backup')}
    />
  );
}

/** Tries at once, on each return to the app, and whenever the connection turns unmetered. */
function DueBackup({ failure, failedAt }: DriveState): ReactElement | null {
  const app = useApp();
  const run = useWeeklyRun();
  useScreenAwake(run !== null);
  const [hasTried, setHasTried] = useState(false);

  function attempt(): void {
    void runDueBackup(app).then((outcome) => {
      if (needsOwner(outcome) && outcome !== failure) showFailure(driveCopy.weeklyFailed(outcome));
      setHasTried(true);
    });
  }
  const attemptFromEffect = useEffectEvent(attempt);
  useEffect(() => {
    attemptFromEffect();
    return app.network.onChange((connection) => {
      if (connection === 'unmetered') attemptFromEffect();
    });
  }, [app]);
  useOnForeground(() => {
    const isFull = failure === driveCopy.refusals.full && failedAt !== null;
    if (!isFull || Math.abs(app.clock.now() - Date.parse(failedAt)) > PAUSE_WHEN_FULL_MS) attempt();
  });

  if (run) return <WeeklyAdvisory about="running" />;
  return hasTried ? <WeeklyAdvisory about={needsOwner(failure) ? 'failed' : 'overdue'} /> : null;
}

/** Makes a weekly backup that is due, and says so on the Item List until one has worked. */
export function BackupRuntime(): ReactElement | null {
  const { premium, settings } = useOwnerSetup();
  const weekly = useWeekly();
  if (weekly && !settings.driveConnected) return <WeeklyAdvisory about="accessEnded" />;
  if (!weekly?.isDue) return null;
  return premium ? <DueBackup {...weekly} /> : <WeeklyAdvisory about="lapsed" />;
}
