import type { Cell, SheetColumn, SheetRow, Worksheet } from '@/core/spreadsheet/model';
import { cleanLine } from '@/core/text';
import { importCopy } from '@/i18n/importing';
import { SUBTOTAL_LABEL, TOTAL_LABEL } from '@/i18n/spreadsheetHeadings';
import { yieldToScreen } from '@/services/pacing';

import { guessUses } from './columns';
import { countKnownHeadings } from './headings';
import { visitPaced } from './rows';

export const HEADING_SEARCH_ROWS = 30;

const FIGURE = /^\D{0,4}\d[\d.,'’\s]*\D{0,8}$/;
// What Homebox writes for a price, a date or a number that is not set.
const HOMEBOX_COLUMN = /^hb\.(?:\w+_(?:price|date|time|expires)|asset_id)$/i;
const HOMEBOX_BLANK = /^(?:0(?:[.,]0+)?$|000-000$|0001-)/;

const { remarks: say } = importCopy;

/** The rows of a sheet that are items, under their columns. */
export interface Table {
  rows: SheetRow[];
  columns: SheetColumn[];
  /** The number of the top row, where nothing shows whether that holds headings. */
  doubtfulRow: number | null;
  hasHeadings: boolean;
  remarks: string[];
}

export function leftOutRemark({ number, cells }: SheetRow, why: keyof typeof say.why): string {
  return say.leftOut(number, cells.filter((cell) => cell !== '').join(' · '), say.why[why]);
}

const widthOf = (cells: readonly Cell[]): number => cells.filter((cell) => cell !== '').length;

/** The row near the top that names the most fields. A title may name one, but it is narrow. */
export async function findHeadings({ rows }: Worksheet): Promise<{ at: number; known: number }> {
  const top = rows.slice(0, HEADING_SEARCH_ROWS);
  const widths = top.map(({ cells }) => widthOf(cells));
  const isWide = (at: number): boolean => 2 * (widths[at] ?? 0) > Math.max(...widths);
  let best = { at: widths.findIndex((_, at) => isWide(at)), known: 0 };
  for (const [at, { cells }] of top.entries()) {
    const known = countKnownHeadings(cells);
    // Further down, one such word is more likely a value, as "Art" is among categories.
    if (known > best.known && (known > 1 || at === best.at)) best = { at, known };
    await yieldToScreen();
  }
  return best;
}

/** "Total Kitchen" fills fewer cells than the item above it, and "Total Recall" does not. */
function totalIn(cells: readonly Cell[], above: SheetRow | undefined): 'sure' | 'maybe' | null {
  const isWording = (cell: Cell): boolean => cell !== '' && !FIGURE.test(String(cell));
  const label = String(cells.find(isWording));
  const isBare = TOTAL_LABEL.test(label);
  if (!(isBare || SUBTOTAL_LABEL.test(label)) || cells.filter(isWording).length > 1) return null;
  if (isBare) return 'sure';
  const width = widthOf(cells);
  return width > 1 && width < widthOf(above?.cells ?? []) ? 'sure' : 'maybe';
}

export async function tableOf(sheet: Worksheet, hasHeadings = true): Promise<Table> {
  const { at, known } = await findHeadings(sheet);
  const headings = (hasHeadings && sheet.rows[at]?.cells) || [];
  const above = hasHeadings ? sheet.rows.slice(0, at) : [];
  const remarks = above.map((row) => leftOutRemark(row, 'aboveHeadings'));
  const fromHomebox = [...headings.keys()].filter((at) => HOMEBOX_COLUMN.test(`${headings[at]}`));
  const rows: SheetRow[] = [];
  const examples: Cell[] = headings.map(() => '');

  await visitPaced(sheet.rows.slice(hasHeadings ? at + 1 : 0), (row) => {
    const { cells, number } = row;
    const total = totalIn(cells, rows.at(-1));
    if (total === 'sure') return remarks.push(leftOutRemark(row, 'total'));
    if (total === 'maybe') remarks.push(say.maybeTotal(number));
    if (headings.length > 1 && headings.every((heading, index) => heading === cells[index])) {
      return remarks.push(leftOutRemark(row, 'headingsAgain'));
    }
    if (hasHeadings && cells.length > headings.length) remarks.push(say.tooWide(number));
    for (const index of fromHomebox) if (HOMEBOX_BLANK.test(`${cells[index]}`)) cells[index] = '';
    cells.forEach((cell, index) => (examples[index] ||= String(cell)));
    return rows.push(row);
  });

  const { columns, guessedName } = await guessUses(
    examples.map((example, index) => ({
      index,
      heading: cleanLine(String(headings[index] ?? '')) || importCopy.untitled(index),
      example: String(example),
    })),
    rows,
  );
  if (known === 0) remarks.unshift(importCopy.noHeadings);
  else if (guessedName) remarks.unshift(say.guessedName(guessedName));
  return {
    rows,
    columns: columns.filter(({ index, example }) => example !== '' || headings[index]),
    doubtfulRow: known === 0 ? (sheet.rows[at]?.number ?? null) : null,
    hasHeadings,
    remarks,
  };
}
