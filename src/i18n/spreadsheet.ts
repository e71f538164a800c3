import type { PropertyType } from '@/core/model';
import type { ColumnUse } from '@/core/spreadsheet/model';

import { itemCopy } from './items';

const { category, location, purchasePrice, currentValue, ...sameNamed } = itemCopy.fields;

/** A field's label is also its heading in an export. */
export const COLUMN_LABELS: Record<ColumnUse, string> = {
  ...sameNamed,
  categoryId: category,
  locationId: location,
  purchasePriceMinor: purchasePrice,
  currentValueMinor: currentValue,
  valueSource: 'Source of the value',
  valueNote: 'Note on the value',
  noticeUnit: itemCopy.editor.noticeUnit,
  goneReason: 'No longer mine',
  lentTo: 'Lent to',
  goneOn: 'No longer mine since',
  valueUpdatedAt: 'Valued at (UTC)',
  createdAt: 'Added to inventory (UTC)',
  id: 'Personal Inventory ID',
  rowKind: 'Tells locations from items',
  property: 'A property',
  leftOut: 'Left out',
};

/** In brackets after a property's name, as in "Year (number)". */
export const TYPE_SUFFIXES: Record<PropertyType, string> = {
  text: ' (text)',
  number: ' (number)',
  date: ' (date)',
  boolean: ' (yes/no)',
  choice: ' (choice)',
};

export const sheetExportCopy = {
  kind: 'Spreadsheet (CSV)',
  holds:
    'One row for each item, with every field and property, locations included. “All items” includes what is no longer yours. Photos and invoices are only in a backup.',
  create: 'Create CSV',
  writing: 'Writing the rows',
  fileName: (day: string): string => `Inventory ${day}.csv`,
};
