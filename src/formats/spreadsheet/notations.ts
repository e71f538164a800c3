import { minorDigits } from '@/core/money';
import { dayOrderClue, dayOrderOf } from '@/core/spreadsheet/dayCells';
import type { Cell, Clue, Notation, SheetColumn } from '@/core/spreadsheet/model';
import { decimalMarkClue } from '@/core/spreadsheet/numberCells';

import type { ReadingRules, ValueSpec } from './cellReaders';
import { visitPaced } from './rows';

const DAY_ORDERS: readonly Notation[] = ['dayFirst', 'monthFirst'];
const DECIMAL_MARKS: readonly Notation[] = ['point', 'comma'];

/** What a column's cells show of its notation. */
export interface Survey {
  options: readonly Notation[];
  /** How many different cells show each. */
  shown: Map<Notation, number>;
  /** A cell that can be read both ways. */
  open?: { cell: string; likely?: Notation };
}

export interface NotationQuestion {
  column: SheetColumn;
  cell: string;
  options: readonly Notation[];
  taken: Notation;
}

export async function surveyOf(
  { type }: ValueSpec,
  cellsOf: () => Promise<Iterable<Cell>>,
  currency: string,
): Promise<Survey | null> {
  if (type !== 'day' && type !== 'amount' && type !== 'whole' && type !== 'number') return null;
  const hasThreeDecimals = type === 'number' || (type === 'amount' && minorDigits(currency) === 3);
  const clueOf = (cell: Cell): Clue =>
    type === 'day' ? dayOrderClue(cell) : decimalMarkClue(cell, hasThreeDecimals);
  const survey: Survey = { options: type === 'day' ? DAY_ORDERS : DECIMAL_MARKS, shown: new Map() };
  await visitPaced(await cellsOf(), (cell) => {
    const clue = clueOf(cell);
    if (clue && 'shows' in clue)
      survey.shown.set(clue.shows, 1 + (survey.shown.get(clue.shows) ?? 0));
    else if (clue) survey.open ??= { cell: String(cell), likely: clue.likely };
  });
  return survey;
}

const onlyOne = (notations: Iterable<Notation>): Notation | undefined => {
  const [first, second] = new Set(notations);
  return second ? undefined : first;
};

/** A column's own cells decide. If they do not, the owner is asked, and the likelier is offered. */
export function settleNotation(
  column: SheetColumn,
  { options, shown, open }: Survey,
  { surveys, isOwn }: { surveys: readonly (Survey | null)[]; isOwn: boolean },
  { locale }: ReadingRules,
): { notation?: Notation; question?: NotationQuestion } {
  const commonest = [...shown].sort(([, a], [, b]) => b - a)[0]?.[0];
  if (shown.size === 1 || !open) return { notation: commonest };
  // Our own export groups no thousands.
  if (isOwn && options === DECIMAL_MARKS && !open.likely) {
    return { notation: open.cell.includes(',') ? 'comma' : 'point' };
  }
  const elsewhere = surveys.flatMap((other) =>
    other?.options === options ? [...other.shown.keys()] : [],
  );
  const ofDevice = locale.decimalMark === ',' ? 'comma' : 'point';
  const taken =
    options.find((option) => option === column.notation) ??
    commonest ??
    open.likely ??
    onlyOne(elsewhere) ??
    (options === DAY_ORDERS ? dayOrderOf(locale.tag) : ofDevice);
  return { notation: taken, question: { column, cell: open.cell, options, taken } };
}
