import { LIMITS } from '@/core/limits';
import { PROPERTY_TYPES, type PropertyDef, type PropertyType } from '@/core/model';
import { parseNumber } from '@/core/numbers';
import { NO, YES } from '@/core/properties';
import { looksLikeDay } from '@/core/spreadsheet/dayCells';
import type { Cell } from '@/core/spreadsheet/model';
import { MARKS, numberText } from '@/core/spreadsheet/numberCells';
import { clipLine, sameNameKey } from '@/core/text';
import { SERIAL_NUMBER } from '@/i18n/presets';
import { TYPE_SUFFIXES } from '@/i18n/spreadsheet';
import { CODE_WORDS, NO_WORDS, SERIAL_HEADINGS, YES_WORDS } from '@/i18n/spreadsheetHeadings';

import { keyOf, keysOf, withoutAppMarks } from './headings';
import { visitPaced } from './rows';

const SERIAL = keysOf(SERIAL_HEADINGS);
const YES_OR_NO = new Map([
  ...keysOf(YES_WORDS).map((key) => [key, YES] as const),
  ...keysOf(NO_WORDS).map((key) => [key, NO] as const),
]);
// As a number, 007 would lose its zeros, and a phone number its form.
const CODE = /^[+0]\d|^\d{10}|\d \d+$/;

export const yesOrNo = (cell: Cell): string | undefined => YES_OR_NO.get(keyOf(cell));

const FITS: [PropertyType, (cell: Cell) => boolean][] = [
  ['boolean', (cell) => yesOrNo(cell) !== undefined && !/[([]/.test(String(cell))],
  ['date', looksLikeDay],
  [
    'number',
    (cell) => {
      const text = numberText(cell, MARKS.point);
      return !CODE.test(text) && parseNumber(text, MARKS.point).ok;
    },
  ],
];

/** What a heading of our own export, such as "Year (number)", says. */
export function declaredProperty(heading: string): Pick<PropertyDef, 'name' | 'type'> | undefined {
  const type = PROPERTY_TYPES.find((each) => heading.toLowerCase().endsWith(TYPE_SUFFIXES[each]));
  return type && { type, name: heading.slice(0, -TYPE_SUFFIXES[type].length) };
}

function nameFrom(heading: string): string {
  const name = withoutAppMarks(heading).replaceAll('_', ' ').trim() || heading;
  if (SERIAL.includes(keyOf(name))) return SERIAL_NUMBER.name;
  return name.replace(/^./, (letter) => letter.toUpperCase());
}

async function typeOf(heading: string, cells: ReadonlySet<Cell>): Promise<PropertyType> {
  let fitting = CODE_WORDS.test(heading) ? [] : FITS;
  await visitPaced(cells, (cell) => {
    if (fitting.length > 0) fitting = fitting.filter(([, fits]) => fits(cell));
  });
  return fitting[0]?.[0] ?? 'text';
}

function choicesFrom(cells: ReadonlySet<Cell>): string[] {
  const labels = [...cells]
    .slice(0, LIMITS.choices)
    .map((cell) => clipLine(String(cell), LIMITS.labelLength));
  return [...new Map(labels.filter(Boolean).map((label) => [sameNameKey(label), label])).values()];
}

/** Gives each column a property of its own: the owner's of that name, or a new one. */
export function propertyFinder(
  existing: readonly PropertyDef[],
  newId: () => string,
): (heading: string, cells: ReadonlySet<Cell>) => Promise<PropertyDef> {
  const byName = new Map(existing.map((property) => [sameNameKey(property.name), property]));
  const taken = new Set<string>();
  return async (heading, cells) => {
    const declared = declaredProperty(heading);
    const wanted =
      declared?.name ?? (byName.has(sameNameKey(heading)) ? heading : nameFrom(heading));
    let name = clipLine(wanted, LIMITS.labelLength);
    for (let attempt = 2; taken.has(sameNameKey(name)); attempt += 1) {
      name = `${clipLine(wanted, LIMITS.labelLength - ` ${attempt}`.length)} ${attempt}`;
    }
    taken.add(sameNameKey(name));
    const known = byName.get(sameNameKey(name));
    if (known) return known;
    const type = declared?.type ?? (await typeOf(name, cells));
    return { id: newId(), name, type, choices: type === 'choice' ? choicesFrom(cells) : [] };
  };
}
