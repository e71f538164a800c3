import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { listDriveBackups, restoreFromDrive } from '@/actions/backup/drive';
import type { Instant } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { driveCopy, fileSize } from '@/i18n/backup';
import { commonCopy } from '@/i18n/common';
import { describeError } from '@/i18n/problems';
import { AccessEnded } from '@/services/drive/types';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Spinner } from '@/ui/Loaded';
import { showError } from '@/ui/toast';

import type { BackupJob } from './useBackupJob';
import { useWhen } from './useWhen';

const ROWS_AT_A_TIME = 10;

interface DriveBackupsProps {
  job: BackupJob;
  /** The list is fetched again when this changes. */
  uploadedAt: Instant | null;
}

export function DriveBackups({ job, uploadedAt }: DriveBackupsProps): ReactElement {
  const app = useApp();
  const when = useWhen();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['drive-backups', uploadedAt],
    queryFn: () =>
      listDriveBackups(app).catch((failure: unknown) => {
        // This list goes away with the connection, and so cannot say why.
        if (failure instanceof AccessEnded) showError(failure);
        throw failure;
      }),
    gcTime: 0,
  });

  function content(): ReactElement {
    if (error && !isFetching) {
      const retry = { label: commonCopy.retry, onPress: () => void refetch() };
      return (
        <Banner tone="warning" actions={[retry]}>
          {describeError(error)}
        </Banner>
      );
    }
    if (!data) return <Spinner />;
    if (data.length === 0) return <Banner>{driveCopy.empty}</Banner>;
    return (
      <Card flush>
        {data.slice(0, shown).map((backup) => (
          <ListRow
            key={backup.id}
            title={when(backup.createdAt)}
            subtitle={commonCopy.items(backup.items)}
            detail={fileSize(backup.size)}
            disabled={job.busy}
            onPress={() => job.restore((controls) => restoreFromDrive(app, backup, controls))}
          />
        ))}
        {data.length > shown && (
          <Button
            variant="plain"
            label={driveCopy.showOlder}
            onPress={() => setShown(shown + ROWS_AT_A_TIME)}
          />
        )}
      </Card>
    );
  }

  return <Section title={driveCopy.list}>{content()}</Section>;
}
