import { hide as hideSplash } from 'expo-splash-screen';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { restoreToNewFile, startEmpty } from '@/actions/recovery/replacing';
import { Refusal } from '@/core/refusal';
import { isStorageFull } from '@/core/storageFull';
import { DamagedDatabaseError } from '@/db/damage';
import { NewerDatabaseError } from '@/db/migrations';
import { backupCopy } from '@/i18n/backup';
import { commonCopy } from '@/i18n/common';
import { describeError } from '@/i18n/problems';
import { recoveryCopy as copy } from '@/i18n/recovery';
import { shellCopy } from '@/i18n/shell';
import { GateFailure } from '@/providers/GateFailure';
import { whileClosed } from '@/providers/openApp';
import type { FailureProps } from '@/providers/ReadinessGate';
import { Themed } from '@/providers/Themed';
import { retryOpening } from '@/services/storage';
import { OpenElsewhereError } from '@/services/storage/errors';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { LayerHost } from '@/ui/layers/LayerHost';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';

import { JobProgress } from '../backup/JobProgress';
import { RestoreReview } from '../backup/RestoreReview';
import { useFollowedJob } from '../backup/useFollowedJob';
import { useRepair } from './useRepair';

function Remedies({ error, reopen }: FailureProps): ReactElement {
  const { colors } = useTheme();
  const job = useFollowedJob();
  const isDamaged = error instanceof DamagedDatabaseError;
  const failure = useRepair(error, isDamaged, reopen);
  useEffect(() => hideSplash(), []);

  if (!failure) {
    return (
      <Screen>
        <Placeholder emoji="🛠️" {...copy.repairing}>
          <ActivityIndicator aria-label={commonCopy.loading} color={colors.accent} />
        </Placeholder>
      </Screen>
    );
  }

  const restore = (): void =>
    job.run(async (controls) => {
      const manifest = await whileClosed((app) => restoreToNewFile(app, controls));
      if (manifest) reopen(backupCopy.restored(manifest.counts.items));
    });
  const giveUp = (): void =>
    job.run(async () => {
      if (!(await confirm({ ...copy.startEmpty, destructive: true }))) return;
      await whileClosed(startEmpty);
      reopen();
    });

  // With more room the repair may yet save everything.
  const isBeyondRepair = isDamaged && !isStorageFull(failure.cause);
  const { title, body } = isBeyondRepair
    ? copy.damaged
    : { title: shellCopy.gate.failed, body: describeError(failure.cause) };
  return (
    <Screen footer={job.progress && <JobProgress job={job} />}>
      <Placeholder emoji="⚠️" title={title} body={body}>
        <Button
          variant={isBeyondRepair ? 'secondary' : 'primary'}
          label={commonCopy.retry}
          disabled={job.busy}
          onPress={() => retryOpening(reopen)}
        />
        <Button
          variant={isBeyondRepair ? 'primary' : 'secondary'}
          icon={ArchiveRestore}
          label={backupCopy.local.restore}
          disabled={job.busy}
          onPress={restore}
        />
        {isBeyondRepair && (
          <Button
            variant="danger"
            label={copy.startEmpty.confirm}
            disabled={job.busy}
            onPress={giveUp}
          />
        )}
      </Placeholder>
      {job.question && <RestoreReview {...job.question} />}
    </Screen>
  );
}

/** A new file would be of no help with these, and the present one may be sound. */
const liesOutsideFile = (error: unknown): boolean =>
  !(error instanceof DamagedDatabaseError) &&
  [OpenElsewhereError, NewerDatabaseError, Refusal].some((kind) => error instanceof kind);

/** Takes the app's place while its database cannot be used. */
export function RecoveryScreen({ error, reopen }: FailureProps): ReactElement {
  if (liesOutsideFile(error))
    return <GateFailure error={error} retry={() => retryOpening(reopen)} />;
  return (
    <Themed>
      <LayerHost>
        <Remedies error={error} reopen={reopen} />
      </LayerHost>
    </Themed>
  );
}
