import type { PropertyDef } from '@/core/model';
import {
  COLUMN_SPECS,
  GROUP_FIELDS,
  isField,
  type Cell,
  type SheetColumn,
} from '@/core/spreadsheet/model';

import {
  cellReader,
  specOfProperty,
  type CellReader,
  type ReadingRules,
  type ValueSpec,
} from './cellReaders';
import { isOwnExport } from './columns';
import { settleNotation, surveyOf, type NotationQuestion, type Survey } from './notations';
import type { propertyFinder } from './properties';
import { visitPaced } from './rows';
import type { Table } from './table';

/** A column whose cells each give one value of an item. */
export interface ValueColumn {
  column: SheetColumn;
  spec: ValueSpec;
  property?: PropertyDef;
  read: CellReader;
  question?: NotationQuestion;
}

/** Looks through each such column whole, to settle its type and its notation. */
export async function valueColumnsOf(
  { columns, rows }: Table,
  findProperty: ReturnType<typeof propertyFinder>,
  rules: ReadingRules,
): Promise<ValueColumn[]> {
  async function distinctCells(index: number): Promise<Set<Cell>> {
    const distinct = new Set<Cell>();
    await visitPaced(rows, ({ cells }) => distinct.add(cells[index] ?? ''));
    distinct.delete('');
    return distinct;
  }

  const surveyed: (Omit<ValueColumn, 'read'> & { survey: Survey | null })[] = [];
  for (const column of columns) {
    const { use, index, heading } = column;
    if (use === 'property') {
      const cells = await distinctCells(index);
      const property = await findProperty(heading, cells);
      const spec = specOfProperty(property);
      const survey = await surveyOf(spec, async () => cells, rules.currency);
      surveyed.push({ column, spec, property, survey });
    } else if (isField(use) && use !== 'notes' && !(use in GROUP_FIELDS)) {
      const spec = COLUMN_SPECS[use];
      const survey = await surveyOf(spec, () => distinctCells(index), rules.currency);
      surveyed.push({ column, spec, survey });
    }
  }

  const file = { surveys: surveyed.map(({ survey }) => survey), isOwn: isOwnExport(columns) };
  return surveyed.map(({ survey, ...value }) => {
    const { notation, question } = survey ? settleNotation(value.column, survey, file, rules) : {};
    return { ...value, question, read: cellReader(value.spec, notation, rules) };
  });
}
