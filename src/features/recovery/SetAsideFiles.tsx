import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { isDamagedCopy } from '@/actions/recovery/replacing';
import { saveSetAside } from '@/actions/recovery/savingSetAside';
import { deleteSetAside } from '@/actions/recovery/setAside';
import { useApp } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { recoveryCopy } from '@/i18n/recovery';
import { listSetAside } from '@/repositories/setAside';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { confirmDelete } from '@/ui/confirm';
import { Card, Column, Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';

import { confirmStop } from '../backup/confirmStop';
import { JobProgress } from '../backup/JobProgress';
import { useFollowedJob, type FollowedJob } from '../backup/useFollowedJob';
import { Advisory } from '../items/Advisories';

const copy = recoveryCopy.setAside;

interface FileGroupProps {
  kind: 'files' | 'database';
  paths: readonly string[];
  job: FollowedJob;
}

function FileGroup({ kind, paths, job }: FileGroupProps): ReactElement | null {
  const app = useApp();
  if (paths.length === 0) return null;
  const words = copy[kind];
  async function remove(): Promise<void> {
    if (await confirmDelete(words.question, copy.warning)) await deleteSetAside(app, paths);
  }
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="strong">{words.title}</AppText>
        <AppText variant="small" tone="muted">
          {words.about(paths.length)}
        </AppText>
      </Column>
      <Inline wrap>
        <Button
          grow
          variant="secondary"
          icon={Download}
          label={copy.save}
          spokenLabel={words.save}
          disabled={job.busy}
          onPress={() => job.run((controls) => saveSetAside(app, paths, words.zipName, controls))}
        />
        <Button
          variant="danger"
          label={commonCopy.delete}
          spokenLabel={words.delete}
          disabled={job.busy}
          onPress={() => job.run(remove)}
        />
      </Inline>
    </Card>
  );
}

function SetAsideSheet({ paths, onClose }: { paths: string[]; onClose: () => void }): ReactElement {
  const job = useFollowedJob();
  return (
    <Sheet
      title={copy.title}
      unsaved={job.progress !== null}
      confirmLoss={confirmStop}
      onClose={onClose}
      footer={job.progress && <JobProgress job={job} />}
    >
      <FileGroup kind="files" paths={paths.filter((path) => !isDamagedCopy(path))} job={job} />
      <FileGroup kind="database" paths={paths.filter(isDamagedCopy)} job={job} />
    </Sheet>
  );
}

/** Tells of what is left of a lost or damaged inventory, until the owner deletes it. */
export function SetAsideFiles(): ReactElement | null {
  const paths = useLiveRead(listSetAside, [], { background: true }).data;
  const [open, setOpen] = useState(false);
  if (!paths?.length) return null;
  return (
    <>
      <Advisory
        kind="setAside"
        icon={Archive}
        title={copy.advisory(paths.length)}
        onPress={() => setOpen(true)}
      />
      {open && <SetAsideSheet paths={paths} onClose={() => setOpen(false)} />}
    </>
  );
}
