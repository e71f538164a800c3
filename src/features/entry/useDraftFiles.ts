import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Intake } from '@/actions/capture/intake';
import { endHold } from '@/actions/files/release';
import { useApp } from '@/hooks/useApp';
import type { FileHold } from '@/services/files/types';
import { showFailure } from '@/ui/toast';

export interface DraftFiles {
  /** Files are on their way in, so a save would miss them. */
  busy: boolean;
  /** Runs a job whose files are held until the screen closes. Null if it has closed already. */
  store: <T>(job: (hold: FileHold) => Promise<T>) => Promise<T | null>;
  /** The same for what the owner picks, with any problems shown. */
  takeIn: <T>(job: (hold: FileHold) => Promise<Intake<T>>) => Promise<T[]>;
}

/** The files of an open screen. When it closes, those that no saved item names are removed. */
export function useDraftFiles(initialPaths: readonly string[] = []): DraftFiles {
  const app = useApp();
  const holds = useRef<FileHold[] | null>(null);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const keepInitial = useEffectEvent((hold: FileHold) => hold.keep(initialPaths));
  useEffect(() => {
    const first = app.files.hold();
    keepInitial(first);
    const open = [first];
    holds.current = open;
    return () => {
      holds.current = null;
      for (const hold of open) void endHold(app, hold);
    };
  }, [app]);

  const store: DraftFiles['store'] = async (job) => {
    const hold = app.files.hold();
    try {
      const result = await job(hold);
      return holds.current && result;
    } finally {
      if (holds.current) holds.current.push(hold);
      else void endHold(app, hold);
    }
  };

  const takeIn: DraftFiles['takeIn'] = async (job) => {
    if (running.current) return [];
    running.current = true;
    setBusy(true);
    const intake = await store(job).finally(() => {
      running.current = false;
      setBusy(false);
    });
    if (intake?.problems.length) showFailure(intake.problems.slice(0, 3).join('\n'));
    return intake?.added ?? [];
  };

  return { busy, store, takeIn };
}
