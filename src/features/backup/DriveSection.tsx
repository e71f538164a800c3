import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import {
  backUpToDrive,
  connectDrive,
  disconnectDrive,
  setWeeklyBackup,
} from '@/actions/backup/drive';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { driveCopy } from '@/i18n/backup';
import { premiumCopy } from '@/i18n/premium';
import { readDriveState, type DriveState } from '@/repositories/backup/driveState';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Card, Column } from '@/ui/layout';
import { ToggleRow } from '@/ui/ListRow';
import { Loaded } from '@/ui/Loaded';

import { DriveBackups } from './DriveBackups';
import type { BackupJob } from './useBackupJob';
import { useWeekly, useWeeklyRun } from './useWeekly';
import { useWhen } from './useWhen';

function Quiet({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="small" tone="muted">
      {children}
    </AppText>
  );
}

/** Why Drive does not have the current data. */
function Shortfall({ state: { weekly, failedAt, failure } }: { state: DriveState }): ReactElement {
  const { premium, settings } = useOwnerSetup();
  const when = useWhen();
  const isRunning = useWeeklyRun() !== null;
  const isDue = useWeekly()?.isDue;
  if (isRunning) return <Banner>{driveCopy.advisories.running}</Banner>;
  if (weekly && !settings.driveConnected) {
    return <Banner tone="danger">{driveCopy.refusals.reconnect}</Banner>;
  }
  return (
    <>
      {failedAt !== null && failure !== null && (
        <Banner tone="danger">{driveCopy.failed(when(failedAt), failure)}</Banner>
      )}
      {isDue && premium && <Banner tone="warning">{driveCopy.overdue}</Banner>}
    </>
  );
}

function Connected({ job, state }: { job: BackupJob; state: DriveState }): ReactElement {
  const app = useApp();
  const when = useWhen();
  const isWeeklyRunning = useWeeklyRun() !== null;
  const { weekly, uploadedAt, settledAt } = state;
  return (
    <>
      <Card>
        <Column gap="xs">
          <AppText variant="strong">
            {uploadedAt === null ? driveCopy.never : driveCopy.last(when(uploadedAt))}
          </AppText>
          {settledAt !== null && settledAt !== uploadedAt && (
            <Quiet>{driveCopy.unchanged(when(settledAt))}</Quiet>
          )}
        </Column>
        <Button
          variant="secondary"
          icon={CloudUpload}
          label={driveCopy.backUpNow}
          disabled={job.busy || isWeeklyRunning}
          onPress={() => job.backUp('drive', (controls) => backUpToDrive(app, controls))}
        />
        <ToggleRow
          bare
          title={driveCopy.weekly}
          subtitle={driveCopy.weeklyHint}
          checked={weekly}
          disabled={job.busy}
          onChange={(on) => job.run(() => setWeeklyBackup(app, on))}
        />
      </Card>
      <DriveBackups job={job} uploadedAt={uploadedAt} />
    </>
  );
}

export function DriveSection({ job }: { job: BackupJob }): ReactElement {
  const app = useApp();
  const { premium, settings } = useOwnerSetup();
  const read = useLiveRead(readDriveState, []);
  const { unavailable, notice } = app.drive;
  const connected = settings.driveConnected;

  async function disconnect(): Promise<void> {
    if (await confirm(driveCopy.disconnectQuestion)) job.run(() => disconnectDrive(app));
  }

  if (unavailable) {
    return (
      <Card>
        <Quiet>{driveCopy.unavailable[unavailable]}</Quiet>
      </Card>
    );
  }
  const invitation = premium ? (
    <Card>
      <Quiet>{driveCopy.about}</Quiet>
      <Button
        variant="secondary"
        label={driveCopy.connect}
        disabled={job.busy}
        onPress={() => job.run(() => connectDrive(app))}
      />
    </Card>
  ) : (
    <Card>
      <Quiet>{connected ? driveCopy.lapsed : driveCopy.locked}</Quiet>
      <Button
        variant="secondary"
        icon={Lock}
        label={premiumCopy.see}
        onPress={() => router.push('/premium')}
      />
    </Card>
  );
  return (
    <Loaded read={read}>
      {(state) => (
        <Column>
          {notice && <Banner tone="warning">{notice}</Banner>}
          <Shortfall state={state} />
          {premium && connected ? <Connected job={job} state={state} /> : invitation}
          {(connected || state.weekly) && (
            <Button
              variant="plain"
              label={driveCopy.disconnect}
              disabled={job.busy}
              onPress={disconnect}
            />
          )}
        </Column>
      )}
    </Loaded>
  );
}
