import { LIMITS } from './limits';
import type { DeviceLocale } from './model';
import { accept, reject, type Parsed } from './parsed';

export type NumberMarks = Pick<DeviceLocale, 'decimalMark' | 'groupMark'>;

export interface Decimal {
  negative: boolean;
  whole: string;
  fraction: string;
  /** Set where a lone mark before three digits was read as grouping on the device's word alone. */
  guessedMark?: string;
}

const DIGIT = /\p{Nd}/u;
const GROUPED = /^[1-9]\d{0,2}(?: \d{2,3})*? \d{3}$/;

/** Unicode lays out each script's digits in a run from zero to nine. */
export function toAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/[^\P{Nd}0-9]/gu, (digit) => {
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((code - zero) % 10);
  });
}

/** Reads a number as people type it: either decimal mark, any grouping, any script's digits. */
export function readDecimal(input: string, marks: NumberMarks): Parsed<Decimal> {
  const typed = toAsciiDigits(input)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const negative = /^[-−–]/.test(typed);
  const text = typed
    .replace(/^[-−–+]\s*/, '')
    .replace(/٫/g, '.')
    .replace(/[\s'’٬]+/g, ' ');
  if (!/^[\d., ]+$/.test(text) || !/\d/.test(text)) return reject({ kind: 'notANumber' });

  const [, head = text, mark = '', tail = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const guessed = mark === marks.groupMark && /^[1-9]\d{0,2}$/.test(head) && tail.length === 3;
  const isGrouping = guessed || (mark !== '' && head.includes(mark));
  const whole = isGrouping ? text : head;

  const mixesMarks = whole.includes('.') && whole.includes(',');
  if (mixesMarks || (/\D/.test(whole) && !GROUPED.test(whole.replace(/\D/g, ' ')))) {
    return reject({ kind: 'notANumber' });
  }
  return accept({
    negative,
    whole: whole.replace(/\D/g, '').replace(/^0+/, '') || '0',
    fraction: isGrouping ? '' : tail,
    guessedMark: guessed ? mark : undefined,
  });
}

/** Gives the stored form of a number: ASCII digits, a point, no grouping, no trailing zeros. */
export function parseNumber(input: string, marks: NumberMarks): Parsed<string> {
  const read = readDecimal(input, marks);
  if (!read.ok) return read;
  const { negative, whole } = read.value;
  const fraction = read.value.fraction.replace(/0+$/, '');
  if (whole.length + fraction.length > LIMITS.numberDigits) {
    return reject({ kind: 'tooLong', limit: LIMITS.numberDigits });
  }
  const magnitude = fraction ? `${whole}.${fraction}` : whole;
  return accept(negative && magnitude !== '0' ? `-${magnitude}` : magnitude);
}

export function parseWholeNumber(
  input: string,
  marks: NumberMarks,
  { min, max }: { min: number; max: number },
): Parsed<number> {
  const read = readDecimal(input, marks);
  if (!read.ok) return read;
  const { negative, whole, fraction } = read.value;
  // "1.000" may well mean a thousand, so three zeros do not pass as a whole number.
  if (!/^0{0,2}$/.test(fraction)) return reject({ kind: 'notWhole' });
  const value = negative ? 0 - Number(whole) : Number(whole);
  if (value < min) return reject({ kind: 'tooSmall', limit: min });
  return value > max ? reject({ kind: 'tooLarge', limit: max }) : accept(value);
}

/** Ungrouped, because many stored numbers are years. */
export function showNumber(stored: string, marks: NumberMarks): string {
  return stored.replace('.', marks.decimalMark);
}
