import Papa from 'papaparse';

import { parseDay } from '@/core/days';
import { LIMITS } from '@/core/limits';
import { moneyFor } from '@/core/money';
import { parseWholeNumber } from '@/core/numbers';
import { optional, type Parsed } from '@/core/parsed';
import { cleanText, clipLine } from '@/core/text';
import { describeProblem } from '@/i18n/problems';

import type { Seed } from './fill';
import { LOCALES } from './locales';

const parseQuantity = (text: string): Parsed<number> =>
  parseWholeNumber(text, LOCALES.us, { min: 1, max: LIMITS.quantity });

/** Reads the columns that docs/finding.md lists for `eval:search`. Only `name` is needed. */
export function seedsFromCsv(csv: string): Seed[] {
  const money = moneyFor('USD', LOCALES.us);
  const { data, errors, meta } = Papa.parse<Record<string, string | undefined>>(cleanText(csv), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  if (!meta.fields?.includes('name')) throw new Error('The first line has no "name" column.');
  const fail = (row: number, cause: string): Error => new Error(`Product ${row + 1}: ${cause}`);
  const broken = errors.find(({ type, code }) => type === 'Quotes' || code === 'TooManyFields');
  if (broken) throw fail(broken.row ?? 0, broken.message);

  return data.map((row, index) => {
    const line = (column: string, limit: number): string => clipLine(row[column] ?? '', limit);
    const name = line('name', LIMITS.nameLength);
    if (name === '') throw fail(index, 'the name is empty.');
    function parsed<T>(column: string, parse: (text: string) => Parsed<T>): T | null {
      const cell = optional(row[column] ?? '', parse);
      if (cell.ok) return cell.value;
      throw fail(index, `${column} "${row[column]}". ${describeProblem(cell.problem)}`);
    }
    const model = line('model', LIMITS.propertyTextLength);
    return {
      name,
      brand: line('brand', LIMITS.nameLength) || null,
      category: line('category', LIMITS.labelLength),
      location: line('location', LIMITS.nameLength),
      quantity: parsed('quantity', parseQuantity) ?? 1,
      purchaseDate: parsed('purchase date', parseDay),
      purchasePriceMinor: parsed('price', money.parse),
      currentValueMinor: parsed('current value', money.parse),
      warrantyEnd: parsed('warranty end', parseDay),
      expiryDate: parsed('expiry date', parseDay),
      contractEnd: parsed('contract end', parseDay),
      barcode: line('barcode', LIMITS.barcodeLength) || null,
      notes: cleanText((row.notes ?? '').slice(0, LIMITS.notesLength)) || null,
      values: model ? { Model: model } : undefined,
    };
  });
}
