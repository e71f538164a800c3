import Papa from 'papaparse';

import { LIMITS } from '@/core/limits';
import { moneyFor } from '@/core/money';
import { optional } from '@/core/parsed';
import { cleanText, clipLine } from '@/core/text';
import { describeProblem } from '@/i18n/problems';

import type { Seed } from './fill';
import { LOCALES } from './locales';

/** Reads columns `name,brand,category,price,barcode,model,notes,location`; only `name` is needed. */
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
    const price = optional(row.price ?? '', money.parse);
    if (!price.ok) throw fail(index, `price "${row.price}". ${describeProblem(price.problem)}`);
    const model = line('model', LIMITS.propertyTextLength);
    return {
      name,
      brand: line('brand', LIMITS.nameLength) || null,
      category: line('category', LIMITS.labelLength),
      location: line('location', LIMITS.nameLength),
      purchasePriceMinor: price.value,
      barcode: line('barcode', LIMITS.barcodeLength) || null,
      notes: cleanText((row.notes ?? '').slice(0, LIMITS.notesLength)) || null,
      values: model ? { Model: model } : undefined,
    };
  });
}
