import { Refusal } from '@/core/refusal';
import { IMPORT_LIMITS, type Cell, type SheetRow } from '@/core/spreadsheet/model';
import { unmarkText } from '@/core/spreadsheet/textCells';
import { importCopy } from '@/i18n/importing';
import { yieldToScreen } from '@/services/pacing';

const BETWEEN_RESTS = 50;

/** Told apart from the ZIP reader's refusals, which speak of backups. */
export class SheetRefusal extends Refusal {}

export function requireWithin(limit: keyof typeof IMPORT_LIMITS, amount: number): void {
  const most = IMPORT_LIMITS[limit];
  if (amount > most) throw new SheetRefusal(importCopy.refusals.past[limit](most));
}

export type AddRow = (rows: SheetRow[], number: number, cells: readonly Cell[]) => void;

/** Tidies the rows of one file, passes over the empty ones, and keeps the file within the limits. */
export function rowCollector(): AddRow {
  let rowCount = 0;
  let cellCount = 0;
  return (rows, number, raw) => {
    const cells = raw.map((cell) => (typeof cell === 'string' ? unmarkText(cell.trim()) : cell));
    while (cells.at(-1) === '') cells.pop();
    if (cells.length === 0) return;
    requireWithin('columns', cells.length);
    requireWithin('rows', (rowCount += 1));
    requireWithin('cells', (cellCount += cells.length));
    rows.push({ number, cells });
  };
}

/** Goes through a long list without holding up the screen. */
export async function visitPaced<T>(
  values: Iterable<T>,
  visit: (value: T) => void,
  rest: (done: number) => Promise<void> = yieldToScreen,
): Promise<void> {
  let done = 0;
  for (const value of values) {
    visit(value);
    if ((done += 1) % BETWEEN_RESTS === 0) await rest(BETWEEN_RESTS);
  }
}
