import * as z from 'zod/mini';

import { LIMITS } from '@/core/limits';
import type { Day, DeviceLocale, PropertyDef } from '@/core/model';
import { moneyFor } from '@/core/money';
import { parseNumber, parseWholeNumber } from '@/core/numbers';
import { accept, reject, type Parsed } from '@/core/parsed';
import { NO, parsePropertyValue, YES } from '@/core/properties';
import { readDayCell } from '@/core/spreadsheet/dayCells';
import type { Cell, ColumnSpec, Notation } from '@/core/spreadsheet/model';
import { MARKS, numberText, readAmountCell } from '@/core/spreadsheet/numberCells';
import { parseLine, parseText } from '@/core/text';
import { GONE_WORDS, PIECES } from '@/i18n/spreadsheetHeadings';

import { keyOf, keysOf } from './headings';
import { yesOrNo } from './properties';

// How far ahead a year of two digits may lie.
const YEARS_AHEAD = { deadline: 60, other: 20 };
const LONGEST_VALUE = 200;
// The accounting format shows nothing as "$ -".
const DASH = /^[\p{Sc}\s]*[-–—]+[\p{Sc}\s]*$/u;
const ID = z.guid();
const INSTANT = z.iso.datetime();

export type ValueSpec =
  ColumnSpec | { type: 'number' } | { type: 'boolean' } | { type: 'choice'; choices: string[] };

export type CellReader = (cell: Cell) => Parsed<string | number | null>;

export interface ReadingRules {
  locale: DeviceLocale;
  currency: string;
  today: Day;
}

export function specOfProperty({ type, choices }: PropertyDef): ValueSpec {
  if (type === 'text') return { type: 'line', limit: LIMITS.propertyTextLength };
  if (type === 'date') return { type: 'day' };
  return type === 'choice' ? { type, choices } : { type };
}

const truthOf = (cell: Cell): string | undefined =>
  /^[01]$/.test(String(cell)) ? [NO, YES][Number(cell)] : yesOrNo(cell);

const chosen = (value: string | undefined): Parsed<string> =>
  value === undefined ? reject({ kind: 'notAChoice' }) : accept(value);

function optionReader(options: readonly string[]): CellReader {
  const otherWords: Partial<Record<string, string>> = GONE_WORDS;
  const byKey = new Map(
    options.flatMap((option) =>
      keysOf(`${option},${otherWords[option] ?? option}`).map((key) => [key, option]),
    ),
  );
  return (cell) => (truthOf(cell) === NO ? accept(null) : chosen(byKey.get(keyOf(cell))));
}

function plainReader(
  spec: ValueSpec,
  notation: Notation | undefined,
  { locale, currency, today }: ReadingRules,
): CellReader {
  const marks = MARKS[notation === 'comma' ? 'comma' : 'point'];
  switch (spec.type) {
    case 'line':
      return (cell) => parseLine(String(cell), spec.limit);
    case 'text':
      return (cell) => parseText(String(cell), spec.limit);
    case 'whole':
      return (cell) => {
        const text = numberText(cell, marks);
        return parseWholeNumber(text.replace(PIECES, '') || text, marks, spec);
      };
    case 'number':
      return (cell) => parseNumber(numberText(cell, marks), marks);
    case 'amount': {
      const money = moneyFor(currency, { ...locale, ...marks });
      return (cell) => readAmountCell(cell, money, marks);
    }
    case 'day': {
      const order = notation === 'monthFirst' ? notation : 'dayFirst';
      const latestYear = parseInt(today) + YEARS_AHEAD['deadline' in spec ? 'deadline' : 'other'];
      return (cell) => readDayCell(cell, { order, latestYear });
    }
    case 'instant':
      return (cell) =>
        INSTANT.safeParse(cell).success
          ? accept(new Date(cell).toISOString())
          : reject({ kind: 'notADate' });
    case 'id':
      return (cell) => chosen(ID.safeParse(cell).data?.toLowerCase());
    case 'option':
      return optionReader(spec.options);
    case 'boolean':
      return (cell) => chosen(truthOf(cell));
    case 'choice':
      return (cell) => parsePropertyValue(spec, String(cell), marks);
  }
}

/** Reads the cells of one column that are not empty. */
export function cellReader(...column: Parameters<typeof plainReader>): CellReader {
  const read = plainReader(...column);
  const { type } = column[0];
  if (type === 'line' || type === 'text' || type === 'id') return read;

  function readValue(cell: Cell): ReturnType<CellReader> {
    const text = String(cell);
    if (text.length > LONGEST_VALUE) return reject({ kind: 'tooLong', limit: LONGEST_VALUE });
    const parsed = read(cell);
    return !parsed.ok && DASH.test(text) ? accept(null) : parsed;
  }
  // Days, amounts and choices repeat a lot.
  const known = new Map<Cell, ReturnType<CellReader>>();
  return (cell) => {
    let parsed = known.get(cell);
    if (!parsed) known.set(cell, (parsed = readValue(cell)));
    return parsed;
  };
}
