import type { ReactElement } from 'react';

import { backupCopy } from '@/i18n/backup';
import { Button } from '@/ui/Button';
import { Column, Inline } from '@/ui/layout';
import { Progress } from '@/ui/Progress';

import type { FollowedJob } from './useFollowedJob';

export function JobProgress({
  job: { progress, stop },
}: {
  job: Pick<FollowedJob, 'progress' | 'stop'>;
}): ReactElement | null {
  if (!progress) return null;
  return (
    <Inline gap="lg">
      <Column grow>
        <Progress label={backupCopy.steps[progress.step]} share={progress.share} />
      </Column>
      <Button variant="secondary" label={backupCopy.stop} onPress={stop} />
    </Inline>
  );
}
