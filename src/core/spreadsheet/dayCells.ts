import { addDays, FIRST_DAY } from '../days';
import type { Day } from '../model';
import { accept, reject, type Parsed } from '../parsed';
import { fold } from '../search/fold';
import type { Cell, Clue, DayOrder } from './model';

// English, German, French and Spanish, without accents.
const MONTH_NAMES = [
  'january januar janner janvier enero',
  'february februar fevrier febrero',
  'march marz mrz mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto',
  'september septembre septiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
].map((names) => names.split(' '));

const CLOCK = /(?:t|,? )\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})[.日]?$/;
const YEAR_LAST = /^(\d{1,2}) ?([-/.]) ?(\d{1,2}) ?\2 ?(\d\d|\d{4})$/;
const DAY_THEN_NAME =
  /^(?:[a-z]+\.?,? )?(\d{1,2})(?:st|nd|rd|th|er)?[-/. ]+(?:de |of )?([a-z]{3,})[-/., ]+(?:del? )?(\d\d|\d{4})$/;
const NAME_THEN_DAY =
  /^(?:[a-z]+,? )?([a-z]{3,})[-. ]+(\d{1,2})(?:st|nd|rd|th)?[-, ]+(\d\d|\d{4})$/;
const UNBROKEN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const LONGEST_DAY = 60;
// Spreadsheets count days from here. Five digits reach from 1927 to 2064.
const SERIAL_START: Day = '1899-12-30';
const SERIAL = /^[1-5]\d{4}(?:\.\d+)?$/;

export interface DayRules {
  order: DayOrder;
  /** A year of two digits is the last such up to this one. */
  latestYear: number;
}

const bare = (cell: Cell): string => fold(String(cell).slice(0, LONGEST_DAY)).replace(CLOCK, '');

const monthNumber = (start = ''): string =>
  String(1 + MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(start))));

function yearMonthDay(text: string, order: DayOrder): (string | undefined)[] {
  let found = YEAR_FIRST.exec(text) ?? UNBROKEN.exec(text);
  if (found) return found.slice(1);
  if ((found = YEAR_LAST.exec(text))) {
    return order === 'dayFirst' ? [found[4], found[3], found[1]] : [found[4], found[1], found[3]];
  }
  if ((found = DAY_THEN_NAME.exec(text))) return [found[3], monthNumber(found[2]), found[1]];
  if ((found = NAME_THEN_DAY.exec(text))) return [found[3], monthNumber(found[1]), found[2]];
  return [];
}

/** Reads a day as spreadsheets show it. A time after it is passed over, so no zone can move it. */
export function readDayCell(cell: Cell, { order, latestYear }: DayRules): Parsed<Day> {
  const text = bare(cell);
  if (SERIAL.test(text)) return accept(addDays(SERIAL_START, Math.floor(Number(text))));
  const [year = '', month = '', date = ''] = yearMonthDay(text, order);
  const fullYear = year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  // `parseDay` would tell the same, at many times the cost for each of thousands of cells.
  const time = new Date(Date.UTC(Number(fullYear), Number(month) - 1, Number(date)));
  const exists = day >= FIRST_DAY && time.getUTCMonth() + 1 === Number(month);
  return exists ? accept(day) : reject({ kind: 'notADate' });
}

/** A bare number is a day only in a column that is known to hold days. */
export function looksLikeDay(cell: Cell): boolean {
  const reads = (order: DayOrder): boolean => readDayCell(cell, { order, latestYear: 2099 }).ok;
  return Number.isNaN(Number(cell)) && (reads('dayFirst') || reads('monthFirst'));
}

export function dayOrderClue(cell: Cell): Clue {
  const [, first, mark, second] = YEAR_LAST.exec(bare(cell)) ?? [];
  const [a, b] = [Number(first), Number(second)];
  if (!a || !b || a === b || Math.min(a, b) > 12) return null;
  if (Math.max(a, b) > 12) return { shows: a > b ? 'dayFirst' : 'monthFirst' };
  return { open: true, likely: mark === '.' ? 'dayFirst' : undefined };
}

export function dayOrderOf(localeTag: string): DayOrder {
  const format = new Intl.DateTimeFormat(localeTag, { timeZone: 'UTC' });
  const shown = fold(format.format(Date.UTC(2000, 10, 25)));
  return shown.indexOf('11') < shown.indexOf('25') ? 'monthFirst' : 'dayFirst';
}
