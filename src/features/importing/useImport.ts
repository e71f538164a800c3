import { useEffect, useEffectEvent, useState } from 'react';

import { importItems, undoImport, type ImportReceipt } from '@/actions/spreadsheet/importing';
import {
  pickSpreadsheet,
  previewImport,
  type ImportPreview,
  type ImportSource,
} from '@/actions/spreadsheet/previewing';
import { Stopped } from '@/core/backup/progress';
import { ALL_ITEMS } from '@/core/query/query';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useJob, type JobRunner } from '@/hooks/useJob';
import { importCopy } from '@/i18n/importing';
import { describeError } from '@/i18n/problems';
import { showToast } from '@/ui/toast';

import { useListState } from '../finding/listState';

export interface ImportFlow {
  job: JobRunner;
  /** Why the last file could not be read. */
  refusal: string | null;
  preview: ImportPreview | null;
  receipt: ImportReceipt | null;
  pick: () => void;
  change: (source: ImportSource | Promise<ImportSource>) => void;
  add: () => void;
  undo: () => void;
}

export function useImport(): ImportFlow {
  const app = useApp();
  const { premium } = useOwnerSetup();
  const list = useListState();
  const job = useJob();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [receipt, setReceipt] = useState<ImportReceipt | null>(null);

  const change: ImportFlow['change'] = (source) =>
    job.run(async (controls) => setPreview(await previewImport(app, await source, controls)));

  const recount = useEffectEvent(() => preview && !receipt && change(preview.source));
  useEffect(() => void recount(), [premium]);

  return {
    job,
    refusal,
    preview,
    receipt,
    change,
    pick: () =>
      job.run(async (controls) => {
        setRefusal(null);
        try {
          const source = await pickSpreadsheet(app, controls);
          if (source) setPreview(await previewImport(app, source, controls));
        } catch (error) {
          if (error instanceof Stopped) throw error;
          setPreview(null);
          setRefusal(describeError(error));
        }
      }),
    add: () =>
      job.run(async (controls) => {
        if (!preview) return;
        setReceipt(await importItems(app, preview, controls));
        // A filter could hide what has just arrived.
        list.show(ALL_ITEMS);
      }),
    undo: () =>
      job.run(async () => {
        if (!receipt) return;
        await undoImport(app, receipt);
        setReceipt(null);
        showToast(importCopy.done.undone);
      }),
  };
}
