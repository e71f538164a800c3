import { useState, type ReactElement } from 'react';

import { exportReport } from '@/actions/reports/exportReport';
import type { ReportControls } from '@/actions/reports/pictures';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { reportCopy as copy } from '@/i18n/reports';
import { sheetExportCopy } from '@/i18n/spreadsheet';
import { Button } from '@/ui/Button';
import { Choices, optionsFrom } from '@/ui/ChoiceField';
import { FieldNote } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { showFailure } from '@/ui/toast';

import { ClaimFields } from './ClaimFields';
import { IncludeField } from './IncludeField';
import { PdfFooter } from './PdfFooter';
import { SelectionField } from './SelectionField';
import { SpreadsheetFooter } from './SpreadsheetFooter';
import { useExportForm } from './useExportForm';
import { useReportRequest } from './useReportRequest';

export function ExportScreen(): ReactElement {
  const app = useApp();
  const { form, change, finish, startOver } = useExportForm();
  const { kind, items, ticks, claim } = form;
  const request = useReportRequest(form);
  const [asSheet, setAsSheet] = useState(false);

  const { run, busy, errors } = useAction(['selection', 'incidentDate']);
  // An error shows for as long as what caused it is unchanged.
  const [tried, setTried] = useState(form);
  const isSameContent = tried.kind === kind && tried.items === items && tried.ticks === ticks;
  const contentError = isSameContent ? errors.selection : undefined;
  const isSameDate = tried.claim.incidentDate === claim.incidentDate;
  const dateError = kind === 'claim' && isSameDate ? errors.incidentDate : undefined;

  async function create(controls: ReportControls): Promise<void> {
    setTried(form);
    const made = await exportReport(app, request, controls);
    if (made) finish(kind);
    if (made?.missingPhotos) showFailure(copy.photosMissing(made.missingPhotos));
  }

  const footer = asSheet ? (
    <SpreadsheetFooter selection={request.selection} onMade={() => finish('sheet')} />
  ) : (
    <PdfFooter
      selection={request.selection}
      busy={busy}
      error={contentError ?? dateError}
      onCreate={(begin) => void run(() => create(begin()))}
    />
  );

  return (
    <Screen
      title={copy.title}
      actions={startOver && <Button variant="plain" label={copy.startOver} onPress={startOver} />}
      footer={footer}
    >
      <Choices<typeof kind | 'sheet'>
        label={copy.kind}
        options={optionsFrom({ ...copy.kinds, sheet: sheetExportCopy.kind })}
        value={asSheet ? 'sheet' : kind}
        onChange={(next) => {
          setAsSheet(next === 'sheet');
          if (next !== 'sheet') change({ kind: next });
        }}
      />
      <SelectionField value={items} onChange={(next) => change({ items: next })} />
      {!asSheet && kind === 'claim' && (
        <ClaimFields
          claim={claim}
          dateError={dateError}
          onChange={(next) => change({ claim: next })}
        />
      )}
      {asSheet ? (
        <FieldNote hint={sheetExportCopy.holds} />
      ) : (
        <IncludeField
          request={request}
          ticks={ticks}
          onChange={(next) => change({ ticks: next })}
        />
      )}
    </Screen>
  );
}
