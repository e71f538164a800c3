import Papa from 'papaparse';

import { parentNameOf } from '@/core/locations';
import type { DeviceLocale, Item, PropertyDef } from '@/core/model';
import { toMajor } from '@/core/money';
import { showNumber } from '@/core/numbers';
import { propertyValueToInput } from '@/core/properties';
import {
  COLUMN_FIELDS,
  COLUMN_SPECS,
  GROUP_FIELDS,
  type ColumnField,
  type ColumnSpec,
} from '@/core/spreadsheet/model';
import { markAsText, writePath } from '@/core/spreadsheet/textCells';
import { COLUMN_LABELS, TYPE_SUFFIXES } from '@/i18n/spreadsheet';
import type { QueryScope } from '@/repositories/query/scope';

// Without it, Excel reads the file in the region's old encoding.
const BYTE_ORDER_MARK = '\ufeff';
const SEMICOLON_DESPITE_POINT = ['CH', 'LI'];

interface WrittenColumn {
  heading: string;
  cellOf: (item: Item) => string;
}

export interface CsvWriter {
  head: string;
  linesOf: (items: readonly Item[]) => string;
}

/** Writes items with the separator and decimal mark of the region's spreadsheet programs. */
export function csvWriter({ catalog, currency }: QueryScope, locale: DeviceLocale): CsvWriter {
  const paths = new Map(
    Object.values(GROUP_FIELDS)
      .flatMap((kind) => catalog[kind])
      .map((group) => [group.id, writePath([parentNameOf(group), group.name].filter(Boolean))]),
  );

  function write(spec: ColumnSpec, value: string): string {
    switch (spec.type) {
      case 'line':
      case 'text':
        return markAsText(value);
      case 'id':
        return markAsText(paths.get(value) ?? value);
      case 'amount':
        return showNumber(toMajor(Number(value), currency), locale);
      case 'option':
        return value === spec.blank ? '' : value.replace(/[A-Z]/g, ' $&').toLowerCase();
      case 'whole':
      case 'day':
      case 'instant':
        return value;
    }
  }

  function fieldColumn(field: ColumnField): WrittenColumn {
    const spec = COLUMN_SPECS[field];
    return {
      heading: COLUMN_LABELS[field] + (spec.type === 'amount' ? ` (${currency})` : ''),
      cellOf: (item) => (item[field] === null ? '' : write(spec, String(item[field]))),
    };
  }

  function propertyColumn(property: PropertyDef): WrittenColumn {
    const { id, name, type } = property;
    return {
      heading: markAsText(name + TYPE_SUFFIXES[type]),
      cellOf: ({ properties: { [id]: value = '' } }) =>
        type === 'text' || type === 'choice'
          ? markAsText(value)
          : propertyValueToInput(property, value, locale),
    };
  }

  const columns = [...COLUMN_FIELDS.map(fieldColumn), ...catalog.properties.map(propertyColumn)];
  const usesSemicolon =
    locale.decimalMark === ',' || SEMICOLON_DESPITE_POINT.includes(locale.region ?? '');
  const lines = (rows: string[][]): string =>
    Papa.unparse(rows, {
      delimiter: usesSemicolon ? ';' : ',',
      // LibreOffice splits at all three unless it is told otherwise.
      quotes: (cell: string) => /[,;\t]/.test(cell),
    }) + '\r\n';

  return {
    head: BYTE_ORDER_MARK + lines([columns.map(({ heading }) => heading)]),
    linesOf: (items) => lines(items.map((item) => columns.map(({ cellOf }) => cellOf(item)))),
  };
}
