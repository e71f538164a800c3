import { useState, type ReactElement } from 'react';

import { withSheet, type ImportPreview, type ImportSource } from '@/actions/spreadsheet/previewing';
import {
  COLUMN_FIELDS,
  withColumnChanged,
  type ColumnUse,
  type SheetColumn,
} from '@/core/spreadsheet/model';
import { importCopy as copy } from '@/i18n/importing';
import { COLUMN_LABELS } from '@/i18n/spreadsheet';
import { ChoiceField } from '@/ui/ChoiceField';
import { Card, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { PickerField, PickerSheet } from '@/ui/Picker';

import type { ImportFlow } from './useImport';

const USES: ColumnUse[] = ['property', 'leftOut', ...COLUMN_FIELDS, 'rowKind'];
const USE_OPTIONS = USES.map((value) => ({ value, label: COLUMN_LABELS[value] }));

export interface ReviewProps {
  preview: ImportPreview;
  onChange: ImportFlow['change'];
}

function withColumn({ table, ...source }: ImportSource, column: SheetColumn): ImportSource {
  return { ...source, table: { ...table, columns: withColumnChanged(table.columns, column) } };
}

/** What the file leaves open, each with the likelier answer chosen. */
export function SheetQuestions({ preview, onChange }: ReviewProps): ReactElement {
  const { source, questions } = preview;
  const { sheets, sheet, table } = source;
  return (
    <>
      {sheets.length > 1 && (
        <PickerField
          label={copy.worksheet}
          hint={copy.oneSheetAtATime(sheets.length)}
          options={sheets.map(({ name }) => ({ value: name, label: name }))}
          value={sheet.name}
          onChange={(chosen) =>
            onChange(withSheet(source, sheets.find(({ name }) => name === chosen) ?? sheet))
          }
        />
      )}
      {table.doubtfulRow !== null && (
        <ChoiceField
          label={copy.firstRow(table.doubtfulRow)}
          options={[
            { value: true, label: copy.firstRowHolds.headings },
            { value: false, label: copy.firstRowHolds.item },
          ]}
          value={table.hasHeadings}
          onChange={(hasHeadings) => onChange(withSheet(source, sheet, hasHeadings))}
        />
      )}
      {questions.map(({ column, cell, options, taken }) => (
        <ChoiceField
          key={column.index}
          label={column.heading}
          hint={copy.question(column.heading, cell)}
          options={options.map((value) => ({ value, label: copy.notations[value] }))}
          value={taken}
          onChange={(notation) => onChange(withColumn(source, { ...column, notation }))}
        />
      ))}
    </>
  );
}

export function ColumnUses({ preview: { source }, onChange }: ReviewProps): ReactElement {
  const [open, setOpen] = useState<SheetColumn | null>(null);
  return (
    <Section title={copy.columns}>
      <Card flush>
        {source.table.columns.map((column) => (
          <ListRow
            key={column.index}
            title={column.heading}
            subtitle={copy.example(column.example)}
            detail={COLUMN_LABELS[column.use]}
            onPress={() => setOpen(column)}
          />
        ))}
      </Card>
      {open && (
        <PickerSheet
          title={open.heading}
          options={USE_OPTIONS}
          value={open.use}
          onChange={(use) => onChange(withColumn(source, { ...open, use: use as ColumnUse }))}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
