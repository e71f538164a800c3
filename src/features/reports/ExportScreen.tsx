import { useEffect, useRef, useState, type ReactElement } from 'react';

import { exportReport } from '@/actions/reports/exportReport';
import type { PhotoProgress } from '@/actions/reports/photos';
import {
  BLANK_CLAIM,
  REPORT_PHOTOS,
  type ReportRequest,
  type ReportSelection,
} from '@/core/reports/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { reportCopy as copy } from '@/i18n/reports';
import { sheetExportCopy } from '@/i18n/spreadsheet';
import { readSelectionTotals } from '@/repositories/reports';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/ChoiceField';
import { FieldNote } from '@/ui/Field';
import { Card, Section } from '@/ui/layout';
import { CheckRow } from '@/ui/ListRow';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { showFailure } from '@/ui/toast';

import { ClaimFields } from './ClaimFields';
import { useHandedIds } from '../items/openExport';
import { EVERYTHING, SelectionField } from './SelectionField';
import { SpreadsheetFooter } from './SpreadsheetFooter';

function SelectionTotals({ selection }: { selection: ReportSelection }): ReactElement {
  const { money, scope } = useOwnerSetup();
  const { data } = useLiveRead(readSelectionTotals, [selection, scope]);
  return (
    <AppText variant="smallStrong" tone="muted" centered testID="export-totals">
      {data ? copy.summary(data.count, money.format(data.totalMinor)) : commonCopy.loading}
    </AppText>
  );
}

export function ExportScreen(): ReactElement {
  const ids = useHandedIds();
  const app = useApp();
  const { properties } = useOwnerSetup().scope.catalog;
  const [request, setRequest] = useState<ReportRequest>({
    kind: 'inventory',
    selection: ids ? { ids } : EVERYTHING,
    photos: true,
    locations: false,
    propertyIds: [],
    claim: BLANK_CLAIM,
  });
  const [asSheet, setAsSheet] = useState(false);
  const { kind, selection, claim, propertyIds } = request;
  const change = (changes: Partial<ReportRequest>): void =>
    setRequest((current) => ({ ...current, ...changes }));

  const { run, busy, errors } = useAction(['selection', 'incidentDate']);
  const [progress, setProgress] = useState<PhotoProgress>({ done: 0, all: 0 });
  const [exportedClaim, setExportedClaim] = useState(BLANK_CLAIM);
  useLeaveGuard(claim !== exportedClaim && Object.values(claim).some(Boolean));
  const job = useRef<AbortController>(null);
  const stop = (): void => job.current?.abort();
  useEffect(() => () => job.current?.abort(), []);

  async function create(): Promise<void> {
    job.current = new AbortController();
    setProgress({ done: 0, all: 0 });
    const { signal } = job.current;
    const made = await exportReport(app, request, { signal, onProgress: setProgress });
    if (made && kind === 'claim') setExportedClaim(claim);
    if (made?.missingPhotos) showFailure(copy.photosMissing(made.missingPhotos));
  }

  const { done, all } = progress;
  const footer = busy ? (
    <>
      <Progress
        label={done < all ? copy.preparing(done, all) : copy.layingOut}
        share={(done + 1) / (all + 2)}
      />
      <Button variant="plain" label={commonCopy.cancel} onPress={stop} />
    </>
  ) : (
    <>
      <FieldNote error={errors.selection ?? errors.incidentDate} />
      <SelectionTotals selection={selection} />
      <Button label={copy.create} onPress={() => void run(create)} />
    </>
  );

  const whatToExport = (
    <>
      <Segments<typeof kind | 'sheet'>
        label={copy.kind}
        options={optionsFrom({ ...copy.kinds, sheet: sheetExportCopy.kind })}
        value={asSheet ? 'sheet' : kind}
        onChange={(next) => {
          setAsSheet(next === 'sheet');
          if (next !== 'sheet') change({ kind: next });
        }}
      />
      <SelectionField value={selection} onChange={(next) => change({ selection: next })} />
    </>
  );
  if (asSheet) {
    return (
      <Screen title={copy.title} footer={<SpreadsheetFooter selection={selection} />}>
        {whatToExport}
        <FieldNote hint={sheetExportCopy.holds} />
      </Screen>
    );
  }

  return (
    <Screen title={copy.title} footer={footer}>
      {whatToExport}
      {kind === 'claim' && (
        <ClaimFields
          claim={claim}
          dateError={errors.incidentDate}
          onChange={(next) => change({ claim: next })}
        />
      )}
      <Section title={copy.include}>
        <Card flush>
          <CheckRow
            title={copy.photos}
            subtitle={copy.photoRules[kind](REPORT_PHOTOS[kind].most)}
            checked={request.photos}
            onChange={(photos) => change({ photos })}
          />
          <CheckRow
            title={copy.locations}
            checked={request.locations}
            onChange={(locations) => change({ locations })}
          />
          {properties.map(({ id, name }) => (
            <CheckRow
              key={id}
              title={name}
              checked={propertyIds.includes(id)}
              onChange={(ticked) =>
                change({
                  propertyIds: ticked
                    ? [...propertyIds, id]
                    : propertyIds.filter((other) => other !== id),
                })
              }
            />
          ))}
        </Card>
        <FieldNote hint={copy.privacy} />
      </Section>
    </Screen>
  );
}
