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
import { useWhen } from './useWhen';

function Quiet({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="small" tone="muted">
      {children}
    </AppText>
  );
}

function Connected({ job, state }: { job: BackupJob; state: DriveState }): ReactElement {
  const app = useApp();
  const when = useWhen();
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
          disabled={job.busy}
          onPress={() => job.backUp((controls) => backUpToDrive(app, controls))}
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
  const when = useWhen();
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
        label={driveCopy.seePremium}
        onPress={() => router.push('/premium')}
      />
    </Card>
  );
  return (
    <Loaded read={read}>
      {(state) => (
        <Column>
          {notice && <Banner tone="warning">{notice}</Banner>}
          {state.failedAt !== null && state.failure !== null && (
            <Banner tone="danger">{driveCopy.failed(when(state.failedAt), state.failure)}</Banner>
          )}
          {premium && connected ? <Connected job={job} state={state} /> : invitation}
          {connected && (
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
