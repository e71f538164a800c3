import { parseDay } from './days';
import { LIMITS } from './limits';
import type { PropertyDef } from './model';
import { parseNumber, showNumber, type NumberMarks } from './numbers';
import { accept, reject, type Parsed } from './parsed';
import { isSameName, parseLine } from './text';

type PropertyShape = Pick<PropertyDef, 'type' | 'choices'>;

export const YES = 'yes';
export const NO = 'no';

function pick(options: readonly string[], text: string): Parsed<string> {
  const match = options.find((option) => isSameName(option, text));
  return match === undefined ? reject({ kind: 'notAChoice' }) : accept(match);
}

/** Gives the stored text: a plain number, a `YYYY-MM-DD` day, yes or no, a choice, or a line. */
export function parsePropertyValue(
  { type, choices }: PropertyShape,
  text: string,
  marks: NumberMarks,
): Parsed<string> {
  switch (type) {
    case 'text':
      return parseLine(text, LIMITS.propertyTextLength);
    case 'number':
      return parseNumber(text, marks);
    case 'date':
      return parseDay(text);
    case 'boolean':
      return pick([YES, NO], text);
    case 'choice':
      return pick(choices, text);
  }
}

/** The text for an input field, which `parsePropertyValue` reads back unchanged. */
export function propertyValueToInput(
  { type }: PropertyShape,
  stored: string,
  marks: NumberMarks,
): string {
  return type === 'number' ? showNumber(stored, marks) : stored;
}
