import { looksLikeDay } from '@/core/spreadsheet/dayCells';
import {
  COLUMN_SPECS,
  isField,
  takesSeveralColumns,
  type Cell,
  type SheetColumn,
  type SheetRow,
} from '@/core/spreadsheet/model';
import { likelyNumber } from '@/core/spreadsheet/numberCells';
import { COLUMN_LABELS } from '@/i18n/spreadsheet';
import { NAMING_HEADINGS, VAGUE_HEADINGS } from '@/i18n/spreadsheetHeadings';

import { candidatesFor, keyOf, keysOf, type Candidate } from './headings';
import { declaredProperty } from './properties';
import { visitPaced } from './rows';

const SAMPLE_ROWS = 100;
const VAGUE = keysOf(VAGUE_HEADINGS);
const NAMING = keysOf(NAMING_HEADINGS);
const HOMEBOX_LINK = /^hb\.url$/i;

type BareColumn = Pick<SheetColumn, 'index' | 'heading' | 'example'>;

export const hasLetters = (cell: Cell | undefined): boolean =>
  typeof cell === 'string' && /\p{L}/u.test(cell);

export const isOwnExport = (columns: readonly BareColumn[]): boolean =>
  columns.some(({ heading }) => keyOf(heading) === keyOf(COLUMN_LABELS.id));

/** The columns that can stand in for a missing name, best first. */
export function namingColumns(columns: readonly SheetColumn[]): SheetColumn[] {
  const place = ({ heading }: SheetColumn): number => NAMING.indexOf(keyOf(heading));
  return columns.filter((column) => place(column) >= 0).sort((a, b) => place(a) - place(b));
}

/** Whether the cells bear out a heading with two meanings. "Nombre" is a name, or a count. */
function fitsCells({ use }: Candidate, heading: string, cells: readonly Cell[]): boolean {
  const isShared = candidatesFor(heading).some((other) => other.use !== use);
  if (use === 'name' && isShared) return cells.some(hasLetters);
  if (use === 'quantity' && isShared) return !cells.some(hasLetters);
  if (!isField(use) || !VAGUE.includes(keyOf(heading))) return true;
  return (COLUMN_SPECS[use].type === 'day') === cells.some(looksLikeDay);
}

/** Amounts are per piece. One that is another column times the quantity gives way to that. */
function passOverLineTotals(
  columns: readonly SheetColumn[],
  cellsOf: (column: SheetColumn) => Cell[],
): void {
  const counted = columns.find(({ use }) => use === 'quantity');
  if (!counted) return;
  const numbersIn = (column: SheetColumn): number[] => cellsOf(column).map(likelyNumber);
  const pieces = numbersIn(counted);
  for (const column of columns) {
    const { use } = column;
    if (!isField(use) || COLUMN_SPECS[use].type !== 'amount') continue;
    const lines = numbersIn(column)
      .map((total, at) => ({ total, at, count: pieces[at] || 1 }))
      .filter(({ total }) => total > 0);
    if (!lines.some(({ count }) => count > 1)) continue;
    const perPiece = columns.find((other) => {
      if (other === column || other === counted) return false;
      const each = numbersIn(other);
      return lines.every(
        ({ total, at, count }) => Math.abs(total / count - (each[at] ?? 0)) < 0.01,
      );
    });
    if (perPiece?.use === 'property') perPiece.use = use;
    if (perPiece) column.use = 'property';
  }
}

/** Gives each field the column that fits it best. Any other column with values is a property. */
export async function guessUses(
  bare: readonly BareColumn[],
  rows: readonly SheetRow[],
): Promise<{ columns: SheetColumn[]; guessedName?: string }> {
  const columns = bare.map((column): SheetColumn => ({
    ...column,
    use: column.example ? 'property' : 'leftOut',
    rank: 0,
  }));
  const filled = columns.filter(({ example }) => example !== '');
  const topOf = ({ index }: SheetColumn): Cell[] =>
    rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[index] ?? '');
  const sampleOf = (column: SheetColumn): Cell[] => [column.example, ...topOf(column)];
  const isOwn = isOwnExport(bare);
  const isSortly = bare.some(({ heading }) => keyOf(heading) === 'entryname');

  const claims: (Candidate & { column: SheetColumn })[] = [];
  await visitPaced(filled, (column) => {
    const { heading } = column;
    if (HOMEBOX_LINK.test(heading)) claims.push({ column, use: 'rowKind', rank: 0 });
    // Sortly's Value is the price times the quantity.
    if ((isOwn && declaredProperty(heading)) || (isSortly && keyOf(heading) === 'value')) return;
    for (const candidate of candidatesFor(heading)) {
      if (fitsCells(candidate, heading, sampleOf(column))) claims.push({ ...candidate, column });
    }
  });
  const isTaken = (use: SheetColumn['use']): boolean => columns.some((other) => other.use === use);
  claims.sort((a, b) => a.rank - b.rank);
  // "Item/Description" is the name before it is a note.
  const naming = claims.filter(({ use }) => use === 'name');
  for (const { column, use, rank } of [...naming, ...claims]) {
    if (column.use === 'property' && (takesSeveralColumns(use) || !isTaken(use))) {
      Object.assign(column, { use, rank });
    }
  }
  if (!isOwn) passOverLineTotals(filled, topOf);

  const isWorded = (column: SheetColumn): boolean =>
    !column.heading.includes('#') && sampleOf(column).some(hasLetters);
  // "Item" may as well number the rows.
  const headed = columns.find(({ use }) => use === 'name');
  if (headed && (isOwn || isWorded(headed))) return { columns };

  const spare = filled.filter(({ use }) => use === 'property');
  const named = [
    ...naming.map(({ column }) => column).filter(isWorded),
    ...namingColumns(filled),
    headed,
    ...spare.filter(isWorded),
    ...filled.filter(isWorded),
    ...spare,
  ].find(Boolean);
  if (!named || named === headed) return { columns };
  if (headed) headed.use = 'property';
  named.use = 'name';
  return { columns, guessedName: named.heading };
}
