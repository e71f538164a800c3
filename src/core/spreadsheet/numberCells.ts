import { minorDigits, toMajor, toMinor, type Money } from '../money';
import { toAsciiDigits, type NumberMarks } from '../numbers';
import type { Parsed } from '../parsed';
import type { Cell, Clue, DecimalMark } from './model';

export const MARKS: Record<DecimalMark, NumberMarks> = {
  point: { decimalMark: '.', groupMark: ',' },
  comma: { decimalMark: ',', groupMark: '.' },
};

const WITH_EXPONENT = /^-?\d+(?:[.,]\d+)?e[+-]?\d{1,3}$/i;
const CALCULATED = /^\d{1,15}[.,]\d{4,}$/;
const DIGITS_AND_MARKS = /\d[\d.,]*\d/;

/** Text that reads as the cell's number under `marks`. */
export function numberText(cell: Cell, marks: NumberMarks): string {
  if (typeof cell === 'string' && !WITH_EXPONENT.test(cell)) return cell;
  return String(Number(String(cell).replace(',', '.'))).replace('.', marks.decimalMark);
}

/** What a formula has left with more decimals than the currency has is rounded, as it was shown. */
export function readAmountCell(cell: Cell, money: Money, marks: NumberMarks): Parsed<number> {
  const { currency } = money;
  const text = numberText(cell, marks);
  const isCalculated =
    CALCULATED.test(text) ||
    (typeof cell === 'number' && Number(cell.toFixed(minorDigits(currency))) !== cell);
  if (!isCalculated) return money.parse(text);
  const rounded = toMajor(toMinor(text.replace(',', '.'), currency), currency);
  return money.parse(numberText(Number(rounded), marks));
}

/** With `hasThreeDecimals` false, "1,299" is likely to mean thousands. */
export function decimalMarkClue(cell: Cell, hasThreeDecimals: boolean): Clue {
  if (typeof cell === 'number' || WITH_EXPONENT.test(cell)) return null;
  const [digits = ''] = DIGITS_AND_MARKS.exec(toAsciiDigits(cell.slice(0, 60))) ?? [];
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0) return null;
  const last = digits.charAt(at);
  const [mark, other] =
    last === '.' ? (['point', 'comma'] as const) : (['comma', 'point'] as const);
  if (digits.indexOf(last) < at) return digits.length - at === 4 ? { shows: other } : null;
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return { shows: mark };
  return { open: true, likely: hasThreeDecimals ? undefined : other };
}

/** The likeliest number in a cell by itself, to compare columns by. An empty cell gives 0. */
export function likelyNumber(cell: Cell): number {
  if (typeof cell === 'number') return cell;
  const clue = decimalMarkClue(cell, false);
  const hasComma = clue && ('shows' in clue ? clue.shows : clue.likely) === 'comma';
  return Number(cell.replace(hasComma ? /[^\d,]/g : /[^\d.]/g, '').replace(',', '.'));
}
