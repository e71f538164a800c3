import { ITEM_FIELDS, type FieldSpec, type FieldsWith } from '../itemFields';
import type { GroupKind } from '../model';

export const IMPORT_LIMITS = {
  fileBytes: 100e6,
  /** The parts of an .xlsx that are read, with its shared texts written out. */
  unpackedBytes: 300e6,
  styleBytes: 20e6,
  rows: 250_000,
  columns: 1000,
  cells: 10e6,
  rowLength: 2e6,
} as const;

/** Only an .xlsx has numbers, and those need no guess at their decimal mark. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program counts it. */
  number: number;
  cells: Cell[];
}

/** Without its empty rows. */
export interface Worksheet {
  name: string;
  rows: SheetRow[];
}

export type ColumnSpec = FieldSpec | { type: 'instant' };

/** What a column can hold of an item, in the order of an export. */
export const COLUMN_SPECS = {
  ...ITEM_FIELDS,
  valueUpdatedAt: { type: 'instant' },
  createdAt: { type: 'instant' },
  id: { type: 'id' },
} as const satisfies Record<string, ColumnSpec>;

export type ColumnField = keyof typeof COLUMN_SPECS;
export const COLUMN_FIELDS = Object.keys(COLUMN_SPECS) as ColumnField[];

/** A `rowKind` column tells the rows that are places from those that are items. */
export type ColumnUse = ColumnField | 'rowKind' | 'property' | 'leftOut';

export const isField = (use: ColumnUse): use is ColumnField => use in COLUMN_SPECS;

export const GROUP_FIELDS: Record<FieldsWith<{ type: 'id' }>, GroupKind> = {
  categoryId: 'category',
  locationId: 'location',
};

export type DayOrder = 'dayFirst' | 'monthFirst';
export type DecimalMark = 'point' | 'comma';
/** How a column writes its days or its numbers. */
export type Notation = DayOrder | DecimalMark;

/** What one cell shows of its column's notation. An open cell can be read both ways. */
export type Clue = { shows: Notation } | { open: true; likely?: Notation } | null;

export interface SheetColumn {
  index: number;
  heading: string;
  /** Its first value. */
  example: string;
  use: ColumnUse;
  /** Orders the columns that share a use, such as a room and a shelf. */
  rank: number;
  /** The owner's answer, where the cells leave it open. */
  notation?: Notation;
}

/** Counts work as done, and lets the screen draw. */
export type Advance = (amount: number) => Promise<void>;

/** Places are joined into a path, and notes into lines. */
export const takesSeveralColumns = (use: ColumnUse): boolean =>
  use === 'locationId' || use === 'notes' || use === 'property' || use === 'leftOut';

/** A column that loses its field to the changed one becomes a property. */
export function withColumnChanged(
  columns: readonly SheetColumn[],
  changed: SheetColumn,
): SheetColumn[] {
  return columns.map((column) => {
    if (column.index === changed.index) return changed;
    const isOusted = column.use === changed.use && !takesSeveralColumns(column.use);
    return isOusted ? { ...column, use: 'property' } : column;
  });
}
