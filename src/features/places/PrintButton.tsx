import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { printLabels } from '@/actions/labels';
import type { Group } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { labelCopy as copy } from '@/i18n/places';
import { Button } from '@/ui/Button';
import { Progress } from '@/ui/Progress';

/** Leaving the screen stops the job. */
export function PrintButton({ places }: { places: readonly Group[] }): ReactElement {
  const app = useApp();
  const { run, busy } = useAction();
  const [share, setShare] = useState(0);
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  function print(): Promise<void> {
    job.current = new AbortController();
    setShare(0);
    return printLabels(app, places, { signal: job.current.signal, onProgress: setShare });
  }

  return (
    <>
      {busy && <Progress label={copy.drawing} share={share} />}
      <Button
        icon={Printer}
        busy={busy}
        label={copy.printSome(places.length)}
        onPress={() => void run(print)}
      />
    </>
  );
}
