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
import { confirm } from '@/ui/confirm';
import { observable } from '@/ui/observable';
import { showToast } from '@/ui/toast';

import { useListState } from '../finding/listState';

type LastImport = ImportReceipt & { fileName: string };

// It outlasts the screen, since a wrong import shows only in the list.
const lastImport = observable<LastImport | null>(null);

export interface ImportFlow {
  job: JobRunner;
  /** Why the last file could not be read. */
  refusal: string | null;
  preview: ImportPreview | null;
  /** Of the import made on this visit. */
  receipt: ImportReceipt | null;
  last: LastImport | null;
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
  const last = lastImport.useValue();

  const change: ImportFlow['change'] = (source) =>
    job.run(async (controls) => setPreview(await previewImport(app, await source, controls)));

  const recount = useEffectEvent(() => preview && !receipt && change(preview.source));
  useEffect(() => void recount(), [premium]);

  return {
    job,
    refusal,
    preview,
    receipt,
    last,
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
        const added = await importItems(app, preview, controls);
        setReceipt(added);
        lastImport.set({ ...added, fileName: preview.source.fileName });
        // A filter could hide what has just arrived.
        list.show(ALL_ITEMS);
      }),
    undo: () =>
      job.run(async () => {
        if (!last) return;
        const question = { ...importCopy.last.question(last.ids.length), destructive: true };
        if (!receipt && !(await confirm(question))) return;
        await undoImport(app, last);
        lastImport.set(null);
        setReceipt(null);
        showToast(importCopy.done.undone);
      }),
  };
}
