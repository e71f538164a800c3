import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { PictureProgress, ReportControls } from '@/actions/reports/pictures';
import type { ReportSelection } from '@/core/reports/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { reportCopy as copy } from '@/i18n/reports';
import { readSelectionTotals } from '@/repositories/reports';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { Progress } from '@/ui/Progress';

const NOT_BEGUN: PictureProgress = { done: 0, all: 0 };

interface PdfFooterProps {
  selection: ReportSelection;
  busy: boolean;
  error?: string;
  /** Calls `begin` only if it starts a job, so that a second tap cannot take Cancel from the first. */
  onCreate: (begin: () => ReportControls) => void;
}

export function PdfFooter({ selection, busy, error, onCreate }: PdfFooterProps): ReactElement {
  const { money, scope } = useOwnerSetup();
  const { data } = useLiveRead(readSelectionTotals, [selection, scope]);
  const [{ done, all }, setProgress] = useState(NOT_BEGUN);
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  function begin(): ReportControls {
    job.current = new AbortController();
    setProgress(NOT_BEGUN);
    return { signal: job.current.signal, onProgress: setProgress };
  }

  return busy ? (
    <>
      <Progress
        label={done < all ? copy.preparing(done, all) : copy.layingOut}
        share={(done + 1) / (all + 2)}
      />
      <Button variant="plain" label={commonCopy.cancel} onPress={() => job.current?.abort()} />
    </>
  ) : (
    <>
      <FieldNote error={error} />
      <AppText variant="smallStrong" tone="muted" centered testID="export-totals">
        {data ? copy.summary(data.count, money.format(data.totalMinor)) : commonCopy.loading}
      </AppText>
      <Button label={copy.create} onPress={() => onCreate(begin)} />
    </>
  );
}
