import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { createLocalBackup, restoreFromFile } from '@/actions/backup/local';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { backupCopy, driveCopy } from '@/i18n/backup';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card, Column, Section } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { DriveSection } from './DriveSection';
import { JobProgress } from './JobProgress';
import { RestoreReview } from './RestoreReview';
import { useBackupJob } from './useBackupJob';
import { useWeeklyRun } from './useWeekly';
import { useWhen } from './useWhen';

const { local } = backupCopy;

export function BackupScreen(): ReactElement {
  const app = useApp();
  const { lastBackupAt } = useOwnerSetup().settings;
  const job = useBackupJob();
  const when = useWhen();
  const weeklyRun = useWeeklyRun();
  const shown = job.progress ? job : weeklyRun;
  const footer = shown ? (
    <JobProgress job={shown} />
  ) : (
    <Button
      icon={Download}
      label={local.create}
      disabled={job.busy}
      onPress={() => job.backUp('file', (controls) => createLocalBackup(app, controls))}
    />
  );
  return (
    <Screen title={backupCopy.title} footer={footer}>
      <Section title={local.title}>
        <Card>
          <Column gap="xs">
            <AppText variant="strong">
              {lastBackupAt === null ? local.never : local.last(when(lastBackupAt))}
            </AppText>
            {lastBackupAt !== null && <AppText variant="small">{local.unconfirmed}</AppText>}
            <AppText variant="small" tone="muted">
              {local.about}
            </AppText>
          </Column>
          <Button
            variant="secondary"
            icon={ArchiveRestore}
            label={local.restore}
            disabled={job.busy}
            onPress={() => job.restore((controls) => restoreFromFile(app, controls))}
          />
        </Card>
      </Section>
      <Section title={driveCopy.title}>
        <DriveSection job={job} />
      </Section>
      {job.question && <RestoreReview {...job.question} />}
    </Screen>
  );
}
