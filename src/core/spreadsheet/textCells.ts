import { PATH_SEPARATOR } from '../locations';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const FORMULA = '[=+\\-@＝＋－＠]';
const NUMBER_OR_DAY = '(?![1-9]\\d{0,10}$)[$€£(.,]?\\d[\\d\\s.,:/%$€£)e+-]*$';
const OTHER_VALUE = `(?:true|false|${MONTH}[ -]?\\d{1,4}|\\d{1,2}[ -]?(?:${MONTH}|[ap]m))$`;
// Apostrophes before such text count too, so that taking one off always gives the text back.
const CONVERTED = new RegExp(`^'*(?:${FORMULA}|${NUMBER_OR_DAY}|${OTHER_VALUE})`, 'i');

/** Puts an apostrophe before text that a spreadsheet program would run, round or make a date of. */
export const markAsText = (text: string): string => (CONVERTED.test(text) ? `'${text}` : text);

/** Undoes `markAsText`, and the `="007"` with which other apps keep a leading zero. */
export function unmarkText(cell: string): string {
  if (cell[0] === "'") return CONVERTED.test(cell) ? cell.slice(1) : cell;
  return cell[0] === '=' ? (/^="([^"]*)"$/.exec(cell)?.[1] ?? cell) : cell;
}

/** A separator within a name is doubled. */
export const writePath = (names: readonly string[]): string =>
  names.map((name) => name.replaceAll('›', '››')).join(PATH_SEPARATOR);

export const readOwnPath = (cell: string): string[] =>
  cell.split(PATH_SEPARATOR).map((name) => name.replaceAll('››', '›'));

/** A slash parts names only between spaces: "Bath/WC" is one room. */
export const readOthersPath = (cell: string): string[] => cell.split(/ \/ |[>›]/);
