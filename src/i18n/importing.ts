import type { IMPORT_LIMITS, Notation } from '@/core/spreadsheet/model';

import { commonCopy, count, counted } from './common';

const { items } = commonCopy;
const LONGEST_QUOTE = 60;
const SPLIT_IT = 'Split it, and import each part.';

const quoted = (text: string): string =>
  `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

export const importCopy = {
  title: 'Import a spreadsheet',
  start: {
    title: 'Bring your list along',
    body: 'Choose a CSV, TSV or .xlsx file with one row for each item, such as an export from Homebox, Sortly or Snipe-IT. You see a preview before anything is added.',
    choose: 'Choose a file',
  },
  steps: { reading: 'Reading the file', checking: 'Checking the rows', adding: 'Adding the items' },
  anotherFile: 'Choose another file',
  worksheet: 'Sheet',
  oneSheetAtATime: (n: number): string =>
    `This file has ${count(n)} sheets. Import them one after another.`,
  firstRow: (row: number): string => `Row ${row} holds`,
  firstRowHolds: { headings: 'Headings', item: 'An item' },
  noHeadings: 'No heading was recognized. Check the use of each column.',
  question: (heading: string, cell: string): string =>
    `${quoted(cell)} in ${quoted(heading)} can be read in two ways.`,
  notations: {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    point: 'Decimal point: 1,234.50',
    comma: 'Decimal comma: 1.234,50',
  } satisfies Record<Notation, string>,
  firstItems: 'The first items',
  columns: 'Columns',
  example: (cell: string): string => (cell === '' ? 'Empty' : `Such as ${quoted(cell)}`),
  untitled: (index: number): string => `Column ${index + 1}`,
  toBeMade: { location: 'New locations', category: 'New categories', properties: 'New properties' },
  toCheck: (n: number): string => `To check (${count(n)})`,
  showMore: (n: number): string => `Show more (${count(n)} left)`,
  newItems: (n: number): string => (n === 0 ? 'Nothing new to add' : counted(n, 'new item')),
  alreadyThere: (n: number): string =>
    `${counted(n, 'row is', 'rows are')} already in your inventory, and will not be added again.`,
  gone: (n: number, headings: string[]): string =>
    `${items(n)} would arrive as no longer yours, and stay out of the list and the totals. If that is wrong, leave out ${headings.map(quoted).join(' and ')} under Columns.`,
  fitting: (fit: number, all: number): string =>
    `The free version has room for ${count(fit)} of these ${count(all)}. Import the file again later to add the rest.`,
  add: (n: number): string => `Import ${items(n)}`,
  addFirst: (n: number): string => `Import the first ${count(n)}`,
  done: {
    title: (n: number): string => `Imported ${items(n)}`,
    body: 'Undo takes them out again, with the locations, categories and properties made for them. It stays on this screen until your next import, or until you close the app.',
    show: 'Show items',
    undo: 'Undo import',
    undone: 'The import was undone.',
  },
  last: {
    added: (n: number, file: string): string => `You imported ${items(n)} from ${quoted(file)}.`,
    question: (n: number): Record<'title' | 'message' | 'confirm', string> => ({
      title: `Take out ${items(n)} again?`,
      message: 'Any photos, invoices and changes made since the import are deleted too.',
      confirm: 'Take out',
    }),
  },
  remarks: {
    cell: (row: number, heading: string, cell: string, cause: string): string =>
      `Row ${row}: ${heading} ${quoted(cell)} goes into the notes. ${cause}`,
    digitsLost: 'The spreadsheet program has cut its last digits. An .xlsx may still have them.',
    noBorrower: 'The row doesn’t say who has the item.',
    notesCut: (row: number, limit: number): string =>
      `Row ${row}: the notes are cut after ${count(limit)} characters.`,
    borrowedName: (row: number, name: string): string =>
      `Row ${row}: it has no name, and is called ${quoted(name)}.`,
    leftOut: (row: number, text: string, why: string): string =>
      `Row ${row}: ${quoted(text)} is left out, since ${why}.`,
    why: {
      aboveHeadings: 'it stands above the headings',
      headingsAgain: 'it repeats the headings',
      total: 'it is a total',
      nameless: 'it has no name',
    },
    maybeTotal: (row: number): string => `Row ${row}: it is taken as an item, but may be a total.`,
    tooWide: (row: number): string =>
      `Row ${row}: it has more cells than there are headings. Check that none has slipped.`,
    guessedName: (heading: string): string => `${quoted(heading)} was taken for the items’ names.`,
    otherCurrency: (heading: string, currency: string): string =>
      `${quoted(heading)} names another currency. Amounts are not converted, and will show as ${currency}.`,
  },
  refusals: {
    empty: 'This file has no rows to import.',
    notATable:
      'This file is not a spreadsheet that can be read. Save it as CSV or .xlsx, without a password.',
    damaged: 'This .xlsx file is damaged. Open it in a spreadsheet program and save it again.',
    openQuote: (row: number): string =>
      `Row ${row} has a quotation mark that is not closed. Mend it, and choose the file again.`,
    past: {
      fileBytes: (limit) => `This file is larger than ${limit / 1e6} MB. ${SPLIT_IT}`,
      unpackedBytes: (limit) => `This file unpacks to more than ${limit / 1e6} MB. ${SPLIT_IT}`,
      styleBytes: (limit) =>
        `This file has more than ${limit / 1e6} MB of formatting. Save it as CSV.`,
      rows: (limit) => `This file has more than ${count(limit)} rows. ${SPLIT_IT}`,
      columns: (limit) => `This file has more than ${count(limit)} columns. Delete some.`,
      cells: (limit) => `This file has more than ${count(limit)} cells. ${SPLIT_IT}`,
      rowLength: (limit) =>
        `A row has more than ${count(limit)} characters. Look for a quotation mark that is not closed.`,
    } satisfies Record<keyof typeof IMPORT_LIMITS, (limit: number) => string>,
  },
};
