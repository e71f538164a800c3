import type { ReactElement } from 'react';

import { exportSpreadsheet } from '@/actions/spreadsheet/exporting';
import type { ReportSelection } from '@/core/reports/model';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useJob } from '@/hooks/useJob';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { sheetExportCopy as copy } from '@/i18n/spreadsheet';
import { countSheetItems } from '@/repositories/spreadsheet';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Progress } from '@/ui/Progress';

interface SpreadsheetFooterProps {
  selection: ReportSelection;
  onMade: () => void;
}

export function SpreadsheetFooter({ selection, onMade }: SpreadsheetFooterProps): ReactElement {
  const app = useApp();
  const { data: count } = useLiveRead(countSheetItems, [selection, useOwnerSetup().scope]);
  const { busy, progress, run, stop } = useJob();
  return busy ? (
    <>
      <Progress label={copy.writing} share={progress?.share ?? 0} />
      <Button variant="plain" label={commonCopy.cancel} onPress={stop} />
    </>
  ) : (
    <>
      <AppText variant="smallStrong" tone="muted" centered testID="export-totals">
        {count === undefined ? commonCopy.loading : commonCopy.items(count)}
      </AppText>
      <Button
        label={copy.create}
        onPress={() => run((controls) => exportSpreadsheet(app, selection, controls).then(onMade))}
      />
    </>
  );
}
