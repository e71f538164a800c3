import { BLANK_ITEM } from '@/core/item';
import { LIMITS } from '@/core/limits';
import type { Catalog, Instant, Item } from '@/core/model';
import { moneyFor } from '@/core/money';
import type { ColumnUse, SheetColumn, SheetRow, Advance } from '@/core/spreadsheet/model';
import { cleanText, clipLine, parseText } from '@/core/text';
import { commonCopy } from '@/i18n/common';
import { importCopy } from '@/i18n/importing';
import { describeProblem } from '@/i18n/problems';
import { COLUMN_LABELS } from '@/i18n/spreadsheet';

import type { ReadingRules } from './cellReaders';
import { hasLetters, isOwnExport, namingColumns } from './columns';
import { groupFinder } from './groups';
import type { NotationQuestion } from './notations';
import { propertyFinder } from './properties';
import { visitPaced } from './rows';
import { leftOutRemark, type Table } from './table';
import { valueColumnsOf, type ValueColumn } from './valueColumns';

// Sortly's Entry Type, and Homebox's link.
const PLACE_ROW = /^folder$|\/location\//i;
const DRAWN_LINE = /^[-=_*~`]{3,}$/;
const ROUNDED_CODE = /^\d[.,]\d+E\+\d\d$/;
const CURRENCY_SIGN = /\p{Sc}|\b[A-Z]{3}\b/u;

const { remarks: say } = importCopy;

export interface SheetRules extends ReadingRules {
  catalog: Catalog;
  now: Instant;
  newId: () => string;
}

export interface SheetItems {
  /** One that the file gives no id has an empty one. */
  items: Item[];
  /** What they name that does not exist yet. */
  made: Catalog;
  /** The locations that have a row of their own. */
  placeIds: (string | null)[];
  /** The properties that the file has a column for. */
  propertyIds: string[];
  questions: NotationQuestion[];
  remarks: string[];
}

function currencyRemarks(
  values: readonly ValueColumn[],
  { currency, locale }: SheetRules,
): string[] {
  const money = moneyFor(currency, locale);
  return values.flatMap(({ spec, column: { heading } }) => {
    if (spec.type !== 'amount') return [];
    const parsed = money.parse(`1 ${CURRENCY_SIGN.exec(heading)?.[0] ?? ''}`);
    const isForeign = !parsed.ok && parsed.problem.kind === 'otherCurrency';
    return isForeign ? say.otherCurrency(heading, currency) : [];
  });
}

const textsIn = ({ cells }: SheetRow, columns: readonly SheetColumn[]): string[] =>
  columns.map(({ index }) => String(cells[index] ?? '')).filter(Boolean);

/** Makes an item of each row. A cell that cannot be read is named, and kept in the item's notes. */
export async function itemsOf(
  table: Table,
  rules: SheetRules,
  advance: Advance,
): Promise<SheetItems> {
  const { catalog, newId, now } = rules;
  const values = await valueColumnsOf(table, propertyFinder(catalog.properties, newId), rules);
  const finding = { newId, isOwn: isOwnExport(table.columns) };
  const categories = groupFinder('category', catalog.category, finding);
  const locations = groupFinder('location', catalog.location, finding);
  const usedAs = (wanted: ColumnUse): SheetColumn[] =>
    table.columns.filter(({ use }) => use === wanted).sort((a, b) => a.rank - b.rank);
  const [nameColumns, noteColumns, kindColumns] = [
    usedAs('name'),
    usedAs('notes'),
    usedAs('rowKind'),
  ];
  const [categoryColumns, placeColumns] = [usedAs('categoryId'), usedAs('locationId')];
  const grouping = [
    { field: 'categoryId', finder: categories, columns: categoryColumns },
    { field: 'locationId', finder: locations, columns: placeColumns },
  ] as const;
  const otherNames = [...namingColumns(table.columns), ...usedAs('brand'), ...categoryColumns];

  const items: Item[] = [];
  const placeIds: SheetItems['placeIds'] = [];
  const remarks = currencyRemarks(values, rules);

  function nameOf(row: SheetRow): string {
    const [name = ''] = textsIn(row, nameColumns);
    const isDrawnLine = row.cells.every((cell) => DRAWN_LINE.test(String(cell)));
    if (!isDrawnLine && /[^\s\p{Cc}]/u.test(name)) return name;
    const borrowed = clipLine(textsIn(row, otherNames).find(hasLetters) ?? '', LIMITS.nameLength);
    remarks.push(
      borrowed ? say.borrowedName(row.number, borrowed) : leftOutRemark(row, 'nameless'),
    );
    return borrowed;
  }

  function notesFrom(lines: readonly string[], { number }: SheetRow): string | null {
    if (lines.length === 0) return null;
    const text = lines.join('\n');
    const parsed = parseText(text, LIMITS.notesLength);
    if (parsed.ok) return parsed.value;
    if (parsed.problem.kind === 'tooLong') remarks.push(say.notesCut(number, LIMITS.notesLength));
    return cleanText(cleanText(text).slice(0, LIMITS.notesLength)) || null;
  }

  function itemOf(row: SheetRow, name: string): Item {
    const stamps = { createdAt: now, updatedAt: now, valueUpdatedAt: now };
    const item: Item = { ...BLANK_ITEM, ...stamps, id: '', name: '', properties: {} };
    const notes = textsIn(row, noteColumns);
    function keepInNotes(heading: string, text: string, cause: string): void {
      notes.push(commonCopy.fieldValue(heading, text));
      remarks.push(say.cell(row.number, heading, text, cause));
    }

    for (const { column, spec, property, read } of values) {
      const cell = row.cells[column.index] ?? '';
      if (cell === '') continue;
      const parsed = read(cell);
      if (spec.type === 'line' && !finding.isOwn && ROUNDED_CODE.test(String(cell))) {
        keepInNotes(column.heading, String(cell), say.digitsLost);
      } else if (!parsed.ok) {
        const { problem } = parsed;
        if (problem.kind === 'required') continue;
        keepInNotes(column.heading, String(cell), describeProblem(problem));
      } else if (parsed.value !== null) {
        if (property) item.properties[property.id] = String(parsed.value);
        else Reflect.set(item, column.use, parsed.value);
      }
    }
    for (const { field, finder, columns } of grouping) {
      const texts = textsIn(row, columns);
      const { id, isCut } = finder.find(texts);
      item[field] = id;
      if (isCut) {
        const cause = describeProblem({ kind: 'tooLong', limit: LIMITS.labelLength });
        keepInNotes(COLUMN_LABELS[field], texts.join(' / '), cause);
      }
    }
    if (item.dueBack !== null && item.lentTo === null) {
      keepInNotes(COLUMN_LABELS.dueBack, item.dueBack, say.noBorrower);
      item.dueBack = null;
    }
    item.name ||= clipLine(name, LIMITS.nameLength);
    item.notes = notesFrom(notes, row);
    if (item.currentValueMinor === null) item.valueUpdatedAt = null;
    else item.valueSource ??= 'manual';
    if (item.goneOn !== null) item.goneReason ??= 'sold';
    return item;
  }

  function takeRow(row: SheetRow): void {
    if (textsIn(row, kindColumns).some((kind) => PLACE_ROW.test(kind))) {
      placeIds.push(locations.find(textsIn(row, [...placeColumns, ...nameColumns])).id);
      return;
    }
    const name = nameOf(row);
    if (name) items.push(itemOf(row, name));
  }

  await visitPaced(table.rows, takeRow, advance);
  const properties = values.flatMap(({ property }) => property ?? []);
  return {
    items,
    made: {
      category: categories.made,
      location: locations.made,
      properties: properties.filter((property) => !catalog.properties.includes(property)),
    },
    placeIds,
    propertyIds: properties.map(({ id }) => id),
    questions: values.flatMap(({ question }) => question ?? []),
    remarks,
  };
}
